import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
} from '../../../../dev/testing/testBeats';
import { togglePartTrack } from '../../edits/arrangementEdits';
import { createNoteEvents } from '../noteEvents';
import { setPadSound } from '../../edits/padSounds';
import { createLoopOrder, createSongOrder } from '../playOrder';
import { createSequence } from '../sequence';
import { updateVoiceMix } from '../../edits/trackEdits';

function createLoopEvents(beat, barCount = 1, options = {}) {
  const order = createLoopOrder(beat.sections[0]);
  return createNoteEvents(
    createSequence(beat, { order, seed: 1, ...options }),
    0,
    barCount * 3840,
  );
}

function createSongEvents(beat) {
  const sequence = createSequence(beat, {
    order: createSongOrder(beat),
    seed: 1,
  });
  return createNoteEvents(sequence, 0, 8 * 3840);
}

const createSong = (stepsOfA, stepsOfB) =>
  addTestSong(addTestSection(createTestBeat(stepsOfA), 'B', stepsOfB), 'AB');
const listSpans = events =>
  events.map(event => [event.timeSeconds, event.endTimeSeconds]);

describe('across a section boundary', () => {
  const HELD_NOTE = { index: 12, voice: 36, lengthInSteps: 12 };

  it('a held note rings into the next part', () => {
    expect(listSpans(createSongEvents(createSong([HELD_NOTE], [])))).toEqual([
      [1.5, 3],
    ]);
  });

  it("the next part's closed hat chokes an open hat", () => {
    const song = createSong(
      [{ index: 14, voice: 'hatOpen' }],
      [{ index: 2, voice: 'hatClosed' }],
    );
    expect(createSongEvents(song)[0].endTimeSeconds).toBe(2.25);
  });

  it("a note glides from the previous part's note", () => {
    const song = createSong(
      [HELD_NOTE],
      [{ index: 0, voice: 43, glide: true }],
    );
    expect(createSongEvents(song)).toMatchObject([
      {
        midiNote: 36,
        endTimeSeconds: 2.125,
        glides: [{ timeSeconds: 2, midiNote: 43 }],
      },
    ]);
  });

  it("a part's switch starts no note and cuts none", () => {
    const song = togglePartTrack(
      createSong([HELD_NOTE], [{ index: 0, voice: 43 }]),
      1,
      'bass',
    );
    expect(listSpans(createSongEvents(song))).toEqual([[1.5, 3]]);
  });
});

describe('glide', () => {
  it('starts a new voice after a rest', () => {
    const beat = createTestBeat([
      { index: 0, voice: 36 },
      { index: 2, voice: 43, glide: true },
    ]);
    expect(listSpans(createLoopEvents(beat))).toEqual([
      [0, 0.125],
      [0.25, 0.375],
    ]);
  });

  it('starts each pass with an attack when every note glides', () => {
    const beat = createTestBeat(
      [0, 8].map(index => ({
        index,
        voice: 36 + index,
        lengthInSteps: 8,
        glide: true,
      })),
    );
    expect(listSpans(createLoopEvents(beat, 2))).toEqual([
      [0, 2],
      [2, 4],
    ]);
  });

  it('starts a new voice after ten glides', () => {
    const beat = createTestBeat(
      fillRow('36').map(step => ({ ...step, glide: step.index > 0 })),
    );
    expect(createLoopEvents(beat).map(event => event.glides.length)).toEqual([
      10, 4,
    ]);
  });

  it("wraps from a looping file's last note into its first", () => {
    const beat = createTestBeat([
      { index: 0, voice: 43, glide: true },
      { index: 15, voice: 36 },
    ]);
    expect(listSpans(createLoopEvents(beat, 1, { periodTicks: 3840 }))).toEqual(
      [[1.875, 2.125]],
    );
  });
});

describe('chokes', () => {
  it('a muted closed hat does not end the open hat', () => {
    const beat = createTestBeat([
      { index: 0, voice: 'hatOpen' },
      { index: 2, voice: 'hatClosed' },
    ]);
    expect(
      listSpans(
        createLoopEvents(updateVoiceMix(beat, 'hatClosed', { muted: true })),
      ),
    ).toEqual([[0, Infinity]]);
  });

  it('a Bass note ends at the next one 11.25 s later at 40 BPM', () => {
    const steps = [
      { index: 0, voice: 36, lengthInSteps: 32 },
      { index: 30, voice: 43 },
    ];
    expect(
      createLoopEvents(createTestBeat(steps, { bars: 2, bpm: 40 }))[0]
        .endTimeSeconds,
    ).toBe(11.25);
  });

  it('a slice ends at the next slice of its group', () => {
    const slice = {
      kind: 'sample',
      sampleId: 'a'.repeat(64),
      label: 'Slice',
      chokeGroup: 1,
    };
    const steps = [
      { index: 0, voice: 'tomLow' },
      { index: 3, voice: 'rim' },
    ];
    const beat = setPadSound(
      setPadSound(createTestBeat(steps), 'tomLow', slice),
      'rim',
      slice,
    );
    expect(createLoopEvents(beat)[0].endTimeSeconds).toBe(0.375);
  });
});

it.each([
  [100, 0.5],
  [50, 0.5125],
  [0, 0.525],
])(
  'plays a note that was 48 ticks late at Quantize %d at %d s',
  (quantizeStrength, expectedSeconds) => {
    const beat = createTestBeat(
      [{ index: 4, voice: 'snare', offsetTicks: 48 }],
      { quantizeStrength },
    );
    expect(createLoopEvents(beat)[0].timeSeconds).toBeCloseTo(
      expectedSeconds,
      9,
    );
  },
);

it('divides a triplet cell with a roll', () => {
  const beat = createTestBeat([
    { tick: 960, voice: 'hatClosed', durationTicks: 320, ratchetCount: 2 },
  ]);
  expect(createLoopEvents(beat).map(event => event.absoluteTick)).toEqual([
    960, 1120,
  ]);
});
