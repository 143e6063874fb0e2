import { getBusLevels, getTrackGain } from '../audio/mixLevels';
import { SAMPLE_RATE } from '../audio/webAudio';
import { type Beat, getNotes, getTickCount, hasNotes } from '../core/beat';
import { getNoteSound } from '../core/notes';
import type { Sound } from '../core/sound';
import { convertVolumeToGain } from '../core/gain';
import { TRACK_KINDS, type TrackKind } from '../core/soundIds';
import { convertTicksToSeconds } from '../core/ticks';
import { getTrackName } from '../sounds/catalog';
import { sanitizeBeatName } from './fileNames';

export const EXPORT_FORMATS = ['wav', 'stems', 'midi'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const LOOP_COUNTS = [1, 2, 4] as const;
export type LoopCount = (typeof LOOP_COUNTS)[number];

export interface ExportOptions {
  format: ExportFormat;
  loops: LoopCount;
}

export interface ExportRequest extends ExportOptions {
  beat: Beat;
  /** Decides humanize and chance. */
  seed: number;
}

export interface SoundLevels {
  /** The product of the drum voice, track and master gains. */
  gain: number;
  /** Instruments have no panner: they reach both channels at unity. */
  pan: number | undefined;
}

export function getSoundLevels(beat: Beat, sound: Sound): SoundLevels {
  const gain =
    getTrackGain(beat, sound.trackKind) *
    convertVolumeToGain(beat.masterVolume);
  if (sound.trackKind !== 'drums') {
    return { gain, pan: undefined };
  }
  const bus = getBusLevels(beat, sound.voice);
  return { gain: gain * bus.gain, pan: bus.pan };
}

/** The tracks with at least one step that is neither muted nor at volume 0. */
export function listAudibleTracks(beat: Beat): TrackKind[] {
  return TRACK_KINDS.filter(trackKind =>
    getNotes(beat.sections[0], trackKind).some(
      note => getSoundLevels(beat, getNoteSound(trackKind, note)).gain > 0,
    ),
  );
}

export type ExportBlocker = 'empty' | 'muted';

/** Why `beat` cannot be exported, if it cannot. */
export function findExportBlocker(beat: Beat): ExportBlocker | undefined {
  if (!hasNotes(beat)) {
    return 'empty';
  }
  return listAudibleTracks(beat).length === 0 ? 'muted' : undefined;
}

export function getLoopSeconds(beat: Beat): number {
  return convertTicksToSeconds(getTickCount(beat.sections[0]), beat.bpm);
}

export function getLoopFrameCount(beat: Beat): number {
  return Math.round(getLoopSeconds(beat) * SAMPLE_RATE);
}

/** Stems are in the order of `listAudibleTracks`. */
export function listFileNames(beat: Beat, format: ExportFormat): string[] {
  const baseName = sanitizeBeatName(beat.name);
  switch (format) {
    case 'wav':
      return [`${baseName}.wav`];
    case 'stems':
      return listAudibleTracks(beat).map(
        kind => `${baseName} - ${getTrackName(kind)}.wav`,
      );
    case 'midi':
      return [`${baseName}.mid`];
  }
}
