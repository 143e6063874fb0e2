import type {
  DocumentPicker,
  PickedDocument,
} from '../core/services/documentPicker';
import {
  type FileSystem,
  hasFreeSpace,
  MAX_FILE_BYTE_COUNT,
} from '../core/services/fileSystem';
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
import { SampleError } from '../samples/sampleError';
import { MAX_SAMPLE_SECONDS } from '../samples/sampleLimits';
import { measureOverview } from '../samples/waveform';
import { getFileLabel } from './sampleLabels';
import type { SamplerJob } from './samplerJob';

export interface ImportServices extends AudioFileServices {
  documentPicker: DocumentPicker;
  createId(): string;
}

function getRootDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/sample-imports`;
}

/** Never rejects: the directory is often missing, and the system clears the cache too. */
export async function removeImportFiles(
  fileSystem: FileSystem,
  directory = getRootDirectory(fileSystem),
): Promise<void> {
  await fileSystem.removeDirectory(directory).catch(() => undefined);
}

async function openDocument(
  services: ImportServices,
  { uri, byteCount = 0 }: PickedDocument,
  directory: string,
): Promise<AudioSource> {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new SampleError({ kind: 'tooLarge' });
  }
  if (!(await hasFreeSpace(services.fileSystem, byteCount))) {
    throw new SampleError({ kind: 'storageFull' });
  }
  const path = `${directory}/source`;
  await services.fileSystem.createDirectory(directory);
  await services.documentPicker.copyDocument(uri, path);
  return openAudioFile(services, path);
}

/** Converts a short source whole. Of a long one, asks for a part until that has sound. */
async function convertSource(
  job: SamplerJob,
  source: AudioSource,
  label: string,
): Promise<Int16Array> {
  const convertRange = (range: FrameRange) =>
    convertToSample(source, range, job.startStage('converting', label));
  if (source.frameCount <= MAX_SAMPLE_SECONDS * source.sampleRate) {
    return convertRange(getFullRange(source.frameCount));
  }

  const waveform = await measureOverview(
    source,
    job.startStage('reading', label),
  );
  const state = { status: 'selectingPart', label, source, waveform } as const;
  let silentRange: FrameRange | undefined;
  for (;;) {
    const range = await job.waitFor<FrameRange>(keepPart =>
      job.publishState({ ...state, silentRange, keepPart }),
    );
    try {
      return await convertRange(range);
    } catch (error) {
      if (!(error instanceof SampleError && error.failure.kind === 'silent')) {
        throw error;
      }
      silentRange = range;
    }
  }
}

/** Resolves with undefined when the user picks no file. */
export async function importAudio(services: ImportServices, job: SamplerJob) {
  const { documentPicker, fileSystem } = services;
  const document = await documentPicker.pickDocument('audio');
  if (document === undefined || job.signal.aborted) {
    return undefined;
  }
  const label = getFileLabel(document.name);
  const directory = `${getRootDirectory(fileSystem)}/${services.createId()}`;
  job.startStage('reading', label);
  const opening = openDocument(services, document, directory);
  try {
    // The system's download or decoding cannot be stopped, so a cancelled job leaves it behind.
    const cancellation = job.waitFor<never>(() => {});
    const source = await Promise.race([opening, cancellation]);
    return { label, samples: await convertSource(job, source, label) };
  } finally {
    const removeFiles = () => removeImportFiles(fileSystem, directory);
    void opening.then(removeFiles, removeFiles);
  }
}
