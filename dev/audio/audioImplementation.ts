import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AudioBackend } from '../../src/audio/audioPlatform';
import type {
  AudioBuffer,
  AudioContext,
  OfflineAudioContext,
} from '../../src/audio/webAudio';
import type { FakeStream } from './stream.fake';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

export interface StereoSamples {
  left: Float32Array;
  right: Float32Array;
}

export interface LiveOutput {
  context: AudioContext;
  /** Everything that the context has played so far. */
  render(): Promise<StereoSamples>;
}

/** An implementation of Web Audio that runs in Node. */
export interface AudioImplementation {
  /** A live context whose clock and state follow `stream`. */
  createLiveOutput(stream: FakeStream): LiveOutput;
  createOfflineContext(frameCount: number): OfflineAudioContext;
  /** A silent mono buffer. */
  createBuffer(frameCount: number): AudioBuffer;
  /** Decodes an audio file's contents. Without `sampleRate`, read the result's. */
  decodeBytes(bytes: Uint8Array, sampleRate?: number): Promise<AudioBuffer>;
}

/** Renders offline and decodes the bundled samples. `createTestAudio` adds live contexts. */
export function createOfflineBackend({
  createBuffer,
  createOfflineContext,
  decodeBytes,
}: AudioImplementation): AudioBackend {
  return {
    createContext() {
      throw new Error('Node has no audio device; use createTestAudio');
    },
    createBuffer,
    createOfflineContext,
    decodeSample: async sampleFile =>
      decodeBytes(await readFile(path.join(SOUND_DIRECTORY, sampleFile))),
  };
}
