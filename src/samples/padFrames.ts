import type { SamplePadSound } from '../core/beat';
import type { Task } from '../core/task';
import {
  type AudioSource,
  type FrameRange,
  getFrameCount,
  listBlocks,
} from './audioSource';
import { fadeIn, fadeOut } from './edgeFades';

/** The fields of a pad's sound that decide which frames it plays. */
export type SampleCut = Pick<
  SamplePadSound,
  'startFrame' | 'endFrame' | 'reversed'
>;

/** The trimmed region. A beat file can name frames that its sample lacks. */
export function getCutRange(cut: SampleCut, frameCount: number): FrameRange {
  const endFrame = Math.min(cut.endFrame ?? frameCount, frameCount);
  return { startFrame: Math.min(cut.startFrame ?? 0, endFrame - 1), endFrame };
}

/**
 * Fills `output`, which has the length of the cut's range, with what the pad
 * plays: trimmed, reversed if asked, and faded so that no edge clicks.
 */
export async function writeCutFrames(
  source: AudioSource,
  cut: SampleCut,
  output: Float32Array,
  task: Task,
): Promise<void> {
  const range = getCutRange(cut, source.frameCount);
  for (const block of listBlocks(range)) {
    const [frames] = await source.readFrames(block);
    const offset = cut.reversed
      ? range.endFrame - block.endFrame
      : block.startFrame - range.startFrame;
    output.set(frames!, offset);
    if (cut.reversed) {
      output.subarray(offset, offset + getFrameCount(block)).reverse();
    }
    await task.advance();
  }
  // An untrimmed start is the sound's own attack.
  if (range.startFrame > 0 || cut.reversed) {
    fadeIn(output);
  }
  fadeOut(output);
}
