import { describeTone, formatPan } from '../effectText';
import { roundToIncrement } from '../sliderValues';

it('rounds a value near the center to exactly 0', () => {
  expect([-3, -2, 2, 3].map(roundToIncrement)).toEqual([-5, 0, 0, 5]);
});

it('names the side and the amount of a pan', () => {
  expect([-100, 0, 35].map(formatPan)).toEqual(['L100', 'C', 'R35']);
});

it('describes the direction and the amount of a tone', () => {
  expect([-40, 0, 100].map(describeTone)).toEqual([
    'Dark 40',
    'Off',
    'Thin 100',
  ]);
});
