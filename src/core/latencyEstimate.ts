import { clamp, wrap } from './math';
import { OUTPUT_LATENCY_MS_RANGE } from './outputLatency';

/**
 * Pulses are 1,200 ms apart: over twice the longest latency, so a tap halfway
 * between two pulses cannot pass for a delayed tap on one.
 */
export const PULSE_BPM = 50;
export const CALIBRATION_TAP_COUNT = 12;
export const LATENCY_INCREMENT_MS = 5;

const PULSE_INTERVAL_MS = 60_000 / PULSE_BPM;
/** People tap slightly ahead of a pulse, so offsets start below zero. */
const MIN_OFFSET_MS = -125;
/** A tap further than this from the median is an outlier. */
const MAX_DEVIATION_MS = 60;
const MAX_OUTLIER_COUNT = 3;
/** A median in this range is clamped to a valid latency; beyond it, the taps missed the pulse. */
const PLAUSIBLE_OFFSET_MS_RANGE = { min: -60, max: 530 };

export type LatencyEstimate =
  | { outcome: 'measured'; latencyMs: number }
  | { outcome: 'uneven' | 'offPulse' };

/** A tap's delay after its pulse, given its time since the first pulse was sent to the output. */
export function getTapOffsetMs(elapsedMs: number): number {
  return wrap(elapsedMs - MIN_OFFSET_MS, PULSE_INTERVAL_MS) + MIN_OFFSET_MS;
}

export function getMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (
    (sorted[Math.floor(middleIndex)]! + sorted[Math.ceil(middleIndex)]!) / 2
  );
}

/** The median of `offsetsMs` without outliers, rounded to `LATENCY_INCREMENT_MS`. */
export function estimateLatency(offsetsMs: readonly number[]): LatencyEstimate {
  const overallMedianMs = getMedian(offsetsMs);
  const inliersMs = offsetsMs.filter(
    offsetMs => Math.abs(offsetMs - overallMedianMs) <= MAX_DEVIATION_MS,
  );
  if (offsetsMs.length - inliersMs.length > MAX_OUTLIER_COUNT) {
    return { outcome: 'uneven' };
  }
  const medianMs = getMedian(inliersMs);
  if (medianMs !== clamp(medianMs, PLAUSIBLE_OFFSET_MS_RANGE)) {
    return { outcome: 'offPulse' };
  }
  const incrementCount = Math.round(
    clamp(medianMs, OUTPUT_LATENCY_MS_RANGE) / LATENCY_INCREMENT_MS,
  );
  return {
    outcome: 'measured',
    latencyMs: incrementCount * LATENCY_INCREMENT_MS,
  };
}
