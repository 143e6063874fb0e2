import type { BeatEdit } from '../core/beat';
import { addPerformedNote, type PerformedNote } from './performedNote';

/** A single tap is more likely a check of the sound than a performance. */
const MIN_NOTE_COUNT = 2;

/** The last loop length of what was played along to the loop without recording. */
export interface CaptureBuffer {
  add(note: PerformedNote, stepCount: number): void;
  /** The step of the last note, or undefined while there is too little to keep. */
  getLastStep(): number | undefined;
  /** An edit that adds the buffered notes. */
  createEdit(): BeatEdit;
  clear(): void;
}

export function createCaptureBuffer(): CaptureBuffer {
  let notes: PerformedNote[] = [];
  return {
    add(note, stepCount) {
      const firstStep = note.absoluteStep - stepCount + 1;
      notes = [
        ...notes.filter(({ absoluteStep }) => absoluteStep >= firstStep),
        note,
      ];
    },
    getLastStep: () =>
      notes.length >= MIN_NOTE_COUNT ? notes.at(-1)?.absoluteStep : undefined,
    createEdit() {
      const capturedNotes = notes;
      return beat => capturedNotes.reduce(addPerformedNote, beat);
    },
    clear() {
      notes = [];
    },
  };
}
