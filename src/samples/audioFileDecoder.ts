/** The audio engine's decoder, for MP3, FLAC and compressed WAV. Both calls reject a bad file. */
export interface AudioFileDecoder {
  /** Counts the frames of an MP3 without decoding them. */
  getDurationSeconds(path: string): Promise<number>;
  /**
   * Decodes every channel into memory at `sampleRate`. The phone interpolates
   * poorly, so for playback that must be the file's rate or divide it.
   */
  decodeFile(path: string, sampleRate: number): Promise<Float32Array[]>;
}

/** Views the channels of a Web Audio buffer without copying them. */
export function listChannels(buffer: {
  numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
}): Float32Array[] {
  return Array.from({ length: buffer.numberOfChannels }, (_, channel) =>
    buffer.getChannelData(channel),
  );
}
