import { webImplementation } from '../../../../dev/audio/nodeAudio';
import { collectGarbage } from '../../../../dev/engine/nativeAudio';
import { measureErrorDb } from '../../../../dev/testing/signal';
import type { Beat } from '../../../core/beat';
import {
  createMix,
  FULL_MIX,
  FULL_MIX_HITS,
  openLiveMixer,
  renderOffline,
} from './testMixer';

const SECONDS = 3;
const MAX_ERROR_DB = -60;

describe.each<[string, Beat]>([
  ['pan', createMix({ bass: { pan: -40 }, synth: { pan: 100 } })],
  ['a low-pass', createMix({ drums: { tone: -40 }, synth: { tone: -100 } })],
  ['a high-pass', createMix({ drums: { tone: 5 }, synth: { tone: 100 } })],
  ['the room', createMix({ drums: { reverb: 100 }, synth: { reverb: 100 } })],
  [
    'the hall',
    createMix(
      { drums: { reverb: 100 }, synth: { reverb: 100 } },
      { reverbSize: 'hall' },
    ),
  ],
  [
    'the echo',
    createMix({ drums: { echo: 100 }, synth: { echo: 100 } }, { bpm: 97 }),
  ],
  ['duck', createMix({ bass: { duck: 100 }, synth: { duck: 40 } })],
  [
    'vinyl',
    createMix(
      { drums: { volume: 0 }, bass: { volume: 0 }, synth: { volume: 0 } },
      { vinyl: 100 },
    ),
  ],
  ['every effect', { ...FULL_MIX, vinyl: 60 }],
])('with %s', (_, beat) => {
  const vinyl: [number, number, boolean] = [0, SECONDS * 44100, false];

  async function expectSameAsExport(actual: {
    left: Float32Array;
    right: Float32Array;
  }) {
    const expected = await renderOffline(beat, FULL_MIX_HITS, SECONDS, {
      vinyl,
    });
    // The live vinyl fades in over the first 50 ms.
    for (const side of ['left', 'right'] as const) {
      const errorDb = measureErrorDb(
        actual[side].subarray(2205),
        expected[side].subarray(2205),
      );
      expect(errorDb).toBeLessThan(MAX_ERROR_DB);
    }
  }

  it('the phone’s engine plays live what it exports', async () => {
    const live = await openLiveMixer(beat);
    live.changeMix({ startTimeSeconds: 0 });
    FULL_MIX_HITS.forEach(live.play);
    live.advanceTo(SECONDS);
    await expectSameAsExport(await live.render());
  });

  it('Web Audio exports what the phone’s engine exports', async () => {
    const options = { vinyl, implementation: webImplementation };
    await expectSameAsExport(
      await renderOffline(beat, FULL_MIX_HITS, SECONDS, options),
    );
  });
});

it('lets the effects ring out although their finished sources are collected', async () => {
  const renderLeft = async () =>
    (await renderOffline(FULL_MIX, FULL_MIX_HITS, 4)).left;
  const expected = await renderLeft();
  const timer = setInterval(collectGarbage, 1);
  const actual = await renderLeft().finally(() => clearInterval(timer));
  expect(measureErrorDb(actual, expected)).toBeLessThan(-100);
});
