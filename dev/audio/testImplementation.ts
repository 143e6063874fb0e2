import { nativeImplementation } from '../engine/nativeAudio';
import { createOfflineBackend } from './audioImplementation';
import { webImplementation } from './nodeAudio';
import { enforcePhoneLimits } from './phoneLimits';

/** The implementation under test. jest.engine.config.js selects the phone's. */
export const testImplementation =
  process.env.AUDIO_ENGINE === 'native'
    ? nativeImplementation
    : webImplementation;

/** Offline contexts and decoding on the implementation under test. */
export const testOfflineAudio = enforcePhoneLimits(
  createOfflineBackend(testImplementation),
);
