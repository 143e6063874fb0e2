import { useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { setBpm } from '../../core/edits/beatEdits';
import { appendTap, getTappedBpm } from '../../core/text/tempoInput';
import { createUndoGroup } from '../../editor/beatEditor';
import { HAIRLINE, useColors } from '../../theme';

interface TapTempoButtonProps {
  label: string;
  style: StyleProp<ViewStyle>;
  /** Called after each tap that sets the tempo. */
  onTempoChange?(): void;
}

export function TapTempoButton({
  label,
  style,
  onTempoChange,
}: TapTempoButtonProps) {
  const { clock, editor } = useApplication();
  const colors = useColors();
  const tapTimesRef = useRef<number[]>([]);
  const groupRef = useRef(createUndoGroup());
  // The beat is felt when the finger lands. A screen reader sends only the press.
  const pressInTimeRef = useRef<number>(undefined);

  function addTap() {
    const timeMs = pressInTimeRef.current ?? clock.getMonotonicTimeMs();
    pressInTimeRef.current = undefined;
    tapTimesRef.current = appendTap(tapTimesRef.current, timeMs);
    const bpm = getTappedBpm(tapTimesRef.current);
    if (bpm === undefined) {
      groupRef.current = createUndoGroup();
    } else {
      editor.apply(beat => setBpm(beat, bpm), groupRef.current);
      onTempoChange?.();
    }
  }

  return (
    <Touchable
      aria-label="Tap tempo"
      onPressIn={() => {
        pressInTimeRef.current = clock.getMonotonicTimeMs();
      }}
      onPress={addTap}
      style={[styles.button, { borderColor: colors.border }, style]}
    >
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});
