import { measureLargestJump, measurePeak } from '../../../dev/testing/signal';
import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';

const SNARE = { trackKind: 'drums', voice: 'snare' };
const LOW_TOM = { trackKind: 'drums', voice: 'tomLow' };

const getOutputStatus = app => app.engine.outputStore.getState().status;
const getTransportStatus = app => app.engine.transport.store.getState().status;
const neverSettle = () => new Promise(() => {});

/** Records each live context, after `prepareContext` has changed it. */
async function openEditor({ beat, prepareContext = () => {} } = {}) {
  const services = createTestServices();
  const { createContext } = services.audio;
  const contexts = [];
  services.audio.createContext = () => {
    contexts.push(createContext());
    prepareContext(contexts.at(-1), contexts.length - 1);
    return contexts.at(-1);
  };
  return { ...(await openTestEditor({ beat, services })), contexts };
}

async function interruptAndWait(app) {
  app.engine.interrupt();
  app.clock.advance(500);
  await app.waitUntilIdle();
}

describe('when the stream starts after resume() has resolved', () => {
  it('plays after the background', async () => {
    const app = await openEditor();
    await interruptAndWait(app);
    app.engine.play();
    await app.waitUntilIdle();
    app.clock.advance(100);
    expect(getTransportStatus(app)).toBe('playing');
  });

  it('writes the mix before the first hit', async () => {
    const app = await openEditor({
      beat: createTestBeat([], { masterVolume: 0 }),
    });
    app.engine.playNote(SNARE, 100);
    app.clock.advance(100);
    expect(app.listVoices()).toHaveLength(1);
    expect(measurePeak((await app.render()).left)).toBe(0);
  });

  it('plays when Play follows an interruption during the start', async () => {
    const app = await openEditor({ beat: createTestBeat(fillRow('ride')) });
    await interruptAndWait(app);
    app.engine.play();
    await app.services.output.waitForPendingCalls();
    app.services.audioSession.emit('interrupted');
    app.engine.play();
    await app.waitUntilIdle();
    app.advanceTo(300);
    await app.waitUntilIdle();
    app.advanceTo(600);
    expect(app.listStartTimesMs()).toEqual([0, 125, 250, 375, 500]);
  });

  it('stays suspended after an interruption during the start', async () => {
    const app = await openEditor();
    await interruptAndWait(app);
    app.engine.play();
    await app.services.output.waitForPendingCalls();
    await interruptAndWait(app);
    expect(app.contexts[0].state).toBe('suspended');
  });
});

it('ends a key that was released while the system had stopped the context', async () => {
  const app = await openEditor();
  const note = app.engine.playNote({ trackKind: 'bass', midiNote: 36 }, 100);
  app.advanceTo(300);
  await app.contexts[0].suspend();
  note.release();
  app.engine.playNote(SNARE, 100);
  await app.waitUntilIdle();
  expect(app.listVoices(/finger/)[0].stopTimeMs).toBeLessThan(400);
});

describe('when the stream has died', () => {
  it('plays the next touch on a new context', async () => {
    const app = await openEditor();
    app.services.output.failStream();
    app.engine.playNote(SNARE, 100);
    await app.waitUntilIdle();
    expect(app.contexts.map(({ state }) => state)).toEqual([
      'closed',
      'running',
    ]);
    expect(app.listVoices(/snare/)).toHaveLength(1);
  });

  it('ends the playback on the old context at the next touch', async () => {
    const app = await openEditor({ beat: createTestBeat(fillRow('ride')) });
    app.engine.play();
    app.advanceTo(300);
    app.services.output.failStream();
    app.engine.playNote(SNARE, 100);
    expect(getTransportStatus(app)).toBe('stopped');
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('No device')), /No device/],
  ['never settles', neverSettle, /timed out after 5000 ms/],
  ['resolves and the stream never starts', async () => {}, /timed out/],
])('when resume() %s', (_, resume, expectedCause) => {
  const openWithBrokenContext = () =>
    openEditor({
      prepareContext(context, index) {
        context.resume = index === 0 ? resume : context.resume;
      },
    });

  it('fails and reports the cause', async () => {
    const app = await openWithBrokenContext();
    expect(getOutputStatus(app)).toBe('failed');
    expect(String(app.services.reportedErrors[0].cause)).toMatch(expectedCause);
  });

  it('runs on a new context after Try again', async () => {
    const app = await openWithBrokenContext();
    app.engine.retry();
    await app.waitUntilIdle();
    expect(getOutputStatus(app)).toBe('running');
  });
});

it('resumes although suspend() never settled', async () => {
  const app = await openEditor();
  app.contexts[0].suspend = neverSettle;
  await interruptAndWait(app);
  app.engine.play();
  await app.waitUntilIdle();
  expect(getTransportStatus(app)).toBe('playing');
});

describe('going to the background during a hit', () => {
  async function interruptHit() {
    const app = await openEditor();
    app.engine.playNote(LOW_TOM, 127);
    app.clock.advance(50);
    app.engine.interrupt();
    await app.waitUntilIdle();
    return app;
  }

  it('fades out before the context is suspended', async () => {
    const app = await interruptHit();
    app.clock.advance(500);
    const { left } = await app.render();
    const outputThenSilence = Float32Array.from([...left, 0]);
    expect(measureLargestJump(outputThenSilence, 0.049, 1)).toBeLessThan(
      1.5 * measureLargestJump(left, 0.03, 0.049),
    );
    expect(measurePeak(left.subarray(-1))).toBe(0);
  });

  it('suspends the context although Android has paused the timers', async () => {
    const app = await interruptHit();
    const [context] = app.contexts;
    const { suspend } = context;
    const suspension = new Promise(resolve => {
      context.suspend = () => suspend().then(resolve);
    });
    app.clock.stall(100);
    await suspension;
    expect(context.state).toBe('suspended');
  });
});

it('fails the sounds when a decode never settles', async () => {
  const app = await openEditor();
  app.engine.closeEditor();
  app.services.audio.decodeSample = neverSettle;
  app.engine.openEditor();
  app.clock.advance(15000);
  await app.services.output.waitForPendingCalls();
  expect(app.engine.soundStore.getState().status).toBe('failed');
});

it('starts the haptic engine when the editor opens', async () => {
  const app = await openEditor();
  expect(app.services.haptics.isPrepared).toBe(true);
});
