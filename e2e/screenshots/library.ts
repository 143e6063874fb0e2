import type { Page } from '@playwright/test';

import {
  expect,
  reloadApp,
  type ScreenshotState,
  startNewBeat,
  tapButton,
  waitForSheetToClose,
  waitForText,
} from '../support';

const LONG_NAME = 'Wednesday Midnight Warehouse Mix Number2';

async function openAction(page: Page, action: string): Promise<void> {
  await tapButton(page, 'Actions for Kitchen Disco');
  await tapButton(page, action);
}

async function createDraft(page: Page): Promise<void> {
  await tapButton(page, /^Kitchen Disco,/);
  await tapButton(page, /^Increase/);
  await tapButton(page, 'Back');
  await expect(page.getByTestId('draft-card')).toBeVisible();
}

async function openSaveSheet(page: Page): Promise<void> {
  await startNewBeat(page);
  await tapButton(page, 'Save');
  await waitForText(page, 'Name this beat');
}

function createLegalState(name: string, title: string): ScreenshotState {
  return {
    name,
    async setUp(page) {
      await tapButton(page, 'Settings');
      await tapButton(page, title);
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
    },
  };
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'empty', setUp: page => waitForText(page, 'No beats yet') },
  {
    name: 'free-limit',
    scenario: 'save-limit',
    setUp: page => waitForText(page, '3/3 beats'),
  },
  {
    name: 'pro',
    scenario: 'pro,sample-library',
    setUp: page => waitForText(page, 'Night Bus'),
  },
  {
    name: 'pro-lapsed',
    scenario: 'pro-lapsed',
    setUp: page => waitForText(page, 'Your 6 beats stay'),
  },
  {
    name: 'load-failed',
    scenario: 'storage-unreadable',
    setUp: page => waitForText(page, 'Try again'),
  },
  {
    name: 'loading',
    scenario: 'storage-unreadable',
    async setUp(page) {
      await waitForText(page, 'Try again');
      await page.evaluate(() => {
        window.preview.faults.isStorageUnreadable = false;
        // A read that never settles holds the Library in its loading state.
        Object.assign(IDBObjectStore.prototype, {
          get: () => new Promise(() => {}),
        });
      });
      await tapButton(page, 'Try again');
      await waitForText(page, 'Loading your beats');
    },
  },
  {
    name: 'draft-storage-full',
    scenario: 'storage-full',
    async setUp(page) {
      await startNewBeat(page);
      await tapButton(page, /^Increase/);
      await tapButton(page, 'Back');
      await waitForText(page, 'Save it before you close Tactus');
    },
  },
  {
    name: 'search',
    scenario: 'pro,large-library',
    setUp: page => page.getByRole('searchbox').fill('cafe'),
  },
  {
    name: 'search-no-match',
    scenario: 'pro,large-library',
    setUp: page => page.getByRole('searchbox').fill('polka'),
  },
  { name: 'draft', scenario: 'save-limit', setUp: createDraft },
  {
    name: 'draft-discard',
    scenario: 'save-limit',
    async setUp(page) {
      await createDraft(page);
      await tapButton(page, 'Discard changes to Kitchen Disco');
      await waitForText(page, 'The saved version stays.');
    },
  },
  {
    name: 'actions-with-draft',
    scenario: 'save-limit',
    async setUp(page) {
      await createDraft(page);
      await tapButton(page, 'Actions for Kitchen Disco');
    },
  },
  {
    name: 'save-existing',
    scenario: 'save-limit',
    async setUp(page) {
      await tapButton(page, /^Kitchen Disco,/);
      await tapButton(page, 'Save');
      await waitForText(page, 'Save as a copy');
    },
  },
  {
    name: 'unsaved-changes',
    scenario: 'save-limit',
    async setUp(page) {
      await createDraft(page);
      await tapButton(page, 'New Beat');
      await waitForText(page, 'Discard');
    },
  },
  {
    name: 'actions',
    scenario: 'pro,sample-library',
    setUp: page => tapButton(page, 'Actions for Cold Open'),
  },
  {
    name: 'actions-copy-failed',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await waitForText(page, 'Night Bus');
      await page.evaluate(() => {
        window.preview.faults.isStorageFull = true;
      });
      await openAction(page, 'Duplicate');
      await waitForText(page, 'Not enough space');
    },
  },
  {
    name: 'long-name',
    scenario: 'save-limit',
    async setUp(page) {
      await openAction(page, 'Rename');
      await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
      await tapButton(page, 'Rename');
      await waitForSheetToClose(page);
    },
  },
  {
    name: 'rename-too-long',
    scenario: 'save-limit',
    async setUp(page) {
      await openAction(page, 'Rename');
      await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME}3`);
    },
  },
  {
    name: 'rename-prompt',
    scenario: 'save-limit',
    async setUp(page) {
      await openAction(page, 'Rename');
      await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
      await page.keyboard.type('Hallway Disco');
      await tapButton(page, 'Close');
      await waitForText(page, 'Keep the name you typed?');
    },
  },
  {
    name: 'delete',
    scenario: 'save-limit',
    setUp: page => openAction(page, 'Delete'),
  },
  {
    name: 'discard-undo',
    scenario: 'save-limit',
    async setUp(page) {
      await createDraft(page);
      await tapButton(page, 'New Beat');
      await tapButton(page, 'Discard');
      await waitForText(page, 'Changes discarded');
    },
  },
  {
    name: 'unreadable-beat',
    scenario: 'save-limit',
    async setUp(page) {
      await page.evaluate(() =>
        window.preview.storage.setMany({ 'beat/stairwell': '{', index: '' }),
      );
      await reloadApp(page);
      await tapButton(page, /^Untitled,/);
      await waitForText(page, 'It is damaged');
    },
  },
  { name: 'save', setUp: openSaveSheet },
  {
    name: 'save-storage-full',
    scenario: 'storage-full',
    async setUp(page) {
      await openSaveSheet(page);
      await tapButton(page, 'Save');
      await waitForText(page, 'Not enough space');
    },
  },
  {
    name: 'settings',
    scenario: 'pro',
    setUp: page => tapButton(page, 'Settings'),
  },
  {
    name: 'settings-storage-full',
    scenario: 'storage-full',
    async setUp(page) {
      await tapButton(page, 'Settings');
      await page.getByRole('checkbox', { name: 'Haptics' }).tap();
      await waitForText(page, 'Not enough space');
    },
  },
  createLegalState('privacy', 'Privacy'),
  createLegalState('terms', 'Terms of use'),
  createLegalState('credits', 'Sounds and licences'),
];
