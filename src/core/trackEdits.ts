import {
  type Beat,
  createTrack,
  findTrack,
  type Step,
  type Track,
  type VoiceMix,
  VOLUME_RANGE,
} from './beat';
import { clamp } from './math';
import {
  type DrumVoiceId,
  type InstrumentId,
  TRACK_KINDS,
  type TrackKind,
} from './soundIds';

/** Adds an empty track of `kind` unless one exists. Tracks stay in `TRACK_KINDS` order. */
export function addTrack(beat: Beat, kind: TrackKind): Beat {
  if (findTrack(beat, kind) !== undefined) {
    return beat;
  }
  const tracks = [...beat.tracks, createTrack(kind)].sort(
    (a, b) => TRACK_KINDS.indexOf(a.kind) - TRACK_KINDS.indexOf(b.kind),
  );
  return { ...beat, tracks };
}

export function removeTrack(beat: Beat, kind: InstrumentId): Beat {
  return { ...beat, tracks: beat.tracks.filter(track => track.kind !== kind) };
}

/** Applies `update` to the track of `kind`, adding the track first if needed. */
function updateTrack(
  beat: Beat,
  kind: TrackKind,
  update: (track: Track) => Track,
): Beat {
  const tracks = addTrack(beat, kind).tracks.map(track =>
    track.kind === kind ? update(track) : track,
  );
  return { ...beat, tracks };
}

export function updateSteps(
  beat: Beat,
  trackKind: TrackKind,
  update: (steps: Step[]) => Step[],
): Beat {
  return updateTrack(beat, trackKind, track => ({
    ...track,
    steps: update(track.steps),
  }));
}

export function clearTrack(beat: Beat, kind: TrackKind): Beat {
  return updateSteps(beat, kind, () => []);
}

export function setTrackVolume(
  beat: Beat,
  kind: TrackKind,
  volume: number,
): Beat {
  return updateTrack(beat, kind, track => ({
    ...track,
    volume: clamp(Math.round(volume), VOLUME_RANGE),
  }));
}

export function setTrackMuted(
  beat: Beat,
  kind: TrackKind,
  muted: boolean,
): Beat {
  return updateTrack(beat, kind, track => ({ ...track, muted }));
}

export function updateVoiceMix(
  beat: Beat,
  voice: DrumVoiceId,
  changes: Partial<VoiceMix>,
): Beat {
  return updateTrack(beat, 'drums', track => ({
    ...track,
    voiceMixes: {
      ...track.voiceMixes,
      [voice]: { ...track.voiceMixes?.[voice], ...changes },
    },
  }));
}

/** Returns `voice` to the kit's default mix. */
export function resetVoiceMix(beat: Beat, voice: DrumVoiceId): Beat {
  return updateTrack(beat, 'drums', track => {
    if (track.voiceMixes?.[voice] === undefined) {
      return track;
    }
    const voiceMixes = { ...track.voiceMixes };
    delete voiceMixes[voice];
    return { ...track, voiceMixes };
  });
}
