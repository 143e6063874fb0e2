import isEqual from 'fast-deep-equal';

import {
  type Beat,
  type BeatSounds,
  findTrack,
  getPresetId,
  hasNotes,
  type PadSound,
} from '../core/beat';
import {
  type InstrumentId,
  isInstrumentId,
  type KitId,
  PRESET_IDS,
  type PresetId,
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

/** Only the default preset of a free instrument is free. */
export function isPresetLocked(
  id: InstrumentId,
  presetId: PresetId,
  isPro: boolean,
): boolean {
  return (
    isInstrumentLocked(id, isPro) || (!isPro && presetId !== PRESET_IDS[id][0])
  );
}

function isProPad(pad: PadSound): boolean {
  return pad.kind === 'kit' && isKitLocked(pad.kitId, false);
}

function listPads(beat: BeatSounds, kind: TrackKind): [string, PadSound][] {
  return Object.entries(findTrack(beat, kind)?.padSounds ?? {});
}

/** A key for each Pro sound that the track plays, or would play once added. */
function listProSounds(beat: BeatSounds, kind: TrackKind): string[] {
  if (isInstrumentId(kind)) {
    const presetId = getPresetId(beat, kind);
    return isPresetLocked(kind, presetId, false) ? [presetId] : [];
  }
  const padKeys = listPads(beat, kind)
    .filter(([, pad]) => isProPad(pad))
    .map(entry => JSON.stringify(entry));
  return isKitLocked(beat.kitId, false) ? [beat.kitId, ...padKeys] : padKeys;
}

/** A track is locked when its kit, a borrowed pad or its preset is. */
export function isTrackLocked(
  beat: BeatSounds,
  kind: TrackKind,
  isPro: boolean,
): boolean {
  return !isPro && listProSounds(beat, kind).length > 0;
}

/** How many more beats can be saved. */
export function getFreeSlotCount(savedCount: number, isPro: boolean): number {
  return isPro ? Infinity : Math.max(0, FREE_BEAT_LIMIT - savedCount);
}

export function canAddBeat(savedCount: number, isPro: boolean): boolean {
  return getFreeSlotCount(savedCount, isPro) > 0;
}

/** What a lock protects: all but volume, mute and the way back to free sounds. */
function getProtectedFields(beat: Beat, kind: TrackKind) {
  const track = findTrack(beat, kind);
  return (
    track && {
      ...track,
      volume: null,
      muted: null,
      presetId: null,
      padSounds: listPads(beat, kind).filter(([, pad]) => !isProPad(pad)),
      sections: beat.sections
        .filter(({ notes }) => notes[kind] !== undefined)
        .map(({ id, bars, notes }) => [id, bars, notes[kind]]),
    }
  );
}

function isProSoundSelected(change: GatedChange, kind: TrackKind): boolean {
  const before = listProSounds(change.before, kind);
  const after = listProSounds(change.after, kind);
  const revertsSwitchToFreeSound =
    change.origin === 'history' && before.every(key => after.includes(key));
  return after.some(key => !before.includes(key)) && !revertsSwitchToFreeSound;
}

/** A track without notes holds no work, so it can be removed or replaced by a free one, and that can be undone. */
function isEmptyTrackReplaced(
  { before, after, origin }: GatedChange,
  kind: TrackKind,
) {
  const isFree = (beat: Beat) =>
    findTrack(beat, kind) === undefined || !isTrackLocked(beat, kind, false);
  return (
    (!hasNotes(before, kind) && isFree(after)) ||
    (origin === 'history' && !hasNotes(after, kind) && isFree(before))
  );
}

function isLockedTrackChanged({ before, after }: GatedChange, kind: TrackKind) {
  return (
    [before, after].some(beat => isTrackLocked(beat, kind, false)) &&
    !isEqual(getProtectedFields(before, kind), getProtectedFields(after, kind))
  );
}

/** Compares the two versions of the beat, so it covers every kind of edit. */
export function isProRequired(change: GatedChange): boolean {
  return TRACK_KINDS.some(
    kind =>
      !isEmptyTrackReplaced(change, kind) &&
      (isProSoundSelected(change, kind) || isLockedTrackChanged(change, kind)),
  );
}
