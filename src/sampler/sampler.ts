import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '../audio/audioEngine';
import type { Clock } from '../core/clock';
import type { DocumentPicker, PickedDocument } from '../core/documentPicker';
import { hasFreeSpace } from '../core/fileSystem';
import { setPadSound } from '../core/padSounds';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { DrumVoiceId } from '../core/soundIds';
import type { BeatEditor } from '../editor/beatEditor';
import {
  type AudioSource,
  type FrameRange,
  getFullRange,
} from '../samples/audioSource';
import { convertToSample } from '../samples/convertToSample';
import {
  type AudioFileServices,
  openAudioFile,
} from '../samples/openAudioFile';
import { SampleError, type SampleFailure } from '../samples/sampleError';
import {
  MAX_SAMPLE_SECONDS,
  MAX_SOURCE_BYTE_COUNT,
} from '../samples/sampleLimits';
import type { SampleStore } from '../samples/sampleStore';
import { measureOverview } from '../samples/waveform';
import { recordAudio, type RecordingServices } from './recordAudio';
import { getFileLabel, getRecordingLabel } from './sampleLabels';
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

interface SamplerDependencies extends AudioFileServices, RecordingServices {
  clock: Clock;
  documentPicker: DocumentPicker;
  editor: Pick<BeatEditor, 'apply' | 'getBeat'>;
  engine: Pick<AudioEngine, 'stop'>;
  sampleStore: SampleStore;
}

export function createSampler(dependencies: SamplerDependencies): Sampler {
  const { documentPicker, editor, fileSystem, microphone } = dependencies;
  const store = createStore<SamplerState>(() => ({ status: 'idle' }));
  const setState = (state: SamplerState) => store.setState(state, true);
  const temporaryDirectory = `${fileSystem.cacheDirectory}/sample-import`;
  /** A cancelled job releases the microphone and its files before the next one starts. */
  const mutex = new Mutex();
  let controller: AbortController | undefined;

  async function removeTemporaryFiles(): Promise<void> {
    // The directory is usually missing, and the system clears the cache too.
    await fileSystem.removeDirectory(temporaryDirectory).catch(() => undefined);
  }

  async function getFailure(error: unknown): Promise<SampleFailure> {
    const isRefusal = error instanceof SampleError;
    if (!isRefusal || error.cause !== undefined) {
      dependencies.reportError('add a sample', error);
    }
    // A decoder that writes to a full disk fails as it does for a damaged file.
    if (isRefusal && error.failure.kind !== 'damaged') {
      return error.failure;
    }
    if (!(await hasFreeSpace(fileSystem, 0))) {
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
        job.publish({ status: 'failed', failure, retry: () => resolve() }),
      );
      return storeSamples(job, samples, label);
    }
  }

  function convertWhole(job: SamplerJob, source: AudioSource, label: string) {
    const task = job.startStage('converting', label);
    return convertToSample(source, getFullRange(source.frameCount), task);
  }

  async function convertPart(
    job: SamplerJob,
    source: AudioSource,
    label: string,
  ) {
    const waveform = await measureOverview(
      source,
      job.startStage('reading', label),
    );
    const state = { status: 'selectingPart', label, source, waveform } as const;
    let silentRange: FrameRange | undefined;
    for (;;) {
      const range = await job.waitFor<FrameRange>(keepPart =>
        job.publish({ ...state, silentRange, keepPart }),
      );
      try {
        return await convertToSample(
          source,
          range,
          job.startStage('converting', label),
        );
      } catch (error) {
        if (!(
          error instanceof SampleError && error.failure.kind === 'silent'
        )) {
          throw error;
        }
        silentRange = range;
      }
    }
  }

  async function openDocument({ uri, byteCount = 0 }: PickedDocument) {
    if (byteCount > MAX_SOURCE_BYTE_COUNT) {
      throw new SampleError({ kind: 'tooLarge' });
    }
    if (!(await hasFreeSpace(fileSystem, byteCount))) {
      throw new SampleError({ kind: 'storageFull' });
    }
    const path = `${temporaryDirectory}/source`;
    await removeTemporaryFiles();
    await fileSystem.createDirectory(temporaryDirectory);
    await documentPicker.copyDocument(uri, path);
    return openAudioFile(dependencies, path);
  }

  async function importAudio(job: SamplerJob) {
    const document = await documentPicker.pickDocument('audio');
    if (document === undefined || job.signal.aborted) {
      return undefined;
    }
    const label = getFileLabel(document.name);
    job.startStage('reading', label);
    try {
      const source = await openDocument(document);
      const isTooLong =
        source.frameCount > MAX_SAMPLE_SECONDS * source.sampleRate;
      const convert = isTooLong ? convertPart : convertWhole;
      return { label, samples: await convert(job, source, label) };
    } finally {
      await removeTemporaryFiles();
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
    return { label, samples: await convertWhole(job, source, label) };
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
    job.publish({ status: 'waiting', origin });
    try {
      const result = await mutex.runExclusive(async () => {
        if (!job.signal.aborted) {
          return origin === 'file' ? importAudio(job) : captureAudio(job);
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
      job.publish({ status: 'idle' });
    } catch (error) {
      if (!job.signal.aborted) {
        job.publish({ status: 'failed', failure: await getFailure(error) });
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
    removeTemporaryFiles: () => mutex.runExclusive(removeTemporaryFiles),
  };
}
