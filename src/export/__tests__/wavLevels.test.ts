import { createTestBeat } from '../../../dev/testing/testBeats';
import type { Beat, VoiceMix } from '../../core/beat';
import {
  changeTrack,
  createDensestBeat,
  createPulseAudio,
  exportWav,
  getPeak,
  listPulses,
} from './testExport';

const audio = createPulseAudio();

/** A pulse of 0.5 at velocity 127 and volume 80 is 0.5 × 0.64 × 32,768 = 10,486. */
const BEAT = createTestBeat([
  { index: 0, voice: 'kick', velocity: 127 },
  { index: 4, voice: '36', velocity: 127 },
]);

async function exportLevels(beat: Beat, channel: 'left' | 'right' = 'left') {
  const wav = await exportWav(beat, { audio });
  return listPulses(wav[channel]).map(pulse => pulse.level);
}

function changeKick(mix: Partial<VoiceMix>): Beat {
  return changeTrack(BEAT, 'drums', { voiceMixes: { kick: mix } });
}

describe('levels below the ceiling', () => {
  it('are untouched: a centered drum at 0.707 and an instrument at unity', async () => {
    expect(await exportLevels(BEAT, 'left')).toEqual([7415, 10486]);
    expect(await exportLevels(BEAT, 'right')).toEqual([7415, 10486]);
  });

  it('play a ghost step at 35 %', async () => {
    const beat = createTestBeat([
      { index: 0, voice: '36', velocity: 127, ghost: true },
    ]);
    expect(await exportLevels(beat)).toEqual([3670]);
  });

  it('follow the square of the track volume', async () => {
    const beat = changeTrack(BEAT, 'bass', { volume: 50 });
    expect(await exportLevels(beat)).toEqual([7415, 4096]);
  });

  it('follow the square of the master volume', async () => {
    expect(await exportLevels({ ...BEAT, masterVolume: 50 })).toEqual([
      1854, 2621,
    ]);
  });

  it('leave out a muted track', async () => {
    const beat = changeTrack(BEAT, 'bass', { muted: true });
    expect(await exportLevels(beat)).toEqual([7415]);
  });
});

describe('a drum’s own mix', () => {
  it('applies its volume', async () => {
    expect(await exportLevels(changeKick({ volume: 50 }))).toEqual([
      1854, 10486,
    ]);
  });

  it('applies its mute', async () => {
    expect(await exportLevels(changeKick({ muted: true }))).toEqual([10486]);
  });

  it('applies its pan', async () => {
    const beat = changeKick({ pan: 50 });
    expect(await exportLevels(beat, 'left')).toEqual([4013, 10486]);
    expect(await exportLevels(beat, 'right')).toEqual([9688, 10486]);
  });

  it.each([
    [12, 500],
    [-12, 2000],
  ])(
    'tuned by %d semitones plays 1,000 frames in %d',
    async (tuneSemitones, frameCount) => {
      const { left } = await exportWav(changeKick({ tuneSemitones }), {
        audio: createPulseAudio(1000),
      });
      expect(Math.abs(left.indexOf(0) - frameCount)).toBeLessThanOrEqual(2);
    },
  );
});

describe('the densest beat with the bundled sounds', () => {
  it.each([
    [40, 'core', 2116800],
    [240, 'trap', 352800],
  ] as const)(
    'exports 4 humanized loops at %d BPM within the phone’s limits, peaking at −1 dBFS',
    async (bpm, kitId, frameCount) => {
      const beat = createDensestBeat({ bpm, kitId, humanize: true });
      const { left, right } = await exportWav(beat, { loops: 4 });
      const peak = getPeak(left, right);
      expect(left).toHaveLength(frameCount);
      expect(peak).toBeLessThanOrEqual(29203);
      expect(peak).toBeGreaterThan(29000);
    },
  );
});
