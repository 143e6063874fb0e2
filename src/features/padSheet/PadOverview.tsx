import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getVoiceMix } from '../../audio/mixLevels';
import { ActionRow } from '../../components/ActionRow';
import { Checkbox } from '../../components/Checkbox';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { AlertRow } from '../../components/TextRows';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useEditToast } from '../../context/useEditToast';
import { getPadSound, type PadSound } from '../../core/beat';
import {
  isPadReplaced,
  setPadSound,
  updatePadSample,
} from '../../core/edits/padSounds';
import { updateVoiceMix } from '../../core/edits/trackEdits';
import type { LoadedSample } from '../../samples/loadSample';
import { KITS } from '../../sounds/catalog';
import { getPadLabel } from '../../sounds/padLabel';
import { getWaveformPeaks } from '../../sounds/waveformPeaks';
import { useWindowLayout } from '../../theme';
import { VoiceMixRows } from '../mixer/VoiceMixRows';
import { KitSoundPreview, LoadingPreview } from './PadPreview';
import { PadHeader, type PadViewProps } from './PadSheetParts';
import { SampleTrimmer } from './SampleTrimmer';
import { SoundSourceRow } from './SoundSourceRow';
import { useAudition } from './useAudition';

export type PadTool = 'kits' | 'chop' | 'rename';

interface PadOverviewProps extends PadViewProps {
  /** Undefined for a kit's sound, and while a sample loads or is missing. */
  sample: LoadedSample | undefined;
  isMissing: boolean;
  onOpenTool(tool: PadTool): void;
}

export function PadOverview({
  voice,
  sample,
  isMissing,
  onOpenTool,
}: PadOverviewProps) {
  const { editor, sampler } = useApplication();
  const { isCompact } = useWindowLayout();
  const hasFailed = useStore(sampler.store, state => state.status === 'failed');
  const beat = useBeat(current => current);
  const toast = useToast();
  const showEditToast = useEditToast();
  // Its Undo must not reach another beat.
  useEffect(() => toast.hide, [toast]);
  const audition = useAudition(voice);
  const sound = getPadSound(beat, voice);

  function setReversed(reversed: boolean) {
    const isApplied = editor.apply(edited =>
      updatePadSample(edited, voice, { reversed }),
    );
    if (isApplied && sample) {
      audition.play(sample.source, { ...sound, reversed });
    }
  }

  /** The sheet covers the editor's Undo, so the toast offers the way back. */
  function restoreKitSound() {
    const putSound = (next: PadSound | undefined) =>
      editor.apply(edited => setPadSound(edited, voice, next));
    audition.stop();
    if (putSound(undefined)) {
      showEditToast(`${getPadLabel(beat, voice)} removed`, {
        label: 'Undo',
        onPress: () => putSound(sound),
      });
    }
  }

  function renderSound() {
    if (sound.kind === 'kit') {
      // In a compact window, a failure and its remedy need the preview's room.
      return (
        !(isCompact && hasFailed) && (
          <KitSoundPreview
            voice={voice}
            peaks={getWaveformPeaks(sound.kitId, sound.voice)}
          />
        )
      );
    }
    if (isMissing) {
      return (
        <AlertRow
          label="Missing"
          title="Not on this phone"
          detail="The pad is silent. Import a backup that has this sound, or choose another."
        />
      );
    }
    return sample ? (
      <SampleTrimmer
        key={sound.sampleId}
        {...{ voice, sound, sample, audition }}
      />
    ) : (
      <LoadingPreview />
    );
  }

  return (
    <>
      <PadHeader
        voice={voice}
        title={getPadLabel(beat, voice)}
        detail={sound.kind === 'kit' ? KITS[sound.kitId].name : undefined}
        closeLabel="Done"
      />
      {renderSound()}
      <SoundSourceRow voice={voice} onOpenKits={() => onOpenTool('kits')} />
      {getVoiceMix(beat, voice).muted && (
        <ActionRow
          label="Muted"
          title="Unmute this pad"
          onPress={() =>
            editor.apply(edited =>
              updateVoiceMix(edited, voice, { muted: false }),
            )
          }
        />
      )}
      <VoiceMixRows voice={voice} />
      {sound.kind === 'sample' && !isMissing && (
        <>
          <LabeledRow label="Play">
            <Checkbox
              label="Reverse"
              isChecked={sound.reversed ?? false}
              onChange={setReversed}
            />
          </LabeledRow>
          <ActionRow
            title="Chop to pads"
            icon="chevronRight"
            disabled={!sample}
            onPress={() => onOpenTool('chop')}
          />
          <ActionRow
            title="Rename"
            icon="chevronRight"
            onPress={() => onOpenTool('rename')}
          />
        </>
      )}
      <ClosingRule />
      {isPadReplaced(beat, voice) && (
        <ActionRow
          title="Use the kit’s sound"
          isDestructive
          onPress={restoreKitSound}
        />
      )}
    </>
  );
}
