import { createSine } from '../../../dev/testing/testAudioFiles';
import { getFullRange } from '../audioSource';
import { listEvenMarkers, listHitMarkers, listSlices } from '../chop';
import { findHits } from '../hitDetection';
import { createTestTask } from './testImport';

const TRIM = { startFrame: 4100, endFrame: 44100 };

it('starts four even slices of frames 4,100–44,100 within the trim', () => {
  expect(listSlices(TRIM, listEvenMarkers(TRIM, 4))).toEqual([
    { startFrame: 4100, endFrame: 14100 },
    { startFrame: 14100, endFrame: 24100 },
    { startFrame: 24100, endFrame: 34100 },
    { startFrame: 34100, endFrame: 44100 },
  ]);
});

it('makes no slice shorter than 10 ms', () => {
  expect(listEvenMarkers(getFullRange(1000), 16)).toEqual([0, 500]);
});

it('cuts just before the first hit and the strongest others', () => {
  const hits = [0.1, 0.9, 0.2, 0.5].map((strength, index) => ({
    frame: 10000 * (index + 1),
    strength,
  }));
  expect(listHitMarkers(TRIM, hits, 3)).toEqual([9936, 19936, 39936]);
});

it('finds hits only within the trim', async () => {
  const frames = new Float32Array(50000);
  [1000, 10500, 46000].forEach(frame =>
    frames.set(createSine(2000, 500), frame),
  );

  expect(await findHits(frames, TRIM, createTestTask())).toMatchObject([
    { frame: 10500 },
  ]);
});

it.each([40, 440, 8000])(
  'finds one hit in a steady tone of %d Hz',
  async frequency => {
    const hits = await findHits(
      createSine(frequency, 44100),
      getFullRange(44100),
      createTestTask(),
    );
    expect(hits).toHaveLength(1);
  },
);
