import { readFileSync } from 'node:fs';
import path from 'node:path';

import FFT from 'fft.js';
import { WaveFile } from 'wavefile';

import { nodeAudio } from '../../../dev/audio/nodeAudio';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { createSampleCache } from '../../../src/audio/sampleCache';
import {
  createVoiceSpec,
  loadBankForNotes,
} from '../../../src/audio/soundBank';
import { startVoice } from '../../../src/audio/voice';
import { SAMPLE_RATE } from '../../../src/audio/webAudio';
import type { InstrumentId, PresetId } from '../../../src/core/soundIds';
import { setPreset } from '../../../src/core/edits/trackEdits';
import { createHighPass } from '../dsp/filters';
import { getPowerEnvelope, measureHitLoudness } from '../dsp/loudness';
import {
  chainEffects,
  convertFramesToMs,
  convertMsToFrames,
  convertNoteToHz,
  getHannGain,
  getPeak,
  scaleSignal,
  type Signal,
} from '../dsp/signal';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../../assets/sounds');

const FFT_SIZE = 2 ** 18;
const BIN_WIDTH_HZ = SAMPLE_RATE / FFT_SIZE;
const DECAY_WINDOW_MS = 20;
const PHONE_SPEAKER_CUTOFF_HZ = 300;

const fft = new FFT(FFT_SIZE);

export function readWave(sampleFile: string): WaveFile {
  return new WaveFile(readFileSync(path.join(SAMPLE_DIRECTORY, sampleFile)));
}

export function readSample(sampleFile: string): Signal {
  const frames = readWave(sampleFile).getSamples();
  return Float32Array.from(frames, value => value / 32768);
}

/** The first 2.1 s of a held note at full velocity, as the app plays it. */
export async function renderNote(
  trackKind: InstrumentId,
  presetId: PresetId,
  midiNote: number,
): Promise<Signal> {
  const beat = setPreset(createTestBeat(), trackKind, presetId);
  const note = {
    trackKind,
    midiNote,
    velocity: 127,
    timeSeconds: 0,
    endTimeSeconds: Infinity,
  };
  const bank = await loadBankForNotes(createSampleCache(nodeAudio), beat, [
    note,
  ]);
  const context = nodeAudio.createOfflineContext(convertMsToFrames(2100));
  startVoice(context, context.destination, createVoiceSpec(bank, beat, note)!);
  return (await context.startRendering()).getChannelData(0).slice();
}

export function sliceMs(signal: Signal, fromMs: number, toMs: number): Signal {
  return signal.subarray(convertMsToFrames(fromMs), convertMsToFrames(toMs));
}

/** Whether `signal` starts at zero and reaches −30 dB of its peak within 1 ms. */
export function hasImmediateAttack(signal: Signal): boolean {
  return (
    signal[0] === 0 && getPeak(sliceMs(signal, 0, 1)) > getPeak(signal) * 0.0316
  );
}

function getMaxIndex(values: Float32Array): number {
  return values.indexOf(values.reduce((a, b) => Math.max(a, b)));
}

function getPowerSpectrum(signal: Signal): Float32Array {
  const input = new Float64Array(FFT_SIZE);
  input.set(signal);
  const output = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(output, input);
  return new Float32Array(FFT_SIZE / 2).map(
    (_, bin) => output[2 * bin] ** 2 + output[2 * bin + 1] ** 2,
  );
}

export function measureStrongestPartialHz(signal: Signal): number {
  return getMaxIndex(getPowerSpectrum(signal)) * BIN_WIDTH_HZ;
}

export function measureCentroidHz(signal: Signal): number {
  const spectrum = getPowerSpectrum(signal);
  const moment = spectrum.reduce((sum, power, bin) => sum + power * bin, 0);
  return (BIN_WIDTH_HZ * moment) / spectrum.reduce((a, b) => a + b);
}

/** The last time at which the RMS envelope is within `dropDb` of its maximum. */
export function measureDecayMs(signal: Signal, dropDb: number): number {
  const envelope = getPowerEnvelope(signal, DECAY_WINDOW_MS);
  const threshold = envelope[getMaxIndex(envelope)] * 10 ** (-dropDb / 10);
  const endFrame = envelope.findLastIndex(power => power > threshold);
  return convertFramesToMs(endFrame) - DECAY_WINDOW_MS / 2;
}

/** The offset from `midiNote`, within a tritone, whose first six harmonics are strongest. */
export function measureTuningCents(signal: Signal, midiNote: number): number {
  const sustain = sliceMs(signal, 100, 2100);
  const spectrum = getPowerSpectrum(
    sustain.map((value, index) => value * getHannGain(index, sustain.length)),
  );
  const maxOffsetCents = 600;
  const scores = new Float32Array(2 * maxOffsetCents).map((_, index) => {
    const pitchHz = convertNoteToHz(midiNote + (index - maxOffsetCents) / 100);
    return [1, 2, 3, 4, 5, 6].reduce(
      (sum, harmonic) =>
        sum + spectrum[Math.round((harmonic * pitchHz) / BIN_WIDTH_HZ)],
      0,
    );
  });
  return getMaxIndex(scores) - maxOffsetCents;
}

/** The loudness that a speaker without bass loses, in decibels. */
export function measurePhoneSpeakerLossDb(signal: Signal): number {
  const removeBass = chainEffects(
    createHighPass(PHONE_SPEAKER_CUTOFF_HZ, 0.54),
    createHighPass(PHONE_SPEAKER_CUTOFF_HZ, 1.31),
  );
  return measureHitLoudness(signal) - measureHitLoudness(removeBass(signal));
}

/**
 * The first difference of the first 100 ms, scaled to unit length. The
 * difference weights the treble; without it two bass drums of one pitch match.
 */
export function getAttackVector(signal: Signal): Signal {
  const slopes = new Float32Array(convertMsToFrames(100)).map(
    (_, index) => (signal[index + 1] ?? 0) - (signal[index] ?? 0),
  );
  return scaleSignal(slopes, 1 / Math.hypot(...slopes));
}

/** Near 1 when two attack vectors come from one recording, at any gain. */
export function measureSimilarity(first: Signal, second: Signal): number {
  return Math.abs(
    first.reduce((sum, value, index) => sum + value * second[index], 0),
  );
}
