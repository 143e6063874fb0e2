/** Run by mutatedFiles.engine.test.ts in a child process. Prints one line for each file. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import fc from 'fast-check';

import { createFakeCodec } from '../../../dev/codec/codec.fake';
import { nativeDecoder } from '../../../dev/engine/nativeDecoder';
import { createNodeFileSystem } from '../../../dev/nodeFileSystem';
import {
  createSine,
  encodeAiff,
  encodeM4a,
  encodeWav,
  readEncodedSine,
} from '../../../dev/testing/testAudioFiles';
import { openAudioFile } from '../openAudioFile';
import { SampleError } from '../sampleError';
import { convertSource } from './testImport';

const HEADER_BYTE_COUNT = 240;
const STEREO = [createSine(1000, 2000), createSine(500, 2000)];

/** Most damage falls in the first bytes, where the fields that set sizes are. */
const offsets = fc.oneof(
  fc.nat(63),
  fc.nat(HEADER_BYTE_COUNT),
  fc.noBias(fc.nat()),
);
const mutations = fc.record({
  changes: fc.array(
    fc.tuple(offsets, fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(255))),
    { maxLength: 5 },
  ),
  length: fc.option(offsets, { freq: 2 }),
});

async function importFile(bytes: Uint8Array): Promise<string> {
  const rootDirectory = mkdtempSync(`${tmpdir()}/tactus-fuzz-`);
  const fileSystem = createNodeFileSystem(rootDirectory);
  const path = `${fileSystem.cacheDirectory}/source`;
  writeFileSync(path, bytes);
  try {
    const services = {
      audioFileDecoder: nativeDecoder,
      codec: createFakeCodec(fileSystem),
      fileSystem,
    };
    const frames = await convertSource(await openAudioFile(services, path));
    return frames.some(frame => frame !== 0) ? 'imported' : 'imported silence';
  } catch (error) {
    return error instanceof SampleError ? 'refused' : String(error);
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}

async function importMutatedFiles(
  seed: number,
  fileCount: number,
): Promise<void> {
  const originals = [
    encodeWav(STEREO),
    encodeWav(STEREO, { bitsPerSample: 32, isFloat: true, isExtensible: true }),
    encodeAiff(STEREO),
    encodeAiff(STEREO, { compressionType: 'sowt' }),
    readEncodedSine('sine-adpcm.wav'),
    readEncodedSine('sine.flac'),
    readEncodedSine('sine.mp3'),
    await encodeM4a(STEREO[0]!),
  ];
  const samples = fc.sample(mutations, { seed, numRuns: fileCount });
  for (const [index, { changes, length }] of samples.entries()) {
    const bytes = Uint8Array.from(originals[index % originals.length]!);
    changes.forEach(
      ([offset, value]) => (bytes[offset % bytes.length] = value),
    );
    const outcome = await importFile(
      bytes.subarray(0, length === null ? undefined : length % bytes.length),
    );
    console.log(`${index}: ${outcome}`);
  }
}

void importMutatedFiles(Number(process.argv[2]), Number(process.argv[3]));
