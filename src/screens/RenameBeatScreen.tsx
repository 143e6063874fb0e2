import { RenameBeatSheet } from '../features/library/RenameBeatSheet';
import type { RootScreenProps } from '../navigation/routes';

export function RenameBeatScreen({ route }: RootScreenProps<'RenameBeat'>) {
  return <RenameBeatSheet {...route.params} />;
}
