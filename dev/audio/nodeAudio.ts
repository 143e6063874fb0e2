import {
  AudioBuffer,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'node-web-audio-api';

import {
  addExplicitNodeFactories,
  type AudioParam,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';
import {
  type AudioImplementation,
  createOfflineBackend,
} from './audioImplementation';
import { truncateStartTimes } from './frameAlignment';
import { listParameters, observeEvents, observeNodes } from './observeCalls';
import { createSimulatedOutput } from './simulatedContext';

/**
 * node-web-audio-api 1.0 extrapolates a future `setTargetAtTime` backwards, to
 * huge values, unless another event falls on its start time. This adds that
 * event, with the value that the parameter has by then. Calls must come in time order.
 */
function anchorTargetEvents(parameter: AudioParam): void {
  const setTargetAtTime = parameter.setTargetAtTime.bind(parameter);
  let getValueAt = (_time: number) => parameter.value;
  observeEvents(parameter, value => (getValueAt = () => value));
  parameter.setTargetAtTime = (target, startTime, timeConstant) => {
    const startValue = timeConstant === 0 ? target : getValueAt(startTime);
    parameter.setValueAtTime(startValue, startTime);
    getValueAt = time =>
      target +
      (startValue - target) * Math.exp((startTime - time) / timeConstant || 0);
    return setTargetAtTime(target, startTime, timeConstant);
  };
}

function createOfflineContext(frameCount: number) {
  const context = addExplicitNodeFactories(
    new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
    { DelayNode, GainNode },
  );
  observeNodes(context, node =>
    listParameters(node).forEach(anchorTargetEvents),
  );
  return truncateStartTimes(context);
}

/** node-web-audio-api, which follows the specification as a browser does. */
export const webImplementation: AudioImplementation = {
  createLiveOutput: stream =>
    createSimulatedOutput(stream, createOfflineContext),
  createOfflineContext,
  createBuffer: length => new AudioBuffer({ length, sampleRate: SAMPLE_RATE }),
  decodeBytes: (bytes, sampleRate = SAMPLE_RATE) =>
    new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(
      new Uint8Array(bytes).buffer,
    ),
};

/** Offline Web Audio under Node. Wrap it in `enforcePhoneLimits`. */
export const nodeAudio = createOfflineBackend(webImplementation);
