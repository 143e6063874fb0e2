import {
  type AudioFileDecoder,
  listChannels,
} from '../../src/samples/audioFileDecoder';
import { loadLibrary } from './library';
import { decodeNatively, keepProcessAlive } from './nativeAudio';

/** The phone's decoder as the app calls it, by path. The files must be on the computer's disk. */
export const nativeDecoder: AudioFileDecoder = {
  getDurationSeconds: path =>
    keepProcessAlive(loadLibrary().getAudioDuration(path)),
  decodeFile: async (path, sampleRate) =>
    listChannels(await decodeNatively(path, sampleRate)),
};
