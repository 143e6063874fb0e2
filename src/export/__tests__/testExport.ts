import { WaveFile } from 'wavefile';

import { testOfflineAudio } from '../../../dev/audio/testImplementation';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
  type TestStep,
} from '../../../dev/testing/testBeats';
import { createTestServices } from '../../../dev/testing/testServices';
import type { AudioBackend } from '../../audio/audioPlatform';
import type { Beat, Track } from '../../core/beat';
import {
  DRUM_VOICE_IDS,
  INSTRUMENT_IDS,
  type TrackKind,
} from '../../core/soundIds';
import type { ExportOptions } from '../exportPlan';
import { createExportService, type ExportDependencies } from '../exportService';

export const PULSE_FRAME_COUNT = 20;

/** Every sample is a constant 0.5 for `frameCount` frames, so levels and onsets can be read. */
export function createPulseAudio(frameCount = PULSE_FRAME_COUNT): AudioBackend {
  return createSampleAudio(new Float32Array(frameCount).fill(0.5));
}

/** Every sample is `samples`. */
export function createSampleAudio(samples: ArrayLike<number>): AudioBackend {
  const buffer = testOfflineAudio.createBuffer(samples.length);
  buffer.getChannelData(0).set(samples);
  return { ...testOfflineAudio, decodeSample: async () => buffer };
}

/** Counts the offline contexts that an export creates on `audio`. */
export function countContexts(audio: AudioBackend) {
  const createOfflineContext = jest.fn(audio.createOfflineContext);
  return {
    audio: { ...audio, createOfflineContext },
    getCount: () => createOfflineContext.mock.calls.length,
  };
}

export function createTestExporter(overrides: Partial<ExportDependencies>) {
  const services = createTestServices();
  const exporter = createExportService({ ...services, ...overrides });
  return { ...services, exporter };
}

interface TestOptions extends Partial<ExportOptions> {
  /** Defaults to the bundled sounds, behind the phone's limits. */
  audio?: AudioBackend;
  seed?: number;
}

/** Returns the files that reach the share sheet. */
export async function exportFiles(
  beat: Beat,
  { audio, seed = 1, ...options }: TestOptions = {},
) {
  const { exporter, share, reportedErrors } = createTestExporter({
    ...(audio && { audio }),
    createSeed: () => seed,
  });
  exporter.setOptions(options);
  await exporter.startExport(beat);
  expect(reportedErrors).toEqual([]);
  expect(exporter.store.getState().job).toMatchObject({ state: 'done' });
  return share.shares[0]!;
}

/** 16-bit sample values, read with an independent library. */
export function readWav(bytes: Uint8Array) {
  const channels = new WaveFile(bytes).getSamples(false, Int16Array);
  const [left, right] = channels as unknown as [Int16Array, Int16Array];
  return { left, right };
}

export async function exportWav(beat: Beat, options?: TestOptions) {
  const [file] = await exportFiles(beat, options);
  return readWav(file!.bytes);
}

export function sumChannels(channels: Int16Array[]): Float64Array {
  return Float64Array.from(channels[0]!, (_, frame) =>
    channels.reduce((sum, channel) => sum + channel[frame]!, 0),
  );
}

export function listPulses(samples: Int16Array) {
  const pulses: { frame: number; level: number }[] = [];
  samples.forEach((sample, frame) => {
    if (sample !== 0 && !samples[frame - 1]) {
      pulses.push({ frame, level: samples[frame + 2]! });
    }
  });
  return pulses;
}

export function getPeak(...channels: ArrayLike<number>[]): number {
  let peak = 0;
  for (const channel of channels) {
    for (let frame = 0; frame < channel.length; frame += 1) {
      peak = Math.max(peak, Math.abs(channel[frame]!));
    }
  }
  return peak;
}

export function getLargestDifference(
  actual: ArrayLike<number>,
  expected: ArrayLike<number>,
): number {
  expect(actual.length).toBe(expected.length);
  return getPeak(
    Float64Array.from(actual, (value, frame) => value - expected[frame]!),
  );
}

export function changeTrack(
  beat: Beat,
  kind: TrackKind,
  changes: Partial<Track>,
): Beat {
  const tracks = beat.tracks.map(track =>
    track.kind === kind ? { ...track, ...changes } : track,
  );
  return { ...beat, tracks };
}

/** A song with every track and effect, whose parts ring into each other. */
export function createEffectsSong(fields: Partial<Beat> = {}): Beat {
  const verse = createTestBeat(
    [
      ...[0, 7, 10, 15].map(index => ({ index, voice: 'kick' })),
      ...fillRow('hatClosed', { velocity: 60 }, 8),
      { index: 12, voice: 'snare' },
      { index: 14, voice: 'hatOpen' },
      { index: 0, voice: '36', lengthInSteps: 4 },
      { index: 4, voice: '43', lengthInSteps: 4 },
      { index: 12, voice: '64', trackKind: 'epiano', lengthInSteps: 12 },
    ],
    { bpm: 150, swing: 20, masterVolume: 60, vinyl: 50, ...fields },
  );
  const hook: TestStep[] = [
    { index: 2, voice: 'kick' },
    { index: 8, voice: 'crash' },
    { index: 4, voice: '60', trackKind: 'synth', lengthInSteps: 6 },
  ];
  let song = addTestSong(addTestSection(verse, 'B', hook), 'AABA');
  song = changeTrack(song, 'drums', { reverb: 40, tone: 20 });
  song = changeTrack(song, 'bass', { duck: 80 });
  song = changeTrack(song, 'synth', { echo: 50, pan: -50, tone: -40 });
  return changeTrack(song, 'epiano', { duck: 100, reverb: 30, echo: 20 });
}

/** Two bars with all 16 drums and three instruments on every step, at full volume. */
export function createDensestBeat(
  fields: Partial<Beat>,
  drumFields: Partial<TestStep> = {},
): Beat {
  const steps = [
    ...DRUM_VOICE_IDS.flatMap(voice =>
      fillRow(voice, { velocity: 127, ...drumFields }, 32),
    ),
    ...INSTRUMENT_IDS.flatMap(trackKind =>
      fillRow('50', { velocity: 127, trackKind }, 32),
    ),
  ];
  const beat = createTestBeat(steps, { bars: 2, ...fields });
  return {
    ...beat,
    tracks: beat.tracks.map(track => ({ ...track, volume: 100 })),
  };
}
