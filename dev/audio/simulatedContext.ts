import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioContext,
  type AudioNode,
  type BaseAudioContext,
  type OfflineAudioContext,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';
import type { LiveOutput } from './audioImplementation';
import {
  createSimulatedParameter,
  type SimulatedParameter,
} from './simulatedParameter';
import type { FakeStream } from './stream.fake';

type CreateRealNode<Fields> = (
  context: BaseAudioContext,
  fields: Fields,
) => AudioNode;

interface NodeRecord {
  node: AudioNode;
  parameters: Record<string, SimulatedParameter>;
  /** Nodes and parameters. */
  destinations: object[];
  createRealNode(context: BaseAudioContext): AudioNode;
}

/**
 * Rebuilds the recorded graph on `context`. Every connection exists for the whole
 * time, which sounds the same because the app disconnects only what it has silenced.
 */
function replayGraph(records: NodeRecord[], context: BaseAudioContext): void {
  const realObjects = new Map<object, AudioNode>();
  for (const { node, parameters, createRealNode } of records) {
    const realNode = createRealNode(context);
    realObjects.set(node, realNode);
    for (const [name, parameter] of Object.entries(parameters)) {
      const realParameter = Reflect.get(realNode, name);
      parameter.replay(realParameter);
      realObjects.set(parameter, realParameter);
    }
  }
  for (const { node, destinations } of records) {
    for (const destination of destinations) {
      realObjects.get(node)!.connect(realObjects.get(destination)!);
    }
  }
}

/**
 * A live context for an implementation that cannot render on request. It stores
 * what is scheduled, with times in the past moved to the present, and renders
 * it afterwards on an offline context.
 */
export function createSimulatedOutput(
  stream: FakeStream,
  createOfflineContext: (frameCount: number) => OfflineAudioContext,
): LiveOutput {
  const records: NodeRecord[] = [];
  let isClosed = false;

  const clampToPresent = (timeSeconds = 0) =>
    Math.max(timeSeconds, stream.getTimeSeconds());

  function addNode<Name extends string, Fields extends object>(
    defaultValues: Record<Name, number>,
    fields: Fields,
    createRealNode: CreateRealNode<Fields>,
  ): AudioNode & NoInfer<Fields & Record<Name, SimulatedParameter>> {
    const parameters = Object.fromEntries(
      Object.entries<number>(defaultValues).map(([name, value]) => [
        name,
        createSimulatedParameter(stream.getTimeSeconds, value),
      ]),
    ) as Record<Name, SimulatedParameter>;
    const destinations: object[] = [];
    const connect = (destination: object) => destinations.push(destination);
    const node = { ...fields, ...parameters, connect, disconnect() {} };
    records.push({
      node,
      parameters,
      destinations,
      createRealNode: context => createRealNode(context, node),
    });
    return node;
  }

  function createBufferSource(): AudioBufferSourceNode {
    let startTimeSeconds = Infinity;
    let startOffsetSeconds = 0;
    let stopTimeSeconds = Infinity;
    const fields = {
      buffer: null as AudioBuffer | null,
      loop: false,
      loopStart: 0,
      loopEnd: 0,
      start(time?: number, offsetSeconds = 0) {
        startOffsetSeconds = offsetSeconds;
        startTimeSeconds = clampToPresent(time);
      },
      stop(time?: number) {
        if (stopTimeSeconds > clampToPresent()) {
          stopTimeSeconds = clampToPresent(time);
        }
      },
    };
    return addNode({ detune: 0 }, fields, (context, source) => {
      const { buffer, loop, loopStart, loopEnd } = source;
      const real = context.createBufferSource();
      Object.assign(real, { buffer, loop, loopStart, loopEnd });
      if (startTimeSeconds < stopTimeSeconds) {
        real.start(startTimeSeconds, startOffsetSeconds);
        if (stopTimeSeconds !== Infinity) {
          real.stop(stopTimeSeconds);
        }
      }
      return real;
    });
  }

  const context: AudioContext = {
    get currentTime() {
      return stream.getTimeSeconds();
    },
    get state() {
      if (isClosed) {
        return 'closed';
      }
      return stream.isRunning() ? 'running' : 'suspended';
    },
    resume: async () => stream.requestStart(),
    suspend: async () => stream.stop(),
    async close() {
      isClosed = true;
      stream.fail();
    },
    waitUntilTime: timeSeconds =>
      new Promise(resolve => {
        stream.subscribe(() => {
          if (stream.getTimeSeconds() >= timeSeconds) {
            resolve();
          }
        });
      }),
    destination: addNode({}, {}, real => real.destination),
    createBuffer: (channels, length, rate) =>
      createOfflineContext(1).createBuffer(channels, length, rate),
    createBufferSource,
    createAnalyser: () =>
      addNode({}, { fftSize: 2048, getFloatTimeDomainData() {} }, real =>
        real.createGain(),
      ),
    createBiquadFilter: () =>
      addNode(
        { frequency: 350, Q: 1, gain: 0 },
        { type: 'lowpass' },
        (real, { type }) => Object.assign(real.createBiquadFilter(), { type }),
      ),
    createExplicitDelay: (channelCount, delayTime, maxDelaySeconds) =>
      addNode({ delayTime }, {}, real =>
        real.createExplicitDelay(channelCount, delayTime, maxDelaySeconds),
      ),
    createExplicitGain(channelCount, gain) {
      const node = addNode({ gain }, {}, real =>
        real.createExplicitGain(channelCount, gain),
      );
      node.gain.hasInitialValue = true;
      return node;
    },
    createGain: () => addNode({ gain: 1 }, {}, real => real.createGain()),
    createStereoPanner: () =>
      addNode({ pan: 0 }, {}, real => real.createStereoPanner()),
    createWaveShaper: () =>
      addNode({}, { curve: null as Float32Array | null }, (real, { curve }) =>
        Object.assign(real.createWaveShaper(), { curve }),
      ),
  };

  return {
    context,
    async render() {
      const offlineContext = createOfflineContext(
        Math.ceil(stream.getTimeSeconds() * SAMPLE_RATE),
      );
      replayGraph(records, offlineContext);
      const buffer = await offlineContext.startRendering();
      return {
        left: buffer.getChannelData(0).slice(),
        right: buffer.getChannelData(1).slice(),
      };
    },
  };
}
