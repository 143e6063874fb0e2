import {
  createSine,
  encodeAiff,
  encodeWav,
  readEncodedSine,
} from '../../../dev/testing/testAudioFiles';
import { importBytes, openBytes } from './testImport';

const SINE = createSine(1000, 4410);

/** sine.flac, with a STREAMINFO block that declares other dimensions. */
function declareFlac(
  sampleRate: number,
  channelCount: number,
  durationSeconds: number,
) {
  const bytes = readEncodedSine('sine.flac');
  bytes.writeUInt32BE(
    sampleRate * 4096 + (channelCount - 1) * 512 + 15 * 16,
    18,
  );
  bytes.writeUInt32BE(sampleRate * durationSeconds, 22);
  return bytes;
}

function createDecoderSpy(durationSeconds = 1) {
  return {
    getDurationSeconds: async () => durationSeconds,
    decodeFile: jest.fn(async () => [SINE]),
  };
}

it.each([
  ['an empty file', Buffer.of(), { kind: 'empty' }],
  ['a WAV without frames', encodeWav([[]]), { kind: 'empty' }],
  ['text', Buffer.from('<html>Not found</html>'), { kind: 'notAudio' }],
  [
    'Ogg',
    Buffer.from('OggS\0\x02'),
    { kind: 'unsupportedFormat', formatName: 'Ogg or Opus' },
  ],
  [
    'CAF',
    Buffer.from('caff\0\x01'),
    { kind: 'unsupportedFormat', formatName: 'CAF' },
  ],
  [
    'an unknown AIFF codec',
    encodeAiff([SINE], { compressionType: 'QDM2' }),
    { kind: 'unsupportedFormat', formatName: 'compressed AIFF' },
  ],
  [
    'a WAV cut inside its header',
    encodeWav([SINE]).subarray(0, 30),
    { kind: 'damaged' },
  ],
  [
    'a FLAC without audio',
    readEncodedSine('sine.flac').subarray(0, 42),
    { kind: 'damaged' },
  ],
  [
    'an M4A without its index',
    Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0'),
    { kind: 'damaged' },
  ],
  [
    '9 channels',
    encodeWav(Array(9).fill(SINE)),
    { kind: 'tooManyChannels', channelCount: 9 },
  ],
  [
    '1 Hz',
    encodeWav([[0.5]], { sampleRate: 1 }),
    { kind: 'unsupportedRate', sampleRate: 1 },
  ],
  [
    '384 kHz',
    encodeWav([SINE], { sampleRate: 384000 }),
    { kind: 'unsupportedRate', sampleRate: 384000 },
  ],
  [
    '6:01 of WAV',
    encodeWav([new Int8Array(361 * 8000)], {
      sampleRate: 8000,
      bitsPerSample: 8,
    }),
    { kind: 'tooLong', durationSeconds: 361, limitSeconds: 360 },
  ],
  ['silence', encodeWav([new Float32Array(4410)]), { kind: 'silent' }],
  [
    'a level of −66 dBFS',
    encodeWav([SINE.map(sample => sample / 1000)]),
    { kind: 'silent' },
  ],
])('refuses %s and names the cause', async (_, bytes, failure) => {
  await expect(importBytes(bytes)).rejects.toMatchObject({ failure });
});

it.each([
  ['an hour of FLAC', declareFlac(44100, 2, 3600), 360],
  ['an hour of MP3', readEncodedSine('sine.mp3'), 360],
  ['two minutes of 8-channel FLAC', declareFlac(48000, 8, 120), 90],
])('refuses %s without decoding it', async (_, bytes, limitSeconds) => {
  const decoder = createDecoderSpy(3600);

  await expect(openBytes(bytes, decoder)).rejects.toMatchObject({
    failure: { kind: 'tooLong', limitSeconds },
  });
  expect(decoder.decodeFile).not.toHaveBeenCalled();
});

it.each([
  [60, 192000],
  [120, 96000],
  [360, 48000],
])(
  'decodes %d s of 192 kHz stereo FLAC at %d Hz, to bound its memory',
  async (seconds, sampleRate) => {
    const source = await openBytes(
      declareFlac(192000, 2, seconds),
      createDecoderSpy(),
    );

    expect(source.sampleRate).toBe(sampleRate);
  },
);

it('imports a streamed FLAC, which declares no length', async () => {
  expect(await importBytes(declareFlac(48000, 1, 0))).toHaveLength(22050);
});
