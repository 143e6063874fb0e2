import { SAMPLE_RATE } from '../../audio/webAudio';
import type { PcmFormat } from '../../core/services/audioCodec';
import { BLOCKS_PER_CHUNK, type Chunk, getBlockStart } from './chunks';

export const PCM_FORMAT: PcmFormat = {
  sampleRate: SAMPLE_RATE,
  channelCount: 2,
};
export const PCM_BYTES_PER_FRAME = 4;
const FULL_SCALE = 32768;

/**
 * An Int16Array truncates and wraps modulo 65,536, so adding this rounds to the
 * nearest integer without `Math.round`, which is slow on Hermes.
 */
const ROUNDING_OFFSET = 65536.5;

/**
 * Interleaved 16-bit samples in the processor's byte order, little-endian on
 * every phone. `gains` come from the limiter, and keep `chunk` below full scale.
 */
export function encodePcm(chunk: Chunk, gains: Float32Array): Uint8Array {
  const [left, right] = chunk.channels;
  const samples = new Int16Array(2 * chunk.frameCount);
  const offset = ROUNDING_OFFSET;
  let frame = 0;
  let index = 0;
  for (let block = 0; block < BLOCKS_PER_CHUNK; block += 1) {
    const endFrame = getBlockStart(chunk, block + 1);
    let scale = gains[block]! * FULL_SCALE;
    const scaleStep =
      (gains[block + 1]! * FULL_SCALE - scale) / (endFrame - frame);
    for (; frame < endFrame; frame += 1) {
      samples[index] = left[frame]! * scale + offset;
      samples[index + 1] = right[frame]! * scale + offset;
      index += 2;
      scale += scaleStep;
    }
  }
  return new Uint8Array(samples.buffer);
}
