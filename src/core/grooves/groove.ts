import type { Beat, Section, SectionId, Track } from '../beat';
import { replaceNotes } from '../edits/noteEdits';
import type { PitchedNote } from '../notes';
import type { ScaleLock } from '../harmony/scales';
import {
  DRUM_VOICE_IDS,
  type DrumVoiceId,
  INSTRUMENT_IDS,
  type KitId,
  type TrackKind,
} from '../soundIds';
import { parseChords, parseDrumRow, parseLine } from './notation';

const BAR_COUNT = 4;

type FourBars = readonly [string, string, string, string];

/** A line, or one chord a bar with a rhythm. See notation.ts. */
type PitchedPart = FourBars | { voicings: FourBars; rhythm: string };

export interface GrooveSection {
  drums: Partial<Record<DrumVoiceId, string>>;
  bass: FourBars;
  synth?: PitchedPart;
  epiano?: PitchedPart;
}

export type GrooveMix = Partial<
  Pick<
    Track,
    'volume' | 'presetId' | 'pan' | 'tone' | 'reverb' | 'echo' | 'duck'
  >
>;

export interface Groove extends Pick<
  Beat,
  'bpm' | 'swing' | 'reverbSize' | 'echoTicks' | 'vinyl'
> {
  id: string;
  name: string;
  kitId: KitId;
  scaleLock: ScaleLock;
  /** Has an entry for each track that plays. */
  mixes: Partial<Record<TrackKind, GrooveMix>>;
  /** A verse, and a fuller hook. */
  sections: readonly [GrooveSection, GrooveSection];
}

function parsePart(part: PitchedPart | undefined): PitchedNote[] {
  if (part === undefined) {
    return [];
  }
  return 'voicings' in part
    ? parseChords(part.voicings, part.rhythm)
    : parseLine(part);
}

export function createGrooveSection(
  id: SectionId,
  source: GrooveSection,
): Section {
  const drumNotes = DRUM_VOICE_IDS.flatMap(voice => {
    const row = source.drums[voice];
    return row === undefined ? [] : parseDrumRow(voice, row, BAR_COUNT);
  });
  return INSTRUMENT_IDS.reduce(
    (section, kind) => replaceNotes(section, kind, parsePart(source[kind])),
    replaceNotes({ id, bars: BAR_COUNT, notes: {} }, 'drums', drumNotes),
  );
}

/** The same drums, bass line and effects on Core Drums and the default Bass. */
export function limitToFreeSounds(groove: Groove): Groove {
  const keepFreeParts = ({ drums, bass }: GrooveSection) => ({ drums, bass });
  const [verse, hook] = groove.sections;
  return {
    ...groove,
    kitId: 'core',
    mixes: {
      drums: groove.mixes.drums,
      bass: { ...groove.mixes.bass, presetId: undefined },
    },
    sections: [keepFreeParts(verse), keepFreeParts(hook)],
  };
}
