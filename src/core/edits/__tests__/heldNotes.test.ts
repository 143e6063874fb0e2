import {
  createTestBeat,
  type TestStep,
} from '../../../../dev/testing/testBeats';
import { findHeldNotes, listNoteSegments } from '../heldNotes';
import type { InstrumentId } from '../../soundIds';

/** One character a step: the onset index in hexadecimal, or a dot for a rest. */
function formatOnsets(trackKind: InstrumentId, steps: TestStep[]): string {
  const beat = createTestBeat(steps.map(step => ({ ...step, trackKind })));
  return Array.from({ length: 16 }, (_, index) => {
    const [note] = findHeldNotes(beat.sections[0], trackKind, index * 240);
    return note ? (note.tick / 240).toString(16) : '.';
  }).join('');
}

describe('findHeldNotes', () => {
  const longNote = { index: 0, voice: '60', lengthInSteps: 8 };

  it('holds a note across the loop end', () => {
    expect(
      formatOnsets('bass', [{ index: 14, voice: '36', lengthInSteps: 4 }]),
    ).toBe('ee............ee');
  });

  it('ends a bass note at the next one', () => {
    expect(formatOnsets('bass', [longNote, { index: 4, voice: '62' }])).toBe(
      '00004...........',
    );
  });

  it('resumes a held synth note after a shorter one', () => {
    expect(formatOnsets('synth', [{ index: 4, voice: '62' }, longNote])).toBe(
      '00004000........',
    );
  });

  it('ends a synth note where its pitch is repeated', () => {
    expect(formatOnsets('synth', [longNote, { index: 4, voice: '60' }])).toBe(
      '00004...........',
    );
  });

  it('holds a chord for its longest note', () => {
    expect(formatOnsets('epiano', [longNote, { index: 0, voice: '64' }])).toBe(
      '00000000........',
    );
  });
});

describe('listNoteSegments', () => {
  const BAR_1 = { tick: 0, tickCount: 3840 };
  const BAR_2 = { tick: 3840, tickCount: 3840 };
  const createNotes = (tick: number, durationTicks: number) => [
    { tick, durationTicks, midiNote: 36, velocity: 100 },
  ];

  it.each([BAR_1, BAR_2])(
    'lists a note that crosses the bar line in %j',
    bar => {
      expect(
        listNoteSegments(createNotes(3360, 1200), bar, 7680),
      ).toMatchObject([{ startTick: 3360, endTick: 4560 }]);
    },
  );

  it("continues a note from the section's end at its start", () => {
    expect(listNoteSegments(createNotes(3600, 720), BAR_1, 3840)).toMatchObject(
      [
        { startTick: -240, endTick: 480 },
        { startTick: 3600, endTick: 4320 },
      ],
    );
  });

  it('ends a note that fills the bar at the bar line', () => {
    expect(listNoteSegments(createNotes(0, 3840), BAR_2, 7680)).toEqual([]);
  });
});
