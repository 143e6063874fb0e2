import type { Beat } from '../core/beat';
import { convertVelocityToGain } from '../core/gain';
import type { NoteEvent } from '../core/noteEvents';
import type { Sound } from '../core/sound';
import type { InstrumentId, KitId } from '../core/soundIds';
import { INSTRUMENTS, KITS } from '../sounds/catalog';
import { getVoiceMix } from './mixLevels';
import type { Samples } from './sampleCache';
import { CUT_SECONDS, type VoiceSpec } from './voice';

const CENTS_PER_SEMITONE = 100;

export interface SoundSelection {
  kitId: KitId;
  instrumentIds: readonly InstrumentId[];
}

/** Decoded sounds. While another kit decodes, `kitId` lags behind the beat's. */
export interface SoundBank {
  kitId: KitId;
  samples: Samples;
}

export type PlayableNote = Sound &
  Pick<NoteEvent, 'velocity' | 'timeSeconds' | 'endTimeSeconds'>;

export function listSampleFiles(selection: SoundSelection): string[] {
  return [
    ...Object.values(KITS[selection.kitId].voices).flatMap(
      voice => voice.layers,
    ),
    ...selection.instrumentIds.flatMap(id => INSTRUMENTS[id].sampleMap),
  ].map(sample => sample.sampleFile);
}

function findNearestRoot(instrumentId: InstrumentId, midiNote: number) {
  return INSTRUMENTS[instrumentId].sampleMap.reduce((nearest, sample) =>
    Math.abs(sample.rootNote - midiNote) < Math.abs(nearest.rootNote - midiNote)
      ? sample
      : nearest,
  );
}

/** The sample that plays `note`, and how it is pitched and released. */
export function selectSample(
  kitId: KitId,
  beat: Beat,
  note: Sound & Pick<NoteEvent, 'velocity'>,
): { sampleFile: string } & Pick<VoiceSpec, 'detuneCents' | 'releaseSeconds'> {
  if (note.trackKind === 'drums') {
    const voiceId = note.voice;
    const { sampleFile } = KITS[kitId].voices[voiceId].layers.reduce(
      (selected, layer) =>
        note.velocity >= layer.minVelocity ? layer : selected,
    );
    const { tuneSemitones } = getVoiceMix(beat, voiceId);
    return {
      sampleFile,
      detuneCents: tuneSemitones * CENTS_PER_SEMITONE,
      releaseSeconds: CUT_SECONDS,
    };
  }
  const { midiNote } = note;
  const { sampleFile, rootNote } = findNearestRoot(note.trackKind, midiNote);
  return {
    sampleFile,
    detuneCents: (midiNote - rootNote) * CENTS_PER_SEMITONE,
    releaseSeconds: INSTRUMENTS[note.trackKind].releaseSeconds,
  };
}

/** Returns undefined while the note's sample is not in `bank`. */
export function createVoiceSpec(
  bank: SoundBank,
  beat: Beat,
  note: PlayableNote,
): VoiceSpec | undefined {
  const { sampleFile, detuneCents, releaseSeconds } = selectSample(
    bank.kitId,
    beat,
    note,
  );
  const buffer = bank.samples.get(sampleFile);
  return (
    buffer && {
      buffer,
      gain: convertVelocityToGain(note.velocity),
      detuneCents,
      timeSeconds: note.timeSeconds,
      endTimeSeconds: note.endTimeSeconds,
      releaseSeconds,
    }
  );
}
