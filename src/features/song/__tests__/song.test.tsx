import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { setBpm } from '../../../core/edits/beatEdits';

jest.useFakeTimers();

const BEAT = addTestSection(
  createTestBeat([{ index: 0, voice: 'rim' }]),
  'B',
  [{ index: 0, voice: 'clap' }],
  2,
);
const SONG = addTestSong(BEAT, 'ABA');

const openSongTab = beat => openEditorTab('Song', { beat });
const getParts = app => app.editor.getBeat().arrangement;
const formatParts = app =>
  getParts(app)
    .map(part => part.sectionId)
    .join('');

describe('without a song', () => {
  it('Make a song makes one and plays it', async () => {
    const app = await openSongTab(BEAT);
    pressButton('Make a song');
    await act(app.waitUntilIdle);
    expect(
      screen.getByRole('button', { name: /^Intro, part 1/ }),
    ).toBeSelected();
  });

  it('one undo reverts Make a song', async () => {
    const app = await openSongTab(BEAT);
    pressButton('Make a song');
    await act(app.waitUntilIdle);
    pressButton('Undo');
    expect(app.editor.getBeat()).toEqual(BEAT);
  });

  it('an empty beat asks for notes', async () => {
    await openSongTab(createTestBeat());
    expect(
      screen.getByRole('button', { name: 'Add some notes first' }),
    ).toBeDisabled();
  });

  it('Arrange it myself lists each section once', async () => {
    const app = await openSongTab(BEAT);
    pressButton('Arrange it myself');
    await act(app.waitUntilIdle);
    expect(formatParts(app)).toBe('AB');
  });

  it('Play loops the section', async () => {
    const app = await openSongTab(BEAT);
    pressControl('button', 'Play');
    act(() => app.advanceTo(2500));
    expect(app.listStartTimesMs()).toEqual([0, 2000]);
  });
});

describe('with the song A B A', () => {
  it('shows its duration', async () => {
    await openSongTab(SONG);
    expect(screen.getByTestId('song-duration')).toHaveTextContent('0:08');
  });

  it('starts the parts at 0, 2 and 6 s although the tab changes at 1 and 3 s', async () => {
    const app = await openSongTab(SONG);
    pressControl('button', 'Play');
    act(() => app.advanceTo(1000));
    pressControl('tab', 'Pads');
    act(() => app.advanceTo(3000));
    pressControl('tab', 'Mixer');
    act(() => app.advanceTo(7900));
    expect(app.listStartTimesMs()).toEqual([0, 2000, 6000]);
  });

  it('switches a track off in one part', async () => {
    const app = await openSongTab(SONG);
    pressControl('switch', 'Drums in part 2');
    expect(getParts(app).map(part => part.mutedTracks)).toEqual([
      undefined,
      ['drums'],
      undefined,
    ]);
  });

  it('adds a part at the end', async () => {
    const app = await openSongTab(SONG);
    pressButton('Add section B to the song');
    expect(formatParts(app)).toBe('ABAB');
  });

  it('clears the song and keeps the sections', async () => {
    const app = await openSongTab(SONG);
    pressButton('Clear song');
    expect(app.editor.getBeat()).toEqual(BEAT);
  });

  it('names the playing part on another tab', async () => {
    const app = await openSongTab(SONG);
    pressControl('button', 'Play');
    pressControl('tab', 'Mixer');
    act(() => app.advanceTo(3000));
    expect(screen.getByTestId('editor-status')).toHaveTextContent('Song · B');
  });

  it('lists the parts that follow the first screen', async () => {
    await openSongTab(addTestSong(BEAT, 'A'.repeat(12)));
    expect(screen.getByLabelText('Drums in part 12')).toBeOnTheScreen();
  });

  it('names the limit when a part would exceed it', async () => {
    await openSongTab(addTestSong(BEAT, 'A'.repeat(64)));
    fireEvent.press(screen.getByLabelText('Add section B to the song'));
    expect(
      screen.getByText('A song can have up to 64 parts'),
    ).toBeOnTheScreen();
  });

  it('goes to the pads on Record', async () => {
    await openSongTab(SONG);
    pressControl('button', 'Record');
    expect(screen.getByRole('tab', { name: 'Pads' })).toBeSelected();
  });

  it('says Recording only from the bar line at which Record leaves the song', async () => {
    const app = await openSongTab(SONG);
    pressControl('button', 'Play');
    act(() => app.advanceTo(2500));
    pressControl('button', 'Record');
    expect(screen.getByTestId('editor-status')).toHaveTextContent('Get ready');

    act(() => app.advanceTo(4100));
    expect(screen.getByTestId('editor-status')).toHaveTextContent('Recording');
  });

  it('shows an edit that was made while the tab was hidden', async () => {
    const app = await openSongTab(SONG);
    pressControl('tab', 'Pads');
    act(() => void app.editor.apply(beat => setBpm(beat, 60)));
    expect(
      screen.getByTestId('song-duration', { includeHiddenElements: true }),
    ).toHaveTextContent('0:08', { exact: false });
    pressControl('tab', 'Song');
    expect(screen.getByTestId('song-duration')).toHaveTextContent('0:16');
  });
});

describe("the second part's sheet", () => {
  async function openSheet() {
    const app = await openSongTab(SONG);
    pressButton(/^Section B, part 2/);
    return app;
  }

  it('names the part without surrounding spaces', async () => {
    const app = await openSheet();
    fireEvent.changeText(screen.getByLabelText('Part name'), ' Big drop ');
    expect(getParts(app)[1].name).toBe('Big drop');
  });

  it('repeats it', async () => {
    const app = await openSheet();
    performAction('Repeats', 'increment');
    expect(getParts(app)[1].repeatCount).toBe(2);
  });

  it('moves it', async () => {
    const app = await openSheet();
    performAction('Position', 'decrement');
    expect(formatParts(app)).toBe('BAA');
  });

  it.each([
    ['Duplicate', 'ABBA'],
    ['Remove part', 'AA'],
  ])('%s gives %s', async (label, expectedParts) => {
    const app = await openSheet();
    pressButton(label);
    expect(formatParts(app)).toBe(expectedParts);
  });

  it('ends the toast of its removal when that is undone', async () => {
    const app = await openSheet();
    pressButton('Remove part');
    await act(() => jest.advanceTimersByTimeAsync(500));
    act(() => void app.editor.apply(beat => setBpm(beat, 90)));

    pressButton('Undo');
    expect(screen.getByText('Removed part 2')).toBeOnTheScreen();
    pressButton('Undo');
    expect(screen.queryByText('Removed part 2')).toBeNull();
  });

  it('opens its section in the Sequencer', async () => {
    await openSheet();
    pressButton('Edit section B');
    expect(screen.getByRole('tab', { name: 'Sequencer' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Section B' })).toBeSelected();
  });

  it('plays from it', async () => {
    const app = await openSheet();
    pressButton('Play from here');
    act(() => app.advanceTo(100));
    expect(app.listStartTimesMs(/clap/)).toEqual([0]);
  });
});
