import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import type { TrackKind } from '../../core/soundIds';
import { setTrackMuted } from '../../core/edits/trackEdits';
import { getTrackName } from '../../sounds/catalog';
import { useSilenceCause } from './useSilenceCause';

interface SilenceBannerProps {
  kind: TrackKind;
  style?: StyleProp<ViewStyle>;
}

/** Says why playing the track makes no sound, and offers the way back. Empty while it is heard. */
export function SilenceBanner({ kind, style }: SilenceBannerProps) {
  const navigation = useNavigation();
  const { editor, engine } = useApplication();
  const soloedTracks = useStore(engine.store, state => state.soloedTracks);
  const isMasterSilent = useBeat(beat => beat.masterVolume === 0);
  const cause = useSilenceCause(kind) ?? (isMasterSilent && 'master');
  if (!cause) {
    return null;
  }

  const name = getTrackName(kind);
  const openMixer = {
    label: 'Open Mixer',
    onPress: () => navigation.navigate('Editor', { screen: 'Mixer' }),
  };
  const banners = {
    muted: {
      message: `${name} muted.`,
      action: {
        label: 'Unmute',
        onPress: () => editor.apply(beat => setTrackMuted(beat, kind, false)),
      },
    },
    solo: {
      message: `Solo is on for ${soloedTracks.map(getTrackName).join(', ')}.`,
      action: {
        label: 'End solo',
        onPress: () => soloedTracks.forEach(engine.toggleSolo),
      },
    },
    volume: { message: `${name} volume is 0.`, action: openMixer },
    master: { message: 'Master volume is 0.', action: openMixer },
  };
  return <Banner variant="subtle" {...banners[cause]} style={style} />;
}
