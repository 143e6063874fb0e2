import {
  createTestBeat,
  type TestStep,
} from '../../../../dev/testing/testBeats';
import { createGridShapes } from '../gridShapes';
import { getRow, type RowId } from '../rows';
import { getStepSpans } from '../stepSpans';

/** The first cell covers x 0 to 18 and y 1 to 34. */
const GEOMETRY = { width: 318, rowHeight: 36 };

/** Returns the color that the shapes leave at a pixel. */
function drawStep(step: Partial<TestStep>, rowId: RowId = 'kick') {
  const beat = createTestBeat([{ index: 0, voice: 'kick', ...step }]);
  const shapes = createGridShapes(GEOMETRY, [
    getStepSpans(beat, getRow(rowId), 0),
  ]);
  return (x: number, y: number) =>
    shapes.findLast(
      shape =>
        x >= shape.x &&
        x < shape.x + shape.width &&
        y >= shape.y &&
        y < shape.y + shape.height,
    )?.color;
}

/** The lengths of the runs of foreground pixels along a line of 36 pixels. */
function measureRuns(getColor: (offset: number) => string | undefined) {
  return Array.from({ length: 36 }, (_, offset) =>
    getColor(offset + 0.5) === 'foreground' ? '#' : ' ',
  )
    .join('')
    .trim()
    .split(/ +/)
    .map(run => run.length);
}

describe('createGridShapes', () => {
  it('dims a ghost step', () => {
    expect(drawStep({})(9, 30)).toBe('foreground');
    expect(drawStep({ ghost: true })(9, 30)).toBe('disabled');
  });

  it.each([
    [127, 33],
    [100, 27],
    [40, 15],
    [1, 6],
  ])('draws velocity %d as a height of %d', (velocity, height) => {
    const getColor = drawStep({ velocity });
    expect(measureRuns(y => getColor(9, y))).toEqual([height]);
  });

  it.each([1, 2, 3, 4])(
    'cuts a roll of %d into as many slices',
    ratchetCount => {
      const getColor = drawStep({ ratchetCount });
      expect(measureRuns(x => getColor(x, 20))).toHaveLength(ratchetCount);
    },
  );

  it.each([
    [99, 5],
    [50, 4],
    [10, 2],
  ])('stripes a chance of %d with lines %d high', (probability, height) => {
    const getColor = drawStep({ probability, velocity: 127 });
    expect(measureRuns(y => getColor(9, y))).toEqual(
      expect.arrayContaining([height]),
    );
  });

  it('draws a note over its whole length', () => {
    const getColor = drawStep({ voice: '36', lengthInSteps: 3 }, 'bass');
    expect([19, 57, 65].map(x => getColor(x, 30))).toEqual([
      'foreground',
      'foreground',
      'surface',
    ]);
  });
});
