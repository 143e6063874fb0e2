import { getBeatKey } from '../src/storage/storageKeys';
import { expect, getPoint, openApp, reloadApp, test } from './support';

test('names the known scenarios when given an unknown one', async ({
  page,
}) => {
  await page.goto('/?scenario=pro,typo');

  await expect(page.getByRole('alert')).toHaveText(
    /^Unknown scenario "typo"\. .*save-limit/,
  );
});

test('seeds a scenario once, so a reload keeps later changes', async ({
  page,
}) => {
  await openApp(page, 'save-limit');
  const beatKey = getBeatKey('night-bus');
  const readBeat = () =>
    page.evaluate(key => window.preview.storage.getItem(key), beatKey);
  expect(await readBeat()).toContain('Night Bus');
  await page.evaluate(key => window.preview.storage.removeItem(key), beatKey);

  await reloadApp(page);

  expect(await readBeat()).toBeNull();
});

test('ends Pro when the pro scenario is left', async ({ page }) => {
  const readEntitlements = () =>
    page.evaluate(() => window.preview.billing.getEntitlements());
  await openApp(page, 'pro');
  expect(await readEntitlements()).toHaveLength(1);

  await openApp(page);

  expect(await readEntitlements()).toEqual([]);
});

test.describe('in a desktop window', () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    hasTouch: false,
    isMobile: false,
  });

  test('runs the app in a phone-sized frame that takes mouse clicks', async ({
    page,
  }) => {
    await page.goto('/');
    const frame = page.frameLocator('iframe');

    await frame.getByRole('button', { name: 'New Beat', exact: true }).click();

    const { x, y } = await getPoint(frame.getByTestId('pad-kick'));
    // A click makes no sound until the samples have loaded.
    await expect(async () => {
      await page.mouse.click(x, y);
      const voices = await frame
        .locator('body')
        .evaluate(() => window.preview.audio.voices);
      expect(voices[0]?.sampleFile).toMatch(/^core\/kick[-_.]/);
    }).toPass();
    expect(await frame.locator('body').boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });
});
