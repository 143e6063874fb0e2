/** Coarser than the slider, so that a finger can find the center. */
const PAN_INCREMENT = 5;

export function roundPan(pan: number): number {
  // Adding 0 turns −0 into 0.
  return Math.round(pan / PAN_INCREMENT) * PAN_INCREMENT + 0;
}

export function formatPan(pan: number): string {
  return pan === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'}${Math.abs(pan)}`;
}
