import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AudioContext, OfflineAudioContext } from 'node-web-audio-api';

import type { AudioBackend } from '../../src/audio/audioPlatform';
import { SAMPLE_RATE } from '../../src/audio/webAudio';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

/** Web Audio under Node, without a sound device. Wrap it in `enforcePhoneLimits`. */
export const nodeAudio: AudioBackend = {
  createContext() {
    const options = { sampleRate: SAMPLE_RATE, sinkId: { type: 'none' } };
    return new AudioContext(options);
  },
  createOfflineContext: frameCount =>
    new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
  async decodeSample(sampleFile) {
    const bytes = await readFile(path.join(SOUND_DIRECTORY, sampleFile));
    return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(
      new Uint8Array(bytes).buffer,
    );
  },
};
