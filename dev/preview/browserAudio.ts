import type { AudioBackend } from '../../src/audio/audioPlatform';
import {
  addExplicitNodeFactories,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';
import { truncateStartTimes } from '../audio/frameAlignment';

/** 743 ms at 44,100 Hz, the longest window that an analyser keeps. */
const PEAK_WINDOW_FRAME_COUNT = 32768;

/** A sample started on the live context. Times are on the audio clock. */
export interface StartedVoice {
  /** Relative to assets/sounds/. Absent for a generated buffer. */
  sampleFile?: string;
  detuneCents: number;
  /** When `start` was called. */
  requestTimeSeconds: number;
  startTimeSeconds: number;
  /** At or before `startTimeSeconds` if the voice was cancelled. */
  stopTimeSeconds?: number;
}

export interface AudioMonitor {
  voices: StartedVoice[];
  getCurrentTimeSeconds(): number;
  /** The largest absolute output sample of the last 743 ms. */
  getOutputPeak(): number;
}

class LiveAudioContext extends AudioContext {
  waitUntilTime(timeSeconds: number): Promise<void> {
    return new Promise(resolve => {
      const source = new ConstantSourceNode(this, { offset: 0 });
      source.onended = () => resolve();
      source.connect(this.destination);
      source.start();
      source.stop(timeSeconds);
    });
  }
}

export function decodeBytes(
  bytes: Uint8Array,
  sampleRate: number,
): Promise<AudioBuffer> {
  return new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(
    bytes.slice().buffer,
  );
}

export function createBrowserAudio(): {
  backend: AudioBackend;
  monitor: AudioMonitor;
} {
  const decodingContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const sampleFiles = new WeakMap<AudioBuffer, string>();
  const voices: StartedVoice[] = [];
  let outputAnalyser: AnalyserNode | undefined;

  function createLoggedSource(context: AudioContext): AudioBufferSourceNode {
    const source = new AudioBufferSourceNode(context);
    const { start, stop } = AudioBufferSourceNode.prototype;
    source.start = (startTime, offsetSeconds) => {
      start.call(source, startTime, offsetSeconds);
      // A source without a start time keeps a node running, and is not a voice.
      if (startTime === undefined) {
        return;
      }
      const voice: StartedVoice = {
        sampleFile: source.buffer ? sampleFiles.get(source.buffer) : undefined,
        detuneCents: source.detune.value,
        requestTimeSeconds: context.currentTime,
        startTimeSeconds: startTime || context.currentTime,
      };
      voices.push(voice);
      source.stop = (stopTime = 0) => {
        stop.call(source, stopTime);
        voice.stopTimeSeconds = stopTime || context.currentTime;
      };
    };
    return source;
  }

  const backend: AudioBackend = {
    createContext() {
      const context = new LiveAudioContext({ sampleRate: SAMPLE_RATE });
      outputAnalyser = new AnalyserNode(context, {
        fftSize: PEAK_WINDOW_FRAME_COUNT,
      });
      outputAnalyser.connect(context.destination);
      Object.defineProperty(context, 'destination', { value: outputAnalyser });
      context.createBufferSource = () => createLoggedSource(context);
      return truncateStartTimes(
        addExplicitNodeFactories(context, { DelayNode, GainNode }),
      );
    },
    createOfflineContext: frameCount =>
      truncateStartTimes(
        addExplicitNodeFactories(
          new OfflineAudioContext(2, frameCount, SAMPLE_RATE),
          { DelayNode, GainNode },
        ),
      ),
    createBuffer: length =>
      decodingContext.createBuffer(1, length, SAMPLE_RATE),
    async decodeSample(sampleFile) {
      const response = await fetch(`/sounds/${sampleFile}`);
      if (!response.ok) {
        throw new Error(`Sample ${sampleFile}: HTTP ${response.status}.`);
      }
      const buffer = await decodingContext.decodeAudioData(
        await response.arrayBuffer(),
      );
      sampleFiles.set(buffer, sampleFile);
      return buffer;
    },
  };

  const monitor: AudioMonitor = {
    voices,
    getCurrentTimeSeconds: () => outputAnalyser?.context.currentTime ?? 0,
    getOutputPeak() {
      // The analyser of a suspended context keeps its last samples.
      if (outputAnalyser?.context.state !== 'running') {
        return 0;
      }
      const samples = new Float32Array(PEAK_WINDOW_FRAME_COUNT);
      outputAnalyser.getFloatTimeDomainData(samples);
      return samples.reduce(
        (peak, value) => Math.max(peak, Math.abs(value)),
        0,
      );
    },
  };

  return { backend, monitor };
}
