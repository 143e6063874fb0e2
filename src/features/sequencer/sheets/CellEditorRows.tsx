import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Adjustable } from '../../../components/adjustable';
import { LabeledRow } from '../../../components/LabeledRow';
import { Slider } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import { getTickCount } from '../../../core/beat';
import {
  type Cell,
  type CellChanges,
  clearCell,
  editCell,
  getCell,
  getCellNotes,
} from '../../../core/cellEdits';
import { findHeldNotes } from '../../../core/heldNotes';
import { VELOCITY_RANGE } from '../../../core/notes';
import { getRowNotes } from '../../../core/rowEdits';
import { getRowKey, type Row } from '../../../core/rows';
import type { UndoGroup } from '../../../editor/beatEditor';
import { SPACING, useFontScale } from '../../../theme';
import { getCellValues } from '../cellValues';
import { useNoteAudition } from '../useNoteAudition';
import { useGridTicks, useRowName } from '../useSequencerState';

/** These fit "128 steps" and "100%", so that no control moves as its value changes. */
const STEPPER_VALUE_WIDTH = 84;
const SLIDER_VALUE_WIDTH = 48;

/** The state of a sheet that edits one cell of `row` at a time. */
export function useCellEditor<AnyRow extends Row>(
  row: AnyRow,
  initialIndex: number,
) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const audition = useNoteAudition();
  const rowName = useRowName(getRowKey(row));
  const gridTicks = useGridTicks(getRowKey(row));
  const sectionId = useSection(section => section.id);
  const stepCount = useSection(getTickCount) / gridTicks;
  const [index, setIndex] = useState(initialIndex);
  const getCellAt = (cellIndex: number) =>
    getCell(sectionId, row, cellIndex, gridTicks);

  // Within a held note, the sheet shows and changes that note.
  const onsetIndex = useSection(section => {
    const cell = getCellAt(index);
    const [heldNote] =
      row.trackKind !== 'drums' && getRowNotes(section, row, cell).length === 0
        ? findHeldNotes(section, row.trackKind, cell.tick)
        : [];
    return heldNote ? Math.floor(heldNote.tick / gridTicks) : index;
  });
  const onsetCell = getCellAt(onsetIndex);
  const notes = useBeat(useShallow(beat => getCellNotes(beat, onsetCell)));

  return {
    /** A no-break space keeps the number with its word when the label wraps. */
    label: `${rowName} · step\u00A0${index + 1}`,
    index,
    setIndex,
    stepCount,
    cell: getCellAt(index),
    onsetIndex,
    notes,
    values: getCellValues(notes, gridTicks),
    playCell: (cell: Cell = onsetCell) => audition.playCell(cell),
    /** Turns an empty cell on. */
    changeCell(changes: CellChanges, group?: UndoGroup) {
      editor.apply(beat => editCell(beat, onsetCell, changes), group);
    },
    /** Also closes the sheet. */
    removeCell() {
      navigation.goBack();
      editor.apply(beat => clearCell(beat, onsetCell));
    },
  };
}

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
