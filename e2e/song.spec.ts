import type { Page } from '@playwright/test';

import {
  dragTouch,
  expect,
  getButton,
  openApp,
  openSavedBeat,
  switchTab,
  tapButton,
  test,
} from './support';

async function makeSong(page: Page): Promise<void> {
  await openApp(page, 'pro,sample-library');
  await openSavedBeat(page, 'Kitchen Disco');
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

test('a tab keeps its canvas while another tab is shown', async ({ page }) => {
  await openApp(page, 'pro,sample-library');
  await openSavedBeat(page, 'Kitchen Disco');
  const padCanvas = await page.locator('canvas').first().elementHandle();

  await switchTab(page, 'Song');
  await switchTab(page, 'Pads');

  expect(await padCanvas?.evaluate(canvas => canvas.isConnected)).toBe(true);
});
