import { SAMPLE_RATE } from '../../../src/audio/webAudio';

/** Mono audio at `SAMPLE_RATE`; full scale is ±1. */
export type Signal = Float32Array;

export type Effect = (signal: Signal) => Signal;

export function convertMsToFrames(timeMs: number): number {
  return Math.round((timeMs * SAMPLE_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / SAMPLE_RATE;
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertNoteToHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

export function getPeak(signal: Signal): number {
  return signal.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function getMean(signal: Signal): number {
  return signal.reduce((sum, value) => sum + value, 0) / signal.length;
}

/** The Hann window's value at `index` of `frameCount`; its mean is 0.5. */
export function getHannGain(index: number, frameCount: number): number {
  return Math.sin((Math.PI * index) / (frameCount - 1)) ** 2;
}

export function scaleSignal(signal: Signal, gain: number): Signal {
  return signal.map(value => value * gain);
}

export function normalizePeak(signal: Signal, peakDb = 0): Signal {
  return scaleSignal(signal, convertDbToGain(peakDb) / getPeak(signal));
}

/** The result is as long as the longest of `signals`. */
export function sumSignals(signals: Signal[]): Signal {
  const frameCount = Math.max(...signals.map(signal => signal.length));
  return new Float32Array(frameCount).map((_, index) =>
    signals.reduce((sum, signal) => sum + (signal[index] ?? 0), 0),
  );
}

export function chainEffects(...effects: Effect[]): Effect {
  return signal => effects.reduce((input, effect) => effect(input), signal);
}
