import { findOnsetsMs, measurePeak } from '../../../../dev/testing/signal';
import { setPadSound } from '../../../core/edits/padSounds';
import { updateVoiceMix } from '../../../core/edits/trackEdits';
import {
  CLICK,
  createConstant,
  createMix,
  createSine,
  KICK,
  renderLive,
  renderOffline,
  SILENCE,
  SNARE,
  SYNTH,
} from './testMixer';

describe.each([
  ['live', renderLive],
  ['offline', renderOffline],
])('the %s mixer', (_, render) => {
  describe('pan', () => {
    const samples = createConstant(0.05);

    it.each([
      [0, 0.177, 0.177],
      [100, 0, 0.25],
    ])(
      'plays a 0.25 drum hit panned to %d at %d and %d',
      async (pan, ...expected) => {
        const beat = updateVoiceMix(createMix(), 'snare', { pan });
        const { left, right } = await render(
          beat,
          [{ sound: SNARE, samples }],
          0.1,
        );
        expect([measurePeak(left), measurePeak(right)]).toEqual(
          expected.map(peak => expect.closeTo(peak, 3)),
        );
      },
    );

    it.each([
      [0, 0.25, 0.25],
      [50, 0.135, 0.327],
      [-100, 0.354, 0],
    ])(
      'keeps the power of a 0.25 note panned to %d',
      async (pan, ...expected) => {
        const beat = createMix({ synth: { pan } });
        const { left, right } = await render(
          beat,
          [{ sound: SYNTH, samples }],
          0.1,
        );
        expect([measurePeak(left), measurePeak(right)]).toEqual(
          expected.map(peak => expect.closeTo(peak, 3)),
        );
      },
    );
  });

  it('makes a drum at volume 150 louder than its default by 2.25', async () => {
    const beat = updateVoiceMix(createMix(), 'snare', { volume: 150 });
    const { left } = await render(
      beat,
      [{ sound: SNARE, samples: createConstant(0.05) }],
      0.1,
    );
    expect(measurePeak(left)).toBeCloseTo(0.398, 3);
  });

  it.each([
    [-100, 60, 0.25],
    [-100, 250, 0.177],
    [-100, 2500, 0.002],
    [-50, 2000, 0.177],
    [50, 300, 0.177],
    [100, 300, 0.002],
    [100, 3000, 0.177],
  ])(
    'at tone %d, passes a 0.25 sine of %d Hz at %d',
    async (tone, frequencyHz, expected) => {
      const hit = { sound: SYNTH, samples: createSine(frequencyHz, 0.3) };
      const { left } = await render(createMix({ synth: { tone } }), [hit], 0.3);
      expect(measurePeak(left, 0.1, 0.25)).toBeCloseTo(expected, 2);
    },
  );

  describe('echo', () => {
    it.each([
      [480, [0, 250, 500, 750, 1000, 1250, 1500]],
      [720, [0, 375, 750, 1125, 1500, 1875, 2250]],
      [960, [0, 500, 1000, 1500, 2000, 2500, 3000]],
    ] as const)(
      'repeats six times, %d ticks apart',
      async (echoTicks, expected) => {
        const beat = createMix({ synth: { echo: 100 } }, { echoTicks });
        const { left } = await render(
          beat,
          [{ sound: SYNTH, samples: CLICK }],
          4,
        );
        expect(findOnsetsMs(left)).toEqual(expected);
      },
    );

    async function listRepeatPeaks(frequencyHz: number) {
      const beat = createMix({ synth: { echo: 100 } }, { echoTicks: 480 });
      const hit = { sound: SYNTH, samples: createSine(frequencyHz, 0.1) };
      const { left } = await render(beat, [hit], 1);
      return [0.25, 0.5, 0.75].map(time =>
        measurePeak(left, time + 0.02, time + 0.08),
      );
    }

    it('halves a low note at each repeat', async () => {
      expect(await listRepeatPeaks(200)).toEqual(
        [0.125, 0.0625, 0.031].map(peak => expect.closeTo(peak, 3)),
      );
    });

    it('takes 3 dB more off 4.5 kHz at each repeat', async () => {
      expect(await listRepeatPeaks(4500)).toEqual(
        [0.088, 0.031, 0.011].map(peak => expect.closeTo(peak, 3)),
      );
    });
  });

  describe('the sends', () => {
    const wetDrums = createMix({ drums: { reverb: 100, echo: 100 } });

    it.each([
      ['a snare', wetDrums, SNARE, true],
      ['a kick', wetDrums, KICK, false],
      [
        'a kick on the snare’s pad',
        setPadSound(wetDrums, 'snare', {
          kind: 'kit',
          kitId: 'trap',
          voice: 'kick',
        }),
        SNARE,
        false,
      ],
      [
        'a muted track',
        createMix({ synth: { reverb: 100, echo: 100, muted: true } }),
        SYNTH,
        false,
      ],
    ])('take or leave out %s', async (__, beat, sound, isSent) => {
      const { left } = await render(beat, [{ sound, samples: CLICK }], 0.5);
      expect(measurePeak(left, 0.005) > 1e-6).toBe(isSent);
    });

    it('follow the fader', async () => {
      const beat = createMix({ synth: { echo: 100, volume: 50 } });
      const hit = { sound: SYNTH, samples: createSine(200, 0.1) };
      const { left } = await render(beat, [hit], 0.5);
      expect(measurePeak(left, 0.4, 0.45)).toBeCloseTo(0.031, 3);
    });
  });

  describe('duck', () => {
    async function renderDips(
      beat: ReturnType<typeof createMix>,
      kickTimesSeconds: number[],
    ) {
      const kicks = kickTimesSeconds.map(timeSeconds => ({
        sound: KICK,
        samples: SILENCE,
        timeSeconds,
      }));
      const note = { sound: SYNTH, samples: createConstant(1) };
      return (await render(beat, [note, ...kicks], 1)).left;
    }

    it.each([
      [100, 0.063],
      [50, 0.125],
    ])(
      'at %d, dips a 0.25 note to %d within 6 ms of a kick',
      async (duck, expected) => {
        const left = await renderDips(createMix({ synth: { duck } }), [0.1]);
        expect(measurePeak(left, 0.106, 0.13)).toBeCloseTo(expected, 3);
      },
    );

    it('has recovered an eighth note after the kick', async () => {
      const left = await renderDips(createMix({ synth: { duck: 100 } }), [0.1]);
      expect(measurePeak(left, 0.35, 0.351)).toBeCloseTo(0.25, 4);
    });

    it('dips no more than 12 dB under a roll of kicks', async () => {
      const left = await renderDips(
        createMix({ synth: { duck: 100 } }),
        [0.1, 0.13, 0.16, 0.19],
      );
      expect(Math.min(...left.subarray(0, 22050))).toBeCloseTo(0.063, 3);
    });

    it.each([
      [
        'the drums are muted',
        createMix({ synth: { duck: 100 }, drums: { muted: true } }),
      ],
      [
        'the kick is at volume 0',
        updateVoiceMix(createMix({ synth: { duck: 100 } }), 'kick', {
          volume: 0,
        }),
      ],
    ])('does not dip when %s', async (__, beat) => {
      const left = await renderDips(beat, [0.1]);
      expect(measurePeak(left, 0.11, 0.13)).toBeCloseTo(0.25, 4);
    });
  });
});
