import { type Beat, getNotes, type Section, type SectionId } from '../beat';
import { omitDefaults } from '../defaults';
import {
  createNote,
  getNoteSound,
  type Note,
  type NoteFields,
  omitNoteDefaults,
  type TrackNote,
} from '../notes';
import { getLaneKey, getSoundKey, type Sound } from '../sound';
import type { TrackKind } from '../soundIds';
import { addMissingTracks } from './trackEdits';

/** Applies `update` to one section, and adds the tracks that its notes need. */
export function updateSection(
  beat: Beat,
  sectionId: SectionId,
  update: (section: Section) => Section,
): Beat {
  const sections = beat.sections.map(section =>
    section.id === sectionId ? update(section) : section,
  );
  return addMissingTracks({ ...beat, sections: sections as Beat['sections'] });
}

/** `section` with `notes` on one track. Defaults and an empty list are not stored. */
export function replaceNotes<Kind extends TrackKind>(
  section: Section,
  kind: Kind,
  notes: readonly TrackNote<Kind>[],
): Section {
  const storedNotes =
    notes.length > 0 ? notes.map(omitNoteDefaults) : undefined;
  return {
    ...section,
    notes: omitDefaults({ ...section.notes, [kind]: storedNotes }),
  };
}

export function updateNotes<Kind extends TrackKind>(
  beat: Beat,
  sectionId: SectionId,
  kind: Kind,
  update: (notes: readonly TrackNote<Kind>[]) => readonly TrackNote<Kind>[],
): Beat {
  return updateSection(beat, sectionId, section =>
    replaceNotes(section, kind, update(getNotes(section, kind))),
  );
}

/** `notes` followed by `addedNotes`, each of which replaces the note on its tick and lane. */
export function mergeNotes<AnyNote extends Note>(
  kind: TrackKind,
  notes: readonly AnyNote[],
  addedNotes: readonly AnyNote[],
): AnyNote[] {
  const getKey = (note: Note) =>
    `${note.tick}:${getLaneKey(getNoteSound(kind, note))}`;
  const added = new Map(addedNotes.map(note => [getKey(note), note]));
  const addedTicks = new Set(addedNotes.map(note => note.tick));
  const keptNotes = notes.filter(
    note => !addedTicks.has(note.tick) || !added.has(getKey(note)),
  );
  return [...keptNotes, ...added.values()];
}

/** Adds a note. It replaces the same sound on its tick, or any on a monophonic track. */
export function putNote(
  beat: Beat,
  sectionId: SectionId,
  sound: Sound,
  fields: NoteFields,
): Beat {
  return updateNotes(beat, sectionId, sound.trackKind, notes =>
    mergeNotes(sound.trackKind, notes, [createNote(sound, fields)]),
  );
}

function isNoteAt(note: Note, sound: Sound, tick: number): boolean {
  return (
    note.tick === tick &&
    getSoundKey(getNoteSound(sound.trackKind, note)) === getSoundKey(sound)
  );
}

export function findNote(
  section: Section,
  sound: Sound,
  tick: number,
): Note | undefined {
  return getNotes(section, sound.trackKind).find(note =>
    isNoteAt(note, sound, tick),
  );
}

export function removeNote(
  beat: Beat,
  sectionId: SectionId,
  sound: Sound,
  tick: number,
): Beat {
  return updateNotes(beat, sectionId, sound.trackKind, notes =>
    notes.filter(note => !isNoteAt(note, sound, tick)),
  );
}

export function clearTrack(
  beat: Beat,
  sectionId: SectionId,
  kind: TrackKind,
): Beat {
  return updateNotes(beat, sectionId, kind, () => []);
}
