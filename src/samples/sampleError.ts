/** Why a recording or an import gave no sample. */
export type SampleFailure =
  | { kind: 'unsupportedFormat'; formatName: string }
  | { kind: 'unsupportedRate'; sampleRate: number }
  | { kind: 'tooManyChannels'; channelCount: number }
  | { kind: 'tooLong'; durationSeconds: number; limitSeconds: number }
  | {
      kind:
        | 'notAudio'
        | 'damaged'
        | 'empty'
        | 'tooLarge'
        | 'silent'
        | 'storageFull'
        | 'storageFailed'
        | 'permissionDenied'
        | 'microphoneFailed';
    };

export class SampleError extends Error {
  readonly failure: SampleFailure;

  constructor(failure: SampleFailure, cause?: unknown) {
    super(`The audio was refused: ${JSON.stringify(failure)}`, { cause });
    this.failure = failure;
  }
}
