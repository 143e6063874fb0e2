export const TICKS_PER_QUARTER_NOTE = 960;
export const QUARTER_NOTES_PER_BAR = 4;
export const TICKS_PER_BAR = TICKS_PER_QUARTER_NOTE * QUARTER_NOTES_PER_BAR;

/** A step is a sixteenth note. */
export const TICKS_PER_STEP = TICKS_PER_QUARTER_NOTE / 4;
export const STEPS_PER_QUARTER_NOTE = TICKS_PER_QUARTER_NOTE / TICKS_PER_STEP;
export const STEPS_PER_BAR = TICKS_PER_BAR / TICKS_PER_STEP;

/** An eighth-note triplet. */
export const TICKS_PER_TRIPLET = TICKS_PER_QUARTER_NOTE / 3;

/** Every note starts on a multiple of this, which divides 1/32 notes and 1/16 triplets. */
export const TICK_RESOLUTION = 40;

export function convertTicksToSeconds(tickCount: number, bpm: number): number {
  return (tickCount / TICKS_PER_QUARTER_NOTE) * (60 / bpm);
}
