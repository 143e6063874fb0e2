import type { Download, Page } from '@playwright/test';

import {
  expect,
  getButton,
  openApp,
  parseWav,
  readDownload,
  readOutputPeak,
  reloadApp,
  startNewBeat,
  switchTab,
  tapButton,
  test,
} from './support';

function getPaywallTitle(page: Page) {
  return page.getByText('Tactus Pro', { exact: true });
}

async function saveFourthBeat(page: Page): Promise<void> {
  await openApp(page, 'save-limit');
  await startNewBeat(page);
  await tapButton(page, 'Save');
  await page.getByRole('textbox').fill('Fourth');
  await page.getByRole('textbox').press('Enter');
  await expect(getPaywallTitle(page)).toBeVisible();
}

async function tapTrapKit(page: Page): Promise<void> {
  await openApp(page);
  await startNewBeat(page);
  await page.getByTestId('kit-trap').tap();
  await expect(getPaywallTitle(page)).toBeVisible();
}

test('acceptance check 10: saving a fourth free beat opens the Paywall and the count stays at 3', async ({
  page,
}) => {
  await saveFourthBeat(page);

  await tapButton(page, 'Close');
  await expect(page.getByRole('textbox')).toHaveValue('Fourth');

  await reloadApp(page);
  await expect(
    page.getByText('3/3 beats – upgrade for unlimited'),
  ).toBeVisible();
  await expect(page.getByText('Fourth')).toHaveCount(0);
});

test('buying at the save limit saves the beat, and Pro survives a restart', async ({
  page,
}) => {
  await saveFourthBeat(page);

  await tapButton(page, 'Buy');
  // The Save sheet unmounts once the beat is stored.
  await expect(page.getByRole('textbox', { includeHidden: true })).toHaveCount(
    0,
  );

  await reloadApp(page);
  await expect(page.getByText('4 beats')).toBeVisible();
  await expect(page.getByText('Fourth')).toBeVisible();
  await expect(getButton(page, 'Pro')).toBeVisible();
});

test('acceptance check 11: tapping the Trap kit as a free user opens the Paywall', async ({
  page,
}) => {
  await tapTrapKit(page);

  await tapButton(page, 'Close');

  await expect(page.getByTestId('kit-core')).toBeChecked();
});

test('a kit preview is audible, and buying selects the kit that was tapped', async ({
  page,
}) => {
  await tapTrapKit(page);

  await tapButton(page, 'Hear Trap');
  await expect.poll(() => readOutputPeak(page)).toBeGreaterThan(0.05);
  await tapButton(page, 'Buy');

  await expect(page.getByTestId('kit-trap')).toBeChecked();
});

test('a free user buys Pro and exports the stems of a starter groove', async ({
  page,
}) => {
  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await openApp(page);
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
  await tapButton(page, 'Starter grooves');
  await page.getByRole('radio', { name: 'House' }).tap();
  await tapButton(page, 'Use House');

  await tapButton(page, 'Export');
  await tapButton(page, 'Buy');
  await page.getByRole('radio', { name: 'Stems' }).tap();
  await page.getByRole('radio', { name: '1 loop' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Export' }).tap();

  await expect
    .poll(() => downloads.map(file => file.suggestedFilename()).sort())
    .toEqual(['Beat 1 - Bass.wav', 'Beat 1 - Drums.wav']);
  for (const download of downloads) {
    const { frameCount, peak } = parseWav(await readDownload(download));
    // Four bars at 124 BPM.
    expect(frameCount).toBe(341419);
    expect(peak).toBeGreaterThan(1000);
  }
});

test('after a lapse, a Pro beat plays and a step tap opens the Paywall', async ({
  page,
}) => {
  await openApp(page, 'pro-lapsed');
  await page.getByText('Cold Open').tap();
  await tapButton(page, 'Play');
  await expect.poll(() => readOutputPeak(page)).toBeGreaterThan(0.05);
  await switchTab(page, 'Sequencer');
  await page.getByTestId('row-label-kick').tap();
  const step = page.getByTestId('step-button-1');

  await step.tap();

  await expect(getPaywallTitle(page)).toBeVisible();
  await tapButton(page, 'Close');
  await expect(step).toHaveAccessibleName('Kick, step 2, off');
});
