import type { Size } from '../../components/useElementSize';
import { isSharpNote, SEMITONES_PER_OCTAVE } from '../../core/harmony/scales';

const NATURALS_PER_OCTAVE = 7;
/** A sharp's touch area relative to a natural's, which keeps its center line. */
const SHARP_WIDTH_RATIO = 0.92;
const SHARP_HEIGHT_RATIO = 0.58;

/** The touch area of a piano key or a chord pad. */
export interface KeyArea extends Size {
  left: number;
  top: number;
  isSharp?: boolean;
}

/** The areas of the naturals cover the whole keyboard. */
export interface KeyFrame extends KeyArea {
  midiNote: number;
  isSharp: boolean;
  rowIndex: number;
}

interface KeyboardShape {
  /** The MIDI note of a C. */
  lowestNote: number;
  /** Row 0 is at the bottom. Each row runs from a C to a C, so adjacent rows share a note. */
  rowCount: number;
  octavesPerRow: number;
}

/** The keys of each row in ascending pitch, lowest row first. */
export function layoutKeys(
  { lowestNote, rowCount, octavesPerRow }: KeyboardShape,
  size: Size,
): KeyFrame[] {
  const semitonesPerRow = octavesPerRow * SEMITONES_PER_OCTAVE;
  const naturalWidth = size.width / (octavesPerRow * NATURALS_PER_OCTAVE + 1);
  const rowHeight = size.height / rowCount;
  const frames: KeyFrame[] = [];

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    let naturalCount = 0;
    for (let offset = 0; offset <= semitonesPerRow; offset += 1) {
      const isSharp = isSharpNote(offset);
      const width = naturalWidth * (isSharp ? SHARP_WIDTH_RATIO : 1);
      frames.push({
        midiNote: lowestNote + rowIndex * semitonesPerRow + offset,
        isSharp,
        rowIndex,
        left: naturalCount * naturalWidth - (isSharp ? width / 2 : 0),
        top: (rowCount - 1 - rowIndex) * rowHeight,
        width,
        height: rowHeight * (isSharp ? SHARP_HEIGHT_RATIO : 1),
      });
      naturalCount += isSharp ? 0 : 1;
    }
  }
  return frames;
}

/** The key under the point, where a sharp covers a natural; undefined outside the keyboard. */
export function findKeyAt<Key extends KeyArea>(
  keys: readonly Key[],
  x: number,
  y: number,
): Key | undefined {
  'worklet';
  const hits = keys.filter(
    ({ left, top, width, height }) =>
      x >= left && x < left + width && y >= top && y < top + height,
  );
  return hits.find(key => key.isSharp) ?? hits[0];
}
