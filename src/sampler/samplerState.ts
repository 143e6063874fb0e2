import type { AudioSource, FrameRange } from '../samples/audioSource';
import type { SampleFailure } from '../samples/sampleError';
import type { Waveform } from '../samples/waveform';
import type { RecordingProgress } from './recordingBuffer';

export interface RecordingState extends RecordingProgress {
  status: 'recording';
  /** Ends the recording and puts it on the pad. */
  finish(): void;
}

export interface WorkingState {
  status: 'working';
  stage: 'reading' | 'converting' | 'saving';
  label: string;
  /** From 0 to 1. Undefined while the system copies or decodes. */
  progress?: number;
}

export interface PartSelectionState {
  status: 'selectingPart';
  label: string;
  source: AudioSource;
  waveform: Waveform;
  /** The part that was last selected, if it turned out to be silent. */
  silentRange?: FrameRange;
  keepPart(range: FrameRange): void;
}

export interface FailedState {
  status: 'failed';
  failure: SampleFailure;
  /** Present while the audio is still held and only storing it has failed. */
  retry?(): void;
}

/** A state that waits for the user carries the function that continues from it. */
export type SamplerState =
  | { status: 'idle' }
  /** The system shows its permission prompt or its file chooser. */
  | { status: 'waiting'; origin: 'microphone' | 'file' }
  | RecordingState
  | WorkingState
  | PartSelectionState
  | FailedState;
