import {
  type BarCount,
  type Beat,
  getNotes,
  getPadSound,
  getTickCount,
  type Section,
  type VariationKind,
} from '../beat';
import { findNote, mergeNotes, replaceNotes } from '../edits/noteEdits';
import { resizeSection } from '../edits/sectionEdits';
import { getChannelGain } from '../gain';
import type { DrumNote, Note } from '../notes';
import { isDrumMuted } from '../events/sequence';
import {
  type DrumVoiceId,
  INSTRUMENT_IDS,
  TRACK_KINDS,
  type TrackKind,
} from '../soundIds';
import {
  TICKS_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
  TICKS_PER_STEP,
} from '../ticks';

const FILL_TICKS = 2 * TICKS_PER_QUARTER_NOTE;

/** One hit for each step of the fill. */
const FILL_HITS: readonly [DrumVoiceId, velocity: number][] = [
  ['snare', 104],
  ['snare', 72],
  ['snare', 92],
  ['tomHigh', 100],
  ['tomHigh', 88],
  ['tomMid', 108],
  ['tomLow', 104],
  ['tomLow', 120],
];

const CRASH_VELOCITY = 112;
const RIDE_VELOCITY = 76;
const SOFTENED_VELOCITY_RATIO = 0.55;

/** The drums that carry a groove's weight. The others keep time. */
const MAIN_VOICES: readonly DrumVoiceId[] = [
  'kick',
  'kickAlt',
  'snare',
  'snareAlt',
  'clap',
  'crash',
];

/** The first of `voices` whose pad still plays that drum, since a pad may be muted or hold a vocal. */
function findDrum(
  beat: Beat,
  ...voices: DrumVoiceId[]
): DrumVoiceId | undefined {
  return voices.find(voice => {
    const pad = getPadSound(beat, voice);
    return (
      pad.kind === 'kit' && pad.voice === voice && !isDrumMuted(beat, voice)
    );
  });
}

function addDrumNotes(section: Section, notes: readonly DrumNote[]): Section {
  return replaceNotes(
    section,
    'drums',
    mergeNotes('drums', getNotes(section, 'drums'), notes),
  );
}

/** Replaces the last two quarter notes of the drums with a snare and tom figure. */
export function addFill(section: Section, beat: Beat): Section {
  const startTick = getTickCount(section) - FILL_TICKS;
  const keptNotes = getNotes(section, 'drums').filter(
    note => note.tick < startTick,
  );
  const fillNotes = FILL_HITS.map(([voice, velocity], index) => ({
    tick: startTick + index * TICKS_PER_STEP,
    velocity,
    voice: findDrum(beat, voice) ?? 'snare',
  }));
  return replaceNotes(section, 'drums', [...keptNotes, ...fillNotes]);
}

/** Returns `section` itself if it starts with that cymbal already, or the pads have none. */
export function addCrash(section: Section, beat: Beat): Section {
  const voice = findDrum(beat, 'crash', 'ride', 'hatOpen');
  return voice === undefined ||
    findNote(section, { trackKind: 'drums', voice }, 0) !== undefined
    ? section
    : addDrumNotes(section, [{ tick: 0, velocity: CRASH_VELOCITY, voice }]);
}

/** The notes that start first, if that is in the first bar. */
function listOpeningNotes<AnyNote extends Note>(notes: readonly AnyNote[]) {
  const firstTick = notes.reduce(
    (tick, note) => Math.min(tick, note.tick),
    TICKS_PER_BAR - 1,
  );
  return notes.filter(note => note.tick === firstTick);
}

/** One bar that holds the section's opening notes under a crash, which ends a song on its home chord. */
function createEnding(section: Section, beat: Beat): Section {
  const drums = listOpeningNotes(getNotes(section, 'drums')).map(
    ({ voice, velocity }) => ({ tick: 0, voice, velocity }),
  );
  const ending = INSTRUMENT_IDS.reduce(
    (result, kind) =>
      replaceNotes(
        result,
        kind,
        listOpeningNotes(getNotes(section, kind)).map(
          ({ midiNote, velocity }) => ({
            tick: 0,
            midiNote,
            velocity,
            durationTicks: TICKS_PER_BAR,
          }),
        ),
      ),
    replaceNotes({ id: section.id, bars: 1, notes: {} }, 'drums', drums),
  );
  return addCrash(ending, beat);
}

/** Doubles the backbeat and adds a cymbal on the quarter notes. */
function intensifyDrums(section: Section, beat: Beat): Section {
  const notes = getNotes(section, 'drums');
  const isUsed = (voice: DrumVoiceId) =>
    notes.some(note => note.voice === voice);
  const findUnusedDrum = (...voices: DrumVoiceId[]) =>
    findDrum(beat, ...voices.filter(voice => !isUsed(voice)));

  const layer = findUnusedDrum('clap', 'snare', 'snareAlt');
  const backbeats = notes.filter(
    ({ voice, ghost }) => !ghost && (voice === 'snare' || voice === 'clap'),
  );
  const cymbal = findUnusedDrum('ride', 'shaker', 'cowbell');
  const quarterNoteTicks = Array.from(
    { length: getTickCount(section) / TICKS_PER_QUARTER_NOTE },
    (_, index) => index * TICKS_PER_QUARTER_NOTE,
  );
  return addDrumNotes(section, [
    ...(layer ? backbeats.map(note => ({ ...note, voice: layer })) : []),
    ...(cymbal
      ? quarterNoteTicks.map(tick => ({
          tick,
          velocity: RIDE_VELOCITY,
          voice: cymbal,
        }))
      : []),
  ]);
}

function softenNotes<AnyNote extends { velocity: number }>(
  notes: readonly AnyNote[],
) {
  return notes.map(note => ({
    ...note,
    velocity: Math.ceil(note.velocity * SOFTENED_VELOCITY_RATIO),
  }));
}

/** Keeps the drums that keep time, and of the main ones only each bar's first hit, softly. */
function thinDrums(section: Section): Section {
  const notes = getNotes(section, 'drums');
  const isMain = (note: DrumNote) => MAIN_VOICES.includes(note.voice);
  const timekeeping = notes.filter(note => !isMain(note));
  const main = notes.filter(isMain);
  if (main.length === 0 || timekeeping.length === 0) {
    return replaceNotes(section, 'drums', softenNotes(notes));
  }
  const downbeats = main.filter(note => note.tick % TICKS_PER_BAR === 0);
  return replaceNotes(section, 'drums', [
    ...timekeeping,
    ...softenNotes(downbeats),
  ]);
}

function softenInstruments(section: Section): Section {
  return INSTRUMENT_IDS.reduce(
    (result, kind) =>
      replaceNotes(result, kind, softenNotes(getNotes(section, kind))),
    section,
  );
}

/** The tracks that are heard in `section`, in `TRACK_KINDS` order. */
export function listTracks(beat: Beat, section: Section): TrackKind[] {
  return beat.tracks
    .filter(track => section.notes[track.kind] && getChannelGain(track) > 0)
    .map(track => track.kind)
    .sort((a, b) => TRACK_KINDS.indexOf(a) - TRACK_KINDS.indexOf(b));
}

export function hasChords(tracks: readonly TrackKind[]): boolean {
  return tracks.includes('synth') || tracks.includes('epiano');
}

function createBreak(phrase: Section, beat: Beat): Section {
  const section = hasChords(listTracks(beat, phrase))
    ? replaceNotes(phrase, 'bass', [])
    : softenInstruments(phrase);
  return addFill(thinDrums(section), beat);
}

/** A fill keeps the length of `source`, an ending has one bar, and the other kinds have `bars`. */
export function createVariation(
  kind: VariationKind,
  source: Section,
  bars: BarCount,
  beat: Beat,
): Section {
  // A hook is never shorter than its source. It is lengthened so that its crash does not sound in every bar.
  const hookBars = Math.max(source.bars, bars) as BarCount;
  switch (kind) {
    case 'hook':
      return addCrash(
        intensifyDrums(resizeSection(source, hookBars), beat),
        beat,
      );
    case 'crash':
      return addCrash(resizeSection(source, hookBars), beat);
    case 'fill':
      return addFill(source, beat);
    case 'break':
      return createBreak(resizeSection(source, bars), beat);
    case 'excerpt':
      return resizeSection(source, bars);
    case 'soft':
      return softenInstruments(thinDrums(resizeSection(source, bars)));
    case 'ending':
      return createEnding(source, beat);
  }
}
