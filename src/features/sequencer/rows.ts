import type { Beat } from '../../core/beat';
import {
  type DrumVoiceId,
  type InstrumentId,
  isDrumVoiceId,
  isInstrumentId,
  type KitId,
} from '../../core/soundIds';
import type { Row } from '../../core/stepEdits';
import { getTrackName, KITS } from '../../sounds/catalog';

export type RowId = DrumVoiceId | InstrumentId;

/** The most used voices come first, so that they are visible without scrolling. */
export const DRUM_ROW_IDS: readonly DrumVoiceId[] = [
  'kick',
  'kickAlt',
  'snare',
  'hatClosed',
  'hatOpen',
  'clap',
  'rim',
  'snareAlt',
  'hatPedal',
  'tomHigh',
  'tomMid',
  'tomLow',
  'crash',
  'ride',
  'shaker',
  'cowbell',
];

export function getMelodicRowIds(beat: Beat): InstrumentId[] {
  return beat.tracks.map(track => track.kind).filter(isInstrumentId);
}

export function getRow(rowId: RowId): Row {
  return isDrumVoiceId(rowId)
    ? { trackKind: 'drums', voice: rowId }
    : { trackKind: rowId };
}

export function getRowName(rowId: RowId, kitId: KitId): string {
  return isDrumVoiceId(rowId)
    ? KITS[kitId].voices[rowId].label
    : getTrackName(rowId);
}
