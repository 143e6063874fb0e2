import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestBeat } from '../../../../dev/testing/testBeats';
import { openNewBeat } from '../../../app/__tests__/renderApp';

export function pressControl(role: string, name: string | RegExp): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Sends what a screen reader sends for a double tap, a hold or a swipe. */
export function performAction(
  name: string,
  actionName: 'activate' | 'longpress' | 'increment' | 'decrement',
): void {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Renders the app and opens `beat` at an editor tab. */
export async function openEditorTab(
  tabName: 'Keys' | 'Sequencer' | 'Mixer',
  { beat = createTestBeat(), isPro = true } = {},
) {
  const app = await openNewBeat({ isPro });
  act(() => app.editor.load(beat));
  pressControl('tab', tabName);
  await act(app.waitUntilIdle);
  return app;
}
