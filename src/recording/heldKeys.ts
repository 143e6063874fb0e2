import type { AudioEngine } from '../audio/audioEngine';
import type { LiveNote } from '../audio/liveNotes';
import { getPresetId } from '../core/beat';
import { DEFAULT_VELOCITY } from '../core/notes';
import { type PitchedSound, TRACK_PROPERTIES } from '../core/sound';
import type { InstrumentId } from '../core/soundIds';
import { type BeatEditor, getRowGridTicks } from '../editor/beatEditor';
import { PRESETS } from '../sounds/catalog';
import { createHeldNote, type HeldNote } from './heldNote';
import type { NoteWriter } from './noteWriter';

/**
 * Plays and records the keyboard's instrument. A pitch sounds while any finger
 * holds it; on a monophonic instrument, only the latest held pitch does.
 */
export interface HeldKeys {
  /** Replaces the pitches that the pointer holds, and starts each anew. No pitch releases the pointer. */
  setPitches(
    pointerId: number,
    midiNotes: readonly number[],
    touchTimeMs: number,
  ): void;
  releaseAll(touchTimeMs: number): void;
  /** Writes how long each sounding note has been held so far. */
  writeDurations(touchTimeMs: number): void;
  /** Call on each transport tick. */
  advance(position: number): void;
  isAnyHeld(): boolean;
}

interface SoundingNote {
  liveNote: LiveNote;
  heldNote: HeldNote;
}

interface HeldKeysDependencies {
  editor: BeatEditor;
  engine: AudioEngine;
  writer: NoteWriter;
}

export function createHeldKeys({
  editor,
  engine,
  writer,
}: HeldKeysDependencies): HeldKeys {
  /** In the order of pressing. */
  const pitchesByPointer = new Map<number, readonly number[]>();
  const soundingNotes = new Map<number, SoundingNote>();
  /** Stands in for the position once playback has stopped. */
  let lastPosition = -Infinity;

  function createSound(midiNote: number): PitchedSound {
    return {
      trackKind: engine.store.getState().keyboardInstrumentId,
      midiNote,
    };
  }

  function isGliding(instrumentId: InstrumentId): boolean {
    return (
      PRESETS[getPresetId(editor.getBeat(), instrumentId)].hasKeyGlide ?? false
    );
  }

  function recordNote(
    sound: PitchedSound,
    touchTimeMs: number,
    options = { glide: false, isTentative: false },
  ): HeldNote {
    const gridTicks = getRowGridTicks(editor.store.getState(), sound);
    const touch = engine.transport
      .getPlayback()
      ?.locateTouch(touchTimeMs, gridTicks);
    return createHeldNote(writer, { ...options, sound, gridTicks, touch });
  }

  function getPosition(touchTimeMs: number): number {
    return (
      engine.transport.getPlayback()?.getTouchPosition(touchTimeMs) ??
      lastPosition
    );
  }

  function writeDurations(touchTimeMs: number): void {
    const position = getPosition(touchTimeMs);
    soundingNotes.forEach(({ heldNote }) => heldNote.writeDuration(position));
  }

  function endNotes(keptPitches: readonly number[], touchTimeMs: number): void {
    const position = getPosition(touchTimeMs);
    soundingNotes.forEach(({ liveNote, heldNote }, midiNote) => {
      if (!keptPitches.includes(midiNote)) {
        soundingNotes.delete(midiNote);
        liveNote.release();
        heldNote.advance(position);
        heldNote.writeDuration(position);
      }
    });
  }

  /** Every sound starts before any is recorded, so that a chord sounds as one. */
  function playPolyphonically(
    pressedPitches: readonly number[],
    heldPitches: number[],
    touchTimeMs: number,
  ): void {
    const started = pressedPitches.map(createSound).map(sound => ({
      sound,
      liveNote: engine.playNote(sound, DEFAULT_VELOCITY),
    }));
    endNotes(
      heldPitches.filter(pitch => !pressedPitches.includes(pitch)),
      touchTimeMs,
    );
    // The new notes may start a pass, and undoing it must not shorten the held ones.
    writeDurations(touchTimeMs);
    for (const { sound, liveNote } of started) {
      soundingNotes.set(sound.midiNote, {
        liveNote,
        heldNote: recordNote(sound, touchTimeMs),
      });
    }
  }

  /** Moves the one voice from `previous` to `sound`. */
  function playLegato(
    previous: SoundingNote,
    sound: PitchedSound,
    isPressed: boolean,
    touchTimeMs: number,
  ): void {
    const glide = isGliding(sound.trackKind);
    let { liveNote } = previous;
    if (glide) {
      liveNote.glideTo(sound.midiNote);
    } else {
      liveNote = engine.playNote(sound, DEFAULT_VELOCITY);
      previous.liveNote.release();
    }
    writeDurations(touchTimeMs);
    soundingNotes.clear();
    const heldNote = recordNote(sound, touchTimeMs, {
      glide,
      isTentative: !isPressed,
    });
    previous.heldNote.tieTo(heldNote);
    soundingNotes.set(sound.midiNote, { liveNote, heldNote });
  }

  return {
    setPitches(pointerId, midiNotes, touchTimeMs) {
      pitchesByPointer.delete(pointerId);
      if (midiNotes.length > 0) {
        pitchesByPointer.set(pointerId, midiNotes);
      }
      const { isMonophonic } =
        TRACK_PROPERTIES[engine.store.getState().keyboardInstrumentId];
      const heldPitches = [...pitchesByPointer.values()]
        .flat()
        .slice(isMonophonic ? -1 : 0);
      const [previous] = soundingNotes.values();
      const [pitch] = heldPitches;
      if (
        isMonophonic &&
        previous &&
        pitch !== undefined &&
        !soundingNotes.has(pitch)
      ) {
        playLegato(
          previous,
          createSound(pitch),
          midiNotes.length > 0,
          touchTimeMs,
        );
      } else {
        playPolyphonically(midiNotes, heldPitches, touchTimeMs);
      }
    },
    releaseAll(touchTimeMs) {
      pitchesByPointer.clear();
      endNotes([], touchTimeMs);
    },
    writeDurations,
    advance(position) {
      lastPosition = position;
      soundingNotes.forEach(({ heldNote }) => heldNote.advance(position));
    },
    isAnyHeld: () => soundingNotes.size > 0,
  };
}
