import { createFakeClock } from '../../../dev/clock.fake';
import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import { splitRepeatingNotes } from '../chance';
import { createExportNotes, type ExportNote } from '../exportNotes';
import { createTask } from '../../core/task';
import { exportWav, getLargestDifference } from './testExport';

const ALMOST_CERTAIN = 99.9999;
const SHAKERS = fillRow('shaker', {}, 4);

async function splitTwoLoops(beat: Beat) {
  const task = createTask({ clock: createFakeClock() });
  const notes = await createExportNotes({ beat, seed: 1 }, 2, task);
  const { repeating, varying } = await splitRepeatingNotes(beat, notes, task);
  const describeNote = ({ event }: ExportNote) =>
    `${event.voice} ${event.absoluteStep}`;
  return {
    repeating: repeating.map(describeNote),
    varying: varying.map(describeNote),
  };
}

describe('a beat with chance', () => {
  it('renders its certain notes for one loop only', async () => {
    const beat = createTestBeat([
      ...SHAKERS,
      { index: 8, voice: 'shaker', probability: ALMOST_CERTAIN },
    ]);
    expect(await splitTwoLoops(beat)).toEqual({
      repeating: ['shaker 0', 'shaker 1', 'shaker 2', 'shaker 3'],
      varying: ['shaker 8', 'shaker 24'],
    });
  });

  it('renders an open hat on every loop when chance decides its choke', async () => {
    const beat = createTestBeat([
      ...SHAKERS,
      { index: 8, voice: 'hatOpen' },
      { index: 9, voice: 'hatClosed', probability: ALMOST_CERTAIN },
    ]);
    expect((await splitTwoLoops(beat)).varying).toEqual([
      'hatOpen 8',
      'hatClosed 9',
      'hatOpen 24',
      'hatClosed 25',
    ]);
  });

  it('sounds like the same beat without chance when every hit plays', async () => {
    const exportWithProbability = (probability: number) =>
      exportWav(
        createTestBeat([
          ...SHAKERS,
          { index: 14, voice: 'crash' },
          { index: 12, voice: '36', lengthInSteps: 6 },
          { index: 15, voice: 'snare', probability },
        ]),
        { loops: 4 },
      );
    const actual = await exportWithProbability(ALMOST_CERTAIN);
    const expected = await exportWithProbability(100);
    expect(actual.left).toHaveLength(352800);
    expect(getLargestDifference(actual.left, expected.left)).toBeLessThan(2);
  });
});
