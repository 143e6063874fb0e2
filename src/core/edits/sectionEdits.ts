import {
  type BarCount,
  type Beat,
  getNotes,
  getTickCount,
  type Section,
  SECTION_IDS,
  type SectionId,
} from '../beat';
import { updateBeat } from './beatEdits';
import { replaceNotes, updateSection } from './noteEdits';
import { getDurationTicks, isDrumNote, type Note } from '../notes';
import { getParts } from '../song';
import { TRACK_KINDS } from '../soundIds';
import { addMissingTracks } from './trackEdits';

function isHeldPast(note: Note, endTick: number): boolean {
  return (
    !isDrumNote(note) &&
    note.tick < endTick &&
    note.tick + getDurationTicks(note) > endTick
  );
}

function repeatNotes(notes: readonly Note[], tickCount: number, count: number) {
  return Array.from({ length: count }, (_, index) =>
    notes.map(note => ({ ...note, tick: note.tick + index * tickCount })),
  ).flat();
}

function truncateNotes(notes: readonly Note[], endTick: number): Note[] {
  return notes
    .filter(note => note.tick < endTick)
    .map(note =>
      isHeldPast(note, endTick)
        ? { ...note, durationTicks: endTick - note.tick }
        : note,
    );
}

/** Lengthening repeats the bars. Shortening drops the later ones and ends held notes. */
export function resizeSection(section: Section, bars: BarCount): Section {
  if (bars === section.bars) {
    return section;
  }
  const resizeNotes = (notes: readonly Note[]) =>
    bars > section.bars
      ? repeatNotes(notes, getTickCount(section), bars / section.bars)
      : truncateNotes(notes, getTickCount({ bars }));
  return TRACK_KINDS.reduce(
    (resized, kind) =>
      replaceNotes(resized, kind, resizeNotes(getNotes(section, kind))),
    { ...section, bars },
  );
}

export function setSectionBars(
  beat: Beat,
  sectionId: SectionId,
  bars: BarCount,
): Beat {
  return updateSection(beat, sectionId, section =>
    resizeSection(section, bars),
  );
}

/** How many notes shortening `section` to `bars` removes, and how many held ones it cuts. */
export function countShorteningLosses(section: Section, bars: BarCount) {
  const endTick = getTickCount({ bars });
  const notes = TRACK_KINDS.flatMap(kind => getNotes(section, kind));
  return {
    removedCount: notes.filter(note => note.tick >= endTick).length,
    cutCount: notes.filter(note => isHeldPast(note, endTick)).length,
  };
}

/**
 * The letter after the last one in use, or else the first free letter.
 * Undefined when all eight are in use.
 */
export function findFreeSectionId(beat: Beat): SectionId | undefined {
  const usedIds = beat.sections.map(section => section.id);
  const freeIds = SECTION_IDS.filter(id => !usedIds.includes(id));
  return freeIds.find(id => usedIds.every(usedId => usedId < id)) ?? freeIds[0];
}

/** Adds `section`, or replaces the one with its id. Sections stay in alphabetical order. */
export function putSection(beat: Beat, section: Section): Beat {
  const sections = [
    section,
    ...beat.sections.filter(({ id }) => id !== section.id),
  ].sort((a, b) => a.id.localeCompare(b.id));
  return addMissingTracks({ ...beat, sections: sections as Beat['sections'] });
}

/** Also removes the song's parts that play the section. The last section stays. */
export function deleteSection(beat: Beat, sectionId: SectionId): Beat {
  const [first, ...others] = beat.sections.filter(({ id }) => id !== sectionId);
  if (first === undefined) {
    return beat;
  }
  const parts = getParts(beat).filter(part => part.sectionId !== sectionId);
  return updateBeat(beat, {
    sections: [first, ...others],
    arrangement: parts.length > 0 ? parts : undefined,
  });
}
