import { type Beat, getStepCount } from '../core/beat';
import { createNoteEvents, type NoteEvent } from '../core/noteEvents';
import { createPattern } from '../core/pattern';
import { createTimeline } from '../core/timeline';
import { getSoundLevels, type SoundLevels } from './exportPlan';
import type { Task } from '../core/task';

export interface ExportNote {
  /** Times count from the start of the loop. Humanize can make them negative. */
  event: NoteEvent;
  loopIndex: number;
  levels: SoundLevels;
}

/** The audible hits of `loopCount` loops, in step order. */
export async function createExportNotes(
  { beat, seed }: { beat: Beat; seed: number },
  loopCount: number,
  task: Task,
): Promise<ExportNote[]> {
  const pattern = createPattern(beat);
  const stepCount = getStepCount(beat);
  const periodInSteps = loopCount * stepCount;
  const notes: ExportNote[] = [];
  for (let step = 0; step < periodInSteps; step += 1) {
    await task.advance();
    const loopIndex = Math.floor(step / stepCount);
    const timeline = createTimeline(beat, 0, loopIndex * stepCount);
    const sequence = { pattern, timeline, seed, periodInSteps };
    for (const event of createNoteEvents(sequence, step, step + 1)) {
      const levels = getSoundLevels(beat, event);
      if (levels.gain > 0) {
        notes.push({ event, loopIndex, levels });
      }
    }
  }
  return notes;
}
