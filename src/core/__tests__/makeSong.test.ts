import isEqual from 'fast-deep-equal';

import {
  addTestSection,
  createTestBeat,
  fillRow,
} from '../../../dev/testing/testBeats';
import { findSection, SECTION_IDS } from '../beat';
import { applyGroove, STARTER_GROOVES } from '../grooves';
import { makeSong } from '../makeSong';
import { createNoteEvents } from '../noteEvents';
import { parseBeat } from '../parseBeat';
import { createSongOrder } from '../playOrder';
import { setSectionBars } from '../sectionEdits';
import { createSequence } from '../sequence';
import { countPartBars, getSongSeconds } from '../song';

const DRUMS = [
  ...[0, 8].map(index => ({ index, voice: 'kick' })),
  ...[4, 12].map(index => ({ index, voice: 'snare' })),
  ...fillRow('hatClosed'),
];

const BEATS = [
  ['drums alone', createTestBeat(DRUMS)],
  ['one kick', createTestBeat([{ index: 0, voice: 'kick' }])],
  ['a bass line alone', createTestBeat([{ index: 0, voice: 36 }])],
  ['drums and bass', createTestBeat([...DRUMS, { index: 0, voice: 36 }])],
  [
    'two sections of drums',
    addTestSection(createTestBeat(DRUMS), 'B', DRUMS.slice(1), 4),
  ],
  ...STARTER_GROOVES.map(groove => [
    groove.name,
    applyGroove(createTestBeat(), groove),
  ]),
];

/** What a part plays in its first and in its last bar. */
function listOuterBars(song, partIndex) {
  const order = createSongOrder(song, { partIndex });
  const sequence = createSequence(
    { ...song, humanize: false },
    { order, seed: 1 },
  );
  return [0, countPartBars(song, song.arrangement[partIndex]) - 1].map(bar =>
    createNoteEvents(sequence, bar * 3840, (bar + 1) * 3840).map(event => [
      event.absoluteTick % 3840,
      event.voice ?? event.midiNote,
      event.velocity,
    ]),
  );
}

describe.each(BEATS)('the song of %s', (_, beat) => {
  const song = makeSong(beat);
  const listDrums = partIndex =>
    findSection(song, song.arrangement[partIndex].sectionId).notes.drums;

  it('has an intro, a verse, two hooks around a break, and an outro', () => {
    expect(song.arrangement.map(part => part.name).join(' ')).toBe(
      'Intro Verse Fill Hook Break Hook Outro',
    );
  });

  it('is valid', () => {
    expect(parseBeat(song)).toEqual({ beat: song });
  });

  it('changes no existing section', () => {
    expect(song.sections).toEqual(expect.arrayContaining(beat.sections));
  });

  it('has a tom fill before each hook, and a crash on its downbeat', () => {
    for (const hookIndex of [3, 5]) {
      expect(listDrums(hookIndex - 1).at(-1).voice).toBe('tomLow');
      expect(listDrums(hookIndex)).toContainEqual(
        expect.objectContaining({ tick: 0, voice: 'crash' }),
      );
    }
  });

  it('has no two neighbouring parts that sound the same', () => {
    const parts = song.arrangement.map((__, index) =>
      listOuterBars(song, index),
    );
    expect(
      parts.filter((part, index) => isEqual(part, parts[index + 1])),
    ).toEqual([]);
  });
});

it.each([1, 2, 4, 8])(
  'lasts 1:45 to 2:30 at every tempo from a section of %d bars',
  bars => {
    const beat = setSectionBars(createTestBeat(DRUMS.slice(0, 4)), 'A', bars);
    const durations = Array.from({ length: 201 }, (_, index) =>
      getSongSeconds(makeSong({ ...beat, bpm: 40 + index })),
    );
    expect(Math.min(...durations)).toBeGreaterThanOrEqual(105);
    expect(Math.max(...durations)).toBeLessThanOrEqual(150);
  },
);

it('arranges the existing sections when all eight letters are in use', () => {
  const beat = SECTION_IDS.slice(1).reduce(
    (result, id, index) => addTestSection(result, id, DRUMS.slice(index + 1)),
    createTestBeat(DRUMS),
  );
  const song = makeSong(beat);
  expect(song.sections).toEqual(beat.sections);
  expect(getSongSeconds(song)).toBeGreaterThanOrEqual(105);
});
