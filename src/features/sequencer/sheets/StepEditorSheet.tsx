import { ActionRow } from '../../../components/ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../../components/LabeledRow';
import {
  type Option,
  OptionSelector,
} from '../../../components/OptionSelector';
import { SheetHeader } from '../../../components/SheetHeader';
import { useBeatSummary } from '../../../context/useBeatSummary';
import type { CellChanges } from '../../../core/edits/cellEdits';
import { formatCount } from '../../../core/text/formatCount';
import { isDrumNote, PROBABILITY_RANGE } from '../../../core/notes';
import type { RootRoutes } from '../../../navigation/routes';
import { type CellValues, formatPercent } from '../cellValues';
import { IndexRow, SliderRow, VelocityRow } from './CellEditorRows';
import { useCellEditor } from './useCellEditor';

const ROLL_OPTIONS = [1, 2, 3, 4].map((value): Option<number> => ({
  value,
  label: String(value),
  accessibleName: formatCount(value, 'hit'),
}));

function formatTitle({ state, hitCount }: CellValues): string {
  if (state === 'off') {
    return 'No hit';
  }
  if (hitCount > 1) {
    return `${state === 'ghost' ? 'Ghost roll' : 'Roll'} of ${hitCount}`;
  }
  return state === 'ghost' ? 'Ghost hit' : 'Single hit';
}

/** Edits the roll, velocity and chance of a drum step. */
export function StepEditorSheet({ voice, index }: RootRoutes['StepEditor']) {
  const cellEditor = useCellEditor({ trackKind: 'drums', voice }, index);
  const { values, changeCell } = cellEditor;
  const hit = cellEditor.notes.find(isDrumNote);

  function changeAndPlayCell(changes: CellChanges) {
    changeCell(changes);
    cellEditor.playCell();
  }

  return (
    <BottomSheet>
      <SheetHeader
        label={cellEditor.label}
        title={formatTitle(values)}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      <IndexRow cellEditor={cellEditor} />
      <LabeledRow label="Roll">
        <OptionSelector
          label="Roll"
          options={ROLL_OPTIONS}
          value={hit && (hit.ratchetCount ?? 1)}
          onChange={ratchetCount => changeAndPlayCell({ ratchetCount })}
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
      <ActionRow
        isDestructive
        title="Remove hit"
        disabled={hit === undefined}
        onPress={cellEditor.removeCell}
      />
    </BottomSheet>
  );
}
