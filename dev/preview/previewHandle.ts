import type { createPreviewServices } from './previewServices';

type Controls = Awaited<ReturnType<typeof createPreviewServices>>['controls'];

/** What end-to-end tests and the browser console reach as `window.preview`. */
interface PreviewHandle extends Controls {
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
