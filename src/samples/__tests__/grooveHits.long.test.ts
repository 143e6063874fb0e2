import { parseMidi } from 'midi-file';

import { createTestBeat } from '../../../dev/testing/testBeats';
import { setKit } from '../../core/edits/beatEdits';
import { applyGroove, type Groove, STARTER_GROOVES } from '../../core/grooves';
import { INSTRUMENT_IDS, KIT_IDS, type KitId } from '../../core/soundIds';
import { removeTrack } from '../../core/edits/trackEdits';
import { exportFiles } from '../../export/__tests__/testExport';
import { getFullRange } from '../audioSource';
import { listHitMarkers } from '../chop';
import { findHits } from '../hitDetection';
import { convertSource, createTestTask, openBytes } from './testImport';

const TOLERANCE_FRAME_COUNT = 0.005 * 44100;

/** The distinct times of the notes in a MIDI export, in frames. */
function listNoteFrames(bytes: Uint8Array, bpm: number): number[] {
  const { header, tracks } = parseMidi(bytes);
  const ticks = tracks.flatMap(events => {
    let tick = 0;
    return events.flatMap(event => {
      tick += event.deltaTime;
      return event.type === 'noteOn' ? [tick] : [];
    });
  });
  return [...new Set(ticks)].map(
    tick => (tick * 60 * 44100) / (header.ticksPerBeat! * bpm),
  );
}

async function chopGroove(groove: Groove, kitId: KitId) {
  const drums = INSTRUMENT_IDS.reduce(
    removeTrack,
    applyGroove(createTestBeat(), groove),
  );
  // Vinyl crackle is a stream of real transients that are not notes.
  const beat = setKit({ ...drums, vinyl: undefined }, kitId);
  const [wav] = await exportFiles(beat);
  const [midi] = await exportFiles(beat, { format: 'midi' });
  const source = await openBytes(wav!.bytes);
  const frames = await convertSource(source);
  const range = getFullRange(frames.length);
  const hits = await findHits(frames, range, createTestTask());
  const trimmedFrameCount = source.frameCount - frames.length;
  const markers = listHitMarkers(range, hits, Infinity).map(
    frame => frame + trimmedFrameCount,
  );
  const expected = listNoteFrames(midi!.bytes, beat.bpm);
  const found = expected.filter(frame =>
    markers.some(marker => Math.abs(marker - frame) <= TOLERANCE_FRAME_COUNT),
  );
  return {
    noteCount: expected.length,
    foundCount: found.length,
    markerCount: markers.length,
  };
}

it.each(KIT_IDS)(
  'finds 90 %% of the hits of the grooves on the %s kit, within 5 ms',
  async kitId => {
    const total = { noteCount: 0, foundCount: 0, markerCount: 0 };
    for (const groove of STARTER_GROOVES) {
      const { noteCount, foundCount, markerCount } = await chopGroove(
        groove,
        kitId,
      );
      total.noteCount += noteCount;
      total.foundCount += foundCount;
      total.markerCount += markerCount;
    }

    expect(total.foundCount / total.noteCount).toBeGreaterThanOrEqual(0.9);
    // A detector that marked everything would meet the first limit too.
    expect(total.foundCount / total.markerCount).toBeGreaterThanOrEqual(0.9);
  },
);
