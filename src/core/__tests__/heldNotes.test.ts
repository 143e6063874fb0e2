import { createTestBeat, type TestStep } from '../../../dev/testing/testBeats';
import { getOnsetIndexes } from '../heldNotes';
import type { InstrumentId } from '../soundIds';

/** One character a step: the onset index in hexadecimal, or a dot for a rest. */
function formatOnsets(trackKind: InstrumentId, steps: TestStep[]): string {
  const beat = createTestBeat(steps.map(step => ({ ...step, trackKind })));
  return getOnsetIndexes(beat, { trackKind })
    .map(index => index?.toString(16) ?? '.')
    .join('');
}

describe('getOnsetIndexes', () => {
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
