import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  FREE_SAMPLE_BEATS,
  generateBeats,
  PRO_SAMPLE_BEATS,
} from '../../../../dev/sampleBeats';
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

  it('explains an unreadable beat without asking about the draft', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS, {
      prepareStorage: storage => storage.setItem('beat/stairwell', '{'),
    });
    await app.createDraft();
    await app.pressButton(/^Stairwell,/);

    expect(screen.getByText("Can't open this beat")).toBeTruthy();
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

  it('ends when a new beat starts, so that the draft is listed on return', async () => {
    const app = await renderLibrary(generateBeats(12));
    fireEvent.changeText(screen.getByLabelText('Search beats'), 'polka');

    await app.pressButton('New Beat');
    await app.createDraft();
    await app.pressButton('Back');

    expect(screen.getByTestId('draft-card')).toBeTruthy();
  });
});

describe('the free limit', () => {
  it.each([
    [2, false, []],
    [3, false, ['3/3 beats – upgrade for unlimited']],
    [6, false, ['6/3 beats – upgrade for unlimited']],
    [3, true, []],
  ])('with %i beats and isPro %s shows %j', async (count, isPro, expected) => {
    await renderLibrary(PRO_SAMPLE_BEATS.slice(0, count), { isPro });
    const lines = screen.queryAllByText(/upgrade for unlimited/);

    expect(lines.map(line => line.props.children)).toEqual(expected);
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
