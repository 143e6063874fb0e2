import { isSupported, trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../audio/audioPlatform';

export const haptics: Haptics = {
  // Metro inlines the import, and the first call creates the native module,
  // which starts the engine on iOS.
  prepare: () => void isSupported(),
  // Android's silent ringer would otherwise override the app's own setting.
  triggerLightImpact: () =>
    trigger('impactLight', { ignoreAndroidSystemSettings: true }),
};
