import type { Clock } from '../core/services/clock';
import { rejectAfterTimeout } from '../core/timeout';
import { CUT_SECONDS, RENDER_MARGIN_SECONDS } from './voice';
import type { AudioContext } from './webAudio';

const TRANSITION_TIMEOUT_MS = 5000;
/** The phone has no event for a change of state. */
const STATE_POLL_INTERVAL_MS = 4;
const FADE_WAIT_SECONDS = CUT_SECONDS + 2 * RENDER_MARGIN_SECONDS;
/** Ends the wait for a fade when the system has stopped the audio clock. */
const FADE_TIMEOUT_MS = 200;

function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimer(resolve, durationMs));
}

/** Resolves once `context` runs. On Android that is some time after `resume` resolves. */
export async function resumeContext(
  context: AudioContext,
  clock: Clock,
): Promise<void> {
  await rejectAfterTimeout(context.resume(), {
    clock,
    timeoutMs: TRANSITION_TIMEOUT_MS,
    operation: 'AudioContext.resume',
  });
  // Counts polls, because time passes without them in the background.
  let pollCount = 0;
  while (context.state !== 'running') {
    if (pollCount * STATE_POLL_INTERVAL_MS >= TRANSITION_TIMEOUT_MS) {
      throw new Error(
        `The stream's start timed out after ${TRANSITION_TIMEOUT_MS} ms in state "${context.state}"`,
      );
    }
    pollCount += 1;
    await waitForDuration(clock, STATE_POLL_INTERVAL_MS);
  }
}

export function suspendContext(
  context: AudioContext,
  clock: Clock,
): Promise<void> {
  return rejectAfterTimeout(context.suspend(), {
    clock,
    timeoutMs: TRANSITION_TIMEOUT_MS,
    operation: 'AudioContext.suspend',
  });
}

/** Resolves once the cuts that have just been scheduled on a running `context` are silent. */
export function waitForFade(
  context: AudioContext,
  clock: Clock,
): Promise<void> {
  // Android pauses timers in the background, so the audio clock ends the wait.
  return Promise.race([
    context.waitUntilTime(context.currentTime + FADE_WAIT_SECONDS),
    waitForDuration(clock, FADE_TIMEOUT_MS),
  ]);
}
