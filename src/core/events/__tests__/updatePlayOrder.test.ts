import {
  addTestSection,
  addTestSong,
  createTestBeat,
} from '../../../../dev/testing/testBeats';
import { movePart, removePart, updatePart } from '../../edits/arrangementEdits';
import { createLoopOrder, createSongOrder, getPlayedBar } from '../playOrder';
import { deleteSection, setSectionBars } from '../../edits/sectionEdits';
import { continueLoop, continueSong } from '../updatePlayOrder';

/** Six bars from bar 0, each as its letter and one-based bar number, or a dot after the end. */
const formatOrder = order =>
  Array.from({ length: 6 }, (_, index) => {
    const bar = getPlayedBar(order, index);
    return bar ? `${bar.sectionId}${bar.barIndex + 1}` : '.';
  }).join(' ');

const BEAT = addTestSection(
  addTestSection(createTestBeat(), 'B', [], 2),
  'C',
  [],
);

describe('a loop', () => {
  function continueAt(
    currentBar,
    sectionIndex,
    beat,
    nextSectionIndex = sectionIndex,
  ) {
    const order = createLoopOrder(BEAT.sections[sectionIndex]);
    return formatOrder(
      continueLoop(
        { beat: BEAT, order, currentBar },
        beat,
        beat.sections[nextSectionIndex],
      ),
    );
  }

  it('stays in bar 1 when a second bar is added during an odd pass', () => {
    expect(continueAt(1, 0, setSectionBars(BEAT, 'A', 2))).toBe(
      'A1 A1 A2 A1 A2 A1',
    );
  });

  it('moves to bar 1 at once when bar 2 is dropped while it plays', () => {
    expect(continueAt(1, 1, setSectionBars(BEAT, 'B', 1))).toBe(
      'B1 B1 B1 B1 B1 B1',
    );
  });

  it('changes section at the next bar line', () => {
    expect(continueAt(2, 1, BEAT, 0)).toBe('B1 B2 B1 A1 A1 A1');
  });
});

describe('the song A B C', () => {
  const SONG = addTestSong(BEAT, 'ABC');
  function continueAt(currentBar, beat, isLooping = false) {
    return formatOrder(
      continueSong(
        { beat: SONG, order: createSongOrder(SONG), currentBar },
        beat,
        isLooping,
      ),
    );
  }

  it('follows the playing part when it is moved', () => {
    expect(continueAt(1, movePart(SONG, 1, 0))).toBe('A1 B1 B2 A1 C1 .');
  });

  it('keeps its position when an earlier part is removed', () => {
    expect(continueAt(2, removePart(SONG, 0))).toBe('A1 B1 B2 C1 . .');
  });

  it('finishes the bar of a removed part and goes on', () => {
    expect(continueAt(1, removePart(SONG, 1))).toBe('A1 B1 C1 . . .');
  });

  it('fills the bar of a deleted section with the next one', () => {
    expect(continueAt(1, deleteSection(SONG, 'B'))).toBe('A1 C1 C1 . . .');
  });

  it('repeats the playing part once its count is raised', () => {
    expect(continueAt(2, updatePart(SONG, 1, { repeatCount: 2 }))).toBe(
      'A1 B1 B2 B1 B2 C1',
    );
  });

  it('starts again once Loop song is on', () => {
    expect(continueAt(3, SONG, true)).toBe('A1 B1 B2 C1 A1 B1');
  });
});
