/**
 * The subset of Web Audio that the app uses. react-native-audio-api, browsers
 * and node-web-audio-api all satisfy it. `onEnded`, `cancelAndHoldAtTime`,
 * `disconnect` and offline `suspend` are left out because they crash, jump or
 * leak on the phone.
 */

/** Samples, playback and export share one rate; the phone's resampler is poor. */
export const SAMPLE_RATE = 44100;

export interface AudioParam {
  value: number;
  setTargetAtTime(target: number, time: number, timeConstant: number): unknown;
  cancelScheduledValues(time: number): unknown;
}

export interface AudioBuffer {
  readonly length: number;
  readonly duration: number;
  /** A writable view of the channel's samples. */
  getChannelData(channel: number): Float32Array;
}

export interface AudioNode {
  /** On the phone nodes process in place, so a node has one destination only. */
  connect(destination: AudioNode): unknown;
}

export interface ScheduledSourceNode extends AudioNode {
  start(time?: number): void;
  stop(time?: number): void;
}

export interface AudioBufferSourceNode extends ScheduledSourceNode {
  buffer: AudioBuffer | null;
  readonly detune: AudioParam;
}

export interface ConstantSourceNode extends ScheduledSourceNode {
  readonly offset: AudioParam;
}

export interface GainNode extends AudioNode {
  readonly gain: AudioParam;
}

export interface StereoPannerNode extends AudioNode {
  readonly pan: AudioParam;
}

export interface WaveShaperNode extends AudioNode {
  curve: Float32Array | null;
}

export interface AnalyserNode extends AudioNode {
  fftSize: number;
  getFloatTimeDomainData(samples: Float32Array): void;
}

export interface BaseAudioContext {
  readonly currentTime: number;
  readonly destination: AudioNode;
  createAnalyser(): AnalyserNode;
  createBuffer(channels: number, length: number, rate: number): AudioBuffer;
  createBufferSource(): AudioBufferSourceNode;
  createConstantSource(): ConstantSourceNode;
  createGain(): GainNode;
  createStereoPanner(): StereoPannerNode;
  createWaveShaper(): WaveShaperNode;
}

export interface AudioContext extends BaseAudioContext {
  readonly state: string;
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

export interface OfflineAudioContext extends BaseAudioContext {
  startRendering(): Promise<AudioBuffer>;
}
