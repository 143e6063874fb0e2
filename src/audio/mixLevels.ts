import {
  type Beat,
  createTrack,
  findTrack,
  PAN_RANGE,
  type VoiceMix,
  VOLUME_RANGE,
} from '../core/beat';
import { getChannelGain } from '../core/gain';
import type { DrumVoiceId, TrackKind } from '../core/soundIds';
import { KITS } from '../sounds/catalog';

/** The beat's mix of one drum voice, with the kit's defaults filled in. */
export function getVoiceMix(beat: Beat, voiceId: DrumVoiceId): VoiceMix {
  return {
    volume: VOLUME_RANGE.max,
    muted: false,
    pan: KITS[beat.kitId].voices[voiceId].pan,
    tuneSemitones: 0,
    ...findTrack(beat, 'drums')?.voiceMixes?.[voiceId],
  };
}

/** The gain and the StereoPanner value of one drum voice's bus. */
export function getBusLevels(
  beat: Beat,
  voiceId: DrumVoiceId,
): { gain: number; pan: number } {
  const mix = getVoiceMix(beat, voiceId);
  return { gain: getChannelGain(mix), pan: mix.pan / PAN_RANGE.max };
}

/** An instrument without a track plays live at the volume its track would get. */
export function getTrackGain(beat: Beat, kind: TrackKind): number {
  return getChannelGain(findTrack(beat, kind) ?? createTrack(kind));
}

/** A soloed track that has been removed from `beat` no longer silences the others. */
export function isSilencedBySolo(
  beat: Beat,
  kind: TrackKind,
  soloedTracks: readonly TrackKind[],
): boolean {
  return (
    !soloedTracks.includes(kind) &&
    soloedTracks.some(soloedKind => findTrack(beat, soloedKind) !== undefined)
  );
}
