import type { AudioEngine } from '../audio/audioEngine';
import type { PadPress, RepeatingPad } from '../audio/noteRepeat';
import type { DrumVoiceId } from '../core/soundIds';
import { getSwungPosition } from '../core/events/timeline';
import type { BeatEditor } from '../editor/beatEditor';
import type { NoteWriter } from './noteWriter';

/** The pads that repeat while held. The engine schedules the hits; this records them as they are heard. */
export interface HeldPads {
  /** Call after the pad's first hit has sounded. That hit stands for the nearest repeat. */
  press(
    pointerId: number,
    voice: DrumVoiceId,
    velocity: number,
    touchTimeMs: number,
  ): void;
  setVelocity(pointerId: number, velocity: number): void;
  release(pointerId: number, touchTimeMs: number): void;
  releaseAll(): void;
  /** Call when the value of `getIntervalTicks` has changed. */
  refreshInterval(): void;
  /** Call on each transport tick. */
  advance(position: number): void;
}

interface HeldPad extends RepeatingPad {
  /** The repeats from this absolute tick on have not been written yet. */
  unwrittenTick: number;
}

interface HeldPadsDependencies {
  editor: BeatEditor;
  engine: AudioEngine;
  writer: NoteWriter;
  getIntervalTicks(): number;
}

export function createHeldPads({
  editor,
  engine,
  writer,
  getIntervalTicks,
}: HeldPadsDependencies): HeldPads {
  const padsByPointer = new Map<number, HeldPad>();

  function updateEngine(press?: PadPress): void {
    engine.setRepeatingPads(
      [...padsByPointer.values()],
      getIntervalTicks(),
      press,
    );
  }

  function writeHit(pad: HeldPad, absoluteTick: number): void {
    const { voice, velocity } = pad;
    pad.unwrittenTick = absoluteTick + 1;
    writer.writeNote({
      sound: { trackKind: 'drums', voice },
      velocity,
      absoluteTick,
      isRepeat: true,
    });
  }

  function writeHitsUntil(pad: HeldPad, position: number): void {
    const intervalTicks = getIntervalTicks();
    let tick = Math.ceil(pad.unwrittenTick / intervalTicks) * intervalTicks;
    for (
      ;
      getSwungPosition(editor.getBeat(), tick) <= position;
      tick += intervalTicks
    ) {
      writeHit(pad, tick);
    }
  }

  return {
    press(pointerId, voice, velocity, touchTimeMs) {
      const pad = { voice, velocity, unwrittenTick: 0 };
      padsByPointer.set(pointerId, pad);
      updateEngine({ voice, touchTimeMs });
      const touch = engine.transport
        .getPlayback()
        ?.locateTouch(touchTimeMs, getIntervalTicks());
      if (touch !== undefined) {
        writeHit(pad, touch.absoluteTick);
      }
    },
    setVelocity(pointerId, velocity) {
      const pad = padsByPointer.get(pointerId);
      if (pad !== undefined) {
        pad.velocity = velocity;
        updateEngine();
      }
    },
    release(pointerId, touchTimeMs) {
      const pad = padsByPointer.get(pointerId);
      if (pad !== undefined) {
        const position = engine.transport
          .getPlayback()
          ?.getTouchPosition(touchTimeMs);
        writeHitsUntil(pad, position ?? -Infinity);
        padsByPointer.delete(pointerId);
        updateEngine();
      }
    },
    releaseAll() {
      padsByPointer.clear();
      updateEngine();
    },
    refreshInterval: () => updateEngine(),
    advance: position =>
      padsByPointer.forEach(pad => writeHitsUntil(pad, position)),
  };
}
