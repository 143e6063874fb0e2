import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getPoint,
  openApp,
  openSavedBeat,
  openSequencer,
  startNewBeat,
  switchTab,
  tapButton,
  test,
} from './support';
import {
  createLoopFile,
  importAudioFile,
  openPadSheet,
} from './support/samples';

async function openAppWithLargeText(page: Page, scenario?: string) {
  await openApp(page, scenario);
  await page.evaluate(() => window.preview.setFontScale(1.3));
}

async function addSections(page: Page, count: number) {
  for (let index = 0; index < count; index += 1) {
    await tapButton(page, 'Add section');
  }
}

test('a sheet shows that more rows follow until it is scrolled to its end', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Start from a groove');
  const indicator = page.getByRole('dialog').getByTestId('overflow-indicator');
  await expect(indicator).toBeVisible();

  await page
    .getByText(/^With Pro, each groove/)
    .evaluate(caption => caption.scrollIntoView());
  await expect(indicator).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the kits and Repeat share one row at 130 % text', async ({ page }) => {
    await openAppWithLargeText(page);
    await startNewBeat(page);

    const kit = await getPoint(page.getByTestId('kit-core'));
    const repeat = await getPoint(
      page.getByRole('checkbox', { name: 'Repeat' }),
    );
    expect(repeat.y).toBe(kit.y);
  });

  test('the eighth section is in view once it is added', async ({ page }) => {
    await openApp(page);
    await startNewBeat(page);
    await addSections(page, 7);

    await expect(page.getByTestId('section-H')).toBeInViewport({ ratio: 0.95 });
  });

  test('a section that does not fit the Song tab is cut in half', async ({
    page,
  }) => {
    await openApp(page, 'pro,sample-library');
    await openSavedBeat(page, 'Sunday Tape');
    await switchTab(page, 'Song');

    const lastButton = getButton(page, 'Add section F to the song');
    await expect(lastButton).toBeInViewport({ ratio: 0.45 });
    await expect(lastButton).not.toBeInViewport({ ratio: 0.55 });
  });

  test('Edit leaves the pads in position at 130 % text', async ({ page }) => {
    await openAppWithLargeText(page);
    await startNewBeat(page);
    const pads = page.getByTestId('drum-pads');
    const expectedBox = await pads.boundingBox();
    await tapButton(page, 'Edit a pad');

    await expect(page.getByTestId('edit-pad-kick')).toBeVisible();
    expect(await pads.boundingBox()).toEqual(expectedBox);
  });

  test('a song’s details take one line of the Library at 130 % text', async ({
    page,
  }) => {
    await openAppWithLargeText(page, 'pro,sample-library');

    const details = await page.getByText(/song · Lo-Fi$/).boundingBox();
    expect(details?.height).toBeLessThan(22);
  });

  test('the song’s track headings stay apart at 130 % text', async ({
    page,
  }) => {
    await openAppWithLargeText(page, 'pro,sample-library');
    await openSavedBeat(page, 'Sunday Tape');
    await switchTab(page, 'Song');

    const textWidth = await page
      .getByText('Piano', { exact: true })
      .evaluate(heading => {
        const range = document.createRange();
        range.selectNodeContents(heading);
        return range.getBoundingClientRect().width;
      });
    // A column is 44 wide.
    expect(textWidth).toBeLessThan(37);
  });
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('Chop shows what it replaces and its button without scrolling, at 130 % text', async ({
    page,
  }) => {
    await openAppWithLargeText(page);
    await startNewBeat(page);
    await openPadSheet(page, 'tomLow');
    await importAudioFile(page, 'Loop.wav', createLoopFile(3.2));
    await tapButton(page, 'Chop to pads');

    await expect(getButton(page, 'Put on 8 pads')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/^Replaces the top two rows/)).toBeInViewport({
      ratio: 1,
    });
  });

  test('the Sequencer shows six sections beside four bars at 130 % text', async ({
    page,
  }) => {
    await openAppWithLargeText(page, 'pro,sample-library');
    await openSequencer(page, 'Sunday Tape');

    await expect(page.getByTestId('section-F')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('tab', { name: 'Bar 4' })).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('the Sequencer shows every drum of a section with notes', async ({
    page,
  }) => {
    await openApp(page, 'save-limit');
    await openSequencer(page, 'Night Bus');

    await expect(page.getByTestId('row-label-cowbell')).toBeInViewport({
      ratio: 0.95,
    });
  });
});
