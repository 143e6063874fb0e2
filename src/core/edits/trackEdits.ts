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
} from '../beat';
import { omitDefaults, omitEmpty } from '../defaults';
import { clamp } from '../math';
import {
  DRUM_VOICE_IDS,
  type DrumVoiceId,
  type InstrumentId,
  type PresetId,
  TRACK_KINDS,
  type TrackKind,
} from '../soundIds';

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
  return TRACK_KINDS.filter(kind => hasNotes(beat, kind)).reduce(
    addTrack,
    beat,
  );
}

/** Removes the track with its notes in every section. */
export function removeTrack(beat: Beat, kind: InstrumentId): Beat {
  const omitNotes = (section: Section): Section =>
    section.notes[kind] === undefined
      ? section
      : {
          ...section,
          notes: omitDefaults({ ...section.notes, [kind]: undefined }),
        };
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

/** A pad's default pan depends on its sound. */
export const DEFAULT_VOICE_MIX = {
  volume: 100,
  muted: false,
  tuneSemitones: 0,
};

export function setVoiceMix(
  beat: Beat,
  voice: DrumVoiceId,
  mix: Partial<VoiceMix>,
): Beat {
  return updateTrack(beat, 'drums', track => ({
    ...track,
    voiceMixes: omitEmpty(
      omitDefaults({ ...track.voiceMixes, [voice]: omitEmpty(mix) }),
    ),
  }));
}

/** A changed value that equals its entry in `defaults` is not stored. */
export function updateVoiceMix(
  beat: Beat,
  voice: DrumVoiceId,
  changes: Partial<VoiceMix>,
  defaults: Partial<VoiceMix> = DEFAULT_VOICE_MIX,
): Beat {
  const mix = { ...findTrack(beat, 'drums')?.voiceMixes?.[voice], ...changes };
  const changedDefaults = Object.entries(defaults).filter(
    ([key]) => key in changes,
  );
  return setVoiceMix(
    beat,
    voice,
    omitDefaults(mix, Object.fromEntries(changedDefaults)),
  );
}

/** Removes the defaults that a stored beat spells out, so that an edit and its reverse leave it equal. */
export function normalizeVoiceMixes(beat: Beat): Beat {
  const voiceMixes = findTrack(beat, 'drums')?.voiceMixes ?? {};
  return DRUM_VOICE_IDS.filter(voice => voice in voiceMixes).reduce(
    (result, voice) =>
      setVoiceMix(
        result,
        voice,
        omitDefaults(voiceMixes[voice] ?? {}, DEFAULT_VOICE_MIX),
      ),
    beat,
  );
}

/** Returns `voice` to its default mix. */
export function resetVoiceMix(beat: Beat, voice: DrumVoiceId): Beat {
  return setVoiceMix(beat, voice, {});
}
