import { setImmediate } from 'node:timers/promises';

import { nativeImplementation } from '../engine/nativeAudio';
import { createOfflineBackend } from './audioImplementation';
import { webImplementation } from './nodeAudio';
import { enforcePhoneLimits } from './phoneLimits';

/** The implementation under test. jest.engine.config.js selects the phone's. */
export const testImplementation =
  process.env.AUDIO_ENGINE === 'native'
    ? nativeImplementation
    : webImplementation;

/** A render resolves after any `setImmediate` that a test already awaits, however fast its thread is. */
function createOfflineContext(frameCount: number) {
  const context = testImplementation.createOfflineContext(frameCount);
  const startRendering = context.startRendering.bind(context);
  context.startRendering = async () => setImmediate(await startRendering());
  return context;
}

/** Offline contexts and decoding on the implementation under test. */
export const testOfflineAudio = enforcePhoneLimits(
  createOfflineBackend({ ...testImplementation, createOfflineContext }),
);
