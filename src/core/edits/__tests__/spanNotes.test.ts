import type { DrumNote } from '../../notes';
import { getSpanNotes } from '../spanNotes';

const NOTES = [4080, 0, 3840, 3800, 11_520].map((tick): DrumNote => ({
  voice: 'kick',
  tick,
  velocity: 100,
}));

function listTicks(tick: number, tickCount: number): number[] {
  return getSpanNotes(NOTES, { tick, tickCount }).map(note => note.tick);
}

test('lists the notes of a bar in their stored order', () => {
  expect(listTicks(3840, 3840)).toEqual([4080, 3840]);
});

test('includes the first tick of a span and excludes its end', () => {
  expect(listTicks(3840, 240)).toEqual([3840]);
});

test('lists the notes on both sides of a bar line', () => {
  expect(listTicks(3600, 480)).toEqual([3840, 3800]);
});

test('lists no note in an empty bar', () => {
  expect(listTicks(7680, 3840)).toEqual([]);
});
