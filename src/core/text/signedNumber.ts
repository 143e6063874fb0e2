/** A shift as users read it: `-1`, `0` or `+1`. */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value);
}
