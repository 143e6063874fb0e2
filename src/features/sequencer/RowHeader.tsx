import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { getRow, GRID_TICKS, type RowId } from '../../core/rows';
import { isDrumVoiceId } from '../../core/soundIds';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
} from '../../theme';
import { PresetButton } from '../presets/PresetButton';
import { RowStatus } from './grid/RowLabel';
import { useClearRow } from './useClearRow';
import { useGridTicks, useRowName } from './useSequencerState';

interface RowProps {
  rowId: RowId;
}

export function ClearRowButton({ rowId }: RowProps) {
  const { isEmpty, clearNotes } = useClearRow(rowId);
  return (
    <TextButton
      label="Clear row"
      accessibilityHint={useRowName(rowId)}
      color="textSecondary"
      size={EDITOR_TOUCH_TARGET}
      disabled={isEmpty}
      onPress={clearNotes}
    />
  );
}

function RowToolsButton({ rowId }: RowProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="more"
      label="Row tools"
      accessibilityHint={useRowName(rowId)}
      size={EDITOR_TOUCH_TARGET}
      onPress={() => navigation.navigate('RowTools', { rowId })}
      style={styles.toolsButton}
    />
  );
}

function TripletsCheckbox({ rowId }: RowProps) {
  const { editor } = useApplication();
  return (
    <Checkbox
      label="Triplets"
      isChecked={useGridTicks(rowId) === GRID_TICKS.triplet}
      onChange={isChecked =>
        editor.setRowGrid(getRow(rowId), isChecked ? 'triplet' : 'straight')
      }
      size={EDITOR_TOUCH_TARGET}
    />
  );
}

interface RowHeaderProps extends RowProps, PropsWithChildren {
  /** Precedes the name. */
  backButton?: ReactNode;
  /** Replaces a drum's Triplets checkbox. */
  drumControl?: ReactNode;
}

/** The selected row's name, status and main setting, then `children` and its tools. */
export function RowHeader({
  rowId,
  backButton,
  drumControl = <TripletsCheckbox rowId={rowId} />,
  children,
}: RowHeaderProps) {
  const borderColor = useColors().divider;
  const name = useRowName(rowId);
  return (
    <View style={[styles.header, { borderColor }]}>
      <View style={styles.leadingControls}>
        <View style={styles.title}>
          {backButton}
          <Text
            variant="action"
            role="heading"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <RowStatus rowId={rowId} />
        </View>
        {isDrumVoiceId(rowId) ? (
          drumControl
        ) : (
          <PresetButton instrumentId={rowId} variant="label" />
        )}
      </View>
      {/* No wrapper: Yoga would give one with a growing child the whole line. */}
      {children}
      <RowToolsButton rowId={rowId} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: EDITOR_MARGIN,
    borderTopWidth: HAIRLINE,
  },
  leadingControls: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: 'auto',
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
  // Aligns the dots, rather than their touch target, with the margin.
  toolsButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
});
