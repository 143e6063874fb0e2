import { CUT_SECONDS, type VoiceSpec } from './voice';
import {
  type AudioBuffer,
  type BaseAudioContext,
  SAMPLE_RATE,
} from './webAudio';

const CLICK_SECONDS = 0.05;
const CLICK_DECAY_SECONDS = 0.007;
const ACCENT_CLICK = { frequencyHz: 1760, amplitude: 0.7 };
const PLAIN_CLICK = { frequencyHz: 1175, amplitude: 0.5 };

export interface Metronome {
  createClickSpec(timeSeconds: number, isAccented: boolean): VoiceSpec;
}

function createClickBuffer(
  context: BaseAudioContext,
  { frequencyHz, amplitude }: typeof PLAIN_CLICK,
): AudioBuffer {
  const frameCount = Math.round(CLICK_SECONDS * SAMPLE_RATE);
  const buffer = context.createBuffer(1, frameCount, SAMPLE_RATE);
  const samples = buffer.getChannelData(0);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const seconds = frame / SAMPLE_RATE;
    samples[frame] =
      amplitude *
      Math.sin(2 * Math.PI * frequencyHz * seconds) *
      Math.exp(-seconds / CLICK_DECAY_SECONDS);
  }
  return buffer;
}

export function createMetronome(context: BaseAudioContext): Metronome {
  const accentBuffer = createClickBuffer(context, ACCENT_CLICK);
  const plainBuffer = createClickBuffer(context, PLAIN_CLICK);
  return {
    createClickSpec: (timeSeconds, isAccented) => ({
      buffer: isAccented ? accentBuffer : plainBuffer,
      gain: 1,
      detuneCents: 0,
      timeSeconds,
      endTimeSeconds: Infinity,
      releaseSeconds: CUT_SECONDS,
    }),
  };
}
