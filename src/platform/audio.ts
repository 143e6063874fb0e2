import {
  AudioBuffer,
  AudioContext,
  decodeAudioData,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import type { AudioBackend } from '../audio/audioPlatform';
import { addExplicitNodeFactories, SAMPLE_RATE } from '../audio/webAudio';
import { waitUntilAudioTime } from './audioClock';
import { decodeBundledSample } from './bundledSamples';

class LiveAudioContext extends AudioContext {
  waitUntilTime(timeSeconds: number): Promise<void> {
    return waitUntilAudioTime(this, timeSeconds);
  }
}

export const audio: AudioBackend = {
  createContext: () =>
    addExplicitNodeFactories(
      new LiveAudioContext({ sampleRate: SAMPLE_RATE }),
      { DelayNode, GainNode },
    ),
  createOfflineContext: frameCount =>
    addExplicitNodeFactories(
      new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
      { DelayNode, GainNode },
    ),
  createBuffer: length =>
    new AudioBuffer({ length, numberOfChannels: 1, sampleRate: SAMPLE_RATE }),
  // Unlike the context's method, `decodeAudioData` never resamples.
  decodeSample: sampleFile => decodeBundledSample(sampleFile, decodeAudioData),
};
