import { getTailSeconds } from '../audio/mixer/offlineMixer';
import { SAMPLE_RATE } from '../audio/webAudio';
import type { Beat } from '../core/beat';
import { M4A_BITS_PER_SECOND } from '../core/services/audioCodec';
import type { Sound } from '../core/sound';
import {
  DRUM_VOICE_IDS,
  type DrumVoiceId,
  isDrumVoiceId,
  TRACK_KINDS,
  type TrackKind,
} from '../core/soundIds';
import { getTrackName } from '../sounds/catalog';
import { getPadLabel } from '../sounds/padLabel';
import { PCM_BYTES_PER_FRAME } from './audio/pcm';
import {
  type ExportFormat,
  type ExportPlan,
  getExportSeconds,
  listAudibleSounds,
} from './exportPlan';
import { sanitizeBeatName } from './fileNames';

/** In code points. With the beat's name, a file name then stays within 255 bytes. */
const MAX_STEM_NAME_LENGTH = 20;

const WAV = {
  extension: 'wav',
  mimeType: 'audio/wav',
  bytesPerSecond: SAMPLE_RATE * PCM_BYTES_PER_FRAME,
};

export const FILE_TYPES: Record<ExportFormat, typeof WAV> = {
  wav: WAV,
  stems: WAV,
  m4a: {
    extension: 'm4a',
    mimeType: 'audio/mp4',
    bytesPerSecond: M4A_BITS_PER_SECOND / 8,
  },
  // Negligible beside the free space that an export keeps in reserve.
  midi: { extension: 'mid', mimeType: 'audio/midi', bytesPerSecond: 0 },
};

/** The vinyl bed belongs to no track. */
export type StemId = TrackKind | DrumVoiceId | 'vinyl';

export interface ExportFile {
  name: string;
  /** Undefined for the whole mix. */
  stemId?: StemId;
}

export function isInStem(sound: Sound, stemId: StemId | undefined): boolean {
  return (
    stemId === undefined ||
    stemId === sound.trackKind ||
    (sound.trackKind === 'drums' && stemId === sound.voice)
  );
}

function listStemIds(plan: ExportPlan): StemId[] {
  const sounds = listAudibleSounds(plan);
  const stemIds = TRACK_KINDS.flatMap<StemId>(kind =>
    kind === 'drums' && plan.stemSplit === 'drum' ? DRUM_VOICE_IDS : kind,
  ).filter(stemId => sounds.some(sound => isInStem(sound, stemId)));
  return plan.beat.vinyl && sounds.length > 0 ? [...stemIds, 'vinyl'] : stemIds;
}

function getStemName(beat: Beat, stemId: StemId): string {
  if (stemId === 'vinyl') {
    return 'Vinyl';
  }
  return isDrumVoiceId(stemId)
    ? [...getPadLabel(beat, stemId)].slice(0, MAX_STEM_NAME_LENGTH).join('')
    : getTrackName(stemId);
}

/** Users name their samples, and some file systems ignore case. */
function numberDuplicates(names: string[]): string[] {
  const usedNames = new Set<string>();
  return names.map(name => {
    let uniqueName = name;
    for (let count = 2; usedNames.has(uniqueName.toLowerCase()); count += 1) {
      uniqueName = `${name} ${count}`;
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}

export function listExportFiles(plan: ExportPlan): ExportFile[] {
  const baseName = sanitizeBeatName(plan.beat.name);
  const { extension } = FILE_TYPES[plan.format];
  if (plan.format !== 'stems') {
    return [{ name: `${baseName}.${extension}` }];
  }
  const stemIds = listStemIds(plan);
  return numberDuplicates(
    stemIds.map(stemId => sanitizeBeatName(getStemName(plan.beat, stemId))),
  ).map((stemName, index) => ({
    name: `${baseName} - ${stemName}.${extension}`,
    stemId: stemIds[index],
  }));
}

/** A song's exact ending is known only once it has been rendered. */
export function estimateSeconds(plan: ExportPlan): number {
  const hasEnding = plan.source === 'song' && plan.format !== 'midi';
  return getExportSeconds(plan) + (hasEnding ? getTailSeconds(plan.beat) : 0);
}

/** The size of all files together. */
export function estimateByteCount(plan: ExportPlan): number {
  const { bytesPerSecond } = FILE_TYPES[plan.format];
  return listExportFiles(plan).length * bytesPerSecond * estimateSeconds(plan);
}
