import isEqual from 'fast-deep-equal';

import { findTrack, getPresetId, type PadSound } from '../core/beat';
import {
  INSTRUMENT_IDS,
  type InstrumentId,
  type KitId,
  type PresetId,
} from '../core/soundIds';
import {
  type GatedChange,
  isInstrumentLocked,
  isKitLocked,
  isPresetLocked,
} from './gating';

/** What the user asked for when the Paywall opened. */
export type PaywallReason =
  | { kind: 'kit' | 'borrowedPad'; kitId: KitId }
  | { kind: 'instrument'; instrumentId: InstrumentId }
  | { kind: 'preset'; presetId: PresetId }
  | { kind: 'lockedTrack' | 'export' | 'beatLimit' | 'import' };

function findKitReason({
  before,
  after,
}: GatedChange): PaywallReason | undefined {
  if (after.kitId !== before.kitId && isKitLocked(after.kitId, false)) {
    return { kind: 'kit', kitId: after.kitId };
  }
  const padsBefore: Record<string, PadSound> =
    findTrack(before, 'drums')?.padSounds ?? {};
  const [, pad] =
    Object.entries(findTrack(after, 'drums')?.padSounds ?? {}).find(
      ([voice, sound]) => !isEqual(sound, padsBefore[voice]),
    ) ?? [];
  return pad?.kind === 'kit' && isKitLocked(pad.kitId, false)
    ? { kind: 'borrowedPad', kitId: pad.kitId }
    : undefined;
}

function findInstrumentReason(
  { before, after }: GatedChange,
  instrumentId: InstrumentId,
): PaywallReason | undefined {
  const presetId = getPresetId(after, instrumentId);
  if (
    presetId !== getPresetId(before, instrumentId) &&
    isPresetLocked(instrumentId, presetId, false)
  ) {
    return { kind: 'preset', presetId };
  }
  const isAdded =
    !findTrack(before, instrumentId) && findTrack(after, instrumentId);
  return isAdded && isInstrumentLocked(instrumentId, false)
    ? { kind: 'instrument', instrumentId }
    : undefined;
}

/** The Pro sound that a refused change selects, or else the lock on its track. */
export function getChangeReason(change: GatedChange): PaywallReason {
  const reasons = [
    findKitReason(change),
    ...INSTRUMENT_IDS.map(id => findInstrumentReason(change, id)),
  ];
  return reasons.find(Boolean) ?? { kind: 'lockedTrack' };
}
