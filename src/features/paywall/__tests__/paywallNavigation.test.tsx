import { screen } from '@testing-library/react-native';

import { renderWithPlan } from './paywallDriver';

jest.useFakeTimers();

async function requestProAction() {
  const app = await renderWithPlan();
  const action = jest.fn(() => screen.queryByText('Tactus Pro'));
  await app.perform(() => app.proAccess.requirePro({ kind: 'export' }, action));
  return { ...app, action };
}

describe('the action that opened the Paywall', () => {
  it('runs once after a purchase, with the Paywall closed', async () => {
    const { action, press } = await requestProAction();

    await press('Buy');

    expect(action.mock.results).toEqual([{ type: 'return', value: null }]);
    expect(screen.getByText('Pro is unlocked. Thank you.')).toBeOnTheScreen();
  });

  it('is dropped by Close, and the next request opens the Paywall again', async () => {
    const { action, proAccess, press, perform } = await requestProAction();

    await press('Close');
    await perform(() => proAccess.requirePro({ kind: 'export' }));
    await press('Buy');
    await press('Done');

    expect(action).not.toHaveBeenCalled();
  });

  it('waits while the terms are open when an approval arrives', async () => {
    const { action, billing, press, perform } = await requestProAction();
    billing.setNextResult('purchase', 'pending');
    await press('Buy');
    await press('Terms');

    await perform(billing.approvePendingPurchase);
    expect(action).not.toHaveBeenCalled();

    await press(/^(Close|Back)$/);
    expect(action).toHaveBeenCalledTimes(1);
  });
});

describe('kit previews', () => {
  it('plays two bars of a locked kit with its presets without changing the editor’s beat', async () => {
    const app = await renderWithPlan();
    const beat = app.editor.getBeat();
    await app.press('Get Pro');

    await app.press('Hear Trap');
    expect(screen.getByRole('button', { name: 'Stop Trap' })).toBeOnTheScreen();
    await app.perform(() => app.advanceTo(4000));

    const soundIds = app
      .listVoices()
      .map(voice => voice.sampleFile.split('/')[0]);
    expect(new Set(soundIds)).toEqual(
      new Set(['trap', '808', 'bell', 'piano']),
    );
    expect(screen.getByRole('button', { name: 'Hear Trap' })).toBeOnTheScreen();
    expect(app.editor.getBeat()).toBe(beat);
  });

  it.each(['Stop Lo-Fi', 'Close'])('stops on %s', async name => {
    const { engine, press } = await renderWithPlan();
    await press('Get Pro');
    await press('Hear Lo-Fi');

    await press(name);

    expect(engine.transport.store.getState().status).toBe('stopped');
  });
});
