import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fillRow, listTestSteps } from '../../../../../dev/testing/testBeats';
import { pressControl } from '../../../../app/__tests__/renderApp';
import {
  getStepName,
  listHitIndexes,
  openSequencer,
  type Point,
  selectRow,
  sendTouch,
  tapStep,
  touchSurface,
  undo,
} from '../../__tests__/sequencerDriver';

jest.useFakeTimers();
// Jest's default window is as high as a tablet, which folds no drums.
Dimensions.set({
  window: { width: 750, height: 900, scale: 2, fontScale: 2 },
});

const GRID = 'drum-grid';
const BUTTONS = 'step-button-surface';
/** In an empty section. */
const KICK_STEP_1: Point = [10, 20];
const SNARE_STEP_5: Point = [90, 110];

function listRowIds(): string[] {
  return screen
    .getAllByTestId(/^row-label-/)
    .map(label => label.props.testID.replace('row-label-', ''));
}

describe('a touch on the grid', () => {
  it('turns on the touched cell and selects its row', async () => {
    await openSequencer();
    touchSurface(GRID, SNARE_STEP_5);
    expect(getStepName(4)).toBe('Snare, step 5, on');
  });

  it('opens no editor once another finger has left the tab', async () => {
    const app = await openSequencer();
    sendTouch(GRID, 'Down', KICK_STEP_1);
    pressControl('tab', 'Pads');
    act(() => app.advanceTo(1000));
    expect(screen.queryByText('No hit')).toBeNull();
  });

  it('registers while another thumb is down', async () => {
    const app = await openSequencer();
    sendTouch(GRID, 'Down', KICK_STEP_1, 0);
    sendTouch(GRID, 'Down', SNARE_STEP_5, 1);
    sendTouch(GRID, 'Up', KICK_STEP_1, 0);
    sendTouch(GRID, 'Up', SNARE_STEP_5, 1);
    expect(listTestSteps(app.editor.getBeat(), 'drums')).toMatchObject([
      { voice: 'kick', index: 0 },
      { voice: 'snare', index: 4 },
    ]);
  });

  it('changes nothing when it moves vertically', async () => {
    const app = await openSequencer();
    touchSurface(GRID, SNARE_STEP_5, [95, 210], [200, 210]);
    expect(app.editor.getSection().notes).toEqual({});
  });

  it('changes nothing when it is canceled', async () => {
    const app = await openSequencer();
    sendTouch(GRID, 'Down', SNARE_STEP_5);
    sendTouch(GRID, 'Cancel', SNARE_STEP_5);
    act(() => app.clock.advance(1000));
    expect(app.editor.getSection().notes).toEqual({});
    expect(screen.queryByText('Chance')).toBeNull();
  });

  it('changes nothing when it stops a scroll', async () => {
    const app = await openSequencer();
    fireEvent.scroll(screen.getByTestId(GRID), {
      nativeEvent: { contentOffset: { y: 40 } },
    });
    touchSurface(GRID, SNARE_STEP_5);
    expect(app.editor.getSection().notes).toEqual({});
  });

  it('opens the editor when it is held, and changes no step', async () => {
    const app = await openSequencer();
    sendTouch(GRID, 'Down', SNARE_STEP_5);
    act(() => app.clock.advance(350));
    sendTouch(GRID, 'Up', SNARE_STEP_5);
    expect(screen.getByText('Snare · step 5')).toBeOnTheScreen();
    expect(app.editor.getSection().notes).toEqual({});
  });

  it('plays and selects a row whose label is tapped', async () => {
    const app = await openSequencer();
    selectRow('clap');
    expect(screen.getByRole('button', { name: 'Clap' })).toBeSelected();
    expect(app.listVoices()).toMatchObject([{ sampleFile: 'core/clap.wav' }]);
  });

  it('cycles a melodic step without opening the piano roll under the finger', async () => {
    await openSequencer([{ voice: 36 }]);
    touchSurface('melodic-grid', [10, 20]);
    expect(getStepName(0)).toBe('Bass, step 1, ghost');
    expect(screen.queryByTestId('piano-roll-frame')).toBeNull();
  });
});

describe('painting', () => {
  it('turns on every cell that a fast drag passes, in its first row only', async () => {
    const app = await openSequencer();
    touchSurface(GRID, SNARE_STEP_5, [130, 110], [190, 20]);
    expect(listHitIndexes(app, 'snare')).toEqual([4, 5, 6, 7, 8, 9]);
    expect(listHitIndexes(app, 'kick')).toEqual([]);
  });

  it('turns cells off when the first one was on', async () => {
    const app = await openSequencer(fillRow('kick', {}, 6));
    touchSurface(BUTTONS, [60, 20], [140, 20]);
    expect(listHitIndexes(app, 'kick')).toEqual([0, 4, 5]);
  });

  it('continues on the second line of large buttons', async () => {
    const app = await openSequencer();
    touchSurface(BUTTONS, [260, 20], [300, 20], [300, 70], [260, 70]);
    expect(listHitIndexes(app, 'kick')).toEqual([6, 7, 14, 15]);
  });

  it('is one undo entry', async () => {
    const app = await openSequencer([{ index: 15, voice: 'kick' }]);
    touchSurface(BUTTONS, [20, 20], [100, 20], [300, 20]);
    undo(app);
    expect(listHitIndexes(app, 'kick')).toEqual([15]);
  });

  it('leaves a finger that slides within one button a tap', async () => {
    await openSequencer([{ voice: 'kick' }]);
    touchSurface(BUTTONS, [5, 20], [30, 20]);
    expect(getStepName(0)).toBe('Kick, step 1, ghost');
  });
});

describe('the unused drums', () => {
  it('are folded away in a section with notes', async () => {
    await openSequencer([{ voice: 'cowbell' }]);
    expect(listRowIds()).toEqual(['kick', 'snare', 'hatClosed', 'cowbell']);
  });

  it('unfold below the others', async () => {
    await openSequencer([{ voice: 'cowbell' }]);
    pressControl('button', '12 more drums');
    selectRow('clap');
    tapStep(0);
    expect(listRowIds().slice(0, 7)).toEqual([
      'kick',
      'snare',
      'hatClosed',
      'cowbell',
      'kickAlt',
      'hatOpen',
      'clap',
    ]);
  });

  it('stay when the first note is added', async () => {
    await openSequencer();
    touchSurface(GRID, SNARE_STEP_5);
    expect(listRowIds()).toHaveLength(16);
  });

  it('stay folded, with every shown row, when the last note is removed', async () => {
    await openSequencer([{ voice: 'cowbell', ghost: true }]);
    selectRow('cowbell');
    tapStep(0);
    selectRow('kick');
    expect(listRowIds()).toEqual(['kick', 'snare', 'hatClosed', 'cowbell']);
  });

  it('fold after a visit to another tab', async () => {
    await openSequencer();
    tapStep(0);
    pressControl('tab', 'Mixer');
    pressControl('tab', 'Sequencer');
    expect(listRowIds()).toEqual(['kick', 'snare', 'hatClosed']);
  });
});
