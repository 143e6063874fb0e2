import { StackActions, useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useSection } from '../../context/useSection';
import { getNotes } from '../../core/beat';
import {
  getTrackEffect,
  listTrackEffects,
  setTrackEffect,
  TRACK_EFFECT_RANGES,
  type TrackEffect,
} from '../../core/edits/effects';
import type { TrackKind } from '../../core/soundIds';
import type { UndoGroup } from '../../editor/beatEditor';
import { AUDITION_SOUNDS } from '../../sounds/auditionSounds';
import { getTrackName } from '../../sounds/catalog';
import { PresetSelector } from '../presets/PresetSelector';
import {
  describeTone,
  formatAmount,
  formatPan,
  formatTone,
} from './effectText';
import { MixSheetHeader } from './MixSheetHeader';
import { MixSlider } from './MixSlider';
import { SheetCaption } from './SheetCaption';
import { useMixAudition } from './useMixAudition';

const EFFECT_ROWS = {
  pan: { label: 'Pan', formatValue: formatPan },
  tone: { label: 'Tone', formatValue: formatTone, describeValue: describeTone },
  reverb: { label: 'Reverb', formatValue: formatAmount },
  echo: { label: 'Echo', formatValue: formatAmount },
  duck: { label: 'Duck', formatValue: formatAmount },
};

interface EffectRowProps {
  kind: TrackKind;
  effect: TrackEffect;
  onEdit(): void;
}

function EffectRow({ kind, effect, onEdit }: EffectRowProps) {
  const { editor } = useApplication();
  const value = useBeat(beat => getTrackEffect(beat, kind, effect));
  const { label, ...formats } = EFFECT_ROWS[effect];

  function changeEffect(amount: number, group: UndoGroup) {
    if (
      editor.apply(beat => setTrackEffect(beat, kind, effect, amount), group)
    ) {
      onEdit();
    }
  }

  return (
    <MixSlider
      rowLabel={label}
      label={`${getTrackName(kind)} ${effect}`}
      value={value}
      range={TRACK_EFFECT_RANGES[effect]}
      onChange={changeEffect}
      {...formats}
    />
  );
}

/** A track's sound and effects. */
export function ChannelSheet({ kind }: { kind: TrackKind }) {
  const navigation = useNavigation();
  const name = getTrackName(kind);
  const isInSection = useSection(section => getNotes(section, kind).length > 0);
  const playSound = useMixAudition(AUDITION_SOUNDS[kind], isInSection);

  return (
    <BottomSheet>
      <MixSheetHeader label="Channel" title={name} />
      {kind === 'drums' ? (
        <ActionRow
          label="Pads"
          title="Mix each drum"
          icon="chevronRight"
          onPress={() => navigation.dispatch(StackActions.replace('DrumMixer'))}
        />
      ) : (
        <LabeledRow label="Sound">
          <PresetSelector instrumentId={kind} />
        </LabeledRow>
      )}
      {listTrackEffects(kind).map(effect => (
        <EffectRow
          key={effect}
          kind={kind}
          effect={effect}
          onEdit={playSound}
        />
      ))}
      <ClosingRule />
      <SheetCaption>
        {kind === 'drums'
          ? 'Kicks get no reverb or echo.'
          : `Duck dips the ${name.toLowerCase()} on every kick.`}
      </SheetCaption>
    </BottomSheet>
  );
}
