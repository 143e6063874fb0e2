/* global document, location */

// The production build of React loads several times faster. `?debug` selects
// the development build, which has full error messages and warnings.
const isDebug = new URLSearchParams(location.search).has('debug');
const bundleScript = document.createElement('script');
bundleScript.src = `/dev/preview/main.bundle?platform=web&minify=false&unstable_transformProfile=hermes-stable&dev=${isDebug}`;

// A script element cannot read Metro's error response, so it is fetched again.
bundleScript.onerror = async () => {
  const response = await fetch(bundleScript.src);
  if (response.ok) {
    location.reload();
    return;
  }
  const { message } = await response.json();
  const messageElement = document.querySelector('.preview-message');
  messageElement.setAttribute('role', 'alert');
  messageElement.textContent = `Build failed: ${message}`;
};

document.body.append(bundleScript);
