import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { measurePeak } from '../../../../../dev/testing/signal';
import {
  listTestSteps,
  type TestStep,
} from '../../../../../dev/testing/testBeats';
import {
  performAction,
  pressButton,
  pressControl,
} from '../../../../app/__tests__/renderApp';
import { transposeRow } from '../../../../core/edits/rowEdits';
import {
  openSequencer,
  playUntil,
  type Point,
  selectRow,
  sendLayout,
  sendTouch,
  tapStep,
  touchSurface,
  undo,
} from '../../__tests__/sequencerDriver';

jest.useFakeTimers();

const ROLL = 'piano-roll';
const C2_NOTE = { index: 4, voice: 36, lengthInSteps: 4 };

/** Steps are 20 wide and rows 40 high. `rowOffset` counts rows up from C2. */
function getPoint(stepIndex: number, rowOffset = 0): Point {
  return [102 + stepIndex * 20, 180 - rowOffset * 40];
}

async function openBassRoll(
  steps: TestStep[] = [C2_NOTE],
  fields?: Parameters<typeof openSequencer>[1],
) {
  const app = await openSequencer(steps, fields);
  selectRow('bass');
  sendLayout('piano-roll-frame', { width: 428, height: 320 });
  return {
    ...app,
    listNotes: () => listTestSteps(app.editor.getBeat(), 'bass'),
  };
}

describe('a tap', () => {
  it('adds a note as long as the last one, and plays it', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, getPoint(10, 2));
    expect(app.listNotes()[1]).toMatchObject({
      index: 10,
      voice: '38',
      lengthInSteps: 4,
    });
    expect(app.listVoices().at(-1)).toMatchObject({ detuneCents: 200 });
  });

  it('adds the note of a row that is folded to the scale', async () => {
    const app = await openBassRoll([C2_NOTE], {
      scaleLock: { root: 0, scale: 'pentatonic' },
    });
    touchSurface(ROLL, getPoint(0, 2));
    expect(app.listNotes()[1]?.voice).toBe('41');
  });

  it('selects a note, then makes it a ghost, then removes it', async () => {
    const app = await openBassRoll();
    const states = [];
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      touchSurface(ROLL, getPoint(5));
      states.push(app.listNotes().map(note => note.ghost));
    }
    expect(states).toEqual([[false], [true], []]);
  });

  it('on a pitch label adds nothing', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, [60, 100]);
    expect(app.listNotes()).toHaveLength(1);
  });
});

describe('a drag', () => {
  it('moves a note, as one undo entry', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, getPoint(4), getPoint(5, 1), getPoint(7, 3));
    expect(app.listNotes()).toMatchObject([
      { index: 7, voice: '39', lengthInSteps: 4 },
    ]);
    undo(app);
    expect(app.listNotes()).toMatchObject([{ index: 4, voice: '36' }]);
  });

  it('plays each position that the note passes', async () => {
    const app = await openBassRoll();
    const voiceCount = app.listVoices().length;
    touchSurface(
      ROLL,
      getPoint(4),
      getPoint(4, 1),
      getPoint(4, 1.1),
      getPoint(4, 2),
    );
    expect(app.listVoices()).toHaveLength(voiceCount + 2);
  });

  it('resizes a note from its end', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, getPoint(7), getPoint(10, 1));
    expect(app.listNotes()).toMatchObject([
      { index: 4, voice: '36', lengthInSteps: 7 },
    ]);
  });

  it('resizes a selected one-step note from just past its end', async () => {
    const app = await openBassRoll([{ index: 4, voice: 36 }]);
    touchSurface(ROLL, getPoint(4));
    touchSurface(ROLL, getPoint(5), getPoint(7));
    expect(app.listNotes()).toMatchObject([{ index: 4, lengthInSteps: 3 }]);
  });

  it('leaves the note where it was when the touch is canceled', async () => {
    const app = await openBassRoll();
    sendTouch(ROLL, 'Down', getPoint(4));
    sendTouch(ROLL, 'Move', getPoint(8, 2));
    sendTouch(ROLL, 'Cancel', getPoint(8, 2));
    expect(app.listNotes()).toMatchObject([{ index: 4, voice: '36' }]);
  });

  it('ends without an edit when another finger undoes', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, getPoint(10, 2));
    sendTouch(ROLL, 'Down', getPoint(10, 2));
    sendTouch(ROLL, 'Move', getPoint(9, 1));
    undo(app);
    sendTouch(ROLL, 'Move', getPoint(9, 3));
    sendTouch(ROLL, 'Up', getPoint(9, 3));
    expect(app.listNotes()).toMatchObject([{ index: 4, voice: '36' }]);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  });

  it('scrolls the pitches from an empty cell', async () => {
    const app = await openBassRoll();
    touchSurface(ROLL, getPoint(0, 3), getPoint(0));
    touchSurface(ROLL, getPoint(0));
    expect(app.listNotes()).toMatchObject([{ voice: '36' }, { voice: '39' }]);
  });

  it('turns the page sideways from an empty cell', async () => {
    await openBassRoll([C2_NOTE], { bars: 2 });
    touchSurface(ROLL, getPoint(14), getPoint(2));
    expect(screen.getByRole('tab', { name: 'Bar 2' })).toBeSelected();
  });
});

it('scrolls to the notes that a transposition has moved out of view', async () => {
  const app = await openBassRoll();
  act(() => void app.editor.apply(beat => transposeRow(beat, 'A', 'bass', 12)));
  touchSurface(ROLL, getPoint(0, 4));
  expect(app.listNotes()).toMatchObject([{ voice: '48' }, { voice: '48' }]);
});

it('zooms out to two bars with a pinch, which adds no note', async () => {
  const app = await openBassRoll([C2_NOTE], { bars: 2 });
  sendTouch(ROLL, 'Down', getPoint(1, 2), 0);
  sendTouch(ROLL, 'Down', getPoint(13, 2), 1);
  sendTouch(ROLL, 'Move', getPoint(7, 2), 1);
  sendTouch(ROLL, 'Up', getPoint(7, 2), 1);
  sendTouch(ROLL, 'Up', getPoint(1, 2), 0);
  touchSurface(ROLL, getPoint(12));
  expect(app.listNotes()).toMatchObject([{ index: 4 }, { index: 25 }]);
});

describe("the selected note's controls", () => {
  async function selectNote(
    steps = [C2_NOTE],
    fields?: Parameters<typeof openSequencer>[1],
  ) {
    const app = await openBassRoll(steps, fields);
    touchSurface(ROLL, getPoint(steps[0]!.index));
    return app;
  }

  it.each([
    ['Move note earlier', { index: 3 }],
    ['Move note later', { index: 5 }],
    ['Move note up', { voice: '37' }],
    ['Move note down', { voice: '35' }],
    ['Shorten note', { lengthInSteps: 3 }],
  ])('%s gives %j', async (name, expected) => {
    const app = await selectNote();
    pressButton(name);
    expect(app.listNotes()).toMatchObject([expected]);
  });

  it('hold a note for the chosen length', async () => {
    const app = await selectNote([{ ...C2_NOTE, lengthInSteps: 2 }]);
    pressButton('Lengthen note');
    pressButton('Lengthen note');
    act(() => app.clock.advance(2000));
    playUntil(app, 1900);
    const { left } = await app.render();
    expect(measurePeak(left, 0.95, 1)).toBeGreaterThan(0.02);
    expect(measurePeak(left, 1.3, 1.8)).toBeLessThan(0.001);
  });

  it('follow a note into the next bar', async () => {
    await selectNote([{ ...C2_NOTE, index: 15 }], { bars: 2 });
    pressButton('Move note later');
    expect(screen.getByRole('tab', { name: 'Bar 2' })).toBeSelected();
  });

  it('set velocity and glide', async () => {
    const app = await selectNote();
    performAction('Velocity', 'decrement');
    pressControl('checkbox', 'Glide');
    expect(app.listNotes()).toMatchObject([{ velocity: 94, glide: true }]);
  });

  it.each([
    ['lengthen a previous note that ends before a glide', 1, 4],
    ['keep a previous note that overlaps a glide', 6, 6],
  ])('%s', async (_, lengthInSteps, expectedLength) => {
    const app = await selectNote([
      C2_NOTE,
      { index: 0, voice: 39, lengthInSteps },
    ]);
    pressControl('checkbox', 'Glide');
    expect(app.listNotes()).toMatchObject([
      { index: 0, lengthInSteps: expectedLength },
      { index: 4, glide: true },
    ]);
  });

  it('delete one note however often Delete is tapped', async () => {
    const app = await selectNote([C2_NOTE, { ...C2_NOTE, index: 12 }]);
    pressButton('Delete note');
    pressButton('Delete note');
    expect(app.listNotes()).toMatchObject([{ index: 12 }]);
  });
});

describe('with a screen reader', () => {
  const isScreenReaderEnabled = jest.mocked(
    AccessibilityInfo.isScreenReaderEnabled,
  );
  beforeEach(() => isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => isScreenReaderEnabled.mockResolvedValue(false));

  it('adds a note on a step, moves it and announces where it is', async () => {
    await openBassRoll();
    tapStep(12);
    pressButton('Move note up');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Step 13, C sharp 2, 1 step, velocity 100',
    );
  });

  it('selects the notes in the order of their starts', async () => {
    const app = await openBassRoll([{ index: 8, voice: 43 }, C2_NOTE]);
    performAction('Selected note', 'increment');
    performAction('Selected note', 'increment');
    pressButton('Delete note');
    expect(app.listNotes()).toMatchObject([{ index: 4 }]);
  });
});
