import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { CheckboxMark } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { LabeledRow, useLabelColumnWidth } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import type { InstrumentId } from '../../core/soundIds';
import type { Preset } from '../../sounds/catalog';
import { PAGE_MARGIN, SPACING, TOUCH_TARGET, useColors } from '../../theme';
import { createDemoBeat } from './createDemoBeat';

const ROW_HEIGHT = 56;
const MARK_SIZE = 12;

interface PresetRowProps {
  instrumentId: InstrumentId;
  preset: Preset & { isLocked: boolean };
  isSelected: boolean;
  isLoading: boolean;
  onSelect(): void;
}

function DemoButton({
  instrumentId,
  preset,
}: Pick<PresetRowProps, 'instrumentId' | 'preset'>) {
  const { engine } = useApplication();
  const isPlaying = useStore(
    engine.store,
    state => state.previewBeat?.id === preset.id,
  );
  const label = isPlaying ? 'Stop' : 'Hear';
  return (
    <TextButton
      variant="underlined"
      label={label}
      aria-label={`${label} ${preset.name}`}
      onPress={() =>
        isPlaying
          ? engine.stopPreview()
          : engine.startPreview(createDemoBeat(instrumentId, preset.id), 1)
      }
      style={styles.demoButton}
    />
  );
}

export function PresetRow({
  instrumentId,
  preset,
  isSelected,
  isLoading,
  onSelect,
}: PresetRowProps) {
  const colors = useColors();
  const { name, description, isLocked } = preset;
  const left = useLabelColumnWidth() - MARK_SIZE - SPACING.lg;
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-busy={isLoading}
        aria-label={isLocked ? `${name}, locked` : name}
        accessibilityHint={description}
        onPress={onSelect}
        style={[styles.row, isSelected && { backgroundColor: colors.surface }]}
      >
        <LabeledRow height={ROW_HEIGHT}>
          <View style={[styles.text, isLocked && styles.lockedText]}>
            <Text variant="action">{name}</Text>
            <Text variant="smallLabel" color="textSecondary">
              {description}
            </Text>
          </View>
          {isLoading && <BusyLine />}
        </LabeledRow>
        <View style={[styles.mark, { left }]}>
          {isLocked ? (
            <Icon name="lock" size={MARK_SIZE} color="textSecondary" />
          ) : (
            <CheckboxMark isChecked={isSelected} />
          )}
        </View>
      </Touchable>
      {isLocked && <DemoButton instrumentId={instrumentId} preset={preset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  text: { paddingVertical: 6 },
  lockedText: { paddingRight: TOUCH_TARGET },
  mark: { position: 'absolute' },
  demoButton: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: PAGE_MARGIN,
  },
});
