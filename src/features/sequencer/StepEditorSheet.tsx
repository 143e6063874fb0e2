import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { type Option, OptionSelector } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { useBeat } from '../../context/useBeat';
import { PROBABILITY_RANGE } from '../../core/beat';
import type { RootRoutes } from '../../navigation/routes';
import { useBeatSummary } from '../library/useBeatSummary';
import {
  AddOrRemoveRow,
  IndexRow,
  SliderRow,
  VelocityRow,
} from './CellEditorRows';
import { type CellValues, formatCellLabel, formatPercent } from './cellValues';
import { getRow, getRowName } from './rows';
import { useCellEditor } from './useCellEditor';

const ROLL_OPTIONS: Option<number>[] = [
  { value: 1, label: '1', accessibleName: '1 hit' },
  { value: 2, label: '2', accessibleName: '2 hits' },
  { value: 3, label: '3', accessibleName: '3 hits' },
  { value: 4, label: '4', accessibleName: '4 hits' },
];

function formatTitle({ state, ratchetCount }: CellValues): string {
  if (state === 'off') {
    return 'No hit';
  }
  if (ratchetCount > 1) {
    return `${state === 'ghost' ? 'Ghost roll' : 'Roll'} of ${ratchetCount}`;
  }
  return state === 'ghost' ? 'Ghost hit' : 'Single hit';
}

/** Edits the roll, velocity and chance of a drum step. */
export function StepEditorSheet({ voice, index }: RootRoutes['StepEditor']) {
  const cellEditor = useCellEditor(getRow(voice), index);
  const { cell, values, changeCell } = cellEditor;
  const rowName = useBeat(beat => getRowName(voice, beat.kitId));

  function chooseRoll(ratchetCount: number) {
    changeCell({ ratchetCount });
    cellEditor.playCell();
  }

  return (
    <BottomSheet>
      <SheetHeader
        label={formatCellLabel(rowName, cell.index)}
        title={formatTitle(values)}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      <IndexRow cellEditor={cellEditor} />
      <LabeledRow label="Roll">
        <OptionSelector
          label="Roll"
          options={ROLL_OPTIONS}
          value={values.state === 'off' ? undefined : values.ratchetCount}
          onChange={chooseRoll}
        />
      </LabeledRow>
      <VelocityRow cellEditor={cellEditor} />
      <SliderRow
        label="Chance"
        value={values.probability}
        range={PROBABILITY_RANGE}
        formatValue={formatPercent}
        onChange={(probability, group) => changeCell({ probability }, group)}
      />
      <ClosingRule />
      <AddOrRemoveRow cellEditor={cellEditor} noun="hit" />
    </BottomSheet>
  );
}
