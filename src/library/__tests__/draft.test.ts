import { setImmediate } from 'node:timers/promises';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { listTestSteps } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { getFailure, launchLibrary, launchWithBeats } from './testLibrary';

/** Night Bus, saved at 92 BPM, with a stored draft at 97 BPM. */
async function launchWithEditedBeat() {
  const app = await launchWithBeats(FREE_SAMPLE_BEATS);
  await app.library.openBeat('night-bus');
  app.setBpm(97);
  await app.library.flushDraft();
  return app;
}

describe('writing the draft', () => {
  it('keeps four recorded hits through background, kill and launch', async () => {
    const session = await openTestEditor();
    session.recorder.toggleRecording();
    await session.waitUntilIdle();
    // One bar of count-in, then hits within one autosave delay of the first.
    for (const timeMs of [2000, 2125, 2250, 2375]) {
      session.advanceTo(timeMs);
      session.recorder.hitPad('kick', 100, session.clock.getTimeMs());
    }
    session.services.lifecycle.emit('background');
    await setImmediate();

    const restarted = await launchLibrary(session.services.storage.getValues());
    const steps = listTestSteps(restarted.editor.getBeat(), 'drums');

    expect(restarted.getState().saveStatus).toBe('edited');
    expect(steps.map(({ index }) => index)).toEqual([0, 1, 2, 3]);
  });

  it('writes within a second while changes keep arriving', async () => {
    const app = await launchLibrary();
    for (let bpm = 61; bpm <= 70; bpm += 1) {
      app.setBpm(bpm);
      await app.advance(100);
    }

    expect((await app.restart()).editor.getBeat().bpm).toBe(70);
    expect(app.storage.calls.filter(call => call.method === 'setItem')).toEqual(
      Array(2).fill({ method: 'setItem', keys: ['draft'] }),
    );
  });

  it('leaves no draft for an untouched new beat', async () => {
    const app = await launchLibrary();
    app.library.startNewBeat();
    await app.advance(1000);

    expect(app.storage.getValues()).toEqual({});
  });

  it('removes the draft when undo returns to the saved version', async () => {
    const app = await launchWithEditedBeat();
    app.editor.undo();
    await app.advance(1000);

    expect(app.storage.getValues().draft).toBeUndefined();
  });

  it('removes the draft after a save', async () => {
    const app = await launchWithEditedBeat();
    await app.library.saveBeat('Night Bus');
    await app.advance(1000);

    expect(app.storage.getValues().draft).toBeUndefined();
  });

  it('reports a failed write and repeats it on a flush', async () => {
    const app = await launchLibrary();
    app.storage.injectFaults(() => 'full');
    app.setBpm(97);
    await app.advance(1000);
    expect(app.getState().draftFailure).toBe('storageFull');

    app.storage.clearFaults();
    await app.library.flushDraft();

    expect(app.getState().draftFailure).toBeUndefined();
    expect((await app.restart()).editor.getBeat().bpm).toBe(97);
  });

  it('reports a write that never answers, and stores the next edit', async () => {
    const app = await launchLibrary();
    app.storage.injectFaults((_, index) => (index === 0 ? 'delay' : undefined));
    app.setBpm(97);
    await app.advance(500);
    await app.advance(10_000);
    expect(app.getState().draftFailure).toBe('storageFailed');

    app.setBpm(140);
    await app.advance(500);
    expect((await app.restart()).editor.getBeat().bpm).toBe(140);
  });

  it('writes again when a write that timed out takes effect after a newer one', async () => {
    const app = await launchLibrary();
    app.storage.injectFaults((_, index) => (index === 0 ? 'delay' : undefined));
    app.setBpm(97);
    await app.advance(500);
    app.setBpm(140);
    await app.advance(10_000);
    app.storage.finishDelayedCalls();
    await setImmediate();
    await app.advance(500);

    expect((await app.restart()).editor.getBeat().bpm).toBe(140);
  });

  it('writes an edit that arrives during a draft write', async () => {
    const app = await launchLibrary();
    app.storage.injectFaults(() => void app.setBpm(140));
    app.setBpm(97);
    await app.advance(500);
    await app.advance(500);

    expect((await app.restart()).editor.getBeat().bpm).toBe(140);
  });
});

describe('the draft of a saved beat', () => {
  it('resumes when that beat is opened after a restart', async () => {
    const app = await (await launchWithEditedBeat()).restart();
    await app.library.openBeat('night-bus');

    expect(app.editor.getBeat().bpm).toBe(97);
    expect((await app.library.readBeat('night-bus')).bpm).toBe(92);
  });

  it('is discarded when another beat is opened', async () => {
    const app = await launchWithEditedBeat();
    await app.library.openBeat('stairwell');
    await app.advance(1000);

    expect((await app.restart()).getState().saveStatus).toBe('new');
  });

  it('is kept when the other beat cannot be read', async () => {
    const app = await launchWithEditedBeat();
    app.storage.injectFaults(() => 'fail');

    expect(await getFailure(app.library.openBeat('stairwell'))).toBe(
      'storageFailed',
    );
    expect(app.editor.getBeat().bpm).toBe(97);
  });

  it('is renamed with the beat, even if the app is killed at once', async () => {
    const app = await launchWithEditedBeat();
    await app.library.renameBeat('night-bus', 'Bus');

    for (const { editor, library } of [app, await app.restart()]) {
      expect(editor.getBeat()).toMatchObject({ name: 'Bus', bpm: 97 });
      expect((await library.readBeat('night-bus')).bpm).toBe(92);
    }
  });

  it('is deleted with the beat, even if the app is killed at once', async () => {
    const app = await launchWithEditedBeat();
    await app.library.deleteBeat('night-bus');

    expect(app.getState().saveStatus).toBe('new');
    expect((await app.restart()).getState().saveStatus).toBe('new');
  });

  it('is kept when another beat is deleted', async () => {
    const app = await launchWithEditedBeat();
    await app.library.deleteBeat('stairwell');

    expect((await app.restart()).editor.getBeat().bpm).toBe(97);
  });

  it('does not hide a newer saved version if the app is killed at once', async () => {
    const app = await launchWithEditedBeat();
    app.setBpm(140);
    await app.library.saveBeat('Night Bus');
    const restarted = await app.restart();
    await restarted.library.openBeat('night-bus');

    expect(restarted.getState().saveStatus).toBe('saved');
    expect(restarted.editor.getBeat().bpm).toBe(140);
  });

  it('becomes a new beat when the saved version is unreadable', async () => {
    const values = (await launchWithEditedBeat()).storage.getValues();
    const app = await launchLibrary({ ...values, 'beat/night-bus': '{"bpm' });
    await app.library.saveBeat('Rescued');

    expect(app.editor.getBeat().bpm).toBe(97);
    expect(app.listNames()).toHaveLength(4);
    expect(app.storage.getValues()['beat/night-bus']).toBe('{"bpm');
  });
});
