import type { Services } from '../../src/app/services';
import type { AppLifecycleState } from '../../src/core/services/appLifecycle';
import { createEventEmitter } from '../../src/core/eventEmitter';
import { createBytesDecoder } from '../audio/bytesDecoder';
import { createTestAudio } from '../audio/testAudio';
import { testImplementation } from '../audio/testImplementation';
import { createFakeBilling } from '../billing.fake';
import { createFakeClock } from '../clock.fake';
import { createFakeCodec } from '../codec/codec.fake';
import {
  createFakeAudioSession,
  createFakeHaptics,
  createFakeKeepAwake,
} from '../device.fake';
import { createFakeDocumentPicker } from '../documentPicker.fake';
import { createFakeErrorReporter } from '../errorReporter.fake';
import { createFakeFileSystem } from '../fileSystem.fake';
import { createFakeMicrophone } from '../microphone.fake';
import { createFakeShare } from '../share.fake';
import { createFakeStorage } from '../storage.fake';

/** Deterministic fakes of every service. `output` is what the live context played. */
export function createTestServices(audioImplementation = testImplementation) {
  const clock = createFakeClock();
  const output = createTestAudio(clock, audioImplementation);
  const fileSystem = createFakeFileSystem();
  const { reportError, reportedErrors } = createFakeErrorReporter();
  let idCount = 0;
  const services = {
    audio: output.backend,
    audioFileDecoder: createBytesDecoder(
      fileSystem,
      audioImplementation.decodeBytes,
    ),
    audioSession: createFakeAudioSession(),
    billing: createFakeBilling({ clock }),
    clock,
    codec: createFakeCodec(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    incomingFiles: createEventEmitter<string>(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createEventEmitter<AppLifecycleState>(),
    microphone: createFakeMicrophone(),
    reportError,
    share: createFakeShare(fileSystem),
    storage: createFakeStorage(),
    createId: () => `id-${(idCount += 1)}`,
    createSeed: () => 1,
  } satisfies Services;
  return { ...services, output, reportedErrors };
}

export type TestServices = ReturnType<typeof createTestServices>;
