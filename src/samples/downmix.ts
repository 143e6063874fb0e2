import type { Task } from '../core/task';
import {
  type AudioSource,
  type FrameRange,
  getFrameCount,
  listBlocks,
} from './audioSource';

/** Channels cancel when their sum has less than this share of the loudest one's energy. */
const MIN_ENERGY_RATIO = 0.5;

function measureEnergy(samples: Float32Array): number {
  const frameCount = samples.length;
  let energy = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const sample = samples[frame]!;
    energy += sample * sample;
  }
  return energy;
}

/** Adds `samples` to `sum`, and returns their energy. */
function addChannel(sum: Float32Array, samples: Float32Array): number {
  const frameCount = samples.length;
  let energy = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const sample = samples[frame]!;
    sum[frame]! += sample;
    energy += sample * sample;
  }
  return energy;
}

/**
 * The sum of the channels in `range`, or the loudest one alone when they
 * cancel. Reports one unit of work for each frame.
 */
export async function downmix(
  source: AudioSource,
  range: FrameRange,
  task: Task,
): Promise<Float32Array> {
  const { channelCount } = source;
  const mono = new Float32Array(getFrameCount(range));
  const blocks = listBlocks(range, channelCount);
  const energies = new Array<number>(channelCount).fill(0);
  let sumEnergy = 0;
  for (const block of blocks) {
    const sum = mono.subarray(
      block.startFrame - range.startFrame,
      block.endFrame - range.startFrame,
    );
    const channels = await source.readFrames(block);
    if (channelCount === 1) {
      sum.set(channels[0]!);
    } else {
      channels.forEach((samples, channel) => {
        energies[channel]! += addChannel(sum, samples);
      });
      sumEnergy += measureEnergy(sum);
    }
    await task.advance(sum.length);
  }

  const highestEnergy = Math.max(...energies);
  if (sumEnergy < highestEnergy * MIN_ENERGY_RATIO) {
    const loudestChannel = energies.indexOf(highestEnergy);
    for (const block of blocks) {
      const channels = await source.readFrames(block);
      mono.set(channels[loudestChannel]!, block.startFrame - range.startFrame);
      await task.advance();
    }
  }
  return mono;
}

/** `source` in mono, mixed block by block as it is read. For listening, at about one channel's level. */
export function createMonoSource(source: AudioSource, task: Task): AudioSource {
  if (source.channelCount === 1) {
    return source;
  }
  return {
    ...source,
    channelCount: 1,
    async readFrames(range) {
      const sum = await downmix(source, range, task);
      const frameCount = sum.length;
      for (let frame = 0; frame < frameCount; frame += 1) {
        sum[frame]! /= source.channelCount;
      }
      return [sum];
    },
  };
}
