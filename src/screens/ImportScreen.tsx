import { ImportSheet } from '../features/beatFiles/ImportSheet';
import type { RootScreenProps } from '../navigation/routes';

export function ImportScreen({ route }: RootScreenProps<'Import'>) {
  return <ImportSheet {...route.params} />;
}
