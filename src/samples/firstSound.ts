import { findPeak } from '../core/math';
import { FRAMES_PER_PEAK } from './waveform';

/** Relative to the sample's peak: −40 dB is a sound, and −20 dB is one even above noise. */
const SOUND_RATIO = 0.01;
const CLEAR_SOUND_RATIO = 0.1;
/** 23 ms, which holds a cycle of mains hum. */
const PEAKS_PER_WINDOW = 32;
const MIN_NOISE_WINDOW_COUNT = 4;
/** Noise stays within this factor of its usual level. A swell or a soft hit does not. */
const NOISE_SPREAD = 2;

/** The level that the steady noise in `leadingPeaks` stays below, or 0 without such noise. */
function measureNoiseCeiling(leadingPeaks: Float32Array): number {
  const windowCount = Math.floor(leadingPeaks.length / PEAKS_PER_WINDOW);
  if (windowCount < MIN_NOISE_WINDOW_COUNT) {
    return 0;
  }
  const levels = Float32Array.from({ length: windowCount }, (_, index) =>
    findPeak(
      leadingPeaks,
      index * PEAKS_PER_WINDOW,
      (index + 1) * PEAKS_PER_WINDOW,
    ),
  ).sort();
  const lowerQuartile = levels[Math.floor(windowCount * 0.25)]!;
  const upperQuartile = levels[Math.floor(windowCount * 0.75)]!;
  const isSteady = upperQuartile <= lowerQuartile * NOISE_SPREAD;
  return isSteady ? upperQuartile * NOISE_SPREAD : 0;
}

/** The first frame above the silence or the room noise that `frames` starts with. */
export function findFirstSound(
  frames: Float32Array,
  peaks: Float32Array,
): number {
  const highestPeak = findPeak(peaks, 0, peaks.length);
  const clearLevel = highestPeak * CLEAR_SOUND_RATIO;
  const leadingPeaks = peaks.subarray(
    0,
    peaks.findIndex(peak => peak >= clearLevel),
  );
  const threshold = Math.min(
    clearLevel,
    Math.max(highestPeak * SOUND_RATIO, measureNoiseCeiling(leadingPeaks)),
  );
  const blockStart =
    peaks.findIndex(peak => peak >= threshold) * FRAMES_PER_PEAK;
  return (
    blockStart +
    frames.subarray(blockStart).findIndex(frame => Math.abs(frame) >= threshold)
  );
}
