import type { Sound } from '../core/sound';
import type { TrackKind } from '../core/soundIds';

/** What a change plays when the beat does not. A kick would not reach the sends. */
export const AUDITION_SOUNDS: Record<TrackKind, Sound> = {
  drums: { trackKind: 'drums', voice: 'snare' },
  bass: { trackKind: 'bass', midiNote: 36 },
  synth: { trackKind: 'synth', midiNote: 60 },
  epiano: { trackKind: 'epiano', midiNote: 60 },
};
