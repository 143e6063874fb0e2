import type { Page } from '@playwright/test';

import {
  expect,
  getPoint,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
  tapTargets,
} from '../support';

async function playInMixer(page: Page, beatName: string): Promise<void> {
  await page.getByTestId('beat-row').filter({ hasText: beatName }).tap();
  await switchTab(page, 'Mixer');
  await tapButton(page, 'Play');
}

async function setSlider(
  page: Page,
  name: string,
  fraction: number,
): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.tap({ trial: true });
  await tapTargets(page, await getPoint(slider, fraction));
}

async function openChannel(page: Page, name: string): Promise<void> {
  await playInMixer(page, 'Night Bus');
  await tapButton(page, `${name} effects`);
}

export const SCREENSHOTS: ScreenshotState[] = [
  {
    name: 'bass-channel',
    scenario: 'save-limit',
    async setUp(page) {
      await openChannel(page, 'Bass');
      await setSlider(page, 'Bass pan', 0.62);
      await setSlider(page, 'Bass tone', 0.25);
      await setSlider(page, 'Bass reverb', 0.6);
      await setSlider(page, 'Bass duck', 0.3);
    },
  },
  {
    name: 'drums-channel',
    scenario: 'save-limit',
    setUp: page => openChannel(page, 'Drums'),
  },
  {
    name: 'master-channel',
    scenario: 'save-limit',
    async setUp(page) {
      await openChannel(page, 'Master');
      await setSlider(page, 'Vinyl', 0.4);
    },
  },
  {
    name: 'one-track',
    async setUp(page) {
      await startNewBeat(page);
      await switchTab(page, 'Mixer');
    },
  },
  {
    name: 'solo',
    scenario: 'save-limit',
    async setUp(page) {
      await playInMixer(page, 'Night Bus');
      await page.getByRole('switch', { name: 'Solo Bass' }).tap();
    },
  },
  {
    name: 'four-tracks',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await playInMixer(page, 'Cold Open');
      await switchTab(page, 'Keys');
      await page.getByTestId('instrument-synth').tap();
      const recordButton = page.getByRole('button', { name: 'Record' });
      await recordButton.tap();
      await tapTargets(page, page.getByTestId('key-58'));
      await recordButton.tap();
      await switchTab(page, 'Mixer');
      await page.getByRole('switch', { name: 'Mute Bass' }).tap();
    },
  },
  {
    name: 'locked-kit',
    scenario: 'pro-lapsed',
    setUp: page => playInMixer(page, 'Cold Open'),
  },
  {
    name: 'drums',
    scenario: 'save-limit',
    async setUp(page) {
      await playInMixer(page, 'Night Bus');
      await tapButton(page, 'Drums effects');
      await tapButton(page, 'Mix each drum');
      await page.getByRole('checkbox', { name: 'Mute Kick' }).tap();
      await page.getByTestId('voice-hatClosed').tap();
      const slider = page.getByRole('slider', { name: 'Hat volume' });
      await tapTargets(page, await getPoint(slider, 0.6));
      await expect(slider).not.toHaveAttribute('aria-valuenow', '100');
    },
  },
];
