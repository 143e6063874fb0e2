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

export function measureRmsDb(
  samples: Float32Array,
  fromSeconds: number,
  toSeconds: number,
): number {
  const slice = sliceSeconds(samples, fromSeconds, toSeconds);
  const energy = slice.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / slice.length);
}

/** The MIDI note from `minNote` to `maxNote` at whose period the samples best repeat. */
export function findMidiNote(
  samples: Float32Array,
  fromSeconds: number,
  toSeconds: number,
  minNote: number,
  maxNote: number,
): number {
  const slice = sliceSeconds(samples, fromSeconds, toSeconds);
  const errors = Array.from({ length: maxNote - minNote + 1 }, (_, index) => {
    const pitchHz = 440 * 2 ** ((minNote + index - 69) / 12);
    const shifted = slice.subarray(Math.round(SAMPLE_RATE / pitchHz));
    const error = shifted.reduce(
      (sum, sample, frame) => sum + (sample - slice[frame]!) ** 2,
      0,
    );
    return error / shifted.length;
  });
  return minNote + errors.indexOf(Math.min(...errors));
}

/** The frequency of a single tone, from its rising zero crossings. */
export function measureFrequency(
  samples: Float32Array,
  fromSeconds: number,
  toSeconds: number,
): number {
  const slice = sliceSeconds(samples, fromSeconds, toSeconds);
  const crossings = [...slice.keys()].filter(
    frame => frame > 0 && slice[frame - 1]! < 0 && slice[frame]! >= 0,
  );
  return (
    ((crossings.length - 1) * SAMPLE_RATE) / (crossings.at(-1)! - crossings[0]!)
  );
}

/** The energy of `actual` − `expected`, in decibels relative to `expected`. */
export function measureErrorDb(
  actual: Float32Array,
  expected: Float32Array,
): number {
  let errorEnergy = 0;
  let energy = 0;
  const frameCount = Math.min(actual.length, expected.length);
  for (let frame = 0; frame < frameCount; frame += 1) {
    errorEnergy += (actual[frame]! - expected[frame]!) ** 2;
    energy += expected[frame]! ** 2;
  }
  return 10 * Math.log10(errorEnergy / energy);
}
