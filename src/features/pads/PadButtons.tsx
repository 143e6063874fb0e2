import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { Size } from '../../components/useElementSize';
import { type DrumVoiceId, PAD_VOICES } from '../../core/soundIds';
import { HAIRLINE, useColors } from '../../theme';
import { getPadFrame } from './padLayout';

interface PadButtonsProps {
  gridSize: Size;
  /** Buttons are dashed. Of radio buttons, only the selected one is outlined. */
  role: 'button' | 'radio';
  selectedVoice?: DrumVoiceId;
  getName(padIndex: number): string;
  testIDPrefix: string;
  onPress(voice: DrumVoiceId): void;
}

/** A transparent button over each pad, for choosing one instead of playing it. */
export function PadButtons({
  gridSize,
  role,
  selectedVoice,
  getName,
  testIDPrefix,
  onPress,
}: PadButtonsProps) {
  const borderColor = useColors().foreground;
  return PAD_VOICES.map((voice, padIndex) => {
    const { x, y, width, height } = getPadFrame(gridSize, padIndex);
    const isSelected = voice === selectedVoice;
    return (
      <Touchable
        key={voice}
        role={role}
        aria-label={getName(padIndex)}
        aria-checked={role === 'radio' ? isSelected : undefined}
        testID={`${testIDPrefix}-${voice}`}
        onPress={() => onPress(voice)}
        style={[
          styles.target,
          role === 'button' && styles.dashed,
          isSelected && styles.selected,
          { left: x, top: y, width, height, borderColor },
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
  dashed: { borderWidth: HAIRLINE, borderStyle: 'dashed' },
  selected: { borderWidth: 2 },
});
