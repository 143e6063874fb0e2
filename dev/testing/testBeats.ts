import {
  type BarCount,
  type Beat,
  createBeat,
  findSection,
  getNotes,
  type SectionId,
} from '../../src/core/beat';
import { MAX_CHORD_NOTE_COUNT } from '../../src/core/limits';
import { putNote } from '../../src/core/edits/noteEdits';
import {
  DEFAULT_VELOCITY,
  type DrumNote,
  isDrumNote,
  type PitchedNote,
} from '../../src/core/notes';
import { putSection, setSectionBars } from '../../src/core/edits/sectionEdits';
import type { Sound } from '../../src/core/sound';
import {
  DRUM_VOICE_IDS,
  type InstrumentId,
  isDrumVoiceId,
  type TrackKind,
} from '../../src/core/soundIds';
import { TICKS_PER_STEP } from '../../src/core/ticks';

/** A note written on the step grid. Any field of a note overrides the short form. */
export interface TestStep extends Partial<
  Omit<DrumNote & PitchedNote, 'voice'>
> {
  index?: number;
  /** A drum voice id, or a MIDI note number. */
  voice: string | number;
  lengthInSteps?: number;
  trackKind?: TrackKind;
}

/**
 * Adds `steps` to a section. They default to velocity 100, and to the drums
 * track for a drum voice or the Bass track for a MIDI note.
 */
export function putTestSteps(
  beat: Beat,
  steps: TestStep[],
  sectionId: SectionId = 'A',
): Beat {
  return steps.reduce((result, step) => {
    const {
      index = 0,
      lengthInSteps = 1,
      trackKind = 'bass',
      voice,
      ...fields
    } = step;
    const sound: Sound =
      typeof voice === 'string' && isDrumVoiceId(voice)
        ? { trackKind: 'drums', voice }
        : { trackKind: trackKind as InstrumentId, midiNote: Number(voice) };
    return putNote(result, sectionId, sound, {
      tick: index * TICKS_PER_STEP,
      velocity: DEFAULT_VELOCITY,
      durationTicks: lengthInSteps * TICKS_PER_STEP,
      ...fields,
    });
  }, beat);
}

/** A new beat whose section A has `steps` and `fields.bars` bars. */
export function createTestBeat(
  steps: TestStep[] = [],
  { bars = 1, ...fields }: Partial<Beat> & { bars?: BarCount } = {},
): Beat {
  const emptyBeat = createBeat({
    id: 'test-beat',
    name: 'Test beat',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  return putTestSteps(
    { ...setSectionBars(emptyBeat, 'A', bars), ...fields },
    steps,
  );
}

export function addTestSection(
  beat: Beat,
  id: SectionId,
  steps: TestStep[],
  bars: BarCount = 1,
): Beat {
  return putTestSteps(putSection(beat, { id, bars, notes: {} }), steps, id);
}

/** Gives `beat` a song of one pass for each letter of `sectionIds`, such as `ABA`. */
export function addTestSong(beat: Beat, sectionIds: string): Beat {
  const arrangement = [...sectionIds].map(id => ({
    sectionId: id as SectionId,
    repeatCount: 1,
  }));
  return { ...beat, arrangement };
}

/** A track's notes in the short form, in the order in which they were added. */
export function listTestSteps(
  beat: Beat,
  kind: TrackKind,
  sectionId: SectionId = 'A',
) {
  const section = findSection(beat, sectionId);
  return (section ? getNotes(section, kind) : []).map(note => ({
    ...note,
    index: note.tick / TICKS_PER_STEP,
    voice: isDrumNote(note) ? note.voice : String(note.midiNote),
    ghost: note.ghost ?? false,
    lengthInSteps: (note.durationTicks ?? TICKS_PER_STEP) / TICKS_PER_STEP,
  }));
}

/** One step of `voice` at every index. */
export function fillRow(
  voice: string,
  fields: Partial<TestStep> = {},
  stepCount = 16,
): TestStep[] {
  return Array.from({ length: stepCount }, (_, index) => ({
    index,
    voice,
    ...fields,
  }));
}

/**
 * The most that the step grid holds, at 240 BPM: on every step a roll of four on
 * each drum, a Bass note and two full chords. Its one bar has 1,424 hits in 1 s.
 */
export function createDensestBeat(): Beat {
  const chordRows = (['synth', 'epiano'] as const).flatMap(trackKind =>
    Array.from({ length: MAX_CHORD_NOTE_COUNT }, (_, index) =>
      fillRow(`${60 + index}`, { trackKind }),
    ),
  );
  const drumRows = DRUM_VOICE_IDS.map(voice =>
    fillRow(voice, { ratchetCount: 4 }),
  );
  const steps = [...drumRows, fillRow('36'), ...chordRows].flat();
  return createTestBeat(steps, { bpm: 240 });
}
