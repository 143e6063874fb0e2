import type { Beat } from '../core/beat';
import type { Sound } from '../core/sound';
import type { AudioOutput } from './audioOutput';
import { createVoiceSpec } from './soundBank';
import type { SoundLoader } from './soundLoader';
import type { Voice } from './voice';

export interface LiveNote {
  release(): void;
}

/** Sounds that a touch starts, as opposed to the scheduler. */
export interface LiveNotes {
  /**
   * Starts `sound` synchronously while the context runs. A melodic note is held
   * until it is released or `durationSeconds` has passed. `delaySeconds` spaces
   * the hits of a roll on the audio clock.
   */
  playNote(
    sound: Sound,
    velocity: number,
    durationSeconds?: number,
    delaySeconds?: number,
  ): LiveNote;
  /** One metronome click, at the metronome's volume. */
  playClick(): void;
}

export function createLiveNotes(
  output: AudioOutput,
  sounds: SoundLoader,
  getBeat: () => Beat,
): LiveNotes {
  return {
    playNote(sound, velocity, durationSeconds = Infinity, delaySeconds = 0) {
      let voice: Voice | undefined;
      let isReleased = false;
      output.run(({ context, pool }) => {
        const { bank } = sounds.store.getState();
        const timeSeconds = context.currentTime + delaySeconds;
        const endTimeSeconds = timeSeconds + durationSeconds;
        const note = { ...sound, velocity, timeSeconds, endTimeSeconds };
        const spec = bank && createVoiceSpec(bank, getBeat(), note);
        if (spec && !isReleased && pool.getStartBudget() > 0) {
          voice = pool.start(spec, sound, 'live');
          pool.chokeByLiveHit(voice, sound, getBeat());
        }
      });
      return {
        release() {
          isReleased = true;
          const graph = output.getRunningGraph();
          if (graph !== undefined) {
            voice?.setEndTime(graph.context.currentTime);
          }
        },
      };
    },
    playClick() {
      output.run(({ context, pool, metronome }) => {
        if (pool.getStartBudget() > 0) {
          const spec = metronome.createClickSpec(context.currentTime, false);
          pool.start(spec, undefined, 'live');
        }
      });
    },
  };
}
