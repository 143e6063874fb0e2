export const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT = 1;

export interface WavDimensions {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
}

/** The header of a 16-bit PCM WAV file. */
export function encodeWavHeader({
  sampleRate,
  channelCount,
  frameCount,
}: WavDimensions): Uint8Array {
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE;
  const dataByteCount = frameCount * bytesPerFrame;
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  const setText = (offset: number, text: string) =>
    bytes.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );
  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, channelCount, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerFrame, true);
  view.setUint16(32, bytesPerFrame, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return bytes;
}
