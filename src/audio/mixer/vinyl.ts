import { combineHash, convertHashToFraction } from '../../core/random';
import {
  type AudioBufferSourceNode,
  type GainNode,
  SAMPLE_RATE,
} from '../webAudio';

/** The bed fades by 60 dB in this time when the beat ends. */
export const VINYL_FADE_SECONDS = 0.5;
const FADE_TIME_CONSTANT_SECONDS = VINYL_FADE_SECONDS / 7;

/** One turn of a record at 33⅓ rpm. The hiss repeats each turn, the crackle each loop. */
const TURN_FRAME_COUNT = Math.round(1.8 * SAMPLE_RATE);
const TURN_COUNT = 4;
export const VINYL_FRAME_COUNT = TURN_COUNT * TURN_FRAME_COUNT;

const HISS_AMPLITUDE = 0.022;
/** The coefficient of a one-pole low-pass at about 2 kHz. */
const HISS_SMOOTHING = 0.25;
const CRACKLE_COUNT = 260;
const MIN_CRACKLE_AMPLITUDE = 0.022;
const MAX_CRACKLE_AMPLITUDE = 0.16;
/** Each crackle is two periods of a sine that has died away by then. */
const CRACKLE_PERIOD_RANGE = { min: 6, max: 28 };

type StereoSamples = readonly [Float32Array, Float32Array];

function createHiss(): Float32Array {
  const samples = new Float32Array(TURN_FRAME_COUNT);
  // Local copies, which Hermes keeps in registers.
  const { length } = samples;
  const smoothing = HISS_SMOOTHING;
  const scale = HISS_AMPLITUDE / 2 ** 31;
  let state = 1;
  let sample = 0;
  // An inline linear congruential generator: a call for each frame is slow on Hermes.
  for (let frame = 0; frame < length; frame += 1) {
    state = ((state + 1) * 1664525) | 0;
    sample += smoothing * (state * scale - sample);
    samples[frame] = sample;
  }
  return samples;
}

/** Adds a short damped sine. Most are faint, and a few pop. */
function addCrackle([left, right]: StereoSamples, crackleIndex: number): void {
  const getRandom = (key: number) =>
    convertHashToFraction(combineHash(combineHash(0, crackleIndex), key));
  const { min, max } = CRACKLE_PERIOD_RANGE;
  const periodFrameCount = min + (max - min) * getRandom(2);
  const startFrame = Math.floor(getRandom(0) * (VINYL_FRAME_COUNT - 2 * max));
  const amplitude =
    MIN_CRACKLE_AMPLITUDE *
    (MAX_CRACKLE_AMPLITUDE / MIN_CRACKLE_AMPLITUDE) ** (getRandom(1) ** 3);
  const rightShare = 0.2 + 0.6 * getRandom(3);
  for (let frame = 0; frame < 2 * periodFrameCount; frame += 1) {
    const cycleCount = frame / periodFrameCount;
    const sample =
      4 *
      amplitude *
      Math.exp(-3 * cycleCount) *
      Math.sin(2 * Math.PI * cycleCount);
    left[startFrame + frame]! += sample * (1 - rightShare);
    right[startFrame + frame]! += sample * rightShare;
  }
}

/** Fills `destination` from `loop`, starting at `startFrame` and wrapping around. */
export function copyLoop(
  loop: Float32Array,
  startFrame: number,
  destination: Float32Array,
): Float32Array {
  let frame = 0;
  while (frame < destination.length) {
    const offset = (startFrame + frame) % loop.length;
    const part = loop.subarray(offset, offset + destination.length - frame);
    destination.set(part, frame);
    frame += part.length;
  }
  return destination;
}

function createVinylLoop(): StereoSamples {
  const hiss = createHiss();
  // Half a turn apart, the two channels' hiss is uncorrelated.
  const loop = [
    copyLoop(hiss, 0, new Float32Array(VINYL_FRAME_COUNT)),
    copyLoop(hiss, TURN_FRAME_COUNT / 2, new Float32Array(VINYL_FRAME_COUNT)),
  ] as const;
  for (let index = 0; index < CRACKLE_COUNT; index += 1) {
    addCrackle(loop, index);
  }
  return loop;
}

let vinylLoop: StereoSamples | undefined;

/** Noise and crackle at full vinyl, the same on every call. The caller must not change it. */
export function getVinylLoop(): StereoSamples {
  vinylLoop ??= createVinylLoop();
  return vinylLoop;
}

export function fadeOutVinyl(
  source: AudioBufferSourceNode,
  amplifier: GainNode,
  timeSeconds: number,
): void {
  amplifier.gain.setTargetAtTime(0, timeSeconds, FADE_TIME_CONSTANT_SECONDS);
  source.stop(timeSeconds + VINYL_FADE_SECONDS);
}
