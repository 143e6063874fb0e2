import type { Beat } from '../beat';
import { setBars } from '../beatEdits';
import { DRUM_VOICE_IDS, type DrumVoiceId } from '../soundIds';
import { updateSteps } from '../trackEdits';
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
  const retimed = { ...setBars(beat, 2), bpm: groove.bpm, swing: groove.swing };
  const withDrums = updateSteps(retimed, 'drums', () => drumSteps);
  return updateSteps(withDrums, 'bass', () => bassSteps);
}
