import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { strToU8, zipSync } from 'fflate';

import type { Beat } from '../../src/core/beat';
import { setPadSound } from '../../src/core/edits/padSounds';
import { encodeWavHeader } from '../../src/core/wavHeader';

export type ArchiveEntries = Record<string, Uint8Array | string | object>;

export interface TestSample {
  id: string;
  bytes: Uint8Array;
}

/** A sine wave as the sample store keeps it. */
export function createTestSample(
  frequencyHz: number,
  frameCount = 4410,
): TestSample {
  const pcm = Int16Array.from(
    { length: frameCount },
    (_, frame) =>
      20_000 * Math.sin((2 * Math.PI * frequencyHz * frame) / 44100),
  );
  const header = encodeWavHeader({
    sampleRate: 44100,
    channelCount: 1,
    frameCount,
  });
  const bytes = concatBytes(header, new Uint8Array(pcm.buffer));
  return { id: bytesToHex(sha256(bytes)), bytes };
}

export function setKickSample(
  beat: Beat,
  { id }: Pick<TestSample, 'id'>,
): Beat {
  return setPadSound(beat, 'kick', {
    kind: 'sample',
    sampleId: id,
    label: 'Door',
  });
}

export function listArchiveEntries(
  beats: { id: string }[],
  samples: TestSample[] = [],
): ArchiveEntries {
  return {
    'manifest.json': {
      formatVersion: 1,
      createdAt: '2027-01-03T12:00:00.000Z',
    },
    ...Object.fromEntries(beats.map(beat => [`beats/${beat.id}.json`, beat])),
    ...Object.fromEntries(
      samples.map(({ id, bytes }) => [`samples/${id}.wav`, bytes]),
    ),
  };
}

export function encodeEntry(value: ArchiveEntries[string]): Uint8Array {
  if (ArrayBuffer.isView(value)) {
    return value as Uint8Array;
  }
  return strToU8(typeof value === 'string' ? value : JSON.stringify(value));
}

/** A ZIP as another program would write it: deflated, unless `level` is 0. */
export function createArchive(
  entries: ArchiveEntries,
  level: 0 | 6 = 6,
): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, value]) => [
        name,
        encodeEntry(value),
      ]),
    ),
    { level, mtime: Date.UTC(2027, 0, 3) },
  );
}
