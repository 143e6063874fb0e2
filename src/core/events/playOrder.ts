import {
  type ArrangementEntry,
  type Beat,
  findSection,
  type Section,
  type SectionId,
} from '../beat';
import { countSongBars, getParts } from '../song';
import { TICKS_PER_BAR } from '../ticks';

/** One bar of a section, as a loop or a song plays it. */
export interface PlayedBar {
  sectionId: SectionId;
  barIndex: number;
  /** Undefined in a loop. */
  song?: SongPosition;
}

export interface SongPosition {
  part: ArrangementEntry;
  partIndex: number;
  repeatIndex: number;
  /** Counted from the start of the song. */
  songBarIndex: number;
}

/** What plays in each absolute bar. Bar 0 starts on absolute tick 0. */
export interface PlayOrder {
  /** The absolute bar of `leadingBars[0]`. Nothing plays before it. */
  firstBar: number;
  /** These play once. */
  leadingBars: readonly PlayedBar[];
  /** These then repeat for ever. Without any, playback ends. */
  loopedBars: readonly PlayedBar[];
}

export function getAbsoluteBar(absoluteTick: number): number {
  return Math.floor(absoluteTick / TICKS_PER_BAR);
}

export function getPlayedBar(
  { firstBar, leadingBars, loopedBars }: PlayOrder,
  absoluteBar: number,
): PlayedBar | undefined {
  const index = absoluteBar - firstBar;
  return index < leadingBars.length
    ? leadingBars[index]
    : loopedBars[(index - leadingBars.length) % loopedBars.length];
}

/** The absolute tick after the last bar, or Infinity. */
export function getEndTick(order: PlayOrder): number {
  return order.loopedBars.length > 0
    ? Infinity
    : (order.firstBar + order.leadingBars.length) * TICKS_PER_BAR;
}

export function listSectionBars(section: Section): PlayedBar[] {
  return Array.from({ length: section.bars }, (_, barIndex) => ({
    sectionId: section.id,
    barIndex,
  }));
}

export function listSongBars(beat: Beat): PlayedBar[] {
  const bars: PlayedBar[] = [];
  getParts(beat).forEach((part, partIndex) => {
    const { sectionId, repeatCount } = part;
    const barCount = findSection(beat, sectionId)?.bars ?? 0;
    for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
      for (let barIndex = 0; barIndex < barCount; barIndex += 1) {
        const song = {
          part,
          partIndex,
          repeatIndex,
          songBarIndex: bars.length,
        };
        bars.push({ sectionId, barIndex, song });
      }
    }
  });
  return bars;
}

export function createLoopOrder(
  section: Section,
  loopCount = Infinity,
): PlayOrder {
  const bars = listSectionBars(section);
  if (loopCount === Infinity) {
    return { firstBar: 0, leadingBars: [], loopedBars: bars };
  }
  const leadingBars = Array.from({ length: loopCount }, () => bars).flat();
  return { firstBar: 0, leadingBars, loopedBars: [] };
}

export function createSongOrder(
  beat: Beat,
  { partIndex = 0, isLooping = false } = {},
): PlayOrder {
  const bars = listSongBars(beat);
  return {
    firstBar: 0,
    leadingBars: bars.slice(countSongBars(beat, partIndex)),
    loopedBars: isLooping ? bars : [],
  };
}
