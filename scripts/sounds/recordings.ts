import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ConverterType, create } from '@alexanderolsen/libsamplerate-js';
import { OfflineAudioContext } from 'node-web-audio-api';
import { SoundFont2 } from 'soundfont2';

import { SAMPLE_RATE } from '../../src/audio/webAudio';
import { type Signal, sumSignals } from './dsp/signal';

const INT16_FULL_SCALE = 32768;

export interface RecordingPaths {
  sonicPiDirectory: string;
  audiophobDirectory: string;
  soundFontFile: string;
}

/** `semitones` transposes by resampling, so it also changes the length. */
export interface Recordings {
  readSonicPi(name: string, semitones?: number): Promise<Signal>;
  readAudiophob(name: string, semitones?: number): Promise<Signal>;
  readSoundFont(name: string, semitones?: number): Promise<Signal>;
  /** Repeats the sample's sustain loop until the result lasts `durationMs`. */
  readSoundFontLoop(
    name: string,
    semitones: number,
    durationMs: number,
  ): Promise<Signal>;
}

/** The converter takes integer rates. At its maximum, rounding is below 0.1 cent. */
const CONVERTER_RATE_HZ = 192000;

async function resample(input: Float32Array, speed: number): Promise<Signal> {
  if (speed === 1) {
    return input;
  }
  const converter = await create(
    1,
    Math.round(CONVERTER_RATE_HZ * Math.min(1, speed)),
    Math.round(CONVERTER_RATE_HZ / Math.max(1, speed)),
    { converterType: ConverterType.SRC_SINC_BEST_QUALITY },
  );
  const output = converter.simple(input);
  converter.destroy();
  return output;
}

/** The number of input frames that one output frame consumes. */
function getSpeed(inputRateHz: number, semitones: number): number {
  return (inputRateHz / SAMPLE_RATE) * 2 ** (semitones / 12);
}

async function readAudioFile(file: string, semitones = 0): Promise<Signal> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const bytes = new Uint8Array(await readFile(file));
  const buffer = await context.decodeAudioData(bytes.buffer);
  const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    buffer.getChannelData(index),
  );
  return resample(sumSignals(channels), getSpeed(SAMPLE_RATE, semitones));
}

export async function openRecordings(
  paths: RecordingPaths,
): Promise<Recordings> {
  const soundFont = new SoundFont2(await readFile(paths.soundFontFile));

  function findSample(name: string) {
    const sample = soundFont.samples.find(({ header }) => header.name === name);
    if (sample === undefined) {
      throw new Error(`${paths.soundFontFile} has no sample named "${name}"`);
    }
    const data = Float32Array.from(
      sample.data,
      value => value / INT16_FULL_SCALE,
    );
    return { ...sample.header, data };
  }

  return {
    readSonicPi: (name, semitones) =>
      readAudioFile(
        path.join(paths.sonicPiDirectory, `${name}.flac`),
        semitones,
      ),
    readAudiophob: (name, semitones) =>
      readAudioFile(
        path.join(paths.audiophobDirectory, `${name}.wav`),
        semitones,
      ),
    readSoundFont(name, semitones = 0) {
      const { data, sampleRate } = findSample(name);
      return resample(data, getSpeed(sampleRate, semitones));
    },
    readSoundFontLoop(name, semitones, durationMs) {
      const { data, sampleRate, startLoop, endLoop } = findSample(name);
      const speed = getSpeed(sampleRate, semitones);
      const length = Math.ceil((durationMs / 1000) * SAMPLE_RATE * speed);
      const unrolled = Float32Array.from({ length }, (_, index) => {
        const loopIndex =
          startLoop + ((index - startLoop) % (endLoop - startLoop));
        return data[index < endLoop ? index : loopIndex] ?? 0;
      });
      return resample(unrolled, speed);
    },
  };
}
