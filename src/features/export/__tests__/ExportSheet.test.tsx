import { act, fireEvent, screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { FREE_SAMPLE_BEATS } from '../../../../dev/sampleBeats';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../../../dev/testing/testBeats';
import { openNewBeat } from '../../../app/__tests__/renderApp';
import { renderLibrary } from '../../library/__tests__/renderLibrary';

// Sheets and toasts update on timers, which must not fire between assertions.
jest.useFakeTimers();

const BEAT = createTestBeat([
  { index: 0, voice: 'kick' },
  { index: 4, voice: '36' },
]);

const SONG = addTestSong(
  addTestSection(BEAT, 'B', [{ voice: 'snare' }], 2),
  'ABA',
);

type App = Awaited<ReturnType<typeof openNewBeat>>;

function pressControl(name: string, role = 'button'): void {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
}

async function openSheet(beat = BEAT, isPro = true) {
  const app = await openNewBeat({ isPro });
  await act(async () => app.editor.load(beat));
  pressControl('Export');
  await act(app.waitUntilIdle);
  return app;
}

async function waitUntilJobEnds({ exporter, waitUntilIdle }: App) {
  await act(async () => {
    do {
      await waitUntilIdle();
    } while (exporter.store.getState().job.state === 'rendering');
  });
}

async function runExport(app: App, buttonName = 'Export') {
  pressControl(buttonName);
  await waitUntilJobEnds(app);
}

const listSharedNames = (app: App) =>
  app.services.share.shares.map(files => files.map(file => file.name));

describe('the Export sheet', () => {
  it('stops playback when the export starts', async () => {
    const app = await openSheet();
    act(() => app.engine.play());
    await runExport(app);
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });

  it('names the file and its length for the chosen format and loops', async () => {
    await openSheet();
    expect(screen.getByText('Test beat.wav')).toBeTruthy();
    expect(screen.getByText('2.0 s · 0.4 MB')).toBeTruthy();

    pressControl('Stems', 'radio');
    expect(screen.getByText('Test beat - Drums.wav and 1 more')).toBeTruthy();

    pressControl('MIDI', 'radio');
    pressControl('4 loops', 'radio');
    expect(screen.getByText('Test beat.mid')).toBeTruthy();
    expect(screen.getByText('8.0 s · General MIDI')).toBeTruthy();
  });

  it('offers a song as Loud, and the selected section as mixed', async () => {
    await openSheet(SONG);
    expect(screen.getByRole('radio', { name: 'Loud' })).toBeChecked();
    pressControl('M4A', 'radio');
    expect(screen.getByText('Test beat.m4a')).toBeTruthy();
    expect(screen.getByText('0:08 · 0.3 MB')).toBeTruthy();

    pressControl('Section A', 'radio');
    expect(screen.getByRole('radio', { name: 'As mixed' })).toBeChecked();
    expect(screen.getByText('2.0 s · 0.1 MB')).toBeTruthy();
  });

  it('shares a file for each drum', async () => {
    const app = await openSheet(SONG);
    pressControl('Stems', 'radio');
    pressControl('A file for each drum', 'radio');
    await runExport(app);
    expect(listSharedNames(app)).toEqual([
      ['Test beat - Kick.wav', 'Test beat - Snare.wav', 'Test beat - Bass.wav'],
    ]);
  });

  it('keeps the screen awake when playback stops during the render', async () => {
    const app = await openSheet();
    await act(async () => {
      app.engine.play();
      await app.waitUntilIdle();
    });
    pressControl('Export');
    act(() => app.engine.stop());
    expect(app.services.keepAwake.isEnabled).toBe(true);
    await waitUntilJobEnds(app);
    expect(app.services.keepAwake.isEnabled).toBe(false);
  });

  it('says that the background stopped the render', async () => {
    const app = await openSheet();
    pressControl('Export');
    act(() => app.services.lifecycle.emit('background'));
    await waitUntilJobEnds(app);
    expect(screen.getByText('Export stopped')).toBeTruthy();
  });

  it('shares the unsaved beat, and shares it again on request', async () => {
    const app = await openSheet();
    await runExport(app);
    await runExport(app, 'Share again');
    expect(listSharedNames(app)).toEqual([
      ['Test beat.wav'],
      ['Test beat.wav'],
    ]);
  });

  it('shows progress with the options disabled, until Cancel', async () => {
    const app = await openSheet();
    pressControl('Export');
    expect(screen.getByRole('progressbar', { name: 'Rendering' })).toBeTruthy();
    expect(screen.getByRole('radio', { name: 'MIDI' })).toBeDisabled();

    await runExport(app, 'Cancel');
    expect(screen.getByText('Export cancelled')).toBeTruthy();
    expect(listSharedNames(app)).toEqual([]);
  });

  it('cancels the render as soon as it starts to close, and says so', async () => {
    const app = await openSheet();
    pressControl('Export');
    await runExport(app, 'Close');
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Format')).toBeNull();
    expect(screen.getByText('Export cancelled')).toBeTruthy();
    expect(listSharedNames(app)).toEqual([]);
    expect(app.services.fileSystem.listFiles()).toEqual([]);
  });

  it('says "Not enough space", and succeeds on Try again', async () => {
    const app = await openSheet();
    app.services.fileSystem.setCapacity(0);
    await runExport(app);
    expect(screen.getByText('Not enough space')).toBeTruthy();

    app.services.fileSystem.setCapacity(1e8);
    await runExport(app, 'Try again');
    expect(listSharedNames(app)).toEqual([['Test beat.wav']]);
  });

  it('disables its button with "Add some notes first" for an empty beat', async () => {
    await openSheet(createTestBeat(), false);
    expect(
      screen.getByRole('button', { name: 'Add some notes first' }),
    ).toBeDisabled();
  });

  it('says when everything is muted', async () => {
    await openSheet({ ...BEAT, masterVolume: 0 });
    expect(screen.getByText('Everything is muted')).toBeTruthy();
    expect(
      screen.getByRole('button', { name: 'Unmute a track first' }),
    ).toBeDisabled();
  });

  it('opens the Paywall instead of exporting when Pro ends while it is open', async () => {
    const app = await openSheet();
    await act(async () => {
      app.services.billing.refundPurchases();
      await app.waitUntilIdle();
    });
    await runExport(app, 'Export with Pro');
    expect(screen.getByText('Tactus Pro')).toBeTruthy();
    expect(listSharedNames(app)).toEqual([]);
  });
});

describe('Send beat in the editor', () => {
  it.each([
    ['a free user', false],
    ['Pro', true],
  ])('shares the unsaved beat for %s', async (_, isPro) => {
    const app = await openSheet(SONG, isPro);
    pressControl('Send beat');
    await act(app.waitUntilIdle);

    expect(listSharedNames(app)).toEqual([['Test beat.tactus']]);
    const entries = unzipSync(app.services.share.shares[0][0].bytes);
    expect(JSON.parse(strFromU8(entries['beats/test-beat.json']))).toEqual(
      SONG,
    );
  });

  it('leaves audio export to Pro', async () => {
    const app = await openSheet(BEAT, false);
    await runExport(app, 'Export with Pro');

    expect(screen.getByText('Tactus Pro')).toBeTruthy();
    expect(listSharedNames(app)).toEqual([]);
  });
});

describe('the Export sheet in the Library', () => {
  async function openActions() {
    const app = await renderLibrary(FREE_SAMPLE_BEATS, { isPro: true });
    await app.pressButton('Actions for Stairwell');
    return app;
  }

  it('exports the saved beat', async () => {
    const app = await openActions();
    await app.pressButton('Export');
    await runExport(app);
    expect(listSharedNames(app)).toEqual([['Stairwell.wav']]);
  });

  it('exports the unsaved changes of a beat, or its saved version on request', async () => {
    const app = await openActions();
    await act(async () => {
      await app.library.openBeat('stairwell');
      app.editor.apply(beat => ({ ...beat, bpm: 240 }));
    });
    await app.pressButton('Export');
    await runExport(app);
    pressControl('As saved', 'radio');
    await runExport(app);
    const [edited, saved] = app.services.share.shares.map(
      ([file]) => file.bytes.length,
    );
    expect(edited).toBeLessThan(saved);
  });

  it('says when the beat cannot be opened', async () => {
    const app = await openActions();
    await app.storage.setItem('beat/stairwell', '{');
    await app.pressButton('Export');
    expect(screen.getByText('Can’t open this beat')).toBeTruthy();
  });

  it('reads the beat again after a failed read', async () => {
    const app = await openActions();
    app.storage.injectFaults(() => 'fail');
    await app.pressButton('Export');
    app.storage.clearFaults();
    await app.pressButton('Try again');
    expect(screen.getByText('Stairwell.wav')).toBeTruthy();
  });
});
