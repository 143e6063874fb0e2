import { measureFrequency } from '../../../dev/testing/signal';
import {
  concatFrames,
  createSine,
  encodeWav,
} from '../../../dev/testing/testAudioFiles';
import { getPadLabel } from '../../sounds/padLabel';
import { getFileLabel } from '../sampleLabels';
import {
  importFile,
  openSampler,
  readPadSample,
  restartApp,
  waitForStatus,
} from './testSampler';

const createTone = (frequency: number) =>
  encodeWav([createSine(frequency, 4410)]);
/** 35 s of silence, then 5 s of 400 Hz. */
const LONG_FILE = encodeWav(
  [concatFrames(new Float32Array(280000), createSine(400, 40000, 8000))],
  { sampleRate: 8000 },
);

it('puts a file on the pad as one undo entry, and leaves nothing in the cache', async () => {
  const app = await openSampler();
  await importFile(app, 'kick', createTone(200), 'Door knock.wav');
  expect(getPadLabel(app.editor.getBeat(), 'kick')).toBe('Door knock');
  expect(app.services.fileSystem.listFiles()).toEqual([
    expect.stringMatching(/^\/documents\/samples\//),
  ]);

  app.editor.undo();
  expect(getPadLabel(app.editor.getBeat(), 'kick')).toBe('Kick');
});

it('keeps two files of the same name apart across a restart', async () => {
  const app = await openSampler();
  await importFile(app, 'kick', createTone(200), 'hit.wav');
  await importFile(app, 'snare', createTone(800), 'hit.wav');
  await app.library.flushDraft();
  const restarted = await restartApp(app.services);

  expect(
    measureFrequency(await readPadSample(restarted, 'kick'), 0, 0.1),
  ).toBeCloseTo(200, -1);
  expect(
    measureFrequency(await readPadSample(restarted, 'snare'), 0, 0.1),
  ).toBeCloseTo(800, -1);
});

it('returns to idle when the chooser is closed', async () => {
  const app = await openSampler();
  await app.sampler.importSample('kick');

  expect(app.sampler.store.getState()).toEqual({ status: 'idle' });
});

it('ignores a second tap', async () => {
  const app = await openSampler();
  const pickDocument = jest.spyOn(app.services.documentPicker, 'pickDocument');
  await Promise.all([
    app.sampler.importSample('kick'),
    app.sampler.importSample('kick'),
  ]);

  expect(pickDocument).toHaveBeenCalledTimes(1);
});

it('changes nothing for a file that is refused', async () => {
  const app = await openSampler();
  const beat = app.editor.getBeat();
  await importFile(app, 'kick', Buffer.from('Not audio'));

  expect(app.sampler.store.getState()).toEqual({
    status: 'failed',
    failure: { kind: 'notAudio' },
  });
  expect(app.editor.getBeat()).toBe(beat);
  expect(app.services.fileSystem.listFiles()).toEqual([]);
});

it.each([
  [3e9, 'tooLarge'],
  [1.5e9, 'storageFull'],
])('refuses %d bytes without copying them', async (byteCount, kind) => {
  const app = await openSampler();
  app.services.documentPicker.pickDocument = async () => ({
    uri: 'unknown',
    name: 'a.wav',
    byteCount,
  });
  await app.sampler.importSample('kick');

  expect(app.sampler.store.getState()).toEqual({
    status: 'failed',
    failure: { kind },
  });
});

it('names a full disk that only the error of the write shows', async () => {
  const app = await openSampler();
  jest
    .spyOn(app.services.documentPicker, 'copyDocument')
    .mockRejectedValue(new Error('write failed: ENOSPC'));
  await importFile(app, 'kick', createTone(200));

  expect(app.sampler.store.getState()).toEqual({
    status: 'failed',
    failure: { kind: 'storageFull' },
  });
});

it.each(['reading', 'converting', 'saving'])(
  'changes no pad when cancelled while %s',
  async stage => {
    const app = await openSampler();
    app.sampler.store.subscribe(state => {
      if (state.status === 'working' && state.stage === stage) {
        app.sampler.cancel();
      }
    });
    await importFile(app, 'kick', createTone(200));
    await app.waitUntilIdle();

    expect(app.sampler.store.getState()).toEqual({ status: 'idle' });
    expect(getPadLabel(app.editor.getBeat(), 'kick')).toBe('Kick');
    expect(app.services.fileSystem.listFiles()).toEqual([]);
  },
);

it('imports another file while a cancelled download hangs', async () => {
  const app = await openSampler();
  jest
    .spyOn(app.services.documentPicker, 'copyDocument')
    .mockReturnValueOnce(new Promise(() => {}));
  void importFile(app, 'kick', createTone(200), 'Cloud.wav');
  await app.waitUntilIdle();
  app.sampler.cancel();
  await importFile(app, 'kick', createTone(200), 'Local.wav');

  expect(getPadLabel(app.editor.getBeat(), 'kick')).toBe('Local');
});

describe('a file longer than 30 s', () => {
  it('keeps the part that the user selects', async () => {
    const app = await openSampler();
    const completion = importFile(app, 'kick', LONG_FILE);
    (await waitForStatus(app, 'selectingPart')).keepPart({
      startFrame: 288000,
      endFrame: 296000,
    });
    await completion;
    const frames = await readPadSample(app, 'kick');

    expect(frames).toHaveLength(44100);
    expect(measureFrequency(frames, 0, 1)).toBeCloseTo(400, -1);
  });

  it('asks again after a silent part', async () => {
    const app = await openSampler();
    const range = { startFrame: 0, endFrame: 8000 };
    void importFile(app, 'kick', LONG_FILE);
    (await waitForStatus(app, 'selectingPart')).keepPart(range);
    await Promise.resolve();

    expect(await waitForStatus(app, 'selectingPart')).toMatchObject({
      silentRange: range,
    });
  });
});

it.each([
  ['KICK 01.WAV', 'KICK 01'],
  ['take.2.aiff', 'take.2'],
  ['../../a\nb.mp3', '../../a b'],
  ['.wav', 'Sample'],
  [`${'🥁'.repeat(41)}.wav`, '🥁'.repeat(40)],
])('labels the file %j as %j', (fileName, label) => {
  expect(getFileLabel(fileName)).toBe(label);
});
