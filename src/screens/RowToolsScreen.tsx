import { RowToolsSheet } from '../features/sequencer/sheets/RowToolsSheet';
import type { RootScreenProps } from '../navigation/routes';

export function RowToolsScreen({ route }: RootScreenProps<'RowTools'>) {
  return <RowToolsSheet {...route.params} />;
}
