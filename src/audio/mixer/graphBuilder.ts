import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioNode,
  type AudioParam,
  type BaseAudioContext,
  type BiquadFilterNode,
  type DelayNode,
  type GainNode,
  SAMPLE_RATE,
} from '../webAudio';

export const MONO = 1;
export const STEREO = 2;
type ChannelCount = typeof MONO | typeof STEREO;

export const SMOOTHING_TIME_CONSTANT_SECONDS = 0.004;
export const BLOCK_FRAME_COUNT = 128;
/** A flat passband. Web Audio takes the Q of a low-pass or high-pass in decibels. */
const BUTTERWORTH_Q_DB = -3.01;

/** Building this many nodes queues about as many calls as starting one voice. */
const NODES_PER_VOICE = 4;

/** Use `immediate` only while nothing sounds through the parameter's node. */
export type Transition = 'smooth' | 'immediate';

/** Returns the nodes, creating them if `isUsed`. Unused ones stay until `removeUnusedNodes`. */
export type OptionalNodes<Nodes> = (isUsed: boolean) => Nodes | undefined;

/**
 * Creates the mixer's nodes on a live or an offline context.
 *
 * On the phone a node processes its first input in place unless its channel
 * count is explicit, so a signal may split only from and into the gains and
 * delays created here. A node whose inputs have all ended is skipped: it costs
 * nothing, but it also drops its tail and consumes no parameter events.
 */
export interface GraphBuilder {
  context: BaseAudioContext;
  /** False if the mix never changes, so that neutral nodes can be left out. */
  isLive: boolean;
  createGain(
    channelCount: ChannelCount,
    gain: number,
    ...destinations: AudioNode[]
  ): GainNode;
  createDelay(
    channelCount: ChannelCount,
    frameCount: number,
    maxFrameCount?: number,
  ): DelayNode;
  createFilter(
    type: BiquadFilterNode['type'],
    frequencyHz: number,
    destination: AudioNode,
  ): BiquadFilterNode;
  /** Feeds silence to `gain`, which keeps it and every node after it running, until the result is called. */
  keepRunning(gain: GainNode): () => void;
  /** The same until `timeSeconds`, after which each delay still plays what it holds. */
  keepRunningUntil(gain: AudioNode, timeSeconds: number): void;
  /** A source that has not started. `channels` is copied once, and must not change. */
  createSource(
    channels: readonly Float32Array[],
    destination: AudioNode,
  ): AudioBufferSourceNode;
  /** Does nothing if `value` was the last one written. */
  setParameter(
    parameter: AudioParam,
    value: number,
    transition: Transition,
  ): void;
  createOptionalNodes<Nodes extends { remove(): void }>(
    createNodes: () => Nodes,
  ): OptionalNodes<Nodes>;
  /** Call once the last smooth transition has ended. */
  removeUnusedNodes(): void;
  /** What has been built since the last audio callback, as a number of voice starts. */
  getStartCost(): number;
}

/** The phone truncates a delay to a frame, so the value must round up as a 32-bit float. */
export function convertDelayToSeconds(frameCount: number): number {
  return (frameCount / SAMPLE_RATE) * (1 + 2 ** -22);
}

function startSilence(context: BaseAudioContext): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = context.createBuffer(MONO, BLOCK_FRAME_COUNT, SAMPLE_RATE);
  source.loop = true;
  source.start();
  return source;
}

export function createGraphBuilder(
  context: BaseAudioContext,
  isLive: boolean,
): GraphBuilder {
  const writtenValues = new WeakMap<AudioParam, number>();
  const buffers = new WeakMap<Float32Array, AudioBuffer>();
  const removers: (() => void)[] = [];
  let recent = { callbackTimeSeconds: 0, nodeCount: 0 };
  const endlessSilence = startSilence(context);

  /** Returns the total since the audio clock last moved. */
  function countNodes(nodeCount: number): number {
    const callbackTimeSeconds = context.currentTime;
    if (callbackTimeSeconds !== recent.callbackTimeSeconds) {
      recent = { callbackTimeSeconds, nodeCount: 0 };
    }
    recent.nodeCount += nodeCount;
    return recent.nodeCount;
  }

  function getBuffer(channels: readonly Float32Array[]): AudioBuffer {
    const key = channels[0]!;
    let buffer = buffers.get(key);
    if (buffer === undefined) {
      buffer = context.createBuffer(channels.length, key.length, SAMPLE_RATE);
      for (const [index, samples] of channels.entries()) {
        buffer.getChannelData(index).set(samples);
      }
      buffers.set(key, buffer);
    }
    return buffer;
  }

  return {
    context,
    isLive,
    createGain(channelCount, gain, ...destinations) {
      countNodes(1);
      const node = context.createExplicitGain(channelCount, gain);
      writtenValues.set(node.gain, gain);
      destinations.forEach(destination => node.connect(destination));
      return node;
    },
    createDelay(channelCount, frameCount, maxFrameCount = frameCount) {
      countNodes(1);
      // The phone writes a whole block before it reads, which needs room of its own.
      return context.createExplicitDelay(
        channelCount,
        convertDelayToSeconds(frameCount),
        (maxFrameCount + 2 * BLOCK_FRAME_COUNT) / SAMPLE_RATE,
      );
    },
    createFilter(type, frequencyHz, destination) {
      countNodes(1);
      const node = context.createBiquadFilter();
      node.type = type;
      node.frequency.value = frequencyHz;
      node.Q.value = BUTTERWORTH_Q_DB;
      node.connect(destination);
      return node;
    },
    keepRunning(gain) {
      endlessSilence.connect(gain);
      return () => endlessSilence.disconnect(gain);
    },
    keepRunningUntil(gain, timeSeconds) {
      const silence = startSilence(context);
      silence.connect(gain);
      silence.stop(timeSeconds);
    },
    createSource(channels, destination) {
      countNodes(NODES_PER_VOICE);
      const source = context.createBufferSource();
      source.buffer = getBuffer(channels);
      source.connect(destination);
      return source;
    },
    setParameter(parameter, value, transition) {
      if (writtenValues.get(parameter) === value) {
        return;
      }
      writtenValues.set(parameter, value);
      if (transition === 'immediate') {
        parameter.value = value;
      } else {
        parameter.setTargetAtTime(
          value,
          context.currentTime,
          SMOOTHING_TIME_CONSTANT_SECONDS,
        );
      }
    },
    createOptionalNodes(createNodes) {
      let nodes: ReturnType<typeof createNodes> | undefined;
      let isInUse = false;
      removers.push(() => {
        if (!isInUse) {
          nodes?.remove();
          nodes = undefined;
        }
      });
      return isUsed => {
        isInUse = isUsed;
        nodes ??= isUsed ? createNodes() : undefined;
        return nodes;
      };
    },
    getStartCost: () => Math.floor(countNodes(0) / NODES_PER_VOICE),
    removeUnusedNodes() {
      removers.forEach(remove => remove());
    },
  };
}
