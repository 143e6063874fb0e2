import { nativeImplementation } from '../nativeAudio';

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
