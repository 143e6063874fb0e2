import { SAMPLE_RATE } from '../../src/audio/webAudio';

/** −80 dBFS. */
const SILENCE_THRESHOLD = 1e-4;

function sliceSeconds(
  samples: Float32Array,
  fromSeconds: number,
  toSeconds: number,
): Float32Array {
  return samples.subarray(
    Math.round(fromSeconds * SAMPLE_RATE),
    Math.round(toSeconds * SAMPLE_RATE),
  );
}

export function measurePeak(
  samples: Float32Array,
  fromSeconds = 0,
  toSeconds = Infinity,
): number {
  return sliceSeconds(samples, fromSeconds, toSeconds).reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample)),
    0,
  );
}

/** The largest difference between neighbouring samples. A click is a large one. */
export function measureLargestJump(
  samples: Float32Array,
  fromSeconds: number,
  toSeconds: number,
): number {
  return sliceSeconds(samples, fromSeconds, toSeconds).reduce(
    (jump, sample, index, slice) =>
      Math.max(jump, Math.abs(sample - (slice[index - 1] ?? sample))),
    0,
  );
}

/** The times at which sound follows at least 10 ms of silence, in whole milliseconds. */
export function findOnsetsMs(samples: Float32Array): number[] {
  const minSilentFrameCount = SAMPLE_RATE / 100;
  const onsetsMs: number[] = [];
  let lastSoundFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) > SILENCE_THRESHOLD) {
      if (frame - lastSoundFrame > minSilentFrameCount) {
        onsetsMs.push(Math.round((frame / SAMPLE_RATE) * 1000));
      }
      lastSoundFrame = frame;
    }
  });
  return onsetsMs;
}
