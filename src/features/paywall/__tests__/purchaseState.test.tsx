import { screen } from '@testing-library/react-native';

import { addTrack } from '../../../core/edits/trackEdits';
import { renderWithPlan } from './paywallDriver';

jest.useFakeTimers();

const REMINDER = 'Cancel your weekly subscription, or it keeps renewing.';

const getButton = (name: string) => screen.getByRole('button', { name });

describe('a subscription beside Lifetime', () => {
  async function reopenAfterLifetime() {
    const app = await renderWithPlan('weekly');
    await app.press('Pro');
    await app.press(/^Lifetime/, 'radio');
    await app.press('Buy');
    await app.press('Done');
    await app.press('Pro');
    return app;
  }

  it('keeps its reminder when the Paywall reopens', async () => {
    await reopenAfterLifetime();

    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
    expect(getButton('Manage subscription')).toBeOnTheScreen();
  });

  it('loses its reminder once it is cancelled', async () => {
    const { billing, press } = await reopenAfterLifetime();
    billing.cancelSubscription();

    await press('Manage subscription');

    expect(screen.getByText('There is nothing more to pay.')).toBeOnTheScreen();
  });
});

describe('after Close', () => {
  it.each([
    ['success', 'Pro is unlocked. Thank you.'],
    ['refuse', /^The store declined/],
  ] as const)(
    'announces a slow purchase with the result %s',
    async (result, expectedText) => {
      const { billing, clock, press, perform } = await renderWithPlan();
      const { purchase } = billing;
      billing.setNextResult('purchase', result);
      billing.purchase = id =>
        new Promise<void>(resolve => clock.setTimer(resolve, 5000)).then(() =>
          purchase(id),
        );
      await press('Get Pro');
      await press('Buy');
      await press('Close');

      await perform(() => clock.advance(5000));

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  async function closePendingPurchase() {
    const app = await renderWithPlan();
    app.billing.setNextResult('purchase', 'pending');
    await app.press('Get Pro');
    await app.press(/^Weekly/, 'radio');
    await app.press('Buy');
    await app.press('Close');
    return app;
  }

  it('still shows a pending purchase, and offers no second plan', async () => {
    const { press } = await closePendingPurchase();

    await press('Get Pro');

    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeDisabled();
  });

  it('announces the approval of a pending purchase', async () => {
    const { billing, perform } = await closePendingPurchase();

    await perform(billing.approvePendingPurchase);

    expect(screen.getByText('Pro is unlocked. Thank you.')).toBeOnTheScreen();
  });
});

it('enables Buy, and says why, when Restore has not replied for 30 s', async () => {
  const { billing, clock, press, perform } = await renderWithPlan();
  billing.setNextResult('restore', 'silent');
  await press('Get Pro');
  await press('Restore');
  expect(getButton('Buy')).toBeDisabled();

  await perform(() => clock.advance(30_000));

  expect(getButton('Buy')).toBeEnabled();
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

it('shows a suspended subscription in Settings, and sells no second plan', async () => {
  const { billing, press, perform } = await renderWithPlan('weekly');
  await perform(billing.suspendSubscription);
  await press('Settings');

  await press(/Your weekly plan is paused or on hold/);

  expect(screen.getByText('Paused or on hold')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
});

it('tells the user when Pro has ended', async () => {
  const { billing, perform } = await renderWithPlan('weekly');

  await perform(billing.expireSubscription);

  expect(screen.getByText(/^Pro has ended/)).toBeOnTheScreen();
});

describe('in the editor', () => {
  async function openTab(tabName: string) {
    const app = await renderWithPlan('weekly');
    await app.perform(app.library.startNewBeat);
    await app.press('New Beat');
    await app.press(tabName, 'tab');
    return app;
  }

  it('keeps Synth selected through a slow renewal check', async () => {
    const { billing, clock, services, press, perform } = await openTab('Keys');
    await press('Synth', 'radio');
    // The cached expiry passes, while the store still lists the plan.
    clock.jumpWallClock(8 * 86_400_000);
    billing.setNextResult('getEntitlements', 'slow');

    await perform(() => services.lifecycle.emit('foreground'));
    await perform(() => clock.advance(10_000));

    expect(screen.getByRole('radio', { name: 'Synth' })).toBeChecked();
  });

  async function lapseWithEmptySynthRow() {
    const app = await openTab('Sequencer');
    await app.perform(() => app.editor.apply(beat => addTrack(beat, 'synth')));
    await app.perform(app.billing.expireSubscription);
    return app;
  }

  it('lets a lapsed user change the length beside an empty Synth row', async () => {
    const { editor, press } = await lapseWithEmptySynthRow();
    await press('Section A');

    await press('2 bars', 'radio');

    expect(editor.getSection().bars).toBe(2);
  });

  it('lets a lapsed user start from a groove beside an empty Synth row', async () => {
    const { editor, proAccess, press } = await lapseWithEmptySynthRow();
    await press('Starter grooves');
    await press(/^House/, 'radio');

    await press('Use House');

    expect(editor.getBeat().bpm).toBe(124);
    expect(proAccess.store.getState().paywallRequest).toBeNull();
  });
});
