import type { PitchedNote } from '../../../../core/notes';
import { createRollShapes, type RollScene } from '../rollShapes';

const C2: PitchedNote = {
  tick: 0,
  midiNote: 36,
  velocity: 100,
  durationTicks: 960,
};
const D2: PitchedNote = { tick: 960, midiNote: 38, velocity: 100 };

/** Steps of 20 from x = 40, and rows of 30: D2, C#2 and C2, with B1 below the bottom edge. */
function createShapes(notes: PitchedNote[], selectedNote?: PitchedNote) {
  const scene: RollScene = {
    layout: {
      instrumentId: 'bass',
      notes,
      tickCount: 3840,
      gridTicks: 240,
      pitches: [38, 37, 36, 35],
      labelWidth: 40,
      width: 320,
      height: 90,
    },
    viewport: { tick: 0, tickCount: 3840, topRow: 0, rowHeight: 30 },
    selectedNote,
    scaleLock: undefined,
    pitchNames: ['D2', 'C#2', 'C2', 'B1'],
    characterWidth: 7,
    isDarkMode: false,
  };
  return createRollShapes(scene);
}

it('labels every visible row', () => {
  expect(createShapes([C2]).labels.map(label => label.text)).toEqual([
    'D2',
    'C#2',
    'C2',
  ]);
});

it('draws a note over its length in its row', () => {
  expect(createShapes([C2]).rects.at(-1)).toEqual({
    x: 41,
    y: 61,
    width: 79,
    height: 29,
    color: 'foreground',
  });
});

it('names the selected note', () => {
  expect(createShapes([C2, D2], C2).texts).toMatchObject([{ text: 'C2' }]);
});

it('marks a note below the visible rows on the bottom edge', () => {
  expect(createShapes([{ ...C2, midiNote: 35 }]).rects.at(-1)).toMatchObject({
    x: 41,
    y: 88,
    height: 2,
  });
});

it('curves a glide from the previous note', () => {
  expect(createShapes([C2, { ...D2, glide: true }]).glides).toEqual([
    { from: { x: 107, y: 75 }, to: { x: 121, y: 15 } },
  ]);
});

it('says how to begin in an empty roll', () => {
  expect(createShapes([]).texts).toMatchObject([{ text: 'TAP TO ADD A NOTE' }]);
});
