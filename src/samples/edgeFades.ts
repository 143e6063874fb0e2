/** 1.5 ms. Imports and chop markers leave this much before an attack, so it stays whole. */
export const FADE_IN_FRAME_COUNT = 64;
/** 5 ms. */
const FADE_OUT_FRAME_COUNT = 220;

function limitFade(frames: Float32Array, fadeFrameCount: number): number {
  return Math.min(fadeFrameCount, Math.floor(frames.length / 4));
}

export function fadeIn(frames: Float32Array): void {
  const frameCount = limitFade(frames, FADE_IN_FRAME_COUNT);
  for (let index = 0; index < frameCount; index += 1) {
    frames[index]! *= index / frameCount;
  }
}

export function fadeOut(frames: Float32Array): void {
  const frameCount = limitFade(frames, FADE_OUT_FRAME_COUNT);
  for (let index = 0; index < frameCount; index += 1) {
    frames[frames.length - 1 - index]! *= index / frameCount;
  }
}
