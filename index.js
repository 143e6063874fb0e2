// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import React from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { systemClock } from './src/core/services/clock';
import { randomIds } from './src/core/services/randomIds';
import { audio } from './src/platform/audio';
import { audioFileDecoder } from './src/platform/audioFileDecoder';
import { audioSession } from './src/platform/audioSession';
import { createPlatformBilling } from './src/platform/billing';
import { codec } from './src/platform/codec';
import { documentPicker } from './src/platform/documentPicker';
import { fileSystem } from './src/platform/fileSystem';
import { haptics } from './src/platform/haptics';
import { incomingFiles } from './src/platform/incomingFiles';
import { keepAwake } from './src/platform/keepAwake';
import { lifecycle } from './src/platform/lifecycle';
import { microphone } from './src/platform/microphone';
import { reportError } from './src/platform/reportError';
import { share } from './src/platform/share';
import { storage } from './src/platform/storage';

const services = {
  ...randomIds,
  audio,
  audioFileDecoder,
  audioSession,
  billing: createPlatformBilling(systemClock),
  clock: systemClock,
  codec,
  documentPicker,
  fileSystem,
  haptics,
  incomingFiles,
  keepAwake,
  lifecycle,
  microphone,
  reportError,
  share,
  storage,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
