import {
  type Beat,
  createTrack,
  findTrack,
  getNotes,
  type Section,
  SECTION_IDS,
  type SectionId,
} from '../beat';
import { updateBeat } from '../edits/beatEdits';
import { wrap } from '../math';
import { replaceNotes } from '../edits/noteEdits';
import {
  getMode,
  type ScaleLock,
  SEMITONES_PER_OCTAVE,
} from '../harmony/scales';
import { putSection } from '../edits/sectionEdits';
import { INSTRUMENT_IDS, TRACK_KINDS, type TrackKind } from '../soundIds';
import { removeTrack, updateTrack } from '../edits/trackEdits';
import { createGrooveSection, type Groove } from './groove';

/** A minor key has the notes of the major key this far above it. */
const RELATIVE_MAJOR_SEMITONES = 3;
/** Keeps a bass line that reaches down to F1 within MIDI 24. */
const MAX_SHIFT_DOWN_SEMITONES = 5;

/** Replaces the track's preset, level and effects. Pads keep their sounds and mixes. */
function applyMix(beat: Beat, kind: TrackKind, groove: Groove): Beat {
  return updateTrack(beat, kind, ({ id, padSounds, voiceMixes }) => ({
    ...createTrack(kind),
    ...groove.mixes[kind],
    id,
    padSounds,
    voiceMixes,
  }));
}

/**
 * Makes a beat without notes into `groove`: its tempo, scale, sounds and
 * effects, with its two sections in the beat's first two.
 */
export function applyGroove(beat: Beat, groove: Groove): Beat {
  const { bpm, swing, kitId, scaleLock, reverbSize, echoTicks, vinyl } = groove;
  let result = updateBeat(beat, {
    bpm,
    swing,
    kitId,
    scaleLock,
    reverbSize,
    echoTicks,
    vinyl,
  });
  for (const kind of TRACK_KINDS) {
    result =
      kind === 'drums' || groove.mixes[kind] !== undefined
        ? applyMix(result, kind, groove)
        : removeTrack(result, kind);
  }
  const firstId = beat.sections[0].id;
  const secondId =
    beat.sections[1]?.id ?? SECTION_IDS.find(id => id !== firstId)!;
  // Sections are in alphabetical order, and the verse comes first.
  return [firstId, secondId]
    .sort()
    .map((id, index) => createGrooveSection(id, groove.sections[index]!))
    .reduce(putSection, result);
}

function getMajorRoot(scaleLock: ScaleLock): number {
  return (
    scaleLock.root +
    (getMode(scaleLock) === 'minor' ? RELATIVE_MAJOR_SEMITONES : 0)
  );
}

/** Moves the notes to the key signature of `to`. */
function transposeSection(
  section: Section,
  from: ScaleLock,
  to: ScaleLock,
): Section {
  const interval = getMajorRoot(to) - getMajorRoot(from);
  const shift =
    wrap(interval + MAX_SHIFT_DOWN_SEMITONES, SEMITONES_PER_OCTAVE) -
    MAX_SHIFT_DOWN_SEMITONES;
  return INSTRUMENT_IDS.reduce(
    (result, kind) =>
      replaceNotes(
        result,
        kind,
        getNotes(section, kind).map(note => ({
          ...note,
          midiNote: note.midiNote + shift,
        })),
      ),
    section,
  );
}

/**
 * Replaces one section with the groove's verse, in the beat's key if it has one.
 * The tempo and the existing tracks stay; a new track gets the groove's sound.
 */
export function replaceSectionWithGroove(
  beat: Beat,
  sectionId: SectionId,
  groove: Groove,
): Beat {
  const section = transposeSection(
    createGrooveSection(sectionId, groove.sections[0]),
    groove.scaleLock,
    beat.scaleLock ?? groove.scaleLock,
  );
  const newKinds = TRACK_KINDS.filter(
    kind =>
      section.notes[kind] !== undefined && findTrack(beat, kind) === undefined,
  );
  return newKinds.reduce(
    (result, kind) => applyMix(result, kind, groove),
    putSection(beat, section),
  );
}
