import { createStepMask } from '../../core/beatSummary';
import { createKickPath, createNotePath } from '../thumbnailPaths';

function createSummary(kickIndexes: number[], noteIndexes: number[] = []) {
  return {
    stepCount: 16,
    kickMask: createStepMask(kickIndexes),
    snareMask: 0,
    hatMask: 0,
    noteMask: createStepMask(noteIndexes),
  } as const;
}

it('draws four kicks on the beats as a diamond', () => {
  expect(createKickPath(createSummary([0, 4, 8, 12]))).toBe(
    'M0 -20L20 0L0 20L-20 0Z',
  );
});

it('closes kicks within one half of the loop through the center', () => {
  expect(createKickPath(createSummary([0, 2, 4]))).toBe(
    'M0 -20L14.14 -14.14L20 0L0 0Z',
  );
});

it('draws one kick as a clock hand that points at it', () => {
  expect(createKickPath(createSummary([4]))).toContain('M0 -4.5L20 0L0 4.5Z');
});

it('draws one arc for each run of held steps', () => {
  expect(
    createNotePath(createSummary([], [0, 1, 2, 8])).match(/M/g),
  ).toHaveLength(2);
});
