export function isDesktopWindow(): boolean {
  return (
    navigator.maxTouchPoints === 0 && matchMedia('(min-width: 600px)').matches
  );
}

/**
 * Loads this page again in a phone-sized iframe, which gives the app its own
 * window dimensions and pointer coordinates.
 */
export function showPhoneFrame(rootElement: HTMLElement): void {
  const url = new URL(location.href);
  url.searchParams.set('systemBars', '');

  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Tactus';
  frame.src = url.href;
  rootElement.replaceChildren(frame);
}
