import { act, fireEvent, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { performAction, pressControl } from '../../../app/__tests__/renderApp';
import {
  closeSheet,
  getStepDetails,
  getStepName,
  listHitTimesMs,
  longPressStep,
  openSequencer,
  playUntil,
  selectRow,
  undo,
} from './sequencerDriver';

jest.useFakeTimers();

function pressKey(midiNote: number) {
  fireEvent.press(screen.getByTestId(`note-key-${midiNote}`));
}

function expectTitle(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('the step editor', () => {
  it('leaves an empty step off until a value is chosen', async () => {
    await openSequencer();
    longPressStep(3);
    expectTitle('No hit');
    expect(getStepName(3)).toBe('Kick, step 4, off');
    pressControl('button', 'Add hit');
    expect(getStepName(3)).toBe('Kick, step 4, on');
  });

  it('makes a hi-hat roll over two steps without closing', async () => {
    const app = await openSequencer();
    selectRow('hatClosed');
    longPressStep(4);
    pressControl('radio', '3 hits');
    pressControl('button', 'Increase step');
    pressControl('radio', '4 hits');
    expectTitle('Roll of 4');
    act(() => app.clock.advance(1000));
    playUntil(app, 1000);
    expect(listHitTimesMs(app, /hatClosed/, 1000)).toEqual([
      500, 542, 583, 625, 656, 688, 719,
    ]);
  });

  it('plays a roll as it is chosen', async () => {
    const app = await openSequencer();
    longPressStep(0);
    pressControl('radio', '3 hits');
    act(() => app.clock.advance(200));
    expect(app.listStartTimesMs(/kick/)).toEqual([0, 42, 83]);
  });

  it('changes velocity and chance, one undo entry each', async () => {
    const app = await openSequencer([{ index: 0, voice: 'kick' }]);
    longPressStep(0);
    performAction('Velocity', 'decrement');
    performAction('Chance', 'decrement');
    expect(getStepDetails(0)).toBe('velocity 94, 95% chance');
    undo(app);
    expect(getStepDetails(0)).toBe('velocity 94');
  });

  it('removes the hit', async () => {
    await openSequencer([{ index: 0, voice: 'kick' }]);
    longPressStep(0);
    await closeSheet('Remove hit');
    expect(getStepName(0)).toBe('Kick, step 1, off');
  });
});

describe('the note editor', () => {
  async function editBassNote(fields?: Parameters<typeof openSequencer>[1]) {
    const app = await openSequencer(
      [{ index: 4, voice: '36', lengthInSteps: 2 }],
      fields,
    );
    selectRow('bass');
    longPressStep(4);
    return app;
  }

  it('opens the note whose tail is pressed', async () => {
    await openSequencer([{ index: 14, voice: '39', lengthInSteps: 4 }]);
    selectRow('bass');
    longPressStep(1);
    expect(screen.getByText('Bass · step 15')).toBeOnTheScreen();
    expectTitle('Eb2');
  });

  it('sets and plays the chosen pitch', async () => {
    const app = await editBassNote();
    pressKey(38);
    expect(getStepDetails(4)).toBe('D2, 2 steps, velocity 100');
    expect(app.listVoices().at(-1)).toMatchObject({
      sampleFile: expect.stringMatching(/bass.*36/),
      detuneCents: 200,
    });
  });

  it('moves a bass note with the octave', async () => {
    await editBassNote();
    pressControl('button', 'Decrease octave');
    expectTitle('C1');
    expect(
      screen.getByRole('button', { name: 'Decrease octave' }),
    ).toBeDisabled();
  });

  it('holds a note for the chosen length', async () => {
    const app = await editBassNote();
    pressControl('button', 'Increase length');
    pressControl('button', 'Increase length');
    act(() => app.clock.advance(2000));
    playUntil(app, 1900);
    const { left } = await app.render();
    expect(measurePeak(left, 0.95, 1)).toBeGreaterThan(0.02);
    expect(measurePeak(left, 1.3, 1.8)).toBeLessThan(0.001);
  });

  it('chooses the nearest note of the locked scale', async () => {
    await editBassNote({ scaleLock: { root: 0, scale: 'pentatonic' } });
    pressKey(45);
    expectTitle('Bb2');
  });

  it('adds a note within a held one', async () => {
    await editBassNote();
    pressControl('button', 'Increase step');
    expectTitle('No note');
    pressKey(43);
    expect(getStepName(5)).toBe('Bass, step 6, on');
  });

  it('builds a chord over two octaves on an empty step', async () => {
    await openSequencer([{ trackKind: 'epiano', index: 0, voice: '57' }]);
    selectRow('epiano');
    longPressStep(8);
    pressKey(57);
    pressKey(60);
    pressControl('button', 'Increase octave');
    pressKey(64);
    expectTitle('A3 C4 E4');
    pressKey(60);
    expectTitle('A3 E4');
    await closeSheet('Remove chord');
    expect(getStepName(8)).toBe('E-Piano, step 9, off');
  });
});
