import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import {
  changeTrack,
  createEffectsSong,
  createPulseAudio,
  exportFiles,
  exportWav,
  getLargestDifference,
  getPeak,
  readWav,
  sumChannels,
} from './testExport';

const BEAT = createTestBeat(
  [
    ...fillRow('hatClosed', { ratchetCount: 2, probability: 70 }),
    { index: 0, voice: 'kick' },
    { index: 13, voice: 'crash' },
    ...fillRow('38', {}, 8),
    { index: 12, voice: '64', trackKind: 'epiano', lengthInSteps: 8 },
  ],
  { name: 'Loop', humanize: true, swing: 30, masterVolume: 60 },
);

async function exportStems(beat: Beat, audio = createPulseAudio()) {
  const files = await exportFiles(beat, { format: 'stems', audio });
  return files.map(file => ({ name: file.name, ...readWav(file.bytes) }));
}

describe('stems', () => {
  it('are one file of equal length for each audible track', async () => {
    const stems = await exportStems(BEAT);
    expect(stems.map(({ name, left }) => [name, left.length])).toEqual([
      ['Loop - Drums.wav', 88200],
      ['Loop - Bass.wav', 88200],
      ['Loop - E-Piano.wav', 88200],
    ]);
  });

  it.each([
    ['muted', { muted: true }],
    ['at volume 0', { volume: 0 }],
    [
      'silenced drum by drum',
      {
        voiceMixes: {
          kick: { muted: true },
          crash: { volume: 0 },
          hatClosed: { muted: true },
        },
      },
    ],
  ])('leave out a track that is %s', async (_, changes) => {
    const stems = await exportStems(changeTrack(BEAT, 'drums', changes));
    expect(stems.map(stem => stem.name)).toEqual([
      'Loop - Bass.wav',
      'Loop - E-Piano.wav',
    ]);
  });

  it('leave out a track without notes', async () => {
    const stems = await exportStems(createTestBeat([{ voice: '36' }]));
    expect(stems.map(stem => stem.name)).toEqual(['Test beat - Bass.wav']);
  });

  it('can be one file for each drum', async () => {
    const files = await exportFiles(BEAT, {
      format: 'stems',
      stemSplit: 'drum',
    });
    expect(files.map(file => file.name)).toEqual([
      'Loop - Kick.wav',
      'Loop - Hat.wav',
      'Loop - Crash.wav',
      'Loop - Bass.wav',
      'Loop - E-Piano.wav',
    ]);
  });

  it.each([
    ['track', 5],
    ['drum', 9],
  ] as const)(
    'of a song with effects, split by %s, are %i files that sum to the mix',
    async (stemSplit, fileCount) => {
      const beat = createEffectsSong({ humanize: true });
      const mix = await exportWav(beat, { source: 'song' });
      const files = await exportFiles(beat, {
        source: 'song',
        format: 'stems',
        stemSplit,
        level: 'loud',
      });
      const stems = files.map(file => readWav(file.bytes));
      expect(stems).toHaveLength(fileCount);
      for (const channel of ['left', 'right'] as const) {
        const sum = sumChannels(stems.map(stem => stem[channel]));
        expect(getPeak(sum)).toBeGreaterThan(1000);
        expect(getLargestDifference(sum, mix[channel])).toBeLessThanOrEqual(6);
      }
    },
  );

  it('sum to the mix, with humanize, chance, rolls, pan and tune', async () => {
    const beat = changeTrack(BEAT, 'drums', {
      voiceMixes: { crash: { pan: 80, tuneSemitones: -5, volume: 70 } },
    });
    const mix = await exportWav(beat, { loops: 2 });
    const files = await exportFiles(beat, { format: 'stems', loops: 2 });
    const stems = files.map(file => readWav(file.bytes));
    for (const channel of ['left', 'right'] as const) {
      const sum = sumChannels(stems.map(stem => stem[channel]));
      expect(getPeak(sum)).toBeGreaterThan(1000);
      // Each of the four files rounds by up to half a step.
      expect(getLargestDifference(sum, mix[channel])).toBeLessThanOrEqual(2);
    }
  });

  it('share one gain that brings a loud sum to −1 dBFS', async () => {
    const chord = ['60', '64', '67', '72'].map(voice => ({
      index: 0,
      voice,
      trackKind: 'synth' as const,
    }));
    const beat = createTestBeat([...chord, { index: 0, voice: '36' }]);
    const stems = await exportStems(beat, createPulseAudio(1000));
    // One fifth and four fifths of 29,203.
    expect(stems.map(stem => getPeak(stem.left))).toEqual([5841, 23362]);
  });
});
