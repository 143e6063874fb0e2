import {
  type Beat,
  findTrack,
  getPadSound,
  type PadSound,
  type SamplePadSound,
} from '../beat';
import { omitDefaults, omitEmpty } from '../defaults';
import type { DrumVoiceId } from '../soundIds';
import { setVoiceMix, updateTrack } from './trackEdits';

const SAMPLE_DEFAULTS = { startFrame: 0, reversed: false };
/** With a space and two digits, a slice's label fits its pad. */
const SLICE_STEM_LENGTH = 6;

export interface PadSlice {
  voice: DrumVoiceId;
  startFrame: number;
  endFrame: number;
}

export function listSamplePadSounds(
  beat: Pick<Beat, 'tracks'>,
): SamplePadSound[] {
  return Object.values(findTrack(beat, 'drums')?.padSounds ?? {}).filter(
    sound => sound.kind === 'sample',
  );
}

/** Each sample that the beat refers to, once. */
export function listSampleIds(beat: Pick<Beat, 'tracks'>): string[] {
  return [...new Set(listSamplePadSounds(beat).map(sound => sound.sampleId))];
}

export function isPadReplaced(
  beat: Pick<Beat, 'tracks'>,
  voice: DrumVoiceId,
): boolean {
  return findTrack(beat, 'drums')?.padSounds?.[voice] !== undefined;
}

/** Without `sound`, the pad plays the beat's kit again. */
export function setPadSound(
  beat: Beat,
  voice: DrumVoiceId,
  sound: PadSound | undefined,
): Beat {
  const storedSound = sound && omitDefaults(sound, SAMPLE_DEFAULTS);
  return updateTrack(beat, 'drums', track => ({
    ...track,
    padSounds: omitEmpty(
      omitDefaults({ ...track.padSounds, [voice]: storedSound }),
    ),
  }));
}

/** Does nothing unless the pad holds a sample. */
export function updatePadSample(
  beat: Beat,
  voice: DrumVoiceId,
  changes: Partial<SamplePadSound>,
): Beat {
  const sound = getPadSound(beat, voice);
  return sound.kind === 'sample'
    ? setPadSound(beat, voice, { ...sound, ...changes })
    : beat;
}

/** "Vox take" becomes "Vox 1", "Vox 2" and so on. */
function getSliceLabel(label: string, sliceIndex: number): string {
  const [firstWord = label] = label.split(/[\s_]+/).filter(word => word !== '');
  const stem = [...firstWord].slice(0, SLICE_STEM_LENGTH).join('');
  return `${stem} ${sliceIndex + 1}`;
}

function findUnusedChokeGroup(beat: Beat): number {
  const usedGroups = listSamplePadSounds(beat).map(sound => sound.chokeGroup);
  let group = 1;
  while (usedGroups.includes(group)) {
    group += 1;
  }
  return group;
}

/**
 * Puts slices of the sample on `sourceVoice` on their pads, in one new choke
 * group. They take the source's mix, so that they sound as it did.
 */
export function chopPad(
  beat: Beat,
  sourceVoice: DrumVoiceId,
  slices: readonly PadSlice[],
): Beat {
  const source = getPadSound(beat, sourceVoice);
  if (source.kind !== 'sample') {
    return beat;
  }
  const chokeGroup = findUnusedChokeGroup(beat);
  const sourceMix = findTrack(beat, 'drums')?.voiceMixes?.[sourceVoice];
  return slices.reduce((chopped, { voice, ...range }, index) => {
    const label = getSliceLabel(source.label, index);
    const slice = { ...source, ...range, label, chokeGroup };
    return setVoiceMix(
      setPadSound(chopped, voice, slice),
      voice,
      sourceMix ?? {},
    );
  }, beat);
}
