import type { AudioMonitor } from './browserAudio';

/** What end-to-end tests can reach in the page, as `window.preview`. */
export interface PreviewHandle {
  audio: AudioMonitor;
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}
