import { createStore } from 'zustand/vanilla';

import type { OutputRoute } from '../core/outputRoute';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { AudioBackend, AudioSession } from './audioPlatform';
import { createMetronome, type Metronome } from './metronome';
import { createLiveMixer, type LiveMixer } from './mixer/liveMixer';
import { createVoicePool, type VoicePool } from './voicePool';
import type { AudioContext } from './webAudio';

export interface OutputState {
  status: 'suspended' | 'resuming' | 'running' | 'failed';
  route: OutputRoute;
}

export interface LiveGraph {
  context: AudioContext;
  mixer: LiveMixer;
  pool: VoicePool;
  metronome: Metronome;
}

/**
 * The app's one live audio context. The graph is handed out only while the
 * context runs: on the phone, building on a suspended one fills a queue and
 * then hangs the JS thread.
 */
export interface AudioOutput {
  store: ReadonlyStore<OutputState>;
  getRunningGraph(): LiveGraph | undefined;
  /** Calls `action` synchronously if the context is running, or else after resuming it. */
  run(action?: (graph: LiveGraph) => void): void;
  /** Cancels every voice and every action that is still waiting. */
  suspend(): void;
  refreshRoute(): void;
}

function createLiveGraph(context: AudioContext): LiveGraph {
  const mixer = createLiveMixer(context);
  return {
    context,
    mixer,
    pool: createVoicePool(context, mixer),
    metronome: createMetronome(context),
  };
}

export function createAudioOutput(
  audio: Pick<AudioBackend, 'createContext'>,
  session: AudioSession,
): AudioOutput {
  const store = createStore<OutputState>(() => ({
    status: 'suspended',
    route: 'speaker',
  }));
  let context: AudioContext | undefined;
  let graph: LiveGraph | undefined;
  let waitingActions: ((graph: LiveGraph) => void)[] = [];
  /** The phone runs `resume` and `suspend` on a thread pool, so they are chained. */
  let lastTransition = Promise.resolve();

  function getRunningGraph(): LiveGraph | undefined {
    const isRunning =
      store.getState().status === 'running' && context?.state === 'running';
    return isRunning ? graph : undefined;
  }

  function refreshRoute(): void {
    session.getOutputRoute().then(
      route => store.setState({ route }),
      // The route only refines the latency estimate, so the last one stays.
      () => {},
    );
  }

  async function resume(): Promise<void> {
    try {
      session.activate();
      context ??= audio.createContext();
      await context.resume();
      graph ??= createLiveGraph(context);
    } catch {
      waitingActions = [];
      store.setState({ status: 'failed' });
      return;
    }
    if (store.getState().status !== 'resuming') {
      return;
    }
    store.setState({ status: 'running' });
    refreshRoute();
    for (const action of waitingActions.splice(0)) {
      action(graph);
    }
  }

  return {
    store,
    getRunningGraph,
    refreshRoute,
    run(action) {
      const runningGraph = getRunningGraph();
      if (runningGraph !== undefined) {
        action?.(runningGraph);
        return;
      }
      if (action !== undefined) {
        waitingActions.push(action);
      }
      if (store.getState().status !== 'resuming') {
        store.setState({ status: 'resuming' });
        lastTransition = lastTransition.then(resume);
      }
    },
    suspend() {
      waitingActions = [];
      graph?.pool.cancelAll();
      getRunningGraph()?.mixer.cutTails();
      store.setState({ status: 'suspended' });
      lastTransition = lastTransition
        .then(() => context?.suspend())
        // The next `resume` reports a context that is really broken.
        .catch(() => {});
    },
  };
}
