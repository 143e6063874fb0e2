import {
  type BarCount,
  type Beat,
  BPM_RANGE,
  type Step,
  STEPS_PER_BAR,
  SWING_RANGE,
  VOLUME_RANGE,
} from './beat';
import { clamp } from './math';
import type { ScaleLock } from './scales';
import type { KitId } from './soundIds';

export function setBpm(beat: Beat, bpm: number): Beat {
  return { ...beat, bpm: clamp(Math.round(bpm), BPM_RANGE) };
}

export function setSwing(beat: Beat, swing: number): Beat {
  return { ...beat, swing: clamp(Math.round(swing), SWING_RANGE) };
}

export function setHumanize(beat: Beat, humanize: boolean): Beat {
  return { ...beat, humanize };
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
  const edited = { ...beat, scaleLock };
  if (scaleLock === undefined) {
    delete edited.scaleLock;
  }
  return edited;
}

function copyFirstBar(steps: Step[]): Step[] {
  const copies = steps.map(step => ({
    ...step,
    index: step.index + STEPS_PER_BAR,
  }));
  return [...steps, ...copies];
}

function dropSecondBar(steps: Step[]): Step[] {
  return steps
    .filter(step => step.index < STEPS_PER_BAR)
    .map(step =>
      (step.lengthInSteps ?? 1) > STEPS_PER_BAR
        ? { ...step, lengthInSteps: STEPS_PER_BAR }
        : step,
    );
}

/** Going to 2 bars copies bar 1 into bar 2. Going to 1 bar drops bar 2. */
export function setBars(beat: Beat, bars: BarCount): Beat {
  if (bars === beat.bars) {
    return beat;
  }
  const resizeSteps = bars === 2 ? copyFirstBar : dropSecondBar;
  const tracks = beat.tracks.map(track => ({
    ...track,
    steps: resizeSteps(track.steps),
  }));
  return { ...beat, bars, tracks };
}

export function countSecondBarSteps(beat: Beat): number {
  return beat.tracks
    .flatMap(track => track.steps)
    .filter(step => step.index >= STEPS_PER_BAR).length;
}
