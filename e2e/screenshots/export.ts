import type { Page } from '@playwright/test';

import {
  expect,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
  waitForText,
} from '../support';

const SCENARIO = 'pro,sample-library';
const LONG_NAME = 'Wednesday Morning Warehouse Demo, Take 2';

async function openSheet(page: Page): Promise<void> {
  await tapButton(page, 'Export');
  await waitForText(page, 'Format');
}

async function openNightBus(page: Page): Promise<void> {
  await tapButton(page, /^Night Bus,/);
  await openSheet(page);
  await page.getByRole('radio', { name: '2 loops' }).tap();
}

async function openSong(page: Page): Promise<void> {
  await tapButton(page, /^Sunday Tape,/);
  await openSheet(page);
}

const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).tap();

/** The 16th write never finishes, so the progress bar stands still. */
async function startBlockedRender(page: Page): Promise<void> {
  await page.evaluate(() => {
    let writeCount = 0;
    window.preview.fileSystem.appendFile = () =>
      new Promise(resolve => (writeCount += 1) < 16 && resolve());
  });
  await tapButton(page, 'Export');
  await expect(page.getByRole('progressbar')).toHaveText(/[4-9]\d%/);
}

/** A state that follows opening the sheet from the editor. */
function createState(
  name: string,
  expectedText: string,
  act: (page: Page) => Promise<void>,
): ScreenshotState {
  return {
    name,
    scenario: SCENARIO,
    async setUp(page) {
      await openNightBus(page);
      await act(page);
      await waitForText(page, expectedText);
    },
  };
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'ready', scenario: SCENARIO, setUp: openNightBus },
  {
    name: 'song',
    scenario: SCENARIO,
    async setUp(page) {
      await openSong(page);
      await selectOption(page, 'M4A');
    },
  },
  {
    name: 'song-stopped',
    scenario: SCENARIO,
    async setUp(page) {
      await openSong(page);
      await tapButton(page, 'Export');
      await waitForText(page, 'Rendering');
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await waitForText(page, 'Export stopped');
    },
  },
  {
    name: 'song-with-draft-from-library',
    scenario: SCENARIO,
    async setUp(page) {
      await tapButton(page, /^Sunday Tape,/);
      await tapButton(page, 'Increase tempo');
      await tapButton(page, 'Back');
      await tapButton(page, 'Actions for Sunday Tape');
      await openSheet(page);
      await selectOption(page, 'Stems');
      await selectOption(page, 'A file for each drum');
    },
  },
  createState('rendering', 'Rendering', startBlockedRender),
  createState('done', 'Ready to share', page => tapButton(page, 'Export')),
  createState('cancelled', 'Export cancelled', async page => {
    await startBlockedRender(page);
    await tapButton(page, 'Cancel');
  }),
  createState('failed', 'Export failed', async page => {
    await page.evaluate(() => {
      window.preview.faults.isSampleLoadingFailing = true;
    });
    await tapButton(page, 'Export');
  }),
  createState('not-enough-space', 'Not enough space', async page => {
    await page.evaluate(() => window.preview.fileSystem.setCapacity(0));
    await tapButton(page, 'Export');
  }),
  createState('locked', 'Export needs Pro', page =>
    page.evaluate(() => window.preview.billing.expireSubscription()),
  ),
  {
    name: 'free',
    scenario: 'save-limit',
    async setUp(page) {
      await tapButton(page, /^Night Bus,/);
      await openSheet(page);
    },
  },
  {
    name: 'empty',
    async setUp(page) {
      await startNewBeat(page);
      await openSheet(page);
    },
  },
  {
    name: 'muted',
    scenario: SCENARIO,
    async setUp(page) {
      await tapButton(page, /^Night Bus,/);
      await switchTab(page, 'Mixer');
      for (const name of ['Mute Drums', 'Mute Bass']) {
        await page.getByRole('switch', { name }).tap();
      }
      await openSheet(page);
      await waitForText(page, 'Everything is muted');
    },
  },
  {
    name: 'unreadable-beat',
    scenario: SCENARIO,
    async setUp(page) {
      await tapButton(page, 'Actions for Stairwell');
      await page.evaluate(() =>
        window.preview.storage.setMany({ 'beat/stairwell': '{' }),
      );
      await tapButton(page, 'Export');
      await waitForText(page, 'It is damaged');
    },
  },
  {
    name: 'stems-from-library',
    scenario: SCENARIO,
    async setUp(page) {
      await tapButton(page, 'Actions for Cold Open');
      await tapButton(page, 'Rename');
      await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
      await page.keyboard.press('Enter');
      await tapButton(page, `Actions for ${LONG_NAME}`);
      await openSheet(page);
      await page.getByRole('radio', { name: 'Stems' }).tap();
    },
  },
];
