import { useState } from 'react';

import { LabeledRow } from '../../../components/LabeledRow';
import {
  type Option,
  OptionSelector,
} from '../../../components/OptionSelector';
import { useApplication } from '../../../context/ApplicationContext';
import { useSection } from '../../../context/useSection';
import { getNotes, getTickCount } from '../../../core/beat';
import { formatCount } from '../../../core/text/formatCount';
import {
  fillRow,
  getRowNotes,
  getTranspositionRange,
  shiftRow,
  transposeRow,
} from '../../../core/edits/rowEdits';
import {
  getRow,
  GRID_TICKS,
  type RowGrid,
  type RowId,
} from '../../../core/rows';
import { SEMITONES_PER_OCTAVE } from '../../../core/harmony/scales';
import { formatSignedNumber } from '../../../core/text/signedNumber';
import type { DrumVoiceId, InstrumentId } from '../../../core/soundIds';
import type { UndoGroup } from '../../../editor/beatEditor';
import { useNoteAudition } from '../useNoteAudition';
import { useGridTicks } from '../useSequencerState';
import { StepperRow } from './CellEditorRows';

const GRID_OPTIONS: Option<RowGrid>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'triplet', label: 'Triplets' },
];
/** The last interval of each is a quarter note. */
const FILL_INTERVALS: Record<RowGrid, number[]> = {
  straight: [1, 2, 4],
  triplet: [1, 2, 3],
};
const NO_RANGE = { min: 0, max: 0 };

function formatShift(stepCount: number): string {
  const sign = stepCount > 0 ? '+' : stepCount < 0 ? '−' : '';
  return `${sign}${formatCount(Math.abs(stepCount), 'step')}`;
}

function useRowGrid(rowId: RowId): RowGrid {
  return useGridTicks(rowId) === GRID_TICKS.triplet ? 'triplet' : 'straight';
}

export function GridRow({ rowId }: { rowId: RowId }) {
  const { editor } = useApplication();
  return (
    <LabeledRow label="Grid">
      <OptionSelector
        label="Grid"
        options={GRID_OPTIONS}
        value={useRowGrid(rowId)}
        onChange={grid => editor.setRowGrid(getRow(rowId), grid)}
      />
    </LabeledRow>
  );
}

/** The interval that the row's hits already have is the selected one. */
export function FillRow({ voice }: { voice: DrumVoiceId }) {
  const { editor } = useApplication();
  const row = { trackKind: 'drums', voice } as const;
  const grid = useRowGrid(voice);
  const gridTicks = GRID_TICKS[grid];
  const section = useSection(selected => selected);
  const hits = getRowNotes(section, row);
  const intervalTicks = getTickCount(section) / hits.length;
  const isFilled = hits.every(hit => hit.tick % intervalTicks === 0);
  return (
    <LabeledRow label="Fill every">
      <OptionSelector
        label="Fill"
        options={FILL_INTERVALS[grid].map(value => ({
          value,
          label: String(value),
          accessibleName: value === 1 ? 'Every step' : `Every ${value} steps`,
        }))}
        value={isFilled ? intervalTicks / gridTicks : undefined}
        onChange={stepInterval =>
          editor.apply(beat =>
            fillRow(beat, section.id, row, { stepInterval, gridTicks }),
          )
        }
      />
    </LabeledRow>
  );
}

/** The value is the shift since the sheet opened. */
export function ShiftRow({
  rowId,
  isEmpty,
}: {
  rowId: RowId;
  isEmpty: boolean;
}) {
  const { editor } = useApplication();
  const gridTicks = useGridTicks(rowId);
  const sectionId = useSection(section => section.id);
  const max = useSection(getTickCount) / gridTicks;
  const [stepCount, setStepCount] = useState(0);

  function shiftNotes(nextStepCount: number, group: UndoGroup) {
    const offsetTicks = (nextStepCount - stepCount) * gridTicks;
    if (
      editor.apply(
        beat => shiftRow(beat, sectionId, getRow(rowId), offsetTicks),
        group,
      )
    ) {
      setStepCount(nextStepCount);
    }
  }

  return (
    <StepperRow
      label="Shift"
      value={stepCount}
      range={isEmpty ? { min: stepCount, max: stepCount } : { min: -max, max }}
      formatValue={formatShift}
      onChange={shiftNotes}
    />
  );
}

interface TransposeRowProps {
  instrumentId: InstrumentId;
  label: string;
  semitonesPerStep: number;
}

/** The value is the change since the sheet opened. It stops where a note would leave the keyboard. */
function TransposeRow({
  instrumentId,
  label,
  semitonesPerStep,
}: TransposeRowProps) {
  const { editor } = useApplication();
  const audition = useNoteAudition();
  const sectionId = useSection(section => section.id);
  const notes = useSection(section => getNotes(section, instrumentId));
  const [stepCount, setStepCount] = useState(0);
  const { min, max } =
    notes.length > 0 ? getTranspositionRange(notes) : NO_RANGE;

  function transposeNotes(nextStepCount: number, group: UndoGroup) {
    const semitones = (nextStepCount - stepCount) * semitonesPerStep;
    if (
      editor.apply(
        beat => transposeRow(beat, sectionId, instrumentId, semitones),
        group,
      )
    ) {
      setStepCount(nextStepCount);
      const movedNotes = getNotes(editor.getSection(), instrumentId);
      const firstTick = Math.min(...movedNotes.map(note => note.tick));
      audition.playNotes(
        instrumentId,
        movedNotes.filter(note => note.tick === firstTick),
      );
    }
  }

  return (
    <StepperRow
      label={label}
      value={stepCount}
      range={{
        min: stepCount + Math.ceil(min / semitonesPerStep),
        max: stepCount + Math.floor(max / semitonesPerStep),
      }}
      formatValue={formatSignedNumber}
      onChange={transposeNotes}
    />
  );
}

export function TransposeRows({
  instrumentId,
}: {
  instrumentId: InstrumentId;
}) {
  return (
    <>
      <TransposeRow
        instrumentId={instrumentId}
        label="Transpose"
        semitonesPerStep={1}
      />
      <TransposeRow
        instrumentId={instrumentId}
        label="Octave"
        semitonesPerStep={SEMITONES_PER_OCTAVE}
      />
    </>
  );
}
