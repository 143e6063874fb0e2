import type { Clock } from '../core/services/clock';
import { createTask, type Task } from '../core/task';
import type { SamplerState, WorkingState } from './samplerState';

/** One recording or import. Once it is cancelled, it publishes nothing and its waits reject. */
export interface SamplerJob {
  signal: AbortSignal;
  publishState(state: SamplerState): void;
  /** Calls `start` with a function that ends the wait. */
  waitFor<Result = void>(
    start: (resolve: (result: Result) => void) => void,
  ): Promise<Result>;
  /** Publishes the stage, and then the progress of the returned task in whole percent. */
  startStage(stage: WorkingState['stage'], label: string): Task;
}

export function createSamplerJob(
  clock: Clock,
  signal: AbortSignal,
  setState: (state: SamplerState) => void,
): SamplerJob {
  function publishState(state: SamplerState): void {
    if (!signal.aborted) {
      setState(state);
    }
  }

  return {
    signal,
    publishState,
    waitFor: start =>
      new Promise((resolve, reject) => {
        const rejectJob = () => reject(new Error('The job was cancelled'));
        if (signal.aborted) {
          rejectJob();
          return;
        }
        signal.addEventListener('abort', rejectJob);
        start(resolve);
      }),
    startStage(stage, label) {
      let lastPercent: number | undefined;
      publishState({ status: 'working', stage, label });
      return createTask({
        clock,
        signal,
        onProgress(progress) {
          const percent = Math.floor(progress * 100);
          if (percent !== lastPercent) {
            lastPercent = percent;
            publishState({
              status: 'working',
              stage,
              label,
              progress: percent / 100,
            });
          }
        },
      });
    },
  };
}
