import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '../AppRoot';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on fakes, at the Library. Returns what `openTestEditor` returns. */
export async function renderApp(
  options?: Parameters<typeof openTestEditor>[0],
) {
  const app = await openTestEditor(options);
  render(
    // Jest measures no insets, so the app's provider inherits these.
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppRoot application={app.application} />
    </SafeAreaProvider>,
  );
  await act(app.waitUntilIdle);
  return app;
}

export function pressControl(role: string, name: string | RegExp): void {
  fireEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp): void {
  pressControl('button', name);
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

/** Renders the whole app and opens a new beat in the editor. */
export async function openNewBeat(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  // The test editor's beat would otherwise count as a draft.
  act(() => app.library.startNewBeat());
  pressButton('New Beat');
  await act(app.waitUntilIdle);
  return app;
}

/** Renders the app and opens `beat` at an editor tab. */
export async function openEditorTab(
  tabName: 'Pads' | 'Keys' | 'Sequencer' | 'Mixer' | 'Song',
  { beat = createTestBeat(), isPro = true } = {},
) {
  const app = await openNewBeat({ isPro });
  act(() => app.editor.load(beat));
  pressControl('tab', tabName);
  await act(app.waitUntilIdle);
  return app;
}
