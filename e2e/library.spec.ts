import type { Page } from '@playwright/test';

import {
  clearVoices,
  expect,
  getButton,
  openApp,
  readVoices,
  reloadApp,
  startNewBeat,
  tapButton,
  test,
  waitForSheetToClose,
  waitForText,
} from './support';

test('unsaved work survives a reload and is saved before a new beat starts', async ({
  page,
}) => {
  await openApp(page);
  await startNewBeat(page);
  await tapButton(page, /^Increase/);
  await expect
    .poll(() => page.evaluate(() => window.preview.storage.getItem('draft')))
    .toContain('"bpm":121');

  await reloadApp(page);
  await expect(page.getByTestId('draft-card')).toContainText('Continue Beat 1');
  await tapButton(page, 'New Beat');
  await tapButton(page, 'Save');
  await expect(page.getByTestId('bpm-value')).toContainText('120');
  await tapButton(page, 'Back');

  await expect(page.getByTestId('beat-row')).toHaveText([/^Beat 1121 BPM/]);
  await expect(page.getByTestId('draft-card')).toHaveCount(0);
});

test('a full disk keeps the edits, and Try again saves one beat when tapped twice', async ({
  page,
}) => {
  await openApp(page, 'storage-full');
  await startNewBeat(page);
  await tapButton(page, /^Increase/);
  await tapButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Name' }).fill('🥁 "שלום"');
  await tapButton(page, 'Save');
  await expect(
    page.getByText('Not enough space', { exact: true }),
  ).toBeVisible();

  await page.evaluate(() => {
    window.preview.faults.isStorageFull = false;
  });
  await getButton(page, 'Try again').dblclick();
  await waitForSheetToClose(page);
  await tapButton(page, 'Back');

  await expect(page.getByTestId('beat-row')).toHaveText([/^🥁 "שלום"121 BPM/]);
});

test.describe('through a reload', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, 'pro,save-limit');
    await tapButton(page, 'Actions for Stairwell');
  });

  async function expectNamesAfterReload(page: Page, names: string[]) {
    await waitForSheetToClose(page);
    await reloadApp(page);
    await expect(page.getByTestId('beat-row')).toHaveCount(names.length);
    for (const name of names) {
      await expect(getButton(page, new RegExp(`^${name},`))).toBeVisible();
    }
  }

  test('a new name lasts', async ({ page }) => {
    await tapButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('Stairs');
    await page.keyboard.press('Enter');
    await expectNamesAfterReload(page, [
      'Night Bus',
      'Kitchen Disco',
      'Stairs',
    ]);
  });

  test('a duplicate lasts', async ({ page }) => {
    await tapButton(page, 'Duplicate');
    await expectNamesAfterReload(page, [
      'Night Bus',
      'Kitchen Disco',
      'Stairwell',
      'Stairwell copy',
    ]);
  });

  test('a deletion lasts', async ({ page }) => {
    await tapButton(page, 'Delete');
    await waitForText(page, 'Delete this beat from your phone?');
    await tapButton(page, 'Delete');
    await expectNamesAfterReload(page, ['Night Bus', 'Kitchen Disco']);
  });
});

test('the metronome volume is heard as it is set', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await clearVoices(page);
  await page.getByRole('slider', { name: 'Metronome volume' }).tap();
  await expect.poll(() => readVoices(page)).not.toEqual([]);
});

test('settings last through a reload', async ({ page }) => {
  const haptics = page.getByRole('checkbox', { name: 'Haptics' });
  const slider = page.getByRole('slider', { name: 'Metronome volume' });
  await openApp(page);
  await tapButton(page, 'Settings');
  await haptics.tap();
  await slider.tap();
  await expect
    .poll(() => page.evaluate(() => window.preview.storage.getItem('settings')))
    .toContain('"metronomeVolume":50');

  await reloadApp(page);
  await tapButton(page, 'Settings');

  await expect(haptics).not.toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuenow', '50');
});

test.describe(() => {
  // Playwright's own override would refuse a second one.
  test.use({ timezoneId: '' });

  test('dates follow a change of time zone', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const setTimeZone = (timezoneId: string) =>
      session.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setFixedTime('2027-01-10T09:00:00Z');
    await setTimeZone('Europe/London');
    await openApp(page, 'save-limit');
    await expect(getButton(page, /^Night Bus,/)).toContainText('Today, 1:12');

    await tapButton(page, 'Settings');
    await setTimeZone('Asia/Tokyo');
    await page.clock.setFixedTime('2027-01-10T09:01:00Z');
    await tapButton(page, 'Close');

    await expect(getButton(page, /^Night Bus,/)).toContainText('Today, 10:12');
  });
});
