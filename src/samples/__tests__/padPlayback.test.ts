import {
  measureFrequency,
  measureLargestJump,
  measurePeak,
} from '../../../dev/testing/signal';
import {
  concatFrames,
  createSine,
  encodeWav,
} from '../../../dev/testing/testAudioFiles';
import { putTestSteps, type TestStep } from '../../../dev/testing/testBeats';
import type { TestEditor } from '../../../dev/testing/testEditor';
import type { BeatEdit } from '../../core/beat';
import {
  chopPad,
  listSampleIds,
  updatePadSample,
} from '../../core/edits/padSounds';
import { readWav } from '../../export/__tests__/testExport';
import {
  importFile,
  openSampler,
  recordBuffers,
} from '../../sampler/__tests__/testSampler';

const KICK: TestStep[] = [{ index: 0, voice: 'kick' }];
/** 0.2 s each of 200, 400 and 1,600 Hz. */
const THREE_TONES = concatFrames(
  ...[200, 400, 1600].map(frequency => createSine(frequency, 8820)),
);

async function openWithSample(
  frames: Float32Array,
  edit: BeatEdit = beat => beat,
) {
  const app = await openSampler();
  await importFile(app, 'kick', encodeWav([frames]));
  app.editor.apply(edit);
  return app;
}

async function playSteps(app: TestEditor, steps = KICK) {
  app.editor.apply(beat => putTestSteps(beat, steps));
  await app.waitUntilIdle();
  app.engine.play();
  app.advanceTo(1000);
  return app.render();
}

async function exportSteps(app: TestEditor, steps = KICK) {
  await app.exporter.startExport(putTestSteps(app.editor.getBeat(), steps));
  const { left } = readWav(app.services.share.shares[0]![0]!.bytes);
  return Float32Array.from(left, sample => sample / 32768);
}

it('exports the trimmed part of a sample', async () => {
  const app = await openWithSample(THREE_TONES, beat =>
    updatePadSample(beat, 'kick', { startFrame: 17640 }),
  );
  const left = await exportSteps(app);

  expect(measureFrequency(left, 0.01, 0.19)).toBeCloseTo(1600, -1);
  expect(measurePeak(left, 0.21)).toBe(0);
});

it('plays only the trimmed part, last tone first, when reversed', async () => {
  const app = await openWithSample(THREE_TONES, beat =>
    updatePadSample(beat, 'kick', { endFrame: 17640, reversed: true }),
  );
  const { left } = await playSteps(app);

  expect(measureFrequency(left, 0.01, 0.19)).toBeCloseTo(400, -1);
  expect(measureFrequency(left, 0.21, 0.39)).toBeCloseTo(200, -1);
  expect(measurePeak(left, 0.41)).toBe(0);
});

it.each([false, true])(
  'does not click when trimmed at two peaks (reversed: %s)',
  async reversed => {
    const app = await openWithSample(createSine(100, 44100), beat =>
      updatePadSample(beat, 'kick', {
        startFrame: 110,
        endFrame: 4520,
        reversed,
      }),
    );
    const { left } = await playSteps(app);

    expect(Math.abs(left[0]!)).toBeLessThan(0.001);
    expect(measureLargestJump(left, 0, 1)).toBeLessThan(measurePeak(left) / 40);
  },
);

it('ends a slice when another of its chop starts', async () => {
  const slices = [
    { voice: 'tomLow', startFrame: 0, endFrame: 17640 },
    { voice: 'tomMid', startFrame: 17640, endFrame: 19845 },
  ] as const;
  const app = await openWithSample(THREE_TONES, beat =>
    chopPad(beat, 'kick', slices),
  );
  const { left } = await playSteps(app, [
    { index: 0, voice: 'tomLow' },
    { index: 1, voice: 'tomMid' },
  ]);

  expect(measureFrequency(left, 0.15, 0.17)).toBeCloseTo(1600, -2);
  expect(measurePeak(left, 0.18)).toBe(0);
});

it('plays a microphone with one silent channel in the center', async () => {
  const app = await openSampler();
  await recordBuffers(app, 'tomLow', [
    [new Float32Array(4410), createSine(400, 4410)],
  ]);
  const { left, right } = await playSteps(app, [{ index: 0, voice: 'tomLow' }]);

  expect(measurePeak(left)).toBeGreaterThan(0.1);
  expect(measurePeak(right)).toBeCloseTo(measurePeak(left), 4);
});

it('plays the last frame for a trim that lies past the sample', async () => {
  const app = await openWithSample(createSine(200, 441), beat =>
    updatePadSample(beat, 'kick', { startFrame: 9000, endFrame: 9999 }),
  );
  await playSteps(app);

  expect(app.listVoices()).toHaveLength(1);
});

it('reads a sample once, however often it plays', async () => {
  const app = await openWithSample(THREE_TONES);
  await app.waitUntilIdle();
  const readFileRange = jest.spyOn(app.services.fileSystem, 'readFileRange');
  await playSteps(app, [...KICK, { index: 4, voice: 'kick' }]);

  expect(readFileRange).not.toHaveBeenCalled();
});

describe('a missing sample', () => {
  async function openWithMissingSample() {
    const app = await openWithSample(THREE_TONES);
    const [sampleId] = listSampleIds(app.editor.getBeat());
    await app.services.fileSystem.removeFile(
      app.sampleStore.getPath(sampleId!),
    );
    app.engine.closeEditor();
    app.engine.openEditor();
    await app.waitUntilIdle();
    return app;
  }

  it('leaves the rest of the beat playing', async () => {
    const app = await openWithMissingSample();
    await playSteps(app, [...KICK, { index: 4, voice: 'snare' }]);

    expect(app.listStartTimesMs()).toEqual([500]);
  });

  it('leaves the rest of the beat in an export', async () => {
    const app = await openWithMissingSample();
    const left = await exportSteps(app, [
      ...KICK,
      { index: 4, voice: 'snare' },
    ]);

    expect(measurePeak(left, 0.2, 0.49)).toBeLessThan(0.001);
    expect(measurePeak(left, 0.5, 0.6)).toBeGreaterThan(0.05);
  });

  it('plays again once its file is imported', async () => {
    const app = await openWithMissingSample();
    await importFile(app, 'kick', encodeWav([THREE_TONES]));
    await playSteps(app);

    expect(app.listStartTimesMs()).toEqual([0]);
  });
});
