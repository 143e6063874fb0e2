import { createTestBeat } from '../../../dev/testing/testBeats';
import { summarizeBeat } from '../beatSummary';

it('sets one bit for each kick, snare and other drum, and omits ghost steps', () => {
  const beat = createTestBeat([
    { index: 0, voice: 'kick' },
    { index: 1, voice: 'kickAlt' },
    { index: 2, voice: 'clap' },
    { index: 3, voice: 'ride' },
    { index: 4, voice: 'snare', ghost: true },
  ]);
  expect(summarizeBeat(beat)).toEqual({
    stepCount: 16,
    kickMask: 0b0011,
    snareMask: 0b0100,
    hatMask: 0b1000,
    noteMask: 0,
  });
});

it('wraps a note that is held across the loop end', () => {
  const beat = createTestBeat([{ index: 15, voice: '36', lengthInSteps: 3 }]);
  expect(summarizeBeat(beat).noteMask).toBe(0x8003);
});

it('stores step 31 as an unsigned mask', () => {
  const beat = createTestBeat([{ index: 31, voice: 'kick' }], { bars: 2 });
  expect(summarizeBeat(beat).kickMask).toBe(0x80000000);
});
