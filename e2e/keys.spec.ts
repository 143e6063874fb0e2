import type { Page } from '@playwright/test';

import {
  expect,
  getPoint,
  openApp,
  readVoices,
  startNewBeat,
  switchTab,
  test,
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from './support';

async function openSynth(page: Page): Promise<void> {
  await openApp(page, 'pro');
  await startNewBeat(page);
  await switchTab(page, 'Keys');
  await page.getByTestId('instrument-synth').tap();
  await expect(page.getByTestId('editor-status')).not.toHaveText('Loading');
}

/** A point low on the key, where no sharp covers a natural. */
function getKeyPoint(page: Page, midiNote: number) {
  return getPoint(page.getByTestId(`key-${midiNote}`), 0.5, 0.8);
}

/** Expects the notes started so far, each as `60 held` or `60 released`. */
async function expectNotes(page: Page, expectedNotes: string[]) {
  const readNotes = async () =>
    (await readVoices(page)).map(voice => {
      const rootNote = Number(/note_(\d+)/.exec(voice.sampleFile ?? '')?.[1]);
      const state = voice.stopTimeSeconds === undefined ? 'held' : 'released';
      return `${rootNote + voice.detuneCents / 100} ${state}`;
    });
  await expect.poll(readNotes).toEqual(expectedNotes);
}

test('three fingers play a chord, and one slides on while the others hold', async ({
  page,
}) => {
  await openSynth(page);
  const root = await getKeyPoint(page, 48);
  const third = await getKeyPoint(page, 51);

  await touchDown(page, root, third, await getKeyPoint(page, 55));
  await expectNotes(page, ['48 held', '51 held', '55 held']);
  await touchMove(page, root, third, await getKeyPoint(page, 57));
  await expectNotes(page, ['48 held', '51 held', '55 released', '57 held']);
  await touchUp(page);

  await expectNotes(page, [
    '48 released',
    '51 released',
    '55 released',
    '57 released',
  ]);
});

test('an octave change leaves no note stuck', async ({ page }) => {
  await openSynth(page);
  const octaveButton = page.getByRole('button', { name: 'Increase octave' });
  const point = await getKeyPoint(page, 60);
  await touchDown(page, point);
  await expectNotes(page, ['60 held']);

  await octaveButton.press('Enter');
  await expect(page.getByTestId('octave-value')).toHaveText('+1');
  await touchUp(page);
  await touchDown(page, point);

  await expectNotes(page, ['60 released', '72 held']);
});

test('a canceled touch releases its note', async ({ page }) => {
  await openSynth(page);
  await touchDown(
    page,
    await getKeyPoint(page, 48),
    await getKeyPoint(page, 52),
  );
  await expectNotes(page, ['48 held', '52 held']);

  await touchCancel(page);

  await expectNotes(page, ['48 released', '52 released']);
});
