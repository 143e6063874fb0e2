import { useEffect, useState } from 'react';

import { isPresetLocked } from '../../billing/gating';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import { getNotes, getPresetId } from '../../core/beat';
import { DEFAULT_VELOCITY } from '../../core/notes';
import {
  type InstrumentId,
  PRESET_IDS,
  type PresetId,
} from '../../core/soundIds';
import { setPreset } from '../../core/edits/trackEdits';
import { AUDITION_SOUNDS } from '../../sounds/auditionSounds';
import { PRESETS } from '../../sounds/catalog';
import { useIsPresetLoading } from './useIsPresetLoading';

const AUDITION_SECONDS = 0.8;

/** An instrument's presets. Selecting one plays a note, unless the beat is playing it. */
export function usePresetChoice(instrumentId: InstrumentId) {
  const { editor, engine } = useApplication();
  const isPro = useIsPro();
  const selectedId = useBeat(beat => getPresetId(beat, instrumentId));
  const isLoading = useIsPresetLoading(instrumentId);
  const [isAuditionPending, setAuditionPending] = useState(false);

  useEffect(() => {
    if (isAuditionPending && !isLoading) {
      setAuditionPending(false);
      engine.playNote(
        AUDITION_SOUNDS[instrumentId],
        DEFAULT_VELOCITY,
        AUDITION_SECONDS,
      );
    }
  }, [engine, instrumentId, isAuditionPending, isLoading]);

  function selectPreset(presetId: PresetId): void {
    engine.stopPreview();
    const isApplied =
      presetId === selectedId ||
      editor.apply(beat => setPreset(beat, instrumentId, presetId));
    const isHeardInBeat =
      engine.transport.store.getState().status !== 'stopped' &&
      getNotes(editor.getSection(), instrumentId).length > 0;
    setAuditionPending(isApplied && !isHeardInBeat);
  }

  const presets = PRESET_IDS[instrumentId].map(presetId => ({
    ...PRESETS[presetId],
    isLocked: isPresetLocked(instrumentId, presetId, isPro),
  }));
  return { presets, selectedId, isLoading, selectPreset };
}
