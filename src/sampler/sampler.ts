import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '../audio/audioEngine';
import type { Clock } from '../core/services/clock';
import { setPadSound } from '../core/edits/padSounds';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { DrumVoiceId } from '../core/soundIds';
import type { BeatEditor } from '../editor/beatEditor';
import { getFullRange } from '../samples/audioSource';
import { convertToSample } from '../samples/convertToSample';
import { SampleError, type SampleFailure } from '../samples/sampleError';
import type { SampleStore } from '../samples/sampleStore';
import { isDiskFull } from '../storage/storageFailure';
import {
  importAudio,
  type ImportServices,
  removeImportFiles,
} from './importAudio';
import { recordAudio, type RecordingServices } from './recordAudio';
import { getRecordingLabel } from './sampleLabels';
import { createSamplerJob, type SamplerJob } from './samplerJob';
import type { SamplerState } from './samplerState';

/** Puts recordings and files on the pads of the open beat, one at a time. */
export interface Sampler {
  store: ReadonlyStore<SamplerState>;
  /** Never rejects: a failure is published. Ignored while another is in progress. */
  recordSample(voice: DrumVoiceId): Promise<void>;
  /** Like `recordSample`, for a file that the user picks. */
  importSample(voice: DrumVoiceId): Promise<void>;
  /** Discards the recording, the import or the failure. The beat stays as it is. */
  cancel(): void;
  openPermissionSettings(): void;
  /** Call at launch: removes what an import that was cut off left in the cache. */
  removeTemporaryFiles(): Promise<void>;
}

interface SamplerDependencies extends ImportServices, RecordingServices {
  clock: Clock;
  editor: Pick<BeatEditor, 'apply' | 'getBeat'>;
  engine: Pick<AudioEngine, 'stop'>;
  sampleStore: SampleStore;
}

export function createSampler(dependencies: SamplerDependencies): Sampler {
  const { editor, fileSystem, microphone } = dependencies;
  const store = createStore<SamplerState>(() => ({ status: 'idle' }));
  const setState = (state: SamplerState) => store.setState(state, true);
  /** A cancelled job releases the microphone before the next one starts. */
  const mutex = new Mutex();
  let controller: AbortController | undefined;

  async function getFailure(error: unknown): Promise<SampleFailure> {
    const isRefusal = error instanceof SampleError;
    if (!isRefusal || error.cause !== undefined) {
      dependencies.reportError('add a sample', error);
    }
    // A decoder that writes to a full disk fails as it does for a damaged file.
    if (isRefusal && error.failure.kind !== 'damaged') {
      return error.failure;
    }
    if (await isDiskFull(fileSystem, isRefusal ? error.cause : error)) {
      return { kind: 'storageFull' };
    }
    return isRefusal ? error.failure : { kind: 'storageFailed' };
  }

  /** Holds `samples` while the user frees space, because a recording cannot be made again. */
  async function storeSamples(
    job: SamplerJob,
    samples: Int16Array,
    label: string,
  ): Promise<string> {
    try {
      const task = job.startStage('saving', label);
      return await dependencies.sampleStore.addSamples(samples, task);
    } catch (error) {
      if (job.signal.aborted) {
        throw error;
      }
      const failure = await getFailure(error);
      await job.waitFor(resolve =>
        job.publishState({ status: 'failed', failure, retry: () => resolve() }),
      );
      return storeSamples(job, samples, label);
    }
  }

  async function captureAudio(job: SamplerJob) {
    if (!(await microphone.requestPermission())) {
      throw new SampleError({ kind: 'permissionDenied' });
    }
    if (job.signal.aborted) {
      return undefined;
    }
    dependencies.engine.stop();
    const source = await recordAudio(dependencies, job);
    const label = getRecordingLabel(editor.getBeat());
    return {
      label,
      samples: await convertToSample(
        source,
        getFullRange(source.frameCount),
        job.startStage('converting', label),
      ),
    };
  }

  async function runJob(voice: DrumVoiceId, origin: 'microphone' | 'file') {
    if (!['idle', 'failed'].includes(store.getState().status)) {
      return;
    }
    controller?.abort();
    controller = new AbortController();
    const job = createSamplerJob(
      dependencies.clock,
      controller.signal,
      setState,
    );
    job.publishState({ status: 'waiting', origin });
    try {
      const result = await mutex.runExclusive(async () => {
        if (!job.signal.aborted) {
          return origin === 'file'
            ? importAudio(dependencies, job)
            : captureAudio(job);
        }
      });
      if (result !== undefined) {
        const { label, samples } = result;
        const sampleId = await storeSamples(job, samples, label);
        if (!job.signal.aborted) {
          editor.apply(beat =>
            setPadSound(beat, voice, { kind: 'sample', sampleId, label }),
          );
        }
      }
      job.publishState({ status: 'idle' });
    } catch (error) {
      if (!job.signal.aborted) {
        job.publishState({
          status: 'failed',
          failure: await getFailure(error),
        });
      }
    }
  }

  return {
    store,
    recordSample: voice => runJob(voice, 'microphone'),
    importSample: voice => runJob(voice, 'file'),
    cancel() {
      controller?.abort();
      setState({ status: 'idle' });
    },
    openPermissionSettings: microphone.openPermissionSettings,
    removeTemporaryFiles: () =>
      mutex.runExclusive(() => removeImportFiles(fileSystem)),
  };
}
