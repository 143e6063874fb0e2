import { screen } from '@testing-library/react-native';

import {
  openNewBeat,
  pressButton,
  pressControl,
} from '../../app/__tests__/renderApp';
import * as backSwipeGuard from '../useBackSwipeGuard';

jest.useFakeTimers();

// Gesture Handler has no touch events in Jest, so tests report the cancel themselves.
const guardSpy = jest.spyOn(backSwipeGuard, 'useBackSwipeGuard');

async function cancelPadTouch(elapsedMs = 0) {
  await openNewBeat();
  guardSpy.mock.results.at(-1).value(Date.now() - elapsedMs);
}

it('stays in the editor when Back follows a canceled pad touch', async () => {
  await cancelPadTouch();
  pressButton('Back');
  expect(screen.queryByTestId('drum-pads')).not.toBeNull();
});

it('leaves the editor on a second Back', async () => {
  await cancelPadTouch();
  pressButton('Back');
  pressButton('Back');
  expect(screen.queryByTestId('drum-pads')).toBeNull();
});

it('leaves the editor on a Back 1.5 s after the cancel', async () => {
  await cancelPadTouch(1500);
  pressButton('Back');
  expect(screen.queryByTestId('drum-pads')).toBeNull();
});

it('switches tabs after a canceled pad touch', async () => {
  await cancelPadTouch();
  pressControl('tab', 'Keys');
  expect(screen.queryByTestId('keyboard')).not.toBeNull();
});
