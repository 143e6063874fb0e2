import { WaveFile } from 'wavefile';

import { testOfflineAudio } from '../../../dev/audio/testImplementation';
import {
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
  const context = testOfflineAudio.createOfflineContext(1);
  const buffer = context.createBuffer(1, frameCount, 44100);
  buffer.getChannelData(0).fill(0.5);
  return { ...testOfflineAudio, decodeSample: async () => buffer };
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
  const { exporter, share } = createTestExporter({
    ...(audio && { audio }),
    createSeed: () => seed,
  });
  exporter.setOptions(options);
  await exporter.startExport(beat);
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
