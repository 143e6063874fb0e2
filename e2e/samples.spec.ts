import type { Page } from '@playwright/test';

import { readEncodedSine } from '../dev/testing/testAudioFiles';
import {
  dragTouch,
  expect,
  getButton,
  getPoint,
  tapButton,
  test,
  touchDown,
  touchMove,
  touchUp,
  waitForText,
} from './support';
import { importAudioFile, importLoop, openKickSheet } from './support/samples';

async function readMarkerSeconds(page: Page, name: string): Promise<number> {
  const marker = page.getByRole('slider', { name, exact: true });
  return Number(await marker.getAttribute('aria-valuenow')) / 44100;
}

const getWaveformPoint = (page: Page, fraction: number) =>
  getPoint(page.getByTestId('waveform'), fraction);

async function dragWaveform(
  page: Page,
  from: number,
  to: number,
): Promise<void> {
  await dragTouch(
    page,
    await getWaveformPoint(page, from),
    await getWaveformPoint(page, to),
  );
}

test('dragging a handle trims, and more finely when zoomed in', async ({
  page,
}) => {
  await importLoop(page);
  await dragWaveform(page, 0.01, 0.51);
  await expect
    .poll(() => readMarkerSeconds(page, 'Trim start'))
    .toBeCloseTo(1.6, 1);

  await tapButton(page, 'Zoom in');
  await dragWaveform(page, 0.5, 0.8);
  await expect
    .poll(() => readMarkerSeconds(page, 'Trim start'))
    .toBeCloseTo(1.92, 1);
});

test('a pinch zooms and trims nothing', async ({ page }) => {
  await importLoop(page);
  const getFingers = (spread: number) =>
    Promise.all(
      [0.5 - spread, 0.5 + spread].map(fraction =>
        getWaveformPoint(page, fraction),
      ),
    );
  await touchDown(page, ...(await getFingers(0.1)));
  for (const spread of [0.15, 0.2, 0.3, 0.4]) {
    await touchMove(page, ...(await getFingers(spread)));
  }
  await touchUp(page);

  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  expect(await readMarkerSeconds(page, 'Trim start')).toBe(0);
});

test("an MP3 imports with the browser's decoder", async ({ page }) => {
  await openKickSheet(page);
  await importAudioFile(page, 'Sine.mp3', readEncodedSine('sine.mp3'));

  await waitForText(page, '0.00 s – 0.50 s');
});

test("the browser's microphone records onto a pad", async ({
  page,
  context,
}) => {
  await context.grantPermissions(['microphone']);
  await openKickSheet(page);
  await tapButton(page, 'Record a sound');
  // Chromium's fake device beeps about once a second.
  await expect(page.getByTestId('recording-time')).toHaveText(/0:0[2-9]/);
  await tapButton(page, 'Stop recording');

  await expect(page.getByRole('heading', { name: 'Take 1' })).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Trim end' })).toBeAttached();
});
