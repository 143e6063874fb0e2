export interface AudioDimensions {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
}

/** From `startFrame` up to, but excluding, `endFrame`. */
export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

/** Audio that is read in ranges, so that a long file need not be in memory. */
export interface AudioSource extends AudioDimensions {
  /** One array for each channel. The caller must not change them. */
  readFrames(range: FrameRange): Promise<Float32Array[]>;
}

/** Hermes processes this many samples, of all channels together, in a few milliseconds. */
const SAMPLES_PER_BLOCK = 16384;

export function getFrameCount({ startFrame, endFrame }: FrameRange): number {
  return endFrame - startFrame;
}

export function getFullRange(frameCount: number): FrameRange {
  return { startFrame: 0, endFrame: frameCount };
}

/** Splits `range` into units of work. `samplesPerFrame` is the cost of one frame. */
export function listBlocks(
  { startFrame, endFrame }: FrameRange,
  samplesPerFrame = 1,
): FrameRange[] {
  const blockFrameCount = Math.ceil(SAMPLES_PER_BLOCK / samplesPerFrame);
  const blocks: FrameRange[] = [];
  for (let frame = startFrame; frame < endFrame; frame += blockFrameCount) {
    blocks.push({
      startFrame: frame,
      endFrame: Math.min(frame + blockFrameCount, endFrame),
    });
  }
  return blocks;
}

export function createMemorySource(
  channels: readonly Float32Array[],
  sampleRate: number,
): AudioSource {
  return {
    sampleRate,
    channelCount: channels.length,
    frameCount: channels[0]?.length ?? 0,
    readFrames: async ({ startFrame, endFrame }) =>
      channels.map(channel => channel.subarray(startFrame, endFrame)),
  };
}
