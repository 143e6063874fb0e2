import type { DrumSound, Sound } from './sound';
import { type DrumVoiceId, type InstrumentId, isDrumVoiceId } from './soundIds';
import { TICKS_PER_STEP, TICKS_PER_TRIPLET } from './ticks';

/** A sequencer row: one drum voice, or a whole instrument. */
export type Row = DrumSound | { trackKind: InstrumentId };

export type RowId = DrumVoiceId | InstrumentId;

export type RowGrid = 'straight' | 'triplet';

/** A row without an entry is straight. */
export type RowGrids = Readonly<Partial<Record<RowId, RowGrid>>>;

export const GRID_TICKS: Record<RowGrid, number> = {
  straight: TICKS_PER_STEP,
  triplet: TICKS_PER_TRIPLET,
};

export function getRowKey(row: Row | Sound): RowId {
  return row.trackKind === 'drums' ? row.voice : row.trackKind;
}

export function getRow(rowId: RowId): Row {
  return isDrumVoiceId(rowId)
    ? { trackKind: 'drums', voice: rowId }
    : { trackKind: rowId };
}
