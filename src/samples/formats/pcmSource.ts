import { type BinaryFile, getBytes } from '../../core/binaryFile';
import { type AudioSource, getFrameCount } from '../audioSource';
import { SampleError } from '../sampleError';
import type { PcmLayout } from './audioHeader';

/** Above any level that a float file really holds, and low enough to square. */
const MAX_FLOAT_SAMPLE = 1e10;

type ChannelDecoder = (
  view: DataView,
  layout: PcmLayout,
  channel: number,
  samples: Float32Array,
) => void;

/** Reads the three most significant bytes, which is all that a float holds. */
const decodeIntegers: ChannelDecoder = (view, layout, channel, samples) => {
  const { bytesPerSample, isLittleEndian } = layout;
  const bytes = getBytes(view);
  const step = isLittleEndian ? -1 : 1;
  // A byte that the sample lacks is read from the high byte and masked away.
  const middleOffset = bytesPerSample > 1 ? step : 0;
  const lowOffset = bytesPerSample > 2 ? 2 * step : 0;
  const mask = -1 << (32 - 8 * Math.min(bytesPerSample, 3));
  const signFlip = layout.sampleType === 'unsigned' ? 1 << 31 : 0;
  const stride = bytesPerSample * layout.channelCount;
  const frameCount = samples.length;
  let high =
    channel * bytesPerSample + (isLittleEndian ? bytesPerSample - 1 : 0);
  for (let frame = 0; frame < frameCount; frame += 1, high += stride) {
    const bits =
      (bytes[high]! << 24) |
      (bytes[high + middleOffset]! << 16) |
      (bytes[high + lowOffset]! << 8);
    samples[frame] = ((bits & mask) ^ signFlip) / 0x80000000;
  }
};

/** NaN and infinite samples become silence. */
const decodeFloats: ChannelDecoder = (view, layout, channel, samples) => {
  const { bytesPerSample, isLittleEndian } = layout;
  const stride = bytesPerSample * layout.channelCount;
  const frameCount = samples.length;
  let offset = channel * bytesPerSample;
  for (let frame = 0; frame < frameCount; frame += 1, offset += stride) {
    const sample =
      bytesPerSample === 4
        ? view.getFloat32(offset, isLittleEndian)
        : view.getFloat64(offset, isLittleEndian);
    if (sample < MAX_FLOAT_SAMPLE && sample > -MAX_FLOAT_SAMPLE) {
      samples[frame] = sample;
    }
  }
};

export function createPcmSource(
  file: BinaryFile,
  layout: PcmLayout,
): AudioSource {
  const { sampleRate, channelCount, frameCount, bytesPerSample } = layout;
  const isFloat = layout.sampleType === 'float';
  if (!(isFloat ? [4, 8] : [1, 2, 3, 4, 8]).includes(bytesPerSample)) {
    const cause = `bytesPerSample is ${bytesPerSample}`;
    throw new SampleError({ kind: 'damaged' }, cause);
  }
  const decodeChannel = isFloat ? decodeFloats : decodeIntegers;
  const bytesPerFrame = bytesPerSample * channelCount;
  return {
    sampleRate,
    channelCount,
    frameCount,
    async readFrames(range) {
      const view = await file.readView(
        layout.dataOffset + range.startFrame * bytesPerFrame,
        getFrameCount(range) * bytesPerFrame,
      );
      return Array.from({ length: channelCount }, (_, channel) => {
        const samples = new Float32Array(getFrameCount(range));
        decodeChannel(view, layout, channel, samples);
        return samples;
      });
    },
  };
}
