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
