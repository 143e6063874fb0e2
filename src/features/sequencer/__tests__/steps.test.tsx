import { act, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { listTestSteps } from '../../../../dev/testing/testBeats';
import { performAction, pressControl } from '../../../app/__tests__/renderApp';
import {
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

describe('tapping a step', () => {
  it('cycles off, on, ghost and off', async () => {
    await openSequencer();
    const names = [1, 2, 3].map(() => {
      tapStep(2);
      return getStepName(2);
    });
    expect(names).toEqual([
      'Kick, step 3, on',
      'Kick, step 3, ghost',
      'Kick, step 3, off',
    ]);
  });

  it('acceptance check 5: plays a ghost step quieter, and keeps it after saving and reopening', async () => {
    const app = await openSequencer([{ index: 12, voice: 'kick' }]);
    tapStep(2);
    tapStep(2);
    await act(() => app.library.saveBeat('Ghost'));
    const { id } = app.editor.getBeat();
    act(() => app.library.startNewBeat());
    expect(getStepName(2)).toBe('Kick, step 3, off');
    await act(() => app.library.openBeat(id));
    expect(getStepName(2)).toBe('Kick, step 3, ghost');

    // Lets the audition of the first tap end.
    act(() => app.clock.advance(3000));
    playUntil(app, 1900);
    const { left } = await app.render();
    const ratio = measurePeak(left, 0.25, 0.5) / measurePeak(left, 1.5, 1.75);
    // 0.35, give or take the difference between the kick's soft and hard samples.
    expect(ratio).toBeGreaterThan(0.2);
    expect(ratio).toBeLessThan(0.5);
  });

  it('plays a step that is turned on while stopped, and no other change', async () => {
    const app = await openSequencer();
    [0, 0, 0].forEach(tapStep);
    expect(app.listVoices(/kick/)).toHaveLength(1);
  });

  it('leaves a step added during playback to the loop', async () => {
    const app = await openSequencer();
    playUntil(app, 400);
    tapStep(4);
    act(() => app.advanceTo(2600));
    expect(listHitTimesMs(app, /kick/, 2600)).toEqual([500, 2500]);
  });

  it('is one undo entry a tap', async () => {
    const app = await openSequencer();
    [0, 0].forEach(tapStep);
    undo(app);
    expect(getStepName(0)).toBe('Kick, step 1, on');
  });

  it('starts a note within a held one, and leaves that one as it is', async () => {
    const app = await openSequencer(
      [{ index: 12, voice: 36, lengthInSteps: 8 }],
      { bars: 2 },
    );
    selectRow('bass');
    pressControl('tab', 'Bar 2');
    expect(getStepName(17)).toBe('Bass, step 18, held');
    tapStep(17);
    expect(listTestSteps(app.editor.getBeat(), 'bass')).toMatchObject([
      { index: 12, lengthInSteps: 8, ghost: false },
      { index: 17, lengthInSteps: 1 },
    ]);
  });
});

describe('a row in triplets', () => {
  it('has twelve steps a bar, which play a third of a quarter note apart', async () => {
    const app = await openSequencer();
    selectRow('rim');
    pressControl('checkbox', 'Triplets');
    [0, 1, 11].forEach(tapStep);
    expect(screen.getAllByTestId(/^step-button-\d/)).toHaveLength(12);
    act(() => app.clock.advance(1000));
    playUntil(app, 1990);
    expect(listHitTimesMs(app, /rim/, 1990)).toEqual([0, 167, 1833]);
  });

  it('moves no note when it is switched', async () => {
    const app = await openSequencer([{ index: 3, voice: 'kick' }]);
    const beat = app.editor.getBeat();
    pressControl('checkbox', 'Triplets');
    expect(getStepName(2)).toBe('Kick, step 3, on');
    expect(app.editor.getBeat()).toBe(beat);
  });
});

describe('the long-press hint', () => {
  it('is dismissed by the first long-press', async () => {
    const app = await openSequencer();
    expect(screen.getByText(/Hold a step/)).toBeOnTheScreen();
    longPressStep(0);
    expect(app.settings.store.getState().dismissedHints).toEqual([
      'stepLongPress',
    ]);
  });

  it('is dismissed by its button', async () => {
    await openSequencer();
    pressControl('button', 'Got it');
    expect(screen.queryByText(/Hold a step/)).toBeNull();
  });
});

it('opens the step editor with a screen reader action', async () => {
  await openSequencer();
  performAction('Kick, step 3, off', 'longpress');
  expect(screen.getByText('Kick · step 3')).toBeOnTheScreen();
});
