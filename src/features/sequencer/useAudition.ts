import { useRef } from 'react';

import type { LiveNote } from '../../audio/liveNotes';
import { useApplication } from '../../context/ApplicationContext';
import type { Step } from '../../core/beat';
import { GHOST_VELOCITY_RATIO } from '../../core/gain';
import { clamp } from '../../core/math';
import type { TrackKind } from '../../core/soundIds';
import {
  type Cell,
  DEFAULT_STEP_VELOCITY,
  getCellSteps,
  getDefaultVoice,
  type Row,
} from '../../core/stepEdits';
import { getStepSeconds } from '../../core/timeline';

/** Long enough to tell a pitch, and short enough not to drone. */
const NOTE_SECONDS_RANGE = { min: 0.2, max: 1.5 };

type AuditionedStep = Omit<Step, 'index'>;

/** Plays steps at once, outside the loop. */
export function useAudition() {
  const { editor, engine } = useApplication();
  const heldNotesRef = useRef<LiveNote[]>([]);

  function playSteps(trackKind: TrackKind, steps: AuditionedStep[]): void {
    const stepSeconds = getStepSeconds(editor.getBeat().bpm);
    heldNotesRef.current.splice(0).forEach(note => note.release());
    for (const { voice, ghost, ratchetCount = 1, ...step } of steps) {
      const sound = { trackKind, voice };
      const velocity = step.velocity * (ghost ? GHOST_VELOCITY_RATIO : 1);
      if (trackKind === 'drums') {
        for (let hitIndex = 0; hitIndex < ratchetCount; hitIndex += 1) {
          const delaySeconds = (hitIndex * stepSeconds) / ratchetCount;
          engine.playNote(sound, velocity, Infinity, delaySeconds);
        }
      } else {
        const seconds = (step.lengthInSteps ?? 1) * stepSeconds;
        heldNotesRef.current.push(
          engine.playNote(sound, velocity, clamp(seconds, NOTE_SECONDS_RANGE)),
        );
      }
    }
  }

  return {
    playCell(cell: Cell): void {
      playSteps(cell.row.trackKind, getCellSteps(editor.getBeat(), cell));
    },
    /** Plays the sound that a tap on an empty cell of `row` adds. */
    playRow(row: Row): void {
      const voice = getDefaultVoice(editor.getBeat(), row);
      playSteps(row.trackKind, [
        { voice, velocity: DEFAULT_STEP_VELOCITY, ghost: false },
      ]);
    },
  };
}
