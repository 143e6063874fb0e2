import { expect, openApp, startNewBeat, switchTab, test } from './support';

/** The page, its scripts, CanvasKit, the fonts and the samples. */
const APP_FILE_PATTERN = /^\/$|\.(bundle|css|js|ttf|wasm|wav)$/;

test('requests nothing but its own files while a beat is made, saved, unlocked and exported', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  const socketUrls = [];
  page.context().on('request', request => requests.push(request));
  page.on('websocket', socket => socketUrls.push(socket.url()));
  const tapButton = (name, parent = page) =>
    parent.getByRole('button', { name, exact: true }).last().tap();

  await openApp(page);
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
  await page.getByTestId('step-button-0').tap();
  await tapButton('Play');
  await tapButton('Save');
  await tapButton('Save', page.getByRole('dialog'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton('Export');
  await tapButton('Buy');
  const download = page.waitForEvent('download');
  await tapButton('Export', page.getByRole('dialog'));
  await download;

  const otherRequests = requests.filter(request => {
    const { origin, pathname } = new URL(request.url());
    const isAppFile = origin === baseURL && APP_FILE_PATTERN.test(pathname);
    return !(isAppFile && request.method() === 'GET');
  });
  expect(requests.length).toBeGreaterThan(0);
  expect(otherRequests.map(request => request.url())).toEqual([]);
  expect(socketUrls).toEqual([]);
});
