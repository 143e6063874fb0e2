import { type BeatSounds, getPadSound } from '../core/beat';
import type { DrumVoiceId } from '../core/soundIds';
import { KITS } from './kits';

/** The name of what the pad plays. A sample's can be 40 characters of any script. */
export function getPadLabel(beat: BeatSounds, voice: DrumVoiceId): string {
  const sound = getPadSound(beat, voice);
  return sound.kind === 'sample'
    ? sound.label
    : KITS[sound.kitId].voices[sound.voice].label;
}
