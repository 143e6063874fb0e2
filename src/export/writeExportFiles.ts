import { type AudioExportServices, exportAudio } from './audio/audioExport';
import { PARTIAL_FILE_PREFIX } from './exportDirectory';
import { FILE_TYPES, listExportFiles } from './exportFiles';
import type { ExportRequest } from './exportPlan';
import { exportMidi } from './midi/midiExport';
import { createScore } from './score';

/** Writes the files of `request` into `directory`, and returns their paths. */
export async function writeExportFiles(
  request: ExportRequest,
  directory: string,
  services: AudioExportServices,
): Promise<string[]> {
  const { fileSystem, task } = services;
  const score = createScore(request, task);
  const { extension } = FILE_TYPES[request.format];
  const files = listExportFiles(request).map((file, index) => ({
    ...file,
    // Android misreads `#`, `?` and `%` when it writes a file, but not when it renames one.
    path: `${directory}/${PARTIAL_FILE_PREFIX}${index}.${extension}`,
  }));

  await fileSystem.createDirectory(directory);
  if (request.format === 'midi') {
    await exportMidi(request, score, task, bytes =>
      fileSystem.appendFile(files[0]!.path, bytes),
    );
  } else {
    await exportAudio(request, score, files, services);
  }
  for (const { path, name } of files) {
    await fileSystem.moveFile(path, `${directory}/${name}`);
  }
  return files.map(({ name }) => `${directory}/${name}`);
}
