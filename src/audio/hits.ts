import { type Beat, STEPS_PER_BAR, STEPS_PER_BEAT } from '../core/beat';
import {
  createNoteEvents,
  type NoteEvent,
  type Sequence,
} from '../core/noteEvents';
import { getStepTime } from '../core/timeline';
import type { Metronome } from './metronome';
import { createVoiceSpec, type SoundBank } from './soundBank';
import type { VoiceSpec } from './voice';

/** A note or a metronome click, ready to start. */
export interface Hit {
  key: string;
  absoluteStep: number;
  spec: VoiceSpec;
  /** Undefined for a click. */
  note: NoteEvent | undefined;
}

/** Everything that decides what playback sounds like. */
export interface PlaybackSource {
  beat: Beat;
  sequence: Sequence;
  bank: SoundBank;
  metronome: Metronome;
  isMetronomeOn: boolean;
  /** Absolute steps from `startStep` up to, but excluding, `endStep` play. */
  startStep: number;
  endStep: number;
}

/** The count-in, which has negative steps, clicks even with the metronome off. */
function createClickHits(source: PlaybackSource, absoluteStep: number): Hit[] {
  const hasClick =
    absoluteStep % STEPS_PER_BEAT === 0 &&
    (source.isMetronomeOn || absoluteStep < 0);
  if (!hasClick) {
    return [];
  }
  const spec = source.metronome.createClickSpec(
    getStepTime(source.sequence.timeline, absoluteStep),
    absoluteStep % STEPS_PER_BAR === 0,
  );
  const key = `${absoluteStep}:click`;
  return [{ key, absoluteStep, spec, note: undefined }];
}

/** The hits of one step. Notes whose instrument is still decoding are left out. */
export function createHits(
  source: PlaybackSource,
  absoluteStep: number,
): Hit[] {
  if (absoluteStep < source.startStep || absoluteStep >= source.endStep) {
    return [];
  }
  const hits = createClickHits(source, absoluteStep);
  const { sequence, bank, beat } = source;
  for (const note of createNoteEvents(
    sequence,
    absoluteStep,
    absoluteStep + 1,
  )) {
    const spec = createVoiceSpec(bank, beat, note);
    if (spec !== undefined) {
      hits.push({ key: note.key, absoluteStep, spec, note });
    }
  }
  return hits;
}
