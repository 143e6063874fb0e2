import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import {
  createTestBeat,
  fillRow,
  listTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { type Beat, BEAT_DEFAULTS } from '../../core/beat';
import { DRUM_VOICE_IDS, type DrumVoiceId, KIT_IDS } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import {
  changeTrack,
  createEffectsSong,
  exportFiles,
  exportWav,
  getLargestDifference,
  getPeak,
} from './testExport';

const SOUND_DIRECTORY = path.join(__dirname, '../../../assets/sounds');

/** Has no optional field. */
const BEAT = createTestBeat(
  [
    ...fillRow('hatClosed', { velocity: 70 }, 12),
    { index: 0, voice: 'kick', velocity: 127 },
    { index: 4, voice: 'snare' },
    { index: 7, voice: 'snare', ghost: true },
    { index: 3, voice: 'hatOpen' },
    { index: 2, voice: '38' },
    { index: 9, voice: '63', trackKind: 'synth' },
  ],
  { bpm: 100, swing: 40, masterVolume: 70 },
);

function hashFiles(files: { bytes: Uint8Array }[]): string[] {
  return files.map(({ bytes }) =>
    createHash('sha256').update(bytes).digest('hex'),
  );
}

function readSample(sampleFile: string): Float64Array {
  const bytes = readFileSync(path.join(SOUND_DIRECTORY, sampleFile));
  return new WaveFile(bytes).getSamples();
}

/** One loop of unchoked drums, mixed sample by sample without Web Audio or export code. */
function mixDrums(beat: Beat) {
  const stepFrames = (60 / beat.bpm / 4) * 44100;
  const frameCount = Math.round(16 * beat.sections[0].bars * stepFrames);
  const left = new Float64Array(frameCount);
  const right = new Float64Array(frameCount);
  const track = beat.tracks[0]!;
  for (const step of listTestSteps(beat, 'drums')) {
    const voice = KITS[beat.kitId].voices[step.voice as DrumVoiceId];
    const velocity = step.velocity * (step.ghost ? 0.35 : 1);
    const layer = voice.layers.findLast(
      ({ minVelocity }) => velocity >= minVelocity,
    )!;
    const gain =
      (velocity / 127) *
      (track.volume / 100) ** 2 *
      (beat.masterVolume / 100) ** 2;
    const pan = track.voiceMixes![voice.id]!.pan!;
    const angle = ((pan + 100) / 200) * (Math.PI / 2);
    const swingSteps = (step.index % 2) * (beat.swing / 100) * 0.5;
    const onset = Math.round((step.index + swingSteps) * stepFrames);
    readSample(layer.sampleFile).forEach((sample, offset) => {
      const frame = (onset + offset) % frameCount;
      left[frame] += sample * gain * Math.cos(angle);
      right[frame] += sample * gain * Math.sin(angle);
    });
  }
  return { left, right };
}

describe('the exported mix', () => {
  it.each(KIT_IDS)(
    'of the %s kit equals a plain sum of its samples',
    async kitId => {
      const steps = DRUM_VOICE_IDS.filter(voice => voice !== 'hatOpen').map(
        (voice, index) => ({
          index: index * 2 + (index % 2),
          voice,
          velocity: 127 - index * 6,
          ghost: index % 5 === 4,
        }),
      );
      // Node's panner is exact to one 16-bit step only at multiples of 25.
      const voiceMixes = Object.fromEntries(
        DRUM_VOICE_IDS.map((id, index) => [
          id,
          { pan: (index % 9) * 25 - 100 },
        ]),
      );
      const beat = changeTrack(
        createTestBeat(steps, {
          kitId,
          bars: 2,
          bpm: 61,
          swing: 37,
          masterVolume: 80,
        }),
        'drums',
        { voiceMixes },
      );
      const expected = mixDrums(beat);
      const { left, right } = await exportWav(beat);
      expect(getPeak(left)).toBeGreaterThan(2000);
      expect(getLargestDifference(left, expected.left)).toBeLessThan(1);
      expect(getLargestDifference(right, expected.right)).toBeLessThan(1);
    },
  );

  it('equals live playback once earlier tails are ringing', async () => {
    const beat = changeTrack(BEAT, 'drums', {
      voiceMixes: { snare: { pan: -60, tuneSemitones: 3, volume: 90 } },
    });
    const editor = await openTestEditor({ beat });
    editor.engine.play();
    await editor.waitUntilIdle();
    editor.advanceTo(4900);
    const live = await editor.render();
    const exported = await exportWav(beat);
    for (const channel of ['left', 'right'] as const) {
      const secondPass = live[channel]
        .slice(105840, 211680)
        .map(sample => sample * 32768);
      // A fade may start a frame apart.
      expect(getLargestDifference(exported[channel], secondPass)).toBeLessThan(
        40,
      );
    }
  });

  it.each([false, true])(
    'of a song with effects and humanize %s equals its playback',
    async humanize => {
      const beat = createEffectsSong({ humanize });
      const editor = await openTestEditor({ beat });
      editor.engine.playSong(0);
      await editor.waitUntilIdle();
      editor.advanceTo(10000);
      const live = await editor.render();
      const exported = await exportWav(beat, { source: 'song' });
      for (const channel of ['left', 'right'] as const) {
        const played = live[channel]
          .slice(0, exported[channel].length)
          .map(sample => sample * 32768);
        expect(getPeak(played)).toBeGreaterThan(3000);
        expect(getLargestDifference(exported[channel], played)).toBeLessThan(
          40,
        );
      }
    },
  );
});

// An M4A file contains the time at which it was written.
describe.each(['wav', 'stems', 'midi'] as const)('%s bytes', format => {
  it('are the same with every optional field absent or at its default', async () => {
    const voiceMixes = Object.fromEntries(
      Object.values(KITS.core.voices).map(({ id, pan }) => [
        id,
        { volume: 100, muted: false, pan, tuneSemitones: 0 },
      ]),
    );
    const noteDefaults = { ghost: false, durationTicks: 240, offsetTicks: 0 };
    const notes = Object.fromEntries(
      Object.entries(BEAT.sections[0].notes).map(([kind, trackNotes]) => [
        kind,
        trackNotes.map(note => ({ ...noteDefaults, ...note })),
      ]),
    );
    const beat = changeTrack(
      { ...BEAT, ...BEAT_DEFAULTS, sections: [{ ...BEAT.sections[0], notes }] },
      'drums',
      { voiceMixes, tone: 0, reverb: 0, echo: 0 },
    );
    expect(hashFiles(await exportFiles(beat, { format, loops: 2 }))).toEqual(
      hashFiles(await exportFiles(BEAT, { format, loops: 2 })),
    );
  });

  it('ignore the metronome and solo during playback', async () => {
    const { engine, exporter, services, waitUntilIdle, advanceTo } =
      await openTestEditor({ beat: BEAT });
    exporter.setOptions({ format });
    await exporter.startExport(BEAT);
    engine.setMetronomeOn(true);
    engine.toggleSolo('bass');
    engine.play();
    await waitUntilIdle();
    advanceTo(1000);
    await exporter.startExport(BEAT);
    expect(services.share.shares).toHaveLength(2);
    const [before, during] = services.share.shares.map(hashFiles);
    expect(during).toEqual(before);
  });
});
