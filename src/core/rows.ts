import type { DrumSound, Sound } from './sound';
import type { InstrumentId } from './soundIds';
import { TICKS_PER_STEP, TICKS_PER_TRIPLET } from './ticks';

/** A sequencer row: one drum voice, or a whole instrument. */
export type Row = DrumSound | { trackKind: InstrumentId };

export type RowGrid = 'straight' | 'triplet';

/** By row key. A row without an entry is straight. */
export type RowGrids = Readonly<Partial<Record<string, RowGrid>>>;

export const GRID_TICKS: Record<RowGrid, number> = {
  straight: TICKS_PER_STEP,
  triplet: TICKS_PER_TRIPLET,
};

/** The drum voice id or the instrument id. */
export function getRowKey(row: Row | Sound): string {
  return row.trackKind === 'drums' ? row.voice : row.trackKind;
}
