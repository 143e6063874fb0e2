import { setImmediate } from 'node:timers/promises';

import type { AudioBackend } from '../../src/audio/audioPlatform';
import type { AudioBuffer, AudioContext } from '../../src/audio/webAudio';
import type { FakeClock } from '../clock.fake';
import {
  type AudioImplementation,
  createOfflineBackend,
  type LiveOutput,
  type StereoSamples,
} from './audioImplementation';
import { assertBelowFullScale, enforcePhoneLimits } from './phoneLimits';
import { createFakeStream, type FakeStream } from './stream.fake';
import { type LoggedVoice, logVoices } from './voiceLog';

/** On Android, `resume` resolves about this long before the stream runs. */
const STREAM_START_DELAY_MS = 20;

export interface PlayedVoice extends Omit<LoggedVoice, 'buffer'> {
  /** `click` for a buffer that is not a bundled sample, such as the metronome's. */
  sampleFile: string;
}

/** Audio on a fake clock. All but `backend` refer to the latest live context. */
export interface TestAudio {
  /** Enforces the phone's limits. */
  backend: AudioBackend;
  getTimeSeconds(): number;
  /** The voices that have sounded so far, in time order. Cancelled ones are left out. */
  listVoices(): PlayedVoice[];
  /** The live output so far, without the time that the context was suspended. */
  render(): Promise<StereoSamples>;
  /** Stops the output stream for good, as a failed device does. */
  failStream(): void;
  /** Waits for pending promise callbacks, and for the context's state changes to resolve. */
  waitForPendingCalls(): Promise<void>;
}

interface LoggedOutput extends LiveOutput {
  stream: FakeStream;
  listVoices(): LoggedVoice[];
}

/** Shared by all instances, because decoding dominates the time of a short test. */
const decodings = new Map<
  AudioImplementation,
  Map<string, Promise<AudioBuffer>>
>();
const sampleFiles = new WeakMap<AudioBuffer, string>();

function createCachedBackend(implementation: AudioImplementation) {
  const backend = createOfflineBackend(implementation);
  const cache = decodings.get(implementation) ?? new Map();
  decodings.set(implementation, cache);
  return {
    ...backend,
    async decodeSample(sampleFile: string): Promise<AudioBuffer> {
      cache.set(
        sampleFile,
        cache.get(sampleFile) ?? backend.decodeSample(sampleFile),
      );
      const buffer = await cache.get(sampleFile);
      sampleFiles.set(buffer, sampleFile);
      return buffer;
    },
  };
}

export function createTestAudio(
  clock: FakeClock,
  implementation: AudioImplementation,
): TestAudio {
  const pendingCalls: Promise<void>[] = [];
  let latest: LoggedOutput | undefined;

  function createContext(): AudioContext {
    const stream = createFakeStream(clock, STREAM_START_DELAY_MS);
    const output = implementation.createLiveOutput(stream);
    const { context } = output;
    for (const name of ['resume', 'suspend', 'close'] as const) {
      const changeState = context[name].bind(context);
      context[name] = () => {
        const call = changeState();
        pendingCalls.push(call);
        return call;
      };
    }
    latest = { ...output, stream, listVoices: logVoices(context) };
    return context;
  }

  return {
    backend: enforcePhoneLimits({
      ...createCachedBackend(implementation),
      createContext,
    }),
    getTimeSeconds: () => latest?.context.currentTime ?? 0,
    listVoices: () =>
      (latest?.listVoices() ?? []).map(({ buffer, ...voice }) => ({
        ...voice,
        sampleFile: sampleFiles.get(buffer) ?? 'click',
      })),
    async render() {
      const samples = await latest!.render();
      assertBelowFullScale(samples.left, samples.right);
      return samples;
    },
    failStream: () => latest!.stream.fail(),
    async waitForPendingCalls() {
      do {
        await Promise.allSettled(pendingCalls.splice(0));
        await setImmediate();
      } while (pendingCalls.length > 0);
    },
  };
}
