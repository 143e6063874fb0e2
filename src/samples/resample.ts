import type { Task } from '../core/task';
import { getFullRange, listBlocks } from './audioSource';
import { STORED_SAMPLE_RATE } from './sampleLimits';

/** The kernel's length at the lower of the two rates. */
const KERNEL_FRAME_COUNT = 32;
/** Relative to the lower rate. From 48 kHz, the response is flat to 17 kHz. */
const CUTOFF_RATIO = 0.47;
/** Every common rate needs fewer and is exact. Others keep their error near −70 dB at 10 kHz. */
const MAX_PHASE_COUNT = 1024;

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b);
}

/** A sinc under a Blackman window, whose center lies `fraction` past a tap. */
function createKernel(tapCount: number, cutoff: number, fraction: number) {
  const kernel = new Float32Array(tapCount);
  for (let tap = 0; tap < tapCount; tap += 1) {
    const distance = tap - (tapCount / 2 - 1) - fraction;
    const angle = (2 * Math.PI * distance) / tapCount;
    const window = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle);
    const sinc =
      distance === 0
        ? 2 * cutoff
        : Math.sin(2 * Math.PI * cutoff * distance) / (Math.PI * distance);
    kernel[tap] = sinc * window;
  }
  return kernel;
}

/** Its own function, because Hermes keeps an async function's variables in slower storage. */
function applyKernel(kernel: Float32Array, input: Float32Array, start: number) {
  const tapCount = kernel.length;
  let sum = 0;
  for (let tap = 0, frame = start; tap < tapCount; tap += 2, frame += 2) {
    sum += kernel[tap]! * input[frame]! + kernel[tap + 1]! * input[frame + 1]!;
  }
  return sum;
}

/**
 * Converts to the stored rate with a polyphase filter; the engine's own
 * resampler leaves an error of −20 dB at 10 kHz. Reports `totalWork` to `task`.
 */
export async function resample(
  input: Float32Array,
  inputRate: number,
  task: Task,
  totalWork: number,
): Promise<Float32Array> {
  const step = inputRate / STORED_SAMPLE_RATE;
  const stretch = Math.max(1, step);
  const tapCount = 2 * Math.ceil((KERNEL_FRAME_COUNT * stretch) / 2);
  const phaseCount = Math.min(
    STORED_SAMPLE_RATE /
      getGreatestCommonDivisor(inputRate, STORED_SAMPLE_RATE),
    MAX_PHASE_COUNT,
  );
  const kernels: Float32Array[] = [];
  for (let phase = 0; phase < phaseCount; phase += 1) {
    kernels.push(
      createKernel(tapCount, CUTOFF_RATIO / stretch, phase / phaseCount),
    );
    await task.advance();
  }

  const padded = new Float32Array(input.length + tapCount + 1);
  padded.set(input, tapCount / 2 - 1);
  const output = new Float32Array(Math.max(1, Math.round(input.length / step)));
  function filterBlock(startFrame: number, endFrame: number): void {
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const position = Math.round(frame * step * phaseCount);
      const phase = position % phaseCount;
      const start = (position - phase) / phaseCount;
      output[frame] = applyKernel(kernels[phase]!, padded, start);
    }
  }
  const blocks = listBlocks(getFullRange(output.length), tapCount / 2);
  for (const { startFrame, endFrame } of blocks) {
    filterBlock(startFrame, endFrame);
    await task.advance((totalWork * (endFrame - startFrame)) / output.length);
  }
  return output;
}
