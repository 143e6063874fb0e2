import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { systemClock } from '../../src/core/clock';
import {
  type ExportBlocker,
  findExportBlocker,
} from '../../src/export/exportPlan';
import { createTask } from '../../src/core/task';
import { writeExportFiles } from '../../src/export/writeExportFiles';
import { nodeAudio } from '../audio/nodeAudio';
import { enforcePhoneLimits } from '../audio/phoneLimits';
import { createFakeFileSystem } from '../fileSystem.fake';
import { parseArguments } from './parseArguments';
import { readBeatFile } from './readBeatFile';

const BLOCKER_MESSAGES: Record<ExportBlocker, string> = {
  empty: 'tracks[].steps: the beat has no steps',
  muted:
    'masterVolume, tracks[].volume, tracks[].muted, tracks[].voiceMixes: everything is muted',
};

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
  const blocker = findExportBlocker(beat);
  if (blocker !== undefined) {
    throw new Error(BLOCKER_MESSAGES[blocker]);
  }

  // Rendering into memory first leaves no partial file after a failure.
  const fileSystem = createFakeFileSystem();
  const renderedPaths = await writeExportFiles(
    { beat, ...options },
    fileSystem.cacheDirectory,
    {
      audio: enforcePhoneLimits(nodeAudio),
      fileSystem,
      task: createTask({ clock: systemClock }),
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
