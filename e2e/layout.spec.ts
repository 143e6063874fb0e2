import {
  expect,
  getButton,
  getPoint,
  openApp,
  startNewBeat,
  tapButton,
  test,
} from './support';
import {
  createLoopFile,
  importAudioFile,
  openPadSheet,
} from './support/samples';

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('the kits and Repeat share one row at 130 % text', async ({ page }) => {
    await openApp(page);
    await page.evaluate(() => window.preview.setFontScale(1.3));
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
    for (let sectionCount = 1; sectionCount < 8; sectionCount += 1) {
      await tapButton(page, 'Add section');
    }

    await expect(page.getByTestId('section-H')).toBeInViewport({ ratio: 0.95 });
  });
});

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('the button of Chop is in view without scrolling', async ({ page }) => {
    await openApp(page);
    await startNewBeat(page);
    await openPadSheet(page, 'tomLow');
    await importAudioFile(page, 'Loop.wav', createLoopFile(3.2));
    await tapButton(page, 'Chop to pads');

    await expect(getButton(page, 'Put on 8 pads')).toBeInViewport({ ratio: 1 });
  });
});
