import { act, screen } from '@testing-library/react-native';

import {
  FREE_SAMPLE_BEATS,
  PRO_SAMPLE_BEATS,
} from '../../../../dev/sampleBeats';
import {
  createArchive,
  encodeEntry,
  listArchiveEntries,
} from '../../../../dev/testing/testBeatFiles';
import { renderLibrary } from '../../library/__tests__/renderLibrary';

// The list and the toast update on timers, which must not fire between assertions.
jest.useFakeTimers();

type App = Awaited<ReturnType<typeof renderLibrary>>;

const [NIGHT_BUS, KITCHEN_DISCO, STAIRWELL] = FREE_SAMPLE_BEATS;
const BACKUP = createArchive(listArchiveEntries(PRO_SAMPLE_BEATS));

async function pickFile(app: App, bytes: Uint8Array): Promise<void> {
  app.services.documentPicker.selectDocument('Backup.zip', bytes);
  await app.pressButton('Import beats');
  await act(app.waitUntilIdle);
}

async function openFromOtherApp(app: App, bytes: Uint8Array): Promise<void> {
  const { uri } = app.services.documentPicker.addDocument('file', bytes);
  await act(async () => app.services.incomingFiles.emit(uri));
  await act(app.waitUntilIdle);
}

describe('Import', () => {
  it('shows what it will do, and then does it once on a double tap', async () => {
    const app = await renderLibrary(
      [{ ...NIGHT_BUS, bpm: 97 }, KITCHEN_DISCO, STAIRWELL],
      { isPro: true },
    );
    await pickFile(app, BACKUP);
    expect(screen.getByText('2 beats, skipped')).toBeTruthy();
    expect(screen.getByText('1 beat, added as a copy')).toBeTruthy();
    expect(app.listNames()).toHaveLength(3);

    await app.pressButton('Import 4 beats', 2);
    await act(() => jest.advanceTimersByTimeAsync(500));
    await act(app.waitUntilIdle);
    expect(app.listNames()).toHaveLength(7);
    expect(screen.getByText('Imported 4 beats')).toBeTruthy();
  });

  it('says how many beats need Pro, and includes them after a purchase', async () => {
    const app = await renderLibrary([]);
    await pickFile(app, BACKUP);
    expect(screen.getByRole('button', { name: 'Import 3 beats' })).toBeTruthy();

    await app.pressButton(/^3 beats, left out/);
    await app.pressButton('Buy');
    await act(app.waitUntilIdle);
    expect(screen.getByRole('button', { name: 'Import 6 beats' })).toBeTruthy();
  });

  it('offers the upgrade when no beat fits', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await pickFile(app, BACKUP);
    await app.pressButton('Upgrade to import');

    expect(screen.getByText('Tactus Pro')).toBeTruthy();
  });

  it('names a damaged beat and its fault', async () => {
    const app = await renderLibrary([]);
    await pickFile(app, encodeEntry({ ...NIGHT_BUS, bpm: 900 }));

    expect(screen.getByText('Night Bus')).toBeTruthy();
    expect(screen.getByText(/^bpm: .*240/)).toBeTruthy();
    expect(
      screen.getByRole('button', { name: 'Nothing to import' }),
    ).toBeDisabled();
  });

  it('says to update the app for a newer file', async () => {
    const app = await renderLibrary([]);
    await pickFile(
      app,
      createArchive({ 'manifest.json': { formatVersion: 2 } }),
    );

    expect(screen.getByText('Update Tactus')).toBeTruthy();
  });
});

describe('Open in Tactus', () => {
  it('imports above the editor and keeps the unsaved work', async () => {
    const app = await renderLibrary([]);
    await app.pressButton('New Beat');
    await app.createDraft();
    await openFromOtherApp(app, encodeEntry(NIGHT_BUS));
    await app.pressButton('Import 1 beat');
    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(app.listNames()).toEqual(['Night Bus']);
    expect(app.library.getDraft()?.bpm).toBe(97);
    expect(screen.getByRole('tab', { name: 'Pads' })).toBeTruthy();
  });

  it('opens a sheet for each of two files that arrive together', async () => {
    const app = await renderLibrary([]);
    const { documentPicker, incomingFiles } = app.services;
    await act(async () => {
      for (const beat of [NIGHT_BUS, STAIRWELL]) {
        const { uri } = documentPicker.addDocument('file', encodeEntry(beat));
        incomingFiles.emit(uri);
      }
    });
    await act(app.waitUntilIdle);

    expect(
      screen.getAllByText('Import 1 beat', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  it('offers the upgrade for a file that arrives while the Paywall is open', async () => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await app.pressButton(/upgrade for unlimited/);
    await openFromOtherApp(app, BACKUP);
    await app.pressButton('Upgrade to import');
    await app.pressButton('Buy');
    await act(app.waitUntilIdle);

    expect(screen.getByRole('button', { name: 'Import 3 beats' })).toBeTruthy();
  });

  it('waits until the library has loaded', async () => {
    const app = await renderLibrary([NIGHT_BUS], {
      prepareStorage: storage => storage.injectFaults(() => 'fail'),
    });
    await openFromOtherApp(app, encodeEntry(NIGHT_BUS));
    app.storage.clearFaults();
    await app.pressButton('Try again');
    await act(app.waitUntilIdle);

    expect(screen.getByText('1 beat, skipped')).toBeTruthy();
  });
});

it.each([
  [['Actions for Stairwell', 'Send beat'], /^Stairwell\.tactus$/, '1 beat'],
  [['Settings', /^Back up all/], /^Tactus backup .*\.tactus$/, '3 beats'],
])(
  'shares a file without Pro after %j',
  async (buttonNames, fileName, contents) => {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    for (const name of buttonNames) {
      await app.pressButton(name);
    }
    await act(app.waitUntilIdle);

    expect(app.services.share.shares).toMatchObject([
      [{ name: expect.stringMatching(fileName) }],
    ]);
    expect(screen.getByText(contents)).toBeTruthy();
  },
);
