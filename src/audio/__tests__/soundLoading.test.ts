import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setKit } from '../../core/beatEdits';
import { setPreset, updateTrack } from '../../core/trackEdits';

const BEAT = createTestBeat(fillRow('hatClosed'));

const getDirectory = sampleFile => sampleFile.split('/')[0];
const listPlayedKits = studio =>
  studio.listVoices().map(({ sampleFile }) => getDirectory(sampleFile));

function listLoadedDirectories({ engine }) {
  const files = engine.soundStore.getState().bank?.samples.keys() ?? [];
  return [...new Set([...files].map(getDirectory))];
}

it('keeps the old kit sounding until the new one is decoded', async () => {
  const studio = await openTestEditor({ beat: BEAT });
  studio.engine.play();
  studio.editor.apply(beat => setKit(beat, 'trap'));
  studio.advanceTo(180);
  await studio.waitUntilIdle();
  studio.advanceTo(400);
  expect(listPlayedKits(studio)).toEqual(['core', 'core', 'trap', 'trap']);
});

it('keeps only the sounds in use', async () => {
  const studio = await openTestEditor();
  studio.editor.apply(beat => setKit(beat, 'lofi'));
  studio.engine.setKeyboardInstrument('synth');
  await studio.waitUntilIdle();
  expect(listLoadedDirectories(studio)).toEqual(['lofi', 'saw']);
});

it('frees every sample when the editor closes', async () => {
  const studio = await openTestEditor();
  studio.engine.closeEditor();
  expect(listLoadedDirectories(studio)).toEqual([]);
});

it('delays Play until the sounds are decoded, so that the downbeat is heard', async () => {
  const studio = await openTestEditor({ beat: BEAT });
  studio.editor.apply(beat => setKit(beat, 'trap'));
  studio.engine.play();
  studio.clock.advance(300);
  await studio.waitUntilIdle();
  studio.advanceTo(100);
  expect(listPlayedKits(studio)).toEqual(['trap']);
});

describe('when a sample fails to decode', () => {
  async function failKitChange() {
    const studio = await openTestEditor();
    jest
      .spyOn(studio.services.audio, 'decodeSample')
      .mockRejectedValueOnce(new Error('Corrupt file'));
    studio.editor.apply(beat => setKit(beat, 'trap'));
    await studio.waitUntilIdle();
    return studio;
  }

  it('reports the failure and keeps the old kit', async () => {
    const { engine } = await failKitChange();
    expect(engine.soundStore.getState()).toMatchObject({
      status: 'failed',
      bank: { kitId: 'core' },
    });
  });

  it('loads the new kit on retry', async () => {
    const studio = await failKitChange();
    studio.engine.retry();
    await studio.waitUntilIdle();
    expect(listLoadedDirectories(studio)).toEqual(['trap', 'finger']);
  });
});

describe('a preview', () => {
  const PREVIEW_BEAT = createTestBeat([{ index: 0, voice: 'kick' }], {
    kitId: 'lofi',
  });

  async function playPreview() {
    const studio = await openTestEditor({ beat: BEAT });
    studio.engine.setMetronomeOn(true);
    studio.engine.startPreview(PREVIEW_BEAT, 2);
    await studio.waitUntilIdle();
    studio.advanceTo(8000);
    return studio;
  }

  it('plays only its own beat, for its loop count', async () => {
    expect(listPlayedKits(await playPreview())).toEqual(['lofi', 'lofi']);
  });

  it("restores the editor's sounds afterwards", async () => {
    const studio = await playPreview();
    await studio.waitUntilIdle();
    expect(listLoadedDirectories(studio)).toEqual(['core', 'finger']);
  });
});

describe('a key pressed while its instrument decodes', () => {
  async function pressKey() {
    const studio = await openTestEditor();
    studio.engine.setKeyboardInstrument('synth');
    const note = studio.engine.playNote(
      { trackKind: 'synth', midiNote: 60 },
      100,
    );
    return { studio, note };
  }

  it('sounds once the instrument is ready', async () => {
    const { studio } = await pressKey();
    await studio.waitUntilIdle();
    expect(listPlayedKits(studio)).toEqual(['saw']);
  });

  it('does not sound after it was released', async () => {
    const { studio, note } = await pressKey();
    note.release();
    await studio.waitUntilIdle();
    expect(studio.listVoices()).toEqual([]);
  });
});

it('keeps the old preset sounding until the new one is decoded, and then frees it', async () => {
  const studio = await openTestEditor({ beat: createTestBeat(fillRow('36')) });
  studio.engine.play();
  studio.editor.apply(beat => setPreset(beat, 'bass', 'upright'));
  studio.advanceTo(180);
  await studio.waitUntilIdle();
  studio.advanceTo(300);
  expect(listPlayedKits(studio)).toEqual(['finger', 'finger', 'upright']);
  expect(listLoadedDirectories(studio)).toEqual(['core', 'upright']);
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
  const studio = await openTestEditor({ beat });
  studio.engine.play();
  studio.advanceTo(100);
  expect(studio.listVoices()).toMatchObject([{ sampleFile: 'trap/clap.wav' }]);
});
