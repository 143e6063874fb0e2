import { createStore } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '../core/clock';
import { createEventEmitter } from '../core/eventEmitter';
import type { NoteEvent } from '../core/noteEvents';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { AudioOutput } from './audioOutput';
import {
  createPlayback,
  type Playback,
  type PlaybackInputs,
  type PlaybackOptions,
  TICK_INTERVAL_MS,
} from './playback';
import { getAbsolutePosition, type PlayheadAnchor } from './playhead';
import type { SoundLoader } from './soundLoader';

/** The audio clock advances in blocks; smaller differences are that jitter, not drift. */
const MAX_PLAYHEAD_DRIFT_MS = 25;
/** Lets the last hits of a finite playback ring. */
const TAIL_STEP_COUNT = 2;

export interface TransportState {
  /** `starting` lasts until the context runs and the sounds are decoded. */
  status: 'stopped' | 'starting' | 'countIn' | 'playing';
  /** Changes during playback: copy it to a shared value instead of rendering from it. */
  playheadAnchor: PlayheadAnchor | undefined;
}

export interface TransportTick {
  /** The fractional absolute step being heard. */
  position: number;
  /** The sequenced notes that have just become audible. */
  notes: NoteEvent[];
}

export interface Transport {
  store: ReadonlyStore<TransportState>;
  subscribeToTicks(listener: (tick: TransportTick) => void): () => void;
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
  getLatencyMs(): number;
  getInputs(): Omit<PlaybackInputs, 'bank'>;
}

function isAnchorCurrent(published: PlayheadAnchor, actual: PlayheadAnchor) {
  const driftSteps =
    getAbsolutePosition(published, actual.wallTimeMs) - actual.position;
  return (
    published.stepMs === actual.stepMs &&
    published.stepCount === actual.stepCount &&
    published.loopStartStep === actual.loopStartStep &&
    Math.abs(driftSteps * actual.stepMs) <= MAX_PLAYHEAD_DRIFT_MS
  );
}

export function createTransport({
  output,
  sounds,
  clock,
  createSeed,
  getLatencyMs,
  getInputs,
}: TransportDependencies): Transport {
  const store = createStore<TransportState>(() => ({
    status: 'stopped',
    playheadAnchor: undefined,
  }));
  const ticks = createEventEmitter<TransportTick>();
  let requestedOptions: PlaybackOptions | undefined;
  let playback: Playback | undefined;
  let cancelTick: CancelTimer | undefined;

  function stop(): void {
    cancelTick?.();
    requestedOptions = undefined;
    playback = undefined;
    output.getRunningGraph()?.pool.cutAll();
    if (store.getState().status !== 'stopped') {
      store.setState({ status: 'stopped', playheadAnchor: undefined });
    }
  }

  function publishPosition(anchor: PlayheadAnchor): void {
    const published = store.getState();
    const isCountIn =
      anchor.startStep < 0 &&
      anchor.position < 0 &&
      published.status !== 'playing';
    const status = isCountIn ? 'countIn' : 'playing';
    if (
      status !== published.status ||
      published.playheadAnchor === undefined ||
      !isAnchorCurrent(published.playheadAnchor, anchor)
    ) {
      store.setState({ status, playheadAnchor: anchor });
    }
  }

  function tick(current: Playback): void {
    const anchor = current.getPlayheadAnchor();
    const isFinished = anchor.position >= current.endStep + TAIL_STEP_COUNT;
    // The system can stop the context without reporting an interruption.
    if (isFinished || output.getRunningGraph() === undefined) {
      stop();
      return;
    }
    cancelTick = clock.setTimer(() => tick(current), TICK_INTERVAL_MS);
    const notes = current.tick();
    publishPosition(anchor);
    ticks.emit({ position: anchor.position, notes });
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
    } else if (graph && bank && status !== 'loading') {
      playback = createPlayback(
        { graph, clock, seed: createSeed(), getLatencyMs },
        { ...getInputs(), bank },
        requestedOptions,
      );
      requestedOptions = undefined;
      tick(playback);
    }
  }

  function refreshInputs(): void {
    const { bank } = sounds.store.getState();
    if (bank !== undefined) {
      playback?.update({ ...getInputs(), bank });
    }
  }

  output.store.subscribe(startWhenReady);
  sounds.store.subscribe(() => {
    refreshInputs();
    startWhenReady();
  });

  return {
    store,
    subscribeToTicks: ticks.subscribe,
    start(options) {
      if (store.getState().status !== 'stopped') {
        return;
      }
      output.run();
      requestedOptions = options;
      store.setState({ status: 'starting' });
      startWhenReady();
    },
    stop,
    refreshInputs,
    getPlayback: () => playback,
  };
}
