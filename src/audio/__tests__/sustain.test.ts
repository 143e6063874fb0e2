import { testOfflineAudio } from '../../../dev/audio/testImplementation';
import { measureLargestJump, measureRmsDb } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import type { InstrumentId, PresetId } from '../../core/soundIds';
import { setPreset } from '../../core/edits/trackEdits';
import { createSampleCache } from '../sampleCache';
import { createVoiceSpec, loadBankForNotes } from '../soundBank';
import { startVoice } from '../voice';

/** Note 50 is two semitones from its root, so playback interpolates across the loop point. */
async function renderNote(
  trackKind: InstrumentId,
  presetId: PresetId,
  endTimeSeconds: number,
) {
  const beat = setPreset(createTestBeat(), trackKind, presetId);
  const note = {
    trackKind,
    midiNote: 50,
    velocity: 100,
    timeSeconds: 0,
    endTimeSeconds,
  };
  const bank = await loadBankForNotes(
    createSampleCache(testOfflineAudio),
    beat,
    [note],
  );
  const context = testOfflineAudio.createOfflineContext(endTimeSeconds * 44100);
  startVoice(context, context.destination, createVoiceSpec(bank, beat, note)!);
  return (await context.startRendering()).getChannelData(0).slice();
}

it('holds Synth note 48 for two bars at 80 BPM within 12 dB of its level at 1 s', async () => {
  const app = await openTestEditor({
    beat: createTestBeat(
      [{ trackKind: 'synth', voice: 48, lengthInSteps: 32 }],
      { bars: 2, bpm: 80 },
    ),
  });
  app.engine.play();
  app.advanceTo(6000);
  const { left } = await app.render();
  const levelsDb = [2, 3, 4, 5, 5.9].map(time =>
    measureRmsDb(left, time, time + 0.1),
  );
  expect(Math.min(...levelsDb)).toBeGreaterThan(
    measureRmsDb(left, 1, 1.1) - 12,
  );
});

describe.each([
  ['bass', '808'],
  ['synth', 'saw'],
  ['synth', 'pad'],
  ['epiano', 'organ'],
] as const)(
  'a %s note on %s, eight bars long at 40 BPM',
  (trackKind, presetId) => {
    let samples: Float32Array;

    beforeAll(async () => {
      samples = await renderNote(trackKind, presetId, 48);
    });

    it('ends within 6 dB of its level at 1 s', () => {
      const dropDb =
        measureRmsDb(samples, 1, 2) - measureRmsDb(samples, 47, 48);
      expect(Math.abs(dropDb)).toBeLessThan(6);
    });

    it('never clicks at a loop point', () => {
      // The jumps of the slope show a single dropped frame.
      const slopes = samples
        .subarray(1)
        .map((sample, index) => sample - samples[index]);
      expect(measureLargestJump(slopes, 1, 48)).toBeLessThan(
        1.5 * measureLargestJump(slopes, 0.3, 1),
      );
    });
  },
);

it.each([
  ['bass', 'finger', 15],
  ['bass', 'upright', 6],
  ['synth', 'pluck', 3],
  ['synth', 'bell', 5],
  ['epiano', 'tine', 12],
  ['epiano', 'piano', 9],
] as const)(
  'lets a %s note on %s fall by 40 dB in %d s, with no sudden drop',
  async (trackKind, presetId, durationSeconds) => {
    const samples = await renderNote(trackKind, presetId, durationSeconds);
    const levelsDb = Array.from({ length: durationSeconds * 4 }, (_, index) =>
      measureRmsDb(samples, index / 4, (index + 1) / 4),
    );
    const dropsDb = levelsDb
      .slice(1)
      .map((levelDb, index) => levelsDb[index] - levelDb);
    expect(levelsDb[0] - levelsDb.at(-1)!).toBeGreaterThan(40);
    expect(Math.max(...dropsDb)).toBeLessThan(9);
  },
);
