import {
  AudioContext,
  decodeAudioData,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import type { AudioBackend } from '../audio/audioPlatform';
import { addExplicitGainFactory, SAMPLE_RATE } from '../audio/webAudio';
import { SAMPLE_ASSETS } from '../sounds/sampleAssets';

export const audio: AudioBackend = {
  createContext: () =>
    addExplicitGainFactory(
      new AudioContext({ sampleRate: SAMPLE_RATE }),
      GainNode,
    ),
  createOfflineContext: frameCount =>
    addExplicitGainFactory(
      new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
      GainNode,
    ),
  async decodeSample(sampleFile) {
    const asset = SAMPLE_ASSETS[sampleFile];
    if (asset === undefined) {
      throw new Error(`sampleFile "${sampleFile}" is not in SAMPLE_ASSETS`);
    }
    // Unlike the context's method, this function never resamples.
    return decodeAudioData(asset);
  },
};
