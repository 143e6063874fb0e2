import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioParam,
  type BaseAudioContext,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';
import {
  listParameters,
  observeCalls,
  observeEvents,
  observeNodes,
} from './observeCalls';

/** A source that sounded on a live context. Times are on the audio clock. */
export interface LoggedVoice {
  buffer: AudioBuffer;
  timeSeconds: number;
  /** Infinity when the sample rang out. */
  stopTimeSeconds: number;
  /** The highest value written to the gain that the source feeds. */
  gain: number;
  /** The first value written to the source's `detune`. */
  detuneCents: number;
}

interface SourceRecord {
  source: AudioBufferSourceNode;
  timeSeconds: number;
  stopTimeSeconds: number;
  gain?: AudioParam;
}

/** Returns a function that lists the voices that have sounded on `context`, in time order. */
export function logVoices(context: BaseAudioContext): () => LoggedVoice[] {
  const records: SourceRecord[] = [];
  const mixerNodes = new WeakSet<object>();
  const writtenValues = new WeakMap<AudioParam, number[]>();

  function logParameter(parameter: AudioParam): void {
    const values: number[] = [];
    writtenValues.set(parameter, values);
    observeEvents(parameter, value => values.push(value));
  }

  function logSource(source: AudioBufferSourceNode): void {
    const record: SourceRecord = {
      source,
      timeSeconds: Infinity,
      stopTimeSeconds: Infinity,
    };
    observeCalls(source, 'connect', destination => {
      record.gain = Reflect.get(destination, 'gain');
      // The mixer's own sources, such as silence and vinyl, are not voices.
      if (!mixerNodes.has(destination)) {
        records.push(record);
      }
    });
    observeCalls(source, 'start', (time = 0) => {
      const frameTime = Math.floor(time * SAMPLE_RATE) / SAMPLE_RATE;
      record.timeSeconds = Math.max(frameTime, context.currentTime);
    });
    observeCalls(source, 'stop', (time = 0) => {
      if (record.stopTimeSeconds > context.currentTime) {
        record.stopTimeSeconds = Math.max(time, context.currentTime);
      }
    });
  }

  function toVoice({ source, gain, ...times }: SourceRecord): LoggedVoice {
    const gains = (gain && writtenValues.get(gain)) ?? [];
    return {
      ...times,
      buffer: source.buffer!,
      gain: gains.length > 0 ? Math.max(...gains) : 1,
      detuneCents: writtenValues.get(source.detune)![0] ?? 0,
    };
  }

  observeNodes(context, (node, factoryName) => {
    listParameters(node).forEach(logParameter);
    if (factoryName === 'createBufferSource') {
      logSource(node as AudioBufferSourceNode);
    } else if (factoryName === 'createExplicitGain') {
      mixerNodes.add(node);
    }
  });

  return () =>
    records
      .filter(
        ({ timeSeconds, stopTimeSeconds }) =>
          timeSeconds <= context.currentTime && timeSeconds < stopTimeSeconds,
      )
      .map(toVoice)
      .sort((a, b) => a.timeSeconds - b.timeSeconds);
}
