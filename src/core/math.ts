export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The remainder of `value / divisor` in [0, divisor), for negative values too. */
export function wrap(value: number, divisor: number): number {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
}
