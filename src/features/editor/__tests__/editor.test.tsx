import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openNewBeat,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../app/__tests__/renderApp';
import { setKit } from '../../../core/edits/beatEdits';

function typeTempo(text: string) {
  performAction('Tempo', 'activate');
  fireEvent.changeText(screen.getByLabelText('Tempo in BPM'), text);
  pressButton('Set tempo');
}

// The Library's list and the navigator start timers that would fire outside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a new beat', () => {
  it('acceptance check 1: opens from the empty Library on Pads at 120 BPM, 1 bar, Core kit', async () => {
    const app = await renderApp({ isPro: false });
    expect(screen.getByText('No beats yet')).toBeOnTheScreen();
    act(() => app.library.startNewBeat());

    pressButton('New Beat');
    await act(app.waitUntilIdle);

    expect(screen.getByRole('tab', { name: 'Pads' })).toBeSelected();
    expect(screen.getByTestId('bpm-value')).toHaveTextContent('120');
    expect(screen.getByTestId('kit-core')).toBeChecked();
    expect(app.editor.getSection().bars).toBe(1);
  });

  it('has nothing to undo or redo', async () => {
    await openNewBeat();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  });
});

describe('tempo', () => {
  it('acceptance check 8: shows 120 BPM after four taps 0.5 s apart', async () => {
    const app = await openNewBeat();
    performAction('Tempo', 'decrement');
    expect(screen.getByTestId('bpm-value')).toHaveTextContent('119');

    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
      pressButton('Tap tempo');
      act(() => app.clock.advance(500));
    }

    expect(screen.getByTestId('bpm-value')).toHaveTextContent('120');
  });

  it('times a tap from when the finger lands, however long it stays', async () => {
    const app = await openNewBeat();
    const button = screen.getByRole('button', { name: 'Tap tempo' });
    for (const heldMs of [50, 300]) {
      fireEvent(button, 'pressIn');
      act(() => app.clock.advance(heldMs));
      fireEvent.press(button);
      act(() => app.clock.advance(600 - heldMs));
    }
    expect(screen.getByTestId('bpm-value')).toHaveTextContent('100');
  });

  it('undoes a series of taps as one change', async () => {
    const app = await openNewBeat();
    for (const intervalMs of [600, 700, 800, 0]) {
      pressButton('Tap tempo');
      act(() => app.clock.advance(intervalMs));
    }
    pressButton('Undo');
    expect(screen.getByTestId('bpm-value')).toHaveTextContent('120');
  });

  it.each([
    [' 92,4 ', '92'],
    ['240 bpm', '240'],
  ])(
    'sets the typed text "%s" as %s BPM and closes the sheet',
    async (text, expectedText) => {
      await openNewBeat();
      typeTempo(text);
      await waitFor(() =>
        expect(screen.queryByText('Set the tempo')).not.toBeOnTheScreen(),
      );
      expect(screen.getByTestId('bpm-value')).toHaveTextContent(expectedText);
    },
  );

  it.each(['fast', '12', '300'])(
    'keeps the tempo and the sheet, and names the range, for the typed text "%s"',
    async text => {
      const app = await openNewBeat();
      typeTempo(text);
      expect(
        screen.getByText('Type a number from 40 to 240.'),
      ).toBeOnTheScreen();
      expect(app.editor.getBeat().bpm).toBe(120);
    },
  );
});

it('lowers Quantize in the tempo sheet', async () => {
  const app = await openNewBeat();
  performAction('Tempo', 'activate');
  performAction('Quantize', 'decrement');
  expect(app.editor.getBeat().quantizeStrength).toBe(95);
});

describe('transport', () => {
  it('shows the count-in and then the recording', async () => {
    const app = await openNewBeat();
    pressButton('Record');
    expect(screen.getByLabelText('Counting in')).toHaveTextContent('1234');

    act(() => app.advanceTo(2100));

    expect(screen.queryByLabelText('Counting in')).toBeNull();
    expect(screen.getByTestId('editor-status')).toHaveTextContent('Recording');
  });

  it('cycles the count-in through 1 bar, 2 bars and off', async () => {
    const app = await openNewBeat();
    pressButton('Count-in, 1 bar');
    pressButton('Count-in, 2 bars');
    expect(app.recorder.store.getState().countInBars).toBe(0);
    pressButton('Count-in, off');
    expect(app.recorder.store.getState().countInBars).toBe(1);
  });

  it('keeps playing when the tab changes', async () => {
    await openNewBeat();
    pressButton('Play');
    pressControl('tab', 'Mixer');
    expect(screen.getByRole('tab', { name: 'Mixer' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('stops playing when Back leaves the editor from another tab', async () => {
    const app = await openNewBeat();
    pressButton('Play');
    pressControl('tab', 'Mixer');
    pressButton('Back');
    await act(app.waitUntilIdle);
    expect(screen.getByText('No beats yet')).toBeOnTheScreen();
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });
});

describe('a sample that fails to decode', () => {
  it('is reported until Try again loads it', async () => {
    const app = await openNewBeat();
    jest
      .spyOn(app.services.audio, 'decodeSample')
      .mockRejectedValueOnce(new Error('Decoding failed'));
    await act(async () => {
      app.editor.apply(beat => setKit(beat, 'trap'));
      await app.waitUntilIdle();
    });
    expect(
      screen.getByText('Some sounds couldn’t be loaded.'),
    ).toBeOnTheScreen();

    pressButton('Try again');
    await act(app.waitUntilIdle);

    expect(screen.queryByText('Some sounds couldn’t be loaded.')).toBeNull();
  });
});
