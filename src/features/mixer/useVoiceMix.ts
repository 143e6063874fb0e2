import isEqual from 'fast-deep-equal';
import { useShallow } from 'zustand/react/shallow';

import { getDefaultVoiceMix, getVoiceMix } from '../../audio/mixLevels';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useSection } from '../../context/useSection';
import { type BeatEdit, getNotes, type VoiceMix } from '../../core/beat';
import type { DrumVoiceId } from '../../core/soundIds';
import { resetVoiceMix, updateVoiceMix } from '../../core/edits/trackEdits';
import type { UndoGroup } from '../../editor/beatEditor';
import { useMixAudition } from './useMixAudition';

/** One drum's mix, and edits of it that also play the drum. */
export function useVoiceMix(voice: DrumVoiceId) {
  const { editor } = useApplication();
  const mix = useBeat(useShallow(beat => getVoiceMix(beat, voice)));
  const defaultMix = useBeat(
    useShallow(beat => getDefaultVoiceMix(beat, voice)),
  );
  const isInSection = useSection(section =>
    getNotes(section, 'drums').some(note => note.voice === voice),
  );
  const playVoice = useMixAudition({ trackKind: 'drums', voice }, isInSection);

  function applyEdit(edit: BeatEdit, group?: UndoGroup): void {
    if (editor.apply(edit, group)) {
      playVoice();
    }
  }

  return {
    mix,
    isDefault: isEqual(mix, defaultMix),
    changeMix: (changes: Partial<VoiceMix>, group?: UndoGroup) =>
      applyEdit(
        beat => updateVoiceMix(beat, voice, changes, defaultMix),
        group,
      ),
    resetMix: () => applyEdit(beat => resetVoiceMix(beat, voice)),
  };
}
