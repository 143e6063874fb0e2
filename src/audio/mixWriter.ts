import type { CancelTimer, Clock } from '../core/services/clock';
import { throttle } from '../core/throttle';
import type { AudioOutput } from './audioOutput';
import type { Transition } from './mixer/graphBuilder';
import type { MixSettings } from './mixer/liveMixer';

/** Limits the parameter events that a fader drag queues on the audio thread. */
const WRITE_INTERVAL_MS = 20;
/** By this time after a mix change, every parameter and filter has settled. */
const SETTLE_DELAY_MS = 200;

/** Keeps the live mixer equal to `getSettings` while the output runs. */
export function createMixWriter(
  output: AudioOutput,
  clock: Clock,
  getSettings: () => MixSettings,
) {
  let cancelNodeRemoval: CancelTimer | undefined;

  function writeMix(transition: Transition = 'smooth'): void {
    output.getRunningGraph()?.mixer.applyMix(getSettings(), transition);
    cancelNodeRemoval?.();
    cancelNodeRemoval = clock.setTimer(
      () => output.getRunningGraph()?.mixer.removeUnusedNodes(),
      SETTLE_DELAY_MS,
    );
  }

  output.store.subscribe(({ status }, previous) => {
    if (status !== previous.status) {
      writeMix('immediate');
    }
  });

  return {
    writeMix,
    requestMixWrite: throttle(() => writeMix(), WRITE_INTERVAL_MS, clock),
  };
}
