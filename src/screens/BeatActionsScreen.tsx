import { BeatActionsSheet } from '../features/library/BeatActionsSheet';
import type { RootScreenProps } from '../navigation/routes';

export function BeatActionsScreen({ route }: RootScreenProps<'BeatActions'>) {
  return <BeatActionsSheet {...route.params} />;
}
