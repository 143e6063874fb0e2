import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import { setPadSound } from '../padSounds';
import {
  countShorteningLosses,
  deleteSection,
  findFreeSectionId,
  setSectionBars,
} from '../sectionEdits';
import { addFill } from '../../arranger/sectionVariations';

const listIndexes = beat =>
  beat.tracks.map(({ kind }) =>
    listTestSteps(beat, kind).map(step => step.index),
  );

it('copies bar 1 of every track into a new second bar', () => {
  const beat = createTestBeat([
    { index: 3, voice: 'kick' },
    { index: 5, voice: '36' },
  ]);
  expect(listIndexes(setSectionBars(beat, 'A', 2))).toEqual([
    [3, 19],
    [5, 21],
  ]);
});

it('repeats two bars four times in eight', () => {
  const beat = createTestBeat([{ index: 17, voice: 'kick' }], { bars: 2 });
  expect(listIndexes(setSectionBars(beat, 'A', 8))).toEqual([
    [17, 49, 81, 113],
  ]);
});

describe('a two-bar section', () => {
  const beat = createTestBeat(
    [
      { index: 15, voice: 'kick' },
      { index: 16, voice: 'kick' },
      { index: 0, voice: '36', lengthInSteps: 32 },
    ],
    { bars: 2 },
  );

  it('counts the notes of bar 2, and the held notes that reach into it', () => {
    expect(countShorteningLosses(beat.sections[0], 1)).toEqual({
      removedCount: 1,
      cutCount: 1,
    });
  });

  it('drops steps 16 to 31 when it becomes one bar', () => {
    expect(listIndexes(setSectionBars(beat, 'A', 1))).toEqual([[15], [0]]);
  });

  it('shortens a note that would outlast the one-bar loop', () => {
    expect(
      listTestSteps(setSectionBars(beat, 'A', 1), 'bass')[0].lengthInSteps,
    ).toBe(16);
  });
});

it('ends a held note at the new end instead of wrapping it', () => {
  const beat = createTestBeat([{ index: 12, voice: '36', lengthInSteps: 8 }], {
    bars: 2,
  });
  expect(
    listTestSteps(setSectionBars(beat, 'A', 1), 'bass')[0].lengthInSteps,
  ).toBe(4);
});

describe('deleting a section', () => {
  const beat = addTestSong(addTestSection(createTestBeat(), 'B', []), 'ABAB');

  it('removes the parts that play it', () => {
    expect(
      deleteSection(beat, 'B').arrangement.map(part => part.sectionId),
    ).toEqual(['A', 'A']);
  });

  it('removes a song that has no other parts', () => {
    expect(deleteSection(addTestSong(beat, 'BB'), 'B')).toStrictEqual(
      createTestBeat(),
    );
  });

  it('keeps the last section', () => {
    expect(deleteSection(createTestBeat(), 'A').sections).toHaveLength(1);
  });

  it('does not hand its letter to the next new section', () => {
    expect(findFreeSectionId(deleteSection(beat, 'A'))).toBe('C');
  });
});

describe('a fill', () => {
  const beat = createTestBeat([
    ...fillRow('hatClosed'),
    { index: 12, voice: '36' },
  ]);
  const listFillVoices = source =>
    addFill(source.sections[0], source)
      .notes.drums.filter(note => note.tick >= 1920)
      .map(note => note.voice);

  it('replaces the last two quarter notes of the drums with snare and toms', () => {
    expect(new Set(listFillVoices(beat))).toEqual(
      new Set(['snare', 'tomHigh', 'tomMid', 'tomLow']),
    );
  });

  it('keeps the earlier drums and the instruments', () => {
    const { notes } = addFill(beat.sections[0], beat);
    expect([notes.drums.slice(0, 8), notes.bass]).toEqual([
      beat.sections[0].notes.drums.slice(0, 8),
      beat.sections[0].notes.bass,
    ]);
  });

  it('leaves out a tom whose pad holds another sound', () => {
    const sampled = setPadSound(beat, 'tomLow', {
      kind: 'sample',
      sampleId: 'a'.repeat(64),
      label: 'Vocal',
    });
    expect(listFillVoices(sampled)).not.toContain('tomLow');
  });
});
