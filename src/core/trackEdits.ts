import {
  type Beat,
  createTrack,
  findTrack,
  getTrackDefaults,
  hasNotes,
  type Section,
  type Track,
  type VoiceMix,
  VOLUME_RANGE,
} from './beat';
import { omitDefaults } from './defaults';
import { clamp } from './math';
import {
  type DrumVoiceId,
  type InstrumentId,
  type PresetId,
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

/** Adds a track for each kind that has notes and no track. */
export function addMissingTracks(beat: Beat): Beat {
  return TRACK_KINDS.filter(kind => hasNotes(beat, kind)).reduce(addTrack, beat);
}

/** Removes the track with its notes in every section. */
export function removeTrack(beat: Beat, kind: InstrumentId): Beat {
  const omitNotes = (section: Section): Section =>
    section.notes[kind] === undefined
      ? section
      : { ...section, notes: omitDefaults({ ...section.notes, [kind]: undefined }) };
  return {
    ...beat,
    tracks: beat.tracks.filter(track => track.kind !== kind),
    sections: beat.sections.map(omitNotes) as Beat['sections'],
  };
}

/**
 * Applies `update` to the track of `kind`, adding the track first if needed.
 * A field that is changed to undefined or to its default is removed.
 */
export function updateTrack(
  beat: Beat,
  kind: TrackKind,
  update: (track: Track) => Track,
): Beat {
  const tracks = addTrack(beat, kind).tracks.map(track =>
    track.kind === kind
      ? omitDefaults(update(track), getTrackDefaults(kind))
      : track,
  );
  return { ...beat, tracks };
}

export function setPreset(
  beat: Beat,
  instrumentId: InstrumentId,
  presetId: PresetId,
): Beat {
  return updateTrack(beat, instrumentId, track => ({ ...track, presetId }));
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
