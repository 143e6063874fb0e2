import { type Beat, countNotes, getNotes, type Section } from '../../core/beat';
import type { DrumNote } from '../../core/notes';
import { getSpanNotes } from '../../core/edits/spanNotes';
import {
  type DrumVoiceId,
  type InstrumentId,
  isInstrumentId,
} from '../../core/soundIds';
import type { SequencerState } from '../../editor/sequencerStore';
import { getBarSpan } from './cellValues';

/** The most used voices come first, so that they are visible without scrolling. */
export const DRUM_ROW_IDS: readonly DrumVoiceId[] = [
  'kick',
  'kickAlt',
  'snare',
  'hatClosed',
  'hatOpen',
  'clap',
  'rim',
  'snareAlt',
  'hatPedal',
  'tomHigh',
  'tomMid',
  'tomLow',
  'crash',
  'ride',
  'shaker',
  'cowbell',
];

/** Nearly every beat needs these, so they are never folded away. */
const BASIC_VOICES: readonly DrumVoiceId[] = ['kick', 'snare', 'hatClosed'];

export function getMelodicRowIds(beat: Beat): InstrumentId[] {
  return beat.tracks.map(track => track.kind).filter(isInstrumentId);
}

/** The drum rows above "More drums". An empty section shows all of them. */
export function listShownVoices(
  section: Section,
  {
    rowId,
    pinnedVoices,
    areDrumsUnfolded,
  }: Pick<SequencerState, 'rowId' | 'pinnedVoices' | 'areDrumsUnfolded'>,
): readonly DrumVoiceId[] {
  if (pinnedVoices !== undefined && areDrumsUnfolded) {
    return pinnedVoices;
  }
  if (pinnedVoices === undefined && countNotes(section) === 0) {
    return DRUM_ROW_IDS;
  }
  const rowIds = new Set([...(pinnedVoices ?? BASIC_VOICES), rowId]);
  for (const note of getNotes(section, 'drums')) {
    rowIds.add(note.voice);
  }
  const voices = DRUM_ROW_IDS.filter(voice => rowIds.has(voice));
  // An unchanged list keeps its identity, so that a step tap does not render the grid.
  return voices.length === pinnedVoices?.length ? pinnedVoices : voices;
}

/** Those of `hits` that are in one bar. */
export function groupHitsByVoice(hits: readonly DrumNote[], barIndex: number) {
  const hitsByVoice: Partial<Record<DrumVoiceId, DrumNote[]>> = {};
  getSpanNotes(hits, getBarSpan(barIndex)).forEach(hit =>
    (hitsByVoice[hit.voice] ??= []).push(hit),
  );
  return hitsByVoice;
}
