import isEqual from 'fast-deep-equal';

import type { Beat, Section } from '../core/beat';
import type { OrderInputs } from './orderTracker';
import type { SoundBank } from './soundBank';

/** What can change during a playback. */
export interface PlaybackInputs extends OrderInputs {
  bank: SoundBank;
  isMetronomeOn: boolean;
  repeatSection?: Section;
}

/** Leaves out the notes and the song, and the volumes and effects, which act on the mixer's nodes. */
function getHitSettings(beat: Beat) {
  const tracks = beat.tracks.map(track => ({
    ...track,
    volume: 0,
    pan: 0,
    tone: 0,
    reverb: 0,
    echo: 0,
    duck: 0,
  }));
  return {
    ...beat,
    sections: 0,
    arrangement: 0,
    masterVolume: 0,
    reverbSize: 0,
    echoTicks: 0,
    vinyl: 0,
    tracks,
  };
}

/** Whether a note at a given position becomes the same hit in both beats. */
export function hasSameHitSettings(a: Beat, b: Beat): boolean {
  return isEqual(getHitSettings(a), getHitSettings(b));
}

export function hasSameHits(a: PlaybackInputs, b: PlaybackInputs): boolean {
  return (
    a.bank === b.bank &&
    a.isMetronomeOn === b.isMetronomeOn &&
    isEqual(a.repeatSection, b.repeatSection) &&
    a.sectionId === b.sectionId &&
    a.isSongLooping === b.isSongLooping &&
    a.beat.arrangement === b.beat.arrangement &&
    hasSameHitSettings(a.beat, b.beat) &&
    isEqual(a.beat.sections, b.beat.sections)
  );
}
