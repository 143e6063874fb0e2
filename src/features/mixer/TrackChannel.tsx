import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { isTrackLocked } from '../../billing/gating';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import type { Track } from '../../core/beat';
import { setTrackMuted } from '../../core/edits/trackEdits';
import { getTrackName } from '../../sounds/catalog';
import { ChannelHead, SendBar } from './ChannelHead';
import { ChannelStrip } from './ChannelStrip';
import { ChannelToggle } from './ChannelToggle';
import type { DragGroups } from './dragGroups';
import { formatAmount } from './effectText';
import { useIsSoloed, useSilenceCause } from './useSilenceCause';

interface TrackChannelProps {
  track: Track;
  dragGroups: DragGroups;
}

/** Memoized, so that dragging one fader renders only its own channel. */
export const TrackChannel = memo(function TrackChannelView({
  track: { kind, volume, muted, reverb = 0, echo = 0 },
  dragGroups,
}: TrackChannelProps) {
  const navigation = useNavigation();
  const { editor, engine, proAccess } = useApplication();
  const isPro = useIsPro();
  const isLocked = useBeat(beat => isTrackLocked(beat, kind, isPro));
  const silenceCause = useSilenceCause(kind);
  const isDimmed = silenceCause === 'muted' || silenceCause === 'solo';
  const isSoloed = useIsSoloed(kind);
  const name = getTrackName(kind);
  const openSheet = () => navigation.navigate('Channel', { kind });

  return (
    <ChannelStrip
      channel={kind}
      name={name}
      volume={volume}
      dragGroups={dragGroups}
      isDimmed={isDimmed}
      head={
        <ChannelHead
          name={name}
          description={`Reverb ${formatAmount(reverb)}, echo ${formatAmount(echo)}`}
          isLocked={isLocked}
          isDimmed={isDimmed}
          onPress={() =>
            isLocked
              ? proAccess.requirePro({ kind: 'lockedTrack' }, openSheet)
              : openSheet()
          }
        >
          <SendBar label="Rev" amount={reverb} />
          <SendBar label="Echo" amount={echo} />
        </ChannelHead>
      }
    >
      <ChannelToggle
        label={muted ? 'Muted' : 'Mute'}
        accessibleName={`Mute ${name}`}
        isOn={muted}
        onPress={() => editor.apply(beat => setTrackMuted(beat, kind, !muted))}
      />
      <ChannelToggle
        label="Solo"
        accessibleName={`Solo ${name}`}
        isOn={isSoloed}
        onPress={() => engine.toggleSolo(kind)}
      />
    </ChannelStrip>
  );
});
