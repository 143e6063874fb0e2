import type { Page } from '@playwright/test';

import {
  longPress,
  openSavedBeat,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
  waitForSheetToClose,
} from '../support';

async function openEmptySequencer(page: Page): Promise<void> {
  await startNewBeat(page);
  await switchTab(page, 'Sequencer');
}

async function openSequencer(page: Page, name: string): Promise<void> {
  await openSavedBeat(page, name);
  await switchTab(page, 'Sequencer');
  await tapButton(page, 'Got it');
}

async function openCellEditor(page: Page, rowId: string, index: number) {
  await page.getByTestId(`row-label-${rowId}`).tap();
  await longPress(
    page,
    page.getByTestId(`step-button-${index}`),
    page.getByRole('dialog'),
  );
}

async function closeSheet(page: Page, buttonName = 'Done'): Promise<void> {
  await tapButton(page, buttonName);
  await waitForSheetToClose(page);
}

async function addRow(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Add row');
  await page.getByRole('dialog').getByRole('button', { name }).tap();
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

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'empty', setUp: openEmptySequencer },
  {
    name: 'playing',
    scenario: 'save-limit',
    async setUp(page) {
      await openSequencer(page, 'Night Bus');
      await page.getByTestId('row-label-snare').tap();
      await tapButton(page, 'Play');
    },
  },
  {
    name: 'every-row',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await openSequencer(page, 'Cold Open');
      await addRow(page, 'Synth');
      await page.getByTestId('step-button-4').tap();
      await openCellEditor(page, 'synth', 13);
      await page.getByTestId('note-key-63').tap();
      for (let count = 0; count < 4; count += 1) {
        await tapButton(page, 'Increase length');
      }
      await closeSheet(page);
      await addHatRolls(page);
      await closeSheet(page);
    },
  },
  {
    name: 'locked-rows',
    scenario: 'pro-lapsed',
    async setUp(page) {
      await openSequencer(page, 'Cold Open');
      await page.getByTestId('row-label-epiano').tap();
    },
  },
  {
    name: 'screen-reader',
    scenario: 'pro,sample-library,screen-reader',
    setUp: page => openSequencer(page, 'Cold Open'),
  },
  {
    name: 'step-editor',
    scenario: 'save-limit',
    async setUp(page) {
      await openSequencer(page, 'Night Bus');
      await addHatRolls(page);
    },
  },
  {
    name: 'note-editor',
    scenario: 'save-limit',
    async setUp(page) {
      await openSequencer(page, 'Night Bus');
      await openCellEditor(page, 'bass', 10);
    },
  },
  {
    name: 'chord-editor',
    scenario: 'pro,sample-library',
    async setUp(page) {
      await openSequencer(page, 'Cold Open');
      await openCellEditor(page, 'epiano', 0);
    },
  },
  {
    name: 'add-row',
    async setUp(page) {
      await openEmptySequencer(page);
      await tapButton(page, 'Add row');
    },
  },
  {
    name: 'drop-bar',
    scenario: 'save-limit',
    async setUp(page) {
      await openSequencer(page, 'Night Bus');
      await page.getByRole('radio', { name: '1 bar' }).tap();
    },
  },
  {
    name: 'grooves',
    async setUp(page) {
      await openEmptySequencer(page);
      await tapButton(page, 'Starter grooves');
      await page.getByRole('radio', { name: 'Trap' }).tap();
    },
  },
];
