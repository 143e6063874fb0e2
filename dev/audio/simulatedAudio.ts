import type { AudioBackend } from '../../src/audio/audioPlatform';
import type { AudioBuffer } from '../../src/audio/webAudio';
import type { Clock } from '../../src/core/clock';
import { nodeAudio } from './nodeAudio';
import { assertBelowFullScale, enforcePhoneLimits } from './phoneLimits';
import { createSimulatedContext } from './simulatedContext';

/** A sample that sounded on the live context. Times are on the audio clock. */
export interface PlayedVoice {
  /** `click` for the metronome. */
  sampleFile: string;
  timeSeconds: number;
  /** Infinity when the sample rang out. */
  stopTimeSeconds: number;
  gain: number;
  detuneCents: number;
}

export interface SimulatedAudio {
  /** Enforces the phone's limits. Offline contexts are real. */
  backend: AudioBackend;
  getTimeSeconds(): number;
  /** The voices that have sounded so far, in time order. Cancelled ones are left out. */
  listVoices(): PlayedVoice[];
  /** The live output so far. */
  render(): Promise<{ left: Float32Array; right: Float32Array }>;
}

/** Shared by all instances, because decoding dominates the time of a short test. */
const decodings = new Map<string, Promise<AudioBuffer>>();
const sampleFiles = new WeakMap<AudioBuffer, string>();

async function decodeSample(sampleFile: string): Promise<AudioBuffer> {
  const decoding =
    decodings.get(sampleFile) ?? nodeAudio.decodeSample(sampleFile);
  decodings.set(sampleFile, decoding);
  const buffer = await decoding;
  sampleFiles.set(buffer, sampleFile);
  return buffer;
}

export function createSimulatedAudio(clock: Clock): SimulatedAudio {
  const { createOfflineContext } = nodeAudio;
  const context = createSimulatedContext(clock, createOfflineContext);
  return {
    backend: enforcePhoneLimits({
      createContext: () => context,
      createOfflineContext,
      decodeSample,
    }),
    getTimeSeconds: () => context.currentTime,
    listVoices: () =>
      context.sources
        .filter(
          ({ startTimeSeconds, stopTimeSeconds }) =>
            startTimeSeconds <= context.currentTime &&
            startTimeSeconds < stopTimeSeconds,
        )
        .map(source => ({
          sampleFile: sampleFiles.get(source.buffer!) ?? 'click',
          timeSeconds: source.startTimeSeconds,
          stopTimeSeconds: source.stopTimeSeconds,
          gain: source.destination?.gain?.events[0]?.value ?? 1,
          detuneCents: source.detune.value,
        }))
        .sort((a, b) => a.timeSeconds - b.timeSeconds),
    async render() {
      const buffer = await context.render();
      assertBelowFullScale(buffer);
      return {
        left: buffer.getChannelData(0).slice(),
        right: buffer.getChannelData(1).slice(),
      };
    },
  };
}
