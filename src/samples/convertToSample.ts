import { findPeak } from '../core/math';
import type { Task } from '../core/task';
import {
  type AudioSource,
  type FrameRange,
  getFrameCount,
  getFullRange,
  listBlocks,
} from './audioSource';
import { downmix } from './downmix';
import { FADE_IN_FRAME_COUNT, fadeIn } from './edgeFades';
import { findFirstSound } from './firstSound';
import { resample } from './resample';
import { SampleError } from './sampleError';
import { STORED_SAMPLE_RATE } from './sampleLimits';
import { measurePeaks } from './waveform';

/** −60 dBFS. Normalizing anything quieter would only amplify noise. */
const SILENCE_PEAK = 0.001;
/** −1 dBFS. */
const NORMALIZED_PEAK = 0.891;
/** How much longer resampling takes than reading and downmixing. */
const RESAMPLING_COST = 3;
const FULL_SCALE = 32768;
/** An Int16Array truncates and wraps, so adding this rounds without `Math.round`. */
const ROUNDING_OFFSET = 65536.5;

function quantizeBlock(
  frames: Float32Array,
  samples: Int16Array,
  { startFrame, endFrame }: FrameRange,
  scale: number,
): void {
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    samples[frame] = frames[frame]! * scale + ROUNDING_OFFSET;
  }
}

/**
 * Makes `range` of `source` mono at the stored rate, normalized and without
 * leading silence. Reports its own progress, and rejects silence with a `SampleError`.
 */
export async function convertToSample(
  source: AudioSource,
  range: FrameRange,
  task: Task,
): Promise<Int16Array> {
  const isResampled = source.sampleRate !== STORED_SAMPLE_RATE;
  const resamplingWork = isResampled
    ? getFrameCount(range) * RESAMPLING_COST
    : 0;
  task.setTotalWork(getFrameCount(range) + resamplingWork);
  const mono = await downmix(source, range, task);
  const frames = isResampled
    ? await resample(mono, source.sampleRate, task, resamplingWork)
    : mono;

  const peaks = await measurePeaks(frames, task);
  const peak = findPeak(peaks, 0, peaks.length);
  if (peak < SILENCE_PEAK) {
    throw new SampleError({ kind: 'silent' });
  }
  const startFrame = Math.max(
    0,
    findFirstSound(frames, peaks) - FADE_IN_FRAME_COUNT,
  );
  const sound = frames.subarray(startFrame);
  if (startFrame > 0 || range.startFrame > 0) {
    fadeIn(sound);
  }

  const samples = new Int16Array(sound.length);
  for (const block of listBlocks(getFullRange(sound.length))) {
    quantizeBlock(sound, samples, block, (NORMALIZED_PEAK * FULL_SCALE) / peak);
    await task.advance();
  }
  return samples;
}
