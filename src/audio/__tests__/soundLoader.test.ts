import { setImmediate } from 'node:timers/promises';

import { createSampleCache } from '../sampleCache';
import { createSoundLoader } from '../soundLoader';

const BUFFER = { length: 1, duration: 1, getChannelData: jest.fn() };

async function loadWithPendingBass() {
  let resolveBass = () => {};
  const bassDecoding = new Promise<void>(resolve => (resolveBass = resolve));
  const loader = createSoundLoader(
    createSampleCache({
      async decodeSample(sampleFile) {
        if (sampleFile.startsWith('finger/')) {
          await bassDecoding;
        }
        return BUFFER;
      },
    }),
  );
  loader.select({
    kitId: 'core',
    padSounds: undefined,
    presetIds: { bass: 'finger' },
  });
  await setImmediate();

  function describeState() {
    const { status, bank } = loader.store.getState();
    const files = [...(bank?.samples.keys() ?? [])];
    return [status, ...new Set(files.map(file => file.split('/')[0]))];
  }
  return { resolveBass, describeState };
}

it('offers the kit while an instrument is still decoding', async () => {
  const { describeState } = await loadWithPendingBass();
  expect(describeState()).toEqual(['loading', 'core']);
});

it('adds the instrument once it has decoded', async () => {
  const { resolveBass, describeState } = await loadWithPendingBass();
  resolveBass();
  await setImmediate();
  expect(describeState()).toEqual(['ready', 'core', 'finger']);
});
