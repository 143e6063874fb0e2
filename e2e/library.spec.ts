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
  // The second tap lands where Discard appears, and must not press it.
  await getButton(page, 'New Beat').dblclick();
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

test('rename, duplicate and delete last through a reload', async ({ page }) => {
  await openApp(page, 'pro,save-limit');
  await tapButton(page, 'Actions for Stairwell');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Stairs');
  await page.keyboard.press('Enter');
  await waitForSheetToClose(page);

  await tapButton(page, 'Actions for Stairs');
  await tapButton(page, 'Duplicate');
  await waitForSheetToClose(page);

  await tapButton(page, 'Actions for Night Bus');
  await tapButton(page, 'Delete');
  await expect(
    page.getByText('Delete this beat from your phone?'),
  ).toBeVisible();
  await tapButton(page, 'Delete');
  await waitForSheetToClose(page);
  await reloadApp(page);

  const rows = page.getByTestId('beat-row');
  await expect(rows).toHaveCount(3);
  await expect(getButton(page, /^Stairs copy,/)).toBeVisible();
  await expect(getButton(page, /^Stairs,/)).toBeVisible();
  await expect(getButton(page, /^Kitchen Disco,/)).toBeVisible();
});

test('the metronome volume is heard as it is set, and settings last through a reload', async ({
  page,
}) => {
  const haptics = page.getByRole('checkbox', { name: 'Haptics' });
  const slider = page.getByRole('slider', { name: 'Metronome volume' });
  await openApp(page);
  await tapButton(page, 'Settings');
  await haptics.tap();
  await clearVoices(page);
  await slider.tap();
  await expect.poll(() => readVoices(page)).not.toEqual([]);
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
