import {
  findOnsetsMs,
  measureErrorDb,
  measurePeak,
} from '../../../dev/testing/signal';
import {
  addTestSong,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import type { Beat } from '../../core/beat';
import {
  setBpm,
  setMasterVolume,
  updateBeat,
} from '../../core/edits/beatEdits';
import { listTrackEffects, setTrackEffect } from '../../core/edits/effects';
import {
  DRUM_VOICE_IDS,
  INSTRUMENT_IDS,
  TRACK_KINDS,
} from '../../core/soundIds';
import { updateVoiceMix } from '../../core/edits/trackEdits';

const RIM = { index: 0, voice: 'rim' };
const SNARE = { index: 0, voice: 'snare' };
const HELD_NOTE = {
  index: 0,
  voice: 60,
  trackKind: 'synth',
  lengthInSteps: 16,
} as const;
/** −90 dBFS. */
const SILENCE = 3.2e-5;

function addSends(beat: Beat): Beat {
  const wet = setTrackEffect(
    setTrackEffect(beat, 'drums', 'reverb', 100),
    'drums',
    'echo',
    100,
  );
  return updateBeat(wet, { reverbSize: 'hall' });
}

async function playBeat(beat: Beat) {
  const app = await openTestEditor({ beat });
  app.engine.play();
  return app;
}

it('echoes the next hit after 29,400 frames when the tempo changes to 90 BPM', async () => {
  const beat = createTestBeat([{ ...RIM, index: 8 }], { echoTicks: 960 });
  const app = await playBeat(setTrackEffect(beat, 'drums', 'echo', 100));
  app.advanceTo(500);
  app.editor.apply(current => setBpm(current, 90));
  app.advanceTo(2200);
  const { left } = await app.render();
  const hitFrame = left.findIndex(sample => Math.abs(sample) > 1e-6);
  const hit = left.subarray(hitFrame, hitFrame + 2000);
  const correlations = Array.from({ length: 10000 }, (_, index) =>
    hit.reduce(
      (sum, sample, frame) =>
        sum + sample * left[hitFrame + 21000 + index + frame]!,
      0,
    ),
  );
  // The echo's low-pass adds 2 frames.
  expect(21000 + correlations.indexOf(Math.max(...correlations))).toBe(29402);
});

it('silences full reverb, echo and vinyl to −90 dBFS at master volume 0', async () => {
  const app = await playBeat(addSends(createTestBeat([SNARE], { vinyl: 100 })));
  app.advanceTo(400);
  app.editor.apply(beat => setMasterVolume(beat, 0));
  app.advanceTo(2500);
  const { left } = await app.render();
  expect(measurePeak(left, 0.35, 0.4)).toBeGreaterThan(0.02);
  expect(measurePeak(left, 0.45)).toBeLessThan(SILENCE);
});

it('takes an effect out again on undo', async () => {
  const app = await playBeat(createTestBeat([{ ...RIM, index: 8 }]));
  app.editor.apply(beat => setTrackEffect(beat, 'drums', 'echo', 100));
  app.advanceTo(500);
  app.editor.undo();
  app.advanceTo(2500);
  expect(findOnsetsMs((await app.render()).left)).toEqual([1000]);
});

it('loses no hit when every effect is built as a dense beat starts', async () => {
  const steps = [
    ...DRUM_VOICE_IDS.flatMap(voice => fillRow(voice)),
    ...INSTRUMENT_IDS.flatMap(trackKind => fillRow('49', { trackKind })),
  ];
  const dry = createTestBeat(steps, {
    masterVolume: 30,
    reverbSize: 'hall',
    vinyl: 50,
  });
  const wet = TRACK_KINDS.reduce(
    (beat, kind) =>
      listTrackEffects(kind).reduce(
        (result, effect) => setTrackEffect(result, kind, effect, 40),
        beat,
      ),
    dry,
  );
  async function playAfter(delayMs: number) {
    const app = await openTestEditor({ beat: dry });
    app.clock.advance(100 - delayMs);
    app.editor.apply(() => wet);
    app.clock.advance(delayMs);
    app.engine.play();
    app.advanceTo(400);
    return (await app.render()).left;
  }
  expect(measureErrorDb(await playAfter(0), await playAfter(50))).toBeLessThan(
    -60,
  );
});

describe('the tails', () => {
  it('ring on after Stop', async () => {
    const app = await playBeat(addSends(createTestBeat([SNARE])));
    app.advanceTo(200);
    app.engine.stop();
    app.advanceTo(1000);
    expect(measurePeak((await app.render()).left, 0.7)).toBeGreaterThan(0.01);
  });

  it('end when the editor closes', async () => {
    const app = await playBeat(addSends(createTestBeat([SNARE])));
    app.advanceTo(200);
    app.engine.closeEditor();
    app.advanceTo(1000);
    expect(measurePeak((await app.render()).left, 0.26)).toBeLessThan(SILENCE);
  });

  it('do not come back after an interruption', async () => {
    const app = await playBeat(
      addSends(createTestBeat([SNARE], { vinyl: 100 })),
    );
    app.advanceTo(200);
    app.engine.interrupt();
    app.clock.advance(1000);
    await app.waitUntilIdle();
    app.engine.retry();
    await app.waitUntilIdle();
    app.advanceTo(1500);
    expect(measurePeak((await app.render()).left, 0.27)).toBeLessThan(SILENCE);
  });
});

describe('vinyl', () => {
  const beat = createTestBeat([], { vinyl: 100 });

  it('waits for the end of the count-in', async () => {
    const app = await openTestEditor({ beat });
    app.settings.update({ metronomeVolume: 0 });
    app.engine.play(1);
    app.advanceTo(2500);
    expect(findOnsetsMs((await app.render()).left)).toEqual([2000]);
  });

  it('starts at once when it is turned up during playback', async () => {
    const app = await playBeat(createTestBeat());
    app.advanceTo(500);
    app.editor.apply(current => updateBeat(current, { vinyl: 100 }));
    app.advanceTo(600);
    expect(measurePeak((await app.render()).left, 0.5, 0.52)).toBeGreaterThan(
      0.005,
    );
  });

  it('plays on past the end of its loop', async () => {
    const app = await playBeat(beat);
    app.advanceTo(7600);
    expect(findOnsetsMs((await app.render()).left)).toEqual([0]);
  });

  it('fades out within half a second of Stop', async () => {
    const app = await playBeat(beat);
    app.advanceTo(500);
    app.engine.stop();
    app.advanceTo(1500);
    const { left } = await app.render();
    expect(measurePeak(left, 0.5, 0.55)).toBeGreaterThan(0.003);
    expect(measurePeak(left, 1.01)).toBeLessThan(SILENCE);
  });

  it('fades out after the end of a song', async () => {
    const app = await openTestEditor({ beat: addTestSong(beat, 'A') });
    app.engine.playSong();
    app.advanceTo(3000);
    const { left } = await app.render();
    expect(measurePeak(left, 1.95, 2)).toBeGreaterThan(0.005);
    expect(measurePeak(left, 2.55)).toBeLessThan(SILENCE);
  });
});

describe('duck', () => {
  type App = Awaited<ReturnType<typeof playBeat>>;

  /** The level of a held note 20 ms after 1 s, relative to the same note without duck. */
  async function measureDip(kickIndexes: number[], perform = (_: App) => {}) {
    const kicks = kickIndexes.map(index => ({ index, voice: 'kick' }));
    // Panned right, the kick leaves the left channel to the note.
    const beat = updateVoiceMix(createTestBeat([HELD_NOTE, ...kicks]), 'kick', {
      pan: 100,
    });
    const peaks = [];
    for (const duck of [100, 0]) {
      const app = await playBeat(setTrackEffect(beat, 'synth', 'duck', duck));
      perform(app);
      app.advanceTo(1100);
      peaks.push(measurePeak((await app.render()).left, 1.01, 1.03));
    }
    return peaks[0]! / peaks[1]!;
  }

  it('dips by 12 dB on a sequenced kick', async () => {
    expect(await measureDip([8])).toBeCloseTo(0.251, 2);
  });

  it('dips by 12 dB on a kick from a pad', async () => {
    const ratio = await measureDip([], app => {
      app.advanceTo(1000);
      app.engine.playNote({ trackKind: 'drums', voice: 'kick' }, 100);
    });
    expect(ratio).toBeCloseTo(0.251, 2);
  });

  it('does not dip for a scheduled kick that is then muted', async () => {
    const ratio = await measureDip([8], app => {
      app.advanceTo(800);
      app.editor.apply(beat => updateVoiceMix(beat, 'kick', { muted: true }));
    });
    expect(ratio).toBeCloseTo(1, 2);
  });
});
