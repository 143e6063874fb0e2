import type {
  AudioBackend,
  AudioSession,
  Haptics,
  KeepAwake,
} from '../audio/audioPlatform';
import type { Billing } from '../billing/billing';
import type { AppLifecycle } from '../core/services/appLifecycle';
import type { AudioCodec } from '../core/services/audioCodec';
import type { Clock } from '../core/services/clock';
import type { DocumentPicker } from '../core/services/documentPicker';
import type { ReportError } from '../core/services/errorReporter';
import type { FileSystem } from '../core/services/fileSystem';
import type { IncomingFiles } from '../core/services/incomingFiles';
import type { ShareSheet } from '../core/services/shareSheet';
import type { Microphone } from '../sampler/microphone';
import type { AudioFileDecoder } from '../samples/audioFileDecoder';
import type { KeyValueStorage } from '../storage/keyValueStorage';

/** Everything outside the app. index.js passes the phone's; dev/ and tests pass fakes. */
export interface Services {
  audio: AudioBackend;
  audioFileDecoder: AudioFileDecoder;
  audioSession: AudioSession;
  billing: Billing;
  clock: Clock;
  codec: AudioCodec;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  microphone: Microphone;
  reportError: ReportError;
  share: ShareSheet;
  storage: KeyValueStorage;
  createId(): string;
  /** A random 32-bit integer. */
  createSeed(): number;
}
