import { measureRmsDb } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import type { Beat, SectionId } from '../../../src/core/beat';
import { applyGroove, STARTER_GROOVES } from '../../../src/core/grooves';
import { updateNotes } from '../../../src/core/edits/noteEdits';
import { removeTrack } from '../../../src/core/edits/trackEdits';
import { exportWav } from '../../../src/export/__tests__/testExport';

const TIMEOUT_MS = 120_000;

/** The level of the side signal relative to the mid signal, in an export of one section. */
async function measureSideDb(
  beat: Beat,
  sectionId: SectionId,
): Promise<number> {
  const { left, right } = await exportWav(beat, {
    source: sectionId,
    loops: 1,
    level: 'mix',
  });
  const mid = Float32Array.from(left, (sample, frame) => sample + right[frame]);
  const side = Float32Array.from(
    left,
    (sample, frame) => sample - right[frame],
  );
  return measureRmsDb(side, 0, Infinity) - measureRmsDb(mid, 0, Infinity);
}

function keepKickAndBass(beat: Beat, sectionId: SectionId): Beat {
  const rhythmSection = removeTrack(removeTrack(beat, 'synth'), 'epiano');
  return updateNotes(
    { ...rhythmSection, vinyl: 0 },
    sectionId,
    'drums',
    notes => notes.filter(note => note.voice === 'kick'),
  );
}

describe.each(STARTER_GROOVES)('$name', groove => {
  const beat = applyGroove(createTestBeat(), groove);

  it.each(['A', 'B'] as const)(
    'has a side signal within 20 dB of the mid in section %s',
    async sectionId => {
      expect(await measureSideDb(beat, sectionId)).toBeGreaterThan(-20);
    },
    TIMEOUT_MS,
  );

  it(
    'centers its kick and bass',
    async () => {
      expect(await measureSideDb(keepKickAndBass(beat, 'B'), 'B')).toBeLessThan(
        -60,
      );
    },
    TIMEOUT_MS,
  );
});
