import Share from 'react-native-share';

import type { ShareSheet } from '../core/services/shareSheet';
import { encodeFileUrl } from './fileEncoding';

export const share: ShareSheet = {
  async shareFiles({ filePaths, mimeType }) {
    const urls = filePaths.map(encodeFileUrl);
    await Share.open({
      // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
