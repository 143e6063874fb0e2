import { createStore } from 'zustand/vanilla';

import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import type { OutputConnection } from '../core/outputLatency';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { AudioBackend, AudioSession } from './audioPlatform';
import {
  resumeContext,
  suspendContext,
  waitForFade,
} from './contextTransitions';
import { createMetronome, type Metronome } from './metronome';
import { createLiveMixer, type LiveMixer } from './mixer/liveMixer';
import { createVoicePool, type VoicePool } from './voicePool';
import type { AudioContext } from './webAudio';

export interface OutputState {
  status: 'suspended' | 'resuming' | 'running' | 'failed';
  route: OutputConnection;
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
  requestGraph(action?: (graph: LiveGraph) => void): void;
  /** Fades out every voice, drops the waiting actions, and then suspends the context. */
  suspend(): void;
  refreshRoute(): void;
}

interface OutputDependencies {
  audio: Pick<AudioBackend, 'createContext'>;
  audioSession: AudioSession;
  clock: Clock;
  reportError: ReportError;
}

function createLiveGraph(context: AudioContext, clock: Clock): LiveGraph {
  const mixer = createLiveMixer(context);
  return {
    context,
    mixer,
    pool: createVoicePool(context, mixer, clock),
    metronome: createMetronome(context),
  };
}

export function createAudioOutput({
  audio,
  audioSession,
  clock,
  reportError,
}: OutputDependencies): AudioOutput {
  const store = createStore<OutputState>(() => ({
    status: 'suspended',
    route: 'speaker',
  }));
  /** Undefined until a context has run, and again after it has failed. */
  let graph: LiveGraph | undefined;
  let waitingActions: ((graph: LiveGraph) => void)[] = [];
  /** Identifies the latest call of `run` or `suspend`, which supersedes earlier ones. */
  let latestRequestId = 0;
  /** The phone runs `resume` and `suspend` on a thread pool, so they are chained. */
  let lastTransition = Promise.resolve();

  function getRunningGraph(): LiveGraph | undefined {
    const isRunning =
      store.getState().status === 'running' &&
      graph?.context.state === 'running';
    return isRunning ? graph : undefined;
  }

  function refreshRoute(): void {
    audioSession.getOutputRoute().then(
      route => store.setState({ route }),
      // The route only refines the latency estimate, so the last one stays.
      cause => reportError('read the output route', cause),
    );
  }

  function closeContext(context: AudioContext): void {
    context.close().catch(cause => reportError('close audio output', cause));
  }

  async function openGraph(): Promise<LiveGraph> {
    const context = audio.createContext();
    try {
      await resumeContext(context, clock);
      return createLiveGraph(context, clock);
    } catch (cause) {
      closeContext(context);
      throw cause;
    }
  }

  /** Android never reopens a stream that has died: only a new context plays again. */
  async function resumeOrDiscard({ context, pool }: LiveGraph): Promise<void> {
    try {
      await resumeContext(context, clock);
    } catch (cause) {
      reportError('resume audio output', cause);
      pool.cancelAll();
      closeContext(context);
      graph = undefined;
    }
  }

  async function startOutput(requestId: number): Promise<void> {
    if (requestId !== latestRequestId) {
      return;
    }
    let runningGraph: LiveGraph | undefined;
    try {
      audioSession.activate();
      if (graph !== undefined) {
        await resumeOrDiscard(graph);
      }
      graph ??= await openGraph();
      runningGraph = graph;
    } catch (cause) {
      reportError('open audio output', cause);
    }
    if (requestId === latestRequestId) {
      finishStart(runningGraph);
    }
  }

  function finishStart(runningGraph: LiveGraph | undefined): void {
    const actions = waitingActions.splice(0);
    if (runningGraph === undefined) {
      store.setState({ status: 'failed' });
      return;
    }
    // A key released while the system held the context would otherwise loop for good.
    runningGraph.pool.cutAll();
    store.setState({ status: 'running' });
    refreshRoute();
    actions.forEach(action => action(runningGraph));
  }

  async function stopOutput(requestId: number): Promise<void> {
    if (requestId === latestRequestId && graph !== undefined) {
      graph.pool.cancelAll();
      await suspendContext(graph.context, clock);
    }
  }

  /** A transition that throws is reported, and does not block the later ones. */
  function enqueueTransition(transition: () => Promise<void>): void {
    lastTransition = lastTransition
      .then(transition)
      .catch(cause => reportError('start or stop audio output', cause));
  }

  return {
    store,
    getRunningGraph,
    refreshRoute,
    requestGraph(action) {
      const runningGraph = getRunningGraph();
      if (runningGraph !== undefined) {
        action?.(runningGraph);
        return;
      }
      if (action !== undefined) {
        waitingActions.push(action);
      }
      if (store.getState().status !== 'resuming') {
        const requestId = (latestRequestId += 1);
        store.setState({ status: 'resuming' });
        enqueueTransition(() => startOutput(requestId));
      }
    },
    suspend() {
      if (store.getState().status === 'suspended') {
        return;
      }
      const requestId = (latestRequestId += 1);
      const runningGraph = getRunningGraph();
      waitingActions = [];
      store.setState({ status: 'suspended' });
      const requestStop = () => enqueueTransition(() => stopOutput(requestId));
      if (runningGraph === undefined) {
        graph?.pool.cancelAll();
        requestStop();
      } else {
        runningGraph.pool.cutAll();
        runningGraph.mixer.cutTails();
        void waitForFade(runningGraph.context, clock).then(requestStop);
      }
    },
  };
}
