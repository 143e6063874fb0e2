import { type Beat, getNotes, type Section } from './beat';
import { getDurationTicks, isDrumNote, type Note } from './notes';
import { type DrumVoiceId, TRACK_KINDS } from './soundIds';
import { STEPS_PER_BAR, TICKS_PER_BAR, TICKS_PER_STEP } from './ticks';

/** What a thumbnail needs to draw one bar. Bit `n` of a mask is set when step `n` sounds. */
export interface BeatSummary {
  kickMask: number;
  snareMask: number;
  /** Hats and every other drum that is neither a kick nor a snare. */
  hatMask: number;
  /** The steps during which a pitched note is held. */
  noteMask: number;
}

export const EMPTY_SUMMARY: BeatSummary = {
  kickMask: 0,
  snareMask: 0,
  hatMask: 0,
  noteMask: 0,
};

const MASK_NAMES: Partial<Record<DrumVoiceId, keyof BeatSummary>> = {
  kick: 'kickMask',
  kickAlt: 'kickMask',
  snare: 'snareMask',
  snareAlt: 'snareMask',
  rim: 'snareMask',
  clap: 'snareMask',
};

export function createStepMask(indexes: readonly number[]): number {
  return indexes.reduce((mask, index) => mask | (1 << index), 0);
}

export function getMaskIndexes(mask: number): number[] {
  return Array.from({ length: STEPS_PER_BAR }, (_, index) => index).filter(
    index => (mask >>> index) & 1,
  );
}

/** Ghost notes are omitted, so that the thumbnail shows the main pulse. */
function listDrawnNotes(section: Section): Note[] {
  return TRACK_KINDS.flatMap<Note>(kind => getNotes(section, kind)).filter(
    ({ ghost }) => !ghost,
  );
}

/** Summarizes the first bar in which a note starts. */
export function summarizeSection(section: Section): BeatSummary {
  const notes = listDrawnNotes(section);
  const firstTick = notes.reduce(
    (tick, note) => Math.min(tick, note.tick),
    Infinity,
  );
  const endTick = (Math.floor(firstTick / TICKS_PER_BAR) + 1) * TICKS_PER_BAR;
  const summary = { ...EMPTY_SUMMARY };
  for (const note of notes.filter(({ tick }) => tick < endTick)) {
    const index = Math.floor((note.tick % TICKS_PER_BAR) / TICKS_PER_STEP);
    if (isDrumNote(note)) {
      summary[MASK_NAMES[note.voice] ?? 'hatMask'] |= 1 << index;
    } else {
      // Only in a one-bar section does a held note return to the same bar.
      const stepCount = Math.min(
        Math.ceil(getDurationTicks(note) / TICKS_PER_STEP),
        section.bars === 1 ? STEPS_PER_BAR : STEPS_PER_BAR - index,
      );
      for (let offset = 0; offset < stepCount; offset += 1) {
        summary.noteMask |= 1 << ((index + offset) % STEPS_PER_BAR);
      }
    }
  }
  return summary;
}

/** Summarizes the first section that has something to draw. */
export function summarizeBeat(beat: Pick<Beat, 'sections'>): BeatSummary {
  const section = beat.sections.find(
    candidate => listDrawnNotes(candidate).length > 0,
  );
  return section ? summarizeSection(section) : EMPTY_SUMMARY;
}
