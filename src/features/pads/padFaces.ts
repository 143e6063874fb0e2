import { getVoiceMix } from '../../audio/mixLevels';
import { getSampleKey } from '../../audio/sampleCache';
import type { SoundBank } from '../../audio/soundBank';
import type { AudioBuffer } from '../../audio/webAudio';
import { type Beat, getPadSound } from '../../core/beat';
import { findPeak } from '../../core/math';
import { isPadReplaced } from '../../core/padSounds';
import type { DrumVoiceId, KitId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { getWaveformPeaks } from '../../sounds/waveformPeaks';

/** As many as a kit's sounds have. */
const PEAK_COUNT = 24;
/** A long sample is measured in windows of this length, one for each peak. */
const MAX_WINDOW_FRAME_COUNT = 1024;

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
  const step = frames.length / PEAK_COUNT;
  const windowLength = Math.min(Math.floor(step), MAX_WINDOW_FRAME_COUNT);
  const peaks = Array.from({ length: PEAK_COUNT }, (_, index) => {
    const start = Math.floor(index * step);
    return findPeak(frames, start, start + windowLength);
  });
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
