import type { Beat } from '../core/beat';
import { convertVelocityToGain } from '../core/gain';
import { DEFAULT_VELOCITY } from '../core/notes';
import { isSoundMuted } from '../core/events/sequence';
import type { Sound } from '../core/sound';
import type { DrumVoiceId } from '../core/soundIds';
import type { AudioOutput, LiveGraph } from './audioOutput';
import { getVoiceMix } from './mixLevels';
import { createVoiceSpec, getGlideCents } from './soundBank';
import type { SoundLoader } from './soundLoader';
import { CUT_SECONDS, type Voice } from './voice';
import { SAMPLE_RATE } from './webAudio';

export interface LiveNote {
  release(): void;
  /** Bends a held melodic note without a new attack. One that has ended starts again. */
  glideTo(midiNote: number): void;
}

/** Sounds that a touch starts, as opposed to the scheduler. */
export interface LiveNotes {
  /**
   * Starts `sound` synchronously while the context runs. A melodic note is held
   * until it is released or `durationSeconds` has passed, and waits for a preset
   * that is still decoding. `delaySeconds` spaces the hits of a roll on the audio clock.
   */
  playNote(
    sound: Sound,
    velocity: number,
    durationSeconds?: number,
    delaySeconds?: number,
  ): LiveNote;
  /** Plays mono `frames` as the pad `voice` would play a sample, with its mix and tuning. */
  playFrames(
    frames: Float32Array,
    sampleRate: number,
    voice: DrumVoiceId,
  ): Pick<LiveNote, 'release'>;
  /** One metronome click, at the metronome's volume. */
  playClick(): void;
}

export function createLiveNotes(
  output: AudioOutput,
  sounds: SoundLoader,
  getBeat: () => Beat,
): LiveNotes {
  /** The start functions of notes that wait for their preset. */
  const waitingStarts = new Set<(graph: LiveGraph) => void>();

  sounds.store.subscribe(() => {
    const starts = [...waitingStarts];
    const graph = output.getRunningGraph();
    waitingStarts.clear();
    if (graph !== undefined) {
      starts.forEach(startNote => startNote(graph));
    }
  });

  function playNote(
    initialSound: Sound,
    velocity: number,
    durationSeconds = Infinity,
    delaySeconds = 0,
  ): LiveNote {
    /** What `voice` started with, or will start with. */
    let sound = initialSound;
    let voice: Voice | undefined;
    let isReleased = false;

    function startNote({ context, pool }: LiveGraph): void {
      if (isReleased || isSoundMuted(getBeat(), sound)) {
        return;
      }
      const { bank, status } = sounds.store.getState();
      const timeSeconds = context.currentTime + delaySeconds;
      const endTimeSeconds = timeSeconds + durationSeconds;
      const note = { ...sound, velocity, timeSeconds, endTimeSeconds };
      const spec = bank && createVoiceSpec(bank, getBeat(), note);
      if (spec && pool.getStartBudget() > 0) {
        voice = pool.start(spec, sound, 'live');
        pool.chokeByLiveHit(voice, sound, getBeat());
      } else if (!spec && status === 'loading' && sound.trackKind !== 'drums') {
        waitingStarts.add(startNote);
      }
    }

    output.requestGraph(startNote);
    return {
      release() {
        isReleased = true;
        if (voice !== undefined) {
          output.getRunningGraph()?.pool.release(voice, sound);
        }
      },
      glideTo(midiNote) {
        if (sound.trackKind === 'drums') {
          return;
        }
        const timeSeconds =
          output.getRunningGraph()?.context.currentTime ?? Infinity;
        if (voice === undefined) {
          sound = { ...sound, midiNote };
        } else if (voice.sustainEndTimeSeconds > timeSeconds) {
          const detuneCents = getGlideCents(
            voice.spec.detuneCents,
            sound.midiNote,
            midiNote,
          );
          voice.setGlides([{ timeSeconds, detuneCents }]);
        } else {
          sound = { ...sound, midiNote };
          voice = undefined;
          output.requestGraph(startNote);
        }
      },
    };
  }

  return {
    playNote,
    playFrames(frames, sampleRate, voice) {
      const sound = { trackKind: 'drums', voice } as const;
      let started: Voice | undefined;
      let isReleased = false;
      output.requestGraph(({ context, pool }) => {
        if (
          isReleased ||
          isSoundMuted(getBeat(), sound) ||
          pool.getStartBudget() <= 0
        ) {
          return;
        }
        const buffer = context.createBuffer(1, frames.length, SAMPLE_RATE);
        buffer.getChannelData(0).set(frames);
        // The phone plays every buffer at the context's rate.
        const semitones =
          getVoiceMix(getBeat(), voice).tuneSemitones +
          12 * Math.log2(sampleRate / SAMPLE_RATE);
        const spec = {
          buffer,
          gain: convertVelocityToGain(DEFAULT_VELOCITY),
          detuneCents: 100 * semitones,
          timeSeconds: context.currentTime,
          endTimeSeconds: Infinity,
          releaseSeconds: CUT_SECONDS,
        };
        started = pool.start(spec, sound, 'live');
        pool.chokeByLiveHit(started, sound, getBeat());
      });
      return {
        release() {
          isReleased = true;
          if (started !== undefined) {
            output.getRunningGraph()?.pool.release(started, sound);
          }
        },
      };
    },
    playClick() {
      output.requestGraph(({ context, pool, metronome }) => {
        if (pool.getStartBudget() > 0) {
          const spec = metronome.createClickSpec(context.currentTime, false);
          pool.start(spec, undefined, 'live');
        }
      });
    },
  };
}
