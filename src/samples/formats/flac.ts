import type { AudioHeader } from './audioHeader';

/** `start` begins at the `fLaC` signature, which the STREAMINFO block always follows. */
export function readFlacHeader(start: DataView): AudioHeader {
  const fields = start.getUint32(18);
  const sampleRate = fields >>> 12;
  const frameCount = (fields & 0xf) * 2 ** 32 + start.getUint32(22);
  return {
    kind: 'compressed',
    formatName: 'FLAC',
    sampleRate,
    channelCount: ((fields >>> 9) & 0x7) + 1,
    // A streamed file has a frame count of 0.
    durationSeconds: frameCount === 0 ? undefined : frameCount / sampleRate,
  };
}
