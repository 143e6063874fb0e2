import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../audio/audioPlatform';

export const haptics: Haptics = {
  // Android's silent ringer would otherwise override the app's own setting.
  triggerLightImpact: () =>
    trigger('impactLight', { ignoreAndroidSystemSettings: true }),
};
