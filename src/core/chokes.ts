import type { KitId, TrackKind } from './soundIds';

/** What a hit plays: a drum voice id or a MIDI note, on a track. */
export interface Sound {
  trackKind: TrackKind;
  voice: string;
}

/** Kits whose kicks ring long enough to overlap, and therefore choke themselves. */
const LONG_KICK_KIT_IDS: readonly KitId[] = ['electro808', 'trap'];

/** Whether starting `later` ends `earlier` if it is still sounding. */
export function isChokedBy(
  earlier: Sound,
  later: Sound,
  kitId: KitId,
): boolean {
  if (earlier.trackKind !== later.trackKind) {
    return false;
  }
  if (earlier.trackKind === 'bass') {
    return true;
  }
  if (earlier.trackKind !== 'drums') {
    // As on a keyboard, a repeated note ends the previous one of its pitch.
    return earlier.voice === later.voice;
  }
  switch (earlier.voice) {
    case 'hatOpen':
      return later.voice === 'hatClosed' || later.voice === 'hatPedal';
    case 'kick':
    case 'kickAlt':
      return later.voice === earlier.voice && LONG_KICK_KIT_IDS.includes(kitId);
    default:
      return false;
  }
}
