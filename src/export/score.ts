import { getNotes, getTickCount } from '../core/beat';
import { createNoteEvents, type NoteEvent } from '../core/events/noteEvents';
import { createLoopOrder, createSongOrder } from '../core/events/playOrder';
import { createSequence, type SequenceOptions } from '../core/events/sequence';
import { getSoundKey } from '../core/sound';
import type { Task } from '../core/task';
import { convertTicksToSeconds, TICKS_PER_QUARTER_NOTE } from '../core/ticks';
import { createTimeline } from '../core/events/timeline';
import {
  convertSecondsToFrames,
  type ExportRequest,
  isAudible,
  listExportParts,
} from './exportPlan';

/** One repeat of one section. */
export interface Pass {
  startTick: number;
  startFrame: number;
  /** Humanize or chance makes this pass differ from the section's others. */
  isRandom: boolean;
  /** Times count from the start of the pass, so that equal passes have equal notes. */
  notes: NoteEvent[];
}

/** The audible notes of one export. */
export interface Score {
  passes: Pass[];
  tickCount: number;
  /** Without a song's ending. */
  frameCount: number;
  /** The length of one loop. Undefined for a song. */
  loopFrameCount?: number;
}

async function listPassNotes(
  { beat }: ExportRequest,
  options: SequenceOptions,
  startTick: number,
  endTick: number,
  task: Task,
): Promise<NoteEvent[]> {
  const timeline = createTimeline(beat, 0, startTick);
  const sequence = createSequence(beat, { ...options, timeline });
  const notes: NoteEvent[] = [];
  for (let tick = startTick; tick < endTick; tick += TICKS_PER_QUARTER_NOTE) {
    const events = createNoteEvents(
      sequence,
      tick,
      tick + TICKS_PER_QUARTER_NOTE,
    );
    notes.push(...events.filter(event => isAudible(beat, event)));
    await task.advance();
  }
  return notes;
}

export async function createScore(
  request: ExportRequest,
  task: Task,
): Promise<Score> {
  const { beat, seed, loops } = request;
  const parts = listExportParts(request);
  const convertTicksToFrames = (tickCount: number) =>
    convertSecondsToFrames(convertTicksToSeconds(tickCount, beat.bpm));

  let options: SequenceOptions = { seed, order: createSongOrder(beat) };
  let getFrame = convertTicksToFrames;
  let loopFrameCount: number | undefined;
  if (request.source !== 'song') {
    const { section } = parts[0]!;
    const loopTicks = getTickCount(section);
    const order = createLoopOrder(section);
    options = { seed, order, periodTicks: loops * loopTicks };
    // All loops are equally long, while a song's rounding must not add up.
    getFrame = tick => (tick / loopTicks) * convertTicksToFrames(loopTicks);
    loopFrameCount = getFrame(loopTicks);
  }

  const passes: Pass[] = [];
  let startTick = 0;
  for (const { section, repeatCount } of parts) {
    const isRandom =
      beat.humanize ||
      getNotes(section, 'drums').some(
        ({ probability = 100 }) => probability < 100,
      );
    for (let repeat = 0; repeat < repeatCount; repeat += 1) {
      const endTick = startTick + getTickCount(section);
      const notes = await listPassNotes(
        request,
        options,
        startTick,
        endTick,
        task,
      );
      passes.push({
        startTick,
        startFrame: getFrame(startTick),
        isRandom,
        notes,
      });
      startTick = endTick;
    }
  }
  const frameCount = getFrame(startTick);
  return { passes, tickCount: startTick, frameCount, loopFrameCount };
}

/** One note for each sound and whole velocity, which together select a sample. */
export async function listDistinctNotes(
  score: Score,
  task: Task,
): Promise<NoteEvent[]> {
  const notesByKey = new Map<string, NoteEvent>();
  for (const pass of score.passes) {
    for (const note of pass.notes) {
      notesByKey.set(`${getSoundKey(note)} ${Math.floor(note.velocity)}`, note);
      await task.advance();
    }
  }
  return [...notesByKey.values()];
}

/**
 * The frames to add to a position in `score` to find each of its occurrences
 * from `startFrame` to `endFrame`. A loop repeats in both directions without
 * end, which is how its tails reach its start.
 */
export function listRepeatOffsets(
  { frameCount, loopFrameCount }: Score,
  startFrame: number,
  endFrame: number,
): number[] {
  if (loopFrameCount === undefined) {
    return [0];
  }
  // One more on each side, for notes that are played early or late.
  const first = Math.floor(startFrame / frameCount) - 1;
  const last = Math.floor(endFrame / frameCount) + 1;
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * frameCount,
  );
}
