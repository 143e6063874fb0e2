import isEqual from 'fast-deep-equal';

import { type Beat, findTrack } from '../core/beat';
import {
  type InstrumentId,
  isInstrumentId,
  type KitId,
  TRACK_KINDS,
  type TrackKind,
} from '../core/soundIds';
import { INSTRUMENTS, KITS } from '../sounds/catalog';

export const FREE_BEAT_LIMIT = 3;

export interface GatedChange {
  before: Beat;
  after: Beat;
  /** `history` is an undo or a redo. */
  origin: 'edit' | 'history';
}

export function isKitLocked(kitId: KitId, isPro: boolean): boolean {
  return !isPro && KITS[kitId].proOnly;
}

export function isInstrumentLocked(id: InstrumentId, isPro: boolean): boolean {
  return !isPro && INSTRUMENTS[id].proOnly;
}

/** The drums track is locked when the beat's kit is. */
export function isTrackLocked(
  beat: Pick<Beat, 'kitId'>,
  kind: TrackKind,
  isPro: boolean,
): boolean {
  return isInstrumentId(kind)
    ? isInstrumentLocked(kind, isPro)
    : isKitLocked(beat.kitId, isPro);
}

export function canAddBeat(savedCount: number, isPro: boolean): boolean {
  return isPro || savedCount < FREE_BEAT_LIMIT;
}

/** Everything about a track that a lock protects: all but volume and mute. */
function getProtectedFields(beat: Beat, kind: TrackKind) {
  const track = findTrack(beat, kind);
  return track && { ...track, volume: null, muted: null, bars: beat.bars };
}

function isLockedKitSelected({ before, after, origin }: GatedChange): boolean {
  if (before.kitId === after.kitId || !isKitLocked(after.kitId, false)) {
    return false;
  }
  const revertsSwitchToFreeKit =
    origin === 'history' && !isKitLocked(before.kitId, false);
  return !revertsSwitchToFreeKit;
}

function isLockedTrackChanged({ before, after }: GatedChange): boolean {
  return TRACK_KINDS.some(
    kind =>
      [before, after].some(beat => isTrackLocked(beat, kind, false)) &&
      !isEqual(
        getProtectedFields(before, kind),
        getProtectedFields(after, kind),
      ),
  );
}

/** Compares the two versions of the beat, so it covers every kind of edit. */
export function isProRequired(change: GatedChange): boolean {
  return isLockedKitSelected(change) || isLockedTrackChanged(change);
}
