import type { AudioBackend } from '../../src/audio/audioPlatform';
import type {
  AudioBuffer,
  AudioContext,
  OfflineAudioContext,
} from '../../src/audio/webAudio';
import { createLimitChecker } from './limitChecker';
import { createLimitedNodes } from './limitedNodes';

/** The phone divides any block above full scale by its peak, which distorts. */
export function assertBelowFullScale(buffer: AudioBuffer): void {
  for (const channel of [0, 1]) {
    const samples = buffer.getChannelData(channel);
    for (let frame = 0; frame < samples.length; frame += 1) {
      if (Math.abs(samples[frame]!) > 1) {
        throw new Error(
          `Phone limit: sample ${samples[frame]} at frame ${frame} exceeds full scale`,
        );
      }
    }
  }
}

function limitLiveContext(context: AudioContext): AudioContext {
  const checker = createLimitChecker(
    () => context.currentTime,
    () => context.state,
  );
  return {
    ...createLimitedNodes(context, checker),
    get currentTime() {
      return context.currentTime;
    },
    get state() {
      return context.state;
    },
    resume: () => context.resume(),
    suspend: () => context.suspend(),
  };
}

function limitOfflineContext(
  context: OfflineAudioContext,
): OfflineAudioContext {
  return {
    ...createLimitedNodes(
      context,
      createLimitChecker(() => 0, undefined),
    ),
    currentTime: 0,
    async startRendering() {
      const buffer = await context.startRendering();
      assertBelowFullScale(buffer);
      return buffer;
    },
  };
}

/**
 * Makes a browser or Node backend throw wherever the phone's audio engine would
 * hang, drop a call or play a wrong level.
 */
export function enforcePhoneLimits(backend: AudioBackend): AudioBackend {
  return {
    createContext: () => limitLiveContext(backend.createContext()),
    createOfflineContext: frameCount =>
      limitOfflineContext(backend.createOfflineContext(frameCount)),
    decodeSample: sampleFile => backend.decodeSample(sampleFile),
  };
}
