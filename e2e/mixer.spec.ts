import type { Locator, Page } from '@playwright/test';

import {
  expect,
  getPoint,
  openApp,
  readOutputPeak,
  reloadApp,
  switchTab,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchMove,
  touchUp,
} from './support';

async function openNightBus(page: Page): Promise<void> {
  await page.getByTestId('beat-row').filter({ hasText: 'Night Bus' }).tap();
  await switchTab(page, 'Mixer');
}

async function openDrumMix(page: Page): Promise<void> {
  await tapButton(page, 'Drums effects');
  await tapButton(page, 'Mix each drum');
}

function getSlider(page: Page, name: string): Locator {
  return page.getByRole('slider', { name, exact: true });
}

async function readValue(slider: Locator): Promise<number> {
  return Number(await slider.getAttribute('aria-valuenow'));
}

/** The lit share of a meter, from 0 to 1. */
function readMeterLevel(page: Page, channel: string): Promise<number> {
  return page.getByTestId(`meter-${channel}`).evaluate(bar => {
    const meter = bar.parentElement!.getBoundingClientRect();
    return (meter.bottom - bar.getBoundingClientRect().top) / meter.height;
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'save-limit');
  await openNightBus(page);
});

test('acceptance check 9: muting the bass empties its meter while the drums continue', async ({
  page,
}) => {
  const pollLevel = (channel: string) =>
    expect.poll(() => readMeterLevel(page, channel), { intervals: [50] });
  await tapButton(page, 'Play');
  await pollLevel('bass').toBeGreaterThan(0.2);

  await page.getByRole('switch', { name: 'Mute Bass' }).tap();
  await pollLevel('bass').toBeCloseTo(0);
  await pollLevel('drums').toBeGreaterThan(0.2);

  await page.getByRole('switch', { name: 'Mute Drums' }).tap();
  await expect.poll(() => readOutputPeak(page)).toBeLessThan(0.001);
});

test('two faders move at once, from their own levels, and undo as one', async ({
  page,
}) => {
  const drums = getSlider(page, 'Drums volume');
  const bass = getSlider(page, 'Bass volume');
  const drumsPoint = await getPoint(drums, 0.5, 0.7);
  const bassPoint = await getPoint(bass, 0.5, 0.7);

  await touchDown(page, drumsPoint, bassPoint);
  for (const distance of [10, 20, 30, 40, 50]) {
    await touchMove(
      page,
      { ...drumsPoint, y: drumsPoint.y - distance },
      { ...bassPoint, y: bassPoint.y + distance },
    );
  }
  await touchUp(page);

  await expect.poll(() => readValue(drums)).toBeGreaterThan(85);
  await expect.poll(() => readValue(bass)).toBeLessThan(75);
  expect(await readValue(bass)).toBeGreaterThan(60);
  await tapButton(page, 'Undo');
  await expect(drums).toHaveAttribute('aria-valuenow', '80');
  await expect(bass).toHaveAttribute('aria-valuenow', '80');
});

test('a drum’s tuning is saved and solo is not', async ({ page }) => {
  const soloButton = page.getByRole('switch', { name: 'Solo Bass' });
  const tune = getSlider(page, 'Kick tune in semitones');
  await soloButton.tap();
  await openDrumMix(page);
  await tune.tap({ trial: true });
  await tapTargets(page, await getPoint(tune, 0.99));
  await expect(tune).toHaveAttribute('aria-valuenow', '12');
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Save');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Save', exact: true })
    .tap();
  await expect(page.getByText('Beat saved')).toBeVisible();

  await reloadApp(page);
  await openNightBus(page);

  await expect(soloButton).not.toBeChecked();
  await openDrumMix(page);
  await expect(tune).toHaveAttribute('aria-valuenow', '12');
});

test('an echo set during playback rings on after Stop, and then ends', async ({
  page,
}) => {
  await tapButton(page, 'Play');
  await tapButton(page, 'Bass effects');
  const echo = getSlider(page, 'Bass echo');
  await echo.tap({ trial: true });
  await tapTargets(page, await getPoint(echo, 0.99));
  await expect(echo).toHaveAttribute('aria-valuenow', '100');
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(() => readMeterLevel(page, 'bass'), { intervals: [50] })
    .toBeGreaterThan(0.5);

  await tapButton(page, 'Stop');
  await expect
    .poll(() => readMeterLevel(page, 'bass'), { intervals: [50] })
    .toBeCloseTo(0);
  expect(await readMeterLevel(page, 'master')).toBeGreaterThan(0.1);
  await expect.poll(() => readOutputPeak(page)).toBeLessThan(0.001);
});
