import { getDipSeconds } from '../../audio/mixer/duck';
import {
  getTailSeconds,
  type OfflineMixer,
} from '../../audio/mixer/offlineMixer';
import { VINYL_FADE_SECONDS, VINYL_FRAME_COUNT } from '../../audio/mixer/vinyl';
import { isDuckTrigger } from '../../audio/mixLevels';
import { createVoiceSpec, type SoundBank } from '../../audio/soundBank';
import { getSilenceTimeSeconds, type VoiceSpec } from '../../audio/voice';
import { SAMPLE_RATE } from '../../audio/webAudio';
import type { Beat } from '../../core/beat';
import { getTrackEffect } from '../../core/edits/effects';
import type { NoteEvent } from '../../core/events/noteEvents';
import { getSoundKey } from '../../core/sound';
import type { Task } from '../../core/task';
import { isInStem, type StemId } from '../exportFiles';
import { convertSecondsToFrames } from '../exportPlan';
import { listPassesInRange, type Pass, type Score } from '../score';

/**
 * The phone's graph queue holds 1,023 operations: four for a voice, and up to
 * 400 for the mixer. Larger batches are no faster, as waiting voices cost time too.
 */
const MAX_VOICES_PER_BATCH = 64;

/** Bounds a batch's memory, and the time that its voices idle before they start. */
const MAX_ONSET_SPAN_SECONDS = 10;

/** What one offline context renders through the mixer. Times count from its start. */
export interface Batch {
  /** Equal for batches that sound the same. Undefined for one that cannot recur. */
  key?: string;
  /** Relative to its pass. */
  startFrame: number;
  /** Includes the tails of the effects. */
  frameCount: number;
  voices: { note: NoteEvent; spec: VoiceSpec }[];
  /** The kicks that duck the voices, whichever batch plays them. */
  kickTimesSeconds: number[];
  vinyl?: Parameters<OfflineMixer['playVinyl']>;
}

/** Lists in time order the batches that sum to one pass of a stem, or of the whole mix. */
export type ListBatches = (pass: Pass, stemId?: StemId) => Promise<Batch[]>;

const getOnsetFrame = (note: NoteEvent) =>
  convertSecondsToFrames(note.timeSeconds);

/** Moves a note to whole frames, counted from `startFrame`. */
function moveNote(note: NoteEvent, startFrame: number): NoteEvent {
  const moveTimeSeconds = (timeSeconds: number, frameFraction: number) =>
    (convertSecondsToFrames(timeSeconds) - startFrame + frameFraction) /
    SAMPLE_RATE;
  return {
    ...note,
    timeSeconds: moveTimeSeconds(note.timeSeconds, 0),
    // The middle of a frame rounds the same way wherever the batch starts.
    endTimeSeconds: moveTimeSeconds(note.endTimeSeconds, 0.5),
    glides: note.glides?.map(glide => ({
      ...glide,
      timeSeconds: moveTimeSeconds(glide.timeSeconds, 0.5),
    })),
  };
}

function getKey(voices: Batch['voices'], kickTimesSeconds: number[]): string {
  return JSON.stringify([
    kickTimesSeconds,
    voices.map(({ note }) => [
      getSoundKey(note),
      note.velocity,
      note.timeSeconds,
      note.endTimeSeconds,
      note.glides,
    ]),
  ]);
}

/** Into as few groups as the limits allow, of about equal size. */
function groupNotes(notes: NoteEvent[]): NoteEvent[][] {
  const size = notes.length / Math.ceil(notes.length / MAX_VOICES_PER_BATCH);
  const groups: NoteEvent[][] = [];
  for (const note of notes) {
    const group = groups.at(-1);
    if (
      group !== undefined &&
      group.length < size &&
      note.timeSeconds - group[0]!.timeSeconds <= MAX_ONSET_SPAN_SECONDS
    ) {
      group.push(note);
    } else {
      groups.push([note]);
    }
  }
  return groups;
}

/** One for each loop of the vinyl bed that starts within `pass`. */
function listVinylBatches(score: Score, pass: Pass): Batch[] {
  const batches: Batch[] = [];
  let frame =
    Math.ceil(pass.startFrame / VINYL_FRAME_COUNT) * VINYL_FRAME_COUNT;
  for (; frame < pass.endFrame; frame += VINYL_FRAME_COUNT) {
    const bedFrameCount = Math.min(VINYL_FRAME_COUNT, score.frameCount - frame);
    const isEnding =
      score.loopFrameCount === undefined &&
      frame + bedFrameCount === score.frameCount;
    const fadeFrameCount = convertSecondsToFrames(VINYL_FADE_SECONDS);
    batches.push({
      key: `vinyl ${bedFrameCount} ${isEnding}`,
      startFrame: frame - pass.startFrame,
      frameCount: bedFrameCount + (isEnding ? fadeFrameCount : 0),
      voices: [],
      kickTimesSeconds: [],
      vinyl: [0, bedFrameCount, isEnding],
    });
  }
  return batches;
}

export function createBatchLister(
  beat: Beat,
  bank: SoundBank,
  score: Score,
  task: Task,
): ListBatches {
  const kickFramesByPass = new Map<Pass, number[]>();

  /** The rest of the beat exports without a missing sample. */
  async function listPlayableNotes(
    pass: Pass,
    isIncluded: (note: NoteEvent) => boolean,
  ): Promise<NoteEvent[]> {
    const notes: NoteEvent[] = [];
    for (const note of await score.listNotes(pass)) {
      if (isIncluded(note) && createVoiceSpec(bank, beat, note)) {
        notes.push(note);
        await task.advance();
      }
    }
    return notes;
  }

  /** Of the kicks whose dips reach into the range, and relative to its start. */
  async function listKickTimesSeconds(startFrame: number, endFrame: number) {
    const fromFrame =
      startFrame - convertSecondsToFrames(getDipSeconds(beat.bpm));
    const frames: number[] = [];
    for (const each of listPassesInRange(score, fromFrame, endFrame)) {
      const { pass } = each;
      if (!kickFramesByPass.has(pass)) {
        const kicks = await listPlayableNotes(pass, note =>
          isDuckTrigger(beat, note),
        );
        kickFramesByPass.set(pass, kicks.map(getOnsetFrame));
      }
      frames.push(
        ...kickFramesByPass.get(pass)!.map(frame => each.startFrame + frame),
      );
    }
    return frames
      .filter(frame => frame > fromFrame && frame < endFrame)
      .map(frame => (frame - startFrame) / SAMPLE_RATE);
  }

  async function createBatch(pass: Pass, notes: NoteEvent[]): Promise<Batch> {
    const startFrame = Math.min(...notes.map(getOnsetFrame));
    const voices = notes
      .map(note => moveNote(note, startFrame))
      .map(note => ({ note, spec: createVoiceSpec(bank, beat, note)! }));
    let endSeconds = 0;
    let duckEndSeconds = 0;
    for (const { note, spec } of voices) {
      const silenceTimeSeconds = getSilenceTimeSeconds(spec);
      const tailSeconds = getTailSeconds(beat, note.trackKind);
      endSeconds = Math.max(endSeconds, silenceTimeSeconds + tailSeconds);
      if (getTrackEffect(beat, note.trackKind, 'duck') > 0) {
        duckEndSeconds = Math.max(duckEndSeconds, silenceTimeSeconds);
      }
      await task.advance();
    }
    const scoreFrame = pass.startFrame + startFrame;
    const duckEndFrame = scoreFrame + convertSecondsToFrames(duckEndSeconds);
    const kickTimesSeconds =
      duckEndSeconds > 0
        ? await listKickTimesSeconds(scoreFrame, duckEndFrame)
        : [];
    const key = pass.isUnique ? undefined : getKey(voices, kickTimesSeconds);
    const frameCount = Math.ceil(endSeconds * SAMPLE_RATE) + 1;
    return { key, startFrame, frameCount, voices, kickTimesSeconds };
  }

  return async (pass, stemId) => {
    const hasVinyl = beat.vinyl && (stemId ?? 'vinyl') === 'vinyl';
    const batches = hasVinyl ? listVinylBatches(score, pass) : [];
    const notes = await listPlayableNotes(pass, note => isInStem(note, stemId));
    for (const group of groupNotes(notes)) {
      batches.push(await createBatch(pass, group));
    }
    return batches.sort((a, b) => a.startFrame - b.startFrame);
  };
}
