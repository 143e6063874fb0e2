import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import {
  concatFrames,
  createSine,
  encodeWav,
} from '../../../dev/testing/testAudioFiles';
import { encodeEntry } from '../../../dev/testing/testBeatFiles';
import {
  addTestSection,
  createTestBeat,
  listTestSteps,
} from '../../../dev/testing/testBeats';
import { findTrack, getPadSound, getPresetId } from '../../core/beat';
import {
  listHitIndexes,
  sendLayout,
} from '../../features/sequencer/__tests__/sequencerDriver';
import { renderLibrary } from '../../features/library/__tests__/renderLibrary';

jest.useFakeTimers();

const TRANSITION_MS = 500;
/** Without a screen reader, a screen this short has no step buttons. */
const SMALL_WINDOW = { width: 360, height: 640, scale: 2, fontScale: 1 };

const CONTROL_ROLE = /^(adjustable|button|checkbox|radio|slider|switch|tab)$/;
const BEAT = createTestBeat([
  { index: 0, voice: 'kick' },
  { index: 8, voice: 36 },
]);

type App = Awaited<ReturnType<typeof renderLibrary>>;

function sendAction(role: string, name: string | RegExp, actionName: string) {
  const element = screen.getByRole(role, { name });
  // The phone offers only the actions that the element declares.
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** The test ids, or else the roles, of the controls that have nothing to read out. */
function listUnnamedControls(): string[] {
  return screen
    .getAllByRole(CONTROL_ROLE)
    .filter(control => !control.props['aria-label'])
    .filter(control => within(control).queryAllByText(/\S/).length === 0)
    .map(({ props }) => props.testID ?? props.role ?? props.accessibilityRole);
}

/** A screen reader's double tap. It waits for the next screen, whose controls must have names. */
async function activate(app: App, role: string, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  fireEvent(element, 'accessibilityTap');
  await act(async () => {
    do {
      await app.waitUntilIdle();
    } while (app.exporter.store.getState().job.state === 'rendering');
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);
  });
  expect(listUnnamedControls()).toEqual([]);
}

async function openBeat(beat = BEAT): Promise<App> {
  const app = await renderLibrary([{ ...beat, name: 'By Ear' }], {
    isPro: true,
  });
  await activate(app, 'button', /^By Ear,/);
  return app;
}

async function openSequencer(app: App) {
  await activate(app, 'tab', 'Sequencer');
  // The row labels mount once the grid is measured, which Jest does not do.
  sendLayout('step-grid', { width: 360, height: 200 });
}

async function addSteps(app: App) {
  await openSequencer(app);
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

beforeAll(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  Dimensions.set({ window: SMALL_WINDOW });
});

it('lets a screen-reader user make, mix, save and export a beat', async () => {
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

describe('a screen-reader user', () => {
  it('adds a section and lengthens it', async () => {
    const app = await openBeat();
    await activate(app, 'button', 'Add section');
    await activate(app, 'button', 'Section B');
    await activate(app, 'radio', '2 bars');
    await activate(app, 'button', 'Done');

    expect(app.editor.getBeat().sections).toMatchObject([
      { id: 'A', bars: 1 },
      { id: 'B', bars: 2 },
    ]);
  });

  it('arranges a song and exports it', async () => {
    const app = await openBeat(
      addTestSection(BEAT, 'B', [{ index: 0, voice: 'clap' }]),
    );
    await activate(app, 'tab', 'Song');
    await activate(app, 'button', 'Arrange it myself');
    await activate(app, 'switch', 'Bass in part 1');
    await activate(app, 'button', /^Section B, part 2/);
    sendAction('adjustable', 'Repeats', 'increment');
    sendAction('adjustable', 'Position', 'decrement');
    await activate(app, 'button', 'Done');
    await activate(app, 'button', 'Export');
    expect(screen.getByRole('radio', { name: 'Song' })).toBeChecked();
    await activate(app, 'radio', 'MIDI');
    await activate(app, 'button', 'Export');

    expect(app.editor.getBeat().arrangement).toMatchObject([
      { sectionId: 'B', repeatCount: 2 },
      { sectionId: 'A', mutedTracks: ['bass'] },
    ]);
    expect(app.services.share.shares).toMatchObject([[{ name: 'By Ear.mid' }]]);
  });

  it('selects and moves a note in the piano roll', async () => {
    const app = await openBeat();
    await openSequencer(app);
    await activate(app, 'button', /^Bass(,|$)/);
    sendAction('adjustable', 'Selected note', 'increment');
    await activate(app, 'button', 'Move note up');
    await activate(app, 'button', 'Move note later');

    expect(listTestSteps(app.editor.getBeat(), 'bass')).toMatchObject([
      { index: 9, voice: '37' },
    ]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('C sharp 2'),
    );
  });

  it('fills and shifts a row', async () => {
    const app = await openBeat();
    await openSequencer(app);
    await activate(app, 'button', 'Row tools');
    await activate(app, 'radio', 'Every 4 steps');
    sendAction('adjustable', 'Shift', 'increment');
    await activate(app, 'button', 'Done');

    expect(listHitIndexes(app, 'kick')).toEqual([1, 5, 9, 13]);
  });

  it('plays a chord', async () => {
    const app = await openBeat();
    await activate(app, 'tab', 'Keys');
    await activate(app, 'radio', 'E-Piano');
    await activate(app, 'radio', 'Chords');
    sendLayout('chord-pads', { width: 320, height: 400 });
    await activate(app, 'radio', 'Triad');
    await activate(app, 'button', 'C minor: C, E flat, G');

    expect(app.listVoices(/^tine/)).toHaveLength(3);
  });

  it('repeats a pad for a quarter note with one double tap', async () => {
    const app = await openBeat();
    await activate(app, 'checkbox', 'Repeat');
    await activate(app, 'radio', 'Eighths');
    await activate(app, 'button', 'Snare');
    act(() => app.advanceTo(4000));

    expect(app.listStartTimesMs(/snare/)).toEqual([0, 250]);
  });

  it("sets a channel's effect and the master's", async () => {
    const app = await openBeat();
    await activate(app, 'tab', 'Mixer');
    await activate(app, 'button', 'Bass effects');
    sendAction('adjustable', 'Bass reverb', 'increment');
    await activate(app, 'button', 'Done');
    await activate(app, 'button', 'Master effects');
    sendAction('adjustable', 'Vinyl', 'increment');
    await activate(app, 'button', 'Done');

    expect(findTrack(app.editor.getBeat(), 'bass')).toMatchObject({
      reverb: 5,
    });
    expect(app.editor.getBeat()).toMatchObject({ vinyl: 5 });
  });

  it('selects a preset', async () => {
    const app = await openBeat();
    await activate(app, 'tab', 'Keys');
    await activate(app, 'button', 'Bass sound, Finger');
    await activate(app, 'radio', 'Upright');
    await activate(app, 'button', 'Done');

    expect(getPresetId(app.editor.getBeat(), 'bass')).toBe('upright');
  });

  it('imports a sound, trims it and chops it to pads', async () => {
    const app = await openBeat();
    const hit = concatFrames(createSine(1000, 2205), new Float32Array(6615));
    app.services.documentPicker.selectDocument(
      'Loop.wav',
      encodeWav([concatFrames(hit, hit)]),
    );
    await activate(app, 'button', 'Edit a pad');
    await activate(app, 'button', 'Edit Kick');
    await activate(app, 'button', 'Import a sound');
    sendAction('adjustable', 'Trim end', 'decrement');
    await activate(app, 'button', 'Chop to pads');
    await activate(app, 'button', 'Put on 2 pads');

    expect(getPadSound(app.editor.getBeat(), 'tomMid')).toMatchObject({
      label: 'Loop 2',
    });
  });

  it('imports a beat', async () => {
    const app = await renderLibrary([]);
    app.services.documentPicker.selectDocument(
      'Sent.tactus',
      encodeEntry({ ...BEAT, name: 'Sent' }),
    );
    await activate(app, 'button', 'Import beats');
    await act(app.waitUntilIdle);
    await activate(app, 'button', 'Import 1 beat');
    await act(app.waitUntilIdle);

    expect(app.listNames()).toEqual(['Sent']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Imported 1 beat',
    );
  });
});
