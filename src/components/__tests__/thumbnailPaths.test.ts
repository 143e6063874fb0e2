import { createStepMask } from '../../core/beatSummary';
import { createKickPath, createNotePath } from '../thumbnailPaths';

it('draws four kicks on the beats as a diamond', () => {
  expect(createKickPath(createStepMask([0, 4, 8, 12]))).toBe(
    'M0 -20L20 0L0 20L-20 0Z',
  );
});

it('closes kicks within one half of the loop through the center', () => {
  expect(createKickPath(createStepMask([0, 2, 4]))).toBe(
    'M0 -20L14.14 -14.14L20 0L0 0Z',
  );
});

it('draws one kick as a clock hand that points at it', () => {
  expect(createKickPath(createStepMask([4]))).toContain('M0 -4.5L20 0L0 4.5Z');
});

it('draws one arc for each run of held steps', () => {
  expect(createNotePath(createStepMask([0, 1, 2, 8])).match(/M/g)).toHaveLength(
    2,
  );
});

it('draws eight kicks as a star rather than a disc', () => {
  const path = createKickPath(createStepMask([0, 2, 4, 6, 8, 10, 12, 14]));

  expect(path).toMatch(/^M0 -20L3.83 -9.24L14.14 -14.14L/);
});
