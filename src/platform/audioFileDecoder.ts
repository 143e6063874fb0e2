import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import {
  type AudioFileDecoder,
  getDecodedAudio,
} from '../samples/audioFileDecoder';
import { encodeFileUrl } from './fileEncoding';

// Without `file://`, an Android release build would look for a bundled asset.
export const audioFileDecoder: AudioFileDecoder = {
  getDurationSeconds: path => getAudioDuration(encodeFileUrl(path)),
  decodeFile: async (path, sampleRate) =>
    getDecodedAudio(await decodeAudioData(encodeFileUrl(path), sampleRate)),
};
