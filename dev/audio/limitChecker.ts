/** The limits of react-native-audio-api 0.13 on a phone, which browsers do not have. */
const MAX_GRAPH_OPERATIONS = 1023;
const MAX_AUDIO_EVENTS = 1024;
const MAX_STARTS_PER_CALLBACK = 48;
const MAX_OFFLINE_VOICES = 80;
export const MAX_PARAMETER_EVENTS = 64;

export function assertWithinLimit(
  count: number,
  limit: number,
  description: string,
): void {
  if (count > limit) {
    throw new Error(`Phone limit: ${count} ${description}; limit ${limit}`);
  }
}

/** Counts the calls that the phone queues until the next audio callback. */
export interface LimitChecker {
  countGraphOperation(): void;
  countParameterWrite(): void;
  countAudioEvent(): void;
  countVoiceStart(): void;
}

/** `getState` is undefined for an offline context, which has no callback before it renders. */
export function createLimitChecker(
  getTimeSeconds: () => number,
  getState: (() => string) | undefined,
): LimitChecker {
  let callbackTimeSeconds = 0;
  let counts = { graph: 0, events: 0, voices: 0 };

  function count(name: keyof typeof counts): number {
    if (getTimeSeconds() !== callbackTimeSeconds) {
      callbackTimeSeconds = getTimeSeconds();
      counts = { graph: 0, events: 0, voices: 0 };
    }
    counts[name] += 1;
    return counts[name];
  }

  function assertRunning(operation: string): void {
    if (getState !== undefined && getState() !== 'running') {
      throw new Error(`Phone limit: ${operation} in state "${getState()}"`);
    }
  }

  function countAudioEvent(): void {
    if (getState?.() === 'running') {
      assertWithinLimit(count('events'), MAX_AUDIO_EVENTS, 'queued events');
    }
  }

  return {
    countAudioEvent,
    countGraphOperation() {
      assertRunning('graph operation');
      assertWithinLimit(
        count('graph'),
        MAX_GRAPH_OPERATIONS,
        'queued graph operations',
      );
    },
    countParameterWrite() {
      assertRunning('parameter write');
      countAudioEvent();
    },
    countVoiceStart() {
      assertWithinLimit(
        count('voices'),
        getState ? MAX_STARTS_PER_CALLBACK : MAX_OFFLINE_VOICES,
        'voices started before an audio callback',
      );
    },
  };
}
