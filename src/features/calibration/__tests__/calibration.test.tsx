import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../app/__tests__/renderApp';

jest.useFakeTimers();

/** Opens the page on wireless headphones that connected without a route event. */
async function openCalibration() {
  const app = await renderApp();
  jest
    .spyOn(app.services.audioSession, 'getOutputRoute')
    .mockResolvedValue('wireless');
  pressButton('Settings');
  pressButton('Calibrate latency');
  await act(app.waitUntilIdle);
  return {
    ...app,
    async measureLatency(getOffsetMs: (tapIndex: number) => number) {
      pressButton('Start');
      await act(app.waitUntilIdle);
      for (let index = 0; index < 12; index += 1) {
        act(() => app.advanceTo(index * 1200 + getOffsetMs(index)));
        fireEvent(screen.getByTestId('tap-pad'), 'accessibilityTap');
      }
    },
  };
}

function expectLatency(value: string, source: string) {
  expect(screen.getByTestId('latency-value')).toHaveTextContent(value);
  expect(screen.getByText(source)).toBeOnTheScreen();
}

describe('the latency page', () => {
  it('shows the current route and its estimate', async () => {
    await openCalibration();
    expect(screen.getByText('Wireless output')).toBeOnTheScreen();
    expectLatency('180 ms', 'Estimated');
  });

  it('shows the measured latency', async () => {
    const app = await openCalibration();
    await app.measureLatency(() => 240);
    expectLatency('240 ms', 'Calibrated');
  });

  it('explains uneven taps and keeps the estimate', async () => {
    const app = await openCalibration();
    await app.measureLatency(tapIndex => tapIndex * 40);
    expect(screen.getByText('Too uneven')).toBeOnTheScreen();
    expectLatency('180 ms', 'Estimated');
  });

  it('adjusts by 5 ms and resets to the estimate', async () => {
    await openCalibration();
    pressButton('Increase delay');
    expectLatency('185 ms', 'Calibrated');
    pressButton('Reset to the estimate');
    expectLatency('180 ms', 'Estimated');
  });

  it('stops the pulse when it closes', async () => {
    const app = await openCalibration();
    pressButton('Start');
    await act(app.waitUntilIdle);
    pressButton('Close');
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });
});
