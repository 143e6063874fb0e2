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

/** Longer than any preset's file, whose loop cuts the signal. */
export const NOTE_DURATION_MS = 3600;

export interface PresetRecipe {
  /** A held note as it is heard, including the decay that playback applies. */
  createNote(
    recordings: Recordings,
    rootNote: number,
  ): Signal | Promise<Signal>;
  /** A steady tone needs a short loop; one that beats needs a long one. */
  maxLoopLengthMs: number;
}

/**
 * Transposes the SoundFont sample that is nearest to `rootNote`. `pitches` maps
 * sample names to their measured pitches, as fractional MIDI notes.
 */
export function readNearestSample(
  recordings: Recordings,
  pitches: Record<string, number>,
  rootNote: number,
): Promise<Signal> {
  const { name, semitones } = Object.entries(pitches)
    .map(([sampleName, pitch]) => ({
      name: sampleName,
      semitones: rootNote - pitch,
    }))
    .reduce((a, b) => (Math.abs(a.semitones) <= Math.abs(b.semitones) ? a : b));
  return recordings.readSoundFontLoop(name, semitones, NOTE_DURATION_MS);
}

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
