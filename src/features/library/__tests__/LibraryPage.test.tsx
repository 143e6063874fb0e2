import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  FREE_SAMPLE_BEATS,
  generateBeats,
  PRO_SAMPLE_BEATS,
} from '../../../../dev/sampleBeats';
import { addTestSong, createTestBeat } from '../../../../dev/testing/testBeats';
import { renderLibrary } from './renderLibrary';

// The list and the toast update on timers, which must not fire between assertions.
jest.useFakeTimers();

describe('the list', () => {
  it('shows the empty state on a fresh install', async () => {
    await renderLibrary([]);

    expect(screen.getByText('No beats yet')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'New Beat' })).toBeEnabled();
  });

  it('names the tempo, length, kit and date of each beat', async () => {
    await renderLibrary(FREE_SAMPLE_BEATS);

    expect(screen.getAllByTestId('beat-row')[0]).toHaveAccessibleName(
      /^Night Bus, 92 BPM · 2 bars · Core, (Today|Yesterday)/,
    );
  });

  it('names the duration of a song in place of the bars', async () => {
    await renderLibrary([addTestSong(createTestBeat(), 'A'.repeat(33))]);

    expect(screen.getByText('120 BPM · 1:06 song · Core')).toBeTruthy();
  });

  it('renders only the first rows of a large library', async () => {
    await renderLibrary(generateBeats(1000), { isPro: true });

    expect(screen.getByText('1000 beats')).toBeTruthy();
    expect(screen.getAllByTestId('beat-row').length).toBeLessThan(50);
  });

  it('shows a failed read as an error and recovers on Try again', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS, {
      prepareStorage: storage => storage.injectFaults(() => 'fail'),
    });
    expect(screen.getByText('Couldn’t load your beats')).toBeTruthy();
    expect(screen.queryByText('No beats yet')).toBeNull();
    expect(screen.getByRole('button', { name: 'New Beat' })).toBeDisabled();

    app.storage.clearFaults();
    await app.pressButton('Try again');
    expect(screen.getAllByTestId('beat-row')).toHaveLength(3);
  });

  it('also reloads the settings on Try again', async () => {
    const app = await renderLibrary([], {
      async prepareStorage(storage) {
        await storage.setItem('settings', '{"countInBars":2}');
        storage.injectFaults(() => 'fail');
      },
    });
    app.storage.clearFaults();
    await app.pressButton('Try again');

    expect(app.settings.store.getState().countInBars).toBe(2);
  });

  it('changes "Today" to "Yesterday" at midnight', async () => {
    const app = await renderLibrary([]);
    await act(() => app.library.saveBeat('Late'));
    act(() => app.engine.closeEditor());
    expect(screen.getByText(/^Today, /)).toBeTruthy();

    act(() => app.clock.advance(24 * 60 * 60 * 1000));
    expect(screen.getByText('Yesterday')).toBeTruthy();
  });

  it('explains an unreadable beat without asking about the draft', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS, {
      prepareStorage: storage => storage.setItem('beat/stairwell', '{'),
    });
    await app.createDraft();
    await app.pressButton(/^Stairwell,/);

    expect(screen.getByText('Can’t open this beat')).toBeTruthy();
    expect(app.editor.getBeat().bpm).toBe(97);
  });
});

describe('search', () => {
  it('is absent with 11 beats', async () => {
    await renderLibrary(generateBeats(11));

    expect(screen.queryByLabelText('Search beats')).toBeNull();
  });

  it('filters 12 beats, and stops filtering when 11 are left', async () => {
    const beats = [...FREE_SAMPLE_BEATS, ...generateBeats(9)];
    const app = await renderLibrary(beats);
    fireEvent.changeText(screen.getByLabelText('Search beats'), 'KÍTCHEN');
    expect(screen.getAllByTestId('beat-row')).toHaveLength(1);

    await act(() => app.library.deleteBeat('kitchen-disco'));
    expect(screen.getByText('Night Bus')).toBeTruthy();
  });

  it('is empty when the field reappears', async () => {
    const app = await renderLibrary(
      [...FREE_SAMPLE_BEATS, ...generateBeats(9)],
      { isPro: true },
    );
    fireEvent.changeText(screen.getByLabelText('Search beats'), 'kitchen');
    await act(() => app.library.deleteBeat('kitchen-disco'));
    await act(() => app.library.duplicateBeat('night-bus'));

    expect(screen.getByLabelText('Search beats').props.value).toBe('');
  });

  it('leaves the draft in view', async () => {
    const app = await renderLibrary(generateBeats(12));
    await app.createDraft();
    fireEvent.changeText(screen.getByLabelText('Search beats'), 'polka');

    expect(screen.getByTestId('draft-card')).toBeTruthy();
  });

  it('ends when a new beat starts, so that it is listed on return', async () => {
    const app = await renderLibrary(generateBeats(12));
    fireEvent.changeText(screen.getByLabelText('Search beats'), 'polka');
    await app.pressButton('New Beat');
    await app.pressButton('Back');

    expect(screen.getByLabelText('Search beats').props.value).toBe('');
  });
});

describe('the free limit', () => {
  it.each([
    [2, false, []],
    [3, false, ['3/3 beats – upgrade for unlimited']],
    [6, false, []],
    [3, true, []],
  ])('with %i beats and isPro %s shows %j', async (count, isPro, expected) => {
    await renderLibrary(PRO_SAMPLE_BEATS.slice(0, count), { isPro });
    const lines = screen.queryAllByText(/upgrade for unlimited/);

    expect(lines.map(line => line.props.children)).toEqual(expected);
  });

  it('tells a lapsed user that the 6 beats stay', async () => {
    await renderLibrary(PRO_SAMPLE_BEATS.slice(0, 6));

    expect(screen.getByText('Pro is no longer active')).toBeTruthy();
    expect(screen.getByText(/^Your 6 beats stay/)).toBeTruthy();
  });

  it('opens the Paywall for a copy and makes the copy after a purchase', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await app.pressButton('Actions for Stairwell');
    await app.pressButton('Duplicate');
    expect(app.listNames()).toHaveLength(3);

    await app.pressButton('Buy');
    await act(app.waitUntilIdle);
    expect(app.listNames()[0]).toBe('Stairwell copy');
  });
});

describe('the draft', () => {
  it('is kept when the question is canceled', async () => {
    const app = await renderLibrary([]);
    await app.createDraft();
    await app.pressButton('New Beat');
    await app.pressButton('Cancel');

    expect(app.editor.getBeat().bpm).toBe(97);
  });

  it('is replaced by the chosen beat on Discard', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await app.createDraft();
    await app.pressButton(/^Stairwell,/);
    await app.pressButton('Discard');

    expect(app.editor.getBeat().name).toBe('Stairwell');
    expect(app.listNames()).toHaveLength(3);
  });

  it('comes back on Undo after Discard', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await app.createDraft();
    await app.pressButton(/^Stairwell,/);
    await app.pressButton('Discard');
    await app.pressButton('Changes discarded. Undo');

    expect(app.editor.getBeat()).toMatchObject({ name: 'Beat 1', bpm: 97 });
  });

  it('is discarded from its card, with Undo', async () => {
    const app = await renderLibrary([]);
    await app.createDraft();
    await app.pressButton('Discard changes to Beat 1');
    await app.pressButton('Discard');
    expect(app.library.getDraft()).toBeUndefined();

    await app.pressButton('Undo');
    expect(app.library.getDraft()?.bpm).toBe(97);
  });

  it('is named as left out of the actions on its saved beat', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await act(() => app.library.openBeat('stairwell'));
    await app.createDraft();
    await app.pressButton('Actions for Stairwell');

    expect(screen.getAllByText('Without your unsaved changes')).toHaveLength(2);
  });

  it('stays open when saving it fails', async () => {
    const app = await renderLibrary([]);
    await app.createDraft();
    app.storage.injectFaults(() => 'full');
    await app.pressButton('New Beat');
    await app.pressButton('Save');

    expect(screen.getByText('Not enough space')).toBeTruthy();
    expect(app.editor.getBeat().bpm).toBe(97);
  });

  it('warns when it cannot be written', async () => {
    const app = await renderLibrary([]);
    await app.createDraft();
    app.storage.injectFaults(() => 'full');
    await act(app.library.flushDraft);

    expect(screen.getByText(/^Not enough space\./)).toBeTruthy();
    expect(screen.getByTestId('draft-card')).toHaveTextContent(/will be lost/);
  });
});

it('restores a deleted beat on Undo', async () => {
  const app = await renderLibrary(FREE_SAMPLE_BEATS);
  await app.pressButton('Actions for Kitchen Disco');
  await app.pressButton('Delete');
  await app.pressButton('Delete');
  expect(app.listNames()).toEqual(['Night Bus', 'Stairwell']);

  await app.pressButton('Undo');
  expect(app.listNames()).toEqual(['Night Bus', 'Kitchen Disco', 'Stairwell']);
});

it('renders the draft card again only after the editor has closed', async () => {
  const app = await renderLibrary([]);
  await app.pressButton('New Beat');
  await app.createDraft();
  const getCard = () =>
    screen.getByTestId('draft-card', { includeHiddenElements: true });

  await act(async () => app.editor.setMetadata({ name: 'Renamed' }));
  expect(getCard()).toHaveTextContent(/Continue Beat 1/);

  await app.pressButton('Back');
  expect(getCard()).toHaveTextContent(/Continue Renamed/);
});
