import type { Microphone, MicrophoneListener } from '../src/sampler/microphone';

export interface FakeMicrophone extends Microphone {
  isPermitted: boolean;
  permissionRequestCount: number;
  settingsOpenCount: number;
  /** Makes `start` reject, as when another app holds the microphone. */
  isUnavailable: boolean;
  /** Set while the microphone is in use. */
  listener: MicrophoneListener | undefined;
}

export function createFakeMicrophone(): FakeMicrophone {
  const microphone: FakeMicrophone = {
    isPermitted: true,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    isUnavailable: false,
    listener: undefined,
    async requestPermission() {
      microphone.permissionRequestCount += 1;
      return microphone.isPermitted;
    },
    openPermissionSettings() {
      microphone.settingsOpenCount += 1;
    },
    async start(listener) {
      if (!microphone.isPermitted || microphone.isUnavailable) {
        throw new Error('AudioRecorder failed to open the input stream');
      }
      microphone.listener = listener;
    },
    async stop() {
      microphone.listener = undefined;
    },
  };
  return microphone;
}
