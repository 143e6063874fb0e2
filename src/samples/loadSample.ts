import type { Task } from '../core/task';
import {
  type AudioSource,
  createMemorySource,
  getFullRange,
} from './audioSource';
import { downmix } from './downmix';
import { FRAMES_PER_PEAK, measurePeaks, type Waveform } from './waveform';

/** A stored sample in memory, for editing. */
export interface LoadedSample {
  frames: Float32Array;
  source: AudioSource;
  waveform: Waveform;
}

export async function loadSample(
  stored: AudioSource,
  task: Task,
): Promise<LoadedSample> {
  const { sampleRate, frameCount } = stored;
  const frames = await downmix(stored, getFullRange(frameCount), task);
  const peaks = await measurePeaks(frames, task);
  return {
    frames,
    source: createMemorySource([frames], sampleRate),
    waveform: { sampleRate, frameCount, framesPerPeak: FRAMES_PER_PEAK, peaks },
  };
}
