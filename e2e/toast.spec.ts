import type { Page } from '@playwright/test';

import {
  expect,
  openApp,
  startNewBeat,
  tapButton,
  test,
  waitForSheetToClose,
} from './support';

const VIEWPORTS = {
  'a phone': { width: 390, height: 844 },
  'a small phone': { width: 360, height: 640 },
  'a phone in landscape': { width: 844, height: 390 },
};

/** The names of the controls and pads that the toast with `message` overlaps. */
function listCoveredControls(page: Page, message: string): Promise<string[]> {
  const toast = page.getByRole('status').filter({ hasText: message });
  return toast.evaluate(element => {
    const area = element.getBoundingClientRect();
    const controls = document.querySelectorAll(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=slider], [data-testid^=pad-]',
    );
    return [...controls]
      .filter(control => {
        const { left, right, top, bottom } = control.getBoundingClientRect();
        return (
          !element.contains(control) &&
          Math.min(right, area.right) - Math.max(left, area.left) > 1 &&
          Math.min(bottom, area.bottom) - Math.max(top, area.top) > 1
        );
      })
      .map(control => control.ariaLabel ?? control.textContent ?? '');
  });
}

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on ${name}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      await openApp(page, 'pro');
      await startNewBeat(page);
    });

    test('a toast with Undo covers nothing in the editor or the Library', async ({
      page,
    }) => {
      await tapButton(page, 'Add section');
      await tapButton(page, 'Back');
      await tapButton(page, 'New Beat');
      await tapButton(page, 'Discard');
      await waitForSheetToClose(page);
      expect(await listCoveredControls(page, 'Changes discarded')).toEqual([]);

      await tapButton(page, 'Back');
      await page.getByRole('button', { name: 'Settings' }).waitFor();
      expect(await listCoveredControls(page, 'Changes discarded')).toEqual([]);
    });

    test('a long toast covers nothing in the editor', async ({ page }) => {
      await page.evaluate(() => {
        window.preview.faults.isStorageFull = true;
      });
      await tapButton(page, 'Add section');

      await expect
        .poll(() => listCoveredControls(page, 'Not enough space'))
        .toEqual([]);
    });
  });
}

test('a short toast moves no pad', async ({ page }) => {
  await openApp(page);
  await startNewBeat(page);
  const box = await page.getByTestId('pad-kick').boundingBox();
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Save');
  await waitForSheetToClose(page);

  await expect(page.getByText('Beat saved')).toBeVisible();
  expect(await page.getByTestId('pad-kick').boundingBox()).toEqual(box);
});
