import type { Page } from '@playwright/test';

/**
 * A screen or state for `npm run screenshots`. Each file in e2e/screenshots/
 * exports an array of these as `SCREENSHOTS`.
 */
export interface ScreenshotState {
  /** Kebab-case, unique in its file. */
  name: string;
  scenario?: string;
  /** Starts at the Library, at 390×844, and ends once the state is visible. */
  setUp(page: Page): Promise<void>;
}
