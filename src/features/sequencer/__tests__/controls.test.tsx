import { act, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { performAction, pressControl } from '../../../app/__tests__/renderApp';
import {
  closeSheet,
  getStepName,
  listHitTimesMs,
  longPressStep,
  openSequencer,
  playUntil,
  selectRow,
  tapStep,
  undo,
} from './sequencerDriver';

jest.useFakeTimers();

describe('the length', () => {
  const twoBarSteps = [0, 16, 20].map(index => ({ index, voice: 'kick' }));

  it('acceptance check 6: copies bar 1 into bar 2 and doubles the loop', async () => {
    const app = await openSequencer([
      { index: 0, voice: 'rim' },
      { index: 8, voice: 'rim' },
    ]);
    pressControl('radio', '2 bars');
    pressControl('tab', 'Bar 2');
    selectRow('rim');
    expect([16, 17, 24].map(getStepName)).toEqual([
      'Rim, step 17, on',
      'Rim, step 18, off',
      'Rim, step 25, on',
    ]);

    // Without this hit, the bars differ and the loop's length can be heard.
    tapStep(24);
    tapStep(24);
    act(() => app.clock.advance(3000));
    playUntil(app, 7500);
    const { left } = await app.render();
    const audibleSeconds = [0, 1, 2, 3, 4, 5, 6, 7].filter(
      seconds => measurePeak(left, seconds, seconds + 0.05) > 0.02,
    );
    expect(audibleSeconds).toEqual([0, 1, 2, 4, 5, 6]);
  });

  it('asks before dropping bar 2', async () => {
    const app = await openSequencer(twoBarSteps, { bars: 2 });
    pressControl('radio', '1 bar');
    expect(screen.getByText('Its 2 steps will be removed.')).toBeOnTheScreen();
    await closeSheet('Cancel');
    expect(app.editor.getBeat().bars).toBe(2);
  });

  it('drops bar 2 and shows bar 1 once confirmed', async () => {
    const app = await openSequencer(twoBarSteps, { bars: 2 });
    pressControl('tab', 'Bar 2');
    pressControl('radio', '1 bar');
    await closeSheet('Keep one bar');
    expect(app.editor.getBeat().tracks[0]?.steps).toMatchObject([{ index: 0 }]);
    expect(getStepName(0)).toBe('Kick, step 1, on');
  });

  it('never turns the page during playback', async () => {
    const app = await openSequencer(twoBarSteps, { bars: 2 });
    playUntil(app, 2500);
    expect(screen.getByRole('tab', { name: 'Bar 1' })).toBeSelected();
  });
});

describe('timing', () => {
  it('delays odd steps by the chosen swing', async () => {
    const app = await openSequencer([{ index: 1, voice: 'rim' }]);
    while (app.editor.getBeat().swing < 50) {
      performAction('Swing', 'increment');
    }
    playUntil(app, 500);
    expect(listHitTimesMs(app, /rim/, 500)).toEqual([158]);
  });

  it('turns humanize on', async () => {
    const app = await openSequencer();
    pressControl('checkbox', 'Humanize');
    expect(screen.getByRole('checkbox', { name: 'Humanize' })).toBeChecked();
    expect(app.editor.getBeat().humanize).toBe(true);
  });
});

describe('rows', () => {
  it('adds and selects a bass row', async () => {
    await openSequencer([], { isPro: false });
    pressControl('button', 'Add row');
    await closeSheet(/^Bass,/);
    expect(getStepName(0)).toBe('Bass, step 1, off');
  });

  it('keeps the selected row and the shown bar across tabs', async () => {
    await openSequencer([], { bars: 2 });
    selectRow('snare');
    pressControl('tab', 'Bar 2');
    pressControl('tab', 'Mixer');
    pressControl('tab', 'Sequencer');
    expect(await screen.findByLabelText('Snare, step 17, off')).toBeTruthy();
  });

  it('offers only the instruments that have no row', async () => {
    await openSequencer([{ index: 0, voice: '36' }]);
    pressControl('button', 'Add row');
    expect(
      screen.getAllByTestId(/^add-row-/).map(row => row.props.testID),
    ).toEqual(['add-row-synth', 'add-row-epiano']);
  });

  it('clears the selected row in both bars, and no other row', async () => {
    const app = await openSequencer(
      [
        { index: 0, voice: 'kick' },
        { index: 16, voice: 'kick' },
        { index: 4, voice: 'snare' },
      ],
      { bars: 2 },
    );
    pressControl('button', 'Clear row');
    expect(app.editor.getBeat().tracks[0]?.steps).toMatchObject([
      { voice: 'snare' },
    ]);
    expect(screen.getByText('Kick row cleared')).toBeOnTheScreen();
  });

  it('removes a cleared melodic row, and undoes both edits', async () => {
    const app = await openSequencer([{ index: 0, voice: '36' }]);
    selectRow('bass');
    pressControl('button', 'Clear row');
    pressControl('button', 'Remove row');
    expect(screen.queryByTestId('row-label-bass')).toBeNull();
    expect(getStepName(0)).toBe('Kick, step 1, off');
    undo(app);
    undo(app);
    expect(getStepName(0)).toBe('Bass, step 1, on');
  });
});

describe('without Pro', () => {
  it('opens the Paywall instead of adding a Synth row', async () => {
    const app = await openSequencer([], { isPro: false });
    pressControl('button', 'Add row');
    pressControl('button', /^Synth, locked/);
    expect(await screen.findByText('Tactus Pro')).toBeOnTheScreen();
    expect(app.editor.getBeat().tracks).toHaveLength(1);
  });

  it.each([
    ['tap', tapStep],
    ['long-press', longPressStep],
  ])('opens the Paywall on a %s in a locked row', async (_, touchStep) => {
    const app = await openSequencer([], { isPro: false, kitId: 'trap' });
    expect(
      screen.getByRole('button', { name: 'Kick, locked' }),
    ).toBeOnTheScreen();
    touchStep(0);
    expect(await screen.findByText('Tactus Pro')).toBeOnTheScreen();
    expect(getStepName(0)).toBe('Kick, step 1, off');
    expect(app.listVoices()).toEqual([]);
  });
});
