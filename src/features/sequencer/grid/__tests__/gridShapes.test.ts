import type { DrumNote } from '../../../../core/notes';
import {
  createCellShapes,
  createContourShapes,
  createHitShapes,
  createSummaryShapes,
  type GridShape,
} from '../gridShapes';

/** The first cell covers x 0 to 18 and y 1 to 34. */
const GEOMETRY = { labelWidth: 0, width: 318, rowHeight: 36 };
const KICK: DrumNote = { tick: 0, voice: 'kick', velocity: 100 };

/** Returns the color that the shapes leave at a pixel. */
function drawShapes(shapes: GridShape[]) {
  return (x: number, y: number) =>
    shapes
      .filter(
        shape =>
          x >= shape.x &&
          x < shape.x + shape.width &&
          y >= shape.y &&
          y < shape.y + shape.height,
      )
      .at(-1)?.color;
}

function drawStep(fields: Partial<DrumNote>) {
  return drawShapes(createHitShapes(GEOMETRY, [{ ...KICK, ...fields }]));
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

describe('createHitShapes', () => {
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

  it('draws a hit off the grid at its true time', () => {
    expect(
      createHitShapes(GEOMETRY, [{ ...KICK, tick: 3840 + 320 }]),
    ).toMatchObject([{ x: 27 }]);
  });

  it('keeps two hits within one step apart', () => {
    const getColor = drawShapes(
      createHitShapes(GEOMETRY, [
        KICK,
        { ...KICK, tick: 120, durationTicks: 120 },
      ]),
    );
    expect(measureRuns(x => getColor(x, 20))).toEqual([8, 8]);
  });
});

it('draws all empty cells alike, with a line on each quarter note', () => {
  const getColor = drawShapes(createCellShapes(GEOMETRY, 240));
  expect([9, 89, 169, 309].map(x => getColor(x, 20))).toEqual(
    Array(4).fill('surface'),
  );
  expect([60, 80].map(x => getColor(x, 20))).toEqual(['surface', 'disabled']);
});

it('draws each note of a contour over its length, the higher one higher', () => {
  const segments = [
    {
      note: { tick: 0, midiNote: 36, velocity: 100 },
      startTick: 0,
      endTick: 720,
    },
    {
      note: { tick: 960, midiNote: 48, velocity: 100 },
      startTick: 960,
      endTick: 1200,
    },
  ];
  expect(
    createContourShapes(GEOMETRY, segments, 0, { min: 36, max: 48 }),
  ).toMatchObject([
    { x: 0, width: 58, y: 28 },
    { x: 80, width: 18, y: 3 },
  ]);
});

it('summarizes the drums of one step as one mark for each lane', () => {
  const hits = (['kick', 'kickAlt', 'snare', 'clap', 'hatClosed'] as const).map(
    voice => ({ ...KICK, voice }),
  );
  expect(createSummaryShapes(GEOMETRY, hits).map(shape => shape.y)).toEqual([
    24, 14, 4,
  ]);
});
