import {
  createNoteEvents,
  type NoteEvent,
  type NoteEventOptions,
} from '../core/events/noteEvents';
import { getEndTick } from '../core/events/playOrder';
import type { Sequence } from '../core/events/sequence';
import {
  TICKS_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
  TICKS_PER_STEP,
} from '../core/ticks';
import { getTickTimeSeconds } from '../core/events/timeline';
import type { Metronome } from './metronome';
import { createVoiceSpec, type SoundBank } from './soundBank';
import type { VoiceSpec } from './voice';

/** A note or a metronome click, ready to start. */
export interface Hit {
  key: string;
  /** The step that contains the hit's absolute tick. */
  absoluteStep: number;
  spec: VoiceSpec;
  /** Undefined for a click. */
  note: NoteEvent | undefined;
}

/** Everything that decides what playback sounds like. */
export interface PlaybackSource {
  sequence: Sequence;
  bank: SoundBank;
  metronome: Metronome;
  isMetronomeOn: boolean;
  /** 0, or minus the length of the count-in. */
  startTick: number;
}

/** The count-in, which has negative ticks, clicks even with the metronome off. */
export function createClickHits(
  source: PlaybackSource,
  absoluteStep: number,
): Hit[] {
  const { sequence, isMetronomeOn, startTick } = source;
  const tick = absoluteStep * TICKS_PER_STEP;
  const hasClick =
    tick % TICKS_PER_QUARTER_NOTE === 0 &&
    tick >= startTick &&
    tick < getEndTick(sequence.order) &&
    (isMetronomeOn || tick < 0);
  if (!hasClick) {
    return [];
  }
  const spec = source.metronome.createClickSpec(
    getTickTimeSeconds(sequence.timeline, tick),
    tick % TICKS_PER_BAR === 0,
  );
  return [{ key: `${tick}:click`, absoluteStep, spec, note: undefined }];
}

/** The hits of one step. Notes whose instrument is still decoding are left out. */
export function createNoteHits(
  { sequence, bank }: Pick<PlaybackSource, 'sequence' | 'bank'>,
  absoluteStep: number,
  options: NoteEventOptions,
): Hit[] {
  const hits: Hit[] = [];
  const tick = absoluteStep * TICKS_PER_STEP;
  for (const note of createNoteEvents(
    sequence,
    tick,
    tick + TICKS_PER_STEP,
    options,
  )) {
    const spec = createVoiceSpec(bank, sequence.beat, note);
    if (spec !== undefined) {
      hits.push({ key: note.key, absoluteStep, spec, note });
    }
  }
  return hits;
}
