import { type ArrangementEntry, type Beat, findSection } from './beat';
import { convertTicksToSeconds, TICKS_PER_BAR } from './ticks';

type Song = Pick<Beat, 'sections' | 'arrangement'>;

const NO_PARTS: readonly ArrangementEntry[] = [];

export function getParts(beat: Song): readonly ArrangementEntry[] {
  return beat.arrangement ?? NO_PARTS;
}

export function hasSong(beat: Song): boolean {
  return getParts(beat).length > 0;
}

export function countPartBars(beat: Song, part: ArrangementEntry): number {
  return (findSection(beat, part.sectionId)?.bars ?? 0) * part.repeatCount;
}

/** The bars of the whole song, or of the parts before `endPartIndex`. */
export function countSongBars(beat: Song, endPartIndex?: number): number {
  return getParts(beat)
    .slice(0, endPartIndex)
    .reduce((barCount, part) => barCount + countPartBars(beat, part), 0);
}

/** The song's length without its last tails, or the start of part `endPartIndex`. */
export function getSongSeconds(
  beat: Song & Pick<Beat, 'bpm'>,
  endPartIndex?: number,
): number {
  const tickCount = countSongBars(beat, endPartIndex) * TICKS_PER_BAR;
  return convertTicksToSeconds(tickCount, beat.bpm);
}

export function getPartTitle(part: ArrangementEntry): string {
  return part.name ?? `Section ${part.sectionId}`;
}
