import type { Locator, Page } from '@playwright/test';

import {
  expect,
  getButton,
  getPoint,
  openApp,
  openSavedBeat,
  openSequencer,
  selectRow,
  startNewBeat,
  switchTab,
  tapButton,
  tapInSequence,
  tapTargets,
  test,
  waitForSheetToClose,
  waitForTapGuard,
} from './support';

const INTERVALS_MS = [100, 450, 700];

async function tapTwice(page: Page, target: Locator, intervalMs: number) {
  const point = await getPoint(target);
  await tapInSequence(page, [point, point], intervalMs);
}

/** Taps the position of `name` again once `nextName` has appeared and the guard has ended. */
async function tapTwiceSlowly(page: Page, name: string, nextName: string) {
  const point = await getPoint(getButton(page, name));
  await tapTargets(page, point);
  await getButton(page, nextName).tap({ trial: true });
  await waitForTapGuard(page);
  await tapTargets(page, point);
}

async function createDraft(page: Page): Promise<void> {
  await openApp(page);
  await startNewBeat(page);
  await tapButton(page, 'Increase tempo');
  await tapButton(page, 'Back');
}

/** Undoes the first tap's edit, and fails if the second tap made another. */
async function expectOneEdit(page: Page): Promise<void> {
  await waitForSheetToClose(page);
  await tapButton(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
}

test.beforeEach(({ page }) => page.clock.install());

test('a second tap on New Beat leaves the question open, at any pace', async ({
  page,
}) => {
  await createDraft(page);
  for (const intervalMs of INTERVALS_MS) {
    await tapTwice(page, getButton(page, 'New Beat'), intervalMs);
    await expect(page.getByRole('dialog')).toContainText('Save your changes');
    await tapButton(page, 'Cancel');
    await waitForSheetToClose(page);
  }
  await expect(page.getByTestId('draft-card')).toBeVisible();
});

test('a second tap on New Beat after the guard has ended cancels', async ({
  page,
}) => {
  await createDraft(page);

  await tapTwiceSlowly(page, 'New Beat', 'Discard');

  await waitForSheetToClose(page);
  await expect(page.getByTestId('draft-card')).toBeVisible();
});

test('a second tap on Delete leaves the question open, at any pace', async ({
  page,
}) => {
  await openApp(page, 'pro,save-limit');
  for (const intervalMs of INTERVALS_MS) {
    await tapButton(page, /^Actions for/);
    await tapTwice(page, getButton(page, 'Delete'), intervalMs);
    await tapButton(page, 'Cancel');
    await waitForSheetToClose(page);
  }
  await expect(page.getByTestId('beat-row')).toHaveCount(3);
});

test('a second tap on Delete after the guard has ended cancels', async ({
  page,
}) => {
  await openApp(page, 'pro,save-limit');
  await tapButton(page, /^Actions for/);

  await tapTwiceSlowly(page, 'Delete', 'Cancel');

  await waitForSheetToClose(page);
  await expect(page.getByTestId('beat-row')).toHaveCount(3);
});

test("a second tap on a toast's Undo presses nothing below it", async ({
  page,
}) => {
  await createDraft(page);
  await tapButton(page, 'New Beat');
  await tapButton(page, 'Discard');
  await waitForSheetToClose(page);

  await tapTwice(page, getButton(page, 'Changes discarded. Undo'), 450);

  await expect(page.getByTestId('bpm-value')).toHaveText('121');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Keep one bar edits nothing below the sheet', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await openSequencer(page, 'Night Bus');
  await selectRow(page, 'kick');
  for (const intervalMs of INTERVALS_MS) {
    await tapButton(page, 'Decrease length');
    await tapTwice(page, getButton(page, 'Keep one bar'), intervalMs);
    await expectOneEdit(page);
  }
});

test('a second tap on Clear row edits nothing below the sheet', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await openSequencer(page, 'Night Bus');
  await selectRow(page, 'kick');
  await tapButton(page, 'Row tools');
  await tapTwice(page, getButton(page, 'Clear row'), 450);
  await expectOneEdit(page);
});

test('a second tap on the folded drums edits no cell that appears under it', async ({
  page,
}) => {
  await openApp(page, 'save-limit');
  await openSequencer(page, 'Night Bus');
  await selectRow(page, 'bass');
  await tapTwice(page, page.getByTestId('row-label-drums'), 450);
  await expect(page.getByTestId('drum-grid')).toBeVisible();
  await selectRow(page, 'snare');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a second tap on Use House edits nothing below the sheet', async ({
  page,
}) => {
  await openApp(page);
  await openSequencer(page);
  await tapButton(page, 'Starter grooves');
  await page.getByRole('radio', { name: /^House/ }).tap();
  await tapTwice(page, getButton(page, 'Use House'), 450);
  await expectOneEdit(page);
});

test('a second tap on a channel head moves no slider of its sheet', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, 'pro');
  await startNewBeat(page);
  await switchTab(page, 'Mixer');
  await tapTwice(page, getButton(page, /^Drums effects/), 450);
  await tapButton(page, 'Done');
  await waitForSheetToClose(page);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a second tap on Make a song does not edit the part list', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await openSavedBeat(page, 'Night Bus');
  await switchTab(page, 'Song');
  for (const intervalMs of INTERVALS_MS) {
    await tapTwice(page, getButton(page, 'Make a song'), intervalMs);
    await expectOneEdit(page);
  }
});

test('drumming on while the Paywall opens presses nothing in it', async ({
  page,
}) => {
  await openApp(page, 'pro-lapsed');
  await openSavedBeat(page, 'Cold Open');
  const record = await getPoint(getButton(page, 'Record, locked'));
  const kick = await getPoint(page.getByTestId('pad-kick'));
  await tapTargets(page, record);
  const buy = await getPoint(getButton(page, 'Buy'));
  await tapButton(page, 'Close');
  await waitForTapGuard(page);

  await tapInSequence(page, [kick, record, buy, kick, buy, buy], 300);

  await waitForTapGuard(page);
  await expect(getButton(page, 'Buy')).toBeEnabled();
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Record, locked')).toBeVisible();
});
