import { createTestBeat } from '../../../dev/testing/testBeats';
import { countSecondBarSteps, setBars, setBpm, setKit } from '../beatEdits';
import { DRUM_VOICE_IDS } from '../soundIds';

const listIndexes = beat =>
  beat.tracks.map(track => track.steps.map(step => step.index));

it('copies bar 1 of every track into a new second bar', () => {
  const beat = createTestBeat([
    { index: 3, voice: 'kick' },
    { index: 5, voice: '36' },
  ]);
  expect(listIndexes(setBars(beat, 2))).toEqual([
    [3, 19],
    [5, 21],
  ]);
});

describe('a two-bar beat', () => {
  const beat = createTestBeat(
    [
      { index: 15, voice: 'kick' },
      { index: 16, voice: 'kick' },
      { index: 0, voice: '36', lengthInSteps: 32 },
    ],
    { bars: 2 },
  );

  it('counts the steps of bar 2', () => {
    expect(countSecondBarSteps(beat)).toBe(1);
  });

  it('drops steps 16 to 31 when it becomes one bar', () => {
    expect(listIndexes(setBars(beat, 1))).toEqual([[15], [0]]);
  });

  it('shortens a note that would outlast the one-bar loop', () => {
    expect(setBars(beat, 1).tracks[1].steps[0].lengthInSteps).toBe(16);
  });
});

it('keeps all 16 voices through Core, Trap and Core again', () => {
  const beat = createTestBeat(
    DRUM_VOICE_IDS.map((voice, index) => ({ index, voice })),
  );
  expect(setKit(setKit(beat, 'trap'), 'core')).toEqual(beat);
});

it('clamps the tempo', () => {
  expect(setBpm(createTestBeat(), 300).bpm).toBe(240);
});
