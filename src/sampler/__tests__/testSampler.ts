import { setImmediate } from 'node:timers/promises';

import {
  openTestEditor,
  type TestEditor,
} from '../../../dev/testing/testEditor';
import {
  createTestServices,
  type TestServices,
} from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';
import { getPadSound } from '../../core/beat';
import type { DrumVoiceId } from '../../core/soundIds';
import { getFullRange } from '../../samples/audioSource';
import type { SamplerState } from '../samplerState';

type TestApp = Pick<
  TestEditor,
  'editor' | 'sampler' | 'sampleStore' | 'services'
>;

/** Resolves with the sampler's state once it has `status`. */
export async function waitForStatus<Status extends SamplerState['status']>(
  { sampler }: Pick<TestApp, 'sampler'>,
  status: Status,
) {
  while (sampler.store.getState().status !== status) {
    await setImmediate();
  }
  return sampler.store.getState() as Extract<SamplerState, { status: Status }>;
}

export function importFile(
  app: TestApp,
  voice: DrumVoiceId,
  bytes: Uint8Array,
  name = 'hit.wav',
) {
  app.services.documentPicker.selectDocument(name, bytes);
  return app.sampler.importSample(voice);
}

/** Starts a recording and sends it `buffers`, each with all its channels. */
export async function startRecording(
  app: TestApp,
  voice: DrumVoiceId,
  buffers: Float32Array[][],
) {
  const completion = app.sampler.recordSample(voice);
  const { finish } = await waitForStatus(app, 'recording');
  buffers.forEach(channels =>
    app.services.microphone.listener?.onAudio(channels, 44100),
  );
  return { completion, finish };
}

export async function recordBuffers(
  app: TestApp,
  voice: DrumVoiceId,
  buffers: Float32Array[][],
) {
  const { completion, finish } = await startRecording(app, voice, buffers);
  finish();
  await completion;
}

/** The whole stored sample of a pad. */
export async function readPadSample(
  app: TestApp,
  voice: DrumVoiceId,
): Promise<Float32Array> {
  const sound = getPadSound(app.editor.getBeat(), voice);
  if (sound.kind !== 'sample') {
    throw new Error(`Pad "${voice}" holds no sample`);
  }
  const source = await app.sampleStore.openSample(sound.sampleId);
  return (await source.readFrames(getFullRange(source.frameCount)))[0]!;
}

/** An editor with a new beat that the library tracks. */
export async function openSampler(services = createTestServices()) {
  const app = await openTestEditor({ services });
  app.library.startNewBeat();
  return app;
}

/** Launches the app again on the same storage and files. */
export async function restartApp({
  fileSystem,
  storage,
}: Pick<TestServices, 'fileSystem' | 'storage'>) {
  const services = { ...createTestServices(), fileSystem, storage };
  const application = createApplication(services);
  await startApplication(application);
  return { ...application, services };
}
