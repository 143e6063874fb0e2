import { BPM_RANGE } from '../beat';
import { clamp } from '../math';

const MAX_TAP_GAP_MS = 2000;
const MAX_TAP_INTERVAL_COUNT = 4;
/** Android's double-tap timeout. */
const DOUBLE_TAP_MS = 300;

/** Appends a tap to its series. A gap over 2 s starts a new series. */
export function appendTap(
  tapTimesMs: readonly number[],
  timeMs: number,
): number[] {
  const gapMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  return gapMs > MAX_TAP_GAP_MS
    ? [timeMs]
    : [...tapTimesMs.slice(-MAX_TAP_INTERVAL_COUNT), timeMs];
}

/**
 * The tempo of a series built by `appendTap`. Undefined for a single tap and for
 * a double tap, so a tempo of 200 BPM or more takes three taps.
 */
export function getTappedBpm(
  tapTimesMs: readonly number[],
): number | undefined {
  const [firstTimeMs, ...laterTimesMs] = tapTimesMs;
  const lastTimeMs = laterTimesMs.at(-1);
  if (firstTimeMs === undefined || lastTimeMs === undefined) {
    return undefined;
  }
  const meanIntervalMs = (lastTimeMs - firstTimeMs) / laterTimesMs.length;
  const isDoubleTap =
    laterTimesMs.length === 1 && meanIntervalMs <= DOUBLE_TAP_MS;
  return isDoubleTap
    ? undefined
    : clamp(Math.round(60000 / meanIntervalMs), BPM_RANGE);
}

/** Converts Arabic-Indic digits and the Arabic decimal separator, which number pads emit. */
function convertArabicDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace('\u066b', '.');
}

/**
 * Parses a typed tempo such as "92", " 92,4 " or "92.4 BPM", and rounds it.
 * Returns undefined when `text` is not a number within `BPM_RANGE`.
 */
export function parseBpm(text: string): number | undefined {
  const numberText = convertArabicDigits(text.normalize('NFKC'))
    .replace(/\s/g, '')
    .replace(/bpm$/i, '')
    .replace(',', '.');
  const bpm = Math.round(Number(numberText));
  return /^\+?\d+\.?\d*$/.test(numberText) && bpm === clamp(bpm, BPM_RANGE)
    ? bpm
    : undefined;
}
