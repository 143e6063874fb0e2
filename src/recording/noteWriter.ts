import type { StoreApi } from 'zustand/vanilla';

import type { AudioEngine } from '../audio/audioEngine';
import { isTrackLocked } from '../billing/gating';
import type { ProAccess } from '../billing/proAccess';
import { findSection, getTickCount } from '../core/beat';
import { clamp } from '../core/math';
import { OFFSET_TICKS_RANGE } from '../core/notes';
import type { TrackKind } from '../core/soundIds';
import type { BeatEditor } from '../editor/beatEditor';
import type { CaptureOffer } from './captureOffer';
import type { PerformedNote } from './performedNote';
import type { RecorderState } from './recorderState';
import { createTake, type Take } from './take';

export interface LiveHit extends Omit<PerformedNote, 'sectionId' | 'tick'> {
  /** The scheduler plays this hit, so its voice must not make way for a live one. */
  isRepeat?: boolean;
}

export type SetDuration = (durationTicks: number) => void;

/** Puts each live hit into the running take or, without one, into the capture. */
export interface NoteWriter {
  /**
   * Returns undefined when there is no loop to write `hit` into: while stopped,
   * in the count-in, and until the take's section starts to play.
   */
  writeNote(hit: LiveHit): SetDuration | undefined;
  startTake(): void;
  endTake(): void;
  /** Makes the take's next note count as its first. */
  restartTakeLoop(): void;
  /** Call on each transport tick. */
  advance(position: number): void;
}

interface NoteWriterDependencies {
  store: StoreApi<RecorderState>;
  editor: BeatEditor;
  engine: AudioEngine;
  proAccess: ProAccess;
  capture: CaptureOffer;
  /** The last chance to write the durations of held keys into the take. */
  beforeTakeEnd(): void;
}

export function createNoteWriter({
  store,
  editor,
  engine,
  proAccess,
  capture,
  beforeTakeEnd,
}: NoteWriterDependencies): NoteWriter {
  let take: Take | undefined;

  function isLocked(kind: TrackKind): boolean {
    return isTrackLocked(editor.getBeat(), kind, proAccess.isPro());
  }

  function endTake(): void {
    if (take !== undefined) {
      beforeTakeEnd();
      take.end();
      take = undefined;
      engine.setGuideClickOn(false);
      store.setState({ isRecording: false });
    }
  }

  /** Without overdub a take lasts one loop length. */
  function isTakeOver(position: number): boolean {
    return (
      !store.getState().isOverdubOn && (take?.hasLooped(position) ?? false)
    );
  }

  /** A locked track is never offered to the editor, whose refusal would open the Paywall under the fingers. */
  function addToTake(note: PerformedNote): boolean {
    return (
      take !== undefined &&
      !isTakeOver(note.absoluteTick) &&
      !isLocked(note.sound.trackKind) &&
      take.addNote(note, store.getState().isOverdubOn)
    );
  }

  function writeNote({ isRepeat, ...hit }: LiveHit): SetDuration | undefined {
    const playback = engine.transport.getPlayback();
    const location = playback?.locateTick(hit.absoluteTick);
    const section =
      location && findSection(editor.getBeat(), location.sectionId);
    if (
      !playback ||
      !location ||
      !section ||
      (take && take.sectionId !== section.id)
    ) {
      return undefined;
    }
    const note: PerformedNote = {
      ...hit,
      sectionId: section.id,
      tick: location.tick,
      offsetTicks:
        clamp(Math.round(hit.offsetTicks ?? 0), OFFSET_TICKS_RANGE) ||
        undefined,
    };
    if (!addToTake(note)) {
      endTake();
      capture.addNote(note, getTickCount(section));
    } else if (!isRepeat) {
      playback.skipOccurrence(note.sound, note.absoluteTick);
    }
    const noteTake = take;
    return durationTicks => {
      note.durationTicks = durationTicks;
      if (take === noteTake && !isLocked(note.sound.trackKind)) {
        take?.updateNote(note);
      }
    };
  }

  editor.store.subscribe(({ sectionId }, previous) => {
    if (sectionId !== previous.sectionId) {
      endTake();
    }
  });

  return {
    writeNote,
    startTake() {
      take = createTake(editor);
      engine.setGuideClickOn(take.startedEmpty);
      store.setState({ isRecording: true });
    },
    endTake,
    restartTakeLoop: () => take?.restartLoop(),
    advance(position) {
      if (isTakeOver(position)) {
        endTake();
      } else if (
        engine.store.getState().isGuideClickOn &&
        take?.hasLooped(position)
      ) {
        engine.setGuideClickOn(false);
      }
    },
  };
}
