import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { setScaleLock } from '../../core/beatEdits';
import { summarizeBeat } from '../../core/beatSummary';
import { SCALE_IDS, type ScaleId, type ScaleLock } from '../../core/scales';
import { SPACING } from '../../theme';
import { formatScaleName } from './keyNames';
import { RootPicker } from './RootPicker';

const SCALE_OPTIONS = (['off', ...SCALE_IDS] as const).map(value => ({
  value,
  label: value,
}));

export function ScaleLockSheet() {
  const { editor } = useApplication();
  const beat = useBeat(currentBeat => currentBeat);
  const { scaleLock } = beat;
  // Kept while the lock is off, so that switching it back on restores the choice.
  const [lastLock, setLastLock] = useState<ScaleLock>(
    scaleLock ?? { root: 0, scale: 'major' },
  );

  function applyLock(nextLock: ScaleLock | undefined) {
    setLastLock(nextLock ?? lastLock);
    editor.apply(currentBeat => setScaleLock(currentBeat, nextLock));
  }

  function selectScale(scale: ScaleId | 'off') {
    applyLock(scale === 'off' ? undefined : { ...lastLock, scale });
  }

  return (
    <BottomSheet>
      <SheetHeader
        label="Scale lock"
        title={scaleLock ? formatScaleName(scaleLock) : 'All notes'}
        summary={summarizeBeat(beat)}
        closeLabel="Done"
      />
      <LabeledRow label="Scale">
        <OptionSelector
          label="Scale"
          options={SCALE_OPTIONS}
          value={scaleLock?.scale ?? 'off'}
          onChange={selectScale}
        />
      </LabeledRow>
      <LabeledRow label="Root">
        <RootPicker
          scaleLock={scaleLock}
          onChange={root => applyLock({ ...lastLock, root })}
        />
      </LabeledRow>
      <LabeledRow>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Keys outside the scale are dimmed and play the nearest note in it.
          Notes already in the beat stay as they are.
        </Text>
      </LabeledRow>
      <ClosingRule />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.md },
});
