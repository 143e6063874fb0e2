import {
  type AudioBuffer,
  type AudioNode,
  type AudioParam,
  type BaseAudioContext,
  SAMPLE_RATE,
  type ScheduledSourceNode,
} from '../../src/audio/webAudio';
import {
  assertWithinLimit,
  type LimitChecker,
  MAX_PARAMETER_EVENTS,
} from './limitChecker';

interface LimitedNode extends AudioNode {
  inner: AudioNode;
  /** Whether a constant source feeds the node, so that it consumes parameter events. */
  isKeptRunning: boolean;
}

type NodeFactories = Omit<BaseAudioContext, 'currentTime'>;

/** Node factories of `context` that count every call with `checker`. */
export function createLimitedNodes(
  context: BaseAudioContext,
  checker: LimitChecker,
): NodeFactories {
  const destinations = new WeakMap<LimitedNode, LimitedNode>();

  function wrapNode(inner: AudioNode, isKeptRunning = false): LimitedNode {
    checker.countGraphOperation();
    const node: LimitedNode = {
      inner,
      isKeptRunning,
      connect(destination: LimitedNode) {
        if (destinations.has(node)) {
          throw new Error('Phone limit: a node has a second destination');
        }
        checker.countGraphOperation();
        destinations.set(node, destination);
        inner.connect(destination.inner);
        let next: LimitedNode | undefined = destination;
        for (; node.isKeptRunning && next; next = destinations.get(next)) {
          next.isKeptRunning = true;
        }
      },
    };
    return node;
  }

  /** The library assigns `value` when it constructs a parameter, which queues two events. */
  function countValueAssignment(): void {
    checker.countAudioEvent();
    checker.countAudioEvent();
  }

  /** `getInner` defers the lookup, because most sources never touch `detune`. */
  function wrapParameter(
    node: LimitedNode,
    getInner: () => AudioParam,
  ): AudioParam {
    let eventTimes: number[] = [];
    countValueAssignment();
    function queueEvent(timeSeconds: number): void {
      checker.countParameterWrite();
      if (node.isKeptRunning) {
        eventTimes = eventTimes.filter(time => time >= context.currentTime);
      }
      eventTimes.push(timeSeconds);
      assertWithinLimit(
        eventTimes.length,
        MAX_PARAMETER_EVENTS,
        'events on one parameter',
      );
    }
    return {
      get value() {
        return getInner().value;
      },
      set value(value) {
        checker.countAudioEvent();
        queueEvent(context.currentTime);
        getInner().value = value;
      },
      setTargetAtTime(target, time, timeConstant) {
        queueEvent(time);
        getInner().setTargetAtTime(target, time, timeConstant);
      },
      cancelScheduledValues(cancelTime) {
        checker.countParameterWrite();
        eventTimes = eventTimes.filter(time => time < cancelTime);
        getInner().cancelScheduledValues(cancelTime);
      },
    };
  }

  function wrapSchedule(inner: ScheduledSourceNode, onStart?: () => void) {
    return {
      start(time = 0) {
        onStart?.();
        checker.countAudioEvent();
        // The phone truncates to a frame where a browser interpolates.
        inner.start(Math.floor(time * SAMPLE_RATE) / SAMPLE_RATE);
      },
      stop(time = 0) {
        checker.countAudioEvent();
        inner.stop(time);
      },
    };
  }

  /** Adds a property to `node` that forwards to `inner`, calling `onSet` before each write. */
  function forward<Node, Inner, Key extends keyof Inner>(
    node: Node,
    inner: Inner,
    key: Key,
    onSet?: (value: Inner[Key]) => void,
  ): Node & Pick<Inner, Key> {
    return Object.defineProperty(node, key, {
      get: () => inner[key],
      set(value: Inner[Key]) {
        onSet?.(value);
        inner[key] = value;
      },
    }) as Node & Pick<Inner, Key>;
  }

  function checkBuffer(buffer: AudioBuffer | null): void {
    checker.countAudioEvent();
    const rate = buffer && Math.round(buffer.length / buffer.duration);
    if (rate !== SAMPLE_RATE) {
      throw new Error(`Phone limit: a buffer at ${rate} Hz is not resampled`);
    }
  }

  const destination: LimitedNode = {
    inner: context.destination,
    isKeptRunning: true,
    connect() {
      throw new Error('The destination node has no output');
    },
  };

  return {
    destination,
    createBuffer: (channels, length, rate) =>
      context.createBuffer(channels, length, rate),
    createAnalyser() {
      const inner = context.createAnalyser();
      return Object.assign(forward(wrapNode(inner), inner, 'fftSize'), {
        getFloatTimeDomainData: (samples: Float32Array) =>
          inner.getFloatTimeDomainData(samples),
      });
    },
    createBufferSource() {
      const inner = context.createBufferSource();
      // For playbackRate, which the app never writes.
      countValueAssignment();
      const node = forward(wrapNode(inner), inner, 'buffer', checkBuffer);
      return Object.assign(node, wrapSchedule(inner, checker.countVoiceStart), {
        detune: wrapParameter(node, () => inner.detune),
      });
    },
    createConstantSource() {
      const inner = context.createConstantSource();
      const node = wrapNode(inner, true);
      return Object.assign(node, wrapSchedule(inner), {
        offset: wrapParameter(node, () => inner.offset),
      });
    },
    createGain() {
      const inner = context.createGain();
      const node = wrapNode(inner);
      return Object.assign(node, {
        gain: wrapParameter(node, () => inner.gain),
      });
    },
    createStereoPanner() {
      const inner = context.createStereoPanner();
      const node = wrapNode(inner);
      return Object.assign(node, { pan: wrapParameter(node, () => inner.pan) });
    },
    createWaveShaper() {
      const inner = context.createWaveShaper();
      return forward(wrapNode(inner), inner, 'curve', () => {
        if (inner.curve !== null) {
          throw new Error('Phone limit: a WaveShaper curve is set twice');
        }
      });
    },
  };
}
