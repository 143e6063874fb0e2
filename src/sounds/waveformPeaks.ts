import type { DrumVoiceId, KitId } from '../core/soundIds';
import WAVEFORM_PEAKS from './waveformPeakData.json';

/** 24 peaks from 0 to 1, computed from the sample by `npm run build:sounds`. */
export function getWaveformPeaks(
  kitId: KitId,
  voiceId: DrumVoiceId,
): readonly number[] {
  return WAVEFORM_PEAKS[kitId][voiceId];
}
