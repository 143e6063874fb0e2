import {
  AudioContext,
  decodeAudioData,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import type { AudioBackend } from '../audio/audioPlatform';
import { addExplicitNodeFactories, SAMPLE_RATE } from '../audio/webAudio';
import { SAMPLE_ASSETS } from '../sounds/sampleAssets';

export const audio: AudioBackend = {
  createContext: () =>
    addExplicitNodeFactories(new AudioContext({ sampleRate: SAMPLE_RATE }), {
      DelayNode,
      GainNode,
    }),
  createOfflineContext: frameCount =>
    addExplicitNodeFactories(
      new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
      { DelayNode, GainNode },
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
