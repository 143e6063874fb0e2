import { type Beat, findSection, type SectionId } from '../core/beat';
import { createLoopOrder, type PlayOrder } from '../core/events/playOrder';
import { hasSong } from '../core/song';
import {
  continueLoop,
  continueSong,
  followPart,
  jumpToPart,
} from '../core/events/updatePlayOrder';

export interface OrderInputs {
  beat: Beat;
  /** The section that a loop plays. */
  sectionId: SectionId;
  isSongLooping: boolean;
}

export interface OrderOptions {
  /** Plays the song from this part. Without it, the section loops. */
  partIndex?: number;
  /** Ends a loop after this many passes. Such a loop ignores later changes of order. */
  loopCount?: number;
}

/** Keeps the order of bars current while the beat is edited and the player changes what plays. */
export interface OrderTracker {
  getOrder(): PlayOrder;
  update(inputs: OrderInputs, currentBar: number): void;
  switchTo(partIndex: number | undefined, currentBar: number): void;
}

function getLoopedSection({ beat, sectionId }: OrderInputs) {
  return findSection(beat, sectionId) ?? beat.sections[0];
}

export function createOrderTracker(
  initialInputs: OrderInputs,
  { partIndex: firstPartIndex, loopCount = Infinity }: OrderOptions,
): OrderTracker {
  let inputs = initialInputs;
  let order = createLoopOrder(getLoopedSection(inputs), loopCount);
  let isSong = false;
  /** The part that the player asked for. It starts after `afterBar`. */
  let jump: { partIndex: number; afterBar: number } | undefined;

  function update(next: OrderInputs, currentBar: number): void {
    const progress = { beat: inputs.beat, order, currentBar };
    const { beat, isSongLooping } = next;
    inputs = next;
    isSong &&= hasSong(beat);
    if (isSong && jump !== undefined && currentBar <= jump.afterBar) {
      jump.partIndex = followPart(progress.beat, beat, jump.partIndex);
      order = jumpToPart(progress, beat, jump.partIndex, isSongLooping);
    } else if (isSong) {
      order = continueSong(progress, beat, isSongLooping);
    } else if (loopCount === Infinity) {
      order = continueLoop(progress, beat, getLoopedSection(next));
    }
  }

  function switchTo(partIndex: number | undefined, currentBar: number): void {
    isSong = partIndex !== undefined;
    jump =
      partIndex === undefined
        ? undefined
        : { partIndex, afterBar: Math.max(-1, currentBar) };
    update(inputs, currentBar);
  }

  switchTo(firstPartIndex, -1);
  return { getOrder: () => order, update, switchTo };
}
