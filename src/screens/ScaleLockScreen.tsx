import { ScaleLockSheet } from '../features/keys/ScaleLockSheet';

export function ScaleLockScreen() {
  return <ScaleLockSheet />;
}
