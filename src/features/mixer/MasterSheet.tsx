import { useShallow } from 'zustand/react/shallow';

import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { ECHO_TICKS, EFFECT_AMOUNT_RANGE, REVERB_SIZES } from '../../core/beat';
import { updateBeat } from '../../core/edits/beatEdits';
import { getMasterEffects, type MasterEffects } from '../../core/edits/effects';
import type { UndoGroup } from '../../editor/beatEditor';
import {
  ECHO_TIME_LABELS,
  formatAmount,
  REVERB_SIZE_LABELS,
} from './effectText';
import { MixSheetHeader } from './MixSheetHeader';
import { SheetCaption } from './SheetCaption';
import { MixSlider } from './MixSlider';

const REVERB_OPTIONS = REVERB_SIZES.map(value => ({
  value,
  label: REVERB_SIZE_LABELS[value],
}));
const ECHO_OPTIONS = ECHO_TICKS.map(value => ({
  value,
  ...ECHO_TIME_LABELS[value],
}));

/** The effects that belong to the whole beat. */
export function MasterSheet() {
  const { editor } = useApplication();
  const effects = useBeat(useShallow(getMasterEffects));

  function changeEffects(changes: Partial<MasterEffects>, group?: UndoGroup) {
    editor.apply(beat => updateBeat(beat, changes), group);
  }

  return (
    <BottomSheet>
      <MixSheetHeader label="Channel" title="Master" />
      <LabeledRow label="Reverb size">
        <OptionSelector
          label="Reverb size"
          options={REVERB_OPTIONS}
          value={effects.reverbSize}
          onChange={reverbSize => changeEffects({ reverbSize })}
        />
      </LabeledRow>
      <LabeledRow label="Echo time">
        <OptionSelector
          label="Echo time"
          options={ECHO_OPTIONS}
          value={effects.echoTicks}
          onChange={echoTicks => changeEffects({ echoTicks })}
        />
      </LabeledRow>
      <MixSlider
        rowLabel="Vinyl"
        label="Vinyl"
        value={effects.vinyl}
        range={EFFECT_AMOUNT_RANGE}
        onChange={(vinyl, group) => changeEffects({ vinyl }, group)}
        formatValue={formatAmount}
      />
      <ClosingRule />
      <SheetCaption>
        Each channel sets its own amount of reverb and echo. Vinyl adds hiss and
        crackle while the beat plays.
      </SheetCaption>
    </BottomSheet>
  );
}
