import { setImmediate } from 'node:timers/promises';

import { collectGarbage, nativeImplementation } from '../nativeAudio';

it('shares a buffer with a source instead of copying it', async () => {
  const context = nativeImplementation.createOfflineContext(128);
  const buffer = nativeImplementation.createBuffer(128);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  source.start();
  buffer.getChannelData(0).fill(0.5);
  expect((await context.startRendering()).getChannelData(0)[64]).toBe(0.5);
});

it('frees the result of an offline context that is still referenced', async () => {
  const context = nativeImplementation.createOfflineContext(128);
  const result = await context
    .startRendering()
    .then(({ buffer }) => new WeakRef(buffer));
  // The render thread releases its promise shortly after resolving it.
  for (let attempt = 0; attempt < 20 && result.deref(); attempt += 1) {
    await setImmediate();
    collectGarbage();
  }
  expect(result.deref()).toBeUndefined();
  expect(context.currentTime).toBeGreaterThan(0);
});
