import type { TouchPosition } from '../audio/playback';
import { DEFAULT_VELOCITY } from '../core/notes';
import { getAbsoluteBar } from '../core/events/playOrder';
import type { PitchedSound } from '../core/sound';
import { TICKS_PER_BAR } from '../core/ticks';
import type { LiveHit, NoteWriter, SetDuration } from './noteWriter';

/** The recording of one sounding key. Positions are fractional absolute ticks. */
export interface HeldNote {
  readonly hit: LiveHit;
  /** Writes a note that had to wait, once it has been held long enough. */
  advance(position: number): void;
  /** Writes the duration up to `position`, in whole cells. */
  writeDuration(position: number): void;
  /** Ends the note on the tick where `next` starts, so that `next` can glide from it. */
  tieTo(next: HeldNote): void;
}

interface HeldNoteOptions {
  sound: PitchedSound;
  gridTicks: number;
  /** Undefined while nothing plays. */
  touch: TouchPosition | undefined;
  glide: boolean;
  /** The note is a return to a key that is still held, and that finger may be about to lift too. */
  isTentative: boolean;
}

/**
 * A note that cannot be written when its key is pressed, as in the count-in,
 * waits for the next downbeat. Like a tentative note, it is written once it has
 * been held for half a cell after its start.
 */
export function createHeldNote(
  writer: NoteWriter,
  { sound, gridTicks, touch, glide, isTentative }: HeldNoteOptions,
): HeldNote {
  let startPosition = touch?.position ?? -Infinity;
  let writePosition = isTentative ? startPosition + gridTicks / 2 : -Infinity;
  let setDuration: SetDuration | undefined;
  const hit: LiveHit = {
    sound,
    velocity: DEFAULT_VELOCITY,
    absoluteTick: touch?.absoluteTick ?? -TICKS_PER_BAR,
    offsetTicks: touch?.offsetTicks,
    glide,
  };

  function waitForDownbeat(): void {
    const downbeatTick =
      Math.max(0, getAbsoluteBar(hit.absoluteTick) + 1) * TICKS_PER_BAR;
    if (downbeatTick - startPosition > gridTicks) {
      startPosition = downbeatTick;
    }
    hit.absoluteTick = downbeatTick;
    hit.offsetTicks = startPosition - downbeatTick;
    hit.glide = false;
    writePosition = downbeatTick + gridTicks / 2;
  }

  function advance(position: number): void {
    if (setDuration === undefined && position >= writePosition) {
      setDuration = writer.writeNote(hit);
      if (setDuration === undefined) {
        waitForDownbeat();
      }
    }
  }

  advance(startPosition);
  return {
    hit,
    advance,
    writeDuration(position) {
      const cellCount = Math.round((position - startPosition) / gridTicks);
      setDuration?.(Math.max(1, cellCount) * gridTicks);
    },
    tieTo(next) {
      setDuration?.(
        Math.max(gridTicks, next.hit.absoluteTick - hit.absoluteTick),
      );
    },
  };
}
