import { getBusLevels, getTrackGain } from '../audio/mixLevels';
import { SAMPLE_RATE } from '../audio/webAudio';
import {
  type ArrangementEntry,
  type Beat,
  countNotes,
  findSection,
  getNotes,
  type Section,
  type SectionId,
} from '../core/beat';
import { getNoteSound } from '../core/notes';
import { countPartBars, getParts } from '../core/song';
import type { Sound } from '../core/sound';
import { TRACK_KINDS } from '../core/soundIds';
import { convertTicksToSeconds, TICKS_PER_BAR } from '../core/ticks';

export const EXPORT_FORMATS = ['wav', 'm4a', 'stems', 'midi'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const LOOP_COUNTS = [1, 2, 4] as const;
export type LoopCount = (typeof LOOP_COUNTS)[number];

export const EXPORT_LEVELS = ['loud', 'mix'] as const;
export type ExportLevel = (typeof EXPORT_LEVELS)[number];

export const STEM_SPLITS = ['track', 'drum'] as const;
export type StemSplit = (typeof STEM_SPLITS)[number];

export type ExportSource = 'song' | SectionId;

export interface ExportOptions {
  /** A section exports as a loop. */
  source: ExportSource;
  format: ExportFormat;
  /** Applies to a section. */
  loops: LoopCount;
  /** Applies to WAV and M4A. */
  level: ExportLevel;
  /** Applies to stems: `drum` gives each drum a file of its own. */
  stemSplit: StemSplit;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  source: 'A',
  format: 'wav',
  loops: 1,
  level: 'mix',
  stemSplit: 'track',
};

export interface ExportPlan extends ExportOptions {
  beat: Beat;
}

export interface ExportRequest extends ExportPlan {
  /** Decides humanize and chance. */
  seed: number;
}

export interface ExportPart extends ArrangementEntry {
  section: Section;
}

/** The parts that the file plays. A loop is one part. */
export function listExportParts(plan: ExportPlan): ExportPart[] {
  const { beat, source, loops } = plan;
  const parts =
    source === 'song'
      ? getParts(beat)
      : [{ sectionId: source, repeatCount: loops }];
  return parts.flatMap(part => {
    const section = findSection(beat, part.sectionId);
    return section ? [{ ...part, section }] : [];
  });
}

export function convertSecondsToFrames(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

/** Without a song's ending. */
export function getExportSeconds(plan: ExportPlan): number {
  const barCount = listExportParts(plan).reduce(
    (count, part) => count + countPartBars(plan.beat, part),
    0,
  );
  return convertTicksToSeconds(barCount * TICKS_PER_BAR, plan.beat.bpm);
}

/** False when `sound`, its track or the master is muted or at volume 0. */
export function isAudible(beat: Beat, sound: Sound): boolean {
  return (
    beat.masterVolume > 0 &&
    getTrackGain(beat, sound.trackKind) > 0 &&
    (sound.trackKind !== 'drums' || getBusLevels(beat, sound.voice).gain > 0)
  );
}

/** Each audible drum, and one note of each audible instrument. */
export function listAudibleSounds(plan: ExportPlan): Sound[] {
  const parts = listExportParts(plan);
  const sounds = TRACK_KINDS.flatMap(kind => {
    const sections = new Set(
      parts
        .filter(part => !part.mutedTracks?.includes(kind))
        .map(part => part.section),
    );
    const soundsByVoice = new Map<string, Sound>();
    for (const section of sections) {
      for (const note of getNotes(section, kind)) {
        const voice = 'voice' in note ? note.voice : kind;
        if (!soundsByVoice.has(voice)) {
          soundsByVoice.set(voice, getNoteSound(kind, note));
        }
      }
    }
    return [...soundsByVoice.values()];
  });
  return sounds.filter(sound => isAudible(plan.beat, sound));
}

export type ExportBlocker = 'empty' | 'muted';

/** Why `plan` cannot be exported, if it cannot. */
export function findExportBlocker(plan: ExportPlan): ExportBlocker | undefined {
  if (listExportParts(plan).every(part => countNotes(part.section) === 0)) {
    return 'empty';
  }
  return listAudibleSounds(plan).length === 0 ? 'muted' : undefined;
}

/** Chance played no note, or the sample of every note is missing. */
export class SilentExportError extends Error {
  constructor() {
    super(
      'No note sounded: chance skipped every note with this seed, or their samples are missing',
    );
  }
}
