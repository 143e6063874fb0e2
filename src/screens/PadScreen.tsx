import { PadSheet } from '../features/padSheet/PadSheet';
import type { RootScreenProps } from '../navigation/routes';

export function PadScreen({ route }: RootScreenProps<'Pad'>) {
  return <PadSheet voice={route.params.voice} />;
}
