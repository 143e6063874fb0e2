import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBeat } from '../../context/useBeat';
import { useColors } from '../../theme';
import { getRowName, type RowId } from './rows';
import { useIsRowLocked } from './useIsRowLocked';

const LOCK_SIZE = 9;

interface RowLabelProps {
  rowId: RowId;
  height: number;
  isSelected: boolean;
  onPress(rowId: RowId): void;
}

export const RowLabel = memo(function RowLabelView({
  rowId,
  height,
  isSelected,
  onPress,
}: RowLabelProps) {
  const colors = useColors();
  const name = useBeat(beat => getRowName(rowId, beat.kitId));
  const isLocked = useIsRowLocked(rowId);
  const color = isSelected ? 'foreground' : 'textSecondary';
  return (
    <Touchable
      aria-label={isLocked ? `${name}, locked` : name}
      aria-selected={isSelected}
      accessibilityHint="Plays this row and shows its steps"
      testID={`row-label-${rowId}`}
      onPress={() => onPress(rowId)}
      style={[styles.label, { height }]}
    >
      {isSelected && (
        <View style={[styles.marker, { backgroundColor: colors.foreground }]} />
      )}
      <Text
        variant="smallLabel"
        color={color}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {isLocked && <Icon name="lock" size={LOCK_SIZE} color={color} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  label: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: 6 },
  name: { letterSpacing: 0 },
  marker: { position: 'absolute', left: 0, top: 1, bottom: 2, width: 3 },
});
