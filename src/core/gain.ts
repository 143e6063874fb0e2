import { VOLUME_RANGE } from './beat';
import { VELOCITY_RANGE } from './notes';

export const GHOST_VELOCITY_RATIO = 0.35;

export function convertVelocityToGain(velocity: number): number {
  return velocity / VELOCITY_RANGE.max;
}

export function convertVolumeToGain(volume: number): number {
  return (volume / VOLUME_RANGE.max) ** 2;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** The gain of a track or of a drum voice. */
export function getChannelGain(channel: {
  volume: number;
  muted: boolean;
}): number {
  return channel.muted ? 0 : convertVolumeToGain(channel.volume);
}

/** Leaves `sample` unchanged up to `knee`, and bends it toward `ceiling` above. */
export function clipSoftly(
  sample: number,
  knee: number,
  ceiling: number,
): number {
  const excess = Math.abs(sample) - knee;
  const headroom = ceiling - knee;
  return excess <= 0
    ? sample
    : Math.sign(sample) * (knee + headroom * Math.tanh(excess / headroom));
}
