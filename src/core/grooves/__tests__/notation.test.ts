import { parseChords, parseDrumRow, parseLine } from '../notation';

const EMPTY_HALF_BAR = '.... ....';

describe('parseDrumRow', () => {
  it('reads accents, ghost notes and rolls, and skips separators', () => {
    expect(
      parseDrumRow('snare', `X.xo | g..3 ${EMPTY_HALF_BAR}`, 1),
    ).toMatchObject([
      { tick: 0, voice: 'snare', velocity: 118 },
      { tick: 480, voice: 'snare', velocity: 100 },
      { tick: 720, voice: 'snare', velocity: 68 },
      { tick: 960, voice: 'snare', velocity: 100, ghost: true },
      { tick: 1680, voice: 'snare', velocity: 68, ratchetCount: 3 },
    ]);
  });

  it('repeats a row to fill the bars', () => {
    const notes = parseDrumRow('kick', `x... .... ${EMPTY_HALF_BAR}`, 2);
    expect(notes.map(note => note.tick)).toEqual([0, 3840]);
  });

  it('names an invalid symbol', () => {
    expect(() =>
      parseDrumRow('kick', `x.?. .... ${EMPTY_HALF_BAR}`, 1),
    ).toThrow('Invalid symbol "?"');
  });

  it('refuses a row with an incomplete bar', () => {
    expect(() => parseDrumRow('kick', 'x...', 4)).toThrow(
      'Row "x..." does not divide 4 bars',
    );
  });
});

it("plays each bar's chord on the rhythm, and holds it over ties", () => {
  expect(
    parseChords(['C4+G4', 'D4'], `..x- -... ${EMPTY_HALF_BAR}`),
  ).toMatchObject([
    { tick: 480, midiNote: 60, durationTicks: 720 },
    { tick: 480, midiNote: 67, durationTicks: 720 },
    { tick: 4320, midiNote: 62, durationTicks: 720 },
  ]);
});

describe('parseLine', () => {
  it('reads lengths, rests, ghost notes, glides and chords', () => {
    expect(parseLine(['.:2 Bb1:3 ~F#2 (C2) .:9', 'C4+E4:16'])).toMatchObject([
      { tick: 480, midiNote: 34, durationTicks: 720, glide: false },
      { tick: 1200, midiNote: 42, durationTicks: 240, glide: true },
      { tick: 1440, midiNote: 36, ghost: true },
      { tick: 3840, midiNote: 60, durationTicks: 3840 },
      { tick: 3840, midiNote: 64, durationTicks: 3840 },
    ]);
  });

  it('names an invalid note', () => {
    expect(() => parseLine(['C2 H2:15'])).toThrow('Invalid note name "H2"');
  });

  it('refuses a bar that is not 16 steps long', () => {
    expect(() => parseLine(['C2:15'])).toThrow(
      'Bar "C2:15" has 15 steps instead of 16',
    );
  });
});
