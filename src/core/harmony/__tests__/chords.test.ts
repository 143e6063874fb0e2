import {
  CHORD_SIZES,
  formatChordName,
  listScaleChords,
  voiceChord,
} from '../chords';
import { SCALE_IDS } from '../scales';

const G_MINOR = { root: 7, scale: 'minor' } as const;

const listNames = (...args: Parameters<typeof listScaleChords>) =>
  listScaleChords(...args)
    .map(chord => chord.name)
    .join(' ');

const ALL_CHORDS = SCALE_IDS.flatMap(scale =>
  Array.from({ length: 12 }, (_, root) => ({ root, scale })),
).flatMap(scaleLock =>
  CHORD_SIZES.flatMap(size => listScaleChords(scaleLock, size)).map(chord => ({
    scaleLock,
    chord,
  })),
);

describe('listScaleChords', () => {
  it('lists the seven sevenths of G minor and its major dominant', () => {
    expect(listNames(G_MINOR, 'seventh')).toBe(
      'Gm7 Am7b5 Bbmaj7 Cm7 Dm7 Ebmaj7 F7 D7',
    );
  });

  it('lists the seven triads of C major and its minor fourth', () => {
    expect(listNames({ root: 0, scale: 'major' }, 'triad')).toBe(
      'C Dm Em F G Am Bdim Fm',
    );
  });

  it('gives a minor chord the eleventh in place of a flat ninth', () => {
    expect(listNames(G_MINOR, 'ninth')).toBe(
      'Gm9 Am7b5(11) Bbmaj9 Cm9 Dm7add11 Ebmaj9 F9 D7b9',
    );
  });

  it('lists the minor chords for the pentatonic scale', () => {
    expect(listNames({ root: 9, scale: 'pentatonic' }, 'triad')).toBe(
      'Am Bdim C Dm Em F G E',
    );
  });

  it('writes the numeral of a chord with a minor third in lowercase', () => {
    const chords = listScaleChords(G_MINOR, 'seventh');
    expect(chords.map(chord => chord.numeral).join(' ')).toBe(
      'i ii III iv v VI VII V',
    );
  });

  it('spells the borrowed chord from its own root', () => {
    const [borrowed] = listScaleChords(G_MINOR, 'seventh').slice(-1);
    expect(borrowed.noteNames).toEqual(['D', 'F#', 'A', 'C']);
  });
});

describe('voiceChord', () => {
  it('inverts chords into the same octave', () => {
    const [gMinor, , , cMinor] = listScaleChords(G_MINOR, 'seventh');
    expect(voiceChord(gMinor, 55)).toEqual([55, 58, 62, 65]);
    expect(voiceChord(cMinor, 55)).toEqual([55, 58, 60, 63]);
  });

  it("puts a ninth chord's root below the other notes", () => {
    const [gMinor] = listScaleChords(G_MINOR, 'ninth');
    expect(voiceChord(gMinor, 55)).toEqual([43, 57, 58, 62, 65]);
  });

  it('stays above MIDI note 24 in the lowest octave', () => {
    const notes = ALL_CHORDS.flatMap(({ chord }) => voiceChord(chord, 31));
    expect(Math.min(...notes)).toBe(24);
  });
});

describe('formatChordName', () => {
  it.each([
    [[60, 63, 67, 70], 'Cm7'],
    [[63, 67, 70, 72], 'Cm7'],
    [[64, 67, 72], 'C'],
    [[48, 60, 64, 67], 'C'],
    [[60, 67], 'C5'],
    [[60, 61, 62], undefined],
  ])('names %j %s', (midiNotes, expectedName) => {
    expect(formatChordName(midiNotes)).toBe(expectedName);
  });

  it('spells the root as the scale does', () => {
    expect(formatChordName([56, 59, 63], { root: 4, scale: 'major' })).toBe(
      'G#m',
    );
  });

  it('names every voiced chord of every scale as its pad does', () => {
    const mismatches = ALL_CHORDS.filter(
      ({ chord, scaleLock }) =>
        formatChordName(voiceChord(chord, 55), scaleLock) !== chord.name,
    );
    expect(mismatches).toEqual([]);
  });
});
