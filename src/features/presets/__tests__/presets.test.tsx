import { act, screen } from '@testing-library/react-native';

import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { getPresetId } from '../../../core/beat';

jest.useFakeTimers();

const BEAT = createTestBeat([{ index: 8, voice: 36 }]);

async function openSheet(isPro = true) {
  const app = await openEditorTab('Keys', { beat: BEAT, isPro });
  pressButton('Bass sound, Finger');
  return app;
}

const listFiles = app => app.listVoices().map(voice => voice.sampleFile);

it('selects a preset and plays a note on it once it has loaded', async () => {
  const app = await openSheet();
  pressControl('radio', 'Upright');
  expect(screen.getByRole('radio', { name: 'Upright' })).toBeBusy();
  await act(app.waitUntilIdle);
  expect(getPresetId(app.editor.getBeat(), 'bass')).toBe('upright');
  expect(listFiles(app)).toEqual(['upright/note_36.flac']);
});

it('plays no extra note while the beat plays the instrument', async () => {
  const app = await openSheet();
  act(() => app.engine.play());
  pressControl('radio', '808');
  await act(app.waitUntilIdle);
  act(() => app.advanceTo(1500));
  expect(app.listStartTimesMs(/808/)).toEqual([1000]);
});

describe('a locked preset', () => {
  it('opens the Paywall and leaves the beat unchanged', async () => {
    const app = await openSheet(false);
    pressControl('radio', '808, locked');
    await act(app.waitUntilIdle);
    expect(app.proAccess.store.getState().paywallRequest).not.toBeNull();
    expect(app.editor.getBeat()).toEqual(BEAT);
  });

  it('can be heard without selecting it', async () => {
    const app = await openSheet(false);
    pressButton('Hear 808');
    await act(app.waitUntilIdle);
    act(() => app.advanceTo(100));
    expect(listFiles(app)).toEqual(['808/note_30.flac']);
    expect(app.editor.getBeat()).toEqual(BEAT);
  });
});

it("selects a preset in the Mixer's channel sheet", async () => {
  const app = await openEditorTab('Mixer', { beat: BEAT });
  pressButton('Bass effects');
  pressControl('radio', '808');
  await act(app.waitUntilIdle);
  expect(getPresetId(app.editor.getBeat(), 'bass')).toBe('808');
});
