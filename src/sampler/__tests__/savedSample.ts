import { createSine, encodeWav } from '../../../dev/testing/testAudioFiles';
import { importFile, openSampler } from './testSampler';

export const createTone = (frequency: number) =>
  encodeWav([createSine(frequency, 441)]);

export async function saveBeatWithSample() {
  const app = await openSampler();
  await importFile(app, 'kick', createTone(200));
  await app.library.saveBeat('Knock');
  return {
    ...app,
    beatId: app.editor.getBeat().id,
    listFiles: app.services.fileSystem.listFiles,
  };
}
