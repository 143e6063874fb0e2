import {
  expect,
  openApp,
  startNewBeat,
  switchTab,
  tapButton,
  test,
} from './support';

/** The page, its scripts, CanvasKit, the fonts and the samples. */
const APP_FILE_PATTERN = /^\/$|\.(bundle|css|flac|js|ttf|wasm|wav)$/;

test('requests nothing but its own files while a beat is made, saved, unlocked and exported', async ({
  page,
  baseURL,
}) => {
  const requests = [];
  const socketUrls = [];
  page.context().on('request', request => requests.push(request));
  page.on('websocket', socket => socketUrls.push(socket.url()));

  await openApp(page);
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
  await page.getByTestId('step-button-0').tap();
  await tapButton(page, 'Play');
  await tapButton(page, 'Save');
  await tapButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Export');
  await tapButton(page, 'Export with Pro');
  const download = page.waitForEvent('download');
  await tapButton(page, 'Buy');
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
