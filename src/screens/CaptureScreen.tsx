import { CaptureSheet } from '../features/editor/CaptureSheet';
import type { RootScreenProps } from '../navigation/routes';

export function CaptureScreen({ route }: RootScreenProps<'Capture'>) {
  return <CaptureSheet {...route.params} />;
}
