import type { AudioNode } from '../webAudio';
import {
  type GraphBuilder,
  MONO,
  SMOOTHING_TIME_CONSTANT_SECONDS,
} from './graphBuilder';

/** Passes mono voices, or silences them for a while. */
export interface Gate {
  input: AudioNode;
  /** Replaces the previous call. A time in the past opens the gate now. */
  closeUntil(timeSeconds: number): void;
}

export function createGate(builder: GraphBuilder, output: AudioNode): Gate {
  const input = builder.createGain(MONO, 1, output);
  builder.keepRunning(input);
  let openTimeSeconds = 0;

  return {
    input,
    closeUntil(timeSeconds) {
      const nowSeconds = builder.context.currentTime;
      const nextOpenTimeSeconds = Math.max(timeSeconds, nowSeconds);
      if (nextOpenTimeSeconds === Math.max(openTimeSeconds, nowSeconds)) {
        return;
      }
      if (openTimeSeconds > nowSeconds && openTimeSeconds !== Infinity) {
        input.gain.cancelScheduledValues(openTimeSeconds);
      }
      openTimeSeconds = nextOpenTimeSeconds;
      const fadeTo = (gain: number, fadeTimeSeconds: number) =>
        input.gain.setTargetAtTime(
          gain,
          fadeTimeSeconds,
          SMOOTHING_TIME_CONSTANT_SECONDS,
        );
      if (nextOpenTimeSeconds > nowSeconds) {
        fadeTo(0, nowSeconds);
      }
      if (nextOpenTimeSeconds !== Infinity) {
        fadeTo(1, nextOpenTimeSeconds);
      }
    },
  };
}
