import {
  type ArrangementEntry,
  type Beat,
  findSection,
  type Section,
} from '../beat';
import {
  getPlayedBar,
  listSectionBars,
  listSongBars,
  type PlayedBar,
  type PlayOrder,
  type SongPosition,
} from './playOrder';
import { countSongBars, getParts } from '../song';

/** A voice that still sounds started at most this many bars ago, glides included. */
const KEPT_BAR_COUNT = 32;

/** A running playback. The bars before `currentBar` have played and never change. */
export interface OrderInProgress {
  beat: Beat;
  order: PlayOrder;
  /** Negative until bar 0 starts. */
  currentBar: number;
}

/** Keeps the past, and plays `bars` from the current bar on. */
function continueWith(
  { order, currentBar }: OrderInProgress,
  bars: readonly PlayedBar[],
  loopedBars: readonly PlayedBar[],
): PlayOrder {
  const firstBar = Math.max(order.firstBar, currentBar - KEPT_BAR_COUNT);
  const pastBars = Array.from(
    { length: Math.max(0, currentBar - firstBar) },
    (_, index) => getPlayedBar(order, firstBar + index) ?? [],
  ).flat();
  return { firstBar, leadingBars: [...pastBars, ...bars], loopedBars };
}

/**
 * Plays `current` to its end before `nextBars`. If its section was deleted, the
 * next one fills the rest of the bar.
 */
function continueAfterBar(
  progress: OrderInProgress,
  beat: Beat,
  current: PlayedBar | undefined,
  nextBars: readonly PlayedBar[],
  loopedBars: readonly PlayedBar[],
): PlayOrder {
  if (current === undefined) {
    return continueWith(progress, nextBars, loopedBars);
  }
  const section = findSection(beat, current.sectionId);
  const { sectionId } = section
    ? current
    : (nextBars[0] ?? loopedBars[0] ?? current);
  const bar = {
    ...current,
    sectionId,
    barIndex: current.barIndex % (section?.bars ?? 1),
  };
  return continueWith(progress, [bar, ...nextBars], loopedBars);
}

/** Goes on looping `section`, or changes to it at the next bar line. */
export function continueLoop(
  progress: OrderInProgress,
  beat: Beat,
  section: Section,
): PlayOrder {
  const bars = listSectionBars(section);
  const current = getPlayedBar(progress.order, progress.currentBar);
  const keepsPosition =
    current !== undefined &&
    current.song === undefined &&
    (current.sectionId === section.id || !findSection(beat, current.sectionId));
  return keepsPosition
    ? continueWith(progress, bars.slice(current.barIndex % section.bars), bars)
    : continueAfterBar(progress, beat, current, [], bars);
}

/**
 * The index in `after` of `before[index]`, or −1 if it was removed. Edits keep
 * the objects of unchanged parts, and replace a changed part at its index.
 */
function findPartIndex(
  before: readonly ArrangementEntry[],
  after: readonly ArrangementEntry[],
  index: number,
): number {
  const movedIndex = after.indexOf(before[index]!);
  const isChanged =
    before.length === after.length && !before.includes(after[index]!);
  return movedIndex === -1 && isChanged ? index : movedIndex;
}

function findCurrentPartIndex(before: Beat, after: Beat, song: SongPosition) {
  const previousParts = getParts(before);
  return previousParts[song.partIndex] === song.part
    ? findPartIndex(previousParts, getParts(after), song.partIndex)
    : getParts(after).indexOf(song.part);
}

/** The index that follows the last remaining part before `removedIndex`. */
function findNextPartIndex(before: Beat, after: Beat, removedIndex: number) {
  for (let index = removedIndex - 1; index >= 0; index -= 1) {
    const partIndex = findPartIndex(getParts(before), getParts(after), index);
    if (partIndex !== -1) {
      return partIndex + 1;
    }
  }
  return 0;
}

/** The index in `after` of a part of `before`, or of its successor if it was removed. */
export function followPart(before: Beat, after: Beat, index: number): number {
  const partIndex = findPartIndex(getParts(before), getParts(after), index);
  return partIndex === -1 ? findNextPartIndex(before, after, index) : partIndex;
}

/** Finishes the current bar, then plays the song from `partIndex`. */
export function jumpToPart(
  progress: OrderInProgress,
  beat: Beat,
  partIndex: number,
  isLooping: boolean,
): PlayOrder {
  const bars = listSongBars(beat);
  return continueAfterBar(
    progress,
    beat,
    getPlayedBar(progress.order, progress.currentBar),
    bars.slice(countSongBars(beat, partIndex)),
    isLooping ? bars : [],
  );
}

/** Follows the playing part to wherever an edit has moved it. A removed part finishes its bar. */
export function continueSong(
  progress: OrderInProgress,
  beat: Beat,
  isLooping: boolean,
): PlayOrder {
  const current = getPlayedBar(progress.order, progress.currentBar);
  if (current?.song === undefined) {
    return progress.order;
  }
  const { song } = current;
  const bars = listSongBars(beat);
  const loopedBars = isLooping ? bars : [];
  const partIndex = findCurrentPartIndex(progress.beat, beat, song);
  const part = getParts(beat)[partIndex];
  if (part === undefined) {
    const nextIndex = findNextPartIndex(progress.beat, beat, song.partIndex);
    return continueAfterBar(
      progress,
      beat,
      { ...current, song: { ...song, partIndex: nextIndex } },
      bars.slice(countSongBars(beat, nextIndex)),
      loopedBars,
    );
  }
  const barCount = findSection(beat, part.sectionId)?.bars ?? 1;
  const songBarIndex =
    countSongBars(beat, partIndex) +
    Math.min(song.repeatIndex, part.repeatCount - 1) * barCount +
    (current.barIndex % barCount);
  return continueWith(progress, bars.slice(songBarIndex), loopedBars);
}
