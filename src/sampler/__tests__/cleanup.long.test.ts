import { createSine } from '../../../dev/testing/testAudioFiles';
import type { createTestServices } from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';
import { listSampleIds } from '../../core/edits/padSounds';
import { createTone, saveBeatWithSample } from './savedSample';
import { importFile, restartApp } from './testSampler';

jest.setTimeout(300_000);

describe('when one file or storage call is cut', () => {
  type Fault = 'fail' | 'killBefore' | 'killAfter';

  /** Resolves `killed` in place of ending the process. No later call has any effect. */
  function createFaultInjector(fault: Fault, faultIndex: number) {
    let callCount = 0;
    let kill = () => {};
    const killed = new Promise<void>(resolve => (kill = resolve));
    const wrap = <Service extends object>(service: Service) =>
      new Proxy(service, {
        get(target, name) {
          const member = Reflect.get(target, name);
          if (typeof member !== 'function') {
            return member;
          }
          return async (...args: unknown[]) => {
            const index = callCount++;
            if (
              index < faultIndex ||
              (fault === 'fail' && index > faultIndex)
            ) {
              return member(...args);
            }
            if (fault === 'fail') {
              throw new Error(`Injected failure of ${String(name)}`);
            }
            if (fault === 'killAfter' && index === faultIndex) {
              await member(...args).catch(() => {});
            }
            kill();
            return new Promise(() => {});
          };
        },
      });
    return { wrap, killed, wasReached: () => callCount > faultIndex };
  }

  /** Launches, records, saves, imports, saves a copy, records and deletes. Goes on after a failure. */
  async function runSession(
    services: ReturnType<typeof createTestServices>,
    beatId: string,
  ) {
    const app = { ...createApplication(services), services };
    app.sampler.store.subscribe(state => {
      if (state.status === 'recording' && state.levels.length === 0) {
        setImmediate(() => {
          services.microphone.listener?.onAudio(
            [createSine(300 + services.microphone.permissionRequestCount, 441)],
            44100,
          );
          state.finish();
        });
      } else if (state.status === 'failed') {
        state.retry?.();
      }
    });
    const steps = [
      () => startApplication(app),
      () => app.library.openBeat(beatId),
      () => app.sampler.recordSample('snare'),
      () => app.library.saveBeat('Recorded'),
      () => importFile(app, 'kick', createTone(800)),
      () => app.library.flushDraft(),
      () => app.library.saveCopy('Imported'),
      () => app.sampler.recordSample('snare'),
      () => app.library.flushDraft(),
      () => app.library.deleteBeat(beatId),
    ];
    for (const runStep of steps) {
      await runStep().catch(() => {});
    }
  }

  it.each<Fault>(['fail', 'killBefore', 'killAfter'])(
    'by %s, no beat refers to a sample that is gone',
    async fault => {
      let faultIndex = 0;
      for (let wasReached = true; wasReached; faultIndex += 1) {
        const { services, beatId } = await saveBeatWithSample();
        const injector = createFaultInjector(fault, faultIndex);
        const fileSystem = injector.wrap(services.fileSystem);
        const storage = injector.wrap(services.storage);
        await Promise.race([
          runSession({ ...services, fileSystem, storage }, beatId),
          injector.killed,
        ]);
        wasReached = injector.wasReached();

        const { editor, library, sampleStore } = await restartApp(services);
        const savedBeats = library.store
          .getState()
          .entries.map(({ id }) => library.readBeat(id));
        const sampleIds = [
          editor.getBeat(),
          ...(await Promise.all(savedBeats)),
        ].flatMap(listSampleIds);
        const hashes = sampleIds.map(id =>
          services.fileSystem
            .getFileSha256(sampleStore.getPath(id))
            .catch(String),
        );
        expect({ faultIndex, hashes: await Promise.all(hashes) }).toEqual({
          faultIndex,
          hashes: sampleIds,
        });
        expect(wasReached || sampleIds.length === 4).toBe(true);
      }
      expect(faultIndex).toBeGreaterThan(50);
    },
  );
});
