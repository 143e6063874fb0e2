import type { Page } from '@playwright/test';

import { openApp, openSavedBeat, startNewBeat, switchTab } from './navigation';
import { getPoint } from './touch';

/** Goes from the Library to the Sequencer of the saved beat called `name`, or of a new beat. */
export async function openSequencer(page: Page, name?: string): Promise<void> {
  await (name === undefined ? startNewBeat(page) : openSavedBeat(page, name));
  await switchTab(page, 'Sequencer');
}

/** Opens the app and the Sequencer of a new beat. */
export async function openEmptySequencer(page: Page): Promise<void> {
  await openApp(page);
  await openSequencer(page);
}

export function selectRow(page: Page, rowId: string): Promise<void> {
  return page.getByTestId(`row-label-${rowId}`).tap();
}

/** The center of a drum cell of the grid. */
export async function getCellPoint(page: Page, rowId: string, column: number) {
  const { y } = await getPoint(page.getByTestId(`row-label-${rowId}`));
  const box = await page.getByTestId('drum-grid').boundingBox();
  if (box === null) {
    throw new Error('drum-grid is not visible.');
  }
  return { x: box.x + (box.width * (column + 0.5)) / 16, y };
}
