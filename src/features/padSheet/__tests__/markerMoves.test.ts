import { createOrderedMove, createPartMove } from '../markerMoves';
import { findMarkerAt, scrollView, zoomView } from '../waveformView';

const BOUNDS = { startFrame: 1000, endFrame: 9000 };

describe('an ordered marker', () => {
  it.each([
    [0, 0, [1000, 5000, 8000]],
    [1, 0, [2000, 2441, 8000]],
    [1, 9000, [2000, 7559, 8000]],
    [2, 99999, [2000, 5000, 9000]],
  ])('at index %d, dragged to %d, gives %j', (index, frame, expected) => {
    expect(createOrderedMove(BOUNDS)([2000, 5000, 8000], index, frame)).toEqual(
      expected,
    );
  });

  it('stays in a sample that is too short to trim', () => {
    expect(
      createOrderedMove({ startFrame: 0, endFrame: 4 })([0, 4], 0, 2),
    ).toEqual([0, 4]);
  });
});

describe('the part of a 100 s file at 10 Hz', () => {
  it.each([
    ['moves whole with its start', 0, 500, [500, 700]],
    ['shortens at the end of the file', 0, 5000, [990, 1000]],
    ['is at most 30 s long', 1, 900, [100, 400]],
    ['is at least 1 s long', 1, 0, [100, 110]],
  ])('%s', (_, index, frame, expected) => {
    expect(createPartMove(1000, 10)([100, 300], index, frame)).toEqual(
      expected,
    );
  });
});

describe('the view', () => {
  const zoom = { anchorFrame: 3000, anchorFraction: 0.25, minFrameCount: 400 };

  it.each([
    [2, { startFrame: 2000, endFrame: 6000 }],
    [1000, { startFrame: 2900, endFrame: 3300 }],
    [0.5, BOUNDS],
  ])('zooms by %d around its anchor', (factor, expected) => {
    expect(zoomView(BOUNDS, BOUNDS, { ...zoom, factor })).toEqual(expected);
  });

  it('stops scrolling at its bounds', () => {
    expect(
      scrollView({ startFrame: 2000, endFrame: 6000 }, BOUNDS, 5000),
    ).toEqual({ startFrame: 5000, endFrame: 9000 });
  });

  it.each([
    [112, 2],
    [200, undefined],
    [0, undefined],
  ])('gives a touch at x = %d the marker %s', (x, expected) => {
    expect(findMarkerAt([-5, 100, 120], 300, x)).toBe(expected);
  });
});
