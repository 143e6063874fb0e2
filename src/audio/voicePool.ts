import type { BeatSounds } from '../core/beat';
import { isChokedBy } from '../core/events/chokes';
import type { Clock } from '../core/services/clock';
import type { NoteEvent } from '../core/events/noteEvents';
import { type Sound, TRACK_PROPERTIES } from '../core/sound';
import { createCallQueue } from './callQueue';
import type { LiveMixer } from './mixer/liveMixer';
import { startVoice, type Voice, type VoiceSpec } from './voice';
import type { AudioNode, BaseAudioContext } from './webAudio';

/** Low-end phones underrun with more voices sounding at once. */
const MAX_POLYPHONY = 64;

/** The phone drops calls when about twice as many start between two audio callbacks. */
const MAX_STARTS_PER_CALLBACK = 48;

/** A start makes up to 21 calls to the engine, and a cut or a cancellation up to 3. */
const STARTS_PER_ENDING = 3 / 21;

interface PoolEntry {
  voice: Voice;
  /** Undefined for a metronome click. */
  sound: Sound | undefined;
  isDrum: boolean;
  startTimeSeconds: number;
}

export type VoiceOrigin = 'live' | 'sequenced';

/** Every voice of the live context, kept within the phone's limits. */
export interface VoicePool {
  /** How many more voices may start before the next audio callback. */
  getStartBudget(): number;
  /** The nodes waiting for their start time. Cancelled ones cost CPU until then too. */
  countPendingVoices(): { totalCount: number; cancelledCount: number };
  start(spec: VoiceSpec, sound: Sound | undefined, origin: VoiceOrigin): Voice;
  /** Ends a live voice that plays `sound` now. */
  release(liveVoice: Voice, sound: Sound): void;
  /** Ends the other sounding voices that `liveVoice`, playing `sound`, chokes. */
  chokeByLiveHit(liveVoice: Voice, sound: Sound, beat: BeatSounds): void;
  /**
   * Ends the live drum hits that sequenced notes choke. Held keys keep sounding.
   * `listNotes` is called only while there is such a hit.
   */
  chokeBySequencedHits(listNotes: () => NoteEvent[], beat: BeatSounds): void;
  cutAll(): void;
  cancelAll(): void;
}

function isSounding(voice: Voice, timeSeconds: number): boolean {
  return (
    voice.spec.timeSeconds <= timeSeconds &&
    voice.sustainEndTimeSeconds > timeSeconds
  );
}

/** Drum tails are cut before notes, and older voices before newer ones. */
function isCutBefore(a: PoolEntry, b: PoolEntry): boolean {
  return a.isDrum === b.isDrum
    ? a.startTimeSeconds < b.startTimeSeconds
    : a.isDrum;
}

export function createVoicePool(
  context: BaseAudioContext,
  mixer: LiveMixer,
  clock: Clock,
): VoicePool {
  let entries: PoolEntry[] = [];
  /** The entries that a pad or a key started. */
  let liveEntries: PoolEntry[] = [];
  let callbackTimeSeconds = -1;
  let startCount = 0;

  /** Resets the start budget and removes silent voices once the audio clock has moved. */
  function syncWithAudioClock(): void {
    const nowSeconds = context.currentTime;
    if (nowSeconds === callbackTimeSeconds) {
      return;
    }
    callbackTimeSeconds = nowSeconds;
    startCount = 0;
    const isUnfinished = ({ voice }: PoolEntry) =>
      voice.spec.timeSeconds > nowSeconds ||
      voice.sustainEndTimeSeconds + voice.spec.releaseSeconds > nowSeconds;
    entries = entries.filter(isUnfinished);
    liveEntries = liveEntries.filter(isUnfinished);
  }

  function getStartBudget(): number {
    syncWithAudioClock();
    return Math.floor(
      MAX_STARTS_PER_CALLBACK - startCount - mixer.getStartCost(),
    );
  }

  /** Stop, or a change of tempo, can end more voices than one audio callback takes. */
  const endings = createCallQueue(clock, () => {
    const hasBudget = getStartBudget() > 0;
    startCount += hasBudget ? STARTS_PER_ENDING : 0;
    return hasBudget;
  });

  /** Runs for every voice that starts, so it allocates nothing and inlines `isSounding`. */
  function limitPolyphony(timeSeconds: number): void {
    if (entries.length < MAX_POLYPHONY) {
      return;
    }
    let soundingCount = 0;
    let firstToCut: PoolEntry | undefined;
    for (const entry of entries) {
      if (
        entry.startTimeSeconds <= timeSeconds &&
        entry.voice.sustainEndTimeSeconds > timeSeconds
      ) {
        soundingCount += 1;
        if (firstToCut === undefined || isCutBefore(entry, firstToCut)) {
          firstToCut = entry;
        }
      }
    }
    if (soundingCount >= MAX_POLYPHONY) {
      firstToCut?.voice.cut(timeSeconds);
    }
  }

  function cutChokedVoices(
    candidates: PoolEntry[],
    later: Sound,
    timeSeconds: number,
    beat: BeatSounds,
  ): void {
    for (const { voice, sound } of candidates) {
      if (sound !== undefined && isChokedBy(sound, later, beat)) {
        voice.cut(timeSeconds);
      }
    }
  }

  /** On a monophonic track, a held key silences the sequenced notes. */
  function updateGate(sound: Sound): void {
    if (!TRACK_PROPERTIES[sound.trackKind].isMonophonic) {
      return;
    }
    const endTimesSeconds = liveEntries
      .filter(entry => entry.sound?.trackKind === sound.trackKind)
      .map(({ voice }) => voice.sustainEndTimeSeconds);
    mixer.getGate(sound).closeUntil(Math.max(0, ...endTimesSeconds));
  }

  function getInput(sound: Sound | undefined, origin: VoiceOrigin): AudioNode {
    if (sound === undefined) {
      return mixer.metronomeInput;
    }
    if (origin === 'live' || !TRACK_PROPERTIES[sound.trackKind].isMonophonic) {
      return mixer.getInput(sound);
    }
    // Stop or an interruption may have ended the key.
    updateGate(sound);
    return mixer.getGate(sound).input;
  }

  return {
    getStartBudget,
    countPendingVoices() {
      const nowSeconds = context.currentTime;
      const pending = entries.filter(
        ({ voice }) => voice.spec.timeSeconds > nowSeconds,
      );
      const cancelled = pending.filter(
        ({ voice }) => voice.sustainEndTimeSeconds < nowSeconds,
      );
      return { totalCount: pending.length, cancelledCount: cancelled.length };
    },
    start(spec, sound, origin) {
      const input = getInput(sound, origin);
      const cancelDip = sound && mixer.duck(sound, spec.timeSeconds);
      const voice = startVoice(context, input, spec, stopSource =>
        endings.add(() => {
          stopSource();
          cancelDip?.();
        }),
      );
      limitPolyphony(spec.timeSeconds);
      const entry = {
        voice,
        sound,
        isDrum: sound?.trackKind === 'drums',
        startTimeSeconds: spec.timeSeconds,
      };
      entries.push(entry);
      if (origin === 'live') {
        liveEntries.push(entry);
      }
      startCount += 1;
      return voice;
    },
    release(liveVoice, sound) {
      liveVoice.setEndTime(context.currentTime);
      updateGate(sound);
    },
    chokeByLiveHit(liveVoice, later, beat) {
      const { timeSeconds } = liveVoice.spec;
      const others = entries.filter(
        ({ voice }) => voice !== liveVoice && isSounding(voice, timeSeconds),
      );
      cutChokedVoices(others, later, timeSeconds, beat);
      updateGate(later);
    },
    chokeBySequencedHits(listNotes, beat) {
      const liveDrums = liveEntries.filter(({ isDrum }) => isDrum);
      if (liveDrums.length === 0) {
        return;
      }
      for (const note of listNotes()) {
        const earlier = liveDrums.filter(
          ({ voice }) => voice.spec.timeSeconds < note.timeSeconds,
        );
        cutChokedVoices(earlier, note, note.timeSeconds, beat);
      }
    },
    cutAll() {
      entries.forEach(({ voice }) =>
        endings.add(() => voice.cut(context.currentTime)),
      );
    },
    cancelAll() {
      endings.clear();
      entries.forEach(({ voice }) => voice.cancel());
      endings.flush();
      entries = [];
      liveEntries = [];
    },
  };
}
