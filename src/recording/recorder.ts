import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '../audio/audioEngine';
import type { Haptics } from '../audio/audioPlatform';
import type { LiveNote } from '../audio/liveNotes';
import { getStepCount } from '../core/beat';
import type { Sound } from '../core/chokes';
import type { Clock } from '../core/clock';
import { snapToScale } from '../core/pitch';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { DrumVoiceId } from '../core/soundIds';
import { DEFAULT_STEP_VELOCITY } from '../core/stepEdits';
import type { BeatEditor } from '../editor/beatEditor';
import type { CountInBars, Settings } from '../settings/settings';
import { createCaptureBuffer } from './captureBuffer';
import { convertHeldTimeToSteps, type PerformedNote } from './performedNote';
import { createTake, type Take } from './take';

/** Capture is offered once the player has paused for this many steps. */
const CAPTURE_PAUSE_STEP_COUNT = 8;

export interface RecorderState {
  /** True during the count-in too. */
  isRecording: boolean;
  isOverdubOn: boolean;
  /** Starts from the default in Settings each time the editor opens. */
  countInBars: CountInBars;
  isCaptureOffered: boolean;
}

/** Plays pads and keys, and writes them into the beat while recording. */
export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Touch times are `Date.now()` values taken when the finger landed or lifted. */
  hitPad(voice: DrumVoiceId, velocity: number, touchTimeMs: number): void;
  /** Plays the keyboard's instrument in the beat's scale. Releases the pointer's previous key. */
  pressKey(pointerId: number, midiNote: number, touchTimeMs: number): void;
  releaseKey(pointerId: number, touchTimeMs: number): void;
  releaseAllKeys(): void;
  /** From stop, plays the count-in first. Ending a take leaves the loop playing. */
  toggleRecording(): void;
  setOverdubOn(isOverdubOn: boolean): void;
  setCountInBars(countInBars: CountInBars): void;
  /** Adds the last pass that was played without recording, as one undo entry. */
  keepCapture(): void;
  dismissCapture(): void;
}

interface HeldKey {
  liveNote: LiveNote;
  pressTimeMs: number;
  /** Undefined while the loop is stopped, and once the note's take has ended. */
  note: PerformedNote | undefined;
}

interface RecorderDependencies {
  editor: BeatEditor;
  engine: AudioEngine;
  haptics: Haptics;
  clock: Clock;
  settingsStore: ReadonlyStore<Settings>;
}

export function createRecorder({
  editor,
  engine,
  haptics,
  clock,
  settingsStore,
}: RecorderDependencies): Recorder {
  const store = createStore<RecorderState>(() => ({
    isRecording: false,
    isOverdubOn: true,
    countInBars: settingsStore.getState().countInBars,
    isCaptureOffered: false,
  }));
  const capture = createCaptureBuffer();
  const heldKeys = new Map<number, HeldKey>();
  let take: Take | undefined;
  /** Without overdub, the take ends one loop length after this absolute step. */
  let takeStartPosition = 0;

  function setCaptureOffered(isCaptureOffered: boolean): void {
    if (store.getState().isCaptureOffered !== isCaptureOffered) {
      store.setState({ isCaptureOffered });
    }
  }

  function dismissCapture(): void {
    capture.clear();
    setCaptureOffered(false);
  }

  function finishNote(heldKey: HeldKey, releaseTimeMs: number): void {
    const { note, pressTimeMs } = heldKey;
    if (note !== undefined) {
      const heldMs = releaseTimeMs - pressTimeMs;
      note.lengthInSteps = convertHeldTimeToSteps(editor.getBeat(), heldMs);
      take?.updateNoteLength(note);
      heldKey.note = undefined;
    }
  }

  function endTake(): void {
    heldKeys.forEach(heldKey => finishNote(heldKey, clock.getTimeMs()));
    if (take !== undefined) {
      take = undefined;
      store.setState({ isRecording: false });
    }
  }

  function markTakeStart(): void {
    const touch = engine.transport
      .getPlayback()
      ?.locateTouch(clock.getTimeMs());
    takeStartPosition = Math.max(0, touch?.position ?? 0);
  }

  /** Records or buffers a live note that has already started. */
  function registerNote(
    sound: Sound,
    velocity: number,
    touchTimeMs: number,
  ): PerformedNote | undefined {
    const playback = engine.transport.getPlayback();
    if (playback === undefined) {
      return undefined;
    }
    const { absoluteStep, index } = playback.locateTouch(touchTimeMs);
    if (absoluteStep < 0) {
      return undefined;
    }
    const note = { ...sound, absoluteStep, index, velocity };
    if (take === undefined) {
      capture.add(note, getStepCount(editor.getBeat()));
      setCaptureOffered(false);
    } else if (take.addNote(note, store.getState().isOverdubOn)) {
      playback.skipOccurrence(sound, absoluteStep);
    } else {
      endTake();
    }
    return note;
  }

  function releaseKey(pointerId: number, touchTimeMs: number): void {
    const heldKey = heldKeys.get(pointerId);
    if (heldKey !== undefined) {
      heldKeys.delete(pointerId);
      heldKey.liveNote.release();
      finishNote(heldKey, touchTimeMs);
    }
  }

  function releaseAllKeys(): void {
    heldKeys.forEach((_, pointerId) =>
      releaseKey(pointerId, clock.getTimeMs()),
    );
  }

  engine.transport.subscribeToTicks(({ position }) => {
    const takeEndPosition = takeStartPosition + getStepCount(editor.getBeat());
    if (take && !store.getState().isOverdubOn && position >= takeEndPosition) {
      endTake();
    }
    const pauseStepCount = position - (capture.getLastStep() ?? Infinity);
    if (pauseStepCount >= CAPTURE_PAUSE_STEP_COUNT && heldKeys.size === 0) {
      setCaptureOffered(true);
    }
  });
  engine.transport.store.subscribe(({ status }) => {
    if (status === 'starting') {
      dismissCapture();
    } else if (status === 'stopped') {
      releaseAllKeys();
      endTake();
      setCaptureOffered(capture.getLastStep() !== undefined);
    }
  });
  engine.store.subscribe(({ isEditorOpen }, previous) => {
    if (isEditorOpen !== previous.isEditorOpen) {
      dismissCapture();
      store.setState({ countInBars: settingsStore.getState().countInBars });
    }
  });

  return {
    store,
    hitPad(voice, velocity, touchTimeMs) {
      const sound: Sound = { trackKind: 'drums', voice };
      engine.playNote(sound, velocity);
      if (settingsStore.getState().haptics) {
        haptics.triggerLightImpact();
      }
      registerNote(sound, velocity, touchTimeMs);
    },
    pressKey(pointerId, midiNote, touchTimeMs) {
      const sound: Sound = {
        trackKind: engine.store.getState().keyboardInstrumentId,
        voice: String(snapToScale(midiNote, editor.getBeat().scaleLock)),
      };
      const liveNote = engine.playNote(sound, DEFAULT_STEP_VELOCITY);
      releaseKey(pointerId, touchTimeMs);
      const note = registerNote(sound, DEFAULT_STEP_VELOCITY, touchTimeMs);
      heldKeys.set(pointerId, { liveNote, pressTimeMs: touchTimeMs, note });
    },
    releaseKey,
    releaseAllKeys,
    toggleRecording() {
      const wasRecording = take !== undefined;
      endTake();
      if (!wasRecording) {
        dismissCapture();
        take = createTake(editor);
        markTakeStart();
        store.setState({ isRecording: true });
        engine.play(store.getState().countInBars);
      }
    },
    setOverdubOn(isOverdubOn) {
      markTakeStart();
      store.setState({ isOverdubOn });
    },
    setCountInBars: countInBars => store.setState({ countInBars }),
    keepCapture() {
      editor.apply(capture.createEdit());
      dismissCapture();
    },
    dismissCapture,
  };
}
