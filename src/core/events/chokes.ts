import { type BeatSounds, getPadSound } from '../beat';
import { getLaneKey, type Sound } from '../sound';
import type { DrumVoiceId, KitId } from '../soundIds';

/** A hit ends the sounding hits whose `endedBy` equals its `ends`. */
interface ChokeGroups {
  ends?: string;
  endedBy?: string;
}

const HAT_CHOKE_GROUPS: Partial<Record<DrumVoiceId, ChokeGroups>> = {
  hatOpen: { endedBy: 'hats' },
  hatClosed: { ends: 'hats' },
  hatPedal: { ends: 'hats' },
};

/** These ring long enough to overlap their own next hit. */
const SELF_CHOKING_VOICES: Partial<Record<KitId, readonly DrumVoiceId[]>> = {
  electro808: ['kick', 'kickAlt'],
  trap: ['kick', 'kickAlt'],
};

function createMutualGroup(group: string): ChokeGroups {
  return { ends: group, endedBy: group };
}

function getChokeGroups(sound: Sound, beat: BeatSounds): ChokeGroups {
  if (sound.trackKind !== 'drums') {
    return createMutualGroup(getLaneKey(sound));
  }
  const pad = getPadSound(beat, sound.voice);
  if (pad.kind === 'sample') {
    return createMutualGroup(`pads:${pad.chokeGroup ?? sound.voice}`);
  }
  return SELF_CHOKING_VOICES[pad.kitId]?.includes(pad.voice)
    ? createMutualGroup(getLaneKey(sound))
    : (HAT_CHOKE_GROUPS[pad.voice] ?? {});
}

/** Those of `candidates` whose start ends `earlier` if it is still sounding. */
export function listChokers(
  earlier: Sound,
  candidates: readonly Sound[],
  beat: BeatSounds,
): Sound[] {
  const { endedBy } = getChokeGroups(earlier, beat);
  return endedBy === undefined
    ? []
    : candidates.filter(later => getChokeGroups(later, beat).ends === endedBy);
}

export function isChokedBy(
  earlier: Sound,
  later: Sound,
  beat: BeatSounds,
): boolean {
  return (
    earlier.trackKind === later.trackKind &&
    listChokers(earlier, [later], beat).length > 0
  );
}
