import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';
import { loadFonts } from './fonts';
import { isDesktopWindow, showPhoneFrame } from './phoneFrame';

/** Defined by the canvaskit.js script in public/index.html. */
declare function CanvasKitInit(
  options: CanvasKitInitOptions,
): Promise<CanvasKit>;

const rootElement = document.getElementById('root')!;

async function startPreview(): Promise<void> {
  if (isDesktopWindow()) {
    showPhoneFrame(rootElement);
    return;
  }
  const [CanvasKit] = await Promise.all([
    CanvasKitInit({ locateFile: file => `/canvaskit/${file}` }),
    loadFonts(),
  ]);
  // Skia reads this global at import, so the app is imported afterwards.
  Object.assign(globalThis, { CanvasKit });
  const { renderApp } = await import('./renderApp');
  await renderApp(rootElement, new URLSearchParams(location.search));
}

startPreview().catch((error: Error) => {
  const messageElement = document.createElement('p');
  messageElement.className = 'preview-message';
  messageElement.role = 'alert';
  messageElement.textContent = error.message;
  rootElement.replaceChildren(messageElement);
});
