import fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import {
  addTestSection,
  createTestBeat,
  fillRow,
} from '../../../../dev/testing/testBeats';
import { findSection, SECTION_IDS } from '../../beat';
import { applyGroove, limitToFreeSounds, STARTER_GROOVES } from '../../grooves';
import { makeSong } from '../makeSong';
import { createNoteEvents } from '../../events/noteEvents';
import { parseBeat } from '../../formats/parseBeat';
import { createSongOrder } from '../../events/playOrder';
import { setSectionBars } from '../../edits/sectionEdits';
import { createSequence } from '../../events/sequence';
import { countPartBars, getSongSeconds } from '../../song';
import { setTrackMuted } from '../../edits/trackEdits';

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
  ...STARTER_GROOVES.map(groove => [
    `${groove.name} on free sounds`,
    applyGroove(createTestBeat(), limitToFreeSounds(groove)),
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

  it('has an intro, a verse, two hooks around a break, an outro and an end', () => {
    expect(song.arrangement.map(part => part.name).join(' ')).toBe(
      'Intro Verse Fill Hook Break Hook Outro End',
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

it("plays a groove's own hook, so that editing it changes the song", () => {
  const song = makeSong(applyGroove(createTestBeat(), STARTER_GROOVES[1]));
  const hooks = song.arrangement.filter(part => part.name === 'Hook');
  expect(hooks.map(part => part.sectionId)).toEqual(['B', 'B']);
});

it('plays all eight bars of a slow section', () => {
  const beat = createTestBeat([...DRUMS, { index: 112, voice: 36 }], {
    bars: 8,
    bpm: 70,
  });
  const song = makeSong(beat);
  const verse = song.arrangement.find(part => part.name === 'Verse');
  expect(findSection(song, verse.sectionId).notes.bass).toHaveLength(1);
});

it('does not leave the intro to a muted track', () => {
  const chord = { index: 0, voice: 60, trackKind: 'epiano' };
  const beat = setTrackMuted(createTestBeat([...DRUMS, chord]), 'epiano', true);
  expect(listOuterBars(makeSong(beat), 0)[0]).not.toEqual([]);
});

it('ends on the opening notes, held for a bar under a crash', () => {
  const song = makeSong(
    createTestBeat([...DRUMS.slice(0, 4), { index: 2, voice: 36 }]),
  );
  expect(findSection(song, song.arrangement.at(-1).sectionId).notes).toEqual({
    drums: [
      { tick: 0, voice: 'kick', velocity: 100 },
      { tick: 0, voice: 'crash', velocity: 112 },
    ],
    bass: [{ tick: 0, midiNote: 36, velocity: 100, durationTicks: 3840 }],
  });
});

it('lasts 1:45 with eight copies of one bar, which leave no letter for a variation', () => {
  const beat = SECTION_IDS.reduce(
    (result, id) => addTestSection(result, id, DRUMS),
    createTestBeat(),
  );
  expect(getSongSeconds(makeSong(beat))).toBeGreaterThanOrEqual(105);
});

describe('with any one to eight different sections', () => {
  const sectionArbitrary = fc.record({
    bars: fc.constantFrom(1, 2, 4, 8),
    drums: fc.subarray(DRUMS),
    instruments: fc.subarray(['bass', 'synth', 'epiano']),
  });
  // The step or pitch that depends on `index` sets each section apart, on every track.
  const addSection = (beat, { bars, drums, instruments }, index) =>
    addTestSection(
      beat,
      SECTION_IDS[index],
      [
        ...drums,
        { index, voice: 'rim' },
        ...instruments.map(trackKind => ({ trackKind, voice: 40 + index })),
      ],
      bars,
    );
  const beats = fc
    .sample(
      fc.tuple(
        fc.integer({ min: 40, max: 240 }),
        fc.array(sectionArbitrary, { minLength: 1, maxLength: 8, size: 'max' }),
      ),
      { seed: 15, numRuns: 300 },
    )
    .map(([bpm, sections]) =>
      sections.reduce(addSection, createTestBeat([], { bpm })),
    );
  const songs = beats.map(makeSong);
  const listFailures = isCorrect =>
    songs.filter((song, index) => !isCorrect(song, beats[index])).slice(0, 1);

  it('makes a valid beat', () => {
    expect(listFailures(song => isEqual(parseBeat(song).beat, song))).toEqual(
      [],
    );
  });

  it('lasts 1:45 to 2:30', () => {
    const durations = songs.map(song => getSongSeconds(song));
    expect(Math.min(...durations)).toBeGreaterThanOrEqual(105);
    expect(Math.max(...durations)).toBeLessThanOrEqual(150);
  });

  it('has no two neighbouring parts that sound the same', () => {
    const hasDistinctParts = song =>
      song.arrangement
        .map((_, index) => listOuterBars(song, index))
        .every((part, index, parts) => !isEqual(part, parts[index + 1]));
    expect(listFailures(hasDistinctParts)).toEqual([]);
  });

  it('plays every section, or a variation of it, if one pass of each fits in two minutes', () => {
    const playsEverySection = (song, { sections, bpm }) => {
      const barCount = sections.reduce((sum, { bars }) => sum + bars, 0);
      const rimTicks = song.arrangement.map(
        part =>
          findSection(song, part.sectionId).notes.drums.find(
            note => note.voice === 'rim',
          )?.tick,
      );
      return (
        (barCount * 240) / bpm > 120 ||
        sections.every((_, index) => rimTicks.includes(index * 240))
      );
    };
    expect(listFailures(playsEverySection)).toEqual([]);
  });
});
