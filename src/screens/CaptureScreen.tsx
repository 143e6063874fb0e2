import { CaptureSheet } from '../features/editor/CaptureSheet';

export function CaptureScreen() {
  return <CaptureSheet />;
}
