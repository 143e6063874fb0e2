import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_SAMPLE_BEATS } from '../../../../dev/sampleBeats';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../../../dev/testing/testBeats';
import { renderLibrary } from './renderLibrary';

// The list and the toast update on timers, which must not fire between assertions.
jest.useFakeTimers();

const TWO_SECTIONS = addTestSection(createTestBeat([{ voice: 'kick' }]), 'B', [
  { voice: 'clap' },
]);

describe("a row's play button", () => {
  it.each([
    ['the song', addTestSong(TWO_SECTIONS, 'BA'), [2000]],
    ['the first section of a beat without a song', TWO_SECTIONS, [0, 2000]],
  ])(
    'plays %s and leaves the draft open',
    async (_, beat, expectedKickTimesMs) => {
      const app = await renderLibrary([beat]);
      await app.createDraft();
      await app.pressButton('Play Test beat');
      act(() => app.advanceTo(3000));

      expect(app.listStartTimesMs(/kick/)).toEqual(expectedKickTimesMs);
      expect(app.library.getDraft()?.bpm).toBe(97);
    },
  );

  it('moves to the row that was tapped last', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await app.pressButton('Play Night Bus');
    await app.pressButton('Play Stairwell');

    expect(screen.getByRole('button', { name: /^Stop / })).toHaveAccessibleName(
      'Stop Stairwell',
    );
  });

  it.each(['Stop Night Bus', 'New Beat', 'Settings'])(
    'stops on "%s"',
    async name => {
      const app = await renderLibrary(FREE_SAMPLE_BEATS);
      await app.pressButton('Play Night Bus');
      expect(app.engine.transport.store.getState().status).toBe('playing');

      await app.pressButton(name);
      expect(app.engine.transport.store.getState().status).toBe('stopped');
    },
  );

  it('says that a beat has no notes', async () => {
    const app = await renderLibrary([createTestBeat()]);
    await app.pressButton('Play Test beat');

    expect(screen.getByText('This beat has no notes yet')).toBeTruthy();
  });
});

it('plays music two taps after the first launch', async () => {
  const app = await renderLibrary([]);
  await app.pressButton('Start from a groove');
  fireEvent.press(screen.getByRole('radio', { name: /^House/ }));
  await act(app.waitUntilIdle);
  act(() => app.advanceTo(100));

  expect(app.listStartTimesMs(/kick/)[0]).toBe(0);
});

it('plays a song after three more taps', async () => {
  const app = await renderLibrary([]);
  await app.pressButton('Start from a groove');
  fireEvent.press(screen.getByRole('radio', { name: /^House/ }));
  await app.pressButton('Use House');
  await act(() => jest.advanceTimersByTimeAsync(500));
  fireEvent.press(screen.getByRole('tab', { name: 'Song' }));
  await app.pressButton('Make a song');
  act(() => app.clock.advance(2500));

  expect(app.engine.transport.store.getState()).toMatchObject({
    status: 'playing',
    partIndex: 0,
  });
});
