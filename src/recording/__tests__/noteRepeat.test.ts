import { measurePeak } from '../../../dev/testing/signal';
import {
  addTestSong,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { togglePartTrack } from '../../core/edits/arrangementEdits';
import { listSteps, startRecording } from './recordingSupport';

const THIRTY_SECOND_TICKS = 120;
const EIGHTH_TICKS = 480;

function holdPadAt(app, timeMs, repeatIntervalTicks, voice = 'hatClosed') {
  app.recorder.setOptions({ isRepeatOn: true, repeatIntervalTicks });
  app.advanceTo(timeMs);
  app.recorder.pressPad(0, voice, 100, app.clock.getTimeMs());
}

function releasePadAt(app, timeMs) {
  app.advanceTo(timeMs);
  app.recorder.releasePad(0, app.clock.getTimeMs());
}

const listTicks = app => listSteps(app).map(step => step.tick);

describe.each([
  ['stopped', () => {}],
  ['playing', app => app.engine.play()],
])('1/32 at 240 BPM while %s', (_, startTransport) => {
  async function holdPad() {
    const app = await openTestEditor({
      beat: createTestBeat([], { bpm: 240 }),
    });
    startTransport(app);
    holdPadAt(app, 0, THIRTY_SECOND_TICKS, 'rim');
    return app;
  }

  async function holdPadThroughStall() {
    const app = await holdPad();
    app.advanceTo(324);
    app.clock.stall(400);
    releasePadAt(app, 1010);
    app.advanceTo(2000);
    return app;
  }

  it('renders an attack within 3 ms of every repeat through a 400 ms stall', async () => {
    const { left } = await (await holdPadThroughStall()).render();
    const riseRatios = Array.from({ length: 32 }, (__, index) => {
      const timeSeconds = (index + 1) * 0.03125;
      return (
        measurePeak(left, timeSeconds, timeSeconds + 0.003) /
        measurePeak(left, timeSeconds - 0.003, timeSeconds)
      );
    });
    expect(Math.min(...riseRatios)).toBeGreaterThan(2);
  });

  it('starts every hit within a frame of its time through a 400 ms stall', async () => {
    const app = await holdPadThroughStall();
    const errorsMs = app
      .listVoices()
      .map((voice, index) => Math.abs(voice.timeMs - index * 31.25));
    expect(errorsMs).toHaveLength(33);
    expect(Math.max(...errorsMs)).toBeLessThan(0.023);
  });

  it.each([
    ['a release', app => releasePadAt(app, 110)],
    ['an interruption', app => app.services.audioSession.emit('interrupted')],
    [
      'Repeat is turned off',
      app => app.recorder.setOptions({ isRepeatOn: false }),
    ],
    ['the editor closes', app => app.engine.closeEditor()],
  ])('stops after %s', async (__, stopRepeat) => {
    const app = await holdPad();
    app.advanceTo(110);
    stopRepeat(app);
    app.clock.advance(1000);
    app.engine.retry();
    await app.waitUntilIdle();
    app.clock.advance(1000);
    expect(app.listStartTimesMs()).toHaveLength(4);
  });
});

describe('a held pad', () => {
  it('sounds at once and then on the grid of the loop', async () => {
    const app = await openTestEditor();
    app.engine.play();
    holdPadAt(app, 230, EIGHTH_TICKS);
    releasePadAt(app, 800);
    expect(app.listStartTimesMs()).toEqual([230, 500, 750]);
  });

  it("does not double the loop's own hits, which return on release", async () => {
    const app = await openTestEditor({
      beat: createTestBeat(fillRow('hatClosed')),
    });
    app.engine.play();
    holdPadAt(app, 220, EIGHTH_TICKS);
    releasePadAt(app, 550);
    app.advanceTo(800);
    expect(app.listStartTimesMs()).toEqual([0, 125, 220, 375, 500, 625, 750]);
  });

  it('joins the loop when Play is pressed', async () => {
    const app = await openTestEditor();
    holdPadAt(app, 0, EIGHTH_TICKS);
    app.advanceTo(100);
    app.engine.play();
    app.advanceTo(600);
    expect(app.listStartTimesMs()).toEqual([-140, 0, 250, 500]);
  });

  it('plays the hits that are already scheduled at the new height of the finger', async () => {
    const app = await openTestEditor();
    holdPadAt(app, 0, EIGHTH_TICKS, 'snare');
    app.advanceTo(300);
    app.recorder.setPadVelocity(0, 40);
    releasePadAt(app, 600);
    expect(app.listVoices().map(voice => voice.sampleFile)).toEqual([
      'core/snare.wav',
      'core/snare.wav',
      'core/snare_soft.wav',
    ]);
  });

  it('repeats in a song part whose drums are off, and leaves those off', async () => {
    const song = addTestSong(createTestBeat(fillRow('rim')), 'A');
    const app = await openTestEditor({
      beat: togglePartTrack(song, 0, 'drums'),
    });
    app.engine.playSong();
    holdPadAt(app, 230, EIGHTH_TICKS);
    releasePadAt(app, 800);
    expect(app.listStartTimesMs()).toEqual([230, 500, 750]);
  });

  it.each([
    ['stopped', () => {}],
    ['playing', app => app.engine.play()],
  ])(
    'lets the last repeat of an 808 kick ring out while %s',
    async (_, startTransport) => {
      const app = await openTestEditor({
        beat: createTestBeat([], { kitId: 'electro808' }),
      });
      startTransport(app);
      holdPadAt(app, 0, EIGHTH_TICKS, 'kickAlt');
      releasePadAt(app, 600);
      app.advanceTo(1500);
      const { left } = await app.render();
      expect(measurePeak(left, 0.9, 1)).toBeGreaterThan(0.05);
    },
  );

  it('plays once with Repeat off', async () => {
    const app = await openTestEditor();
    app.recorder.pressPad(0, 'kick', 100, app.clock.getTimeMs());
    app.advanceTo(1000);
    expect(app.listStartTimesMs()).toEqual([0]);
  });
});

describe('recording', () => {
  it.each([
    [480, [960, 1440]],
    [320, [960, 1280, 1600]],
    [160, [960, 1120, 1280, 1440, 1600]],
    [120, [960, 1080, 1200, 1320, 1440, 1560]],
  ])(
    'puts repeats of %d ticks on their exact ticks',
    async (intervalTicks, expectedTicks) => {
      const app = await startRecording();
      holdPadAt(app, 510, intervalTicks);
      releasePadAt(app, 850);
      expect(listTicks(app)).toEqual(expectedTicks);
      expect(listSteps(app).some(step => step.offsetTicks)).toBe(false);
    },
  );

  it('gives each repeat the velocity of its moment', async () => {
    const app = await startRecording();
    holdPadAt(app, 0, EIGHTH_TICKS);
    app.advanceTo(300);
    app.recorder.setPadVelocity(0, 60);
    releasePadAt(app, 600);
    expect(listSteps(app).map(step => step.velocity)).toEqual([100, 100, 60]);
  });

  it('lets each repeat ring as it does without recording', async () => {
    const app = await startRecording();
    holdPadAt(app, 0, EIGHTH_TICKS, 'ride');
    releasePadAt(app, 600);
    expect(app.listVoices(/ride/).map(voice => voice.stopTimeMs)).toEqual([
      Infinity,
      Infinity,
      Infinity,
    ]);
  });

  it('misses no repeat in a stall', async () => {
    const app = await startRecording();
    holdPadAt(app, 0, 240);
    app.clock.stall(400);
    releasePadAt(app, 400);
    expect(listTicks(app)).toEqual([0, 240, 480, 720]);
  });

  it('plays each repeat once when the pad is held into the second pass', async () => {
    const app = await startRecording();
    holdPadAt(app, 1500, EIGHTH_TICKS);
    releasePadAt(app, 3900);
    expect(app.listStartTimesMs(/hat/)).toEqual([
      1500, 1750, 2000, 2250, 2500, 2750, 3000, 3250, 3500, 3750,
    ]);
  });

  it('starts on step 1 for a pad that is held through the count-in', async () => {
    const app = await startRecording({ countInBars: 1 });
    holdPadAt(app, 1500, EIGHTH_TICKS);
    releasePadAt(app, 2300);
    expect(listTicks(app)).toEqual([0, 480]);
  });
});
