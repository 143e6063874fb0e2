import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Checkbox } from '../../components/Checkbox';
import { OptionSelector } from '../../components/OptionSelector';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { useRecorderState } from '../editor/useRecorderState';
import { KitPicker } from './KitPicker';

const PROMPT_GAP = 6;

/** The values are intervals in ticks. */
const RATE_OPTIONS = [
  { value: 480, label: '1/8', accessibleName: 'Eighths' },
  { value: 320, label: '1/8T', accessibleName: 'Eighth triplets' },
  { value: 240, label: '1/16', accessibleName: 'Sixteenths' },
  { value: 160, label: '1/16T', accessibleName: 'Sixteenth triplets' },
  { value: 120, label: '1/32', accessibleName: 'Thirty-seconds' },
];

function RatePicker() {
  const { recorder } = useApplication();
  return (
    <OptionSelector
      label="Repeat rate"
      options={RATE_OPTIONS}
      value={useRecorderState('repeatIntervalTicks')}
      onChange={repeatIntervalTicks =>
        recorder.setOptions({ repeatIntervalTicks })
      }
      size={EDITOR_TOUCH_TARGET}
      textVariant="smallLabel"
    />
  );
}

interface PadBarProps {
  isChoosingPad: boolean;
  onChoosingChange(isChoosingPad: boolean): void;
}

/** The row above the pads: the kits and Edit or, with Repeat on, its rates. */
export function PadBar({ isChoosingPad, onChoosingChange }: PadBarProps) {
  const { recorder } = useApplication();
  const isRepeatOn = useRecorderState('isRepeatOn');
  if (isChoosingPad) {
    return (
      <Banner
        message="Tap a pad to edit it."
        action={{ label: 'Cancel', onPress: () => onChoosingChange(false) }}
        style={styles.prompt}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        {isRepeatOn ? <RatePicker /> : <KitPicker />}
      </View>
      <View style={styles.buttons}>
        {!isRepeatOn && (
          <TextButton
            label="Edit"
            aria-label="Edit a pad"
            onPress={() => onChoosingChange(true)}
            size={EDITOR_TOUCH_TARGET}
            style={styles.editButton}
          />
        )}
        <Checkbox
          label="Repeat"
          isChecked={isRepeatOn}
          onChange={isChecked => recorder.setOptions({ isRepeatOn: isChecked })}
          size={EDITOR_TOUCH_TARGET}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  picker: { flexShrink: 1 },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  // Spare width separates Edit from the checkbox of Repeat.
  editButton: { flexGrow: 1, maxWidth: EDITOR_TOUCH_TARGET + SPACING.lg },
  // As high as the row that it replaces, so that the pads stay in position.
  prompt: {
    minHeight: 0,
    height: EDITOR_TOUCH_TARGET - PROMPT_GAP,
    marginBottom: PROMPT_GAP,
  },
});
