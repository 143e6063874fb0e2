import { Linking } from 'react-native';

import type { IncomingFiles } from '../core/services/incomingFiles';
import { reportError } from './reportError';

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    Linking.getInitialURL().then(
      url => url && listener(url),
      cause => reportError('read the launch URL', cause),
    );
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
