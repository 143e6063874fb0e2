import { createTestBeat } from '../../../dev/testing/testBeats';
import { type Beat, SECTION_IDS } from '../../core/beat';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import { launchLibrary } from './testLibrary';

/** 16,000 notes that use every optional field. */
const SECTIONS = SECTION_IDS.map(id => ({
  id,
  bars: 8,
  notes: {
    drums: Array.from({ length: 2000 }, (_, index) => ({
      tick: Math.floor(index / 16) * 240,
      velocity: 100 + (index % 27),
      ghost: true,
      durationTicks: 320,
      offsetTicks: -100 - (index % 139),
      voice: DRUM_VOICE_IDS[index % 16]!,
      ratchetCount: 4,
      probability: 75,
    })),
  },
})) as Beat['sections'];

async function launchWithLargestDraft() {
  const app = await launchLibrary();
  app.editor.apply(beat => ({ ...beat, sections: SECTIONS }));
  expect(JSON.stringify(app.editor.getBeat()).length).toBeGreaterThan(2 ** 21);
  return app;
}

describe('a beat whose JSON exceeds the 2 MiB that Android can read', () => {
  it('opens after a save and a restart', async () => {
    const app = await launchWithLargestDraft();
    await app.library.saveBeat('Größte 🥁');

    const { library } = await app.restart();

    expect(await library.readBeat(app.editor.getBeat().id)).toEqual(
      app.editor.getBeat(),
    );
  });

  it('resumes as a draft after a restart', async () => {
    const app = await launchWithLargestDraft();
    await app.library.flushDraft();

    const { library } = await app.restart();

    expect(library.getDraft()).toEqual(app.editor.getBeat());
  });

  it('is listed in a rebuilt index after an import', async () => {
    const app = await launchLibrary();
    const beat = createTestBeat([], { name: 'Imported', sections: SECTIONS });
    await app.library.addBeats(addBatch => addBatch([beat]));
    await app.storage.removeItem('index');

    expect((await app.restart()).listNames()).toEqual(['Imported']);
  });

  it('is plain JSON for a beat file', async () => {
    const app = await launchWithLargestDraft();
    await app.library.saveBeat('Largest');

    const value = await app.library.readBeatValue(app.editor.getBeat().id);

    expect(JSON.parse(value!)).toEqual(app.editor.getBeat());
  });
});
