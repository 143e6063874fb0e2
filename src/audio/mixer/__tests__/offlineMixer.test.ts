import { measureErrorDb, measurePeak } from '../../../../dev/testing/signal';
import { getTailSeconds } from '../offlineMixer';
import {
  CLICK,
  createConstant,
  createMix,
  createSine,
  FULL_MIX,
  FULL_MIX_HITS,
  openLiveMixer,
  renderOffline,
  SYNTH,
} from './testMixer';

it('renders voices that sum to the whole mix, with every effect on', async () => {
  const options = { kickTimesSeconds: [0.1, 0.6] };
  const whole = await renderOffline(FULL_MIX, FULL_MIX_HITS, 2, options);
  const sum = new Float32Array(whole.left.length);
  for (const hit of FULL_MIX_HITS) {
    const { left } = await renderOffline(FULL_MIX, [hit], 2, options);
    left.forEach((sample, frame) => (sum[frame]! += sample));
  }
  expect(measureErrorDb(sum, whole.left)).toBeLessThan(-90);
});

it('continues a dip that began before the context', async () => {
  const beat = createMix({ synth: { duck: 100 } });
  const hits = [{ sound: SYNTH, samples: createConstant(0.5) }];
  const whole = await renderOffline(beat, hits, 0.4, { kickTimesSeconds: [0] });
  const part = await renderOffline(beat, hits, 0.3, {
    kickTimesSeconds: [-0.1],
  });
  expect(measureErrorDb(part.left, whole.left.subarray(4410))).toBeLessThan(
    -120,
  );
});

it('plays all of 100 dips', async () => {
  const beat = createMix({ synth: { duck: 100 } }, { bpm: 240 });
  const kickTimesSeconds = Array.from(
    { length: 100 },
    (_, index) => 0.01 + index / 8,
  );
  const hits = [{ sound: SYNTH, samples: createConstant(13) }];
  const { left } = await renderOffline(beat, hits, 12.6, { kickTimesSeconds });
  const dipStarts = left.filter(
    (sample, frame) => sample < 0.1 && left[frame - 1]! >= 0.1,
  );
  expect(dipStarts).toHaveLength(100);
});

describe('the tail', () => {
  it('is 0 for a mix without a filter or a send', () => {
    expect(getTailSeconds(createMix({ synth: { pan: 50, duck: 50 } }))).toBe(0);
  });

  it('is 0 for a dry track beside a wet one', () => {
    expect(getTailSeconds(createMix({ synth: { reverb: 50 } }), 'bass')).toBe(
      0,
    );
  });

  it.each([
    ['a high-pass', createMix({ synth: { tone: 1 } }), 0.1],
    ['the room', createMix({ synth: { reverb: 100 } }), 1],
    [
      'the hall',
      createMix({ synth: { reverb: 100 } }, { reverbSize: 'hall' }),
      2.5,
    ],
    [
      'the slowest echo',
      createMix({ synth: { echo: 100 } }, { bpm: 40, echoTicks: 960 }),
      9,
    ],
  ])('covers %s down to −100 dBFS', async (_, beat, expectedSeconds) => {
    const tailSeconds = getTailSeconds(beat);
    const hits = [
      { sound: SYNTH, samples: createSine(200, 0.1) },
      { sound: SYNTH, samples: CLICK, timeSeconds: 0.1 },
    ];
    const { left } = await renderOffline(beat, hits, tailSeconds + 0.5);
    expect(tailSeconds).toBeCloseTo(expectedSeconds, 1);
    expect(measurePeak(left, tailSeconds + 0.1)).toBeLessThan(1e-5);
  });

  it.each([
    ['a low-pass', { tone: -100 }],
    ['the reverb', { reverb: 100 }],
    ['the echo', { echo: 100 }],
  ])(
    'of %s is that of playback, after a voice that ends abruptly',
    async (_, synth) => {
      const beat = createMix({ synth });
      const hit = {
        sound: SYNTH,
        samples: createConstant(0.1),
        timeSeconds: 0.1,
      };
      const live = await openLiveMixer(beat);
      live.play(hit);
      live.advanceTo(3);
      const expected = (await live.render()).left;
      const { left } = await renderOffline(beat, [hit], 3);
      expect(
        measureErrorDb(left.subarray(8820), expected.subarray(8820)),
      ).toBeLessThan(-80);
    },
  );
});

describe('vinyl', () => {
  const beat = createMix({}, { vinyl: 100 });

  it('continues from any frame, across the end of its loop', async () => {
    const whole = await renderOffline(beat, [], 8, {
      vinyl: [0, 352800, false],
    });
    const part = await renderOffline(beat, [], 1, {
      vinyl: [308700, 44100, false],
    });
    expect(measureErrorDb(part.right, whole.right.subarray(308700))).toBe(
      -Infinity,
    );
  });

  it('ends on its last frame', async () => {
    const { left } = await renderOffline(beat, [], 0.1, {
      vinyl: [0, 1000, false],
    });
    expect(left.findLastIndex(sample => sample !== 0)).toBe(999);
  });

  it('fades out after the end of a song', async () => {
    const { left } = await renderOffline(beat, [], 1.5, {
      vinyl: [0, 22050, true],
    });
    expect(measurePeak(left, 0.5, 0.55)).toBeGreaterThan(0.005);
    expect(measurePeak(left, 0.95)).toBeLessThan(0.001);
  });
});
