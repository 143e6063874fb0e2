import { StyleSheet } from 'react-native';

import type { Adjustable } from '../../../components/adjustable';
import { LabeledRow } from '../../../components/LabeledRow';
import { Slider } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { VELOCITY_RANGE } from '../../../core/notes';
import { type Row } from '../../../core/rows';
import { SPACING, useFontScale } from '../../../theme';
import type { useCellEditor } from './useCellEditor';

/** These fit "128 steps" and "100%", so that no control moves as its value changes. */
const STEPPER_VALUE_WIDTH = 84;
const SLIDER_VALUE_WIDTH = 48;

interface CellEditorRowProps {
  cellEditor: ReturnType<typeof useCellEditor<Row>>;
}

export function StepperRow({
  valueWidth = STEPPER_VALUE_WIDTH,
  ...props
}: Adjustable & { valueWidth?: number }) {
  const fontScale = useFontScale();
  return (
    <LabeledRow label={props.label}>
      <Stepper
        {...props}
        valueWidth={valueWidth * fontScale}
        style={styles.stepper}
      />
    </LabeledRow>
  );
}

export function SliderRow(props: Adjustable) {
  const valueWidth = SLIDER_VALUE_WIDTH * useFontScale();
  return (
    <LabeledRow label={props.label}>
      <Slider {...props} valueWidth={valueWidth} />
    </LabeledRow>
  );
}

/** Moves along the row, so that a roll or a bass line needs no long-press for each step. */
export function IndexRow({ cellEditor }: CellEditorRowProps) {
  return (
    <StepperRow
      label="Step"
      value={cellEditor.index + 1}
      range={{ min: 1, max: cellEditor.stepCount }}
      onChange={stepNumber => cellEditor.setIndex(stepNumber - 1)}
    />
  );
}

export function VelocityRow({ cellEditor }: CellEditorRowProps) {
  return (
    <SliderRow
      label="Velocity"
      value={cellEditor.values.velocity}
      range={VELOCITY_RANGE}
      onChange={(velocity, group) => cellEditor.changeCell({ velocity }, group)}
      onChangeEnd={() => cellEditor.playCell()}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the minus sign, rather than its touch target, with the other values.
  stepper: { marginLeft: -SPACING.md },
});
