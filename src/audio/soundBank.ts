import type { Beat } from '../core/beat';
import { convertVelocityToGain } from '../core/gain';
import type { NoteEvent } from '../core/events/noteEvents';
import type { DrumSound, Sound } from '../core/sound';
import type { PresetId } from '../core/soundIds';
import { KITS, PRESETS } from '../sounds/catalog';
import { getTuneSemitones } from './mixLevels';
import {
  getSampleKey,
  type SampleCache,
  type Samples,
  type SampleSource,
} from './sampleCache';
import {
  getSelectedPad,
  selectSounds,
  type SoundSelection,
} from './soundSelection';
import { CUT_SECONDS, type VoiceSpec } from './voice';

const CENTS_PER_SEMITONE = 100;

/** Decoded sounds. While others decode, its selection lags behind the beat's. */
export interface SoundBank extends SoundSelection {
  samples: Samples;
}

type SoundAtVelocity = Sound & Pick<NoteEvent, 'velocity'>;

export type PlayableNote = SoundAtVelocity &
  Pick<NoteEvent, 'timeSeconds' | 'endTimeSeconds' | 'glides'>;

/** A sample, and how it is pitched, held and released. */
interface SampleChoice extends Pick<
  VoiceSpec,
  'detuneCents' | 'releaseSeconds' | 'loop'
> {
  source: SampleSource;
}

function selectDrumSample(
  selection: SoundSelection,
  beat: Beat,
  { voice, velocity }: DrumSound & SoundAtVelocity,
): SampleChoice {
  const pad = getSelectedPad(selection, voice);
  const source =
    pad.kind === 'sample'
      ? pad
      : KITS[pad.kitId].voices[pad.voice].layers.reduce((selected, layer) =>
          velocity >= layer.minVelocity ? layer : selected,
        ).sampleFile;
  return {
    source,
    detuneCents: getTuneSemitones(beat, voice) * CENTS_PER_SEMITONE,
    releaseSeconds: CUT_SECONDS,
  };
}

function selectPresetSample(
  presetId: PresetId,
  midiNote: number,
): SampleChoice {
  const { sampleMap, releaseSeconds, loop } = PRESETS[presetId];
  // The nearest root of the ascending map; the lower one in a tie.
  const { sampleFile, rootNote } = sampleMap.find(
    (sample, index) =>
      2 * midiNote <=
      sample.rootNote + (sampleMap[index + 1]?.rootNote ?? Infinity),
  )!;
  return {
    source: sampleFile,
    detuneCents: (midiNote - rootNote) * CENTS_PER_SEMITONE,
    releaseSeconds,
    loop,
  };
}

/** Undefined for an instrument that `selection` lacks. */
export function selectSample(
  selection: SoundSelection,
  beat: Beat,
  note: SoundAtVelocity,
): SampleChoice | undefined {
  if (note.trackKind === 'drums') {
    return selectDrumSample(selection, beat, note);
  }
  const presetId = selection.presetIds[note.trackKind];
  return presetId && selectPresetSample(presetId, note.midiNote);
}

/** Decodes only the samples that `notes` play. */
export async function loadBankForNotes(
  cache: SampleCache,
  beat: Beat,
  notes: readonly SoundAtVelocity[],
): Promise<SoundBank> {
  const selection = selectSounds(beat);
  const sources = notes.flatMap(
    note => selectSample(selection, beat, note)?.source ?? [],
  );
  return { ...selection, samples: await cache.load(sources) };
}

/** The detuning at which a voice that plays `fromMidiNote` at `detuneCents` reaches `toMidiNote`. */
export function getGlideCents(
  detuneCents: number,
  fromMidiNote: number,
  toMidiNote: number,
): number {
  return detuneCents + (toMidiNote - fromMidiNote) * CENTS_PER_SEMITONE;
}

/** Undefined while the note's sample is decoding, and for a user's sample that is missing. */
export function createVoiceSpec(
  bank: SoundBank,
  beat: Beat,
  note: PlayableNote,
): VoiceSpec | undefined {
  const choice = selectSample(bank, beat, note);
  const buffer = choice && bank.samples.get(getSampleKey(choice.source));
  if (choice === undefined || buffer === undefined) {
    return undefined;
  }
  const { detuneCents, releaseSeconds, loop } = choice;
  const glides =
    note.trackKind === 'drums'
      ? undefined
      : note.glides?.map(({ timeSeconds, midiNote }) => ({
          timeSeconds,
          detuneCents: getGlideCents(detuneCents, note.midiNote, midiNote),
        }));
  return {
    buffer,
    gain: convertVelocityToGain(note.velocity),
    detuneCents,
    timeSeconds: note.timeSeconds,
    endTimeSeconds: note.endTimeSeconds,
    releaseSeconds,
    loop,
    glides,
  };
}
