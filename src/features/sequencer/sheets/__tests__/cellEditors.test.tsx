import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  performAction,
  pressControl,
} from '../../../../app/__tests__/renderApp';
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
} from '../../__tests__/sequencerDriver';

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
    pressControl('radio', '1 hit');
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

  it('shows the note whose tail is pressed', async () => {
    await openSequencer([{ index: 14, voice: '39', lengthInSteps: 4 }]);
    selectRow('bass');
    longPressStep(1);
    expect(screen.getByText('Held from step 15')).toBeOnTheScreen();
    expectTitle('Eb2');
  });

  it('sets and plays the chosen pitch', async () => {
    const app = await editBassNote();
    pressKey(38);
    expect(getStepDetails(4)).toBe('D2, 2 steps, velocity 100');
    expect(app.listVoices().at(-1)).toMatchObject({
      sampleFile: expect.stringMatching(/finger.*36/),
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

  it('chooses the nearest note of the locked scale', async () => {
    await editBassNote({ scaleLock: { root: 0, scale: 'pentatonic' } });
    pressKey(45);
    expectTitle('Bb2');
  });

  it('adds a note within a held one', async () => {
    await editBassNote();
    pressControl('button', 'Increase step');
    expectTitle('C2');
    pressKey(43);
    expect(getStepName(5)).toBe('Bass, step 6, on');
  });

  it('changes the velocity of a held chord from its tail, without cutting it', async () => {
    await openSequencer(
      [60, 64].map(voice => ({ trackKind: 'synth', voice, lengthInSteps: 4 })),
    );
    selectRow('synth');
    longPressStep(2);
    performAction('Velocity', 'decrement');
    expect(getStepDetails(0)).toBe('C4, E4, 4 steps, velocity 94');
    expect(getStepName(2)).toBe('Synth, step 3, held');
  });

  it("keeps a Synth note's length and velocity when its key is exchanged", async () => {
    await openSequencer([
      { trackKind: 'synth', voice: 60, velocity: 70, lengthInSteps: 4 },
    ]);
    selectRow('synth');
    longPressStep(0);
    pressKey(60);
    pressKey(62);
    expect(getStepDetails(0)).toBe('D4, 4 steps, velocity 70');
  });

  it('adds a note in the chosen octave', async () => {
    await openSequencer([{ voice: 36 }]);
    selectRow('bass');
    longPressStep(8);
    pressControl('button', 'Increase octave');
    pressKey(50);
    expect(getStepDetails(8)).toBe('D3, 1 step, velocity 100');
  });

  it('builds a chord over two octaves on an empty step', async () => {
    await openSequencer([{ trackKind: 'epiano', index: 0, voice: '57' }]);
    selectRow('epiano');
    longPressStep(8);
    pressKey(57);
    pressKey(60);
    pressControl('button', 'Increase octave');
    pressKey(64);
    expectTitle('Am');
    pressKey(60);
    expectTitle('A3 E4');
    await closeSheet('Remove chord');
    expect(getStepName(8)).toBe('E-Piano, step 9, off');
  });
});
