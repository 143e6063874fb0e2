import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import type { Beat } from '../../../src/core/beat';
import { applyGroove, type Groove } from '../../../src/core/grooves';
import { type InstrumentId, KIT_IDS } from '../../../src/core/soundIds';
import { getLoopSeconds } from '../../../src/core/timeline';
import { clearTrack, removeTrack } from '../../../src/core/trackEdits';
import { applyKWeighting } from '../dsp/loudness';
import { convertGainToDb, convertMsToFrames, getMean } from '../dsp/signal';

const REFERENCE_GROOVE: Groove = {
  id: 'reference',
  name: 'Reference',
  bpm: 100,
  swing: 0,
  drums: {
    hatOpen: '.... .... .... .... | .... .... .... ..x.',
    hatClosed: 'x.o. x.o. x.o. x.o. | x.o. x.o. x.o. x...',
    snare: '.... X... .... X... | .... X..g .... X...',
    kick: 'X... .... X.x. .... | X... .... X.x. ....',
  },
  bassBars: [
    'C2 - - - | . . . . | C2 - Eb2 - | . . . .',
    'C2 - - - | . . . . | G1 - Bb1 - | . . . .',
  ],
};

/** Plays one loop through the live engine. Loudness is ungated BS.1770. */
async function measureLoop(beat: Beat) {
  const loopMs = getLoopSeconds(beat) * 1000;
  const testEditor = await openTestEditor({ beat });
  testEditor.engine.play();
  testEditor.advanceTo(loopMs);
  const { left, right } = await testEditor.render();
  const [leftPower, rightPower] = [left, right].map(channel => {
    const loop = channel.subarray(0, convertMsToFrames(loopMs));
    return getMean(applyKWeighting(loop).map(value => value ** 2));
  });
  return {
    loudnessLufs: -0.691 + 10 * Math.log10(leftPower + rightPower),
    peakDb: convertGainToDb(Math.max(measurePeak(left), measurePeak(right))),
  };
}

const CHORD_NOTES = ['60', '63', '67', '70'];

function createChordBeat(trackKind: InstrumentId): Beat {
  const steps = [0, 16].flatMap(index =>
    CHORD_NOTES.map(voice => ({ index, voice, trackKind, lengthInSteps: 12 })),
  );
  return createTestBeat(steps, { bars: 2, bpm: REFERENCE_GROOVE.bpm });
}

describe('the reference groove at default volumes', () => {
  const referenceBeat = applyGroove(createTestBeat(), REFERENCE_GROOVE);
  const drumBeat = removeTrack(referenceBeat, 'bass');
  let kitLevels: Awaited<ReturnType<typeof measureLoop>>[];

  beforeAll(async () => {
    kitLevels = await Promise.all(
      KIT_IDS.map(kitId => measureLoop({ ...drumBeat, kitId })),
    );
  });

  it('is within 2 dB in loudness across the four kits', () => {
    const loudnesses = kitLevels.map(level => level.loudnessLufs);
    expect(Math.max(...loudnesses) - Math.min(...loudnesses)).toBeLessThan(2);
  });

  it('peaks between −8 and −3.5 dBFS on every kit', () => {
    const peaks = kitLevels.map(level => level.peakDb);
    expect(Math.min(...peaks)).toBeGreaterThan(-8);
    expect(Math.max(...peaks)).toBeLessThan(-3.5);
  });

  it.each([
    ['bass line', clearTrack(referenceBeat, 'drums')],
    ['Synth chord', createChordBeat('synth')],
    ['E-Piano chord', createChordBeat('epiano')],
  ])('has its %s 0 to 4 dB below the Core drums', async (_, beat) => {
    const { loudnessLufs } = await measureLoop(beat);
    const differenceDb = kitLevels[0].loudnessLufs - loudnessLufs;
    expect(differenceDb).toBeGreaterThan(0);
    expect(differenceDb).toBeLessThan(4);
  });

  it('peaks below −2 dBFS with the bass line and a four-note chord', async () => {
    const beat = applyGroove(createChordBeat('synth'), REFERENCE_GROOVE);
    expect((await measureLoop(beat)).peakDb).toBeLessThan(-2);
  });
});
