import { parseBassLine, parseDrumRow } from '../notation';

describe('parseDrumRow', () => {
  it('reads accents, ghost notes and rolls, and skips separators', () => {
    expect(parseDrumRow('snare', 'X.xo | g..3')).toEqual([
      { index: 0, voice: 'snare', velocity: 118, ghost: false },
      { index: 2, voice: 'snare', velocity: 100, ghost: false },
      { index: 3, voice: 'snare', velocity: 68, ghost: false },
      { index: 4, voice: 'snare', velocity: 100, ghost: true },
      { index: 7, voice: 'snare', velocity: 68, ghost: false, ratchetCount: 3 },
    ]);
  });

  it('names an invalid symbol and its step', () => {
    expect(() => parseDrumRow('kick', 'x.?.')).toThrow(
      'Invalid symbol "?" at kick step 2',
    );
  });
});

describe('parseBassLine', () => {
  it('holds a note across a separator and reads a ghost note', () => {
    expect(parseBassLine('. . Bb1 - | - . (C2) .')).toEqual([
      { index: 2, voice: '34', velocity: 100, ghost: false, lengthInSteps: 3 },
      { index: 6, voice: '36', velocity: 100, ghost: true, lengthInSteps: 1 },
    ]);
  });

  it('names an invalid note and its step', () => {
    expect(() => parseBassLine('C2 H2')).toThrow(
      'Invalid note "H2" at bass step 1',
    );
  });
});
