import type { Page } from '@playwright/test';

import type { FakeResult } from '../../dev/billing.fake';
import {
  type ScreenshotState,
  startNewBeat,
  tapButton,
  waitForText,
} from '../support';

async function openPaywall(page: Page, badgeName = 'Get Pro'): Promise<void> {
  await tapButton(page, badgeName);
  await waitForText(page, '$49.99');
}

function createPurchaseState(
  name: string,
  result: FakeResult,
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

async function openSettingsOnHold(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.billing.suspendSubscription());
  await tapButton(page, 'Settings');
  await waitForText(page, 'plan is paused or on hold');
  await page.getByText('Your beats stay').waitFor({ state: 'hidden' });
}

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'offer', setUp: openPaywall },
  {
    name: 'reason-kit',
    async setUp(page) {
      await startNewBeat(page);
      await page.getByTestId('kit-electro808').tap();
      await waitForText(page, '$49.99');
    },
  },
  {
    name: 'reason-limit',
    scenario: 'save-limit',
    async setUp(page) {
      await page.getByText('upgrade for unlimited').tap();
      await waitForText(page, '$49.99');
    },
  },
  {
    name: 'lapse-notice',
    scenario: 'pro',
    async setUp(page) {
      await page.evaluate(() => window.preview.billing.expireSubscription());
      await waitForText(page, 'Pro has ended');
    },
  },
  { name: 'settings-on-hold', scenario: 'pro', setUp: openSettingsOnHold },
  {
    name: 'on-hold',
    scenario: 'pro',
    async setUp(page) {
      await openSettingsOnHold(page);
      await page.getByText('plan is paused or on hold').tap();
      await waitForText(page, 'Resume your yearly');
    },
  },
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
  createPurchaseState('unverified', 'unverified', 'couldn’t be verified'),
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
