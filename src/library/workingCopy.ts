import isEqual from 'fast-deep-equal';

import type { Beat, BeatMetadata } from '../core/beat';
import type { BeatEditor } from '../editor/beatEditor';

/**
 * The beat in the editor together with its baseline: the saved version, or the
 * empty beat that it started from. It is the draft while the two differ.
 */
export interface WorkingCopy {
  isOpen(beatId: string): boolean;
  getDraft(): Beat | undefined;
  open(baseline: Beat, beat?: Beat): void;
  /** Keeps edits made since `savedBeat` was captured; they remain a draft. */
  markSaved(savedBeat: Beat): void;
  rename(name: string): void;
}

export function getMetadata(beat: Beat): BeatMetadata {
  const { id, name, createdAt, updatedAt } = beat;
  return { id, name, createdAt, updatedAt };
}

export function createWorkingCopy(editor: BeatEditor): WorkingCopy {
  // Each method assigns the baseline before it changes the editor, whose
  // subscribers call getDraft synchronously.
  let currentBaseline = editor.getBeat();

  return {
    isOpen: beatId => editor.getBeat().id === beatId,
    getDraft() {
      const beat = editor.getBeat();
      return isEqual(beat, currentBaseline) ? undefined : beat;
    },
    open(baseline, beat = baseline) {
      currentBaseline = baseline;
      editor.load(beat);
    },
    markSaved(savedBeat) {
      currentBaseline = savedBeat;
      editor.setMetadata(getMetadata(savedBeat));
    },
    rename(name) {
      currentBaseline = { ...currentBaseline, name };
      editor.setMetadata({ name });
    },
  };
}
