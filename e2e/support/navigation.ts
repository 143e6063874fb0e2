import { expect, type Page } from '@playwright/test';

const LOAD_TIMEOUT_MS = 90_000;

type EditorTab = 'Pads' | 'Keys' | 'Sequencer' | 'Mixer' | 'Song';

async function waitForApp(page: Page): Promise<void> {
  const message = page.locator('.preview-message');
  await expect(message.filter({ hasText: 'Building Tactus' })).toBeHidden({
    timeout: LOAD_TIMEOUT_MS,
  });
  expect(await message.allTextContents(), 'preview start-up error').toEqual([]);
}

/** `scenario` is a comma-separated list from dev/preview/scenarios.ts. */
export async function openApp(page: Page, scenario = ''): Promise<void> {
  await page.goto(`/?systemBars&scenario=${scenario}`);
  await waitForApp(page);
}

/** Restarts the app. Storage keeps its contents. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

/** Goes from the Library to the pads of a new beat. */
export async function startNewBeat(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'New Beat', exact: true }).tap();
  await expect(page.getByTestId('pad-kick')).toBeVisible();
}

/** Goes from the Library to the pads of the saved beat called `name`. */
export async function openSavedBeat(page: Page, name: string): Promise<void> {
  await page.getByTestId('beat-row').filter({ hasText: name }).tap();
  await expect(page.getByTestId('pad-kick')).toBeVisible();
}

export async function switchTab(page: Page, name: EditorTab): Promise<void> {
  const tab = page.getByRole('tab', { name, exact: true });
  await tab.tap();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}
