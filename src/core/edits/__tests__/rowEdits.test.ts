import {
  addTestSection,
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import type { Beat } from '../../beat';
import {
  clearRow,
  copyNotes,
  fillRow,
  getSectionSpan,
  pasteClip,
  shiftRow,
  transposeRow,
} from '../rowEdits';
import { getRow, type RowId } from '../../rows';

const KICK_ROW = { trackKind: 'drums', voice: 'kick' } as const;
const BAR_1 = { tick: 0, tickCount: 3840 };
const BAR_2 = { tick: 3840, tickCount: 3840 };

/** Such as `kick 4`: each drum hit and its step index. */
function listHits(beat: Beat, sectionId: 'A' | 'B' = 'A'): string[] {
  return listTestSteps(beat, 'drums', sectionId).map(
    step => `${step.voice} ${step.index}`,
  );
}

describe('clearRow', () => {
  const beat = createTestBeat(
    [{ voice: 'kick' }, { index: 16, voice: 'kick' }, { voice: 'snare' }],
    { bars: 2 },
  );

  it('clears one drum row and leaves the others', () => {
    expect(listHits(clearRow(beat, 'A', KICK_ROW))).toEqual(['snare 0']);
  });

  it('clears only the given bar', () => {
    expect(listHits(clearRow(beat, 'A', KICK_ROW, BAR_2))).toEqual([
      'kick 0',
      'snare 0',
    ]);
  });
});

describe('fillRow', () => {
  it('replaces the row in every bar', () => {
    const beat = createTestBeat([{ index: 1, voice: 'kick' }], { bars: 2 });
    const filled = fillRow(beat, 'A', KICK_ROW, {
      stepInterval: 4,
      gridTicks: 240,
    });
    expect(listTestSteps(filled, 'drums').map(step => step.index)).toEqual([
      0, 4, 8, 12, 16, 20, 24, 28,
    ]);
  });

  it('fills triplets', () => {
    const filled = fillRow(createTestBeat(), 'A', KICK_ROW, {
      stepInterval: 2,
      gridTicks: 320,
    });
    expect(listTestSteps(filled, 'drums').map(step => step.tick)).toEqual([
      0, 640, 1280, 1920, 2560, 3200,
    ]);
  });
});

it.each([
  [240, ['kick 1', 'kick 0', 'snare 4']],
  [-240, ['kick 15', 'kick 14', 'snare 4']],
])(
  'shifts one row by %d ticks, around the ends of the section',
  (offsetTicks, expected) => {
    const beat = createTestBeat([
      { voice: 'kick' },
      { index: 15, voice: 'kick' },
      { index: 4, voice: 'snare' },
    ]);
    expect(listHits(shiftRow(beat, 'A', KICK_ROW, offsetTicks))).toEqual(
      expected,
    );
  },
);

describe('transposeRow', () => {
  const beat = addTestSection(
    createTestBeat([{ voice: 30 }, { index: 4, voice: 90 }]),
    'B',
    [{ voice: 40 }],
  );

  it.each([
    [-6, ['24', '84']],
    [6, ['36', '96']],
  ])('moves every note by %d semitones', (semitones, expected) => {
    const steps = listTestSteps(
      transposeRow(beat, 'A', 'bass', semitones),
      'bass',
    );
    expect(steps.map(step => step.voice)).toEqual(expected);
  });

  it.each([-7, 7])(
    'refuses %d semitones whole, since one note would leave the range',
    semitones => {
      expect(transposeRow(beat, 'A', 'bass', semitones)).toEqual(beat);
    },
  );

  it('leaves other sections as they are', () => {
    expect(transposeRow(beat, 'A', 'bass', 2).sections[1]).toBe(
      beat.sections[1],
    );
  });
});

describe('pasteClip', () => {
  /** Pastes a row of section A over a row of section B. */
  function pasteRow(beat: Beat, sourceRowId: RowId, rowId: RowId): Beat {
    const [source, target] = beat.sections;
    const clip = copyNotes(source, getRow(sourceRowId), getSectionSpan(source));
    return pasteClip(beat, 'B', getRow(rowId), getSectionSpan(target!), clip);
  }

  it('replaces one bar with another', () => {
    const beat = createTestBeat(
      [
        { index: 2, voice: 'kick' },
        { index: 20, voice: 'kick' },
      ],
      { bars: 2 },
    );
    const clip = copyNotes(beat.sections[0], KICK_ROW, BAR_2);
    expect(listHits(pasteClip(beat, 'A', KICK_ROW, BAR_1, clip))).toEqual([
      'kick 20',
      'kick 4',
    ]);
  });

  it("repeats a short row in a longer section, with the target's drum", () => {
    const beat = addTestSection(
      createTestBeat([{ index: 4, voice: 'snare' }]),
      'B',
      [],
      2,
    );
    expect(listHits(pasteRow(beat, 'snare', 'clap'), 'B')).toEqual([
      'clap 4',
      'clap 20',
    ]);
  });

  it("cuts a long row and its notes to a shorter section's length", () => {
    const source = createTestBeat(
      [
        { voice: 36, lengthInSteps: 24 },
        { index: 24, voice: 38 },
      ],
      { bars: 2 },
    );
    const beat = pasteRow(addTestSection(source, 'B', []), 'bass', 'bass');
    expect(listTestSteps(beat, 'bass', 'B')).toMatchObject([
      { voice: '36', lengthInSteps: 16 },
    ]);
  });

  it('gives the Bass the lowest note of each chord', () => {
    const source = createTestBeat(
      [64, 60, 67].map(voice => ({ trackKind: 'epiano', voice })),
    );
    const beat = pasteRow(addTestSection(source, 'B', []), 'epiano', 'bass');
    expect(listTestSteps(beat, 'bass', 'B')).toMatchObject([{ voice: '60' }]);
  });

  it('drops a glide on an instrument that cannot glide', () => {
    const source = createTestBeat([{ voice: 36, glide: true }]);
    const beat = pasteRow(addTestSection(source, 'B', []), 'bass', 'synth');
    expect(beat.sections[1]?.notes.synth).toEqual([
      { tick: 0, midiNote: 36, velocity: 100 },
    ]);
  });

  it('pastes no drum hits on an instrument', () => {
    const beat = addTestSection(createTestBeat([{ voice: 'kick' }]), 'B', [
      { voice: 36 },
    ]);
    expect(pasteRow(beat, 'kick', 'bass')).toBe(beat);
  });
});
