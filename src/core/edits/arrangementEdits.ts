import {
  type ArrangementEntry,
  type Beat,
  MAX_PART_NAME_LENGTH,
  type SectionId,
} from '../beat';
import { updateBeat } from './beatEdits';
import { omitDefaults } from '../defaults';
import { getParts } from '../song';
import { TRACK_KINDS, type TrackKind } from '../soundIds';

// Playback follows a part by its object, so these keep the unchanged ones.

function editParts(
  beat: Beat,
  edit: (parts: ArrangementEntry[]) => void,
): Beat {
  const parts = [...getParts(beat)];
  edit(parts);
  return updateBeat(beat, {
    arrangement: parts.length > 0 ? parts : undefined,
  });
}

export function addPart(beat: Beat, sectionId: SectionId): Beat {
  return editParts(beat, parts => parts.push({ sectionId, repeatCount: 1 }));
}

export function removePart(beat: Beat, partIndex: number): Beat {
  return editParts(beat, parts => parts.splice(partIndex, 1));
}

export function clearSong(beat: Beat): Beat {
  return editParts(beat, parts => parts.splice(0));
}

export function duplicatePart(beat: Beat, partIndex: number): Beat {
  const part = getParts(beat)[partIndex];
  return editParts(
    beat,
    parts => part && parts.splice(partIndex + 1, 0, { ...part }),
  );
}

export function movePart(beat: Beat, fromIndex: number, toIndex: number): Beat {
  return editParts(beat, parts =>
    parts.splice(toIndex, 0, ...parts.splice(fromIndex, 1)),
  );
}

export function updatePart(
  beat: Beat,
  partIndex: number,
  changes: Partial<ArrangementEntry>,
): Beat {
  const part = getParts(beat)[partIndex];
  return editParts(
    beat,
    parts =>
      part && parts.splice(partIndex, 1, omitDefaults({ ...part, ...changes })),
  );
}

/** Blank text removes the name. */
export function setPartName(beat: Beat, partIndex: number, text: string): Beat {
  const name = [...text.trim()].slice(0, MAX_PART_NAME_LENGTH).join('').trim();
  return updatePart(beat, partIndex, { name: name || undefined });
}

export function isMutedInPart(
  part: ArrangementEntry,
  kind: TrackKind,
): boolean {
  return part.mutedTracks?.includes(kind) ?? false;
}

export function togglePartTrack(
  beat: Beat,
  partIndex: number,
  kind: TrackKind,
): Beat {
  const part = getParts(beat)[partIndex];
  const mutedTracks = TRACK_KINDS.filter(
    other => part && isMutedInPart(part, other) !== (other === kind),
  );
  return updatePart(beat, partIndex, {
    mutedTracks: mutedTracks.length > 0 ? mutedTracks : undefined,
  });
}
