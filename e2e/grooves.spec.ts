import {
  clearVoices,
  expect,
  getButton,
  openApp,
  readVoices,
  switchTab,
  tapButton,
  test,
  waitForSheetToClose,
} from './support';

test('a groove keeps playing when it is used, and two more taps make a song', async ({
  page,
}) => {
  await openApp(page, 'pro');
  await tapButton(page, 'Start from a groove');
  await page.getByRole('radio', { name: /^Trap/ }).tap();
  await expect.poll(() => readVoices(page)).not.toEqual([]);

  await tapButton(page, 'Use Trap');
  await waitForSheetToClose(page);
  await clearVoices(page);
  await expect
    .poll(async () => (await readVoices(page)).map(voice => voice.sampleFile))
    .toContainEqual(expect.stringMatching(/^808\//));
  await expect(getButton(page, 'Stop')).toBeVisible();

  await switchTab(page, 'Song');
  await tapButton(page, 'Make a song');
  await expect(page.getByText('Outro')).toBeVisible();
});
