import type { DrumVoiceId } from '../../../src/core/soundIds';
import {
  chainEffects,
  type Effect,
  normalizePeak,
  type Signal,
  sumSignals,
} from '../dsp/signal';
import type { Recordings } from '../recordings';

/** `isSoft` is true for the soft layer of a voice that has two in the catalog. */
type VoiceRecipe = (
  recordings: Recordings,
  isSoft: boolean,
) => Signal | Promise<Signal>;

export type KitRecipes = Record<DrumVoiceId, VoiceRecipe>;

export type InstrumentRecipe = (
  recordings: Recordings,
  rootNote: number,
) => Signal | Promise<Signal>;

export function applyEffects(signal: Signal, ...effects: Effect[]): Signal {
  return chainEffects(...effects)(signal);
}

/** Processes one part of a sum, and scales it to peak at `peakDb`. */
export function createPart(
  peakDb: number,
  signal: Signal,
  ...effects: Effect[]
): Signal {
  return normalizePeak(applyEffects(signal, ...effects), peakDb);
}

/** Sums `parts`, then applies `effects` to the sum. */
export function mixParts(parts: Signal[], ...effects: Effect[]): Signal {
  return applyEffects(sumSignals(parts), ...effects);
}
