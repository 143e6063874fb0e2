import type { OutputConnection } from '../core/outputLatency';
import type {
  AudioBuffer,
  AudioContext,
  OfflineAudioContext,
} from './webAudio';

/** Audio contexts and decoding, all at `SAMPLE_RATE`. */
export interface AudioBackend {
  createContext(): AudioContext;
  /** A stereo context. */
  createOfflineContext(frameCount: number): OfflineAudioContext;
  /** A silent mono buffer, which plays on any context. */
  createBuffer(frameCount: number): AudioBuffer;
  /** `sampleFile` is a path relative to assets/sounds/. */
  decodeSample(sampleFile: string): Promise<AudioBuffer>;
}

export type AudioSessionEvent =
  'interrupted' | 'outputDisconnected' | 'routeChanged';

/** The operating system's audio session. */
export interface AudioSession {
  /** Selects the playback category, which ignores the silent switch, and takes audio focus. */
  activate(): void;
  getOutputRoute(): Promise<OutputConnection>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: AudioSessionEvent) => void): () => void;
}

export interface Haptics {
  /** Starts the haptic engine, so that the first impact does not wait for it. */
  prepare(): void;
  triggerLightImpact(): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}
