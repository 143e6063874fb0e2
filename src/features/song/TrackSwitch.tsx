import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { HAIRLINE, SPACING, useColors } from '../../theme';

/** Half the gap between two columns of switches. */
export const COLUMN_PADDING = SPACING.xs;

interface TrackSwitchProps {
  label: string;
  isOn: boolean;
  /** Whether the part's section has notes on the track. */
  hasNotes: boolean;
  columnWidth: number;
  onToggle(): void;
}

/** Filled when the track plays in a part, outlined when it is off, and a dash when it has no notes. */
export function TrackSwitch({
  label,
  isOn,
  hasNotes,
  columnWidth,
  onToggle,
}: TrackSwitchProps) {
  const colors = useColors();
  const isShownOn = isOn && hasNotes;
  const boxColors = {
    borderColor: isOn ? colors.foreground : colors.textSecondary,
    backgroundColor: isOn ? colors.foreground : colors.background,
  };
  return (
    <Touchable
      role="switch"
      aria-label={hasNotes ? label : `${label}, no notes`}
      aria-checked={isShownOn}
      disabled={!hasNotes}
      onPress={onToggle}
      style={[styles.target, { width: columnWidth }]}
    >
      <View
        style={
          hasNotes
            ? [styles.box, boxColors]
            : [styles.dash, { backgroundColor: colors.disabled }]
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'stretch',
    paddingHorizontal: COLUMN_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
  },
  box: { alignSelf: 'stretch', height: 24, borderWidth: HAIRLINE },
  dash: { width: 12, height: HAIRLINE },
});
