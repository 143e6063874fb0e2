import { createHash } from 'node:crypto';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { convertToFormat1 } from '../../../dev/testing/format1Beats';
import {
  createTestSample,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import { type Installation, launchInstallation } from './testInstallation';

const TIMEOUT_MS = 60_000;
const [NIGHT_BUS, KITCHEN_DISCO, STAIRWELL] = FREE_SAMPLE_BEATS;
const SAMPLES = [createTestSample(200), createTestSample(800)];
const BEATS = [
  setKickSample(NIGHT_BUS, SAMPLES[0]),
  setKickSample(KITCHEN_DISCO, SAMPLES[1]),
  STAIRWELL,
];

/** The hash of each beat's WAV export, newest first. */
async function exportAllBeats({
  exporter,
  readAllBeats,
  services,
}: Installation): Promise<string[]> {
  const hashes = [];
  for (const beat of await readAllBeats()) {
    await exporter.startExport(beat);
    const [{ bytes }] = services.share.shares.pop()!;
    hashes.push(createHash('sha256').update(bytes).digest('hex'));
  }
  return hashes;
}

it(
  'exports the same bytes for every beat of both formats after a backup and an import',
  async () => {
    const sender = await launchInstallation({
      beats: BEATS,
      samples: SAMPLES,
      values: { 'beat/stairwell': JSON.stringify(convertToFormat1(STAIRWELL)) },
    });
    const expectedHashes = await exportAllBeats(sender);
    const recipient = await launchInstallation();
    await recipient.importFile((await sender.sendFile()).bytes);
    const withoutSamples = await launchInstallation({ beats: [BEATS[0]] });

    expect(await exportAllBeats(recipient)).toEqual(expectedHashes);
    expect(await exportAllBeats(withoutSamples)).not.toEqual([
      expectedHashes[0],
    ]);
  },
  TIMEOUT_MS,
);
