import { createHighPass, createLowPass } from './filters';
import {
  chainEffects,
  convertDbToGain,
  convertFramesToMs,
  convertMsToFrames,
  type Effect,
  normalizePeak,
  sumSignals,
} from './signal';

/**
 * `levelsDb` maps whole milliseconds, starting with 0, to levels. The level is
 * interpolated in decibels, and the signal is cut at the last point.
 */
export function createEnvelope(levelsDb: Record<number, number>): Effect {
  const points = Object.entries(levelsDb).map(([timeMs, levelDb]) => ({
    timeMs: Number(timeMs),
    levelDb,
  }));
  const durationMs = Math.max(...points.map(point => point.timeMs));
  return signal =>
    signal.slice(0, convertMsToFrames(durationMs)).map((value, index) => {
      const timeMs = convertFramesToMs(index);
      const start = points.findLast(point => point.timeMs <= timeMs);
      const end = points.find(point => point.timeMs > timeMs);
      if (start === undefined || end === undefined) {
        throw new RangeError(`levelsDb has no segment at ${timeMs} ms`);
      }
      const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
      const levelDb = start.levelDb + fraction * (end.levelDb - start.levelDb);
      return value * convertDbToGain(levelDb);
    });
}

/** An exponential decay that reaches −60 dB after `decayMs` and ends at −72 dB. */
export function createDecay(decayMs: number): Effect {
  return createEnvelope({ 0: 0, [Math.round(decayMs * 1.2)]: -72 });
}

/** Removes the first `durationMs`. */
export function createTrim(durationMs: number): Effect {
  return signal => signal.slice(convertMsToFrames(durationMs));
}

export function createDelay(delayMs: number): Effect {
  return signal => {
    const delayFrameCount = convertMsToFrames(delayMs);
    const delayed = new Float32Array(delayFrameCount + signal.length);
    delayed.set(signal, delayFrameCount);
    return delayed;
  };
}

/** Adds a copy at `levelDb` whose delay swings between 0 and `maxDelayMs`. */
export function createChorus(
  rateHz: number,
  maxDelayMs: number,
  levelDb: number,
): Effect {
  const maxDelayFrameCount = convertMsToFrames(maxDelayMs);
  const gain = convertDbToGain(levelDb);
  return signal =>
    signal.map((value, index) => {
      const cycles = (rateHz * convertFramesToMs(index)) / 1000;
      const position =
        index - maxDelayFrameCount * Math.sin(Math.PI * cycles) ** 2;
      const frame = Math.floor(position);
      const before = signal[frame] ?? 0;
      const after = signal[frame + 1] ?? 0;
      return value + gain * (before + (after - before) * (position - frame));
    });
}

/**
 * A tanh waveshaper whose input peaks at `driveDb`. A non-zero `bias` makes it
 * asymmetric, which adds even harmonics.
 */
export function createSaturator(driveDb: number, bias = 0): Effect {
  return signal =>
    normalizePeak(signal, driveDb).map(
      value => Math.tanh(value + bias) - Math.tanh(bias),
    );
}

/**
 * Adds harmonics from 300 Hz to 2 kHz, peaking at `levelDb` relative to the
 * input, so that a bass sound is audible on a phone speaker. `effects` shape
 * the harmonics only.
 */
export function createExciter(levelDb: number, ...effects: Effect[]): Effect {
  const extractHarmonics = chainEffects(
    createLowPass(200),
    createSaturator(18, 0.6),
    createHighPass(300),
    createHighPass(300),
    createLowPass(2000),
    ...effects,
  );
  return signal =>
    sumSignals([
      normalizePeak(signal),
      normalizePeak(extractHarmonics(signal), levelDb),
    ]);
}

export function createQuantizer(bitCount: number): Effect {
  const stepCount = 2 ** (bitCount - 1);
  return signal =>
    normalizePeak(signal).map(
      value => Math.round(value * stepCount) / stepCount,
    );
}
