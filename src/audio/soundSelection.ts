import {
  type Beat,
  findTrack,
  getPresetId,
  type PadSound,
  type Track,
} from '../core/beat';
import {
  DRUM_VOICE_IDS,
  type DrumVoiceId,
  INSTRUMENT_IDS,
  type InstrumentId,
  type KitId,
  type PresetId,
} from '../core/soundIds';
import { KITS, PRESETS } from '../sounds/catalog';
import type { SampleSource } from './sampleCache';

/** The sounds that a beat plays. */
export interface SoundSelection {
  kitId: KitId;
  padSounds: Track['padSounds'];
  presetIds: Partial<Record<InstrumentId, PresetId>>;
}

/** `keyboardInstrumentId` is included even if it has no track. */
export function selectSounds(
  beat: Beat,
  keyboardInstrumentId?: InstrumentId,
): SoundSelection {
  const instrumentIds = INSTRUMENT_IDS.filter(
    id => id === keyboardInstrumentId || findTrack(beat, id) !== undefined,
  );
  return {
    kitId: beat.kitId,
    padSounds: findTrack(beat, 'drums')?.padSounds,
    presetIds: Object.fromEntries(
      instrumentIds.map(id => [id, getPresetId(beat, id)]),
    ),
  };
}

export function getSelectedPad(
  { kitId, padSounds }: SoundSelection,
  voice: DrumVoiceId,
): PadSound {
  return padSounds?.[voice] ?? { kind: 'kit', kitId, voice };
}

function listPadSources(pad: PadSound): SampleSource[] {
  return pad.kind === 'sample'
    ? [pad]
    : KITS[pad.kitId].voices[pad.voice].layers.map(layer => layer.sampleFile);
}

/** Every sample that a pad or a key can play with `selection`. */
export function listSampleSources(selection: SoundSelection): SampleSource[] {
  return [
    ...DRUM_VOICE_IDS.flatMap(voice =>
      listPadSources(getSelectedPad(selection, voice)),
    ),
    ...Object.values(selection.presetIds).flatMap(presetId =>
      PRESETS[presetId].sampleMap.map(sample => sample.sampleFile),
    ),
  ];
}
