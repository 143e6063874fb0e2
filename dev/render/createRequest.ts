import { type Beat, findSection } from '../../src/core/beat';
import { hasSong } from '../../src/core/song';
import {
  type ExportRequest,
  type ExportSource,
  findExportBlocker,
} from '../../src/export/exportPlan';
import type { RenderOptions } from './parseArguments';

function selectSource(
  beat: Beat,
  { song, section }: RenderOptions,
): ExportSource {
  if (song && !hasSong(beat)) {
    throw new Error('--song: the beat has no arrangement');
  }
  if (section !== undefined && findSection(beat, section) === undefined) {
    const ids = beat.sections.map(({ id }) => id).join(', ');
    throw new Error(`--section "${section}": the beat's sections are ${ids}`);
  }
  return song ? 'song' : (section ?? beat.sections[0].id);
}

/** Throws, naming the option or the field, unless `beat` gives a sound with `options`. */
export function createRequest(
  beat: Beat,
  options: RenderOptions,
): ExportRequest {
  const { format, level, loops, seed, split: stemSplit } = options;
  const source = selectSource(beat, options);
  const request = { beat, source, format, level, loops, seed, stemSplit };
  const sourceName = source === 'song' ? 'the song' : `section ${source}`;
  switch (findExportBlocker(request)) {
    case 'empty':
      throw new Error(
        `sections[].notes (tracks[].steps in format 1): ${sourceName} has no notes`,
      );
    case 'muted':
      throw new Error(
        `masterVolume, tracks[].volume, tracks[].muted, tracks[].voiceMixes, arrangement[].mutedTracks: everything in ${sourceName} is muted`,
      );
    default:
      return request;
  }
}
