import { createVoiceSpec, type SoundBank } from '../audio/soundBank';
import { getSilenceTime, type VoiceSpec } from '../audio/voice';
import { SAMPLE_RATE } from '../audio/webAudio';
import type { Beat } from '../core/beat';
import type { ExportNote } from './exportNotes';
import { getLoopFrameCount } from './exportPlan';
import type { Task } from '../core/task';

/** The phone's graph queue holds 1,023 operations, and a voice takes four. */
const MAX_VOICES_PER_BATCH = 64;

/** Bounds a batch's memory, and the time that its voices idle before they start. */
const MAX_ONSET_SPAN_FRAMES = 4 * SAMPLE_RATE;

interface BatchVoice {
  /** Times count from the start of the batch. */
  spec: VoiceSpec;
  pan: number | undefined;
}

/** The voices that one offline context renders. */
export interface Batch {
  /** The batch's position in the file. */
  startFrame: number;
  frameCount: number;
  voices: BatchVoice[];
}

export interface BatchSource {
  beat: Beat;
  bank: SoundBank;
}

/** Rounds within the loop, so that a hit has the same offset in every loop. */
function getFileFrame(beat: Beat, loopIndex: number, timeSeconds: number) {
  return (
    loopIndex * getLoopFrameCount(beat) + Math.round(timeSeconds * SAMPLE_RATE)
  );
}

function getOnsetFrame(beat: Beat, { loopIndex, event }: ExportNote): number {
  return getFileFrame(beat, loopIndex, event.timeSeconds);
}

function createBatchVoice(
  { beat, bank }: BatchSource,
  note: ExportNote,
  startFrame: number,
): BatchVoice {
  const { event, loopIndex, levels } = note;
  const endFrame = getFileFrame(beat, loopIndex, event.endTimeSeconds);
  const spec = createVoiceSpec(bank, beat, {
    ...event,
    timeSeconds: (getOnsetFrame(beat, note) - startFrame) / SAMPLE_RATE,
    // The middle of a frame rounds the same way wherever the batch starts.
    endTimeSeconds: (endFrame - startFrame + 0.5) / SAMPLE_RATE,
    glides: event.glides?.map(glide => ({
      ...glide,
      timeSeconds:
        (getFileFrame(beat, loopIndex, glide.timeSeconds) - startFrame) /
        SAMPLE_RATE,
    })),
  });
  if (spec === undefined) {
    throw new Error(`The sample of note "${event.key}" is not in the bank`);
  }
  return { spec: { ...spec, gain: spec.gain * levels.gain }, pan: levels.pan };
}

function createBatch(source: BatchSource, notes: ExportNote[]): Batch {
  const startFrame = Math.min(
    ...notes.map(note => getOnsetFrame(source.beat, note)),
  );
  const voices = notes.map(note => createBatchVoice(source, note, startFrame));
  const endTimeSeconds = Math.max(
    ...voices.map(voice => getSilenceTime(voice.spec)),
  );
  const frameCount = Math.ceil(endTimeSeconds * SAMPLE_RATE) + 1;
  return { startFrame, frameCount, voices };
}

/** Splits `notes`, which are in step order, into consecutive batches. */
export async function createBatches(
  source: BatchSource,
  notes: ExportNote[],
  task: Task,
): Promise<Batch[]> {
  const batches: Batch[] = [];
  let index = 0;
  while (index < notes.length) {
    await task.advance();
    const lastOnsetFrame =
      getOnsetFrame(source.beat, notes[index]!) + MAX_ONSET_SPAN_FRAMES;
    const candidates = notes.slice(index, index + MAX_VOICES_PER_BATCH);
    const lateIndex = candidates.findIndex(
      note => getOnsetFrame(source.beat, note) > lastOnsetFrame,
    );
    const batchNotes =
      lateIndex < 0 ? candidates : candidates.slice(0, lateIndex);
    batches.push(createBatch(source, batchNotes));
    index += batchNotes.length;
  }
  return batches;
}
