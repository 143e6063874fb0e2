import { act, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { hasSteps } from '../../../core/beat';
import { pressControl } from '../../../app/__tests__/renderApp';
import {
  closeSheet,
  getStepName,
  openSequencer,
  tapStep,
  undo,
} from '../../sequencer/__tests__/sequencerDriver';

jest.useFakeTimers();

async function previewHouse(options?: Parameters<typeof openSequencer>[1]) {
  const app = await openSequencer([], options);
  pressControl('button', 'Starter grooves');
  pressControl('radio', /^House/);
  await act(app.waitUntilIdle);
  return app;
}

describe('starter grooves', () => {
  it('are eight, and none is chosen at first', async () => {
    await openSequencer();
    pressControl('button', 'Starter grooves');
    expect(screen.getAllByRole('radio', { name: /BPM/ })).toHaveLength(8);
    expect(
      screen.getByRole('button', { name: 'Tap a groove to hear it' }),
    ).toBeDisabled();
  });

  it('are offered only while the beat has no steps', async () => {
    await openSequencer();
    tapStep(0);
    expect(
      screen.queryByRole('button', { name: 'Starter grooves' }),
    ).toBeNull();
  });

  it("play on the beat's kit without changing the beat", async () => {
    const app = await previewHouse({ kitId: 'lofi' });
    act(() => app.advanceTo(600));
    expect(app.listStartTimesMs(/lofi\/kick/).slice(0, 2)).toEqual([0, 484]);
    expect(measurePeak((await app.render()).left)).toBeGreaterThan(0.1);
    expect(hasSteps(app.editor.getBeat())).toBe(false);
  });

  it('stop on a second tap', async () => {
    const app = await previewHouse();
    pressControl('radio', /^House/);
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });

  it('stop when the sheet closes', async () => {
    const app = await previewHouse();
    await closeSheet('Close');
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });

  it('become the beat of a free user, as one undo entry', async () => {
    const app = await previewHouse({ isPro: false });
    const emptyBeat = app.editor.getBeat();
    await closeSheet('Use House');
    expect(app.editor.getBeat()).toMatchObject({ bpm: 124, bars: 2 });
    expect(getStepName(0)).toBe('Kick, step 1, on');
    undo(app);
    expect(app.editor.getBeat()).toEqual(emptyBeat);
  });
});
