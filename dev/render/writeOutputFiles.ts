import { copyFile, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { ExportFormat } from '../../src/export/exportPlan';
import { describeFileError } from './describeFileError';

/** Copies the rendered files to `outputPath`, all or none, and returns their new paths. */
export async function writeOutputFiles(
  renderedPaths: readonly string[],
  outputPath: string,
  format: ExportFormat,
): Promise<string[]> {
  const writtenPaths: string[] = [];
  for (const renderedPath of renderedPaths) {
    const filePath =
      format === 'stems'
        ? path.join(outputPath, path.basename(renderedPath))
        : outputPath;
    try {
      await mkdir(path.dirname(filePath), { recursive: true });
      // It removes its own partial file when it fails.
      await copyFile(renderedPath, filePath);
    } catch (cause) {
      await Promise.all(writtenPaths.map(writtenPath => rm(writtenPath)));
      const reason = describeFileError(cause as Error);
      throw new Error(`Cannot write "${filePath}": ${reason}`, { cause });
    }
    writtenPaths.push(filePath);
  }
  return writtenPaths;
}
