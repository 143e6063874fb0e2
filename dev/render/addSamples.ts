import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import type { Beat } from '../../src/core/beat';
import { setPadSound } from '../../src/core/edits/padSounds';
import type { DrumVoiceId } from '../../src/core/soundIds';
import type { Task } from '../../src/core/task';
import { getFailureText } from '../../src/features/padSheet/padSheetText';
import { getFileLabel } from '../../src/sampler/sampleLabels';
import { getFullRange } from '../../src/samples/audioSource';
import { convertToSample } from '../../src/samples/convertToSample';
import {
  type AudioFileServices,
  openAudioFile,
} from '../../src/samples/openAudioFile';
import { SampleError } from '../../src/samples/sampleError';
import { MAX_SAMPLE_SECONDS } from '../../src/samples/sampleLimits';
import type { SampleStore } from '../../src/samples/sampleStore';
import { describeFileError } from './describeFileError';

export interface SampleArgument {
  voice: DrumVoiceId;
  filePath: string;
}

interface ImportServices extends AudioFileServices {
  sampleStore: SampleStore;
  task: Task;
}

/** Of a long file, keeps the part that the app selects at first. Returns the sample's id. */
async function importSampleFile(
  filePath: string,
  copyPath: string,
  services: ImportServices,
): Promise<string> {
  const { sampleStore, task } = services;
  await copyFile(filePath, copyPath);
  const source = await openAudioFile(services, copyPath);
  const frameCount = Math.min(
    source.frameCount,
    MAX_SAMPLE_SECONDS * source.sampleRate,
  );
  return sampleStore.addSamples(
    await convertToSample(source, getFullRange(frameCount), task),
    task,
  );
}

function getErrorMessage(error: Error): string {
  if (!(error instanceof SampleError)) {
    return describeFileError(error);
  }
  const { title, detail } = getFailureText(error.failure);
  return `${title}. ${detail}`;
}

/** Runs the app's import on each file, and puts the result on its pad. */
export async function addSamples(
  beat: Beat,
  samples: readonly SampleArgument[],
  services: ImportServices,
): Promise<Beat> {
  let result = beat;
  for (const [index, { voice, filePath }] of samples.entries()) {
    const copyPath = `${services.fileSystem.cacheDirectory}/sample-${index}`;
    const sampleId = await importSampleFile(filePath, copyPath, services).catch(
      cause => {
        throw new Error(
          `--sample ${voice}="${filePath}": ${getErrorMessage(cause)}`,
          { cause },
        );
      },
    );
    const label = getFileLabel(path.basename(filePath));
    result = setPadSound(result, voice, { kind: 'sample', sampleId, label });
  }
  return result;
}
