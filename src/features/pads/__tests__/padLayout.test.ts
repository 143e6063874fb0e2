import { PAD_VOICES } from '../../../core/soundIds';
import { getPadHit } from '../padLayout';

/** Pads of 80 × 100 with gaps of 6. */
const GRID_SIZE = { width: 338, height: 418 };

function getVoiceAt(x: number, y: number) {
  return PAD_VOICES[getPadHit(GRID_SIZE, x, y).padIndex];
}

it('puts the low tom, crash, kick and closed hat in the four corners', () => {
  expect([
    getVoiceAt(1, 1),
    getVoiceAt(337, 1),
    getVoiceAt(1, 417),
    getVoiceAt(337, 417),
  ]).toEqual(['tomLow', 'crash', 'kick', 'hatClosed']);
});

it.each([
  [318, 127],
  [368, 84],
  [418, 40],
])(
  'gives a touch at y = %d on the bottom row velocity %d',
  (y, expectedVelocity) => {
    expect(getPadHit(GRID_SIZE, 40, y).velocity).toBe(expectedVelocity);
  },
);

it('gives a touch in a gap to the nearer pad', () => {
  expect([getVoiceAt(82, 50), getVoiceAt(84, 50)]).toEqual([
    'tomLow',
    'tomMid',
  ]);
});

it('clamps a touch beyond the grid to the nearest pad and its velocity range', () => {
  expect(getPadHit(GRID_SIZE, -5, -5)).toEqual({ padIndex: 0, velocity: 127 });
  expect(getPadHit(GRID_SIZE, 400, 500)).toEqual({
    padIndex: 15,
    velocity: 40,
  });
});
