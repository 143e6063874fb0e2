import { test as baseTest, expect } from '@playwright/test';

interface Fixtures {
  /**
   * Uncaught errors and console errors so far. The test fails unless this is
   * empty at its end, so a test that provokes an error removes it.
   */
  pageErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await runTest(errors);
      expect(errors, 'page errors and console errors').toEqual([]);
    },
    { auto: true },
  ],
});
