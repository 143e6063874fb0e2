import { fireEvent, screen } from '@testing-library/react-native';

import { type Plan, PRODUCT_IDS } from '../../../billing/billing';
import { renderWithPlan } from './paywallDriver';

jest.useFakeTimers();

const UNAVAILABLE = 'Store unavailable, try later';

async function openPaywall(plan?: Plan) {
  const app = await renderWithPlan(plan);
  await app.press(plan === undefined ? 'Get Pro' : 'Pro');
  return app;
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('prices', () => {
  it('lists the store’s three prices and selects Yearly', async () => {
    await openPaywall();

    const labels = screen
      .getAllByRole('radio')
      .map(option => option.props['aria-label']);
    expect(labels).toEqual([
      'Weekly, $2.99 per week',
      'Yearly, $24.99 per year',
      'Lifetime, $49.99 pay once',
    ]);
    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeChecked();
  });

  it.each([
    [/^Weekly/, /^\$2\.99 a week\. Renews until you cancel/],
    [/^Lifetime/, /^\$49\.99 once\./],
  ])('states the terms of %s', async (name, expectedTerms) => {
    const { press } = await openPaywall();

    await press(name, 'radio');

    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
  });

  it('selects another plan when the store does not sell Yearly', async () => {
    const { billing, press, entitlement } = await renderWithPlan();
    billing.getProducts = async () => [
      { id: PRODUCT_IDS.lifetime, kind: 'lifetime', price: '49,99 €' },
    ];
    await press('Get Pro');

    await press('Buy');

    expect(entitlement.store.getState().productId).toBe(PRODUCT_IDS.lifetime);
  });

  it('shows no price while loading, times out at 8 s and ignores the late reply', async () => {
    const { billing, clock, press, perform } = await renderWithPlan();
    billing.setNextResult('getProducts', 'slow');
    await press('Get Pro');

    await perform(() => clock.advance(7999));
    expect(screen.queryByText(/\$/)).toBeNull();
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();
    expect(getButton('Buy')).toBeDisabled();

    await perform(() => clock.advance(1));
    await perform(() => clock.advance(2000));
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('loads the prices on Try again', async () => {
    const { billing, press } = await renderWithPlan();
    billing.setNextResult('getProducts', 'unreachable');
    await press('Get Pro');

    await press('Try again');

    expect(screen.getByText('$24.99')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('confirms the purchase and changes the badge', async () => {
    const { press } = await openPaywall();

    await press('Buy');
    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();

    await press('Done');
    expect(getButton('Pro')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['refuse', /^The store declined/],
    ['pending', /^Waiting for approval/],
    ['unreachable', UNAVAILABLE],
    ['unverified', /^Your purchase couldn’t be verified/],
  ] as const)('explains the result %s and stays open', async (result, text) => {
    const { billing, press, proAccess } = await openPaywall();
    billing.setNextResult('purchase', result);

    await press('Buy');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(getButton('Buy')).toBeEnabled();
    expect(proAccess.isPro()).toBe(false);
  });

  it('confirms a pending purchase when it is approved', async () => {
    const { billing, press, perform } = await openPaywall();
    billing.setNextResult('purchase', 'pending');
    await press('Buy');

    await perform(billing.approvePendingPurchase);

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting for approval/)).toBeNull();
  });

  it('starts one purchase for two taps within a frame', async () => {
    const { billing, perform } = await openPaywall();
    billing.setNextResult('purchase', 'slow');
    const button = getButton('Buy');

    await perform(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(billing.getCallCount('purchase')).toBe(1);
    expect(getButton('Buy')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('grants a purchase that completes after Close', async () => {
    const { billing, clock, press, perform } = await openPaywall();
    billing.setNextResult('purchase', 'slow');
    await press('Buy');
    await press('Close');

    await perform(() => clock.advance(10_000));

    expect(getButton('Pro')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('says that no purchases were found', async () => {
    const { press } = await openPaywall();

    await press('Restore');

    expect(screen.getByText('No purchases found')).toBeOnTheScreen();
  });

  it('unlocks Pro with a purchase that the silent check missed', async () => {
    const { billing, press, perform } = await openPaywall();
    billing.setNextResult('getEntitlements', 'unreachable');
    await perform(() => billing.grantPlan('lifetime'));

    await press('Restore');

    expect(screen.getByText('Welcome to Pro')).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  it('does not sell a subscriber the same plan', async () => {
    await openPaywall('weekly');

    expect(screen.getByRole('radio', { name: /your plan$/ })).toBeChecked();
    expect(getButton('Your current plan')).toBeDisabled();
  });

  it.each([
    [/^Yearly/, /Replaces your weekly plan/, 'Plan changed'],
    [/^Lifetime/, /subscription keeps renewing/, /^Cancel your weekly/],
  ])('explains a change to %s', async (name, textBefore, textAfter) => {
    const { press } = await openPaywall('weekly');

    await press(name, 'radio');
    expect(screen.getByText(textBefore)).toBeOnTheScreen();

    await press('Buy');
    expect(screen.getByText(textAfter)).toBeOnTheScreen();
    expect(getButton('Manage subscription')).toBeOnTheScreen();
  });

  it('sells nothing to an owner of Lifetime', async () => {
    await openPaywall('lifetime');

    expect(screen.getByText('Pro, lifetime')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
