import {
  clearVoices,
  countTouches,
  dragTouch,
  expect,
  getButton,
  getCellPoint,
  getPoint,
  openApp,
  openEmptySequencer,
  openSequencer,
  readVoices,
  recordCommits,
  selectRow,
  takeCommits,
  tapButton,
  tapTargets,
  test,
  touchDown,
  touchMove,
  touchUp,
  waitForSheetToClose,
} from './support';

for (const [width, height] of [
  [390, 844],
  [360, 640],
  [844, 390],
] as const) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('sixteen hats take one touch on the grid', async ({ page }) => {
      await openEmptySequencer(page);
      const start = await getCellPoint(page, 'hatClosed', 0);
      const end = await getCellPoint(page, 'hatClosed', 15);
      const readTouchCount = await countTouches(page);
      await dragTouch(page, start, end);
      await expect(
        page.getByRole('button', { name: /^Hat, step \d+, on$/ }),
      ).toHaveCount(16);
      expect(await readTouchCount()).toBe(1);
    });

    test('a transposition takes three touches', async ({ page }) => {
      await openApp(page, 'save-limit');
      await openSequencer(page, 'Night Bus');
      const readTouchCount = await countTouches(page);
      await selectRow(page, 'bass');
      await tapButton(page, 'Row tools');

      await tapButton(page, 'Increase transpose');
      expect(await readTouchCount()).toBe(3);

      await tapButton(page, 'Done');
      await waitForSheetToClose(page);
      // A short screen shows the row's steps only outside the piano roll.
      if (height < 844) {
        await tapButton(page, 'All rows');
      }
      await expect(page.getByTestId('step-button-0')).toHaveAttribute(
        'aria-valuetext',
        /^C sharp 2/,
      );
    });

    test('dragging a note causes no React commit until it is dropped, and is one undo entry', async ({
      page,
    }) => {
      await recordCommits(page);
      await openEmptySequencer(page);
      await tapButton(page, 'Add row');
      await tapButton(page.getByRole('dialog'), /^Bass/);
      await waitForSheetToClose(page);
      const roll = page.getByTestId('piano-roll');
      const start = await getPoint(roll, 0.3, 0.55);
      await tapTargets(page, start);
      await expect(getButton(page, 'Delete note')).toBeEnabled();
      await tapButton(page, 'Lengthen note');
      await tapButton(page, 'Lengthen note');
      const startImage = await roll.screenshot();
      await clearVoices(page);
      await takeCommits(page);

      await touchDown(page, start);
      for (let offset = 5; offset <= 80; offset += 5) {
        await touchMove(page, { x: start.x + offset, y: start.y - offset });
      }
      await expect.poll(() => roll.screenshot()).not.toEqual(startImage);
      expect((await readVoices(page)).length).toBeGreaterThan(2);
      expect(await takeCommits(page)).toEqual([]);
      await touchUp(page);

      await tapButton(page, 'Undo');
      await tapTargets(page, start);
      await expect.poll(() => roll.screenshot()).toEqual(startImage);
    });
  });
}
