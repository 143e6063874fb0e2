import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';
import { setTrackMuted } from '../../core/trackEdits';

const SNARE = { trackKind: 'drums', voice: 'snare' };

const getStatus = studio => studio.engine.transport.store.getState().status;

async function startPlayback() {
  const studio = await openTestEditor({
    beat: createTestBeat(fillRow('ride')),
  });
  studio.engine.play();
  studio.advanceTo(300);
  return studio;
}

async function interruptPlayback() {
  const studio = await startPlayback();
  studio.services.audioSession.emit('interrupted');
  await studio.waitUntilIdle();
  return studio;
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
  const studio = await startPlayback();
  causeStop(studio);
  expect(getStatus(studio)).toBe('stopped');
});

it('keeps playing when headphones are connected', async () => {
  const studio = await startPlayback();
  studio.services.audioSession.setRoute('wired');
  expect(getStatus(studio)).toBe('playing');
});

it('keeps the screen awake only during playback', async () => {
  const { services, engine } = await startPlayback();
  expect(services.keepAwake.isEnabled).toBe(true);
  engine.stop();
  expect(services.keepAwake.isEnabled).toBe(false);
});

it('estimates a longer latency on a wireless route', async () => {
  const studio = await openTestEditor();
  studio.services.audioSession.setRoute('wireless');
  await studio.waitUntilIdle();
  expect(studio.engine.getLatencyMs()).toBe(180);
});

describe('after an interruption', () => {
  it('does not resume in the foreground', async () => {
    const studio = await interruptPlayback();
    studio.services.lifecycle.emit('foreground');
    await studio.waitUntilIdle();
    expect(studio.engine.outputStore.getState().status).toBe('suspended');
  });

  it('takes audio focus again and plays the next touch', async () => {
    const studio = await interruptPlayback();
    studio.engine.playNote(SNARE, 100);
    await studio.waitUntilIdle();
    expect(studio.services.audioSession.activationCount).toBe(2);
    expect(studio.listVoices(/snare/)).toHaveLength(1);
  });

  it('applies a mute that was set meanwhile before anything sounds', async () => {
    const studio = await interruptPlayback();
    studio.editor.apply(beat => setTrackMuted(beat, 'drums', true));
    studio.engine.playNote(SNARE, 100);
    await studio.waitUntilIdle();
    studio.advanceTo(600);
    expect(measurePeak((await studio.render()).left, 0.301)).toBe(0);
  });

  it('does not start a key that was released while the context resumed', async () => {
    const studio = await interruptPlayback();
    studio.engine.playNote({ trackKind: 'bass', voice: '36' }, 100).release();
    await studio.waitUntilIdle();
    expect(studio.listVoices(/finger/)).toEqual([]);
  });
});

it('suspends the context soon after the editor closes', async () => {
  const studio = await startPlayback();
  studio.engine.closeEditor();
  studio.clock.advance(2000);
  expect(studio.engine.outputStore.getState().status).toBe('suspended');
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
    const studio = await openWithFailingContext();
    studio.engine.retry();
    await studio.waitUntilIdle();
    expect(studio.engine.outputStore.getState().status).toBe('running');
  });
});
