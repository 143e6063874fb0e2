import {
  dragTouch,
  expect,
  getButton,
  getPoint,
  openApp,
  startNewBeat,
  tapWhileHolding,
  test,
  touchUp,
} from './support';

test('editor controls take a second finger while a pad is held', async ({
  page,
}) => {
  await openApp(page);
  await startNewBeat(page);
  const pad = await getPoint(page.getByTestId('pad-kick'));

  await tapWhileHolding(page, pad, getButton(page, 'Increase tempo'));
  await expect(page.getByTestId('bpm-value')).toHaveText('121');
  await touchUp(page);

  await tapWhileHolding(page, pad, getButton(page, 'Undo'));
  await expect(page.getByTestId('bpm-value')).toHaveText('120');
  await touchUp(page);

  const tab = page.getByRole('tab', { name: 'Mixer' });
  await tapWhileHolding(page, pad, tab);
  await expect(tab).toHaveAttribute('aria-selected', 'true');
});

test('a drag that starts on a row scrolls the list and opens nothing', async ({
  page,
}) => {
  await openApp(page, 'pro,large-library');
  const rows = page.getByTestId('beat-row');
  const start = await getPoint(rows.nth(3));

  await dragTouch(page, start, { x: start.x, y: start.y - 300 });

  await expect(rows.first()).not.toBeInViewport();
  await expect(getButton(page, 'New Beat')).toBeVisible();
});
