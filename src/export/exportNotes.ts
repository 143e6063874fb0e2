import { type Beat, getTickCount } from '../core/beat';
import { createNoteEvents, type NoteEvent } from '../core/noteEvents';
import { createLoopOrder } from '../core/playOrder';
import { createSequence } from '../core/sequence';
import { TICKS_PER_STEP } from '../core/ticks';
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
  const [section] = beat.sections;
  const tickCount = getTickCount(section);
  const periodTicks = loopCount * tickCount;
  const order = createLoopOrder(section);
  const notes: ExportNote[] = [];
  for (let tick = 0; tick < periodTicks; tick += TICKS_PER_STEP) {
    await task.advance();
    const loopIndex = Math.floor(tick / tickCount);
    const timeline = createTimeline(beat, 0, loopIndex * tickCount);
    const sequence = createSequence(beat, {
      order,
      timeline,
      seed,
      periodTicks,
    });
    for (const event of createNoteEvents(
      sequence,
      tick,
      tick + TICKS_PER_STEP,
    )) {
      const levels = getSoundLevels(beat, event);
      if (levels.gain > 0) {
        notes.push({ event, loopIndex, levels });
      }
    }
  }
  return notes;
}
