import { expect, tapButton, test } from './support';

const SCREENS = [
  { name: '360×640', viewport: { width: 360, height: 640 } },
  { name: 'landscape', viewport: { width: 844, height: 390 } },
];

for (const { name, viewport } of SCREENS) {
  test.describe(`${name} with 130 % text`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      await page.goto('/?systemBars&fontScale=1.3');
      await tapButton(page, 'Get Pro');
      await expect(page.getByText('$49.99')).toBeVisible();
    });

    test('the outcome of each failed request is in view', async ({ page }) => {
      await tapButton(page, 'Restore');
      await expect(page.getByText('No purchases found')).toBeInViewport({
        ratio: 1,
      });

      await page.evaluate(() =>
        window.preview.billing.setNextResult('purchase', 'unverified'),
      );
      await tapButton(page, 'Buy');
      await expect(page.getByText('couldn’t be verified')).toBeInViewport({
        ratio: 1,
      });
    });

    test('a successful purchase is in view', async ({ page }) => {
      await tapButton(page, 'Buy');

      await expect(page.getByText('Welcome to Pro')).toBeInViewport({
        ratio: 1,
      });
    });
  });
}
