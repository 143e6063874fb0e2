import { type Beat, findTrack, getStepCount, type Step } from '../core/beat';
import { isChokedBy, type Sound } from '../core/chokes';
import { DRUM_VOICE_IDS } from '../core/soundIds';
import type { ExportNote } from './exportNotes';
import type { Task } from '../core/task';

export function listChanceSteps(beat: Beat): Step[] {
  const steps = findTrack(beat, 'drums')?.steps ?? [];
  return steps.filter(({ probability = 100 }) => probability < 100);
}

/** Returns a test of whether chance decides if a note plays, or when it is choked. */
function createChanceTest(beat: Beat): (note: ExportNote) => boolean {
  const toSound = (voice: string): Sound => ({ trackKind: 'drums', voice });
  const steps = listChanceSteps(beat);
  const stepKeys = new Set(steps.map(step => `${step.voice}:${step.index}`));
  const voices = [...new Set(steps.map(step => step.voice))];
  const chokedVoices = new Set<string>(
    DRUM_VOICE_IDS.filter(earlier =>
      voices.some(later =>
        isChokedBy(toSound(earlier), toSound(later), beat.kitId),
      ),
    ),
  );
  return ({ event: { voice, absoluteStep } }) =>
    chokedVoices.has(voice) ||
    stepKeys.has(`${voice}:${absoluteStep % getStepCount(beat)}`);
}

/**
 * `repeating` is the first loop of the notes that are equal in every loop, so
 * that they are rendered once. `varying` is every loop of the others.
 */
export async function splitRepeatingNotes(
  beat: Beat,
  notes: ExportNote[],
  task: Task,
): Promise<{ repeating: ExportNote[]; varying: ExportNote[] }> {
  const dependsOnChance = createChanceTest(beat);
  const repeating: ExportNote[] = [];
  const varying: ExportNote[] = [];
  for (const note of notes) {
    if (beat.humanize || dependsOnChance(note)) {
      varying.push(note);
    } else if (note.loopIndex === 0) {
      repeating.push(note);
    }
    await task.advance();
  }
  // A separate pass over one loop pays only when it takes most of the notes.
  return varying.length > notes.length / 2
    ? { repeating: [], varying: notes }
    : { repeating, varying };
}
