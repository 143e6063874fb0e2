import { SendBeatSheet } from '../features/beatFiles/SendSheet';
import type { RootScreenProps } from '../navigation/routes';

export function SendBeatScreen({ route }: RootScreenProps<'SendBeat'>) {
  return <SendBeatSheet {...route.params} />;
}
