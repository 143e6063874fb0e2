import { getDipSeconds } from '../audio/mixer/duck';
import { getTailSeconds, type OfflineMixer } from '../audio/mixer/offlineMixer';
import { VINYL_FADE_SECONDS, VINYL_FRAME_COUNT } from '../audio/mixer/vinyl';
import { isDuckTrigger } from '../audio/mixLevels';
import { createVoiceSpec, type SoundBank } from '../audio/soundBank';
import { getSilenceTimeSeconds, type VoiceSpec } from '../audio/voice';
import { SAMPLE_RATE } from '../audio/webAudio';
import type { Beat } from '../core/beat';
import { getTrackEffect } from '../core/edits/effects';
import type { NoteEvent } from '../core/events/noteEvents';
import { getSoundKey } from '../core/sound';
import type { Task } from '../core/task';
import { isInStem, type StemId } from './exportFiles';
import { convertSecondsToFrames } from './exportPlan';
import { listRepeatOffsets, type Score } from './score';

/**
 * The phone's graph queue holds 1,023 operations: four for a voice, and up to
 * 400 for the mixer. Larger batches are no faster, as waiting voices cost time too.
 */
const MAX_VOICES_PER_BATCH = 64;

/** Bounds a batch's memory, and the time that its voices idle before they start. */
const MAX_ONSET_SPAN_FRAMES = 10 * SAMPLE_RATE;

interface BatchVoice {
  note: NoteEvent;
  spec: VoiceSpec;
}

/** What one offline context renders through the mixer. Times count from its start. */
export interface Batch {
  /** Equal for batches that sound the same. */
  key: string;
  /** Includes the tails of the effects. */
  frameCount: number;
  /** Computed on request, because a long song's voices would fill megabytes. */
  listVoices(): BatchVoice[];
  /** The kicks that duck the voices, whichever batch plays them. */
  kickTimesSeconds: number[];
  vinyl?: Parameters<OfflineMixer['playVinyl']>;
}

export interface PlacedBatch {
  batch: Batch;
  startFrame: number;
}

export interface BatchSource {
  beat: Beat;
  bank: SoundBank;
  score: Score;
}

interface PlacedNote {
  note: NoteEvent;
  passFrame: number;
  onsetFrame: number;
}

/** Moves a note to whole frames, counted from `startFrame`. */
function moveNote({ note, passFrame }: PlacedNote, startFrame: number) {
  const moveTimeSeconds = (timeSeconds: number, frameFraction: number) =>
    (passFrame -
      startFrame +
      convertSecondsToFrames(timeSeconds) +
      frameFraction) /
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

function listKickTimesSeconds(
  { beat, score }: BatchSource,
  kickFrames: number[],
  startFrame: number,
  endFrame: number,
): number[] {
  const firstFrame =
    startFrame - convertSecondsToFrames(getDipSeconds(beat.bpm));
  return listRepeatOffsets(score, firstFrame, endFrame).flatMap(offset =>
    kickFrames
      .filter(frame => frame + offset > firstFrame && frame + offset < endFrame)
      .map(frame => (frame + offset - startFrame) / SAMPLE_RATE),
  );
}

function createVoices(
  { beat, bank }: BatchSource,
  notes: PlacedNote[],
  startFrame: number,
): BatchVoice[] {
  return notes.flatMap(placedNote => {
    const note = moveNote(placedNote, startFrame);
    const spec = createVoiceSpec(bank, beat, note);
    // The rest of the beat exports without a missing sample.
    return spec ? [{ note, spec }] : [];
  });
}

/** Undefined when none of `notes` has its sample. */
function createVoiceBatch(
  source: BatchSource,
  notes: PlacedNote[],
  kickFrames: number[],
): PlacedBatch | undefined {
  const { beat } = source;
  const startFrame = Math.min(...notes.map(note => note.onsetFrame));
  const listVoices = () => createVoices(source, notes, startFrame);
  const voices = listVoices();
  if (voices.length === 0) {
    return undefined;
  }
  let endSeconds = 0;
  let duckEndSeconds = 0;
  for (const { note, spec } of voices) {
    const silenceTimeSeconds = getSilenceTimeSeconds(spec);
    const tailSeconds = getTailSeconds(beat, note.trackKind);
    endSeconds = Math.max(endSeconds, silenceTimeSeconds + tailSeconds);
    if (getTrackEffect(beat, note.trackKind, 'duck') > 0) {
      duckEndSeconds = Math.max(duckEndSeconds, silenceTimeSeconds);
    }
  }
  const duckEndFrame = startFrame + convertSecondsToFrames(duckEndSeconds);
  const kickTimesSeconds =
    duckEndSeconds > 0
      ? listKickTimesSeconds(source, kickFrames, startFrame, duckEndFrame)
      : [];
  const key = JSON.stringify([
    kickTimesSeconds,
    voices.map(({ note }) => [
      getSoundKey(note),
      note.velocity,
      note.timeSeconds,
      note.endTimeSeconds,
      note.glides,
    ]),
  ]);
  const frameCount = Math.ceil(endSeconds * SAMPLE_RATE) + 1;
  return {
    startFrame,
    batch: { key, frameCount, listVoices, kickTimesSeconds },
  };
}

/** A pass that is not random starts and ends a group, so that its repeats give equal batches. */
async function groupNotes(
  { beat, bank, score }: BatchSource,
  stemId: StemId | undefined,
  task: Task,
) {
  const groups: PlacedNote[][] = [];
  const kickFrames: number[] = [];
  let group: PlacedNote[] | undefined;
  for (const [index, pass] of score.passes.entries()) {
    if (!pass.isRandom || !score.passes[index - 1]?.isRandom) {
      group = undefined;
    }
    for (const note of pass.notes) {
      await task.advance();
      const passFrame = pass.startFrame;
      const onsetFrame = passFrame + convertSecondsToFrames(note.timeSeconds);
      if (isDuckTrigger(beat, note) && createVoiceSpec(bank, beat, note)) {
        kickFrames.push(onsetFrame);
      }
      if (!isInStem(note, stemId)) {
        continue;
      }
      if (
        group === undefined ||
        group.length === MAX_VOICES_PER_BATCH ||
        onsetFrame - group[0]!.onsetFrame > MAX_ONSET_SPAN_FRAMES
      ) {
        group = [];
        groups.push(group);
      }
      group.push({ note, passFrame, onsetFrame });
    }
  }
  return { groups, kickFrames };
}

function createVinylBatches(score: Score): PlacedBatch[] {
  const batches: PlacedBatch[] = [];
  const endFrame = score.frameCount;
  for (let frame = 0; frame < endFrame; frame += VINYL_FRAME_COUNT) {
    const bedFrameCount = Math.min(VINYL_FRAME_COUNT, endFrame - frame);
    const isEnding =
      score.loopFrameCount === undefined && frame + bedFrameCount === endFrame;
    const fadeFrameCount = convertSecondsToFrames(VINYL_FADE_SECONDS);
    batches.push({
      startFrame: frame,
      batch: {
        key: `vinyl ${bedFrameCount} ${isEnding}`,
        frameCount: bedFrameCount + (isEnding ? fadeFrameCount : 0),
        listVoices: () => [],
        kickTimesSeconds: [],
        vinyl: [0, bedFrameCount, isEnding],
      },
    });
  }
  return batches;
}

/** The batches whose sum is the stem `stemId`, or the whole mix. */
export async function createBatches(
  source: BatchSource,
  stemId: StemId | undefined,
  task: Task,
): Promise<PlacedBatch[]> {
  const hasVinyl = source.beat.vinyl && (stemId ?? 'vinyl') === 'vinyl';
  const batches = hasVinyl ? createVinylBatches(source.score) : [];
  const { groups, kickFrames } = await groupNotes(source, stemId, task);
  const batchesByKey = new Map<string, Batch>();
  for (const notes of groups) {
    const placed = createVoiceBatch(source, notes, kickFrames);
    if (placed !== undefined) {
      const { batch, startFrame } = placed;
      const sharedBatch = batchesByKey.get(batch.key) ?? batch;
      batchesByKey.set(batch.key, sharedBatch);
      batches.push({ batch: sharedBatch, startFrame });
    }
    await task.advance();
  }
  return batches;
}
