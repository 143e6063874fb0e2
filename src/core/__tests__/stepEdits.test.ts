import { createTestBeat } from '../../../dev/testing/testBeats';
import {
  clearRow,
  cycleCell,
  getCellState,
  getCellSteps,
  getRowSteps,
} from '../stepEdits';

const KICK_ROW = { trackKind: 'drums', voice: 'kick' };
const BASS_ROW = { trackKind: 'bass' };
const SYNTH_ROW = { trackKind: 'synth' };
const CHORD = ['60', '64', '67'].map(voice => ({
  index: 0,
  voice,
  trackKind: 'synth',
}));

const listVoices = (beat, row) =>
  getRowSteps(beat, row).map(step => step.voice);

describe('cycleCell', () => {
  it('cycles off, on, ghost, off', () => {
    const cell = { row: KICK_ROW, index: 2 };
    let beat = createTestBeat();
    const states = [1, 2, 3].map(() => {
      beat = cycleCell(beat, cell);
      return getCellState(getCellSteps(beat, cell));
    });
    expect(states).toEqual(['on', 'ghost', 'off']);
  });

  it('keeps the stored velocity of a ghost step', () => {
    const cell = { row: KICK_ROW, index: 0 };
    const beat = createTestBeat([{ index: 0, voice: 'kick', velocity: 70 }]);
    expect(getCellSteps(cycleCell(beat, cell), cell)).toEqual([
      { index: 0, voice: 'kick', velocity: 70, ghost: true },
    ]);
  });

  it.each([
    [BASS_ROW, '36'],
    [SYNTH_ROW, '60'],
  ])('gives the first step of %j the pitch %s', (row, expectedVoice) => {
    const beat = cycleCell(createTestBeat(), { row, index: 0 });
    expect(listVoices(beat, row)).toEqual([expectedVoice]);
  });

  it("repeats the row's last pitch", () => {
    const beat = createTestBeat([{ index: 8, voice: '43' }]);
    const edited = cycleCell(beat, { row: BASS_ROW, index: 0 });
    expect(listVoices(edited, BASS_ROW)).toEqual(['43', '43']);
  });

  it('keeps a new step in the locked scale', () => {
    const beat = createTestBeat([], { scaleLock: { root: 2, scale: 'major' } });
    const edited = cycleCell(beat, { row: BASS_ROW, index: 0 });
    expect(listVoices(edited, BASS_ROW)).toEqual(['35']);
  });

  it('acts on a whole chord', () => {
    const beat = cycleCell(createTestBeat(CHORD), { row: SYNTH_ROW, index: 0 });
    const ghosts = getRowSteps(beat, SYNTH_ROW).map(step => step.ghost);
    expect(ghosts).toEqual([true, true, true]);
  });
});

it('replaces the pitch of a Bass step', () => {
  const beat = createTestBeat([
    { index: 0, voice: '36' },
    { index: 0, voice: '43' },
  ]);
  expect(listVoices(beat, BASS_ROW)).toEqual(['43']);
});

it('clears one drum row and leaves the others', () => {
  const beat = createTestBeat([
    { index: 0, voice: 'kick' },
    { index: 0, voice: 'snare' },
  ]);
  const { steps } = clearRow(beat, KICK_ROW).tracks[0];
  expect(steps.map(step => step.voice)).toEqual(['snare']);
});
