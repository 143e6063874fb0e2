import { type Beat, createBeat, type Step } from '../../src/core/beat';
import { isDrumVoiceId, type TrackKind } from '../../src/core/soundIds';
import { putStep } from '../../src/core/stepEdits';

export type TestStep = Pick<Step, 'index' | 'voice'> &
  Partial<Step> & { trackKind?: TrackKind };

/**
 * A new beat with `steps`. They default to velocity 100, and to the drums
 * track for a drum voice or the Bass track for a MIDI note.
 */
export function createTestBeat(
  steps: TestStep[] = [],
  fields: Partial<Beat> = {},
): Beat {
  const emptyBeat = createBeat({
    id: 'test-beat',
    name: 'Test beat',
    createdAt: '2027-01-01T00:00:00.000Z',
  });
  return steps.reduce(
    (beat, { trackKind, ...step }) =>
      putStep(
        beat,
        trackKind ?? (isDrumVoiceId(step.voice) ? 'drums' : 'bass'),
        {
          velocity: 100,
          ghost: false,
          ...step,
        },
      ),
    { ...emptyBeat, ...fields },
  );
}

/** One step of `voice` at every index. */
export function fillRow(
  voice: string,
  fields: Partial<TestStep> = {},
  stepCount = 16,
): TestStep[] {
  return Array.from({ length: stepCount }, (_, index) => ({
    index,
    voice,
    ...fields,
  }));
}
