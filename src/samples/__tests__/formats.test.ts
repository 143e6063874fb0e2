import { WaveFile } from 'wavefile';

import { measureFrequency } from '../../../dev/testing/signal';
import {
  createLongMp3,
  createSine,
  encodeAiff,
  encodeM4a,
  encodeWav,
  readEncodedSine,
} from '../../../dev/testing/testAudioFiles';
import { importBytes, openBytes } from './testImport';

const SINE = createSine(1000, 22050);
const STEREO = [SINE, SINE];
const createSineAt = (sampleRate: number) =>
  encodeWav([createSine(1000, sampleRate / 2, sampleRate)], { sampleRate });

function setUint32(bytes: Buffer, values: Record<number, number>): Buffer {
  Object.entries(values).forEach(([offset, value]) =>
    bytes.writeUInt32LE(value, Number(offset)),
  );
  return bytes;
}

function createRf64(): Buffer {
  const wav = setUint32(encodeWav(STEREO), { 40: 0xffffffff });
  const sizes = setUint32(Buffer.from('ds64'.padEnd(36, '\0')), {
    4: 28,
    16: 88200,
  });
  const start = Buffer.from('RF64\xff\xff\xff\xffWAVE', 'latin1');
  return Buffer.concat([
    start,
    sizes,
    wav.subarray(12),
    Buffer.alloc(400, 0x7f),
  ]);
}

function createRifx(): Buffer {
  const file = new WaveFile(encodeWav(STEREO));
  file.toRIFX();
  return Buffer.from(file.toBuffer());
}

/** An ID3v2 tag of 131,072 bytes that look like MP3 headers, as cover art can. */
const COVER_ART = Buffer.concat([
  Buffer.from('ID3\x03\0\0\0\x08\0\0'),
  Buffer.alloc(131072, Buffer.of(0xff, 0xfb, 0x90, 0)),
]);

it.each([
  ['8-bit WAV', encodeWav(STEREO, { bitsPerSample: 8 })],
  ['16-bit WAV', encodeWav(STEREO)],
  ['24-bit WAV', encodeWav(STEREO, { bitsPerSample: 24 })],
  ['32-bit WAV', encodeWav(STEREO, { bitsPerSample: 32 })],
  ['float WAV', encodeWav(STEREO, { bitsPerSample: 32, isFloat: true })],
  [
    'double WAV',
    encodeWav(STEREO, { bitsPerSample: 64, isFloat: true, isExtensible: true }),
  ],
  ['8-channel WAV', encodeWav(Array(8).fill(SINE), { isExtensible: true })],
  [
    'WAV with odd-sized chunks around its data',
    encodeWav(STEREO, { hasExtraChunks: true }),
  ],
  [
    'streamed WAV',
    setUint32(encodeWav(STEREO), { 4: 0xffffffff, 40: 0xffffffff }),
  ],
  [
    'WAV whose recorder was cut off',
    setUint32(encodeWav(STEREO), { 4: 36, 40: 0 }),
  ],
  ['RF64', createRf64()],
  ['8 kHz WAV', createSineAt(8000)],
  ['22,254 Hz WAV', createSineAt(22254)],
  ['192 kHz WAV', createSineAt(192000)],
  ['8-bit AIFF', encodeAiff(STEREO, { bitsPerSample: 8 })],
  ['24-bit AIFF', encodeAiff(STEREO, { bitsPerSample: 24 })],
  ['little-endian AIFF-C', encodeAiff(STEREO, { compressionType: 'sowt' })],
  [
    'float AIFF-C',
    encodeAiff(STEREO, {
      compressionType: 'fl32',
      bitsPerSample: 32,
      isFloat: true,
    }),
  ],
  ['big-endian WAV', createRifx()],
  [
    'MP3 with an ID3v1 tag',
    Buffer.concat([
      readEncodedSine('sine.mp3'),
      Buffer.from('TAG'.padEnd(128)),
    ]),
  ],
  ['FLAC', readEncodedSine('sine.flac')],
  ['MP3, without its delay and padding', readEncodedSine('sine.mp3')],
  [
    'MP3 with cover art',
    Buffer.concat([COVER_ART, readEncodedSine('sine.mp3').subarray(45)]),
  ],
])('imports half a second of 1 kHz from %s', async (_, bytes) => {
  const frames = await importBytes(bytes);

  expect(frames).toHaveLength(22050);
  expect(measureFrequency(frames, 0.1, 0.4)).toBeCloseTo(1000, -0.5);
});

it.each([
  ['ADPCM WAV', readEncodedSine('sine-adpcm.wav')],
  ['an MP3 that starts inside a packet', createLongMp3(1).subarray(100)],
])('imports 1 kHz from %s', async (_, bytes) => {
  expect(measureFrequency(await importBytes(bytes), 0.1, 0.3)).toBeCloseTo(
    1000,
    -1,
  );
});

it('imports M4A through the codec', async () => {
  const frames = await importBytes(await encodeM4a(SINE));

  expect(measureFrequency(frames, 0.1, 0.4)).toBeCloseTo(1000, -0.5);
});

it('reads identical samples under format tags 1 and 0xFFFE', async () => {
  expect(
    await importBytes(
      encodeWav(STEREO, { bitsPerSample: 24, isExtensible: true }),
    ),
  ).toEqual(await importBytes(encodeWav(STEREO, { bitsPerSample: 24 })));
});

it('imports what remains of a truncated WAV', async () => {
  expect(await importBytes(encodeWav(STEREO).subarray(0, 4046))).toHaveLength(
    1000,
  );
});

it('reads NaN and infinite samples as silence', async () => {
  const bytes = encodeWav([[0.5, NaN, Infinity, -0.5]], {
    bitsPerSample: 32,
    isFloat: true,
  });
  const source = await openBytes(bytes);

  expect(await source.readFrames({ startFrame: 0, endFrame: 4 })).toEqual([
    Float32Array.of(0.5, 0, 0, -0.5),
  ]);
});
