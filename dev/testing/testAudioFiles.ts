import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeCodec } from '../codec/codec.fake';
import { createFakeFileSystem } from '../fileSystem.fake';

type Channels = readonly ArrayLike<number>[];

export interface PcmOptions {
  sampleRate?: number;
  bitsPerSample?: 8 | 16 | 24 | 32 | 64;
  isFloat?: boolean;
}

/**
 * Half a second of 1 kHz, from `ffmpeg -f lavfi -i 'aevalsrc=0.5*sin(2*PI*1000*t):s=RATE:d=0.5'`:
 * the MP3 at 44.1 kHz with `-ac 2 -b:a 128k -reservoir 0`, the FLAC at 48 kHz,
 * and the WAV at 22.05 kHz with `-c:a adpcm_ima_wav`.
 */
export function readEncodedSine(
  name: 'sine.mp3' | 'sine.flac' | 'sine-adpcm.wav',
): Buffer {
  return readFileSync(path.join(__dirname, 'audioFiles', name));
}

/** An untagged MP3 of about `durationSeconds`, made by repeating the packets of sine.mp3. */
export function createLongMp3(durationSeconds: number): Buffer {
  const bytes = readEncodedSine('sine.mp3');
  const syncWord = Buffer.of(0xff, 0xfb);
  const packets = bytes.subarray(
    bytes.indexOf(syncWord, bytes.indexOf('Info')),
  );
  const byteCount = (durationSeconds * 128000) / 8;
  return Buffer.alloc(Math.round(byteCount), packets);
}

export function createSine(
  frequency: number,
  frameCount: number,
  sampleRate = 44100,
): Float32Array {
  return Float32Array.from(
    { length: frameCount },
    (_, frame) =>
      0.5 * Math.sin((2 * Math.PI * frequency * frame) / sampleRate),
  );
}

export function concatFrames(...parts: Float32Array[]): Float32Array {
  return Float32Array.from(parts.flatMap(part => [...part]));
}

/** Interleaved little-endian samples. Those of 8 bits are signed. */
function encodeSamples(
  channels: Channels,
  { bitsPerSample = 16, isFloat }: PcmOptions,
): Buffer {
  const byteCount = bitsPerSample / 8;
  const frameCount = channels[0]!.length;
  const bytes = Buffer.alloc(frameCount * channels.length * byteCount);
  let offset = 0;
  for (let frame = 0; frame < frameCount; frame += 1) {
    for (const channel of channels) {
      const sample = channel[frame]!;
      if (isFloat) {
        bytes[byteCount === 4 ? 'writeFloatLE' : 'writeDoubleLE'](
          sample,
          offset,
        );
      } else {
        bytes.writeIntLE(
          Math.round(sample * 2 ** (bitsPerSample - 1)),
          offset,
          byteCount,
        );
      }
      offset += byteCount;
    }
  }
  return bytes;
}

function encodeChunk(
  id: string,
  content: Buffer,
  isLittleEndian: boolean,
): Buffer {
  const header = Buffer.from(`${id}\0\0\0\0`);
  header[isLittleEndian ? 'writeUInt32LE' : 'writeUInt32BE'](content.length, 4);
  return Buffer.concat([header, content, Buffer.alloc(content.length % 2)]);
}

export function encodeWav(
  channels: Channels,
  options: PcmOptions & {
    isExtensible?: boolean;
    hasExtraChunks?: boolean;
  } = {},
): Buffer {
  const { sampleRate = 44100, bitsPerSample = 16, isExtensible } = options;
  const formatTag = options.isFloat ? 3 : 1;
  const bytesPerFrame = (channels.length * bitsPerSample) / 8;
  const format = Buffer.alloc(40);
  format.writeUInt16LE(isExtensible ? 0xfffe : formatTag, 0);
  format.writeUInt16LE(channels.length, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * bytesPerFrame, 8);
  format.writeUInt16LE(bytesPerFrame, 12);
  format.writeUInt16LE(bitsPerSample, 14);
  format.writeUInt16LE(22, 16);
  format.writeUInt16LE(bitsPerSample, 18);
  format.writeUInt16LE(formatTag, 24);
  format.write('000000001000800000aa00389b71', 26, 'hex');
  const samples = encodeSamples(channels, options);
  const data =
    bitsPerSample === 8
      ? Buffer.from(samples.map(byte => byte ^ 0x80))
      : samples;
  const extra = options.hasExtraChunks
    ? [encodeChunk('JUNK', Buffer.alloc(27, 0x7f), true)]
    : [];
  const content = Buffer.concat([
    Buffer.from('WAVE'),
    ...extra,
    encodeChunk('fmt ', format.subarray(0, isExtensible ? 40 : 16), true),
    encodeChunk('data', data, true),
    ...extra,
  ]);
  return encodeChunk('RIFF', content, true);
}

/** With `compressionType`, an AIFF-C file. */
export function encodeAiff(
  channels: Channels,
  options: PcmOptions & { compressionType?: string } = {},
): Buffer {
  const { sampleRate = 44100, bitsPerSample = 16, compressionType } = options;
  const exponent = Math.floor(Math.log2(sampleRate));
  const common = Buffer.alloc(compressionType ? 24 : 18);
  common.writeUInt16BE(channels.length, 0);
  common.writeUInt32BE(channels[0]!.length, 2);
  common.writeUInt16BE(bitsPerSample, 6);
  common.writeUInt16BE(16383 + exponent, 8);
  common.writeUInt32BE(sampleRate * 2 ** (31 - exponent), 10);
  common.write(compressionType ?? '', 18);
  const samples = encodeSamples(channels, options);
  if (compressionType !== 'sowt') {
    for (let offset = 0; offset < samples.length; offset += bitsPerSample / 8) {
      samples.subarray(offset, offset + bitsPerSample / 8).reverse();
    }
  }
  const content = Buffer.concat([
    Buffer.from(compressionType ? 'AIFC' : 'AIFF'),
    encodeChunk('COMM', common, false),
    encodeChunk('SSND', Buffer.concat([Buffer.alloc(8), samples]), false),
  ]);
  return encodeChunk('FORM', content, false);
}

/** Mono AAC at 44.1 kHz. */
export async function encodeM4a(frames: Float32Array): Promise<Uint8Array> {
  const fileSystem = createFakeFileSystem();
  const format = { sampleRate: 44100, channelCount: 1 };
  const encoder = await createFakeCodec(fileSystem).createM4aEncoder(
    '/cache/a.m4a',
    format,
  );
  await encoder.append(encodeSamples([frames], {}));
  await encoder.finish();
  return fileSystem.readFile('/cache/a.m4a');
}
