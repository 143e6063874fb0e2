import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Beat, hasSteps } from '../../src/core/beat';
import { systemClock } from '../../src/core/clock';
import { listAudibleTracks } from '../../src/export/exportPlan';
import { createExportTask } from '../../src/export/exportTask';
import { writeExportFiles } from '../../src/export/writeExportFiles';
import { nodeAudio } from '../audio/nodeAudio';
import { enforcePhoneLimits } from '../audio/phoneLimits';
import { createFakeFileSystem } from '../fileSystem.fake';
import { parseArguments } from './parseArguments';
import { readBeatFile } from './readBeatFile';

function assertExportable(beat: Beat): void {
  if (!hasSteps(beat)) {
    throw new Error('tracks[].steps: the beat has no steps');
  }
  if (listAudibleTracks(beat).length === 0) {
    throw new Error(
      'masterVolume, tracks[].volume, tracks[].muted, tracks[].voiceMixes: everything is muted',
    );
  }
}

/** Resolves relative paths against `workingDirectory`, and returns the paths written. */
export async function runRenderCommand(
  args: string[],
  workingDirectory: string,
): Promise<string[]> {
  const { inputPath, outputPath, ...options } = parseArguments(args);
  const input = path.resolve(workingDirectory, inputPath);
  const output = path.resolve(workingDirectory, outputPath);
  if (input === output) {
    throw new Error(`The output path "${outputPath}" is the input file`);
  }
  const beat = await readBeatFile(input);
  assertExportable(beat);

  // Rendering into memory first leaves no partial file after a failure.
  const fileSystem = createFakeFileSystem();
  const renderedPaths = await writeExportFiles(
    { beat, ...options },
    fileSystem.cacheDirectory,
    {
      audio: enforcePhoneLimits(nodeAudio),
      fileSystem,
      task: createExportTask({ clock: systemClock }),
    },
  );

  const writtenPaths: string[] = [];
  for (const renderedPath of renderedPaths) {
    const filePath =
      options.format === 'stems'
        ? path.join(output, path.posix.basename(renderedPath))
        : output;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, fileSystem.readFile(renderedPath));
    writtenPaths.push(filePath);
  }
  return writtenPaths;
}
