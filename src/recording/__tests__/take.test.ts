import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
  listTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setBpm } from '../../core/edits/beatEdits';
import { clearTrack } from '../../core/edits/noteEdits';
import { deleteSection } from '../../core/edits/sectionEdits';
import {
  hitPadAt,
  isRecording,
  listIndexes,
  listNotes,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  selectInstrument,
  startRecording,
} from './recordingSupport';

describe('with overdub off', () => {
  const beat = createTestBeat([
    { index: 4, voice: 'snare' },
    { index: 0, voice: '36' },
  ]);

  it('clears only the played track, at the first hit', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(app, 250, 'kick');
    hitPadAt(app, 750, 'kick');
    expect(listIndexes(app)).toEqual([2, 6]);
    expect(listSteps(app, 'bass')).toHaveLength(1);
  });

  it('stops recording one loop length after the first hit and keeps playing', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(app, 2500, 'kick');
    app.advanceTo(4450);
    expect(isRecording(app)).toBe(true);
    app.advanceTo(4550);
    expect(isRecording(app)).toBe(false);
    expect(app.engine.transport.store.getState().status).toBe('playing');
  });

  it('records four claps from step 1 after Record was pressed on step 8', async () => {
    const app = await openTestEditor({ beat });
    app.recorder.setOptions({ isOverdubOn: false });
    app.engine.play();
    app.advanceTo(875);
    app.recorder.toggleRecording();
    [2000, 2500, 3000, 3500].forEach(timeMs => hitPadAt(app, timeMs, 'clap'));
    expect(listIndexes(app)).toEqual([0, 4, 8, 12]);
  });

  it('keeps the first note when the next downbeat is played 20 ms early', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(app, 0, 'kick', 120);
    hitPadAt(app, 1980, 'kick', 50);
    expect(listSteps(app)).toMatchObject([{ index: 0, velocity: 120 }]);
  });

  it('starts afresh after an undo', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    hitPadAt(app, 250, 'kick');
    app.editor.undo();
    [2000, 3500].forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
    expect(listIndexes(app)).toEqual([0, 12]);
  });

  it('is back on in the next beat', async () => {
    const app = await startRecording({ beat, isOverdubOn: false });
    app.engine.closeEditor();
    app.engine.openEditor();
    expect(app.recorder.store.getState().isOverdubOn).toBe(true);
  });
});

describe('undo', () => {
  async function recordTwoPasses() {
    const app = await startRecording();
    [0, 500, 2250, 2750].forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
    return app;
  }

  it('removes only the latest pass during a take', async () => {
    const app = await recordTwoPasses();
    app.editor.undo();
    expect([listIndexes(app), isRecording(app)]).toEqual([[0, 4], true]);
  });

  it('removes a finished take whole', async () => {
    const app = await recordTwoPasses();
    app.recorder.toggleRecording();
    app.editor.undo();
    expect(listSteps(app)).toEqual([]);
  });

  it('removes a take of more passes than the history holds, and then the edit before it', async () => {
    const app = await openTestEditor();
    app.editor.apply(beat => setBpm(beat, 240));
    app.recorder.setOptions({ countInBars: 0 });
    app.recorder.toggleRecording();
    for (let pass = 0; pass < 105; pass += 1) {
      hitPadAt(app, pass * 1000, 'kick', 10 + pass);
    }
    app.recorder.toggleRecording();
    app.editor.undo();
    expect(listSteps(app)).toEqual([]);
    app.editor.undo();
    expect(app.editor.getBeat().bpm).toBe(120);
  });

  it('removes a finished take whole across a tempo change', async () => {
    const app = await recordTwoPasses();
    app.editor.apply(beat => setBpm(beat, 100));
    hitPadAt(app, 3200, 'snare');
    app.recorder.toggleRecording();
    app.editor.undo();
    expect([listSteps(app), app.editor.getBeat().bpm]).toEqual([[], 100]);
  });

  it.each([
    ['its section was deleted', beat => deleteSection(beat, 'A')],
    ['its track was cleared', beat => clearTrack(beat, 'A', 'drums')],
  ])('brings a take back after %s during it', async (_, edit) => {
    const app = await startRecording({
      beat: addTestSection(createTestBeat(), 'B', []),
    });
    hitPadAt(app, 500, 'kick');
    hitPadAt(app, 3000, 'snare');
    app.editor.apply(edit);
    app.engine.stop();
    app.editor.undo();
    expect(listIndexes(app)).toEqual([4, 8]);
    app.editor.undo();
    expect(listIndexes(app)).toEqual([]);
  });

  it('keeps the length of a note that was held into the removed pass', async () => {
    const app = await startRecording();
    await selectInstrument(app, 'synth');
    pressKeyAt(app, 1000, 60);
    pressKeyAt(app, 2000, 64);
    releaseKeyAt(app, 2050, 60);
    app.editor.undo();
    expect(listNotes(app, 'synth')).toEqual([[8, '60', 8]]);
  });
});

describe('the click', () => {
  it('sounds in an empty section until the first hit loops, with the metronome off', async () => {
    const app = await startRecording();
    hitPadAt(app, 250, 'kick');
    app.advanceTo(4000);
    expect(app.listStartTimesMs(/click/)).toEqual([0, 500, 1000, 1500, 2000]);
  });

  it('ends with the take', async () => {
    const app = await startRecording();
    app.advanceTo(700);
    app.recorder.toggleRecording();
    app.advanceTo(2000);
    expect(app.listStartTimesMs(/click/)).toEqual([0, 500]);
  });

  it('is silent in a section with notes', async () => {
    const app = await startRecording({
      beat: createTestBeat([{ voice: 'kick' }]),
    });
    app.advanceTo(1000);
    expect(app.listStartTimesMs()).toEqual([0]);
  });
});

describe('with sections', () => {
  const beat = addTestSong(
    addTestSection(createTestBeat([{ voice: 'kick' }]), 'B', [
      { voice: 'snare' },
    ]),
    'AA',
  );

  async function recordDuringSong() {
    const app = await openTestEditor({ beat });
    app.editor.selectSection('B');
    app.engine.playSong();
    app.advanceTo(500);
    app.recorder.toggleRecording();
    return app;
  }

  it('Record leaves the song for a loop of the selected section', async () => {
    const app = await recordDuringSong();
    app.advanceTo(4100);
    expect(app.listStartTimesMs(/snare/)).toEqual([2000, 4000]);
  });

  it('a take records only once the selected section plays', async () => {
    const app = await recordDuringSong();
    [1000, 2500].forEach(timeMs => hitPadAt(app, timeMs, 'rim'));
    const recordedBeat = app.editor.getBeat();
    expect(listTestSteps(recordedBeat, 'drums', 'A')).toHaveLength(1);
    expect(
      listTestSteps(recordedBeat, 'drums', 'B').map(step => step.index),
    ).toEqual([0, 4]);
  });

  it('selecting another section ends the take, and a held note with it', async () => {
    const app = await startRecording({ beat });
    pressKeyAt(app, 0, 36);
    app.advanceTo(500);
    app.editor.selectSection('B');
    releaseKeyAt(app, 1500, 36);
    expect([isRecording(app), listNotes(app)]).toEqual([false, [[0, '36', 4]]]);
  });

  it('starting the song ends the take', async () => {
    const app = await startRecording({ beat });
    app.advanceTo(500);
    app.engine.playSong();
    app.advanceTo(2100);
    expect(isRecording(app)).toBe(false);
  });
});

describe('while an instrument is loading', () => {
  async function recordWhileLoading() {
    const app = await openTestEditor();
    app.engine.setKeyboardInstrument('epiano');
    app.recorder.setOptions({ countInBars: 0 });
    app.recorder.toggleRecording();
    expect(app.engine.soundStore.getState().status).toBe('loading');
    return app;
  }

  it('pad hits are recorded', async () => {
    const app = await recordWhileLoading();
    hitPadAt(app, 500, 'kick');
    expect(listIndexes(app)).toEqual([4]);
  });

  it('a held key is recorded, and sounds once it is decoded', async () => {
    const app = await recordWhileLoading();
    pressKeyAt(app, 0, 60);
    app.advanceTo(100);
    await app.waitUntilIdle();
    releaseKeyAt(app, 500, 60);
    expect(listNotes(app, 'epiano')).toEqual([[0, '60', 4]]);
    expect(app.listStartTimesMs(/note_/)).toEqual([100]);
  });
});

describe('a hit on a locked track', () => {
  const beat = createTestBeat(fillRow('hatClosed'), { kitId: 'trap' });

  async function hitLockedPad() {
    const app = await startRecording({
      beat,
      isPro: false,
      isOverdubOn: false,
    });
    hitPadAt(app, 500, 'snare');
    return app;
  }

  it('ends the take without a change', async () => {
    const app = await hitLockedPad();
    expect(isRecording(app)).toBe(false);
    expect(app.editor.getBeat()).toEqual(beat);
  });

  it('does not open the Paywall', async () => {
    const app = await hitLockedPad();
    expect(app.proAccess.store.getState().paywallRequest).toBeNull();
  });

  it('clears nothing after a purchase', async () => {
    const app = await hitLockedPad();
    app.services.billing.grantPlan('lifetime');
    await app.waitUntilIdle();
    app.proAccess.settlePaywallRequest();
    expect(app.editor.getBeat()).toEqual(beat);
  });
});

it('ends and keeps a take on an interruption', async () => {
  const app = await startRecording();
  hitPadAt(app, 500, 'snare');
  app.services.audioSession.emit('interrupted');
  expect(isRecording(app)).toBe(false);
  expect(listIndexes(app)).toEqual([4]);
});
