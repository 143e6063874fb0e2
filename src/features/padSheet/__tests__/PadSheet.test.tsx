import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  concatFrames,
  createSine,
  encodeWav,
} from '../../../../dev/testing/testAudioFiles';
import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { getPadSound } from '../../../core/beat';
import { setPadSound } from '../../../core/edits/padSounds';

/** Three hits, 0.2 s apart. */
const LOOP = encodeWav([
  concatFrames(
    ...[1, 2, 3].flatMap(() => [
      createSine(1000, 2205),
      new Float32Array(6615),
    ]),
  ),
]);

// The navigator starts timers that would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openKickSheet(options?: Parameters<typeof openEditorTab>[1]) {
  const app = await openEditorTab('Pads', options);
  pressButton('Edit a pad');
  fireEvent.press(screen.getByTestId('edit-pad-kick'));
  await act(app.waitUntilIdle);
  return {
    ...app,
    getSound: () => getPadSound(app.editor.getBeat(), 'kick'),
    async press(name: string) {
      pressButton(name);
      await act(app.waitUntilIdle);
    },
  };
}

async function importLoop(options?: Parameters<typeof openKickSheet>[0]) {
  const app = await openKickSheet(options);
  app.services.documentPicker.selectDocument('Loop.wav', LOOP);
  await app.press('Import a sound');
  return app;
}

async function startRecording() {
  const app = await openKickSheet();
  await app.press('Record a sound');
  act(() =>
    app.services.microphone.listener?.onAudio([createSine(400, 8820)], 44100),
  );
  return app;
}

it('trims for a screen reader, and plays the result', async () => {
  const app = await importLoop();
  performAction('Trim start', 'increment');
  await act(app.waitUntilIdle);

  expect(app.getSound()).toMatchObject({ label: 'Loop', startFrame: 530 });
  expect(app.listVoices()).toHaveLength(1);
});

it('reverses a sample', async () => {
  const app = await importLoop();
  pressControl('checkbox', 'Reverse');
  await act(app.waitUntilIdle);

  expect(app.getSound()).toMatchObject({ reversed: true });
});

it('chops to as many pads as there are hits, as one undo entry', async () => {
  const app = await importLoop();
  const beat = app.editor.getBeat();
  await app.press('Chop to pads');
  expect(screen.getByText(/^Found 3 hits/)).toBeOnTheScreen();
  await app.press('Put on 3 pads');
  expect(getPadSound(app.editor.getBeat(), 'tomHigh')).toMatchObject({
    label: 'Loop 3',
    endFrame: 26460,
  });

  await act(async () => app.editor.undo());
  expect(app.editor.getBeat()).toEqual(beat);
});

it.each([
  [['tomMid', 'crash'], 'Tom mid'],
  [['tomLow', 'tomMid', 'tomHigh'], '3 of them'],
])(
  'says before a chop which of the notes on %s will play slices',
  async (voices, expectedPads) => {
    const beat = createTestBeat(voices.map(voice => ({ index: 0, voice })));
    const app = await importLoop({ beat });
    await app.press('Chop to pads');
    expect(screen.getByText(/^Found 3 hits/)).toHaveTextContent(
      `Your notes on ${expectedPads} will play slices.`,
      { exact: false },
    );
  },
);

it('keeps a typed name when the view is left', async () => {
  const app = await importLoop();
  await app.press('Rename');
  fireEvent.changeText(screen.getByLabelText('Sound name'), ' Break ');
  fireEvent.press(
    screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
  );
  await act(app.waitUntilIdle);

  expect(screen.getByRole('heading', { name: 'Break' })).toBeOnTheScreen();
});

it('keeps the first 40 characters of a longer pasted name', async () => {
  const app = await importLoop();
  await app.press('Rename');
  fireEvent.changeText(screen.getByLabelText('Sound name'), 'a'.repeat(41));
  await act(app.waitUntilIdle);

  expect(app.getSound()).toMatchObject({ label: 'a'.repeat(40) });
});

it("offers to undo the return to the kit's sound", async () => {
  const app = await importLoop();
  await app.press('Use the kit’s sound');
  expect(app.getSound().kind).toBe('kit');
  fireEvent.press(
    screen.getAllByText('Undo', { includeHiddenElements: true }).at(-1)!,
  );
  await act(app.waitUntilIdle);

  expect(app.getSound()).toMatchObject({ label: 'Loop' });
});

it('keeps a recording when the backdrop is tapped', async () => {
  const app = await startRecording();
  expect(screen.getByText('0:00.2')).toBeOnTheScreen();
  fireEvent.press(
    screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }),
  );
  await act(app.waitUntilIdle);

  expect(screen.getByRole('heading', { name: 'Take 1' })).toBeOnTheScreen();
});

it('discards a recording on Cancel', async () => {
  const app = await startRecording();
  await app.press('Cancel');

  expect(screen.getByRole('heading', { name: 'Kick' })).toBeOnTheScreen();
  expect(app.services.microphone.listener).toBeUndefined();
});

it('leads to Settings after a refused permission', async () => {
  const app = await openKickSheet();
  app.services.microphone.isPermitted = false;
  await app.press('Record a sound');
  await app.press('Open Settings');

  expect(app.services.microphone.settingsOpenCount).toBe(1);
});

it('borrows a sound from another kit and plays that sound', async () => {
  const app = await openKickSheet();
  await app.press('Pick from a kit');
  fireEvent.press(screen.getByTestId('source-kit-trap'));
  fireEvent.press(screen.getByTestId('kit-sound-clap'));
  await act(app.waitUntilIdle);

  expect(app.getSound()).toEqual({ kind: 'kit', kitId: 'trap', voice: 'clap' });
  expect(app.listVoices()).toMatchObject([
    { sampleFile: expect.stringMatching(/^trap\/clap/) },
  ]);
});

it("opens the Paywall for a locked kit's sound", async () => {
  const app = await openKickSheet({ isPro: false });
  await app.press('Pick from a kit');
  fireEvent.press(screen.getByTestId('source-kit-trap'));
  fireEvent.press(screen.getByTestId('kit-sound-clap'));
  await act(app.waitUntilIdle);

  expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
  expect(app.getSound()).toMatchObject({ kitId: 'core' });
});

it('asks for Pro before the microphone when the drums are locked', async () => {
  const app = await openKickSheet({
    isPro: false,
    beat: createTestBeat([], { kitId: 'trap' }),
  });
  await app.press('Record a sound');

  expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
  expect(app.services.microphone.permissionRequestCount).toBe(0);
});

it('names a missing sample on its pad and in its sheet', async () => {
  const sound = {
    kind: 'sample',
    sampleId: '0'.repeat(64),
    label: 'Vox',
  } as const;
  await openKickSheet({ beat: setPadSound(createTestBeat(), 'kick', sound) });

  expect(
    screen.getByLabelText('Vox, sound missing', {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
  expect(screen.getByText('Not on this phone')).toBeOnTheScreen();
});
