import { createTestServices } from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';
import { createTone, saveBeatWithSample } from './savedSample';
import { importFile, openSampler, restartApp } from './testSampler';

it('removes the sample of a deleted beat at the next launch, and not before', async () => {
  const app = await saveBeatWithSample();
  await app.library.deleteBeat(app.beatId);
  expect(app.listFiles()).toHaveLength(1);
  await restartApp(app.services);

  expect(app.listFiles()).toEqual([]);
});

it('keeps the sample of a beat that has become unreadable', async () => {
  const app = await saveBeatWithSample();
  const { storage } = app.services;
  const keys = await storage.getAllKeys();
  const beatKey = keys.find(key => key.endsWith(app.beatId))!;
  await storage.setItem(
    beatKey,
    (await storage.getItem(beatKey))!.slice(0, -3),
  );
  await storage.removeMany(keys.filter(key => key.startsWith('index')));
  await restartApp(app.services);

  expect(app.listFiles()).toHaveLength(1);
});

it('keeps a sample that only an undo entry holds when the cleanup runs', async () => {
  const first = await openSampler();
  await importFile(first, 'kick', createTone(200));
  await first.library.flushDraft();
  const { fileSystem, storage } = first.services;
  const app = createApplication({
    ...createTestServices(),
    fileSystem,
    storage,
  });
  const { listUsedSampleIds } = app.library;
  app.library.listUsedSampleIds = async () => {
    app.editor.apply(beat => ({ ...beat, tracks: [] }));
    await app.library.flushDraft();
    return listUsedSampleIds();
  };
  await startApplication(app);

  expect(fileSystem.listFiles()).toHaveLength(1);
});
