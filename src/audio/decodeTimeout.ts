import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import { rejectAfterTimeout } from '../core/timeout';
import type { AudioBackend } from './audioPlatform';

/** A whole kit and three instruments share the decoder's threads within this time. */
const DECODE_TIMEOUT_MS = 15000;

interface Dependencies {
  audio: AudioBackend;
  clock: Clock;
  reportError: ReportError;
}

/** Makes a decode that never settles reject, and reports every failed one. */
export function addDecodeTimeout({
  audio,
  clock,
  reportError,
}: Dependencies): AudioBackend {
  return {
    ...audio,
    decodeSample: sampleFile =>
      rejectAfterTimeout(audio.decodeSample(sampleFile), {
        clock,
        timeoutMs: DECODE_TIMEOUT_MS,
        operation: 'decodeSample',
      }).catch(cause => {
        reportError(`decode sample "${sampleFile}"`, cause);
        throw cause;
      }),
  };
}
