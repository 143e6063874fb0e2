import { ChannelSheet } from '../features/mixer/ChannelSheet';
import type { RootScreenProps } from '../navigation/routes';

export function ChannelScreen({ route }: RootScreenProps<'Channel'>) {
  return <ChannelSheet kind={route.params.kind} />;
}
