import { StyleSheet } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useBeatSummary } from '../../context/useBeatSummary';
import { setScaleLock } from '../../core/edits/beatEdits';
import {
  formatScaleName,
  SCALE_IDS,
  type ScaleLock,
} from '../../core/harmony/scales';
import { SPACING } from '../../theme';
import { RootPicker } from './RootPicker';

const SCALE_OPTIONS = SCALE_IDS.map(value => ({ value, label: value }));
/** Completes the first choice made while the lock is off. */
const DEFAULT_SCALE_LOCK: ScaleLock = { root: 0, scale: 'major' };

export function ScaleLockSheet() {
  const { editor } = useApplication();
  const scaleLock = useBeat(beat => beat.scaleLock);
  const summary = useBeatSummary();

  function changeLock(changes: Partial<ScaleLock>) {
    const nextLock = { ...(scaleLock ?? DEFAULT_SCALE_LOCK), ...changes };
    editor.apply(edited => setScaleLock(edited, nextLock));
  }

  return (
    <BottomSheet>
      <SheetHeader
        label="Scale lock"
        title={scaleLock ? formatScaleName(scaleLock) : 'All notes'}
        detail={
          scaleLock?.scale === 'pentatonic' ? 'Minor, five notes' : undefined
        }
        summary={summary}
        closeLabel="Done"
      />
      <LabeledRow label="Scale">
        <OptionSelector
          label="Scale"
          options={SCALE_OPTIONS}
          value={scaleLock?.scale}
          onChange={scale => changeLock({ scale })}
        />
      </LabeledRow>
      <LabeledRow label="Root">
        <RootPicker
          scaleLock={scaleLock}
          onChange={root => changeLock({ root })}
        />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Keys outside the scale are dimmed and play the nearest note in it.
        </Text>
      </LabeledRow>
      <ClosingRule />
      <ActionRow
        title="Turn off"
        isDestructive
        disabled={scaleLock === undefined}
        onPress={() => editor.apply(edited => setScaleLock(edited, undefined))}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
