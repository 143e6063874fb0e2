import {
  type Beat,
  findSection,
  getTickCount,
  type SectionId,
} from '../core/beat';
import { putNote } from '../core/edits/noteEdits';
import type { Sound } from '../core/sound';

/** A pad hit or a key press during playback, on the grid. */
export interface PerformedNote {
  sound: Sound;
  velocity: number;
  absoluteTick: number;
  /** The section that was playing, and the tick within it. */
  sectionId: SectionId;
  tick: number;
  offsetTicks?: number;
  /** Set while a key is held, and finally when it is released. */
  durationTicks?: number;
  glide?: boolean;
}

/** Fits `note` into its section, which may have been shortened since it was played. */
export function addPerformedNote(beat: Beat, note: PerformedNote): Beat {
  const {
    sound,
    sectionId,
    tick,
    velocity,
    offsetTicks,
    durationTicks,
    glide,
  } = note;
  const section = findSection(beat, sectionId);
  if (section === undefined) {
    return beat;
  }
  const tickCount = getTickCount(section);
  return putNote(beat, sectionId, sound, {
    tick: tick % tickCount,
    velocity,
    offsetTicks,
    durationTicks: durationTicks && Math.min(durationTicks, tickCount),
    glide,
  });
}
