import { setImmediate, setTimeout } from 'node:timers/promises';

import { testOfflineAudio } from '../testImplementation';

function blockThread(durationMs: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

it('resolves no render before a pending setImmediate', async () => {
  // After a timer, Node delivers other threads' results before immediates.
  await setTimeout();
  const rendering = testOfflineAudio.createOfflineContext(128).startRendering();
  const immediate = setImmediate('immediate');
  blockThread(100);
  const render = rendering.then(() => 'render');
  expect(await Promise.race([render, immediate])).toBe('immediate');
  await render;
});
