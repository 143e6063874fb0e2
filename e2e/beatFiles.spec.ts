import {
  clearVoices,
  expect,
  getButton,
  openApp,
  readDownload,
  readVoices,
  tapButton,
  test,
  waitForSheetToClose,
  waitForText,
} from './support';

test('a backup restores the library in an empty installation', async ({
  page,
}) => {
  await openApp(page, 'pro,sample-library');
  await waitForText(page, '6 beats');
  const rows = await page.getByTestId('beat-row').allTextContents();
  await tapButton(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /^Back up all/);
  const buffer = await readDownload(await download);

  await openApp(page, 'pro');
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import beats');
  await (
    await chooser
  ).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  await tapButton(page, 'Import 6 beats');
  await waitForSheetToClose(page);

  await expect(page.getByTestId('beat-row')).toHaveText(rows);
});

test('a row plays its beat without opening it', async ({ page }) => {
  await openApp(page, 'save-limit');
  await clearVoices(page);
  await tapButton(page, 'Play Kitchen Disco');

  await expect.poll(() => readVoices(page)).not.toEqual([]);
  await expect(page.getByTestId('pad-kick')).toHaveCount(0);
});

for (const fault of ['audio-failure', 'sample-failure']) {
  test(`a row that cannot play says so, in the scenario ${fault}`, async ({
    page,
  }) => {
    await openApp(page, `save-limit,${fault}`);
    await tapButton(page, 'Play Kitchen Disco');

    await expect(page.getByText('Couldn’t play this beat.')).toBeVisible();
    await expect(getButton(page, 'Play Kitchen Disco')).toBeVisible();
  });
}

test('a groove plays two taps after the first launch', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Start from a groove');
  await clearVoices(page);
  await page.getByRole('radio', { name: /^House/ }).tap();

  await expect.poll(() => readVoices(page)).not.toEqual([]);
});
