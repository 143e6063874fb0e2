import type { Page } from '@playwright/test';

import {
  dragTouch,
  getPoint,
  longPress,
  openSequencer,
  pinchTouch,
  type ScreenshotState,
  selectRow,
  switchTab,
  tapButton,
  tapTargets,
  waitForSheetToClose,
} from '../support';

async function openWithoutHint(page: Page, name: string): Promise<void> {
  await openSequencer(page, name);
  await tapButton(page, 'Got it');
}

async function openCellEditor(page: Page, rowId: string, index: number) {
  await selectRow(page, rowId);
  await longPress(
    page,
    page.getByTestId(`step-button-${index}`),
    page.getByRole('dialog'),
  );
}

async function closeSheet(page: Page): Promise<void> {
  await tapButton(page, 'Done');
  await waitForSheetToClose(page);
}

async function setSlider(page: Page, name: string, x: number): Promise<void> {
  await page.getByRole('slider', { name }).tap({ position: { x, y: 24 } });
}

async function addHatRolls(page: Page): Promise<void> {
  await openCellEditor(page, 'hatClosed', 10);
  await setSlider(page, 'Chance', 75);
  await tapButton(page, 'Increase step');
  await setSlider(page, 'Velocity', 50);
  for (const name of ['2 hits', '3 hits', '4 hits']) {
    await tapButton(page, 'Increase step');
    await page.getByRole('radio', { name }).tap();
  }
}

async function openPianoRoll(page: Page, rowId: string): Promise<void> {
  await openWithoutHint(page, 'Cold Open');
  await selectRow(page, rowId);
}

const PRO_LIBRARY = 'pro,sample-library';

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'empty', setUp: page => openSequencer(page) },
  {
    name: 'playing',
    scenario: 'save-limit',
    async setUp(page) {
      await openWithoutHint(page, 'Night Bus');
      await selectRow(page, 'snare');
      await tapButton(page, 'Play');
    },
  },
  {
    name: 'triplets',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openWithoutHint(page, 'Cold Open');
      await tapButton(page, 'Increase length');
      await selectRow(page, 'hatClosed');
      await tapButton(page, 'Clear row');
      await page.getByRole('checkbox', { name: 'Triplets' }).tap();
      const getStep = (index: number) =>
        page.getByTestId(`step-button-${index}`);
      await dragTouch(page, getStep(2), getStep(5));
      await dragTouch(page, getStep(8), getStep(11));
    },
  },
  {
    name: 'every-row',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openWithoutHint(page, 'Cold Open');
      await tapButton(page, 'Increase length');
      await tapButton(page, 'Increase length');
      await tapButton(page, 'Add row');
      await tapButton(page.getByRole('dialog'), /^Synth/);
      await waitForSheetToClose(page);
      await page.getByTestId('step-button-4').tap();
      await switchTab(page, 'Mixer');
      await page.getByRole('switch', { name: 'Mute Bass' }).tap();
      await switchTab(page, 'Sequencer');
      await selectRow(page, 'drums');
      await addHatRolls(page);
      await closeSheet(page);
      await tapButton(page, /more drums/);
    },
  },
  {
    name: 'piano-roll',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openPianoRoll(page, 'bass');
      const roll = page.getByTestId('piano-roll');
      await tapTargets(page, await getPoint(roll, 0.4, 0.2));
      await page.getByRole('checkbox', { name: 'Glide' }).tap();
    },
  },
  {
    name: 'piano-roll-empty',
    async setUp(page) {
      await openSequencer(page);
      await tapButton(page, 'Add row');
      await tapButton(page.getByRole('dialog'), /^Bass/);
      await waitForSheetToClose(page);
    },
  },
  {
    name: 'piano-roll-zoomed',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openPianoRoll(page, 'epiano');
      await pinchTouch(page, page.getByTestId('piano-roll'), 240, 80);
    },
  },
  {
    name: 'locked-rows',
    scenario: 'pro-lapsed',
    setUp: page => openWithoutHint(page, 'Cold Open'),
  },
  {
    name: 'screen-reader',
    scenario: `${PRO_LIBRARY},screen-reader`,
    setUp: page => openWithoutHint(page, 'Cold Open'),
  },
  {
    name: 'screen-reader-notes',
    scenario: `${PRO_LIBRARY},screen-reader`,
    async setUp(page) {
      await openPianoRoll(page, 'epiano');
      await tapButton(page, 'Increase selected note');
    },
  },
  {
    name: 'step-editor',
    scenario: 'save-limit',
    async setUp(page) {
      await openWithoutHint(page, 'Night Bus');
      await addHatRolls(page);
    },
  },
  {
    name: 'note-editor',
    scenario: 'save-limit',
    async setUp(page) {
      await openWithoutHint(page, 'Night Bus');
      await openCellEditor(page, 'bass', 10);
    },
  },
  {
    name: 'chord-editor',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openWithoutHint(page, 'Cold Open');
      await openCellEditor(page, 'epiano', 0);
    },
  },
  {
    name: 'drum-tools',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openWithoutHint(page, 'Cold Open');
      await tapButton(page, 'Row tools');
      await page.getByRole('radio', { name: 'Every 4 steps' }).tap();
    },
  },
  {
    name: 'note-tools',
    scenario: PRO_LIBRARY,
    async setUp(page) {
      await openPianoRoll(page, 'bass');
      await tapButton(page, 'Row tools');
      await tapButton(page, 'Increase transpose');
    },
  },
  {
    name: 'locked-tools',
    scenario: 'pro-lapsed',
    async setUp(page) {
      await openPianoRoll(page, 'epiano');
      await tapButton(page, 'Row tools');
    },
  },
  {
    name: 'add-row',
    async setUp(page) {
      await openSequencer(page);
      await tapButton(page, 'Add row');
    },
  },
  {
    name: 'shorten-section',
    scenario: 'save-limit',
    async setUp(page) {
      await openWithoutHint(page, 'Night Bus');
      await tapButton(page, 'Decrease length');
    },
  },
];
