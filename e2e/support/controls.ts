import { expect, type Locator, type Page } from '@playwright/test';

/** The last match, which belongs to the top route when several routes have one. */
export function getButton(
  parent: Page | Locator,
  name: string | RegExp,
): Locator {
  return parent.getByRole('button', { name, exact: true }).last();
}

export function tapButton(
  parent: Page | Locator,
  name: string | RegExp,
): Promise<void> {
  return getButton(parent, name).tap();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}

export function waitForSheetToClose(page: Page): Promise<void> {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}
