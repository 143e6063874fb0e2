import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat, putTestSteps } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import type { Beat } from '../../../src/core/beat';
import { createGrooveSection } from '../../../src/core/grooves';
import { clearTrack } from '../../../src/core/edits/noteEdits';
import {
  putSection,
  resizeSection,
} from '../../../src/core/edits/sectionEdits';
import { type InstrumentId, KIT_IDS } from '../../../src/core/soundIds';
import { removeTrack } from '../../../src/core/edits/trackEdits';
import { applyKWeighting } from '../dsp/loudness';
import { convertGainToDb, convertMsToFrames, getMean } from '../dsp/signal';

const EMPTY_BEAT = createTestBeat([], { bars: 2, bpm: 100 });
const LOOP_MS = 4800;

const REFERENCE_SECTION = resizeSection(
  createGrooveSection('A', {
    drums: {
      hatOpen: '.... .... .... .... | .... .... .... ..x.',
      hatClosed: 'x.o. x.o. x.o. x.o. | x.o. x.o. x.o. x...',
      snare: '.... X... .... X... | .... X..g .... X...',
      kick: 'X... .... X.x. .... | X... .... X.x. ....',
    },
    bass: [
      'C2:4 .:4 C2:2 Eb2:2 .:4',
      'C2:4 .:4 G1:2 Bb1:2 .:4',
      '.:16',
      '.:16',
    ],
  }),
  2,
);

/** Plays one loop through the live engine. Loudness is ungated BS.1770. */
async function measureLoop(beat: Beat) {
  const testEditor = await openTestEditor({ beat });
  testEditor.engine.play();
  testEditor.advanceTo(LOOP_MS);
  const { left, right } = await testEditor.render();
  const [leftPower, rightPower] = [left, right].map(channel => {
    const loop = channel.subarray(0, convertMsToFrames(LOOP_MS));
    return getMean(applyKWeighting(loop).map(value => value ** 2));
  });
  return {
    loudnessLufs: -0.691 + 10 * Math.log10(leftPower + rightPower),
    peakDb: convertGainToDb(Math.max(measurePeak(left), measurePeak(right))),
  };
}

const CHORD_NOTES = ['60', '63', '67', '70'];

function addChords(beat: Beat, trackKind: InstrumentId): Beat {
  const steps = [0, 16].flatMap(index =>
    CHORD_NOTES.map(voice => ({ index, voice, trackKind, lengthInSteps: 12 })),
  );
  return putTestSteps(beat, steps);
}

describe('the reference groove at default volumes', () => {
  const referenceBeat = putSection(EMPTY_BEAT, REFERENCE_SECTION);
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
    ['bass line', clearTrack(referenceBeat, 'A', 'drums')],
    ['Synth chord', addChords(EMPTY_BEAT, 'synth')],
    ['E-Piano chord', addChords(EMPTY_BEAT, 'epiano')],
  ])('has its %s 0 to 4 dB below the Core drums', async (_, beat) => {
    const { loudnessLufs } = await measureLoop(beat);
    const differenceDb = kitLevels[0].loudnessLufs - loudnessLufs;
    expect(differenceDb).toBeGreaterThan(0);
    expect(differenceDb).toBeLessThan(4);
  });

  it('peaks below −2 dBFS with the bass line and a four-note chord', async () => {
    const beat = addChords(referenceBeat, 'synth');
    expect((await measureLoop(beat)).peakDb).toBeLessThan(-2);
  });
});
