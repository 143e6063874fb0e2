import {
  type Beat,
  BEAT_DEFAULTS,
  EFFECT_AMOUNT_RANGE,
  findTrack,
  PAN_RANGE,
  TONE_RANGE,
} from '../beat';
import { clamp } from '../math';
import type { TrackKind } from '../soundIds';
import { updateTrack } from './trackEdits';

/** Each of these is off at 0. */
export const TRACK_EFFECT_RANGES = {
  pan: PAN_RANGE,
  tone: TONE_RANGE,
  reverb: EFFECT_AMOUNT_RANGE,
  echo: EFFECT_AMOUNT_RANGE,
  duck: EFFECT_AMOUNT_RANGE,
};

export type TrackEffect = keyof typeof TRACK_EFFECT_RANGES;

export type MasterEffects = Required<
  Pick<Beat, 'reverbSize' | 'echoTicks' | 'vinyl'>
>;

/** Each drum has a pan of its own, and the drums are what the others duck under. */
export function listTrackEffects(kind: TrackKind): TrackEffect[] {
  return kind === 'drums'
    ? ['tone', 'reverb', 'echo']
    : ['pan', 'tone', 'reverb', 'echo', 'duck'];
}

export function getTrackEffect(
  beat: Beat,
  kind: TrackKind,
  effect: TrackEffect,
): number {
  return findTrack(beat, kind)?.[effect] ?? 0;
}

export function setTrackEffect(
  beat: Beat,
  kind: TrackKind,
  effect: TrackEffect,
  amount: number,
): Beat {
  // Adding 0 turns −0 into the default.
  const value = clamp(Math.round(amount), TRACK_EFFECT_RANGES[effect]) + 0;
  return updateTrack(beat, kind, track => ({ ...track, [effect]: value }));
}

export function getMasterEffects({
  reverbSize = BEAT_DEFAULTS.reverbSize,
  echoTicks = BEAT_DEFAULTS.echoTicks,
  vinyl = BEAT_DEFAULTS.vinyl,
}: Beat): MasterEffects {
  return { reverbSize, echoTicks, vinyl };
}
