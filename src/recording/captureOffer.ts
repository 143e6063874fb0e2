import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import { isTrackLocked } from '../billing/gating';
import type { ProAccess } from '../billing/proAccess';
import { findSection } from '../core/beat';
import type { CancelTimer, Clock } from '../core/services/clock';
import { TRACK_KINDS } from '../core/soundIds';
import type { BeatEditor } from '../editor/beatEditor';
import { createCapture } from './capture';
import { addPerformedNote, type PerformedNote } from './performedNote';
import type { RecorderState } from './recorderState';

const RESTORE_TIMEOUT_MS = 8000;

/** "Keep what I played": decides when the capture is offered, and keeps or discards it. */
export interface CaptureOffer {
  /** `tickCount` is the length of the note's section. */
  addNote(note: PerformedNote, tickCount: number): void;
  /** Call on each transport tick while no key is held. */
  offerIfPaused(position: number): void;
  endPlayback(): void;
  keep(): void;
  /** `restore` reverses this for `RESTORE_TIMEOUT_MS`. */
  discard(): void;
  restore(): void;
  clear(): void;
}

interface CaptureOfferDependencies {
  store: StoreApi<RecorderState>;
  editor: BeatEditor;
  proAccess: ProAccess;
  clock: Clock;
}

export function createCaptureOffer({
  store,
  editor,
  proAccess,
  clock,
}: CaptureOfferDependencies): CaptureOffer {
  const capture = createCapture();
  let discardedNotes: readonly PerformedNote[] = [];
  let cancelRestoreTimeout: CancelTimer | undefined;

  function updateStore({ canOffer }: { canOffer: boolean }): void {
    const previous = store.getState();
    const capturedTracks = TRACK_KINDS.filter(kind =>
      capture.getNotes().some(note => note.sound.trackKind === kind),
    );
    const isCaptureOffered =
      capturedTracks.length > 0 && (canOffer || previous.isCaptureOffered);
    if (
      isCaptureOffered !== previous.isCaptureOffered ||
      !isEqual(capturedTracks, previous.capturedTracks)
    ) {
      store.setState({ capturedTracks, isCaptureOffered });
    }
  }

  function setDiscardedNotes(notes: readonly PerformedNote[]): void {
    cancelRestoreTimeout?.();
    discardedNotes = notes;
    store.setState({ canRestoreCapture: notes.length > 0 });
  }

  function replaceNotes(notes: readonly PerformedNote[]): void {
    capture.setNotes(notes);
    setDiscardedNotes([]);
    updateStore({ canOffer: true });
  }

  function keep(): void {
    // The notes of a section that has been deleted since go into the selected one.
    const notes = capture.getNotes().map(note => ({
      ...note,
      sectionId: (
        findSection(editor.getBeat(), note.sectionId) ?? editor.getSection()
      ).id,
    }));
    const lastNote = notes.at(-1);
    const isLocked = store
      .getState()
      .capturedTracks.some(kind =>
        isTrackLocked(editor.getBeat(), kind, proAccess.isPro()),
      );
    if (isLocked) {
      proAccess.requirePro({ kind: 'lockedTrack' }, keep);
    } else if (
      lastNote &&
      editor.apply(beat => notes.reduce(addPerformedNote, beat))
    ) {
      replaceNotes([]);
      editor.selectSection(lastNote.sectionId);
    }
  }

  return {
    addNote(note, tickCount) {
      capture.addNote(note, tickCount);
      updateStore({ canOffer: false });
    },
    offerIfPaused(position) {
      const { capturedTracks, isCaptureOffered } = store.getState();
      if (
        capturedTracks.length > 0 &&
        !isCaptureOffered &&
        capture.hasPaused(position)
      ) {
        updateStore({ canOffer: true });
      }
    },
    endPlayback() {
      capture.endPlayback();
      updateStore({ canOffer: true });
    },
    keep,
    discard() {
      const notes = capture.getNotes();
      replaceNotes([]);
      setDiscardedNotes(notes);
      cancelRestoreTimeout = clock.setTimer(
        () => setDiscardedNotes([]),
        RESTORE_TIMEOUT_MS,
      );
    },
    restore() {
      if (discardedNotes.length > 0) {
        replaceNotes(discardedNotes);
      }
    },
    clear: () => replaceNotes([]),
  };
}
