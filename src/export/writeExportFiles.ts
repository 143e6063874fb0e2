import type { AudioBackend } from '../audio/audioPlatform';
import type { FileSystem } from '../core/fileSystem';
import { exportMix, exportStems } from './audioExport';
import { type ExportRequest, listFileNames } from './exportPlan';
import type { Task } from '../core/task';
import { exportMidi } from './midiExport';

const EXPORTERS = { wav: exportMix, stems: exportStems, midi: exportMidi };

/** Writes the files of `request` into `directory`, and returns their paths. */
export async function writeExportFiles(
  request: ExportRequest,
  directory: string,
  {
    audio,
    fileSystem,
    task,
  }: {
    audio: AudioBackend;
    fileSystem: FileSystem;
    task: Task;
  },
): Promise<string[]> {
  // Android misreads `#`, `?` and `%` when it writes a file, but not when it renames one.
  const getPartialPath = (fileIndex: number) =>
    `${directory}/${fileIndex}.part`;

  await fileSystem.createDirectory(directory);
  await EXPORTERS[request.format](request, {
    audio,
    task,
    openFile: fileIndex => bytes =>
      fileSystem.appendFile(getPartialPath(fileIndex), bytes),
  });

  const filePaths = listFileNames(request.beat, request.format).map(
    name => `${directory}/${name}`,
  );
  for (const [fileIndex, filePath] of filePaths.entries()) {
    await fileSystem.moveFile(getPartialPath(fileIndex), filePath);
  }
  return filePaths;
}
