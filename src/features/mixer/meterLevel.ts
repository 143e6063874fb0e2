import { clamp } from '../../core/math';

const METER_FLOOR_DB = -48;
const LEVEL_RANGE = { min: 0, max: 1 };
/** A full meter empties in 0.7 s. */
const DECAY_PER_MS = 1 / 700;

/**
 * The meter's next level, from 0 (−48 dBFS or less) to 1 (full scale). It
 * rises to `peak` at once and decays linearly in decibels.
 */
export function getNextMeterLevel(
  previousLevel: number,
  peak: number,
  elapsedMs: number,
): number {
  const peakLevel = 1 - (20 * Math.log10(peak)) / METER_FLOOR_DB;
  const decayedLevel = previousLevel - elapsedMs * DECAY_PER_MS;
  return clamp(Math.max(peakLevel, decayedLevel), LEVEL_RANGE);
}
