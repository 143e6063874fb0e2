import { expect, type Locator, type Page } from '@playwright/test';

/** The last match, which belongs to the top route when several routes have one. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).tap();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}

export function waitForSheetToClose(page: Page): Promise<void> {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}
