import { AudioManager } from 'react-native-audio-api';

import type { AudioSession } from '../audio/audioPlatform';
import type { OutputConnection } from '../core/outputLatency';

/** iOS reports AVAudioSession port types; Android, the library's device names. */
const WIRELESS_CATEGORY_PATTERN = /bluetooth ?(a2dp|le|hfp)|airplay|caraudio/i;
const WIRED_CATEGORY_PATTERN = /headphones|headset|usb|lineout/i;

/**
 * Values of Android's `AudioDeviceInfo.TYPE_*` that the library reports as
 * `Other (<type>)`: HEARING_AID, BLE_HEADSET, BLE_SPEAKER, BLE_BROADCAST and
 * BLE_HEARING_AID; LINE_ANALOG, USB_DEVICE, USB_ACCESSORY, AUX_LINE and USB_HEADSET.
 */
const WIRELESS_ANDROID_TYPES = [23, 26, 27, 30, 33];
const WIRED_ANDROID_TYPES = [5, 11, 12, 19, 22];

async function getOutputRoute(): Promise<OutputConnection> {
  const { currentOutputs, availableOutputs } =
    await AudioManager.getDevicesInfo();
  // Android lists only the connected outputs, and sends media to an external
  // one when there is one.
  const outputs = currentOutputs.length > 0 ? currentOutputs : availableOutputs;
  const hasOutput = (pattern: RegExp, androidTypes: number[]) =>
    outputs.some(
      ({ category }) =>
        pattern.test(category) ||
        androidTypes.some(type => category === `Other (${type})`),
    );
  if (hasOutput(WIRELESS_CATEGORY_PATTERN, WIRELESS_ANDROID_TYPES)) {
    return 'wireless';
  }
  return hasOutput(WIRED_CATEGORY_PATTERN, WIRED_ANDROID_TYPES)
    ? 'wired'
    : 'speaker';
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
