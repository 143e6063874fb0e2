import { setImmediate } from 'node:timers/promises';

import { Linking } from 'react-native';

import { incomingFiles } from '../incomingFiles';

it.each([
  [
    'content://files/launch',
    ['content://files/launch', 'content://files/later'],
  ],
  [null, ['content://files/later']],
])('with the launch URL %s, passes on %j', async (launchUrl, expectedUris) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const uris: string[] = [];
  incomingFiles.subscribe(uri => uris.push(uri));
  await setImmediate();
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  emitUrl({ url: 'content://files/later' });

  expect(uris).toEqual(expectedUris);
});
