import {
  type AudioBuffer,
  type AudioContext,
  type AudioNode,
  type AudioParam,
  type BaseAudioContext,
  type OfflineAudioContext,
  SAMPLE_RATE,
  type ScheduledSourceNode,
} from '../../src/audio/webAudio';
import type { Clock } from '../../src/core/clock';

interface ParameterEvent {
  value: number;
  timeSeconds: number;
  /** Undefined for an immediate change. */
  timeConstant?: number;
}

interface SimulatedParameter extends AudioParam {
  events: ParameterEvent[];
}

export interface SimulatedNode extends AudioNode {
  destination?: SimulatedNode;
  gain?: SimulatedParameter;
  /** Creates the real node, with everything that was scheduled on this one. */
  build(context: BaseAudioContext): AudioNode;
}

export interface SimulatedSource extends SimulatedNode, ScheduledSourceNode {
  buffer: AudioBuffer | null;
  detune: SimulatedParameter;
  startTimeSeconds: number;
  stopTimeSeconds: number;
}

/**
 * A live context on a fake clock. It stores what is scheduled, with times in
 * the past moved to the present, and renders it afterwards with real Web Audio.
 */
export interface SimulatedContext extends AudioContext {
  sources: SimulatedSource[];
  /** The stereo output from time 0 to `currentTime`. */
  render(): Promise<AudioBuffer>;
}

function replayEvents(simulated: SimulatedParameter, real: AudioParam): void {
  for (const { value, timeSeconds, timeConstant } of simulated.events) {
    // A time constant of zero is an immediate change.
    real.setTargetAtTime(value, timeSeconds, timeConstant ?? 0);
  }
}

export function createSimulatedContext(
  clock: Clock,
  createOfflineContext: (frameCount: number) => OfflineAudioContext,
): SimulatedContext {
  const nodes: SimulatedNode[] = [];
  const sources: SimulatedSource[] = [];
  let elapsedMs = 0;
  let resumeTimeMs: number | undefined;

  function getElapsedMs(): number {
    return (
      elapsedMs +
      clock.getMonotonicTimeMs() -
      (resumeTimeMs ?? clock.getMonotonicTimeMs())
    );
  }

  const clampToPresent = (timeSeconds = 0) =>
    Math.max(timeSeconds, getElapsedMs() / 1000);

  function createParameter(defaultValue: number): SimulatedParameter {
    return {
      events: [],
      get value() {
        return this.events.at(-1)?.value ?? defaultValue;
      },
      set value(value) {
        this.events.push({ value, timeSeconds: clampToPresent() });
      },
      setTargetAtTime(value, time, timeConstant) {
        const timeSeconds = clampToPresent(time);
        this.events.push({ value, timeSeconds, timeConstant });
      },
      cancelScheduledValues(time) {
        this.events = this.events.filter(
          ({ timeSeconds }) => timeSeconds < clampToPresent(time),
        );
      },
    };
  }

  function addNode<Fields extends object>(
    fields: Fields,
    build: (context: BaseAudioContext, fields: Fields) => AudioNode,
  ): SimulatedNode & NoInfer<Fields> {
    const node: SimulatedNode & Fields = {
      ...fields,
      connect(destination: SimulatedNode) {
        node.destination = destination;
      },
      build: context => build(context, node),
    };
    nodes.push(node);
    return node;
  }

  function createBufferSource(): SimulatedSource {
    const source: SimulatedSource = addNode(
      {
        buffer: null as AudioBuffer | null,
        detune: createParameter(0),
        startTimeSeconds: Infinity,
        stopTimeSeconds: Infinity,
        start(time?: number) {
          source.startTimeSeconds = clampToPresent(time);
          sources.push(source);
        },
        stop(time?: number) {
          if (source.stopTimeSeconds > clampToPresent()) {
            source.stopTimeSeconds = clampToPresent(time);
          }
        },
      },
      context => {
        const real = context.createBufferSource();
        real.buffer = source.buffer;
        real.detune.value = source.detune.value;
        if (source.startTimeSeconds < source.stopTimeSeconds) {
          real.start(source.startTimeSeconds);
          if (source.stopTimeSeconds !== Infinity) {
            real.stop(source.stopTimeSeconds);
          }
        }
        return real;
      },
    );
    return source;
  }

  // Analysers and silent constant sources leave the output unchanged.
  const createPassThrough = (context: BaseAudioContext) => context.createGain();

  return {
    sources,
    get currentTime() {
      return getElapsedMs() / 1000;
    },
    get state() {
      return resumeTimeMs === undefined ? 'suspended' : 'running';
    },
    async resume() {
      resumeTimeMs ??= clock.getMonotonicTimeMs();
    },
    async suspend() {
      elapsedMs = getElapsedMs();
      resumeTimeMs = undefined;
    },
    destination: addNode({}, context => context.destination),
    createBuffer: (channels, length, rate) =>
      createOfflineContext(1).createBuffer(channels, length, rate),
    createBufferSource,
    createAnalyser: () =>
      addNode(
        { fftSize: 2048, getFloatTimeDomainData() {} },
        createPassThrough,
      ),
    createConstantSource: () =>
      addNode(
        { offset: createParameter(1), start() {}, stop() {} },
        createPassThrough,
      ),
    createGain: () =>
      addNode({ gain: createParameter(1) }, (context, { gain }) => {
        const real = context.createGain();
        replayEvents(gain, real.gain);
        return real;
      }),
    createStereoPanner: () =>
      addNode({ pan: createParameter(0) }, (context, { pan }) => {
        const real = context.createStereoPanner();
        replayEvents(pan, real.pan);
        return real;
      }),
    createWaveShaper: () =>
      addNode({ curve: null as Float32Array | null }, (context, { curve }) =>
        Object.assign(context.createWaveShaper(), { curve }),
      ),
    render() {
      const context = createOfflineContext(
        Math.ceil((getElapsedMs() / 1000) * SAMPLE_RATE),
      );
      const realNodes = new Map(nodes.map(node => [node, node.build(context)]));
      for (const [node, real] of realNodes) {
        if (node.destination !== undefined) {
          real.connect(realNodes.get(node.destination)!);
        }
      }
      return context.startRendering();
    },
  };
}
