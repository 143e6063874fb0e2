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
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  exponentialRampToValueAtTime(value: number, endTime: number): unknown;
  setTargetAtTime(target: number, time: number, timeConstant: number): unknown;
  cancelScheduledValues(time: number): unknown;
}

export interface AudioBuffer {
  readonly length: number;
  readonly duration: number;
  readonly sampleRate: number;
  readonly numberOfChannels: number;
  /** A writable view of the channel's samples. */
  getChannelData(channel: number): Float32Array;
}

export interface AudioNode {
  /** On the phone nodes process in place: only explicit gains can split a signal. */
  connect(destination: AudioNode): unknown;
  connect(destination: AudioParam): unknown;
}

export interface ScheduledSourceNode extends AudioNode {
  start(time?: number): void;
  stop(time?: number): void;
}

export interface AudioBufferSourceNode extends ScheduledSourceNode {
  /** On the phone, assigning it resets `loopEnd`. */
  buffer: AudioBuffer | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly detune: AudioParam;
}

export interface ConstantSourceNode extends ScheduledSourceNode {
  readonly offset: AudioParam;
}

export interface GainNode extends AudioNode {
  readonly gain: AudioParam;
}

export interface DelayNode extends AudioNode {
  readonly delayTime: AudioParam;
}

export interface BiquadFilterNode extends AudioNode {
  type: string;
  readonly frequency: AudioParam;
  readonly Q: AudioParam;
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
  createBiquadFilter(): BiquadFilterNode;
  createBuffer(channels: number, length: number, rate: number): AudioBuffer;
  createBufferSource(): AudioBufferSourceNode;
  createConstantSource(): ConstantSourceNode;
  createDelay(maxDelaySeconds: number): DelayNode;
  /** A gain that sums its inputs into its own buffer. See `addExplicitGainFactory`. */
  createExplicitGain(channelCount: number): GainNode;
  createGain(): GainNode;
  createStereoPanner(): StereoPannerNode;
  createWaveShaper(): WaveShaperNode;
}

export interface AudioContext extends BaseAudioContext {
  readonly state: string;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
}

export interface OfflineAudioContext extends BaseAudioContext {
  startRendering(): Promise<AudioBuffer>;
}

type GainNodeClass<Context, Node> = new (
  context: Context,
  options: { channelCount: number; channelCountMode: 'explicit' },
) => Node;

/** On the phone, only a node's constructor can set its `channelCountMode`. */
export function addExplicitGainFactory<Context extends object, Node>(
  context: Context,
  GainClass: GainNodeClass<NoInfer<Context>, Node>,
) {
  return Object.assign(context, {
    createExplicitGain: (channelCount: number) =>
      new GainClass(context, { channelCount, channelCountMode: 'explicit' }),
  });
}
