import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OfflineAudioContext } from 'node-web-audio-api';

import type { AudioBackend } from '../../src/audio/audioPlatform';
import { SAMPLE_RATE } from '../../src/audio/webAudio';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

/**
 * node-web-audio-api 1.0 extrapolates a future `setTargetAtTime` backwards, to
 * huge values, unless another event falls on its start time. This adds that
 * event, with the value that the parameter has by then. Calls must come in time order.
 */
function anchorTargetEvents(parameter: AudioParam): void {
  const setTargetAtTime = parameter.setTargetAtTime.bind(parameter);
  let getValueAt = (_time: number) => parameter.value;
  parameter.setTargetAtTime = (target, startTime, timeConstant) => {
    const startValue = timeConstant === 0 ? target : getValueAt(startTime);
    getValueAt = time =>
      target +
      (startValue - target) * Math.exp((startTime - time) / timeConstant || 0);
    parameter.setValueAtTime(startValue, startTime);
    return setTargetAtTime(target, startTime, timeConstant);
  };
}

function createOfflineContext(frameCount: number): OfflineAudioContext {
  const context = new OfflineAudioContext(2, frameCount, SAMPLE_RATE);
  const createGain = context.createGain.bind(context);
  const createStereoPanner = context.createStereoPanner.bind(context);
  context.createGain = () => {
    const node = createGain();
    anchorTargetEvents(node.gain);
    return node;
  };
  context.createStereoPanner = () => {
    const node = createStereoPanner();
    anchorTargetEvents(node.pan);
    return node;
  };
  return context;
}

/** Offline Web Audio under Node. Wrap it in `enforcePhoneLimits`. */
export const nodeAudio: AudioBackend = {
  createContext() {
    throw new Error('Node has no live context; use createSimulatedAudio');
  },
  createOfflineContext,
  async decodeSample(sampleFile) {
    const bytes = await readFile(path.join(SOUND_DIRECTORY, sampleFile));
    return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(
      new Uint8Array(bytes).buffer,
    );
  },
};
