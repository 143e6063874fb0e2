import { type Beat, getNotes, getTickCount, type Section } from '../core/beat';
import type { CancelTimer, Clock } from '../core/services/clock';
import type { DrumNote } from '../core/notes';
import type { DrumVoiceId } from '../core/soundIds';
import type { AudioOutput } from './audioOutput';
import { createPlayback, type Playback, TICK_INTERVAL_MS } from './playback';
import type { PlaybackInputs } from './playbackInputs';
import type { SoundBank } from './soundBank';
import type { SoundLoader } from './soundLoader';
import type { Transport } from './transport';

const EMPTY_SECTION: Section = { id: 'A', bars: 1, notes: {} };

export interface RepeatingPad {
  voice: DrumVoiceId;
  velocity: number;
}

/** A touch that has already played one hit of a repeating pad. */
export interface PadPress {
  voice: DrumVoiceId;
  touchTimeMs: number;
}

/**
 * Repeats are notes that playback sees on top of the beat, so they are
 * scheduled ahead, choked and cancelled like any other. While the transport is
 * stopped, they play in a loop of their own that starts at the first press.
 */
export interface NoteRepeat {
  /** The repeat nearest to `press` is left out. */
  setPads(
    pads: readonly RepeatingPad[],
    intervalTicks: number,
    press?: PadPress,
  ): void;
  /** `beat` with the repeats in every section, and the repeats alone. */
  getInputs(beat: Beat): Pick<PlaybackInputs, 'beat' | 'repeatSection'>;
}

interface NoteRepeatDependencies {
  output: AudioOutput;
  sounds: SoundLoader;
  transport: Transport;
  clock: Clock;
  getBeat(): Beat;
}

/** A repeat replaces the section's own note of that drum on its tick. */
function fillSection(
  section: Section,
  pads: readonly RepeatingPad[],
  intervalTicks: number,
): Section {
  const velocities = new Map(pads.map(pad => [pad.voice, pad.velocity]));
  const drums: DrumNote[] = getNotes(section, 'drums').filter(
    note => note.tick % intervalTicks !== 0 || !velocities.has(note.voice),
  );
  velocities.forEach((velocity, voice) => {
    for (let tick = 0; tick < getTickCount(section); tick += intervalTicks) {
      drums.push({ tick, voice, velocity });
    }
  });
  return { ...section, notes: { ...section.notes, drums } };
}

export function createNoteRepeat({
  output,
  sounds,
  transport,
  clock,
  getBeat,
}: NoteRepeatDependencies): NoteRepeat {
  let repeat = { pads: [] as readonly RepeatingPad[], intervalTicks: Infinity };
  /** For the current `repeat`, so that a recorded hit fills only its own section again. */
  let filledSections = new WeakMap<Section, Section>();
  let ownLoop: Playback | undefined;
  let cancelTick: CancelTimer | undefined;

  function getInputs(beat: Beat) {
    const { pads, intervalTicks } = repeat;
    if (pads.length === 0) {
      return { beat };
    }
    function addRepeats(section: Section): Section {
      const filled =
        filledSections.get(section) ??
        fillSection(section, pads, intervalTicks);
      filledSections.set(section, filled);
      return filled;
    }
    return {
      beat: {
        ...beat,
        sections: beat.sections.map(addRepeats) as Beat['sections'],
      },
      repeatSection: addRepeats(EMPTY_SECTION),
    };
  }

  function createOwnInputs(
    bank: SoundBank,
    pads: readonly RepeatingPad[],
  ): PlaybackInputs {
    const beat: Beat = {
      ...getBeat(),
      sections: [fillSection(EMPTY_SECTION, pads, repeat.intervalTicks)],
      arrangement: undefined,
    };
    return {
      beat,
      bank,
      sectionId: EMPTY_SECTION.id,
      isMetronomeOn: false,
      isSongLooping: false,
    };
  }

  /** Starts, continues or ends the own loop. Its last tick cancels the pending repeats. */
  function updateOwnLoop(press?: PadPress): void {
    cancelTick?.();
    const graph = output.getRunningGraph();
    const { bank } = sounds.store.getState();
    const pads =
      transport.store.getState().status === 'stopped' ? repeat.pads : [];
    if (graph && bank && (ownLoop || pads.length > 0)) {
      const inputs = createOwnInputs(bank, pads);
      ownLoop ??= createPlayback(
        { graph, clock, seed: 0, getLatencyMs: () => 0 },
        inputs,
        {
          countInBars: 0,
          startDelaySeconds: 0,
        },
      );
      ownLoop.update(inputs);
      skipPressedRepeat(ownLoop, press);
      ownLoop.tick();
    }
    if (graph && bank && pads.length > 0) {
      cancelTick = clock.setTimer(updateOwnLoop, TICK_INTERVAL_MS);
    } else {
      ownLoop = undefined;
    }
  }

  function skipPressedRepeat(
    playback: Playback,
    press: PadPress | undefined,
  ): void {
    if (press !== undefined) {
      const { absoluteTick } = playback.locateTouch(
        press.touchTimeMs,
        repeat.intervalTicks,
      );
      // A touch that was delivered late lies before the start of the own loop.
      playback.skipOccurrence(
        { trackKind: 'drums', voice: press.voice },
        playback === ownLoop ? Math.max(0, absoluteTick) : absoluteTick,
      );
    }
  }

  transport.store.subscribe(({ status }) => {
    if (status === 'starting') {
      updateOwnLoop();
    }
  });

  return {
    getInputs,
    setPads(pads, intervalTicks, press) {
      repeat = { pads, intervalTicks };
      filledSections = new WeakMap();
      const playback = transport.getPlayback();
      if (playback !== undefined) {
        transport.refreshInputs();
        skipPressedRepeat(playback, press);
        playback.schedule();
      } else if (press !== undefined) {
        // After an interruption, the press first has to resume the context.
        output.requestGraph(() => updateOwnLoop(press));
      } else {
        updateOwnLoop();
      }
    },
  };
}
