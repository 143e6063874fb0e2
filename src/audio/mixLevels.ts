import {
  type Beat,
  createTrack,
  EFFECT_AMOUNT_RANGE,
  findTrack,
  getPadSound,
  PAN_RANGE,
  type VoiceMix,
} from '../core/beat';
import {
  getMasterEffects,
  getTrackEffect,
  type TrackEffect,
} from '../core/edits/effects';
import { convertDecibelsToGain, getChannelGain } from '../core/gain';
import type { Sound } from '../core/sound';
import {
  type DrumVoiceId,
  type InstrumentId,
  isDrumVoiceId,
  type TrackKind,
} from '../core/soundIds';
import { DEFAULT_VOICE_MIX } from '../core/edits/trackEdits';
import { KITS } from '../sounds/catalog';

const MAX_DUCK_DB = 12;
const KICK_VOICE_IDS: readonly DrumVoiceId[] = ['kick', 'kickAlt'];

/** What decides every level. Solo is not saved, so an export has none. */
export interface Mix {
  beat: Beat;
  soloedTracks: readonly TrackKind[];
}

/** A pad starts with the pan of the kit sound that it plays, and a sample at the center. */
export function getDefaultVoiceMix(beat: Beat, voiceId: DrumVoiceId): VoiceMix {
  const sound = getPadSound(beat, voiceId);
  const pan =
    sound.kind === 'kit' ? KITS[sound.kitId].voices[sound.voice].pan : 0;
  return { ...DEFAULT_VOICE_MIX, pan };
}

/** The beat's mix of one drum voice, with the defaults filled in. */
export function getVoiceMix(beat: Beat, voiceId: DrumVoiceId): VoiceMix {
  return {
    ...getDefaultVoiceMix(beat, voiceId),
    ...findTrack(beat, 'drums')?.voiceMixes?.[voiceId],
  };
}

/** Runs for every drum hit, so it does not build the whole mix. */
export function getTuneSemitones(beat: Beat, voiceId: DrumVoiceId): number {
  const mix = findTrack(beat, 'drums')?.voiceMixes?.[voiceId];
  return mix?.tuneSemitones ?? DEFAULT_VOICE_MIX.tuneSemitones;
}

/** The gain and the StereoPanner value of a drum's or an instrument's bus. */
export function getBusLevels(
  beat: Beat,
  busId: DrumVoiceId | InstrumentId,
): { gain: number; pan: number } {
  if (isDrumVoiceId(busId)) {
    const mix = getVoiceMix(beat, busId);
    return { gain: getChannelGain(mix), pan: mix.pan / PAN_RANGE.max };
  }
  // A centered instrument reaches both channels at full level.
  const pan = getTrackEffect(beat, busId, 'pan') / PAN_RANGE.max;
  return { gain: Math.SQRT2, pan };
}

export function isSilencedBySolo(
  kind: TrackKind,
  soloedTracks: readonly TrackKind[],
): boolean {
  return soloedTracks.length > 0 && !soloedTracks.includes(kind);
}

/** An instrument without a track plays live at the volume its track would get. */
export function getTrackGain(beat: Beat, kind: TrackKind): number {
  return getChannelGain(findTrack(beat, kind) ?? createTrack(kind));
}

function getFaderGain({ beat, soloedTracks }: Mix, kind: TrackKind): number {
  return isSilencedBySolo(kind, soloedTracks) ? 0 : getTrackGain(beat, kind);
}

/** The gains of a track's fader and sends, and the fraction of its level that a dip removes. */
export function getChannelLevels(mix: Mix, kind: TrackKind) {
  const getFraction = (effect: TrackEffect) =>
    getTrackEffect(mix.beat, kind, effect) / EFFECT_AMOUNT_RANGE.max;
  const duckDb =
    getFaderGain(mix, 'drums') > 0 ? MAX_DUCK_DB * getFraction('duck') : 0;
  return {
    gain: getFaderGain(mix, kind),
    reverb: getFraction('reverb'),
    echo: getFraction('echo'),
    duckDepth: 1 - convertDecibelsToGain(-duckDb),
  };
}

export function getVinylGain(beat: Beat): number {
  return getMasterEffects(beat).vinyl / EFFECT_AMOUNT_RANGE.max;
}

/** A kit's kick on any pad, or the user's own sample on a kick's pad. */
export function isKick(beat: Beat, sound: Sound): boolean {
  if (sound.trackKind !== 'drums') {
    return false;
  }
  const padSound = getPadSound(beat, sound.voice);
  return KICK_VOICE_IDS.includes(
    padSound.kind === 'kit' ? padSound.voice : sound.voice,
  );
}

/** Whether `sound` dips the ducked tracks: a kick that its own volume and mute let through. */
export function isDuckTrigger(beat: Beat, sound: Sound): boolean {
  return (
    sound.trackKind === 'drums' &&
    isKick(beat, sound) &&
    getBusLevels(beat, sound.voice).gain > 0
  );
}
