import { createTestBeat } from '../../../../dev/testing/testBeats';
import { getRow } from '../rows';
import { getStepSpans } from '../stepSpans';

const BASS = getRow('bass');

describe('getStepSpans', () => {
  it('keeps adjacent drum hits apart and omits other voices', () => {
    const beat = createTestBeat([
      { index: 0, voice: 'kick' },
      { index: 1, voice: 'kick', ghost: true },
      { index: 2, voice: 'snare' },
    ]);
    expect(getStepSpans(beat, getRow('kick'), 0)).toMatchObject([
      { startColumn: 0, columnCount: 1, state: 'on' },
      { startColumn: 1, columnCount: 1, state: 'ghost' },
    ]);
  });

  it('splits a note at the bar line', () => {
    const beat = createTestBeat(
      [{ index: 14, voice: '39', lengthInSteps: 5 }],
      { bars: 2 },
    );
    expect(getStepSpans(beat, BASS, 0)).toMatchObject([
      {
        startColumn: 14,
        columnCount: 2,
        isContinuation: false,
        crossesBarLine: true,
      },
    ]);
    expect(getStepSpans(beat, BASS, 1)).toMatchObject([
      {
        startColumn: 0,
        columnCount: 3,
        isContinuation: true,
        crossesBarLine: false,
        midiNotes: [39],
      },
    ]);
  });

  it('continues a note from the loop end at the first column', () => {
    const beat = createTestBeat([{ index: 15, voice: '36', lengthInSteps: 3 }]);
    expect(getStepSpans(beat, BASS, 0)).toMatchObject([
      { startColumn: 0, columnCount: 2, isContinuation: true },
      { startColumn: 15, columnCount: 1, crossesBarLine: true },
    ]);
  });

  it('separates the onset of a loop-long note from its own tail', () => {
    const beat = createTestBeat([{ index: 4, voice: '36', lengthInSteps: 16 }]);
    expect(getStepSpans(beat, BASS, 0)).toMatchObject([
      { startColumn: 0, columnCount: 4, isContinuation: true },
      { startColumn: 4, columnCount: 12, isContinuation: false },
    ]);
  });

  it('ends a note that fills the bar at the bar line', () => {
    const beat = createTestBeat([{ index: 0, voice: '36', lengthInSteps: 16 }]);
    expect(getStepSpans(beat, BASS, 0)).toMatchObject([
      { columnCount: 16, crossesBarLine: false },
    ]);
  });
});
