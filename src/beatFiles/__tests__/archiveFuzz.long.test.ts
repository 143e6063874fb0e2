import fc from 'fast-check';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import {
  createArchive,
  createTestSample,
  listArchiveEntries,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import { launchInstallation } from './testInstallation';

const TIMEOUT_MS = 120_000;
const SAMPLE = createTestSample(200, 200);
const BEATS = [
  setKickSample(FREE_SAMPLE_BEATS[0], SAMPLE),
  FREE_SAMPLE_BEATS[2],
];
const ENTRIES = listArchiveEntries(BEATS, [SAMPLE]);
const REFUSALS = [
  'notBeatFile',
  'damagedFile',
  'unsupportedArchive',
  'tooLarge',
];

const mutationArbitrary = fc.record({
  kind: fc.constantFrom(
    'overwrite',
    'overwrite',
    'insert',
    'remove',
    'truncate',
  ),
  // Half of the mutations hit the directory, which is the last 400 bytes.
  offsetFromEnd: fc.oneof(fc.nat(400), fc.nat(6000)),
  bytes: fc.array(fc.oneof(fc.constantFrom(0, 0xff), fc.nat(0xff)), {
    minLength: 1,
    maxLength: 8,
  }),
});

it(
  'gives only unchanged beats and samples, or a refusal, for 1,000 mutated archives',
  async () => {
    const outcomes = new Set<string>();
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(createArchive(ENTRIES), createArchive(ENTRIES, 0)),
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
        async (archive, mutations) => {
          const file = [...archive];
          for (const { kind, offsetFromEnd, bytes } of mutations) {
            const removedCount =
              { insert: 0, truncate: Infinity }[kind as string] ?? bytes.length;
            const addedBytes =
              kind === 'overwrite' || kind === 'insert' ? bytes : [];
            file.splice(
              file.length - (offsetFromEnd % (file.length || 1)),
              removedCount,
              ...addedBytes,
            );
          }
          const phone = await launchInstallation();
          const { failure, beatCount } = await phone.importFile(
            Uint8Array.from(file),
          );
          const { fileSystem } = phone.services;

          expect([undefined, ...REFUSALS]).toContain(failure);
          expect(BEATS).toEqual(
            expect.arrayContaining(await phone.readAllBeats()),
          );
          for (const path of fileSystem.listFiles()) {
            expect([path, fileSystem.readFile(path)]).toEqual([
              phone.sampleStore.getPath(SAMPLE.id),
              SAMPLE.bytes,
            ]);
          }
          outcomes.add(failure ?? `${beatCount} beats`);
        },
      ),
      { seed: 20270110, numRuns: 1000 },
    );

    expect([...outcomes]).toEqual(
      expect.arrayContaining(['1 beats', '2 beats', 'damagedFile']),
    );
  },
  TIMEOUT_MS,
);
