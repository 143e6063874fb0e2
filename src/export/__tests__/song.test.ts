import { findMidiNote } from '../../../dev/testing/signal';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import { createTestServices } from '../../../dev/testing/testServices';
import { type Beat, SECTION_IDS } from '../../core/beat';
import {
  changeTrack,
  countContexts,
  createPulseAudio,
  createSampleAudio,
  exportFiles,
  exportWav,
  getLargestDifference,
  getPeak,
  listPulses,
  readWav,
} from './testExport';

const audio = createPulseAudio();
const source = 'song';

const BEAT = addTestSection(
  createTestBeat([{ voice: 'kick' }, { index: 8, voice: '36' }]),
  'B',
  [{ index: 16, voice: 'kick' }],
  2,
);

function repeatSection(beat: Beat, repeatCounts: number[]): Beat {
  const arrangement = repeatCounts.map(repeatCount => ({
    sectionId: 'A' as const,
    repeatCount,
  }));
  return { ...beat, arrangement };
}

describe('a song', () => {
  it('plays its parts in order, with their repeats and switches', async () => {
    const arrangement: Beat['arrangement'] = [
      { sectionId: 'A', repeatCount: 2, mutedTracks: ['bass'] },
      { sectionId: 'B', repeatCount: 1 },
      { sectionId: 'A', repeatCount: 1, mutedTracks: ['drums'] },
    ];
    const { left } = await exportWav(
      { ...BEAT, arrangement },
      { audio, source },
    );
    expect(listPulses(left).map(pulse => pulse.frame)).toEqual([
      0, 88200, 264600, 396900,
    ]);
    expect(left).toHaveLength(441000);
  });

  it('wraps no tail to its start', async () => {
    const song = addTestSong(
      createTestBeat([{ index: 15, voice: 'kick' }]),
      'A',
    );
    const { left } = await exportWav(song, {
      audio: createPulseAudio(22050),
      source,
    });
    expect([getPeak(left.subarray(0, 82000)), left[104000]]).toEqual([0, 5838]);
  });

  it('ends 0.1 s after its last tail has faded below −60 dBFS', async () => {
    // The hit starts at 1.875 s and −9 dBFS, and falls by 20 dB a second until 4.426 s.
    const decay = Array.from(
      { length: 176400 },
      (_, frame) => 10 ** (-frame / 44100),
    );
    const song = addTestSong(
      createTestBeat([{ index: 15, voice: 'kick' }]),
      'A',
    );
    const { left } = await exportWav(song, {
      audio: createSampleAudio(decay),
      source,
    });
    expect(left.length / 44100).toBeCloseTo(4.53, 1);
    expect(getPeak(left.subarray(-4000))).toBeLessThan(33);
  });

  it('keeps the echoes of its last hit, across their silent gaps', async () => {
    const beat = createTestBeat([{ index: 12, voice: 'snare' }], {
      echoTicks: 960,
    });
    const song = changeTrack(addTestSong(beat, 'A'), 'drums', { echo: 100 });
    const { left } = await exportWav(song, { audio, source });
    // The sixth echo follows the hit at 1.5 s by 3 s.
    expect(left.length / 44100).toBeCloseTo(4.6, 1);
  });

  it('keeps every hit within a frame of its time when a bar is no whole number of frames', async () => {
    const beat = createTestBeat(fillRow('kick'), { bpm: 233 });
    const { left } = await exportWav(repeatSection(beat, [16, 16]), {
      audio,
      source,
    });
    const errors = listPulses(left).map(
      ({ frame }, hit) => frame - (hit * 15 * 44100) / 233,
    );
    expect(errors).toHaveLength(512);
    expect(getPeak(errors)).toBeLessThanOrEqual(1);
  });

  it('keeps an early hit that precedes a late hit of the part before', async () => {
    const late = { index: 15, voice: 'kick', offsetTicks: 240 };
    const early = { index: 0, voice: 'kick', offsetTicks: -240 };
    const beat = addTestSection(
      createTestBeat([late], { bpm: 40, swing: 100, quantizeStrength: 0 }),
      'B',
      [early],
    );
    const { left } = await exportWav(addTestSong(beat, 'AB'), {
      audio,
      source,
    });
    // A bar is 6 s and a step 0.375 s: B's hit is at 5.625 s, and A's at 6.1875 s.
    expect(listPulses(left).map(pulse => pulse.frame)).toEqual([
      248063, 272869,
    ]);
  });

  it('has one unbroken vinyl bed, however its parts are divided', async () => {
    const beat = createTestBeat([{ voice: 'kick' }], { vinyl: 100 });
    const [repeated, humanized] = await Promise.all(
      [false, true].map(humanize =>
        exportFiles(repeatSection({ ...beat, humanize }, [3, 9]), {
          audio,
          source,
          format: 'stems',
        }),
      ),
    );
    const { left } = readWav(repeated[1].bytes);
    const loopFrameCount = 317520;
    expect(getPeak(left)).toBeGreaterThan(1000);
    expect(
      getLargestDifference(
        left.subarray(loopFrameCount, 3 * loopFrameCount),
        left.subarray(0, 2 * loopFrameCount),
      ),
    ).toBe(0);
    expect(getLargestDifference(readWav(humanized[1].bytes).left, left)).toBe(
      0,
    );
  });

  it('glides from the last note of one part into the first of the next', async () => {
    const beat = addTestSection(
      createTestBeat([{ index: 8, voice: '36', lengthInSteps: 8 }]),
      'B',
      [{ voice: '43', lengthInSteps: 8, glide: true }],
    );
    const { left } = await exportWav(addTestSong(beat, 'AAB'), { source });
    const samples = Float32Array.from(left);
    expect(findMidiNote(samples, 3.5, 3.9, 34, 45)).toBe(36);
    expect(findMidiNote(samples, 4.3, 4.7, 34, 45)).toBe(43);
  });

  it('renders its last batch once, although its ending is measured first', async () => {
    const counted = countContexts(createPulseAudio(99999));
    await exportWav(addTestSong(BEAT, 'A'), { audio: counted.audio, source });
    expect(counted.getCount()).toBe(1);
  });

  it('renders a repeated section once', async () => {
    const counted = countContexts(audio);
    await exportWav(addTestSong(BEAT, 'ABABAA'), {
      audio: counted.audio,
      source,
    });
    expect(counted.getCount()).toBe(2);
  });

  it('keeps a minute of rendered sections for their next part', async () => {
    const counted = countContexts(createPulseAudio(10 * 44100));
    const sections = SECTION_IDS.slice(0, 6).map((id, index) => ({
      ...createTestBeat([{ voice: 'snare', velocity: 50 + index }]).sections[0],
      id,
    }));
    await exportWav(addTestSong({ ...BEAT, sections }, 'ABCDEFABCDEF'), {
      audio: counted.audio,
      source,
    });
    expect(counted.getCount()).toBe(6);
  });

  it('shows no seam between its batches and chunks', async () => {
    // Windows that overlap by half sum to a constant, so any seam is a deviation from it.
    const window = Array.from(
      { length: 8820 },
      (_, frame) => 0.5 * Math.sin((Math.PI * frame) / 8820) ** 2,
    );
    const beat = createTestBeat(fillRow('kick', { probability: 99.9999 }), {
      bpm: 150,
    });
    const { left } = await exportWav(repeatSection(beat, [16, 4]), {
      audio: createSampleAudio(window),
      source,
    });
    const steady = left.subarray(4410, 20 * 70560);
    expect(
      getLargestDifference(
        steady,
        steady.map(() => 5838),
      ),
    ).toBeLessThanOrEqual(1);
  });

  it('exports as an M4A that decodes to the WAV', async () => {
    const song = addTestSong(BEAT, 'AB');
    const wav = await exportWav(song, { source });
    const [file] = await exportFiles(song, { source, format: 'm4a' });
    const { codec, fileSystem } = createTestServices();
    await fileSystem.appendFile('/cache/song.m4a', file.bytes);
    await codec.decodeM4a({
      sourcePath: '/cache/song.m4a',
      destinationPath: '/cache/song.pcm',
      maxDurationSeconds: 60,
    });
    const left = new Int16Array(fileSystem.readFile('/cache/song.pcm').buffer)
      .filter((_, index) => index % 2 === 0)
      .subarray(0, wav.left.length);

    expect(file).toMatchObject({
      name: 'Test beat.m4a',
      mimeType: 'audio/mp4',
    });
    expect(getLargestDifference(left, wav.left)).toBeLessThan(
      0.1 * getPeak(wav.left),
    );
  });
});
