import { existsSync } from 'node:fs';

import type * as AudioApi from 'react-native-audio-api';

import { ADDON_PATH, LIBRARY_PATH } from './paths';

/** The device stream of one AudioContext. */
export interface NativeStream {
  /** The context's state is `running` only after a start request and this. */
  setStarted(isStarted: boolean): void;
  /** Runs the audio callback. `frameCount` is a multiple of 128 that fits both buffers. */
  render(left: ArrayBuffer, right: ArrayBuffer, frameCount: number): void;
}

interface Addon {
  /** The global object on which the addon installed the library's bindings. */
  globalObject: object;
  /** The stream of the most recently created AudioContext. */
  getLatestStream(): NativeStream;
}

type Library = Pick<
  typeof AudioApi,
  | 'AudioBuffer'
  | 'AudioContext'
  | 'decodeAudioData'
  | 'DelayNode'
  | 'GainNode'
  | 'getAudioDuration'
  | 'OfflineAudioContext'
> &
  Pick<Addon, 'getLatestStream'>;

const BINDING_NAME_PATTERN = /^create.*Audio|^AudioEventEmitter$/;

/** react-native-audio-api's own classes, running on its own C++ engine. */
export function loadLibrary(): Library {
  if (!existsSync(LIBRARY_PATH)) {
    throw new Error(`${LIBRARY_PATH} is missing; run npm run build:engine`);
  }
  const { globalObject, getLatestStream }: Addon = require(ADDON_PATH);
  // Under Jest, each test file has a global object of its own.
  for (const name of Object.keys(globalObject)) {
    if (BINDING_NAME_PATTERN.test(name)) {
      Reflect.set(globalThis, name, Reflect.get(globalObject, name));
    }
  }
  return { ...require(LIBRARY_PATH), getLatestStream };
}
