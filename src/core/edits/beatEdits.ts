import {
  type Beat,
  BEAT_DEFAULTS,
  BPM_RANGE,
  QUANTIZE_RANGE,
  SWING_RANGE,
  VOLUME_RANGE,
} from '../beat';
import { omitDefaults } from '../defaults';
import { clamp } from '../math';
import type { ScaleLock } from '../harmony/scales';
import type { KitId } from '../soundIds';

/** A field that is changed to undefined or to its default is removed. */
export function updateBeat(beat: Beat, changes: Partial<Beat>): Beat {
  return omitDefaults({ ...beat, ...changes }, BEAT_DEFAULTS);
}

export function setBpm(beat: Beat, bpm: number): Beat {
  return { ...beat, bpm: clamp(Math.round(bpm), BPM_RANGE) };
}

export function setSwing(beat: Beat, swing: number): Beat {
  return { ...beat, swing: clamp(Math.round(swing), SWING_RANGE) };
}

export function setHumanize(beat: Beat, humanize: boolean): Beat {
  return { ...beat, humanize };
}

export function setQuantizeStrength(beat: Beat, strength: number): Beat {
  const quantizeStrength = clamp(Math.round(strength), QUANTIZE_RANGE);
  return updateBeat(beat, { quantizeStrength });
}

export function setKit(beat: Beat, kitId: KitId): Beat {
  return { ...beat, kitId };
}

export function setMasterVolume(beat: Beat, volume: number): Beat {
  return { ...beat, masterVolume: clamp(Math.round(volume), VOLUME_RANGE) };
}

/** An undefined `scaleLock` removes the lock. */
export function setScaleLock(
  beat: Beat,
  scaleLock: ScaleLock | undefined,
): Beat {
  return updateBeat(beat, { scaleLock });
}
