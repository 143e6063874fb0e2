import { createStore } from 'zustand/vanilla';

import type { SectionId } from '../core/beat';
import type { CancelTimer, Clock } from '../core/services/clock';
import { createEventEmitter } from '../core/eventEmitter';
import type { NoteEvent } from '../core/events/noteEvents';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { AudioOutput } from './audioOutput';
import {
  createPlayback,
  type Playback,
  type PlaybackOptions,
  type PlaybackPosition,
} from './playback';
import type { PlaybackInputs } from './playbackInputs';
import { getAbsolutePosition, type PlayheadAnchor } from './playhead';
import type { SoundLoader } from './soundLoader';

/** The audio clock advances in blocks; smaller differences are that jitter, not drift. */
const MAX_PLAYHEAD_DRIFT_MS = 25;

export interface TransportState {
  /** `starting` lasts until the context runs and the sounds are decoded. */
  status: 'stopped' | 'starting' | 'countIn' | 'playing';
  /** Changes during playback: copy it to a shared value instead of rendering from it. */
  playheadAnchor: PlayheadAnchor | undefined;
  /** The section being heard. The selected one follows it at the next bar line. */
  sectionId: SectionId | undefined;
  /** The song's part being heard; undefined in a loop. */
  partIndex: number | undefined;
}

const STOPPED_STATE: TransportState = {
  status: 'stopped',
  playheadAnchor: undefined,
  sectionId: undefined,
  partIndex: undefined,
};

export interface TransportTick {
  /** The fractional absolute tick being heard. */
  position: number;
  /** The sequenced notes that have just become audible. */
  notes: NoteEvent[];
}

export interface Transport {
  store: ReadonlyStore<TransportState>;
  subscribeToTicks(listener: (tick: TransportTick) => void): () => void;
  /** During playback, changes to what `options` names at the next bar line. */
  start(options: PlaybackOptions): void;
  stop(): void;
  /** Call when a value of `getInputs` has changed. */
  refreshInputs(): void;
  getPlayback(): Playback | undefined;
}

interface TransportDependencies {
  output: AudioOutput;
  sounds: SoundLoader;
  clock: Clock;
  createSeed(): number;
  /** Called before the first hit of a playback is scheduled. */
  applyMix(): void;
  getLatencyMs(): number;
  getInputs(): Omit<PlaybackInputs, 'bank'>;
}

function isAnchorCurrent(stored: PlayheadAnchor, actual: PlayheadAnchor) {
  const driftTicks =
    getAbsolutePosition(stored, actual.wallTimeMs) - actual.position;
  return (
    stored.tickMs === actual.tickMs &&
    stored.sectionTickCount === actual.sectionTickCount &&
    stored.sectionStartTick === actual.sectionStartTick &&
    stored.songStartTick === actual.songStartTick &&
    Math.abs(driftTicks * actual.tickMs) <= MAX_PLAYHEAD_DRIFT_MS
  );
}

export function createTransport({
  output,
  sounds,
  clock,
  createSeed,
  applyMix,
  getLatencyMs,
  getInputs,
}: TransportDependencies): Transport {
  const store = createStore(() => STOPPED_STATE);
  const ticks = createEventEmitter<TransportTick>();
  let requestedOptions: PlaybackOptions | undefined;
  let playback: Playback | undefined;
  let cancelTick: CancelTimer | undefined;

  /** Ends playback and lets the sounding voices ring out. */
  function finishPlayback(): void {
    cancelTick?.();
    requestedOptions = undefined;
    playback = undefined;
    if (store.getState().status !== 'stopped') {
      store.setState(STOPPED_STATE);
    }
  }

  function stop(): void {
    output.getRunningGraph()?.pool.cutAll();
    finishPlayback();
  }

  function storePosition({ anchor, bar }: PlaybackPosition): void {
    const stored = store.getState();
    const isCountIn =
      anchor.startTick < 0 &&
      anchor.position < 0 &&
      stored.status !== 'playing';
    const status = isCountIn ? 'countIn' : 'playing';
    const sectionId = bar?.sectionId;
    const partIndex = bar?.song?.partIndex;
    if (
      status !== stored.status ||
      sectionId !== stored.sectionId ||
      partIndex !== stored.partIndex ||
      stored.playheadAnchor === undefined ||
      !isAnchorCurrent(stored.playheadAnchor, anchor)
    ) {
      store.setState({ status, playheadAnchor: anchor, sectionId, partIndex });
    }
  }

  function runTick(current: Playback): void {
    const position = current.getPosition();
    // The system can stop the context without reporting an interruption.
    if (position.bar === undefined || output.getRunningGraph() === undefined) {
      finishPlayback();
      return;
    }
    const notes = current.tick();
    cancelTick = clock.setTimer(
      () => runTick(current),
      current.getTickDelayMs(),
    );
    storePosition(position);
    ticks.emit({ position: position.anchor.position, notes });
  }

  function startWhenReady(): void {
    if (requestedOptions === undefined) {
      return;
    }
    const { status, bank } = sounds.store.getState();
    const graph = output.getRunningGraph();
    if (
      output.store.getState().status === 'failed' ||
      (status === 'failed' && bank === undefined)
    ) {
      stop();
    } else if (
      graph &&
      bank &&
      (status !== 'loading' || requestedOptions.skipsLoading)
    ) {
      playback = createPlayback(
        { graph, clock, seed: createSeed(), getLatencyMs },
        { ...getInputs(), bank },
        requestedOptions,
      );
      requestedOptions = undefined;
      applyMix();
      runTick(playback);
    }
  }

  function refreshInputs(): void {
    const { bank } = sounds.store.getState();
    if (bank !== undefined) {
      playback?.update({ ...getInputs(), bank });
    }
  }

  output.store.subscribe(({ status }) => {
    // A playback belongs to one context, which may be about to be replaced.
    if (playback !== undefined && status !== 'running') {
      finishPlayback();
    }
    startWhenReady();
  });
  sounds.store.subscribe(() => {
    refreshInputs();
    startWhenReady();
  });

  return {
    store,
    subscribeToTicks: ticks.subscribe,
    start(options) {
      if (playback !== undefined) {
        playback.switchTo(options.partIndex);
        return;
      }
      output.requestGraph();
      requestedOptions = options;
      store.setState({ status: 'starting' });
      startWhenReady();
    },
    stop,
    refreshInputs,
    getPlayback: () => playback,
  };
}
