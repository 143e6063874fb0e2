import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestBeat } from '../../../../dev/testing/testBeats';
import { openNewBeat, pressButton } from '../../../app/__tests__/renderApp';

// The Library's list and the navigator start timers that would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('changes the kit for a Pro user', async () => {
  const app = await openNewBeat({ isPro: true });
  fireEvent.press(screen.getByRole('radio', { name: 'Trap' }));
  await act(app.waitUntilIdle);
  expect(screen.getByTestId('kit-trap')).toBeChecked();
});

it('opens the Paywall for a locked kit and keeps the current one', async () => {
  const app = await openNewBeat({ isPro: false });
  fireEvent.press(screen.getByRole('radio', { name: 'Trap, locked' }));
  await act(app.waitUntilIdle);
  expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
  expect(app.editor.getBeat().kitId).toBe('core');
});

it('shows the velocity hint until it is dismissed once', async () => {
  const app = await openNewBeat();
  // An empty beat offers the grooves in its place.
  const loadBeat = () => app.editor.load(createTestBeat([{ voice: 'kick' }]));
  act(loadBeat);
  pressButton('Got it');
  act(() => app.library.startNewBeat());
  act(loadBeat);
  await act(app.waitUntilIdle);
  expect(screen.getByTestId('pad-kick')).toBeOnTheScreen();
  expect(screen.queryByText(/Tap high on a pad/)).not.toBeOnTheScreen();
});
