import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';
import { setTrackMuted } from '../../core/edits/trackEdits';

const SNARE = { trackKind: 'drums', voice: 'snare' };

const getStatus = app => app.engine.transport.store.getState().status;

async function startPlayback() {
  const app = await openTestEditor({
    beat: createTestBeat(fillRow('ride')),
  });
  app.engine.play();
  app.advanceTo(300);
  return app;
}

async function interruptPlayback() {
  const app = await startPlayback();
  app.services.audioSession.emit('interrupted');
  await app.waitUntilIdle();
  return app;
}

it.each([
  [
    'an interruption',
    ({ services }) => services.audioSession.emit('interrupted'),
  ],
  [
    'unplugged headphones',
    ({ services }) => services.audioSession.emit('outputDisconnected'),
  ],
  [
    'going to the background',
    ({ services }) => services.lifecycle.emit('background'),
  ],
  ['leaving the editor', ({ engine }) => engine.closeEditor()],
])('stops playback on %s', async (_, causeStop) => {
  const app = await startPlayback();
  causeStop(app);
  expect(getStatus(app)).toBe('stopped');
});

it('keeps playing when headphones are connected', async () => {
  const app = await startPlayback();
  app.services.audioSession.setRoute('wired');
  expect(getStatus(app)).toBe('playing');
});

it('keeps the screen awake only during playback', async () => {
  const { services, engine } = await startPlayback();
  expect(services.keepAwake.isEnabled).toBe(true);
  engine.stop();
  expect(services.keepAwake.isEnabled).toBe(false);
});

it('estimates a longer latency on a wireless route', async () => {
  const app = await openTestEditor();
  app.services.audioSession.setRoute('wireless');
  await app.waitUntilIdle();
  expect(app.engine.getLatencyMs()).toBe(180);
});

describe('after an interruption', () => {
  it('does not resume in the foreground', async () => {
    const app = await interruptPlayback();
    app.services.lifecycle.emit('foreground');
    await app.waitUntilIdle();
    expect(app.engine.outputStore.getState().status).toBe('suspended');
  });

  it('takes audio focus again and plays the next touch', async () => {
    const app = await interruptPlayback();
    app.engine.playNote(SNARE, 100);
    await app.waitUntilIdle();
    expect(app.services.audioSession.activationCount).toBe(2);
    expect(app.listVoices(/snare/)).toHaveLength(1);
  });

  it('applies a mute that was set meanwhile before anything sounds', async () => {
    const app = await interruptPlayback();
    app.editor.apply(beat => setTrackMuted(beat, 'drums', true));
    app.engine.playNote(SNARE, 100);
    await app.waitUntilIdle();
    app.advanceTo(600);
    expect(measurePeak((await app.render()).left, 0.301)).toBe(0);
  });

  it('does not start a key that was released while the context resumed', async () => {
    const app = await interruptPlayback();
    app.engine.playNote({ trackKind: 'bass', voice: '36' }, 100).release();
    await app.waitUntilIdle();
    expect(app.listVoices(/finger/)).toEqual([]);
  });
});

it('suspends the context soon after the editor closes', async () => {
  const app = await startPlayback();
  app.engine.closeEditor();
  app.clock.advance(2000);
  expect(app.engine.outputStore.getState().status).toBe('suspended');
});

describe('when the context fails to start', () => {
  function openWithFailingContext() {
    const services = createTestServices();
    jest.spyOn(services.audio, 'createContext').mockImplementationOnce(() => {
      throw new Error('No audio device');
    });
    return openTestEditor({ services });
  }

  it('reports the failure', async () => {
    const { engine } = await openWithFailingContext();
    expect(engine.outputStore.getState().status).toBe('failed');
  });

  it('runs after a retry', async () => {
    const app = await openWithFailingContext();
    app.engine.retry();
    await app.waitUntilIdle();
    expect(app.engine.outputStore.getState().status).toBe('running');
  });
});
