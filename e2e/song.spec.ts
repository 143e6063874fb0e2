import type { Page } from '@playwright/test';

import {
  dragTouch,
  expect,
  getButton,
  getPoint,
  openApp,
  openSavedBeat,
  switchTab,
  tapButton,
  test,
  touchDown,
  touchMove,
  touchUp,
} from './support';

async function makeSong(page: Page): Promise<void> {
  await openApp(page, 'pro,sample-library');
  await openSavedBeat(page, 'Night Bus');
  await switchTab(page, 'Song');
  await tapButton(page, 'Make a song');
}

test('two taps turn a loop into a song of about two minutes that plays', async ({
  page,
}) => {
  await makeSong(page);

  await expect(page.getByTestId('song-duration')).toHaveText(
    /^(1:[45]|2:[0-2])\d$/,
  );
  await expect(getButton(page, /^Intro, part 1/)).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('dragging the playing part moves it, and it keeps playing', async ({
  page,
}) => {
  await makeSong(page);

  await dragTouch(
    page,
    page.getByTestId('part-handle-0'),
    page.getByTestId('part-handle-2'),
  );

  await expect(getButton(page, /^Intro, part 3/)).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test.describe('with more parts than fit', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a part held at the edge scrolls the list and drops at its end', async ({
    page,
  }) => {
    await makeSong(page);
    await tapButton(page, 'Stop');
    const lastRow = page.getByTestId(/^part-\d+$/).last();
    const { x, y } = await getPoint(page.getByTestId('part-handle-0'));

    await touchDown(page, { x, y });
    for (let fingerY = y + 10; fingerY < 580; fingerY += 30) {
      await touchMove(page, { x, y: fingerY });
    }
    await expect(lastRow).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('part-1')).not.toBeInViewport();
    await touchUp(page);

    await expect(lastRow).toContainText('Intro');
  });

  test('the playing part comes into view', async ({ page }) => {
    await makeSong(page);
    await tapButton(page, 'Stop');
    await page
      .getByTestId(/^part-\d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(page.getByTestId('part-0')).not.toBeInViewport();

    await tapButton(page, 'Play');

    await expect(page.getByTestId('part-0')).toBeInViewport();
  });
});

test('a tab keeps its canvas while another tab is shown', async ({ page }) => {
  await openApp(page, 'pro,sample-library');
  await openSavedBeat(page, 'Kitchen Disco');
  const padCanvas = await page.locator('canvas').first().elementHandle();

  await switchTab(page, 'Song');
  await switchTab(page, 'Pads');

  expect(await padCanvas?.evaluate(canvas => canvas.isConnected)).toBe(true);
});
