import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '../audio/audioEngine';
import type { Haptics } from '../audio/audioPlatform';
import type { ProAccess } from '../billing/proAccess';
import type { Clock } from '../core/services/clock';
import { snapToScale } from '../core/harmony/pitch';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { DrumSound } from '../core/sound';
import type { DrumVoiceId } from '../core/soundIds';
import { type BeatEditor, getRowGridTicks } from '../editor/beatEditor';
import type { Settings } from '../settings/settings';
import { createCaptureOffer } from './captureOffer';
import { createHeldKeys } from './heldKeys';
import { createHeldPads } from './heldPads';
import { createNoteWriter } from './noteWriter';
import {
  getDefaultOptions,
  type RecorderOptions,
  type RecorderState,
} from './recorderState';

/**
 * Plays pads and keys, and writes them into the beat while recording. Touch
 * times are `Date.now()` values taken when the finger landed or lifted.
 */
export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Plays one hit, also with Repeat on. */
  hitPad(voice: DrumVoiceId, velocity: number, touchTimeMs: number): void;
  /** Plays a hit and, with Repeat on, repeats it until the pointer is released. */
  pressPad(
    pointerId: number,
    voice: DrumVoiceId,
    velocity: number,
    touchTimeMs: number,
  ): void;
  setPadVelocity(pointerId: number, velocity: number): void;
  releasePad(pointerId: number, touchTimeMs: number): void;
  /** Plays the keyboard's instrument in the beat's scale, in place of the pointer's previous key. */
  pressKey(pointerId: number, midiNote: number, touchTimeMs: number): void;
  /** Like `pressKey`, but keeps notes outside the scale, as a borrowed chord has. */
  pressChord(
    pointerId: number,
    midiNotes: readonly number[],
    touchTimeMs: number,
  ): void;
  releaseKey(pointerId: number, touchTimeMs: number): void;
  /** Releases every key and pad. */
  releaseAll(): void;
  /**
   * From stop, plays the count-in first. Ending a take leaves the loop playing,
   * unless it has not started yet.
   */
  toggleRecording(): void;
  setOptions(changes: Partial<RecorderOptions>): void;
  /** Adds what was played without recording, as one undo entry. The offer stays if that is refused. */
  keepCapture(): void;
  dismissCapture(): void;
  /** Offers the dismissed notes again, while `canRestoreCapture`. */
  restoreCapture(): void;
}

interface RecorderDependencies {
  editor: BeatEditor;
  engine: AudioEngine;
  haptics: Haptics;
  clock: Clock;
  proAccess: ProAccess;
  settingsStore: ReadonlyStore<Settings>;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { editor, engine, haptics, clock, settingsStore } = dependencies;
  const store = createStore<RecorderState>(() => ({
    ...getDefaultOptions(settingsStore.getState()),
    isRecording: false,
    capturedTracks: [],
    isCaptureOffered: false,
    canRestoreCapture: false,
  }));
  const capture = createCaptureOffer({ ...dependencies, store });
  const writer = createNoteWriter({
    ...dependencies,
    store,
    capture,
    beforeTakeEnd: () => keys.writeDurations(clock.getTimeMs()),
  });
  const keys = createHeldKeys({ editor, engine, writer });
  const pads = createHeldPads({
    editor,
    engine,
    writer,
    getIntervalTicks: () => store.getState().repeatIntervalTicks,
  });

  function playPad(voice: DrumVoiceId, velocity: number): DrumSound {
    const sound: DrumSound = { trackKind: 'drums', voice };
    engine.playNote(sound, velocity);
    if (settingsStore.getState().haptics) {
      haptics.triggerLightImpact();
    }
    return sound;
  }

  function hitPad(
    voice: DrumVoiceId,
    velocity: number,
    touchTimeMs: number,
  ): void {
    const sound = playPad(voice, velocity);
    const gridTicks = getRowGridTicks(editor.store.getState(), sound);
    const touch = engine.transport
      .getPlayback()
      ?.locateTouch(touchTimeMs, gridTicks);
    if (touch !== undefined) {
      const { absoluteTick, offsetTicks } = touch;
      writer.writeNote({ sound, velocity, absoluteTick, offsetTicks });
    }
  }

  function releaseAll(): void {
    keys.releaseAll(clock.getTimeMs());
    pads.releaseAll();
  }

  function toggleRecording(): void {
    const { isRecording, countInBars } = store.getState();
    if (!isRecording) {
      writer.startTake();
      engine.playForRecording(countInBars);
    } else if (engine.transport.store.getState().status === 'playing') {
      writer.endTake();
    } else {
      engine.stop();
    }
  }

  store.subscribe((state, previous) => {
    if (state.isOverdubOn !== previous.isOverdubOn) {
      writer.restartTakeLoop();
    }
    if (state.isRepeatOn !== previous.isRepeatOn) {
      pads.releaseAll();
    } else if (state.repeatIntervalTicks !== previous.repeatIntervalTicks) {
      pads.refreshInterval();
    }
  });
  engine.transport.subscribeToTicks(({ position }) => {
    keys.advance(position);
    pads.advance(position);
    writer.advance(position);
    if (!keys.isAnyHeld()) {
      capture.offerIfPaused(position);
    }
  });
  engine.transport.store.subscribe(({ status, partIndex }, previous) => {
    if (status === 'stopped') {
      releaseAll();
      writer.endTake();
      capture.endPlayback();
    } else if (partIndex !== undefined && previous.partIndex === undefined) {
      // The song has replaced the loop that was being recorded.
      writer.endTake();
    }
  });
  engine.outputStore.subscribe(({ status }, previous) => {
    if (status === 'suspended' && previous.status !== 'suspended') {
      releaseAll();
    }
  });
  engine.store.subscribe(({ isEditorOpen }, previous) => {
    if (isEditorOpen !== previous.isEditorOpen) {
      releaseAll();
      capture.clear();
      store.setState(getDefaultOptions(settingsStore.getState()));
    }
  });

  return {
    store,
    hitPad,
    pressPad(pointerId, voice, velocity, touchTimeMs) {
      if (store.getState().isRepeatOn) {
        playPad(voice, velocity);
        pads.press(pointerId, voice, velocity, touchTimeMs);
      } else {
        hitPad(voice, velocity, touchTimeMs);
      }
    },
    setPadVelocity: pads.setVelocity,
    releasePad: pads.release,
    pressKey(pointerId, midiNote, touchTimeMs) {
      const pitch = snapToScale(midiNote, editor.getBeat().scaleLock);
      keys.setPitches(pointerId, [pitch], touchTimeMs);
    },
    pressChord: keys.setPitches,
    releaseKey: (pointerId, touchTimeMs) =>
      keys.setPitches(pointerId, [], touchTimeMs),
    releaseAll,
    toggleRecording,
    setOptions: changes => store.setState(changes),
    keepCapture: capture.keep,
    dismissCapture: capture.discard,
    restoreCapture: capture.restore,
  };
}
