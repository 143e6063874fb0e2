import decode from '@audio/decode-aac';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import type { DecodedPcm, PcmFormat } from '../../src/core/services/audioCodec';
import { clamp } from '../../src/core/math';

const FULL_SCALE = 32768;
const SAMPLE_RANGE = { min: -FULL_SCALE, max: FULL_SCALE - 1 };

export type AacEncoder = Awaited<ReturnType<typeof createAacEncoder>>;

/** Keeps the compressed file in memory, since finishing it rewrites its header. */
export async function createAacEncoder(
  { sampleRate, channelCount }: PcmFormat,
  bitsPerSecond: number,
) {
  registerAacEncoder();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: bitsPerSecond,
  });
  output.addAudioTrack(source);
  await output.start();
  let frameCount = 0;

  return {
    async append(pcm: Uint8Array) {
      const sample = new AudioSample({
        data: pcm,
        format: 's16',
        numberOfChannels: channelCount,
        sampleRate,
        timestamp: frameCount / sampleRate,
      });
      frameCount += sample.numberOfFrames;
      await source.add(sample).finally(() => sample.close());
    },
    async finish() {
      await output.finalize();
      return new Uint8Array(target.buffer!);
    },
    async cancel() {
      if (output.state === 'started') {
        await output.cancel();
      }
    },
  };
}

export async function decodeAac(
  bytes: Uint8Array,
  maxDurationSeconds: number,
): Promise<DecodedPcm & { pcm: Uint8Array }> {
  const { channelData, sampleRate } = await decode(bytes);
  if (channelData[0] === undefined) {
    throw new Error(`The ${bytes.length} bytes hold no decodable audio`);
  }
  const channelCount = channelData.length;
  const frameCount = Math.min(
    channelData[0].length,
    Math.floor(maxDurationSeconds * sampleRate),
  );
  const samples = new Int16Array(frameCount * channelCount);
  channelData.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < frameCount; frame += 1) {
      samples[frame * channelCount + channelIndex] = clamp(
        Math.round(channel[frame]! * FULL_SCALE),
        SAMPLE_RANGE,
      );
    }
  });
  const pcm = new Uint8Array(samples.buffer);
  return { sampleRate, channelCount, frameCount, pcm };
}
