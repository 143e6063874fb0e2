import { useState } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { Checkbox } from '../../components/Checkbox';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { DEFAULT_VELOCITY } from '../../core/notes';
import type { DrumVoiceId } from '../../core/soundIds';
import { getPadLabel } from '../../sounds/padLabel';
import { MixSheetHeader } from './MixSheetHeader';
import { useVoiceMix } from './useVoiceMix';
import { VoiceMixRows } from './VoiceMixRows';
import { VoicePicker } from './VoicePicker';

export function DrumMixerSheet() {
  const { engine } = useApplication();
  const [voiceId, setVoiceId] = useState<DrumVoiceId>('kick');
  const label = useBeat(beat => getPadLabel(beat, voiceId));
  const { mix, isDefault, changeMix, resetMix } = useVoiceMix(voiceId);

  function selectVoice(voice: DrumVoiceId) {
    engine.playNote({ trackKind: 'drums', voice }, DEFAULT_VELOCITY);
    setVoiceId(voice);
  }

  return (
    <BottomSheet>
      <MixSheetHeader label="Drum mix" title={label} />
      <VoicePicker selectedVoiceId={voiceId} onSelect={selectVoice} />
      <VoiceMixRows voice={voiceId} />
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
        disabled={isDefault}
        onPress={resetMix}
      />
    </BottomSheet>
  );
}
