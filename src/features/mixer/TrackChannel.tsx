import { memo } from 'react';
import { useStore } from 'zustand';

import { isSilencedBySolo } from '../../audio/mixLevels';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import type { Track } from '../../core/beat';
import { setTrackMuted } from '../../core/trackEdits';
import { getTrackName } from '../../sounds/catalog';
import { ChannelStrip } from './ChannelStrip';
import { ChannelToggle } from './ChannelToggle';
import type { DragGroups } from './dragGroups';
import { DrumMixerButton } from './DrumMixerButton';

interface TrackChannelProps {
  track: Track;
  dragGroups: DragGroups;
}

/** Memoized, so that dragging one fader renders only its own channel. */
export const TrackChannel = memo(function TrackChannelView({
  track: { kind, volume, muted },
  dragGroups,
}: TrackChannelProps) {
  const { editor, engine } = useApplication();
  const soloedTracks = useStore(engine.store, state => state.soloedTracks);
  const isSilenced = useBeat(beat =>
    isSilencedBySolo(beat, kind, soloedTracks),
  );
  const isSoloed = soloedTracks.includes(kind);
  const name = getTrackName(kind);

  return (
    <ChannelStrip
      channel={kind}
      name={name}
      volume={volume}
      dragGroups={dragGroups}
      isDimmed={muted || isSilenced}
      heading={kind === 'drums' ? <DrumMixerButton /> : undefined}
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
