import { setImmediate } from 'node:timers/promises';

import { createSine } from '../../../dev/testing/testAudioFiles';
import { getPadLabel } from '../../sounds/padLabel';
import {
  openSampler,
  readPadSample,
  recordBuffers,
  restartApp,
  startRecording,
  waitForStatus,
} from './testSampler';

const TONE = [[createSine(1000, 2048)]];

it('asks for the microphone only when a recording starts, and releases it after', async () => {
  const app = await openSampler();
  const { microphone, keepAwake } = app.services;
  expect(microphone.permissionRequestCount).toBe(0);
  await recordBuffers(app, 'kick', TONE);

  expect(microphone).toMatchObject({
    permissionRequestCount: 1,
    listener: undefined,
  });
  expect(keepAwake.isEnabled).toBe(false);
});

it('stops the loop', async () => {
  const app = await openSampler();
  await app.waitUntilIdle();
  app.engine.play();
  await startRecording(app, 'kick', []);

  expect(app.engine.transport.store.getState().status).toBe('stopped');
});

it('reports a refused permission and leaves the loop playing', async () => {
  const app = await openSampler();
  await app.waitUntilIdle();
  app.engine.play();
  app.services.microphone.isPermitted = false;
  await app.sampler.recordSample('kick');

  expect(app.sampler.store.getState()).toEqual({
    status: 'failed',
    failure: { kind: 'permissionDenied' },
  });
  expect(app.engine.transport.store.getState().status).toBe('playing');
});

it('reports a microphone that does not start', async () => {
  const app = await openSampler();
  app.services.microphone.isUnavailable = true;
  await app.sampler.recordSample('kick');

  expect(app.sampler.store.getState()).toMatchObject({
    failure: { kind: 'microphoneFailed' },
  });
});

it('publishes the time and the level', async () => {
  const app = await openSampler();
  await startRecording(app, 'kick', [[new Float32Array(4410).fill(-0.25)]]);

  expect(app.sampler.store.getState()).toMatchObject({
    durationSeconds: 0.1,
    levels: [0.25],
  });
});

it('keeps all 200 frames of a burst that spans two input buffers', async () => {
  const app = await openSampler();
  await recordBuffers(app, 'kick', [
    [new Float32Array(2048)],
    [new Float32Array(2048).fill(0.5, 1948)],
    [new Float32Array(2048).fill(0.5, 0, 100)],
  ]);
  const frames = await readPadSample(app, 'kick');

  expect(frames.filter(frame => frame > 0.89)).toHaveLength(200);
  expect(frames.findIndex(frame => frame > 0.89)).toBe(64);
});

it('stops by itself at 30 s', async () => {
  const app = await openSampler();
  const buffers = Array(5).fill([createSine(1000, 44100 * 7)]);
  await (
    await startRecording(app, 'kick', buffers)
  ).completion;

  expect(await readPadSample(app, 'kick')).toHaveLength(1323000);
});

it.each(['a call', 'leaving the app', 'an unplugged microphone'])(
  'keeps what was recorded before %s',
  async cause => {
    const app = await openSampler();
    const { audioSession, lifecycle, microphone } = app.services;
    const { completion } = await startRecording(app, 'kick', TONE);
    if (cause === 'a call') {
      audioSession.emit('interrupted');
    } else if (cause === 'leaving the app') {
      lifecycle.emit('background');
    } else {
      microphone.listener?.onFailure(new Error('Disconnected'));
    }
    await completion;

    expect(await readPadSample(app, 'kick')).toHaveLength(2048);
  },
);

it.each(['recording', 'working'] as const)(
  'stores a recording without a timer when the app is left while %s',
  async status => {
    const app = await openSampler();
    const { clock, lifecycle } = app.services;
    const { finish } = await startRecording(app, 'kick', TONE);
    // Every unit of work uses up its time slice, and the clock's timers never fire.
    let timeMs = 0;
    jest
      .spyOn(clock, 'getMonotonicTimeMs')
      .mockImplementation(() => (timeMs += 10));
    if (status === 'working') {
      finish();
    }
    await waitForStatus(app, status);
    lifecycle.emit('background');
    await setImmediate();
    const restarted = await restartApp(app.services);

    expect(getPadLabel(restarted.editor.getBeat(), 'kick')).toBe('Take 1');
  },
);

it('leaves the pad and releases the microphone when cancelled', async () => {
  const app = await openSampler();
  const { completion } = await startRecording(app, 'kick', TONE);
  app.sampler.cancel();
  await completion;

  expect(getPadLabel(app.editor.getBeat(), 'kick')).toBe('Kick');
  expect(app.services.microphone.listener).toBeUndefined();
});

it('holds a recording on a full disk until it can be stored', async () => {
  const app = await openSampler();
  app.services.fileSystem.setCapacity(100);
  const { completion, finish } = await startRecording(app, 'kick', TONE);
  finish();
  const { failure, retry } = await waitForStatus(app, 'failed');
  expect(failure).toEqual({ kind: 'storageFull' });
  app.services.fileSystem.setCapacity(1e9);
  retry?.();
  await completion;

  expect(await readPadSample(app, 'kick')).toHaveLength(2048);
});

it('numbers the takes', async () => {
  const app = await openSampler();
  await recordBuffers(app, 'kick', TONE);
  await recordBuffers(app, 'snare', TONE);

  expect(getPadLabel(app.editor.getBeat(), 'snare')).toBe('Take 2');
});

it('has the same samples after a save, an emptied cache and a restart', async () => {
  const app = await openSampler();
  await recordBuffers(app, 'kick', TONE);
  await app.library.saveBeat('Knock');
  const expected = await readPadSample(app, 'kick');
  await app.services.fileSystem.removeDirectory('/cache');
  const restarted = await restartApp(app.services);
  await restarted.library.openBeat(app.editor.getBeat().id);

  expect(await readPadSample(restarted, 'kick')).toEqual(expected);
});
