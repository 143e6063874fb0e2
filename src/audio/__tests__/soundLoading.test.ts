import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setKit } from '../../core/edits/beatEdits';
import { setPreset, updateTrack } from '../../core/edits/trackEdits';

const BEAT = createTestBeat(fillRow('hatClosed'));

const getDirectory = sampleFile => sampleFile.split('/')[0];
const listPlayedKits = app =>
  app.listVoices().map(({ sampleFile }) => getDirectory(sampleFile));

function listLoadedDirectories({ engine }) {
  const files = engine.soundStore.getState().bank?.samples.keys() ?? [];
  return [...new Set([...files].map(getDirectory))];
}

it('keeps the old kit sounding until the new one is decoded', async () => {
  const app = await openTestEditor({ beat: BEAT });
  app.engine.play();
  app.editor.apply(beat => setKit(beat, 'trap'));
  app.advanceTo(180);
  await app.waitUntilIdle();
  app.advanceTo(400);
  expect(listPlayedKits(app)).toEqual(['core', 'core', 'trap', 'trap']);
});

it('keeps only the sounds in use', async () => {
  const app = await openTestEditor();
  app.editor.apply(beat => setKit(beat, 'lofi'));
  app.engine.setKeyboardInstrument('synth');
  await app.waitUntilIdle();
  expect(listLoadedDirectories(app)).toEqual(['lofi', 'saw']);
});

it('frees every sample when the editor closes', async () => {
  const app = await openTestEditor();
  app.engine.closeEditor();
  expect(listLoadedDirectories(app)).toEqual([]);
});

it('delays Play until the sounds are decoded, so that the downbeat is heard', async () => {
  const app = await openTestEditor({ beat: BEAT });
  app.editor.apply(beat => setKit(beat, 'trap'));
  app.engine.play();
  app.clock.advance(300);
  await app.waitUntilIdle();
  app.advanceTo(100);
  expect(listPlayedKits(app)).toEqual(['trap']);
});

describe('when a sample fails to decode', () => {
  async function failKitChange() {
    const app = await openTestEditor();
    jest
      .spyOn(app.services.audio, 'decodeSample')
      .mockRejectedValueOnce(new Error('Corrupt file'));
    app.editor.apply(beat => setKit(beat, 'trap'));
    await app.waitUntilIdle();
    return app;
  }

  it('reports the failure and keeps the old kit', async () => {
    const { engine } = await failKitChange();
    expect(engine.soundStore.getState()).toMatchObject({
      status: 'failed',
      bank: { kitId: 'core' },
    });
  });

  it('loads the new kit on retry', async () => {
    const app = await failKitChange();
    app.engine.retry();
    await app.waitUntilIdle();
    expect(listLoadedDirectories(app)).toEqual(['trap', 'finger']);
  });
});

describe('a preview', () => {
  const PREVIEW_BEAT = createTestBeat([{ index: 0, voice: 'kick' }], {
    kitId: 'lofi',
  });

  async function playPreview() {
    const app = await openTestEditor({ beat: BEAT });
    app.engine.setMetronomeOn(true);
    app.engine.startPreview(PREVIEW_BEAT, 2);
    await app.waitUntilIdle();
    app.advanceTo(8000);
    return app;
  }

  it('plays only its own beat, for its loop count', async () => {
    expect(listPlayedKits(await playPreview())).toEqual(['lofi', 'lofi']);
  });

  it("restores the editor's sounds afterwards", async () => {
    const app = await playPreview();
    await app.waitUntilIdle();
    expect(listLoadedDirectories(app)).toEqual(['core', 'finger']);
  });
});

describe('a key pressed while its instrument decodes', () => {
  async function pressKey() {
    const app = await openTestEditor();
    app.engine.setKeyboardInstrument('synth');
    const note = app.engine.playNote({ trackKind: 'synth', midiNote: 60 }, 100);
    return { app, note };
  }

  it('sounds once the instrument is ready', async () => {
    const { app } = await pressKey();
    await app.waitUntilIdle();
    expect(listPlayedKits(app)).toEqual(['saw']);
  });

  it('does not sound after it was released', async () => {
    const { app, note } = await pressKey();
    note.release();
    await app.waitUntilIdle();
    expect(app.listVoices()).toEqual([]);
  });
});

it('keeps the old preset sounding until the new one is decoded, and then frees it', async () => {
  const app = await openTestEditor({ beat: createTestBeat(fillRow('36')) });
  app.engine.play();
  app.editor.apply(beat => setPreset(beat, 'bass', 'upright'));
  app.advanceTo(180);
  await app.waitUntilIdle();
  app.advanceTo(300);
  expect(listPlayedKits(app)).toEqual(['finger', 'finger', 'upright']);
  expect(listLoadedDirectories(app)).toEqual(['core', 'upright']);
});

it('plays a pad that is borrowed from another kit', async () => {
  const beat = updateTrack(
    createTestBeat([{ voice: 'snare' }]),
    'drums',
    track => ({
      ...track,
      padSounds: { snare: { kind: 'kit', kitId: 'trap', voice: 'clap' } },
    }),
  );
  const app = await openTestEditor({ beat });
  app.engine.play();
  app.advanceTo(100);
  expect(app.listVoices()).toMatchObject([{ sampleFile: 'trap/clap.wav' }]);
});
