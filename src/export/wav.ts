import { SAMPLE_RATE } from '../audio/webAudio';
import type { AppendBytes } from './exportEnvironment';
import type { Task } from '../core/task';
import type { GainCurve } from './limiter';
import { BLOCKS_PER_CHUNK, getBlockStart, type Signal } from './signal';

export const BITS_PER_SAMPLE = 16;
const CHANNEL_COUNT = 2;
const BYTES_PER_FRAME = (CHANNEL_COUNT * BITS_PER_SAMPLE) / 8;
const HEADER_BYTE_COUNT = 44;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT = 1;
const FULL_SCALE = 32768;

/**
 * An Int16Array truncates and wraps modulo 65,536, so adding this rounds to the
 * nearest integer without `Math.round`, which is slow on Hermes.
 */
const ROUNDING_OFFSET = 65536.5;

interface WavContent {
  signal: Signal;
  /** Must keep `signal` below full scale. */
  gains: GainCurve;
  repeatCount: number;
}

export function getWavByteCount(frameCount: number): number {
  return HEADER_BYTE_COUNT + frameCount * BYTES_PER_FRAME;
}

function encodeHeader(frameCount: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const setText = (offset: number, text: string) =>
    bytes.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );
  setText(0, 'RIFF');
  view.setUint32(4, getWavByteCount(frameCount) - 8, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BITS_PER_SAMPLE, true);
  setText(36, 'data');
  view.setUint32(40, frameCount * BYTES_PER_FRAME, true);
  return bytes;
}

/** Interleaved samples in the processor's byte order, little-endian on every phone. */
function encodeChunk(
  { signal, gains }: WavContent,
  firstBlock: number,
): Uint8Array {
  const { channels, frameCount } = signal;
  const left = channels[0]!;
  const right = channels[1] ?? left;
  const endBlock = Math.min(firstBlock + BLOCKS_PER_CHUNK, gains.length);
  let frame = getBlockStart(frameCount, firstBlock);
  const samples = new Int16Array(
    (getBlockStart(frameCount, endBlock) - frame) * CHANNEL_COUNT,
  );
  let index = 0;
  for (let block = firstBlock; block < endBlock; block += 1) {
    const endFrame = getBlockStart(frameCount, block + 1);
    const endScale = gains[(block + 1) % gains.length]! * FULL_SCALE;
    let scale = gains[block]! * FULL_SCALE;
    const scaleStep = (endScale - scale) / (endFrame - frame);
    for (; frame < endFrame; frame += 1) {
      samples[index] = left[frame]! * scale + ROUNDING_OFFSET;
      samples[index + 1] = right[frame]! * scale + ROUNDING_OFFSET;
      index += CHANNEL_COUNT;
      scale += scaleStep;
    }
  }
  return new Uint8Array(samples.buffer);
}

/** Writes a 16-bit stereo file in chunks. Reports one unit of work a frame written. */
export async function writeWav(
  content: WavContent,
  appendBytes: AppendBytes,
  task: Task,
): Promise<void> {
  const { signal, gains, repeatCount } = content;
  async function appendChunk(chunk: Uint8Array): Promise<void> {
    await appendBytes(chunk);
    await task.advance(chunk.length / BYTES_PER_FRAME);
  }

  await appendBytes(encodeHeader(signal.frameCount * repeatCount));
  const repeatedChunks: Uint8Array[] = [];
  for (let block = 0; block < gains.length; block += BLOCKS_PER_CHUNK) {
    const chunk = encodeChunk(content, block);
    await appendChunk(chunk);
    if (repeatCount > 1) {
      repeatedChunks.push(chunk);
    }
  }
  for (let repeat = 1; repeat < repeatCount; repeat += 1) {
    for (const chunk of repeatedChunks) {
      await appendChunk(chunk);
    }
  }
}
