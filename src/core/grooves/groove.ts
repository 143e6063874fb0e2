import type { Beat } from '../beat';
import { updateNotes } from '../noteEdits';
import { setSectionBars } from '../sectionEdits';
import { DRUM_VOICE_IDS, type DrumVoiceId } from '../soundIds';
import { parseBassLine, parseDrumRow } from './notation';

/** A two-bar pattern, in the notation of notation.ts. */
export interface Groove {
  id: string;
  name: string;
  bpm: number;
  swing: number;
  drums: Partial<Record<DrumVoiceId, string>>;
  bassBars: [string, string];
}

/** Replaces the drum and bass steps, the tempo and the swing, and sets 2 bars. */
export function applyGroove(beat: Beat, groove: Groove): Beat {
  const drumSteps = DRUM_VOICE_IDS.flatMap(voice =>
    parseDrumRow(voice, groove.drums[voice] ?? ''),
  );
  const bassSteps = parseBassLine(groove.bassBars.join(' '));
  const { id } = beat.sections[0];
  const retimed = {
    ...setSectionBars(beat, id, 2),
    bpm: groove.bpm,
    swing: groove.swing,
  };
  const withDrums = updateNotes(retimed, id, 'drums', () => drumSteps);
  return updateNotes(withDrums, id, 'bass', () => bassSteps);
}
