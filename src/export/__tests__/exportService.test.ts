import { setImmediate } from 'node:timers/promises';

import {
  addTestSong,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import { SECTION_IDS } from '../../core/beat';
import { EXPORT_FORMATS, type ExportFormat } from '../exportPlan';
import type { ExportDependencies } from '../exportService';
import { createPulseAudio, createTestExporter } from './testExport';

const HOUR_MS = 60 * 60 * 1000;

/** Two batches, and a WAV of 176,444 bytes. */
const BEAT = createTestBeat(
  [
    ...fillRow('kick', { ratchetCount: 4 }),
    ...fillRow('snare', { ratchetCount: 4 }),
    ...fillRow('36'),
  ],
  { bpm: 240 },
);

/** `onOperation` runs before each call to the audio backend or the file system. */
function setUp(
  format: ExportFormat = 'wav',
  overrides: Partial<ExportDependencies> = {},
) {
  const audio = createPulseAudio();
  const test = createTestExporter({ audio, ...overrides });
  const operations: string[] = [];
  const hooks = { onOperation() {} };

  function observe<Target extends object>(target: Target, names: string[]) {
    for (const name of names) {
      const original = Reflect.get(target, name) as Function;
      Reflect.set(target, name, (...parameters: unknown[]) => {
        operations.push(name);
        hooks.onOperation();
        return original(...parameters);
      });
    }
  }
  observe(audio, ['decodeSample', 'createOfflineContext']);
  observe(test.fileSystem, ['createDirectory', 'appendFile', 'moveFile']);
  test.exporter.setOptions({ format });
  const getJob = () => test.exporter.store.getState().job;
  return { ...test, operations, hooks, getJob };
}

async function countOperations(format: ExportFormat): Promise<number> {
  const { exporter, operations } = setUp(format);
  await exporter.startExport(BEAT);
  return operations.length;
}

describe.each(EXPORT_FORMATS)('a %s export', format => {
  it('reports progress that rises in steps from 0 to 1', async () => {
    const { exporter } = setUp(format);
    exporter.setOptions({ loops: 4 });
    const values: number[] = [];
    exporter.store.subscribe(({ job }) => {
      if (job.state === 'rendering') {
        values.push(job.progress);
      }
    });
    await exporter.startExport(BEAT);
    expect(values).toEqual([...new Set(values)].sort());
    expect([values[0], values.at(-1)]).toEqual([0, 1]);
    expect(values.length).toBeGreaterThan(10);
  });

  it('stops within one batch and leaves no file when cancelled at any stage', async () => {
    const operationCount = await countOperations(format);
    for (let count = 1; count <= operationCount; count += 1) {
      const test = setUp(format);
      test.hooks.onOperation = () => {
        if (test.operations.length === count) {
          test.exporter.cancelExport();
        }
      };
      await test.exporter.startExport(BEAT);
      const laterOperations = test.operations.slice(count);
      expect(laterOperations).not.toContain('createOfflineContext');
      expect(
        laterOperations.filter(name => name === 'appendFile').length,
      ).toBeLessThanOrEqual(1);
      expect(test.getJob()).toEqual({ state: 'cancelled' });
      expect(test.fileSystem.listFiles()).toEqual([]);
      expect(test.share.shares).toEqual([]);
      expect(test.reportedErrors).toEqual([]);
    }
  });

  it('stops, says why and leaves no file when the app goes to the background', async () => {
    const { exporter, lifecycle, fileSystem, hooks, operations, getJob } =
      setUp(format);
    hooks.onOperation = () => {
      if (operations.includes('appendFile')) {
        lifecycle.emit('background');
      }
    };
    await exporter.startExport(BEAT);
    expect(getJob()).toEqual({ state: 'failed', failure: 'interrupted' });
    expect(fileSystem.listFiles()).toEqual([]);
  });

  it('fails without a file when chance plays no note', async () => {
    const { exporter, fileSystem, getJob } = setUp(format);
    await exporter.startExport(
      createTestBeat([{ voice: 'kick', probability: 1 }]),
    );
    expect(getJob()).toEqual({ state: 'failed', failure: 'silent' });
    expect(fileSystem.listFiles()).toEqual([]);
  });

  it('names a disk that fills during the write, and leaves no file', async () => {
    const { exporter, fileSystem, hooks, getJob } = setUp(format);
    hooks.onOperation = () => fileSystem.setCapacity(100);
    await exporter.startExport(BEAT);
    expect(getJob()).toEqual({ state: 'failed', failure: 'storageFull' });
    expect(fileSystem.listFiles()).toEqual([]);
  });

  it('fails and leaves no file when any stage throws', async () => {
    const operationCount = await countOperations(format);
    for (let count = 1; count <= operationCount; count += 1) {
      const test = setUp(format);
      test.hooks.onOperation = () => {
        if (test.operations.length === count) {
          throw new Error('Injected failure');
        }
      };
      await test.exporter.startExport(BEAT);
      expect(test.getJob()).toEqual({
        state: 'failed',
        failure: 'renderFailed',
      });
      expect(test.reportedErrors).toHaveLength(1);
      expect(test.fileSystem.listFiles()).toEqual([]);
    }
  });
});

describe('the export job', () => {
  it('shares the same file again without rendering', async () => {
    const { exporter, share, operations } = setUp();
    await exporter.startExport(BEAT);
    operations.length = 0;
    await exporter.shareFiles();
    expect(share.shares.map(([file]) => file!.name)).toEqual([
      'Test beat.wav',
      'Test beat.wav',
    ]);
    expect(operations).toEqual([]);
  });

  it('starts no further render once it has failed', async () => {
    const audio = createPulseAudio();
    const renders = [];
    function createOfflineContext(frameCount: number) {
      const context = audio.createOfflineContext(frameCount);
      const buffer = context.createBuffer(2, frameCount, 44100);
      context.startRendering = () =>
        new Promise((resolve, reject) =>
          renders.push({ finish: () => resolve(buffer), fail: reject }),
        );
      return context;
    }
    const { exporter } = setUp('wav', {
      audio: { ...audio, createOfflineContext },
    });
    const sections = SECTION_IDS.map((id, index) => ({
      ...createTestBeat([{ voice: 'kick', velocity: 50 + index }]).sections[0],
      id,
    }));
    exporter.selectSource('song');
    const exporting = exporter.startExport(
      addTestSong({ ...BEAT, sections }, 'ABCDEFGH'),
    );
    await setImmediate();
    renders[0].fail(new Error('Injected failure'));
    await exporting;
    await setImmediate();
    const renderCount = renders.length;
    renders.forEach(render => render.finish());
    await setImmediate();
    expect(renders).toHaveLength(renderCount);
  });

  it('keeps the screen awake while it renders', async () => {
    const { exporter, keepAwake } = setUp();
    const exporting = exporter.startExport(BEAT);
    expect(keepAwake.isEnabled).toBe(true);
    await exporting;
    expect(keepAwake.isEnabled).toBe(false);
  });

  it('stays done when the share sheet sends the app to the background', async () => {
    const { exporter, lifecycle, getJob } = setUp();
    await exporter.startExport(BEAT);
    lifecycle.emit('background');
    expect(getJob().state).toBe('done');
  });

  it('ignores a second start while rendering', async () => {
    const { exporter, share } = setUp();
    await Promise.all([exporter.startExport(BEAT), exporter.startExport(BEAT)]);
    expect(share.shares).toHaveLength(1);
  });

  it('runs undisturbed by a cancelled job that is still ending', async () => {
    const { exporter, share, fileSystem, getJob } = setUp();
    const cancelledExport = exporter.startExport(BEAT);
    await setImmediate();
    exporter.cancelExport();
    await exporter.startExport({ ...BEAT, name: 'Second' });
    await cancelledExport;
    expect(getJob().state).toBe('done');
    expect(share.shares).toMatchObject([[{ name: 'Second.wav' }]]);
    expect(fileSystem.listFiles()).toHaveLength(1);
  });

  it('returns to idle when an option changes, and keeps the shared file', async () => {
    const { exporter, fileSystem, getJob } = setUp();
    await exporter.startExport(BEAT);
    exporter.setOptions({ loops: 2 });
    expect(getJob()).toEqual({ state: 'idle' });
    expect(fileSystem.listFiles()).toHaveLength(1);
  });

  it('reports a share sheet that fails', async () => {
    const share = { shareFiles: () => Promise.reject(new Error('No app')) };
    const { exporter, getJob, reportedErrors } = setUp('wav', { share });
    await exporter.startExport(BEAT);
    expect(getJob()).toEqual({ state: 'failed', failure: 'shareFailed' });
    expect(reportedErrors).toMatchObject([{ cause: { message: 'No app' } }]);
  });
});

describe('disk space', () => {
  const STORAGE_FULL = { state: 'failed', failure: 'storageFull' };

  it('is checked for all stems before rendering', async () => {
    const { exporter, fileSystem, operations, getJob } = setUp('stems');
    fileSystem.setCapacity(1_300_000);
    await exporter.startExport(BEAT);
    expect([getJob(), operations]).toEqual([STORAGE_FULL, []]);
  });

  it('is named as the cause when it runs out during the write', async () => {
    const { exporter, fileSystem, hooks, getJob } = setUp();
    hooks.onOperation = () => fileSystem.setCapacity(100_000);
    await exporter.startExport(BEAT);
    expect([getJob(), fileSystem.listFiles()]).toEqual([STORAGE_FULL, []]);
  });

  it('does not stop an export when it cannot be measured', async () => {
    const { exporter, fileSystem, getJob } = setUp();
    fileSystem.getFreeByteCount = () => Promise.reject(new Error('No statfs'));
    await exporter.startExport(BEAT);
    expect(getJob().state).toBe('done');
  });
});

describe('removeExpiredFiles', () => {
  it('removes a shared file after a day, and keeps a newer one', async () => {
    const { exporter, fileSystem, clock } = setUp();
    await exporter.startExport({ ...BEAT, name: 'Old' });
    clock.advance(HOUR_MS);
    await exporter.startExport({ ...BEAT, name: 'New' });
    clock.advance(23 * HOUR_MS);
    await exporter.removeExpiredFiles();
    expect(fileSystem.listFiles()).toEqual([expect.stringMatching(/New.wav$/)]);
  });

  it('removes the partial file of an export during which the app was ended', async () => {
    const { exporter, fileSystem } = setUp();
    await new Promise<void>(resolve => {
      fileSystem.moveFile = () => new Promise(() => resolve());
      void exporter.startExport(BEAT);
    });
    expect(fileSystem.listFiles()).toHaveLength(1);
    await exporter.removeExpiredFiles();
    expect(fileSystem.listFiles()).toEqual([]);
  });

  it('resolves before the first export', async () => {
    await expect(
      setUp().exporter.removeExpiredFiles(),
    ).resolves.toBeUndefined();
  });
});
