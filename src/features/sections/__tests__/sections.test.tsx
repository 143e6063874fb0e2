import { act, screen } from '@testing-library/react-native';

import {
  addTestSection,
  addTestSong,
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { SECTION_IDS } from '../../../core/beat';

jest.useFakeTimers();

const BEAT = createTestBeat([
  { index: 0, voice: 'kick' },
  { index: 12, voice: 'snare' },
]);
const SONG = addTestSong(
  addTestSection(BEAT, 'B', [{ index: 0, voice: 'clap' }]),
  'ABAB',
);

const openPads = (beat, isPro = true) => openEditorTab('Pads', { beat, isPro });
const listSectionIds = app => app.editor.getBeat().sections.map(({ id }) => id);

describe('the strip', () => {
  it('adds a copy of the selected section and selects it', async () => {
    const app = await openPads(BEAT);
    pressButton('Add section');
    expect(app.editor.getSection()).toEqual({ ...BEAT.sections[0], id: 'B' });
  });

  it('explains the first copy', async () => {
    await openPads(BEAT);
    pressButton('Add section');
    expect(
      screen.getByText('B is a copy of A. Tap B for its options.'),
    ).toBeOnTheScreen();
  });

  it('offers no ninth section', async () => {
    await openPads(
      SECTION_IDS.reduce((beat, id) => addTestSection(beat, id, []), BEAT),
    );
    expect(screen.queryByRole('button', { name: 'Add section' })).toBeNull();
  });

  it('says that a section selected during playback starts at the next bar', async () => {
    const app = await openPads(SONG);
    act(() => app.engine.play());
    act(() => app.advanceTo(500));
    pressButton('Section B');
    expect(
      screen.getByLabelText('Section B, starts at the next bar'),
    ).toBeSelected();
  });

  it('leaves the song for a loop of the tapped section', async () => {
    const app = await openPads(SONG);
    act(() => app.engine.playSong());
    act(() => app.advanceTo(500));
    pressButton('Section A');
    act(() => app.advanceTo(4500));
    expect(app.listStartTimesMs(/kick/)).toEqual([0, 2000, 4000]);
  });
});

describe("the section's sheet", () => {
  async function openSheet(beat, isPro?) {
    const app = await openPads(beat, isPro);
    pressButton('Section A');
    return app;
  }

  it('lengthens the section', async () => {
    const app = await openSheet(BEAT);
    pressControl('radio', '8 bars');
    expect(app.editor.getSection().bars).toBe(8);
  });

  it('duplicates it with a fill', async () => {
    const app = await openSheet(BEAT);
    pressButton('Duplicate with a fill');
    expect(
      listTestSteps(app.editor.getBeat(), 'drums', 'B').at(-1),
    ).toMatchObject({ index: 15, voice: 'tomLow' });
  });

  it('does not offer to delete the last section', async () => {
    await openSheet(BEAT);
    expect(screen.queryByText('Delete section')).toBeNull();
  });

  it('says how many parts a deletion removes', async () => {
    await openSheet(SONG);
    pressButton('Delete section');
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(
      screen.getByText(
        /Its 2 notes will be removed\. The song loses the 2 parts/,
      ),
    ).toBeOnTheScreen();
  });

  it('deletes the section once that is confirmed', async () => {
    const app = await openSheet(SONG);
    pressButton('Delete section');
    await act(() => jest.advanceTimersByTimeAsync(500));
    pressButton('Delete section');
    expect(listSectionIds(app)).toEqual(['B']);
  });

  it('opens the Paywall before it copies locked notes', async () => {
    const app = await openSheet({ ...BEAT, kitId: 'trap' }, false);
    pressButton('Duplicate');
    await act(app.waitUntilIdle);
    expect([
      listSectionIds(app),
      screen.queryByText('Tactus Pro') !== null,
    ]).toEqual([['A'], true]);
  });
});
