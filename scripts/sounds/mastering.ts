import { clipSoftly } from '../../src/core/gain';
import { createHighPass } from './dsp/filters';
import { measureHitLoudness } from './dsp/loudness';
import {
  chainEffects,
  convertDbToGain,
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

function trimSilence(signal: Signal): Signal {
  const peak = getPeak(signal);
  const onsetThreshold = peak * convertDbToGain(ONSET_THRESHOLD_DB);
  const tailThreshold = peak * convertDbToGain(TAIL_THRESHOLD_DB);
  const onset = signal.findIndex(value => Math.abs(value) > onsetThreshold);
  const end = signal.findLastIndex(value => Math.abs(value) > tailThreshold);
  return signal.slice(Math.max(0, onset - convertMsToFrames(FADE_IN_MS)), end);
}

function fadeEnds(signal: Signal): Signal {
  const fadeInFrameCount = convertMsToFrames(FADE_IN_MS);
  const fadeOutFrameCount = signal.length * FADE_OUT_RATIO;
  return signal.map((value, index) => {
    const progress = Math.min(
      1,
      index / fadeInFrameCount,
      (signal.length - 1 - index) / fadeOutFrameCount,
    );
    return value * Math.sin((progress * Math.PI) / 2) ** 2;
  });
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
    trimSilence,
    fadeEnds,
    faded => normalizeLoudness(faded, loudnessDb),
    removeDcOffset,
  )(signal);
}
