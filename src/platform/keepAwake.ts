import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../audio/audioPlatform';

export const keepAwake: KeepAwake = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
