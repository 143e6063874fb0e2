import isEqual from 'fast-deep-equal';

import { type Beat, findSection, getNotes, type Section } from '../beat';
import { omitDefaults } from '../defaults';
import { replaceNotes } from '../edits/noteEdits';
import { deleteSection } from '../edits/sectionEdits';
import { TRACK_KINDS, type TrackKind } from '../soundIds';
import { createVariation } from './sectionVariations';

/** Makes `section` the user's own: it no longer follows a source. */
export function unlinkVariation(section: Section): Section {
  return omitDefaults({ ...section, variation: undefined });
}

/** Removes the sections that Make a song added and the user has not edited. */
export function removeVariations(beat: Beat): Beat {
  return beat.sections
    .filter(section => section.variation)
    .map(section => section.id)
    .reduce(deleteSection, beat);
}

function listChangedTracks(before: Section, after: Section): TrackKind[] {
  return TRACK_KINDS.filter(
    kind =>
      before.bars !== after.bars ||
      !isEqual(before.notes[kind], after.notes[kind]),
  );
}

function updateVariation(section: Section, before: Beat, after: Beat): Section {
  const { variation } = section;
  const previous = findSection(before, section.id);
  // Make a song creates a new `variation` object, and any other edit keeps it.
  if (variation === undefined || variation !== previous?.variation) {
    return section;
  }
  const previousSource = findSection(before, variation.sourceId);
  const source = findSection(after, variation.sourceId);
  if (source === undefined || previousSource === undefined) {
    return unlinkVariation(section);
  }
  const changedTracks = listChangedTracks(previousSource, source);
  if (changedTracks.length === 0) {
    const isEdited = listChangedTracks(previous, section).length > 0;
    return isEdited ? unlinkVariation(section) : section;
  }
  const derived = createVariation(variation.kind, source, section.bars, after);
  // The other tracks keep their notes: they may be locked, and `derived` depends on the current pads and mutes.
  const replacedTracks: readonly TrackKind[] =
    derived.bars === section.bars ? changedTracks : TRACK_KINDS;
  return replacedTracks.reduce<Section>(
    (result, kind) => replaceNotes(result, kind, getNotes(derived, kind)),
    { ...section, bars: derived.bars },
  );
}

/** Completes the edit from `before` to `after`: a variation follows its source, until it is edited itself. */
export function updateVariations(before: Beat, after: Beat): Beat {
  if (before.sections === after.sections) {
    return after;
  }
  const sections = after.sections.map(section =>
    updateVariation(section, before, after),
  );
  return { ...after, sections: sections as Beat['sections'] };
}
