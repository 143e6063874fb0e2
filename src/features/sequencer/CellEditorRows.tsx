import { StyleSheet } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import type { Adjustable } from '../../components/adjustable';
import { LabeledRow } from '../../components/LabeledRow';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { useBeat } from '../../context/useBeat';
import { getStepCount, VELOCITY_RANGE } from '../../core/beat';
import { SPACING, useFontScale } from '../../theme';
import type { CellEditor } from './useCellEditor';

/** These fit "32 steps" and "100%", so that no control moves as its value changes. */
const STEPPER_VALUE_WIDTH = 78;
const SLIDER_VALUE_WIDTH = 48;

interface CellEditorRowProps {
  cellEditor: CellEditor;
}

export function StepperRow(props: Adjustable) {
  const valueWidth = STEPPER_VALUE_WIDTH * useFontScale();
  return (
    <LabeledRow label={props.label}>
      <Stepper {...props} valueWidth={valueWidth} style={styles.stepper} />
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
  const stepCount = useBeat(getStepCount);
  return (
    <StepperRow
      label="Step"
      value={cellEditor.cell.index + 1}
      range={{ min: 1, max: stepCount }}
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
      onChangeEnd={cellEditor.playCell}
    />
  );
}

/** Adds the step of an empty cell, or removes an existing one. */
export function AddOrRemoveRow({
  cellEditor,
  noun,
}: CellEditorRowProps & { noun: string }) {
  const isEmpty = cellEditor.values.state === 'off';

  function addStep() {
    cellEditor.changeCell({});
    cellEditor.playCell();
  }

  return (
    <ActionRow
      isDestructive
      title={`${isEmpty ? 'Add' : 'Remove'} ${noun}`}
      onPress={isEmpty ? addStep : cellEditor.removeCell}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the minus sign, rather than its touch target, with the other values.
  stepper: { marginLeft: -SPACING.md },
});
