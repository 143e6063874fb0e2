import { getVoiceMix } from '../../audio/mixLevels';
import { getSampleKey } from '../../audio/sampleCache';
import type { SoundBank } from '../../audio/soundBank';
import type { AudioBuffer } from '../../audio/webAudio';
import { type Beat, getPadSound } from '../../core/beat';
import { isPadReplaced } from '../../core/edits/padSounds';
import type { DrumVoiceId, KitId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { getWaveformPeaks } from '../../sounds/waveformPeaks';

/** As many as a kit's sounds have. */
const PEAK_COUNT = 24;
/** A long sample is measured at about this many frames for each peak. */
const PROBE_COUNT = 256;

/** What a pad shows. */
export interface PadFace {
  label: string;
  /** From 0 to 1. Empty while a sample loads or is missing. */
  peaks: readonly number[];
  /** The pad does not play the kit's sound. */
  isReplaced: boolean;
  /** Why the pad is silent. */
  silence?: 'missing' | 'muted';
}

const bufferPeaks = new WeakMap<AudioBuffer, readonly number[]>();

function measureBuffer(buffer: AudioBuffer): number[] {
  const frames = buffer.getChannelData(0);
  const frameCount = frames.length;
  const stride = Math.ceil(frameCount / (PEAK_COUNT * PROBE_COUNT));
  const peaks = new Array<number>(PEAK_COUNT).fill(0);
  for (let frame = 0; frame < frameCount; frame += stride) {
    const index = Math.floor((frame * PEAK_COUNT) / frameCount);
    peaks[index] = Math.max(peaks[index]!, Math.abs(frames[frame]!));
  }
  const highestPeak = Math.max(...peaks) || 1;
  return peaks.map(peak => peak / highestPeak);
}

function getBufferPeaks(buffer: AudioBuffer): readonly number[] {
  const peaks = bufferPeaks.get(buffer) ?? measureBuffer(buffer);
  bufferPeaks.set(buffer, peaks);
  return peaks;
}

export function getKitFace(kitId: KitId, voice: DrumVoiceId): PadFace {
  return {
    label: KITS[kitId].voices[voice].label,
    peaks: getWaveformPeaks(kitId, voice),
    isReplaced: false,
  };
}

export function getPadFace(
  beat: Beat,
  bank: SoundBank | undefined,
  voice: DrumVoiceId,
): PadFace {
  const sound = getPadSound(beat, voice);
  const isReplaced = isPadReplaced(beat, voice);
  const silence = getVoiceMix(beat, voice).muted ? 'muted' : undefined;
  if (sound.kind === 'kit') {
    return { ...getKitFace(sound.kitId, sound.voice), isReplaced, silence };
  }
  const key = getSampleKey(sound);
  const buffer = bank?.samples.get(key);
  // The bank lags behind the beat while it loads.
  const loadedSound = bank?.padSounds?.[voice];
  const isLoaded =
    loadedSound?.kind === 'sample' && getSampleKey(loadedSound) === key;
  return {
    label: sound.label,
    peaks: buffer ? getBufferPeaks(buffer) : [],
    isReplaced,
    silence: isLoaded && !buffer ? 'missing' : silence,
  };
}

export function getPadName({ label, silence }: PadFace): string {
  const descriptions = { missing: 'sound missing', muted: 'muted' };
  return silence ? `${label}, ${descriptions[silence]}` : label;
}
