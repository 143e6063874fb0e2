import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addPadSampleReader } from '../../src/audio/padSampleReader';
import { systemClock } from '../../src/core/services/clock';
import type { FileSystem } from '../../src/core/services/fileSystem';
import { listSamplePadSounds } from '../../src/core/edits/padSounds';
import { createTask } from '../../src/core/task';
import { writeExportFiles } from '../../src/export/writeExportFiles';
import { createSampleStore } from '../../src/samples/sampleStore';
import { createBytesDecoder } from '../audio/bytesDecoder';
import { nodeAudio, webImplementation } from '../audio/nodeAudio';
import { enforcePhoneLimits } from '../audio/phoneLimits';
import { createFakeCodec } from '../codec/codec.fake';
import { nativeAudio } from '../engine/nativeAudio';
import { nativeDecoder } from '../engine/nativeDecoder';
import { createNodeFileSystem } from '../nodeFileSystem';
import { addSamples, type SampleArgument } from './addSamples';
import { createRequest } from './createRequest';
import {
  checkExtension,
  parseArguments,
  type RenderOptions,
} from './parseArguments';
import { readBeatFile } from './readBeatFile';
import { writeOutputFiles } from './writeOutputFiles';

const ENGINES = { web: nodeAudio, native: nativeAudio };

interface RenderJob {
  inputPath: string;
  samples: SampleArgument[];
  options: RenderOptions;
  logWarning(message: string): void;
}

/** Runs the app's export on `fileSystem`, and returns the paths of its files. */
async function renderFiles(
  { inputPath, samples, options, logWarning }: RenderJob,
  fileSystem: FileSystem,
): Promise<string[]> {
  const sampleStore = createSampleStore({ fileSystem });
  const audio = enforcePhoneLimits(ENGINES[options.engine]);
  const services = {
    audio: addPadSampleReader(audio, sampleStore, systemClock),
    audioFileDecoder:
      options.engine === 'native'
        ? nativeDecoder
        : createBytesDecoder(fileSystem, webImplementation.decodeBytes),
    codec: createFakeCodec(fileSystem),
    fileSystem,
    sampleStore,
    task: createTask({ clock: systemClock }),
  };
  const beat = await addSamples(
    await readBeatFile(inputPath, services, logWarning),
    samples,
    services,
  );
  for (const { sampleId, label } of listSamplePadSounds(beat)) {
    if (!(await sampleStore.hasIntactSample(sampleId))) {
      logWarning(
        `The input has no samples/${sampleId}.wav, so the pad "${label}" is silent`,
      );
    }
  }
  const directory = `${fileSystem.cacheDirectory}/export`;
  return writeExportFiles(createRequest(beat, options), directory, services);
}

/** Resolves relative paths against `workingDirectory`, and returns the paths written. */
export async function runRenderCommand(
  args: string[],
  workingDirectory: string,
  logWarning: RenderJob['logWarning'] = console.warn,
): Promise<string[]> {
  const { inputPath, outputPath, options, ...parsed } = parseArguments(args);
  const samples = parsed.samples.map(({ voice, filePath }) => ({
    voice,
    filePath: path.resolve(workingDirectory, filePath),
  }));
  const input = path.resolve(workingDirectory, inputPath);
  const output = path.resolve(workingDirectory, outputPath);
  if (input === output || samples.some(({ filePath }) => filePath === output)) {
    throw new Error(`The output path "${outputPath}" is the input file`);
  }
  checkExtension(outputPath, options.format);

  // Stands in for the app's storage, so a failure leaves no partial file at `output`.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tactus-'));
  try {
    const fileSystem = createNodeFileSystem(temporaryDirectory);
    const renderedPaths = await renderFiles(
      { inputPath: input, samples, options, logWarning },
      fileSystem,
    );
    return await writeOutputFiles(renderedPaths, output, options.format);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
