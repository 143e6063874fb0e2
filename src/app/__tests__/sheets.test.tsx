import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { setBpm } from '../../core/edits/beatEdits';
import { openNewBeat, performAction, pressButton } from './renderApp';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));

it('closes only the keyboard on a backdrop tap, and keeps the typed text', async () => {
  await openNewBeat();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  pressButton('Save');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Night Bus');

  fireEvent.press(
    screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
  );
  await finishAnimations();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(screen.getByDisplayValue('Night Bus')).toBeOnTheScreen();
});

it('withholds the Undo of a discard while a sheet edits the next beat', async () => {
  const app = await openNewBeat();
  act(() => void app.editor.apply(beat => setBpm(beat, 93)));
  pressButton('Back');
  pressButton('New Beat');
  pressButton('Discard');
  await act(app.waitUntilIdle);

  performAction('Tempo', 'activate');
  expect(screen.queryByText(/discarded$/)).toBeNull();

  pressButton('Close');
  await finishAnimations();
  expect(screen.getByText(/discarded$/)).toBeOnTheScreen();
});
