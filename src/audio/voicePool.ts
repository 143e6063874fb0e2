import { isChokedBy, type Sound } from '../core/chokes';
import type { NoteEvent } from '../core/noteEvents';
import type { KitId } from '../core/soundIds';
import type { MixerGraph } from './mixerGraph';
import { startVoice, type Voice, type VoiceSpec } from './voice';
import type { BaseAudioContext } from './webAudio';

/** Low-end phones underrun with more voices sounding at once. */
const MAX_POLYPHONY = 64;

/** The phone drops calls when about twice as many start between two audio callbacks. */
const MAX_STARTS_PER_CALLBACK = 48;

interface PoolEntry {
  voice: Voice;
  /** Undefined for a metronome click. */
  sound: Sound | undefined;
  origin: VoiceOrigin;
}

export type VoiceOrigin = 'live' | 'sequenced';

/** Every voice of the live context, kept within the phone's limits. */
export interface VoicePool {
  /** How many more voices may start before the next audio callback. */
  getStartBudget(): number;
  /** The nodes waiting for their start time. Cancelled ones cost CPU until then too. */
  countPendingVoices(): number;
  start(spec: VoiceSpec, sound: Sound | undefined, origin: VoiceOrigin): Voice;
  /** Ends the other sounding voices that `liveVoice`, playing `sound`, chokes. */
  chokeByLiveHit(liveVoice: Voice, sound: Sound, kitId: KitId): void;
  /** Ends the live drum hits that sequenced `notes` choke. Held keys keep sounding. */
  chokeBySequencedHits(notes: readonly NoteEvent[], kitId: KitId): void;
  cutAll(): void;
  cancelAll(): void;
}

export function createVoicePool(
  context: BaseAudioContext,
  mixer: MixerGraph,
): VoicePool {
  let entries: PoolEntry[] = [];
  let callbackTimeSeconds = -1;
  let startCount = 0;

  /** Resets the start budget and forgets silent voices once the audio clock has moved. */
  function refresh(): void {
    const nowSeconds = context.currentTime;
    if (nowSeconds === callbackTimeSeconds) {
      return;
    }
    callbackTimeSeconds = nowSeconds;
    startCount = 0;
    entries = entries.filter(
      ({ voice }) =>
        voice.spec.timeSeconds > nowSeconds ||
        voice.sustainEndTimeSeconds + voice.spec.releaseSeconds > nowSeconds,
    );
  }

  function listSounding(timeSeconds: number): PoolEntry[] {
    return entries.filter(
      ({ voice }) =>
        voice.spec.timeSeconds <= timeSeconds &&
        voice.sustainEndTimeSeconds > timeSeconds,
    );
  }

  /** Cuts the oldest drum tail, or the oldest note if no drum is sounding. */
  function limitPolyphony(timeSeconds: number): void {
    if (entries.length < MAX_POLYPHONY) {
      return;
    }
    const sounding = listSounding(timeSeconds);
    if (sounding.length < MAX_POLYPHONY) {
      return;
    }
    const drums = sounding.filter(({ sound }) => sound?.trackKind === 'drums');
    const oldest = (drums.length > 0 ? drums : sounding).reduce((a, b) =>
      b.voice.spec.timeSeconds < a.voice.spec.timeSeconds ? b : a,
    );
    oldest.voice.cut(timeSeconds);
  }

  function choke(
    candidates: PoolEntry[],
    later: Sound,
    timeSeconds: number,
    kitId: KitId,
  ): void {
    for (const { voice, sound } of candidates) {
      if (sound !== undefined && isChokedBy(sound, later, kitId)) {
        voice.cut(timeSeconds);
      }
    }
  }

  return {
    getStartBudget() {
      refresh();
      return MAX_STARTS_PER_CALLBACK - startCount;
    },
    countPendingVoices() {
      const nowSeconds = context.currentTime;
      return entries.filter(({ voice }) => voice.spec.timeSeconds > nowSeconds)
        .length;
    },
    start(spec, sound, origin) {
      const input = sound ? mixer.getInput(sound) : mixer.metronomeInput;
      const voice = startVoice(context, input, spec);
      limitPolyphony(spec.timeSeconds);
      entries.push({ voice, sound, origin });
      startCount += 1;
      return voice;
    },
    chokeByLiveHit(liveVoice, later, kitId) {
      const { timeSeconds } = liveVoice.spec;
      const others = listSounding(timeSeconds).filter(
        ({ voice }) => voice !== liveVoice,
      );
      choke(others, later, timeSeconds, kitId);
    },
    chokeBySequencedHits(notes, kitId) {
      const liveDrums = entries.filter(
        ({ origin, sound }) =>
          origin === 'live' && sound?.trackKind === 'drums',
      );
      for (const note of notes) {
        const earlier = liveDrums.filter(
          ({ voice }) => voice.spec.timeSeconds < note.timeSeconds,
        );
        choke(earlier, note, note.timeSeconds, kitId);
      }
    },
    cutAll() {
      const nowSeconds = context.currentTime;
      entries.forEach(({ voice }) => voice.cut(nowSeconds));
    },
    cancelAll() {
      entries.forEach(({ voice }) => voice.cancel());
      entries = [];
    },
  };
}
