import type { AudioSession, KeepAwake } from '../audio/audioPlatform';
import type { AppLifecycle } from '../core/services/appLifecycle';
import type { ReportError } from '../core/services/errorReporter';
import type { AudioSource } from '../samples/audioSource';
import { SampleError } from '../samples/sampleError';
import { MAX_SAMPLE_SECONDS } from '../samples/sampleLimits';
import type { Microphone } from './microphone';
import { createRecordingBuffer } from './recordingBuffer';
import type { SamplerJob } from './samplerJob';

export interface RecordingServices {
  audioSession: AudioSession;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  microphone: Microphone;
  reportError: ReportError;
}

/**
 * Records until the user stops or the limit is reached. A call, leaving the app
 * or a failing microphone also ends the recording, and keeps what it holds.
 */
export async function recordAudio(
  services: RecordingServices,
  job: SamplerJob,
): Promise<AudioSource> {
  const { audioSession, keepAwake, lifecycle, microphone } = services;
  const buffer = createRecordingBuffer();
  let isFinished = false;
  let resolveRecording = () => {};
  const finished = job.waitFor(resolve => (resolveRecording = resolve));
  function finish(): void {
    isFinished = true;
    resolveRecording();
  }
  function handleFailure(cause: unknown): void {
    services.reportError('record from the microphone', cause);
    finish();
  }
  function handleAudio(channels: readonly Float32Array[], sampleRate: number) {
    const progress = buffer.append(channels, sampleRate);
    if (progress.durationSeconds >= MAX_SAMPLE_SECONDS) {
      finish();
    } else if (!isFinished) {
      job.publishState({ status: 'recording', ...progress, finish });
    }
  }

  const unsubscribers = [
    lifecycle.subscribe(state => state === 'background' && finish()),
    audioSession.subscribe(event => event === 'interrupted' && finish()),
  ];
  keepAwake.setEnabled(true);
  job.publishState({
    status: 'recording',
    durationSeconds: 0,
    levels: [],
    finish,
  });
  const started = microphone
    .start({ onAudio: handleAudio, onFailure: handleFailure })
    .catch(handleFailure);
  try {
    await finished;
  } finally {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    keepAwake.setEnabled(false);
    await started;
    await microphone.stop().catch(handleFailure);
  }

  const source = buffer.getSource();
  if (source === undefined) {
    throw new SampleError({ kind: 'microphoneFailed' });
  }
  return source;
}
