import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { decodeNatively } from '../nativeAudio';

const directory = mkdtempSync(path.join(tmpdir(), 'decoding-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createWav(channelCount: number): Uint8Array {
  const wav = new WaveFile();
  const channels = new Array(channelCount).fill(new Array(256).fill(1000));
  wav.fromScratch(channelCount, 22050, '16', channels);
  return wav.toBuffer();
}

function decodeByPath(bytes: Uint8Array) {
  const filePath = path.join(directory, 'sound.wav');
  writeFileSync(filePath, bytes);
  return decodeNatively(filePath);
}

it('decodes a file at its own sample rate', async () => {
  expect(await decodeByPath(createWav(2))).toMatchObject({
    length: 256,
    numberOfChannels: 2,
    sampleRate: 22050,
  });
});

// Without the library's patch, each of these ends the process.
it.each([
  ['an empty file', new Uint8Array()],
  ['a text file', new TextEncoder().encode('not audio '.repeat(100))],
  ['a file that ends in its header', createWav(2).subarray(0, 20)],
  ['a file with 64 channels', createWav(64)],
])('rejects %s', async (_, bytes) => {
  await expect(decodeByPath(bytes)).rejects.toMatchObject({
    message: expect.stringMatching(/failed/i),
  });
});
