import type { Services } from '../../src/app/services';
import { systemClock } from '../../src/core/services/clock';
import { createEventEmitter } from '../../src/core/eventEmitter';
import { randomIds } from '../../src/core/services/randomIds';
import { lifecycle } from '../../src/platform/lifecycle';
import { reportError } from '../../src/platform/reportError';
import { createBytesDecoder } from '../audio/bytesDecoder';
import { enforcePhoneLimits } from '../audio/phoneLimits';
import { createFakeCodec } from '../codec/codec.fake';
import {
  createFakeAudioSession,
  createFakeHaptics,
  createFakeKeepAwake,
} from '../device.fake';
import { createBrowserAudio, decodeBytes } from './browserAudio';
import { createBrowserDocumentPicker } from './browserDocumentPicker';
import { createBrowserMicrophone } from './browserMicrophone';
import { createDownloadShare } from './downloadShare';
import { addAudioFaults, addStorageFaults } from './faults';
import { createPreviewBilling } from './previewBilling';
import { openPreviewFileSystem } from './previewFileSystem';
import { openPreviewStorage } from './previewStorage';
import type { Scenario } from './scenarios';

/** Returns the app's services, and the controls that tests use on them. */
export async function createPreviewServices(scenario: Scenario) {
  const storage = await openPreviewStorage(scenario);
  const { backend, monitor } = createBrowserAudio();
  const faults = {
    isStorageFull: scenario.isStorageFull ?? false,
    isStorageUnreadable: scenario.isStorageUnreadable ?? false,
    isAudioFailing: scenario.isAudioFailing ?? false,
    isSampleLoadingFailing: scenario.isSampleLoadingFailing ?? false,
  };
  const fakes = {
    audioSession: createFakeAudioSession(),
    billing: await createPreviewBilling(storage, systemClock, scenario),
    fileSystem: await openPreviewFileSystem(scenario),
    haptics: createFakeHaptics(),
    incomingFiles: createEventEmitter<string>(),
    keepAwake: createFakeKeepAwake(),
    microphone: createBrowserMicrophone(),
  };
  if (faults.isStorageFull) {
    fakes.fileSystem.setCapacity(0);
  }
  const documentPicker = createBrowserDocumentPicker(fakes.fileSystem);

  const services: Services = {
    ...fakes,
    ...randomIds,
    audio: enforcePhoneLimits(addAudioFaults(backend, faults)),
    audioFileDecoder: createBytesDecoder(fakes.fileSystem, decodeBytes),
    clock: systemClock,
    codec: createFakeCodec(fakes.fileSystem),
    documentPicker,
    lifecycle,
    reportError,
    share: createDownloadShare(fakes.fileSystem),
    storage: addStorageFaults(storage, faults),
  };
  return {
    services,
    controls: { ...fakes, audio: monitor, documentPicker, faults, storage },
  };
}
