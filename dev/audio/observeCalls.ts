import type {
  AudioNode,
  AudioParam,
  BaseAudioContext,
} from '../../src/audio/webAudio';

const NODE_FACTORY_NAMES = [
  'createAnalyser',
  'createBiquadFilter',
  'createBufferSource',
  'createExplicitDelay',
  'createExplicitGain',
  'createGain',
  'createStereoPanner',
  'createWaveShaper',
] as const;

const PARAMETER_NAMES = [
  'delayTime',
  'detune',
  'frequency',
  'gain',
  'pan',
  'Q',
];

const EVENT_METHOD_NAMES = [
  'setValueAtTime',
  'linearRampToValueAtTime',
  'exponentialRampToValueAtTime',
  'setTargetAtTime',
] as const;

export type EventMethodName = (typeof EVENT_METHOD_NAMES)[number];
type NodeFactoryName = (typeof NODE_FACTORY_NAMES)[number];

type Method = (...parameters: never[]) => unknown;

/** Makes the method `name` of `target` call `listener` first. */
export function observeCalls<
  Name extends string,
  Target extends Record<Name, Method>,
>(
  target: Target,
  name: Name,
  listener: (...parameters: Parameters<Target[Name]>) => void,
): void {
  const method = target[name].bind(target) as Method;
  Object.assign(target, {
    [name]: (...parameters: Parameters<Target[Name]>) => {
      listener(...parameters);
      return method(...parameters);
    },
  });
}

/** Calls `listener` with each node that `context` creates from now on. */
export function observeNodes(
  context: BaseAudioContext,
  listener: (node: AudioNode, factoryName: NodeFactoryName) => void,
): void {
  for (const name of NODE_FACTORY_NAMES) {
    const createNode = context[name].bind(context);
    Object.assign(context, {
      [name]: (...parameters: [number, number, number]) => {
        const node = createNode(...parameters);
        listener(node, name);
        return node;
      },
    });
  }
}

export function listParameters(node: AudioNode): AudioParam[] {
  return PARAMETER_NAMES.flatMap(name => Reflect.get(node, name) ?? []);
}

/** Calls `listener` with each event that is added to `parameter` from now on. */
export function observeEvents(
  parameter: AudioParam,
  listener: (value: number, timeSeconds: number) => void,
): void {
  for (const name of EVENT_METHOD_NAMES) {
    observeCalls(parameter, name, (...call) => listener(call[0], call[1]));
  }
}
