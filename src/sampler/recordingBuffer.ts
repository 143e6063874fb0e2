import { findPeak } from '../core/math';
import { type AudioSource, createMemorySource } from '../samples/audioSource';
import { MAX_SAMPLE_SECONDS } from '../samples/sampleLimits';

export interface RecordingProgress {
  durationSeconds: number;
  /** The peak of each input buffer so far. */
  levels: readonly number[];
}

/** Collects the microphone's buffers, up to `MAX_SAMPLE_SECONDS`. */
export interface RecordingBuffer {
  append(input: readonly Float32Array[], sampleRate: number): RecordingProgress;
  /** Undefined before the first buffer. */
  getSource(): AudioSource | undefined;
}

export function createRecordingBuffer(): RecordingBuffer {
  let recording: { channels: Float32Array[]; sampleRate: number } | undefined;
  let frameCount = 0;
  let levels: readonly number[] = [];
  return {
    append(input, sampleRate) {
      const capacity = MAX_SAMPLE_SECONDS * sampleRate;
      recording ??= {
        channels: input.map(() => new Float32Array(capacity)),
        sampleRate,
      };
      const count = Math.min(input[0]!.length, capacity - frameCount);
      recording.channels.forEach((channel, index) =>
        channel.set(input[index]!.subarray(0, count), frameCount),
      );
      frameCount += count;
      const peaks = input.map(samples => findPeak(samples, 0, count));
      levels = [...levels, Math.max(...peaks)];
      return { durationSeconds: frameCount / sampleRate, levels };
    },
    getSource: () =>
      recording &&
      createMemorySource(
        recording.channels.map(channel => channel.subarray(0, frameCount)),
        recording.sampleRate,
      ),
  };
}
