import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ToastProvider, useToast } from '../Toast';
import { ToastOutlet } from '../ToastOutlet';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>
        <ToastProvider>
          {children}
          <ToastOutlet />
        </ToastProvider>
      </NavigationContainer>
    </SafeAreaInsetsContext>
  );
}

function renderToast() {
  return renderHook(useToast, { wrapper: Providers }).result.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces a message once', () => {
  const toast = renderToast();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();
  act(() => toast.show('Beat saved'));
  expect(announce.mock.calls).toEqual([['Beat saved']]);
});

it('hides a message after 3.5 s', () => {
  const toast = renderToast();
  act(() => toast.show('Beat saved'));
  expect(screen.getByText('Beat saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3500));

  expect(screen.queryByText('Beat saved')).not.toBeOnTheScreen();
});

it('runs its action and hides', () => {
  const toast = renderToast();
  const onPress = jest.fn();
  act(() => toast.show('Row cleared', { action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Row cleared')).not.toBeOnTheScreen();
});
