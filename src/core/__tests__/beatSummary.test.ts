import { addTestSection, createTestBeat } from '../../../dev/testing/testBeats';
import { summarizeBeat, summarizeSection } from '../beatSummary';

it('sets one bit for each kick, snare and other drum, and omits ghost steps', () => {
  const beat = createTestBeat([
    { index: 0, voice: 'kick' },
    { index: 1, voice: 'kickAlt' },
    { index: 2, voice: 'clap' },
    { index: 3, voice: 'ride' },
    { index: 4, voice: 'snare', ghost: true },
  ]);
  expect(summarizeBeat(beat)).toEqual({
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

it('shows only the first bar that has notes', () => {
  const beat = createTestBeat(
    [
      { index: 34, voice: 'kick' },
      { index: 47, voice: '36', lengthInSteps: 3 },
      { index: 52, voice: 'kick' },
    ],
    { bars: 8 },
  );
  expect(summarizeBeat(beat)).toMatchObject({
    kickMask: 0b100,
    noteMask: 0x8000,
  });
});

it('shows a triplet on the step in which it starts', () => {
  const beat = createTestBeat([{ tick: 640, voice: 'kick' }]);
  expect(summarizeBeat(beat).kickMask).toBe(0b100);
});

it('shows the first section that has notes, or the given one', () => {
  const beat = addTestSection(createTestBeat(), 'B', [
    { index: 1, voice: 'kick' },
  ]);
  expect(summarizeBeat(beat).kickMask).toBe(0b10);
  expect(summarizeSection(beat.sections[0]).kickMask).toBe(0);
});
