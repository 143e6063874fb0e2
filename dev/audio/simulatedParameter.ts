import type { AudioParam } from '../../src/audio/webAudio';
import type { EventMethodName } from './observeCalls';

interface ParameterEvent {
  methodName: EventMethodName;
  value: number;
  timeSeconds: number;
  timeConstant: number;
}

export interface SimulatedParameter extends AudioParam {
  /** True if the node's constructor took the initial value, which then holds until the first event. */
  hasInitialValue: boolean;
  /** Schedules on `real` everything that was scheduled on this parameter. */
  replay(real: AudioParam): void;
}

export function createSimulatedParameter(
  getTimeSeconds: () => number,
  defaultValue: number,
): SimulatedParameter {
  const creationTimeSeconds = getTimeSeconds();
  let events: ParameterEvent[] = [];

  function createEventMethod(methodName: EventMethodName) {
    return (value: number, time: number, timeConstant = 0) => {
      const timeSeconds = Math.max(time, getTimeSeconds());
      events.push({ methodName, value, timeSeconds, timeConstant });
    };
  }

  return {
    hasInitialValue: false,
    get value() {
      return events.at(-1)?.value ?? defaultValue;
    },
    set value(value) {
      this.setValueAtTime(value, 0);
    },
    setValueAtTime: createEventMethod('setValueAtTime'),
    linearRampToValueAtTime: createEventMethod('linearRampToValueAtTime'),
    exponentialRampToValueAtTime: createEventMethod(
      'exponentialRampToValueAtTime',
    ),
    setTargetAtTime: createEventMethod('setTargetAtTime'),
    cancelScheduledValues(time) {
      const cancelTimeSeconds = Math.max(time, getTimeSeconds());
      events = events.filter(event => event.timeSeconds < cancelTimeSeconds);
    },
    replay(real) {
      for (const { methodName, value, timeSeconds, timeConstant } of events) {
        if (
          !this.hasInitialValue &&
          methodName === 'setValueAtTime' &&
          timeSeconds === creationTimeSeconds
        ) {
          // A parameter that is read once a block would miss an event inside it.
          real.value = value;
        }
        real[methodName](value, timeSeconds, timeConstant);
      }
    },
  };
}
