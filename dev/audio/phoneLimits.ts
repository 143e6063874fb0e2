import type { AudioBackend } from '../../src/audio/audioPlatform';
import {
  type AudioBufferSourceNode,
  type AudioParam,
  type BaseAudioContext,
} from '../../src/audio/webAudio';
import {
  listParameters,
  observeCalls,
  observeEvents,
  observeNodes,
} from './observeCalls';

/** Past these, react-native-audio-api hangs or drops calls instead of throwing. */
const MAX_GRAPH_OPERATIONS = 1023;
const MAX_STARTS_PER_CALLBACK = 48;
const MAX_PARAMETER_EVENTS = 64;

function assertWithinLimit(count: number, limit: number, unit: string): void {
  if (count > limit) {
    throw new Error(`Phone limit: ${count} ${unit}; limit ${limit}`);
  }
}

/** The phone divides any block above full scale by its peak, which distorts. */
export function assertBelowFullScale(...channels: Float32Array[]): void {
  for (const samples of channels) {
    const { length } = samples;
    for (let frame = 0; frame < length; frame += 1) {
      if (samples[frame]! > 1 || samples[frame]! < -1) {
        throw new Error(
          `Phone limit: sample ${samples[frame]} at frame ${frame} exceeds full scale`,
        );
      }
    }
  }
}

/** Returns a function that counts one call, and throws past `limit` calls between two audio callbacks. */
function createCallCounter(
  context: BaseAudioContext,
  limit: number,
  unit: string,
): () => void {
  let callbackTimeSeconds = 0;
  let count = 0;
  return () => {
    const { currentTime } = context;
    count = currentTime === callbackTimeSeconds ? count + 1 : 1;
    callbackTimeSeconds = currentTime;
    assertWithinLimit(count, limit, `${unit} before an audio callback`);
  };
}

function limitPendingEvents(
  context: BaseAudioContext,
  parameter: AudioParam,
  assertRunning: (operation: string) => void,
): void {
  let eventTimes: number[] = [];
  function addEvent(_value: number, eventTime: number): void {
    assertRunning('parameter write');
    const { currentTime } = context;
    eventTimes = [...eventTimes.filter(time => time >= currentTime), eventTime];
    assertWithinLimit(
      eventTimes.length,
      MAX_PARAMETER_EVENTS,
      'events on one parameter',
    );
  }
  observeEvents(parameter, addEvent);
  observeCalls(parameter, 'cancelScheduledValues', cancelTime => {
    eventTimes = eventTimes.filter(time => time < cancelTime);
  });
}

function limitContext(
  context: BaseAudioContext,
  maxVoiceCount: number,
  assertRunning: (operation: string) => void,
): void {
  const countVoice = createCallCounter(context, maxVoiceCount, 'voices');
  const countOperation = createCallCounter(
    context,
    MAX_GRAPH_OPERATIONS,
    'graph operations',
  );
  function checkGraphOperation(): void {
    assertRunning('graph operation');
    countOperation();
  }
  observeNodes(context, (node, factoryName) => {
    checkGraphOperation();
    observeCalls(node, 'connect', checkGraphOperation);
    observeCalls(node, 'disconnect', checkGraphOperation);
    for (const parameter of listParameters(node)) {
      limitPendingEvents(context, parameter, assertRunning);
    }
    if (factoryName === 'createBufferSource') {
      observeCalls(node as AudioBufferSourceNode, 'start', time => {
        // A source without a start time keeps a node running, and is not a voice.
        if (time !== undefined) {
          countVoice();
        }
      });
    }
  });
}

/** Makes `backend` throw where the phone's engine would hang, drop a call or distort. */
export function enforcePhoneLimits(backend: AudioBackend): AudioBackend {
  return {
    ...backend,
    createContext() {
      const context = backend.createContext();
      limitContext(context, MAX_STARTS_PER_CALLBACK, operation => {
        if (context.state !== 'running') {
          throw new Error(
            `Phone limit: ${operation} in state "${context.state}"`,
          );
        }
      });
      return context;
    },
    createOfflineContext(frameCount) {
      const context = backend.createOfflineContext(frameCount);
      // Until it renders, an offline context runs calls at once and drops none.
      limitContext(context, Infinity, () => {});
      const startRendering = context.startRendering.bind(context);
      context.startRendering = async () => {
        const buffer = await startRendering();
        assertBelowFullScale(
          buffer.getChannelData(0),
          buffer.getChannelData(1),
        );
        return buffer;
      };
      return context;
    },
  };
}
