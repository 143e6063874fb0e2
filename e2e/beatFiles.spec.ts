import {
  clearVoices,
  expect,
  getButton,
  openApp,
  readVoices,
  tapButton,
  test,
} from './support';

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
