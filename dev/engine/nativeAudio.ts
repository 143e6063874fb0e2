import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import type { AudioParam as NativeParameter } from 'react-native-audio-api';

import {
  addExplicitNodeFactories,
  type AudioBuffer,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';
import { waitUntilAudioTime } from '../../src/platform/audioClock';
import {
  type AudioImplementation,
  createOfflineBackend,
  type LiveOutput,
} from '../audio/audioImplementation';
import {
  listParameters,
  observeCalls,
  observeNodes,
} from '../audio/observeCalls';
import type { FakeStream } from '../audio/stream.fake';
import { loadLibrary } from './library';
import { createStreamRecorder } from './streamRecorder';

/** A live context holds six threads until it is garbage-collected. */
const CONTEXTS_PER_COLLECTION = 16;

let contextCount = 0;

export function collectGarbage(): void {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

function collectOldContexts(): void {
  contextCount += 1;
  if (contextCount % CONTEXTS_PER_COLLECTION === 0) {
    collectGarbage();
  }
}

/** The addon's pending promises do not keep Node's event loop running. */
export async function keepProcessAlive<Result>(call: Promise<Result>) {
  const timer = setInterval(() => {}, 1000);
  try {
    return await call;
  } finally {
    clearInterval(timer);
  }
}

function createOfflineContext(frameCount: number) {
  const { DelayNode, GainNode, OfflineAudioContext } = loadLibrary();
  const context = new OfflineAudioContext(2, frameCount, SAMPLE_RATE);
  const startRendering = context.startRendering.bind(context);
  context.startRendering = () => keepProcessAlive(startRendering());
  return addExplicitNodeFactories(context, { DelayNode, GainNode });
}

/**
 * A new node renders from the engine's own time, which is before the context's
 * `currentTime` here. This keeps the parameter's default value out of that gap.
 */
function backdateInitialValue(parameter: NativeParameter): void {
  const { audioParam, context } = parameter;
  const creationTimeSeconds = context.currentTime;
  observeCalls(parameter, 'setValueAtTime', (value, time) => {
    if (time === creationTimeSeconds) {
      audioParam.setValueAtTime(value, 0);
    }
  });
}

function createLiveOutput(stream: FakeStream): LiveOutput {
  const { AudioContext, DelayNode, GainNode, getLatestStream } = loadLibrary();
  collectOldContexts();

  class DrivenAudioContext extends AudioContext {
    override async resume() {
      await keepProcessAlive(super.resume());
      stream.requestStart();
    }
    override async suspend() {
      await keepProcessAlive(super.suspend());
      stream.stop();
    }
    override async close() {
      await keepProcessAlive(super.close());
      stream.fail();
    }
    waitUntilTime(timeSeconds: number) {
      return waitUntilAudioTime(this, timeSeconds);
    }
    /**
     * The engine's own clock moves in steps of 128 frames. This one is less than
     * a step ahead of it, so that tests have the same times on both engines.
     */
    override get currentTime() {
      return stream.getTimeSeconds();
    }
  }

  const context = addExplicitNodeFactories(
    new DrivenAudioContext({ sampleRate: SAMPLE_RATE }),
    { DelayNode, GainNode },
  );
  observeNodes(context, node =>
    (listParameters(node) as NativeParameter[]).forEach(backdateInitialValue),
  );
  const readOutput = createStreamRecorder(stream, getLatestStream());
  return { context, render: async () => readOutput() };
}

/** Decodes an audio file by path or from memory, by default at its own sample rate. */
export function decodeNatively(
  input: string | ArrayBuffer,
  sampleRate?: number,
): Promise<AudioBuffer> {
  return keepProcessAlive(loadLibrary().decodeAudioData(input, sampleRate));
}

/** react-native-audio-api. It needs `npm run build:engine` once a method is called. */
export const nativeImplementation: AudioImplementation = {
  createLiveOutput,
  createOfflineContext,
  createBuffer: length =>
    new (loadLibrary().AudioBuffer)({
      length,
      numberOfChannels: 1,
      sampleRate: SAMPLE_RATE,
    }),
  async decodeBytes(bytes, sampleRate) {
    const copy = new Uint8Array(new ArrayBuffer(bytes.length));
    copy.set(bytes);
    // The decoder keeps only a pointer, so the callback retains `copy`.
    return decodeNatively(copy.buffer, sampleRate).finally(() => copy);
  },
};

/** The phone's engine for offline work under Node. Wrap it in `enforcePhoneLimits`. */
export const nativeAudio = createOfflineBackend(nativeImplementation);
