import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  openApp,
  openSequencer,
  readOutputPeak,
  reloadApp,
  startNewBeat,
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

test('a kit preview is audible', async ({ page }) => {
  await tapTrapKit(page);

  await tapButton(page, 'Hear Trap');
  await expect.poll(() => readOutputPeak(page)).toBeGreaterThan(0.05);
});

test('buying during a kit preview selects the kit that was tapped', async ({
  page,
}) => {
  await tapTrapKit(page);
  await tapButton(page, 'Hear Trap');

  await tapButton(page, 'Buy');

  await expect(page.getByTestId('kit-trap')).toBeChecked();
});

test('after a lapse, a Pro beat plays', async ({ page }) => {
  await openApp(page, 'pro-lapsed');
  await page.getByText('Cold Open').tap();
  await tapButton(page, 'Play');
  await expect.poll(() => readOutputPeak(page)).toBeGreaterThan(0.05);
});

test('after a lapse, a step tap in a Pro beat opens the Paywall', async ({
  page,
}) => {
  await openApp(page, 'pro-lapsed');
  await openSequencer(page, 'Cold Open');
  await page.getByTestId('row-label-kick').tap();
  const step = page.getByTestId('step-button-1');

  await step.tap();

  await expect(getPaywallTitle(page)).toBeVisible();
  await tapButton(page, 'Close');
  await expect(step).toHaveAccessibleName('Kick, step 2, off');
});
