import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import {
  type AudioFileDecoder,
  listChannels,
} from '../samples/audioFileDecoder';
import { encodeFileUrl } from './fileEncoding';

// Without `file://`, an Android release build would look for a bundled asset.
export const audioFileDecoder: AudioFileDecoder = {
  getDurationSeconds: path => getAudioDuration(encodeFileUrl(path)),
  decodeFile: async (path, sampleRate) =>
    listChannels(await decodeAudioData(encodeFileUrl(path), sampleRate)),
};
