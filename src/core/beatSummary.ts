import { type Beat, getStepCount, type Step } from './beat';

const KICK_VOICES = ['kick', 'kickAlt'];
const SNARE_VOICES = ['snare', 'snareAlt', 'rim', 'clap'];

/** What a thumbnail needs to draw a beat. Bit `n` of a mask is set when step `n` sounds. */
export interface BeatSummary {
  stepCount: number;
  kickMask: number;
  snareMask: number;
  /** Hats and every other drum that is neither a kick nor a snare. */
  hatMask: number;
  /** The steps during which a melodic note is held. */
  noteMask: number;
}

export function createStepMask(indexes: readonly number[]): number {
  return indexes.reduce((mask, index) => mask | (1 << index), 0) >>> 0;
}

export function getMaskIndexes(mask: number, stepCount: number): number[] {
  return Array.from({ length: stepCount }, (_, index) => index).filter(
    index => (mask >>> index) & 1,
  );
}

function getHeldIndexes(step: Step, stepCount: number): number[] {
  return Array.from(
    { length: step.lengthInSteps ?? 1 },
    (_, offset) => (step.index + offset) % stepCount,
  );
}

/** Ghost steps are omitted, so that the thumbnail shows the main pulse. */
export function summarizeBeat(
  beat: Pick<Beat, 'bars' | 'tracks'>,
): BeatSummary {
  const stepCount = getStepCount(beat);
  const kicks: number[] = [];
  const snares: number[] = [];
  const hats: number[] = [];
  const notes: number[] = [];
  for (const track of beat.tracks) {
    for (const step of track.steps.filter(({ ghost }) => !ghost)) {
      if (track.kind !== 'drums') {
        notes.push(...getHeldIndexes(step, stepCount));
      } else if (KICK_VOICES.includes(step.voice)) {
        kicks.push(step.index);
      } else if (SNARE_VOICES.includes(step.voice)) {
        snares.push(step.index);
      } else {
        hats.push(step.index);
      }
    }
  }
  return {
    stepCount,
    kickMask: createStepMask(kicks),
    snareMask: createStepMask(snares),
    hatMask: createStepMask(hats),
    noteMask: createStepMask(notes),
  };
}
