import { type Beat, BPM_RANGE } from '../../core/beat';
import { getMasterEffects } from '../../core/edits/effects';
import { convertTicksToSeconds } from '../../core/ticks';
import { type AudioNode, SAMPLE_RATE } from '../webAudio';
import {
  BLOCK_FRAME_COUNT,
  convertDelayToSeconds,
  type GraphBuilder,
  STEREO,
} from './graphBuilder';

export const ECHO_REPEAT_COUNT = 6;
const REPEAT_GAIN = 0.5;
/** Each repeat passes this filter once more. */
const HIGH_CUT_HZ = 4500;
/** A quarter note at the slowest tempo. */
const MAX_DELAY_FRAME_COUNT = (60 / BPM_RANGE.min) * SAMPLE_RATE;
/** The gains close for this long around a change of the delay. */
const RETIME_SECONDS = 0.016;
const RETIME_TIME_CONSTANT_SECONDS = 0.002;

export interface Echo {
  input: AudioNode;
  setDelay(frameCount: number): void;
}

export function getEchoFrameCount(beat: Beat): number {
  const { echoTicks } = getMasterEffects(beat);
  return Math.round(convertTicksToSeconds(echoTicks, beat.bpm) * SAMPLE_RATE);
}

/** A wet-only stereo echo. The phone has no feedback, so each repeat has its own delay. */
export function createEcho(
  builder: GraphBuilder,
  initialFrameCount: number,
  destination: AudioNode,
): Echo {
  let delayFrameCount = initialFrameCount;
  const maxFrameCount = builder.isLive
    ? MAX_DELAY_FRAME_COUNT
    : initialFrameCount;
  const input = builder.createGain(STEREO, 1);
  const gains = [{ parameter: input.gain, value: 1 }];

  let previous = input;
  const delays = Array.from({ length: ECHO_REPEAT_COUNT }, () => {
    const tap = builder.createGain(STEREO, REPEAT_GAIN, destination);
    const delay = builder.createDelay(STEREO, delayFrameCount, maxFrameCount);
    previous.connect(delay);
    delay.connect(builder.createFilter('lowpass', HIGH_CUT_HZ, tap));
    gains.push({ parameter: tap.gain, value: REPEAT_GAIN });
    previous = tap;
    return delay;
  });

  return {
    input,
    // A new delay makes the write position jump on the phone, and the read
    // position in a browser. Neither clicks while the gains on both sides are closed.
    setDelay(frameCount) {
      if (frameCount === delayFrameCount) {
        return;
      }
      delayFrameCount = frameCount;
      const nowSeconds = builder.context.currentTime;
      const changeTimeSeconds = nowSeconds + RETIME_SECONDS;
      for (const { delayTime } of delays) {
        delayTime.cancelScheduledValues(nowSeconds);
        delayTime.setValueAtTime(
          convertDelayToSeconds(frameCount),
          changeTimeSeconds,
        );
      }
      // The phone applies a delay from the next block on.
      const openTimeSeconds =
        changeTimeSeconds + BLOCK_FRAME_COUNT / SAMPLE_RATE;
      for (const { parameter, value } of gains) {
        parameter.cancelScheduledValues(nowSeconds);
        parameter.setTargetAtTime(0, nowSeconds, RETIME_TIME_CONSTANT_SECONDS);
        parameter.setTargetAtTime(
          value,
          openTimeSeconds,
          RETIME_TIME_CONSTANT_SECONDS,
        );
      }
    },
  };
}
