import type { Page } from '@playwright/test';

import { type ScreenshotState, tapButton, waitForText } from '../support';

type PurchaseResult = 'success' | 'cancel' | 'refuse' | 'pending' | 'slow';

async function openPaywall(page: Page, badgeName = 'Get Pro'): Promise<void> {
  await tapButton(page, badgeName);
  await waitForText(page, '$49.99');
}

function createPurchaseState(
  name: string,
  result: PurchaseResult,
  expectedText: string,
): ScreenshotState {
  return {
    name,
    async setUp(page) {
      await openPaywall(page);
      await page.evaluate(
        value => window.preview.billing.setNextResult('purchase', value),
        result,
      );
      await tapButton(page, 'Buy');
      await waitForText(page, expectedText);
    },
  };
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'offer', setUp: openPaywall },
  {
    name: 'loading',
    async setUp(page) {
      await page.evaluate(() =>
        window.preview.billing.setNextResult('getProducts', 'slow'),
      );
      await tapButton(page, 'Get Pro');
      await waitForText(page, 'Pro is optional');
    },
  },
  {
    name: 'store-unavailable',
    scenario: 'store-unreachable',
    async setUp(page) {
      await tapButton(page, 'Get Pro');
      await waitForText(page, 'Store unavailable, try later');
    },
  },
  createPurchaseState('buying', 'slow', 'Buy'),
  createPurchaseState('cancelled', 'cancel', 'Purchase cancelled'),
  createPurchaseState('refused', 'refuse', 'The store declined'),
  createPurchaseState('pending', 'pending', 'Waiting for approval'),
  createPurchaseState('success', 'success', 'Welcome to Pro'),
  {
    name: 'no-purchases',
    async setUp(page) {
      await openPaywall(page);
      await tapButton(page, 'Restore');
      await waitForText(page, 'No purchases found');
    },
  },
  {
    name: 'subscribed',
    scenario: 'pro',
    setUp: page => openPaywall(page, 'Pro'),
  },
  {
    name: 'upgraded-to-lifetime',
    scenario: 'pro',
    async setUp(page) {
      await openPaywall(page, 'Pro');
      await page.getByRole('radio', { name: /^Lifetime/ }).tap();
      await tapButton(page, 'Buy');
      await waitForText(page, 'Pro is yours for good');
    },
  },
];
