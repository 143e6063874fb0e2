import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import {
  createTestSample,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import type { KeyValueStorage } from '../../storage/keyValueStorage';
import { getFailure, launchWithBeats, type TestLibrary } from './testLibrary';

const SAMPLE = createTestSample(200);

let app: TestLibrary;
beforeEach(async () => {
  app = await launchWithBeats(FREE_SAMPLE_BEATS);
  await app.library.openBeat('night-bus');
  await app.advance(500);
});

/** Runs `operation` until its call of `method` has timed out. */
async function runUntilTimeout(
  method: keyof KeyValueStorage,
  operation: () => Promise<unknown>,
): Promise<void> {
  app.storage.injectFaults(call =>
    call.method === method ? 'delay' : undefined,
  );
  const failure = getFailure(operation());
  await app.advance(0);
  app.storage.clearFaults();
  await app.advance(10_000);
  expect(await failure).toBe('storageFailed');
}

async function finishLateWrite(): Promise<void> {
  await app.advance(500);
  app.storage.finishDelayedCalls();
  await app.advance(0);
  await app.advance(500);
}

describe('a save that takes effect after its timeout', () => {
  const runSlowSave = (name = 'Night Bus') =>
    runUntilTimeout('setMany', () => app.library.saveBeat(name));

  it('does not replace a later save', async () => {
    app.setBpm(97);
    await runSlowSave();
    app.setBpm(140);
    await app.library.saveBeat('Night Bus');
    await finishLateWrite();
    const { library } = await app.restart();

    expect((await library.readBeat('night-bus')).bpm).toBe(140);
  });

  it('does not replace the index row of a later save of another beat', async () => {
    await runSlowSave();
    await app.library.renameBeat('stairwell', 'Stairs');
    await finishLateWrite();

    expect((await app.restart()).listNames()).toContain('Stairs');
  });

  it('does not bring back a beat that was deleted since', async () => {
    await runSlowSave();
    await app.library.deleteBeat('night-bus');
    await finishLateWrite();

    expect((await app.restart()).listNames()).not.toContain('Night Bus');
  });

  it('is listed', async () => {
    await runSlowSave('Late Bus');
    await finishLateWrite();

    expect(app.listNames()).toContain('Late Bus');
  });

  it('keeps its sample in use after the next index write', async () => {
    app.editor.apply(beat => setKickSample(beat, SAMPLE));
    await runSlowSave();
    await finishLateWrite();
    app.library.startNewBeat();
    await app.library.renameBeat('stairwell', 'Stairs');
    await app.advance(500);
    const { library } = await app.restart();

    expect(await library.listUsedSampleIds()).toContain(SAMPLE.id);
  });
});

describe('a deletion that takes effect after its timeout', () => {
  const runSlowDeletion = () =>
    runUntilTimeout('removeMany', () => app.library.deleteBeat('night-bus'));

  it('does not remove a later save', async () => {
    await runSlowDeletion();
    app.setBpm(140);
    await app.library.saveBeat('Night Bus');
    await finishLateWrite();
    const { library } = await app.restart();

    expect((await library.readBeat('night-bus')).bpm).toBe(140);
  });

  it('removes the beat from the list', async () => {
    await runSlowDeletion();
    await finishLateWrite();

    expect(app.listNames()).toEqual(['Kitchen Disco', 'Stairwell']);
  });
});
