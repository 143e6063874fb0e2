import {
  findOnsetsMs,
  measureLargestJump,
  measurePeak,
} from '../../../../dev/testing/signal';
import type { Beat } from '../../../core/beat';
import {
  CLICK,
  createConstant,
  createMix,
  createSine,
  FULL_MIX,
  KICK,
  openLiveMixer,
  SILENCE,
  SYNTH,
} from './testMixer';

/** A 0.25 sine of 110 Hz changes by at most 0.004 from frame to frame, and a click by far more. */
const MAX_SMOOTH_JUMP = 0.012;

const createSynthMix = (synth = {}, fields: Partial<Beat> = {}) =>
  createMix({ synth }, fields);

/** Holds a note, changes the mix at 1 s and removes the unused nodes at 1.2 s. */
async function renderChange(from: Beat, to: Beat) {
  const live = await openLiveMixer(from);
  // The fade-in keeps the note's own start out of the effects.
  const samples = createSine(110, 4).map(
    (sample, frame) => sample * Math.min(1, frame / 4410),
  );
  live.play({ sound: SYNTH, samples });
  live.advanceTo(1.002);
  live.changeMix({ beat: to });
  live.advanceTo(1.2);
  live.mixer.removeUnusedNodes();
  live.advanceTo(3.8);
  return (await live.render()).left;
}

describe.each<[string, Beat, Beat]>([
  ['a low-pass', createSynthMix(), createSynthMix({ tone: -100 })],
  ['a high-pass', createSynthMix(), createSynthMix({ tone: 100 })],
  [
    'the filter’s type',
    createSynthMix({ tone: -60 }),
    createSynthMix({ tone: 40 }),
  ],
  ['the cutoff', createSynthMix({ tone: 5 }), createSynthMix({ tone: 100 })],
  ['the pan', createSynthMix(), createSynthMix({ pan: 100 })],
  ['the reverb', createSynthMix(), createSynthMix({ reverb: 50 })],
  [
    'the reverb’s size',
    createSynthMix({ reverb: 50 }),
    createSynthMix({ reverb: 50 }, { reverbSize: 'hall' }),
  ],
  ['the echo', createSynthMix(), createSynthMix({ echo: 100 })],
  [
    'the echo’s time',
    createSynthMix({ echo: 100 }),
    createSynthMix({ echo: 100 }, { echoTicks: 480 }),
  ],
  [
    'the tempo of the echo',
    createSynthMix({ echo: 100 }),
    createSynthMix({ echo: 100 }, { bpm: 97 }),
  ],
])('changing %s under a held note', (_, first, second) => {
  it('does not click', async () => {
    expect(
      measureLargestJump(await renderChange(first, second), 0.5, 3.8),
    ).toBeLessThan(MAX_SMOOTH_JUMP);
  });

  it('does not click when it is changed back', async () => {
    expect(
      measureLargestJump(await renderChange(second, first), 0.5, 3.8),
    ).toBeLessThan(MAX_SMOOTH_JUMP);
  });
});

it('filters a held note within 50 ms', async () => {
  const left = await renderChange(
    createSynthMix(),
    createSynthMix({ tone: 100 }),
  );
  expect(measurePeak(left, 1.05, 1.1)).toBeLessThan(0.001);
});

it('runs no node for effects that have returned to zero', async () => {
  const live = await openLiveMixer(createMix());
  const dryNodeCount = live.countRunningNodes();
  live.changeMix({ beat: { ...FULL_MIX, vinyl: 50 }, startTimeSeconds: 0 });
  expect(live.countRunningNodes()).toBeGreaterThan(dryNodeCount + 80);
  live.advanceTo(0.1);
  live.changeMix({ beat: createMix() });
  live.advanceTo(0.3);
  live.mixer.removeUnusedNodes();
  expect(live.countRunningNodes()).toBe(dryNodeCount);
});

describe('an echo that is turned off', () => {
  async function turnEchoOff() {
    const live = await openLiveMixer(createSynthMix({ echo: 100 }));
    live.play({ sound: SYNTH, samples: CLICK, timeSeconds: 0.1 });
    live.advanceTo(0.2);
    live.changeMix({ beat: createSynthMix() });
    live.advanceTo(0.4);
    live.mixer.removeUnusedNodes();
    return live;
  }

  it('rings out', async () => {
    const live = await turnEchoOff();
    live.advanceTo(3);
    expect(findOnsetsMs((await live.render()).left)).toEqual([
      100, 475, 850, 1225, 1600, 1975, 2350,
    ]);
  });

  it('can be turned on again while it rings', async () => {
    const live = await turnEchoOff();
    live.advanceTo(0.6);
    live.changeMix({ beat: createSynthMix({ echo: 100 }) });
    live.advanceTo(3);
    live.play({ sound: SYNTH, samples: CLICK });
    live.advanceTo(3.9);
    expect(findOnsetsMs((await live.render()).left).slice(-3)).toEqual([
      3000, 3375, 3750,
    ]);
  });
});

describe('cutting the tails', () => {
  async function renderCut() {
    const live = await openLiveMixer(
      createSynthMix({ echo: 100, reverb: 100 }, { reverbSize: 'hall' }),
    );
    live.play({ sound: SYNTH, samples: createSine(440, 0.1) });
    live.advanceTo(0.2);
    live.mixer.cutTails();
    live.advanceTo(0.5);
    live.changeMix({});
    live.play({ sound: SYNTH, samples: createSine(440, 0.1), timeSeconds: 1 });
    live.advanceTo(1.5);
    return (await live.render()).left;
  }

  it('silences them within 40 ms', async () => {
    expect(measurePeak(await renderCut(), 0.24, 0.99)).toBeLessThan(1e-4);
  });

  it('lets the next mix update bring the effects back', async () => {
    expect(measurePeak(await renderCut(), 1.15, 1.3)).toBeGreaterThan(0.01);
  });
});

describe('a waiting kick', () => {
  async function renderKick(
    duck: number,
    change: (
      live: Awaited<ReturnType<typeof openLiveMixer>>,
      cancelDip: () => void,
    ) => void,
  ) {
    const live = await openLiveMixer(createSynthMix({ duck }));
    live.play({ sound: SYNTH, samples: createConstant(1) });
    const { cancelDip } = live.play({
      sound: KICK,
      samples: SILENCE,
      timeSeconds: 0.5,
    });
    live.advanceTo(0.2);
    change(live, cancelDip!);
    live.advanceTo(0.6);
    return measurePeak((await live.render()).left, 0.51, 0.53);
  }

  it('does not dip once it is cancelled', async () => {
    expect(await renderKick(100, (_, cancelDip) => cancelDip())).toBeCloseTo(
      0.25,
      3,
    );
  });

  it('dips a track whose duck is turned on before it', async () => {
    const beat = createSynthMix({ duck: 100 });
    expect(await renderKick(0, live => live.changeMix({ beat }))).toBeCloseTo(
      0.063,
      3,
    );
  });

  it('does not dip a soloed track', async () => {
    expect(
      await renderKick(100, live =>
        live.changeMix({ soloedTracks: ['synth'] }),
      ),
    ).toBeCloseTo(0.25, 3);
  });
});
