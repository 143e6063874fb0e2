export const M4A_BITS_PER_SECOND = 256000;

export interface PcmFormat {
  sampleRate: number;
  channelCount: number;
}

/** Await each call before the next one. */
export interface M4aEncoder {
  /** `pcm` holds whole frames of interleaved little-endian 16-bit samples. */
  append(pcm: Uint8Array): Promise<void>;
  /** The file is playable once this resolves. */
  finish(): Promise<void>;
  /** Frees the encoder and removes an unfinished file. Allowed after any other call. */
  cancel(): Promise<void>;
}

export interface DecodeRequest {
  sourcePath: string;
  /** Receives interleaved little-endian 16-bit samples, without a header. */
  destinationPath: string;
  /** The rest of a longer file is not decoded. */
  maxDurationSeconds: number;
}

export interface DecodedPcm extends PcmFormat {
  frameCount: number;
}

/** The system's AAC codec. */
export interface AudioCodec {
  /** `path` must end in `.m4a`: iOS chooses the container by the extension. */
  createM4aEncoder(path: string, format: PcmFormat): Promise<M4aEncoder>;
  /** Keeps the file's rate and channels. A rejection leaves no destination file. */
  decodeM4a(request: DecodeRequest): Promise<DecodedPcm>;
}
