import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FREE_SAMPLE_BEATS, LAPSED_PRO_BEAT } from '../../../dev/sampleBeats';
import { createSine } from '../../../dev/testing/testAudioFiles';
import { encodeEntry } from '../../../dev/testing/testBeatFiles';
import { getPadSound } from '../../core/beat';
import { setBpm } from '../../core/edits/beatEdits';
import { renderLibrary } from '../../features/library/__tests__/renderLibrary';

jest.useFakeTimers();

const TRANSITION_MS = 500;

type App = Awaited<ReturnType<typeof renderLibrary>>;
type BackListener = () => boolean | null | undefined;
/** A role, a name and, unless it is a press, the accessibility action to send. */
type Interaction = [role: string, name: string | RegExp, actionName?: string];

let backListeners: BackListener[] = [];

// Jest resolves the iOS BackHandler, which drops its listeners.
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return {
      remove() {
        backListeners = backListeners.filter(other => other !== listener);
      },
    };
  });

function finishTransitions(app: App): Promise<void> {
  return act(async () => {
    await app.waitUntilIdle();
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);
  });
}

/** Android exits the app when no listener handles the press. */
async function pressBack(app: App): Promise<'handled' | 'exited'> {
  let isHandled = false;
  act(() => {
    isHandled = backListeners.some(listener => listener());
  });
  await finishTransitions(app);
  return isHandled ? 'handled' : 'exited';
}

async function interact(app: App, interactions: Interaction[]): Promise<void> {
  for (const [role, name, actionName] of interactions) {
    const element = screen.getByRole(role, { name });
    if (actionName === undefined) {
      fireEvent.press(element);
    } else {
      fireEvent(element, 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    }
    await finishTransitions(app);
  }
}

async function openRoute(interactions: Interaction[]): Promise<App> {
  const app = await renderLibrary(FREE_SAMPLE_BEATS, { isPro: true });
  await interact(app, interactions);
  return app;
}

const BEAT_ACTIONS: Interaction = ['button', 'Actions for Night Bus'];
const SETTINGS: Interaction = ['button', 'Settings'];
const EDITOR: Interaction = ['button', /^Night Bus,/];
const SEQUENCER: Interaction = ['tab', 'Sequencer'];
const SONG_EDITOR: Interaction = ['button', /^Kitchen Disco,/];
const SECTION: Interaction = ['button', 'Section A'];
const PAYWALL: Interaction = ['button', 'Pro'];

describe('Android Back', () => {
  it('exits the app from the Library', async () => {
    expect(await pressBack(await openRoute([]))).toBe('exited');
  });

  // prettier-ignore
  it.each<[string, Interaction[], string | RegExp, string]>([
    // The route, the way to it, a text on it, and a text on the route below it.
    ['BeatActions', [BEAT_ACTIONS], 'Duplicate', 'Beats'],
    ['RenameBeat', [BEAT_ACTIONS, ['button', 'Rename']], 'Name this beat', 'Beats'],
    ['DeleteBeat', [BEAT_ACTIONS, ['button', 'Delete']], /^Delete this beat/, 'Beats'],
    ['SendBeat', [BEAT_ACTIONS, ['button', 'Send beat']], 'Ready', 'Beats'],
    ['Backup', [SETTINGS, ['button', /^Back up all/]], 'Tactus backup', 'Haptics'],
    ['Export in the Library', [BEAT_ACTIONS, ['button', 'Export']], 'Stems', 'Beats'],
    ['Settings', [SETTINGS], 'Haptics', 'Beats'],
    ['LatencyCalibration', [SETTINGS, ['button', 'Calibrate latency']], 'Latency', 'Haptics'],
    ['Legal in Settings', [SETTINGS, ['button', 'Privacy']], 'Exports', 'Haptics'],
    ['Paywall', [PAYWALL], 'Tactus Pro', 'New Beat'],
    ['Legal on the Paywall', [PAYWALL, ['button', 'Terms']], 'Your music', 'Tactus Pro'],
    ['Save', [EDITOR, ['button', 'Save']], 'Name this beat', 'Pads'],
    ['Export in the editor', [EDITOR, ['button', 'Export']], 'Stems', 'Pads'],
    ['Tempo', [EDITOR, ['adjustable', 'Tempo', 'activate']], 'Set the tempo', 'Pads'],
    ['Section', [EDITOR, SECTION], 'Duplicate with a fill', 'Pads'],
    ['DeleteSection', [SONG_EDITOR, SECTION, ['button', 'Delete section']], 'Delete A?', 'Pads'],
    ['Grooves for a section', [EDITOR, SECTION, ['button', 'Replace with a groove']], 'House', 'Pads'],
    ['Part', [SONG_EDITOR, ['tab', 'Song'], ['button', /, part 2,/]], 'Play from here', 'Loop song'],
    ['Pad', [EDITOR, ['button', 'Edit a pad'], ['button', 'Edit Kick']], 'Kits', 'Pads'],
    ['Preset', [EDITOR, ['tab', 'Keys'], ['button', /^Bass sound/]], 'Upright', 'Pads'],
    ['ScaleLock', [EDITOR, ['tab', 'Keys'], ['button', /^Scale lock/]], 'All notes', 'Pads'],
    ['Channel', [EDITOR, ['tab', 'Mixer'], ['button', 'Drums effects']], 'Tone', 'Master'],
    ['MasterChannel', [EDITOR, ['tab', 'Mixer'], ['button', 'Master effects']], 'Vinyl', 'Master'],
    ['DrumMixer', [EDITOR, ['tab', 'Mixer'], ['button', 'Drums effects'], ['button', 'Mix each drum']], 'Tune', 'Master'],
    ['AddRow', [EDITOR, SEQUENCER, ['button', 'Add row']], 'Add a row', 'Humanize'],
    ['ShortenSection', [EDITOR, SEQUENCER, ['button', 'Decrease length']], 'Drop bar 2?', 'Humanize'],
    ['RowTools', [EDITOR, SEQUENCER, ['button', 'Row tools']], 'Shift', 'Humanize'],
    ['StepEditor', [EDITOR, SEQUENCER, ['button', /^Kick, step 1,/, 'longpress']], 'Chance', 'Humanize'],
    ['NoteEditor', [EDITOR, SEQUENCER, ['button', 'Add row'], ['button', /^Synth,/], ['button', /^Synth, step 1,/, 'longpress']], 'No note', 'Humanize'],
    ['Grooves', [['button', 'New Beat'], SEQUENCER, ['button', 'Starter grooves']], 'House', 'Humanize'],
  ])('closes %s', async (_, interactions, routeText, previousRouteText) => {
    const app = await openRoute(interactions);
    expect(screen.getByText(routeText)).toBeOnTheScreen();

    expect(await pressBack(app)).toBe('handled');

    expect(screen.queryByText(routeText, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText(previousRouteText)).toBeOnTheScreen();
  });

  it.each(['Pads', 'Keys', 'Sequencer', 'Mixer', 'Song'])(
    'leaves the editor from %s and keeps the draft',
    async tabName => {
      const app = await openRoute([EDITOR, SEQUENCER, ['tab', tabName]]);
      act(() => void app.editor.apply(beat => setBpm(beat, 97)));

      await pressBack(app);

      expect(screen.getByText('Continue Night Bus')).toBeOnTheScreen();
      expect(await app.storage.getItem('draft')).toContain('"bpm":97');
    },
  );

  it('stops playback when it leaves the editor', async () => {
    const app = await openRoute([EDITOR, ['button', 'Play']]);
    await pressBack(app);
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });

  it('closes UnsavedChanges and keeps the draft', async () => {
    const app = await openRoute([]);
    await app.createDraft();
    await interact(app, [['button', 'New Beat']]);
    expect(screen.getByText('Discard')).toBeOnTheScreen();

    await pressBack(app);

    expect(screen.getByTestId('draft-card')).toBeOnTheScreen();
  });

  it('closes DiscardDraft and keeps the draft', async () => {
    const app = await openRoute([]);
    await app.createDraft();
    await interact(app, [['button', /^Discard changes/]]);
    expect(screen.getByText('Discard this beat?')).toBeOnTheScreen();

    await pressBack(app);

    expect(screen.getByTestId('draft-card')).toBeOnTheScreen();
  });

  it('closes Import and adds no beat', async () => {
    const app = await openRoute([]);
    app.services.documentPicker.selectDocument(
      'Cold Open.tactus',
      encodeEntry(LAPSED_PRO_BEAT),
    );
    await interact(app, [['button', 'Import beats']]);
    await finishTransitions(app);
    expect(screen.getByText('Import 1 beat')).toBeOnTheScreen();

    await pressBack(app);

    expect(screen.getByText('New Beat')).toBeOnTheScreen();
    expect(app.listNames()).toHaveLength(3);
  });

  it('opens Capture for an unrecorded performance, and closes it without loss', async () => {
    const app = await openRoute([EDITOR, ['button', 'Play']]);
    act(() => {
      app.advanceTo(500);
      app.recorder.hitPad('clap', 90, app.clock.getTimeMs());
      app.advanceTo(1000);
      app.recorder.hitPad('rim', 90, app.clock.getTimeMs());
    });
    await pressBack(app);
    expect(screen.getByText('Keep it')).toBeOnTheScreen();

    await pressBack(app);

    expect(screen.getByText('Pads')).toBeOnTheScreen();
    expect(app.recorder.store.getState().capturedTracks).toEqual(['drums']);
  });

  it("keeps the microphone's recording on the pad", async () => {
    const app = await openRoute([
      EDITOR,
      ['button', 'Edit a pad'],
      ['button', 'Edit Kick'],
      ['button', 'Record a sound'],
    ]);
    const { microphone } = app.services;
    act(() => microphone.listener?.onAudio([createSine(400, 8820)], 44100));

    await pressBack(app);

    expect(microphone.listener).toBeUndefined();
    expect(getPadSound(app.editor.getBeat(), 'kick')).toMatchObject({
      label: 'Take 1',
    });
  });

  it('closes the Paywall over the Save sheet and keeps the typed name', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await interact(app, [
      ['button', 'New Beat'],
      ['button', 'Save'],
    ]);
    fireEvent.changeText(screen.getByDisplayValue('Beat 1'), 'Fourth');
    await interact(app, [['button', 'Save']]);
    expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();

    await pressBack(app);

    expect(screen.getByDisplayValue('Fourth')).toBeOnTheScreen();
  });

  it('cancels a running export', async () => {
    const app = await openRoute([EDITOR, ['button', 'Export']]);
    fireEvent.press(screen.getByRole('button', { name: 'Export' }));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressBack(app);

    expect(app.exporter.store.getState().job.state).toBe('idle');
    expect(app.services.share.shares).toEqual([]);
    expect(app.services.fileSystem.listFiles()).toEqual([]);
  });
});
