import type { AudioDimensions } from '../audioSource';

/** Interleaved, uncompressed samples inside a file. */
export interface PcmLayout extends AudioDimensions {
  dataOffset: number;
  bytesPerSample: number;
  sampleType: 'signed' | 'unsigned' | 'float';
  isLittleEndian: boolean;
}

/** What remains of an MP3 without the frames that its encoder added. */
export interface GaplessInfo {
  /** The length of the first packet, which holds a tag instead of audio. */
  tagFrameCount: number;
  delayFrameCount: number;
  frameCount: number;
}

/** A file for the engine's decoder. */
export interface CompressedHeader {
  formatName: string;
  sampleRate: number;
  channelCount: number;
  /** Undefined when the header has no length, or one that cannot be trusted. */
  durationSeconds?: number;
  gapless?: GaplessInfo;
}

export type AudioHeader =
  | ({ kind: 'pcm' } & PcmLayout)
  | ({ kind: 'compressed' } & CompressedHeader)
  | { kind: 'mp4'; durationSeconds: number };
