import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import { getVoiceMix } from '../../audio/mixLevels';
import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { Checkbox } from '../../components/Checkbox';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { Slider } from '../../components/Slider';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import {
  type BeatEdit,
  PAN_RANGE,
  TUNE_RANGE,
  type VoiceMix,
  VOLUME_RANGE,
} from '../../core/beat';
import { summarizeBeat } from '../../core/beatSummary';
import { formatSignedNumber } from '../../core/signedNumber';
import type { DrumVoiceId } from '../../core/soundIds';
import { DEFAULT_STEP_VELOCITY } from '../../core/stepEdits';
import { resetVoiceMix, updateVoiceMix } from '../../core/trackEdits';
import type { UndoGroup } from '../../editor/beatEditor';
import { KITS } from '../../sounds/catalog';
import { formatPan, roundPan } from './pan';
import { useVoiceAudition } from './useVoiceAudition';
import { VoicePicker } from './VoicePicker';

const VALUE_WIDTH = 52;

export function DrumMixerSheet() {
  const { editor, engine } = useApplication();
  const beat = useBeat(currentBeat => currentBeat);
  const [voiceId, setVoiceId] = useState<DrumVoiceId>('kick');
  const auditionVoice = useVoiceAudition(voiceId);
  const { label } = KITS[beat.kitId].voices[voiceId];
  const mix = getVoiceMix(beat, voiceId);
  const defaultMix = getVoiceMix(resetVoiceMix(beat, voiceId), voiceId);

  function selectVoice(voice: DrumVoiceId) {
    engine.playNote({ trackKind: 'drums', voice }, DEFAULT_STEP_VELOCITY);
    setVoiceId(voice);
  }

  function applyEdit(edit: BeatEdit, group?: UndoGroup) {
    if (editor.apply(edit, group)) {
      auditionVoice();
    }
  }

  function changeMix(changes: Partial<VoiceMix>, group?: UndoGroup) {
    applyEdit(edited => updateVoiceMix(edited, voiceId, changes), group);
  }

  return (
    <BottomSheet>
      <SheetHeader
        label="Drum mix"
        title={label}
        summary={summarizeBeat(beat)}
        closeLabel="Done"
      />
      <VoicePicker
        beat={beat}
        selectedVoiceId={voiceId}
        onSelect={selectVoice}
      />
      <LabeledRow label="Volume">
        <Slider
          label={`${label} volume`}
          value={mix.volume}
          range={VOLUME_RANGE}
          onChange={(volume, group) => changeMix({ volume }, group)}
          valueWidth={VALUE_WIDTH}
        />
      </LabeledRow>
      <LabeledRow label="Pan">
        <Slider
          label={`${label} pan`}
          value={mix.pan}
          range={PAN_RANGE}
          onChange={(pan, group) => changeMix({ pan: roundPan(pan) }, group)}
          formatValue={formatPan}
          valueWidth={VALUE_WIDTH}
        />
      </LabeledRow>
      <LabeledRow label="Tune">
        <Slider
          label={`${label} tune in semitones`}
          value={mix.tuneSemitones}
          range={TUNE_RANGE}
          onChange={(tuneSemitones, group) =>
            changeMix({ tuneSemitones }, group)
          }
          formatValue={formatSignedNumber}
          valueWidth={VALUE_WIDTH}
        />
      </LabeledRow>
      <LabeledRow label="Mute">
        <Checkbox
          label={mix.muted ? 'Muted' : 'Off'}
          aria-label={`Mute ${label}`}
          isChecked={mix.muted}
          onChange={muted => changeMix({ muted })}
        />
      </LabeledRow>
      <ClosingRule />
      <ActionRow
        title={`Reset ${label}`}
        isDestructive
        disabled={isEqual(mix, defaultMix)}
        onPress={() => applyEdit(edited => resetVoiceMix(edited, voiceId))}
      />
    </BottomSheet>
  );
}
