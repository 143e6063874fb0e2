import { useRef } from 'react';

import type { LiveNote } from '../../audio/liveNotes';
import { useApplication } from '../../context/ApplicationContext';
import { type Cell, getCellNotes } from '../../core/edits/cellEdits';
import { GHOST_VELOCITY_RATIO } from '../../core/gain';
import { clamp } from '../../core/math';
import {
  createNote,
  DEFAULT_VELOCITY,
  getDurationTicks,
  getNoteSound,
  isDrumNote,
  type Note,
} from '../../core/notes';
import type { Sound } from '../../core/sound';
import type { TrackKind } from '../../core/soundIds';
import { convertTicksToSeconds } from '../../core/ticks';

/** Long enough to tell a pitch, and short enough not to drone. */
const NOTE_SECONDS_RANGE = { min: 0.2, max: 1.5 };

/** Plays notes at once, outside the loop. Each call ends the notes of the previous one. */
export function useNoteAudition() {
  const { editor, engine } = useApplication();
  const heldNotesRef = useRef<LiveNote[]>([]);

  function playNotes(trackKind: TrackKind, notes: readonly Note[]): void {
    const { bpm } = editor.getBeat();
    const firstTick = Math.min(...notes.map(note => note.tick));
    heldNotesRef.current.splice(0).forEach(note => note.release());
    for (const note of notes) {
      const sound = getNoteSound(trackKind, note);
      const velocity = note.velocity * (note.ghost ? GHOST_VELOCITY_RATIO : 1);
      const seconds = convertTicksToSeconds(getDurationTicks(note), bpm);
      if (isDrumNote(note)) {
        const { ratchetCount = 1 } = note;
        const startSeconds = convertTicksToSeconds(note.tick - firstTick, bpm);
        for (let hitIndex = 0; hitIndex < ratchetCount; hitIndex += 1) {
          const delaySeconds =
            startSeconds + (hitIndex * seconds) / ratchetCount;
          engine.playNote(sound, velocity, Infinity, delaySeconds);
        }
      } else {
        heldNotesRef.current.push(
          engine.playNote(sound, velocity, clamp(seconds, NOTE_SECONDS_RANGE)),
        );
      }
    }
  }

  return {
    playNotes,
    playCell(cell: Cell): void {
      playNotes(cell.row.trackKind, getCellNotes(editor.getBeat(), cell));
    },
    playSound(sound: Sound): void {
      const note = createNote(sound, { tick: 0, velocity: DEFAULT_VELOCITY });
      playNotes(sound.trackKind, [note]);
    },
  };
}
