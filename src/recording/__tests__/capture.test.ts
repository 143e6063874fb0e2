import {
  addTestSection,
  createTestBeat,
  listTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { deleteSection, setSectionBars } from '../../core/edits/sectionEdits';
import {
  hitPadAt,
  listIndexes,
  listNotes,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  selectInstrument,
  startRecording,
} from './recordingSupport';

const isOffered = app => app.recorder.store.getState().isCaptureOffered;

async function playAlong(hitTimesMs, options?) {
  const app = await openTestEditor(options);
  app.engine.play();
  hitTimesMs.forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
  return app;
}

describe('the offer', () => {
  it('appears after a pause of half a bar', async () => {
    const app = await playAlong([0, 500]);
    app.advanceTo(1450);
    expect(isOffered(app)).toBe(false);
    app.advanceTo(1550);
    expect(isOffered(app)).toBe(true);
  });

  it('appears at Stop', async () => {
    const app = await playAlong([0, 500]);
    app.engine.stop();
    expect(isOffered(app)).toBe(true);
  });

  it('appears once, and stays, under two kicks a bar', async () => {
    const app = await playAlong([]);
    const changes = [];
    app.recorder.store.subscribe((state, previous) => {
      if (state.isCaptureOffered !== previous.isCaptureOffered) {
        changes.push(state.isCaptureOffered);
      }
    });
    [0, 1050, 2000, 3050, 4000, 5050].forEach(timeMs =>
      hitPadAt(app, timeMs, 'kick'),
    );
    app.advanceTo(7000);
    expect(changes).toEqual([true]);
  });

  it('does not appear for a single tap', async () => {
    const app = await playAlong([500]);
    app.advanceTo(4000);
    expect(isOffered(app)).toBe(false);
  });

  it('does not appear for recorded hits', async () => {
    const app = await startRecording();
    [0, 500].forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
    app.engine.stop();
    expect(isOffered(app)).toBe(false);
  });

  it('does not carry over to the next beat', async () => {
    const app = await playAlong([0, 500]);
    app.engine.closeEditor();
    expect(isOffered(app)).toBe(false);
  });
});

describe('an offered performance', () => {
  async function offerPerformance() {
    const app = await playAlong([0, 500, 1000]);
    app.advanceTo(2100);
    return app;
  }

  it.each([
    ['a stray tap', app => hitPadAt(app, 2750, 'rim')],
    [
      'a stray double tap',
      app => [2750, 2900].forEach(timeMs => hitPadAt(app, timeMs, 'rim')),
    ],
    [
      'Stop, Play and a stray tap',
      app => {
        app.engine.stop();
        app.engine.play();
        hitPadAt(app, 250, 'rim');
      },
    ],
    ['Record', app => app.recorder.toggleRecording()],
  ])('stays as it is after %s', async (_, interrupt) => {
    const app = await offerPerformance();
    interrupt(app);
    expect(isOffered(app)).toBe(true);
    app.recorder.keepCapture();
    expect(listIndexes(app)).toEqual([0, 4, 8]);
  });

  it('is replaced by a new pass', async () => {
    const app = await offerPerformance();
    [4250, 4750, 5250, 5750].forEach(timeMs => hitPadAt(app, timeMs, 'rim'));
    app.recorder.keepCapture();
    expect(listIndexes(app)).toEqual([2, 6, 10, 14]);
  });

  it('is gone once it is dismissed', async () => {
    const app = await offerPerformance();
    app.recorder.dismissCapture();
    app.engine.stop();
    expect(isOffered(app)).toBe(false);
  });

  it('can be kept after its dismissal is undone', async () => {
    const app = await offerPerformance();
    app.recorder.dismissCapture();
    hitPadAt(app, 2750, 'rim');
    app.recorder.restoreCapture();
    expect(isOffered(app)).toBe(true);
    app.recorder.keepCapture();
    expect(listIndexes(app)).toEqual([0, 4, 8]);
  });

  it.each([
    ['8 s', app => app.clock.advance(8000)],
    ['the editor has closed', app => app.engine.closeEditor()],
  ])('stays dismissed after %s', async (_, act) => {
    const app = await offerPerformance();
    app.recorder.dismissCapture();
    act(app);
    app.recorder.restoreCapture();
    expect(isOffered(app)).toBe(false);
  });
});

describe('on a locked track', () => {
  async function keepLockedPerformance() {
    const beat = createTestBeat([], { kitId: 'trap' });
    const app = await playAlong([0, 500], { beat, isPro: false });
    app.engine.stop();
    app.recorder.keepCapture();
    return app;
  }

  it('the offer stays after a refused Paywall', async () => {
    const app = await keepLockedPerformance();
    app.proAccess.settlePaywallRequest();
    expect([isOffered(app), listIndexes(app)]).toEqual([true, []]);
  });

  it('the notes are kept after a purchase', async () => {
    const app = await keepLockedPerformance();
    app.services.billing.grantPlan('lifetime');
    await app.waitUntilIdle();
    app.proAccess.settlePaywallRequest();
    expect([isOffered(app), listIndexes(app)]).toEqual([false, [0, 4]]);
  });
});

describe('keeping it', () => {
  it('adds the first kick too when a crash follows on the next downbeat', async () => {
    const app = await playAlong([]);
    ['kick', 'snare', 'kick', 'snare', 'crash'].forEach((voice, index) =>
      hitPadAt(app, index * 500, voice),
    );
    app.recorder.keepCapture();
    expect(listSteps(app).map(step => `${step.voice} ${step.index}`)).toEqual([
      'kick 0',
      'snare 4',
      'kick 8',
      'snare 12',
      'crash 0',
    ]);
  });

  it('adds only the later of two chords on one step', async () => {
    const app = await playAlong([]);
    await selectInstrument(app, 'synth');
    app.recorder.pressChord(0, [60, 64], app.clock.getTimeMs());
    app.advanceTo(2000);
    app.recorder.pressChord(0, [62, 65], app.clock.getTimeMs());
    releaseKeyAt(app, 2500, 0);
    app.recorder.keepCapture();
    expect(listNotes(app, 'synth')).toEqual([
      [0, '62', 4],
      [0, '65', 4],
    ]);
  });

  it('cuts a note to the length of a section that has been shortened', async () => {
    const app = await playAlong([0], { beat: createTestBeat([], { bars: 2 }) });
    pressKeyAt(app, 0, 43);
    releaseKeyAt(app, 3500, 43);
    app.editor.apply(beat => setSectionBars(beat, 'A', 1));
    app.recorder.keepCapture();
    expect(listNotes(app)).toEqual([[0, '43', 16]]);
  });

  it('adds the notes to the section that was playing, and selects it', async () => {
    const beat = addTestSection(createTestBeat(), 'B', []);
    const app = await playAlong([0, 500], { beat });
    app.editor.selectSection('B');
    app.recorder.keepCapture();
    expect([app.editor.getSection().id, listIndexes(app)]).toEqual([
      'A',
      [0, 4],
    ]);
  });

  it('adds the notes of a deleted section to the selected one', async () => {
    const beat = addTestSection(createTestBeat(), 'B', []);
    const app = await playAlong([0, 500], { beat });
    app.editor.apply(edited => deleteSection(edited, 'A'));
    app.recorder.keepCapture();
    expect(listTestSteps(app.editor.getBeat(), 'drums', 'B')).toHaveLength(2);
  });

  it('adds only the last loop length that was played', async () => {
    const app = await playAlong([250, 750, 2000, 2500, 3000]);
    app.recorder.keepCapture();
    expect(listSteps(app).map(step => step.index)).toEqual([0, 4, 8]);
  });

  it('adds keys with their held length', async () => {
    const app = await playAlong([0]);
    pressKeyAt(app, 500, 43);
    releaseKeyAt(app, 1000, 43);
    app.recorder.keepCapture();
    expect(listSteps(app, 'bass')).toMatchObject([
      { index: 4, lengthInSteps: 4 },
    ]);
  });

  it('plays the kept hits from the next pass', async () => {
    const app = await playAlong([0, 500]);
    app.advanceTo(1600);
    app.recorder.keepCapture();
    app.advanceTo(2600);
    expect(app.listStartTimesMs()).toEqual([0, 500, 2000, 2500]);
  });

  it('is one undo entry', async () => {
    const app = await playAlong([0, 500, 1000]);
    app.recorder.keepCapture();
    app.editor.undo();
    expect(listSteps(app)).toEqual([]);
  });
});
