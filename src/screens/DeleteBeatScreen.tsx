import { DeleteBeatSheet } from '../features/library/DeleteBeatSheet';
import type { RootScreenProps } from '../navigation/routes';

export function DeleteBeatScreen({ route }: RootScreenProps<'DeleteBeat'>) {
  return <DeleteBeatSheet {...route.params} />;
}
