import { act, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { listTestSteps } from '../../../../dev/testing/testBeats';
import { performAction, pressControl } from '../../../app/__tests__/renderApp';
import {
  closeSheet,
  getStepName,
  listHitIndexes,
  listHitTimesMs,
  openSequencer,
  playUntil,
  selectRow,
  tapStep,
  undo,
} from './sequencerDriver';

jest.useFakeTimers();

const TWO_BAR_STEPS = [0, 16, 20].map(index => ({ index, voice: 'kick' }));

describe('the length', () => {
  it('acceptance check 6: copies bar 1 into bar 2 and doubles the loop', async () => {
    const app = await openSequencer([
      { index: 0, voice: 'rim' },
      { index: 8, voice: 'rim' },
    ]);
    pressControl('button', 'Increase length');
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
    const app = await openSequencer(TWO_BAR_STEPS, { bars: 2 });
    pressControl('button', 'Decrease length');
    expect(screen.getByText('Its 2 notes will be removed.')).toBeOnTheScreen();
    await closeSheet('Cancel');
    expect(app.editor.getSection().bars).toBe(2);
  });

  it('drops bar 2 and shows bar 1 once confirmed', async () => {
    const app = await openSequencer(TWO_BAR_STEPS, { bars: 2 });
    pressControl('tab', 'Bar 2');
    pressControl('button', 'Decrease length');
    await closeSheet('Keep one bar');
    expect(listHitIndexes(app, 'kick')).toEqual([0]);
    expect(getStepName(0)).toBe('Kick, step 1, on');
  });

  it('tells which held notes a shorter length cuts', async () => {
    const app = await openSequencer(
      [{ index: 12, voice: 36, lengthInSteps: 8 }],
      { bars: 2 },
    );
    pressControl('button', 'Decrease length');
    expect(
      screen.getByText('1 held note will be cut short.'),
    ).toBeOnTheScreen();
    await closeSheet('Keep one bar');
    expect(listTestSteps(app.editor.getBeat(), 'bass')).toMatchObject([
      { index: 12, lengthInSteps: 4 },
    ]);
  });

  it('names the bars that eight bars lose', async () => {
    await openSequencer([], { bars: 8 });
    pressControl('button', 'Decrease length');
    expect(
      screen.getByRole('heading', { name: 'Drop bars 5–8?' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('They have no notes.')).toBeOnTheScreen();
  });

  it('grows through 2, 4 and 8 bars, with a page for each', async () => {
    await openSequencer();
    const pageCounts = [1, 2, 3].map(() => {
      pressControl('button', 'Increase length');
      return screen.getAllByRole('tab', { name: /^Bar / }).length;
    });
    expect(pageCounts).toEqual([2, 4, 8]);
    expect(screen.getByRole('tab', { name: 'Bar 1' })).toBeSelected();
  });
});

describe('the page', () => {
  it('shows the bar that an undo changes', async () => {
    const app = await openSequencer([], { bars: 4 });
    pressControl('tab', 'Bar 3');
    tapStep(32);
    pressControl('tab', 'Bar 1');
    undo(app);
    expect(screen.getByRole('tab', { name: 'Bar 3' })).toBeSelected();
  });

  it('stays when an edit also changes the shown bar', async () => {
    await openSequencer(TWO_BAR_STEPS, { bars: 2 });
    pressControl('tab', 'Bar 2');
    pressControl('button', 'Clear row');
    expect(screen.getByRole('tab', { name: 'Bar 2' })).toBeSelected();
  });

  it('never turns during playback', async () => {
    const app = await openSequencer(TWO_BAR_STEPS, { bars: 2 });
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
