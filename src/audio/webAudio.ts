/**
 * The subset of Web Audio that the app uses. react-native-audio-api, browsers
 * and node-web-audio-api all satisfy it. `onEnded`, `cancelAndHoldAtTime` and
 * offline `suspend` are left out because they crash or jump on the phone.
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
  /** On the phone nodes process in place: only explicit nodes can split a signal. */
  connect(destination: AudioNode): unknown;
  connect(destination: AudioParam): unknown;
  /** On the phone, a stopped source that is disconnected is never freed. */
  disconnect(destination?: AudioNode | AudioParam): void;
}

export interface AudioBufferSourceNode extends AudioNode {
  start(time?: number, offsetSeconds?: number): void;
  stop(time?: number): void;
  /** On the phone, assigning it resets `loopEnd` and shares the samples: do not write them afterwards. */
  buffer: AudioBuffer | null;
  loop: boolean;
  loopStart: number;
  loopEnd: number;
  readonly detune: AudioParam;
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
  /** An explicit node sums its inputs into its own buffer. See `addExplicitNodeFactories`. */
  createExplicitDelay(
    channelCount: number,
    delaySeconds: number,
    maxDelaySeconds: number,
  ): DelayNode;
  createExplicitGain(channelCount: number, gain: number): GainNode;
  createGain(): GainNode;
  createStereoPanner(): StereoPannerNode;
  createWaveShaper(): WaveShaperNode;
}

export interface AudioContext extends BaseAudioContext {
  readonly state: string;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  close(): Promise<void>;
  /** Resolves when `currentTime` reaches `timeSeconds`, also while timers are paused. */
  waitUntilTime(timeSeconds: number): Promise<void>;
}

export interface OfflineAudioContext extends BaseAudioContext {
  startRendering(): Promise<AudioBuffer>;
}

type NodeClass<Context, Node> = new (
  context: Context,
  options: {
    channelCount: number;
    channelCountMode: 'explicit';
    delayTime?: number;
    gain?: number;
    maxDelayTime?: number;
  },
) => Node;

/** On the phone, only a node's constructor can set its `channelCountMode`. */
export function addExplicitNodeFactories<Context extends object, Delay, Gain>(
  context: Context,
  classes: {
    DelayNode: NodeClass<NoInfer<Context>, Delay>;
    GainNode: NodeClass<NoInfer<Context>, Gain>;
  },
) {
  const channelCountMode = 'explicit';
  return Object.assign(context, {
    createExplicitDelay: (
      channelCount: number,
      delayTime: number,
      maxDelayTime: number,
    ) =>
      new classes.DelayNode(context, {
        channelCount,
        channelCountMode,
        delayTime,
        maxDelayTime,
      }),
    createExplicitGain: (channelCount: number, gain: number) =>
      new classes.GainNode(context, { channelCount, channelCountMode, gain }),
  });
}
