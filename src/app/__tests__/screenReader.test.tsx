import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { renderLibrary } from '../../features/library/__tests__/renderLibrary';

jest.useFakeTimers();

const TRANSITION_MS = 500;
/** Without a screen reader, a screen this short has no step buttons. */
const SMALL_WINDOW = { width: 360, height: 640, scale: 2, fontScale: 1 };

type App = Awaited<ReturnType<typeof renderLibrary>>;

function sendAction(role: string, name: string | RegExp, actionName: string) {
  const element = screen.getByRole(role, { name });
  // The phone offers only the actions that the element declares.
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** A screen reader's double tap. It waits for the transition that follows. */
async function activate(app: App, role: string, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  fireEvent(element, 'accessibilityTap');
  await act(async () => {
    do {
      await app.waitUntilIdle();
    } while (app.exporter.store.getState().job.state === 'rendering');
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);
  });
}

async function addSteps(app: App) {
  await activate(app, 'tab', 'Sequencer');
  // The row labels mount once the grid is measured, which Jest does not do.
  fireEvent(screen.getByTestId('step-grid'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 200 } },
  });
  await activate(app, 'button', 'Kick, step 1, off');
  await activate(app, 'button', 'Snare');
  await activate(app, 'button', 'Snare, step 5, off');
  await activate(app, 'button', 'Add row');
  await activate(app, 'button', /^Bass,/);
  sendAction('button', 'Bass, step 9, off', 'longpress');
  await activate(app, 'checkbox', 'E flat 2');
  await activate(app, 'button', 'Done');
  await activate(app, 'button', 'Lengthen note');
}

async function mixTracks(app: App) {
  await activate(app, 'tab', 'Mixer');
  sendAction('adjustable', 'Drums volume', 'decrement');
  await activate(app, 'switch', 'Mute Bass');
}

async function saveBeat(app: App, name: string) {
  await activate(app, 'button', 'Save');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await activate(app, 'button', 'Save');
}

async function exportStems(app: App) {
  await activate(app, 'button', 'Export');
  await activate(app, 'radio', 'Stems');
  await activate(app, 'button', 'Export');
}

it('lets a screen-reader user make, mix, save and export a beat', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  Dimensions.set({ window: SMALL_WINDOW });
  const app = await renderLibrary([], { isPro: true });

  await activate(app, 'button', 'New Beat');
  await addSteps(app);
  await mixTracks(app);
  await saveBeat(app, 'By Ear');
  await exportStems(app);

  const savedBeat = await app.library.readBeat(app.editor.getBeat().id);
  expect(savedBeat.tracks).toMatchObject([{ volume: 75 }, { muted: true }]);
  expect(savedBeat.sections[0].notes).toMatchObject({
    drums: [
      { tick: 0, voice: 'kick' },
      { tick: 960, voice: 'snare' },
    ],
    bass: [{ tick: 1920, midiNote: 39, durationTicks: 480 }],
  });
  expect(app.services.share.shares).toMatchObject([
    [{ name: 'By Ear - Drums.wav' }],
  ]);
  const announce = AccessibilityInfo.announceForAccessibility;
  expect(announce).toHaveBeenCalledWith('Beat saved');
  expect(announce).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Ready to share/),
  );
});
