import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { useBeat } from '../../context/useBeat';
import { getMasterEffects } from '../../core/edits/effects';
import { ChannelHead, HeadText } from './ChannelHead';
import { ChannelStrip } from './ChannelStrip';
import type { DragGroups } from './dragGroups';
import {
  ECHO_TIME_LABELS,
  formatAmount,
  REVERB_SIZE_LABELS,
} from './effectText';

export function MasterChannel({ dragGroups }: { dragGroups: DragGroups }) {
  const navigation = useNavigation();
  const volume = useBeat(beat => beat.masterVolume);
  const { reverbSize, echoTicks, vinyl } = useBeat(
    useShallow(getMasterEffects),
  );
  const reverbLabel = REVERB_SIZE_LABELS[reverbSize];
  const echoTime = ECHO_TIME_LABELS[echoTicks];

  return (
    <ChannelStrip
      channel="master"
      name="Master"
      volume={volume}
      dragGroups={dragGroups}
      head={
        <ChannelHead
          name="Master"
          description={`${reverbLabel} reverb, ${echoTime.accessibleName} echo, vinyl ${formatAmount(vinyl)}`}
          onPress={() => navigation.navigate('MasterChannel')}
        >
          <HeadText>{reverbLabel}</HeadText>
          <HeadText>{echoTime.label}</HeadText>
        </ChannelHead>
      }
    />
  );
}
