import isEqual from 'fast-deep-equal';

import {
  type BarCount,
  type Beat,
  countNotes,
  findSection,
  type Section,
  type VariationKind,
} from '../beat';
import { findExceededLimit } from '../limits';
import {
  findFreeSectionId,
  putSection,
  resizeSection,
} from '../edits/sectionEdits';
import {
  addCrash,
  addFill,
  createVariation,
  hasChords,
  listTracks,
} from './sectionVariations';
import {
  canFitParts,
  createArrangement,
  getPhraseBars,
  type PartPlan,
} from './songLength';
import { removeVariations } from './variationLinks';
import { TRACK_KINDS, type TrackKind } from '../soundIds';

/** The beat's section with the notes of that variation of `source`, added if needed. Undefined when the beat has no room for it. */
type AddVariation = (
  source: Section,
  kind: VariationKind,
  bars?: BarCount,
) => Section | undefined;

interface SongPlan {
  inSongOrder: PartPlan[];
  byImportance: PartPlan[];
}

/** The first section that is heard is the verse, and the busiest other one the hook. */
function assignRoles(beat: Beat) {
  const getDensity = (section: Section) => countNotes(section) / section.bars;
  const [verse = beat.sections[0], ...rest] = beat.sections.filter(
    section => listTracks(beat, section).length > 0,
  );
  const others = rest.filter(({ notes }) => !isEqual(notes, verse.notes));
  // A section that ends with a fill leads to a hook instead of being one.
  const hook =
    [...others]
      .sort((a, b) => getDensity(b) - getDensity(a))
      .find(section => !isEqual(addFill(section, beat), section)) ?? verse;
  return { verse, hook, others: others.filter(section => section !== hook) };
}

/** The intro has only the chords, or else one track played softly. The outro drops the drums or the bass. */
function planOuterParts(
  beat: Beat,
  verse: Section,
  addVariation: AddVariation,
): [intro: PartPlan, outro: PartPlan] {
  const bars = Math.min(verse.bars, getPhraseBars(beat.bpm)) as BarCount;
  const section = addVariation(verse, 'excerpt', bars) ?? verse;
  const tracks = listTracks(beat, section);
  if (tracks.length > 1 && hasChords(tracks)) {
    return [
      { name: 'Intro', weight: 1, section, mutedTracks: tracks.slice(0, -1) },
      { name: 'Outro', weight: 1, section, mutedTracks: tracks.slice(0, 1) },
    ];
  }
  const soft = addVariation(verse, 'soft', section.bars) ?? section;
  const mutedTracks = tracks.slice(1);
  return [
    { name: 'Intro', weight: 1, section: soft, mutedTracks },
    {
      name: 'Outro',
      weight: 1,
      section: tracks.length > 1 ? section : soft,
      mutedTracks,
    },
  ];
}

/** Every part that the song could have. Variations are added most important first, since letters may run out. */
function planParts(beat: Beat, addVariation: AddVariation): SongPlan {
  const roles = assignRoles(beat);
  const phraseBars = getPhraseBars(beat.bpm);
  const hookKind = roles.hook === roles.verse ? 'hook' : 'crash';
  const isHookComplete =
    hookKind === 'crash' && addCrash(roles.hook, beat) === roles.hook;
  const hookSection = isHookComplete
    ? roles.hook
    : (addVariation(roles.hook, hookKind, phraseBars) ?? roles.hook);
  const fillSection = addVariation(roles.verse, 'fill');
  const breakSection = addVariation(roles.verse, 'break', phraseBars);
  const [intro, outro] = planOuterParts(beat, roles.verse, addVariation);
  const endSection = addVariation(roles.verse, 'ending');

  const tracks = listTracks(beat, roles.verse);
  // The verse leaves one instrument to the hook if it has all, or if nothing else sets them apart.
  let mutedTracks: TrackKind[] = [];
  if (tracks.length === TRACK_KINDS.length) {
    mutedTracks = ['synth'];
  } else if (hookSection === roles.verse) {
    mutedTracks = tracks.slice(1).slice(-1);
  }
  // A long verse has no time for a second pass, so its only one has the fill.
  const isLong = roles.verse.bars > phraseBars;
  const verseSection = (isLong && fillSection) || roles.verse;
  const verse = {
    name: 'Verse',
    weight: 3,
    section: verseSection,
    mutedTracks,
  };
  const fill = fillSection && {
    ...verse,
    name: 'Fill',
    weight: 0,
    section: fillSection,
    completesPhrase: true,
  };
  const firstHook = { name: 'Hook', weight: 3.5, section: hookSection };
  const lastHook = { ...firstHook, weight: 4 };
  const end = endSection && { name: 'End', weight: 0, section: endSection };

  const used = [fillSection, breakSection, intro.section, endSection];
  const others = roles.others.filter(section => !used.includes(section));
  const breakSource = breakSection ?? others.pop();
  const breakPart = {
    name: 'Break',
    weight: breakSection ? 0 : 2,
    section: breakSource ?? roles.verse,
    mutedTracks: breakSource ? [] : tracks.slice(0, -1).slice(0, 1),
  };
  const verses = others.map(section => ({ name: 'Verse', weight: 2, section }));

  // prettier-ignore
  return {
    inSongOrder: [intro, verse, fill, firstHook, ...verses, breakPart, lastHook, outro, end].filter(part => !!part),
    byImportance: [verse, firstHook, ...verses, breakPart, fill, lastHook, intro, outro, end].filter(part => !!part),
  };
}

/** The notes that are heard in `bars` bars of `part`. */
function getAudibleNotes(beat: Beat, part: PartPlan, bars = part.section.bars) {
  const { notes } = resizeSection(part.section, bars);
  return listTracks(beat, part.section)
    .filter(kind => !part.mutedTracks?.includes(kind))
    .map(kind => [kind, notes[kind]]);
}

function isSoundEqual(beat: Beat, a: PartPlan, b: PartPlan | undefined) {
  const bars = Math.max(a.section.bars, b?.section.bars ?? 1) as BarCount;
  return (
    b !== undefined &&
    isEqual(getAudibleNotes(beat, a, bars), getAudibleNotes(beat, b, bars))
  );
}

/** Leaves out each part that is silent, sounds like its neighbor, or makes the song too long. */
function selectParts(
  beat: Beat,
  { inSongOrder, byImportance }: SongPlan,
): PartPlan[] {
  const [verse, ...candidates] = byImportance;
  return candidates.reduce(
    (selected, candidate) => {
      const parts = inSongOrder.filter(
        part => part === candidate || selected.includes(part),
      );
      const index = parts.indexOf(candidate);
      const isUseful =
        getAudibleNotes(beat, candidate).length > 0 &&
        !isSoundEqual(beat, candidate, parts[index - 1]) &&
        !isSoundEqual(beat, candidate, parts[index + 1]);
      return isUseful && canFitParts(parts, beat.bpm) ? parts : selected;
    },
    [verse!],
  );
}

/** Arranges the beat's sections into a song of about two minutes. Variations become new sections, and replace those of an earlier song. */
export function makeSong(input: Beat): Beat {
  const original = removeVariations(input);
  let beat = original;

  const addVariation: AddVariation = (
    source,
    kind,
    requestedBars = source.bars,
  ) => {
    const { bars, notes } = createVariation(
      kind,
      source,
      requestedBars,
      original,
    );
    const existing = beat.sections.find(
      section => section.bars === bars && isEqual(section.notes, notes),
    );
    const id = findFreeSectionId(beat);
    if (existing !== undefined || id === undefined) {
      return existing;
    }
    const extended = putSection(beat, {
      id,
      bars,
      notes,
      variation: { sourceId: source.id, kind },
    });
    if (findExceededLimit(extended) === undefined) {
      beat = extended;
    }
    return findSection(beat, id);
  };

  const plan = planParts(original, addVariation);
  const parts = selectParts(beat, plan);
  const sections = beat.sections.filter(
    section =>
      original.sections.includes(section) ||
      parts.some(part => part.section === section),
  );
  return {
    ...beat,
    sections: sections as Beat['sections'],
    arrangement: createArrangement(parts, beat.bpm),
  };
}
