import { getNotes, getTickCount, type Section } from '../core/beat';
import { createNoteEvents, type NoteEvent } from '../core/events/noteEvents';
import { createLoopOrder, createSongOrder } from '../core/events/playOrder';
import { createSequence, type SequenceOptions } from '../core/events/sequence';
import { createTimeline } from '../core/events/timeline';
import { getSoundKey } from '../core/sound';
import type { Task } from '../core/task';
import {
  convertTicksToSeconds,
  TICKS_PER_BAR,
  TICKS_PER_STEP,
} from '../core/ticks';
import {
  convertSecondsToFrames,
  type ExportRequest,
  isAudible,
  listExportParts,
} from './exportPlan';

/** The longest section. Export holds the notes of one pass at a time. */
const MAX_PASS_TICKS = 8 * TICKS_PER_BAR;

/** One repeat of a section, or several where no two would sound the same. */
export interface Pass {
  startTick: number;
  endTick: number;
  startFrame: number;
  endFrame: number;
  /** Humanize or chance makes this pass of a song differ from every other. */
  isUnique: boolean;
}

/** The audible notes of one export. */
export interface Score {
  passes: Pass[];
  tickCount: number;
  /** Without a song's ending. */
  frameCount: number;
  /** The length of one loop. Undefined for a song. */
  loopFrameCount?: number;
  /** Times count from the start of the pass, so that equal passes have equal notes. */
  listNotes(pass: Pass): Promise<NoteEvent[]>;
}

function hasChance(section: Section): boolean {
  return getNotes(section, 'drums').some(
    ({ probability = 100 }) => probability < 100,
  );
}

function listPasses(
  request: ExportRequest,
  getFrame: (tick: number) => number,
): Pass[] {
  const passes: Pass[] = [];
  let startTick = 0;
  for (const { section, repeatCount } of listExportParts(request)) {
    const isUnique =
      request.source === 'song' &&
      (request.beat.humanize || hasChance(section));
    const passTicks = isUnique ? MAX_PASS_TICKS : getTickCount(section);
    const partEndTick = startTick + repeatCount * getTickCount(section);
    while (startTick < partEndTick) {
      const endTick = Math.min(startTick + passTicks, partEndTick);
      passes.push({
        startTick,
        endTick,
        startFrame: getFrame(startTick),
        endFrame: getFrame(endTick),
        isUnique,
      });
      startTick = endTick;
    }
  }
  return passes;
}

export function createScore(request: ExportRequest, task: Task): Score {
  const { beat, seed, loops } = request;
  const convertTicksToFrames = (tickCount: number) =>
    convertSecondsToFrames(convertTicksToSeconds(tickCount, beat.bpm));

  let options: SequenceOptions = { seed, order: createSongOrder(beat) };
  let getFrame = convertTicksToFrames;
  let loopFrameCount: number | undefined;
  if (request.source !== 'song') {
    const { section } = listExportParts(request)[0]!;
    const loopTicks = getTickCount(section);
    const order = createLoopOrder(section);
    options = { seed, order, periodTicks: loops * loopTicks };
    // All loops are equally long, while a song's rounding must not add up.
    getFrame = tick => (tick / loopTicks) * convertTicksToFrames(loopTicks);
    loopFrameCount = getFrame(loopTicks);
  }

  async function listNotes({ startTick, endTick }: Pass) {
    const timeline = createTimeline(beat, 0, startTick);
    const sequence = createSequence(beat, { ...options, timeline });
    const notes: NoteEvent[] = [];
    for (let tick = startTick; tick < endTick; tick += TICKS_PER_STEP) {
      const events = createNoteEvents(sequence, tick, tick + TICKS_PER_STEP);
      notes.push(...events.filter(event => isAudible(beat, event)));
      await task.advance();
    }
    return notes;
  }

  const passes = listPasses(request, getFrame);
  const { endTick: tickCount, endFrame: frameCount } = passes.at(-1)!;
  return { passes, tickCount, frameCount, loopFrameCount, listNotes };
}

/** One note for each sound and whole velocity, which together select a sample. */
export async function listDistinctNotes(
  score: Score,
  task: Task,
): Promise<NoteEvent[]> {
  const notesByKey = new Map<string, NoteEvent>();
  for (const pass of score.passes) {
    for (const note of await score.listNotes(pass)) {
      notesByKey.set(`${getSoundKey(note)} ${Math.floor(note.velocity)}`, note);
      await task.advance();
    }
  }
  return [...notesByKey.values()];
}

/** Swing, humanize and a played offset move a note less far than this from its pass. */
export const MAX_DISPLACEMENT_FRAME_COUNT = convertSecondsToFrames(0.6);

/**
 * The passes in which a note may start between the two frames, in order. A loop
 * repeats in both directions without end, which is how its tails reach its
 * start; `startFrame` is that of the repetition.
 */
export function listPassesInRange(
  { passes, frameCount, loopFrameCount }: Score,
  startFrame: number,
  endFrame: number,
): { pass: Pass; startFrame: number }[] {
  const from = startFrame - MAX_DISPLACEMENT_FRAME_COUNT;
  const to = endFrame + MAX_DISPLACEMENT_FRAME_COUNT;
  const isLoop = loopFrameCount !== undefined;
  const first = isLoop ? Math.floor(from / frameCount) : 0;
  const last = isLoop ? Math.floor(to / frameCount) : 0;
  return Array.from({ length: last - first + 1 }).flatMap((_, index) => {
    const offset = (first + index) * frameCount;
    return passes
      .filter(
        pass => pass.endFrame + offset > from && pass.startFrame + offset < to,
      )
      .map(pass => ({ pass, startFrame: pass.startFrame + offset }));
  });
}
