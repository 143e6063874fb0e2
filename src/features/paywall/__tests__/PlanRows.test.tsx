import { screen } from '@testing-library/react-native';

import type { Plan } from '../../../billing/billing';
import { renderWithPlan } from './paywallDriver';

jest.useFakeTimers();

async function openSettings(plan?: Plan) {
  const app = await renderWithPlan(plan);
  await app.press('Settings');
  return app;
}

it('names the plan, and returns to Free when it expires', async () => {
  const { billing, perform } = await openSettings('yearly');
  expect(screen.getByText('Pro, yearly')).toBeOnTheScreen();

  await perform(billing.expireSubscription);

  expect(screen.getByText('Free')).toBeOnTheScreen();
});

it.each([
  [undefined, 'success', 'No purchases found'],
  ['lifetime', 'success', 'Purchases restored'],
  [undefined, 'cancel', /^Restore cancelled/],
  [undefined, 'unreachable', 'Store unavailable, try later'],
] as const)(
  'restoring with plan %s and result %s says %s',
  async (plan, result, expectedMessage) => {
    const { billing, press } = await openSettings(plan);
    billing.setNextResult('restore', result);

    await press('Restore purchases');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

it('opens the store’s subscription page', async () => {
  const { billing, press } = await openSettings('weekly');

  await press('Manage subscription');

  expect(billing.getCallCount('manageSubscription')).toBe(1);
});

it('says so when the subscription page cannot open', async () => {
  const { billing, press } = await openSettings('weekly');
  billing.setReachable(false);

  await press('Manage subscription');

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});
