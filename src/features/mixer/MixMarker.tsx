import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { Text } from '../../components/Text';
import type { DrumVoiceId, TrackKind } from '../../core/soundIds';
import { useColors } from '../../theme';
import { useIsSoloed, useSilenceCause } from './useSilenceCause';

interface MixMarkerProps {
  kind: TrackKind;
  voice?: DrumVoiceId;
  style?: StyleProp<TextStyle>;
}

/** An inverted M or S for a muted or a soloed track. Screen readers skip it. */
export function MixMarker({ kind, voice, style }: MixMarkerProps) {
  const colors = useColors();
  const isMuted = useSilenceCause(kind, voice) === 'muted';
  const isSoloed = useIsSoloed(kind);
  return (
    (isMuted || isSoloed) && (
      <Text
        variant="smallLabel"
        color="background"
        aria-hidden
        maxFontSizeMultiplier={1}
        style={[styles.marker, { backgroundColor: colors.foreground }, style]}
      >
        {isMuted ? 'M' : 'S'}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  marker: { width: 12, lineHeight: 13, letterSpacing: 0, textAlign: 'center' },
});
