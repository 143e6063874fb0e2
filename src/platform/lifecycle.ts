import { AppState } from 'react-native';

import type { AppLifecycle } from '../core/services/appLifecycle';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS is `inactive` under Control Center and purchase dialogs, where
    // playback continues.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener('foreground');
      } else if (state === 'background') {
        listener('background');
      }
    });
    return () => subscription.remove();
  },
};
