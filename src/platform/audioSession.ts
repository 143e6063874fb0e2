import { AudioManager } from 'react-native-audio-api';

import type { AudioSession } from '../audio/audioPlatform';
import type { OutputRoute } from '../core/outputRoute';

/** iOS reports AVAudioSession port types; Android, the library's device names. */
const WIRELESS_CATEGORY_PATTERN = /bluetooth ?(a2dp|le|hfp)|airplay|caraudio/i;
const WIRED_CATEGORY_PATTERN = /headphones|headset|usb|lineout/i;

async function getOutputRoute(): Promise<OutputRoute> {
  const { currentOutputs, availableOutputs } =
    await AudioManager.getDevicesInfo();
  // Android lists only the connected outputs, and sends media to an external
  // one when there is one.
  const outputs = currentOutputs.length > 0 ? currentOutputs : availableOutputs;
  const hasOutput = (pattern: RegExp) =>
    outputs.some(({ category }) => pattern.test(category));
  if (hasOutput(WIRELESS_CATEGORY_PATTERN)) {
    return 'wireless';
  }
  return hasOutput(WIRED_CATEGORY_PATTERN) ? 'wired' : 'speaker';
}

export const audioSession: AudioSession = {
  activate() {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
    // Requests audio focus on Android, and stops iOS from resuming by itself.
    AudioManager.observeAudioInterruptions(true);
  },
  getOutputRoute,
  subscribe(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') {
          listener('interrupted');
        }
      }),
      AudioManager.addSystemEventListener('routeChange', ({ reason }) =>
        listener(
          reason === 'OldDeviceUnavailable'
            ? 'outputDisconnected'
            : 'routeChanged',
        ),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription?.remove());
  },
};
