import { formatNoteName, snapToScale } from '../pitch';

describe('formatNoteName', () => {
  it.each([
    [24, 'C1'],
    [39, 'Eb2'],
    [60, 'C4'],
    [66, 'F#4'],
  ])('names MIDI note %d "%s"', (midiNote, expectedName) => {
    expect(formatNoteName(midiNote)).toBe(expectedName);
  });

  it('spells C sharp pentatonic with sharps only', () => {
    const names = [61, 64, 66, 68, 71].map(midiNote =>
      formatNoteName(midiNote, { root: 1, scale: 'pentatonic' }),
    );
    expect(names).toEqual(['C#4', 'E4', 'F#4', 'G#4', 'B4']);
  });

  it("spells a note outside the scale with the scale's accidental", () => {
    expect(formatNoteName(61, { root: 5, scale: 'major' })).toBe('Db4');
    expect(formatNoteName(63, { root: 7, scale: 'major' })).toBe('D#4');
  });

  it('counts the octave from the letter', () => {
    expect(formatNoteName(59, { root: 3, scale: 'minor' })).toBe('Cb4');
  });
});

describe('snapToScale', () => {
  it('keeps every note without a scale lock', () => {
    expect(snapToScale(61, undefined)).toBe(61);
  });

  it('takes the lower of two equally near notes', () => {
    expect(snapToScale(61, { root: 0, scale: 'major' })).toBe(60);
  });

  it('takes the nearer note across a pentatonic gap', () => {
    expect(snapToScale(62, { root: 0, scale: 'pentatonic' })).toBe(63);
  });

  it('stays within the playable range', () => {
    expect(snapToScale(24, { root: 2, scale: 'major' })).toBe(25);
  });
});
