import { clipSoftly } from '../../src/core/gain';
import type { SustainLoop } from '../../src/sounds/catalog';
import { createHighPass } from './dsp/filters';
import { createLoop } from './dsp/loop';
import { measureHitLoudness } from './dsp/loudness';
import {
  chainEffects,
  convertDbToGain,
  convertFramesToMs,
  convertMsToFrames,
  getHannGain,
  getMean,
  getPeak,
  scaleSignal,
  type Signal,
} from './dsp/signal';

const SUBSONIC_CUTOFF_HZ = 12;
/** Both thresholds are relative to the signal's peak. */
const ONSET_THRESHOLD_DB = -26;
const TAIL_THRESHOLD_DB = -66;
const FADE_IN_MS = 0.3;
/** The fraction of the length that fades out. */
const FADE_OUT_RATIO = 0.15;
const CLIPPER_KNEE = convertDbToGain(-4);
const CLIPPER_CEILING = convertDbToGain(-1);
/** Clipping lowers the loudness, so the gain is found by iteration. */
const GAIN_ITERATION_COUNT = 6;

function trimStart(signal: Signal): Signal {
  const threshold = getPeak(signal) * convertDbToGain(ONSET_THRESHOLD_DB);
  const onset = signal.findIndex(value => Math.abs(value) > threshold);
  return signal.slice(Math.max(0, onset - convertMsToFrames(FADE_IN_MS)));
}

function trimEnd(signal: Signal): Signal {
  const threshold = getPeak(signal) * convertDbToGain(TAIL_THRESHOLD_DB);
  const end = signal.findLastIndex(value => Math.abs(value) > threshold);
  return signal.slice(0, end);
}

function getFadeGain(progress: number): number {
  return Math.sin((Math.min(1, progress) * Math.PI) / 2) ** 2;
}

function fadeIn(signal: Signal): Signal {
  const frameCount = convertMsToFrames(FADE_IN_MS);
  return signal.map((value, index) => value * getFadeGain(index / frameCount));
}

function fadeOut(signal: Signal): Signal {
  const frameCount = signal.length * FADE_OUT_RATIO;
  return signal.map(
    (value, index) =>
      value * getFadeGain((signal.length - 1 - index) / frameCount),
  );
}

function normalizeLoudness(signal: Signal, loudnessDb: number): Signal {
  let gain = convertDbToGain(loudnessDb - measureHitLoudness(signal));
  let output = signal;
  for (let iteration = 0; iteration < GAIN_ITERATION_COUNT; iteration += 1) {
    output = scaleSignal(signal, gain).map(value =>
      clipSoftly(value, CLIPPER_KNEE, CLIPPER_CEILING),
    );
    gain *= convertDbToGain(loudnessDb - measureHitLoudness(output));
  }
  return output;
}

/** Subtracts the mean under a window, so that both ends stay at zero. */
function removeDcOffset(signal: Signal): Signal {
  const mean = getMean(signal);
  return signal.map(
    (value, index) => value - 2 * mean * getHannGain(index, signal.length),
  );
}

/** Trims, fades and levels `signal`. `loudnessDb` is a `measureHitLoudness` value. */
export function masterSample(signal: Signal, loudnessDb: number): Signal {
  return chainEffects(
    createHighPass(SUBSONIC_CUTOFF_HZ),
    trimStart,
    trimEnd,
    fadeIn,
    fadeOut,
    faded => normalizeLoudness(faded, loudnessDb),
    removeDcOffset,
  )(signal);
}

/** Divides out the decay that playback multiplies in. */
function removeDecay(signal: Signal, decaySeconds: number): Signal {
  const slopeDbPerMs = 60 / (decaySeconds * 1000);
  return signal.map(
    (value, index) =>
      value * convertDbToGain(slopeDbPerMs * convertFramesToMs(index)),
  );
}

/** Trims and levels a preset's note, and ends it with `loop`. */
export function masterNote(
  signal: Signal,
  loudnessDb: number,
  loop: SustainLoop,
  maxLoopLengthMs: number,
): Signal {
  return chainEffects(
    createHighPass(SUBSONIC_CUTOFF_HZ),
    trimStart,
    fadeIn,
    faded => normalizeLoudness(faded, loudnessDb),
    leveled => removeDecay(leveled, loop.decaySeconds),
    steady => createLoop(steady, loop.startSeconds * 1000, maxLoopLengthMs),
  )(signal);
}
