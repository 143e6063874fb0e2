import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getMean, getPeak, type Signal } from '../dsp/signal';
import { listSampleFiles } from '../sampleFiles';
import {
  hasImmediateAttack,
  readSample,
  readWave,
  SAMPLE_DIRECTORY,
} from './measurements';

const SAMPLE_FILES = listSampleFiles();

describe('assets/sounds', () => {
  it('holds the files of the catalog and no others', () => {
    const files = readdirSync(SAMPLE_DIRECTORY).flatMap(directory =>
      readdirSync(path.join(SAMPLE_DIRECTORY, directory)).map(
        name => `${directory}/${name}`,
      ),
    );
    expect(files.sort()).toEqual([...SAMPLE_FILES].sort());
  });

  it('is at most 30 MB', () => {
    const byteCount = SAMPLE_FILES.reduce(
      (sum, file) => sum + statSync(path.join(SAMPLE_DIRECTORY, file)).size,
      0,
    );
    expect(byteCount).toBeLessThanOrEqual(30_000_000);
  });

  it('has paths that stay unique as Android raw resource names', () => {
    const resourceNames = SAMPLE_FILES.map(file =>
      file
        .toLowerCase()
        .replaceAll('/', '_')
        .replace(/[^a-z0-9_]/g, ''),
    );
    expect(new Set(resourceNames).size).toBe(SAMPLE_FILES.length);
  });
});

describe('every drum sample', () => {
  const drumFiles = SAMPLE_FILES.filter(file => file.endsWith('.wav'));
  const samples = drumFiles.map(file => ({
    file,
    signal: readSample(file),
  }));

  function listViolations(isValid: (signal: Signal) => boolean): string[] {
    return samples
      .filter(({ signal }) => !isValid(signal))
      .map(({ file }) => file);
  }

  it('is 44.1 kHz 16-bit mono', () => {
    for (const file of drumFiles) {
      expect({ file, ...readWave(file).fmt }).toMatchObject({
        file,
        sampleRate: 44100,
        bitsPerSample: 16,
        numChannels: 1,
      });
    }
  });

  it('lasts at most 5 s', () => {
    expect(listViolations(signal => signal.length <= 220_500)).toEqual([]);
  });

  it('starts at zero and reaches −30 dB of its peak within 1 ms', () => {
    expect(listViolations(hasImmediateAttack)).toEqual([]);
  });

  it('peaks below −0.9 dBFS', () => {
    expect(listViolations(signal => getPeak(signal) < 0.9)).toEqual([]);
  });

  it('has a DC offset below −80 dBFS', () => {
    expect(
      listViolations(signal => Math.abs(getMean(signal)) < 0.0001),
    ).toEqual([]);
  });

  it('is below −60 dBFS in its last 2 % and ends at zero', () => {
    const violations = listViolations(signal => {
      const tail = signal.subarray(Math.floor(signal.length * 0.98));
      return getPeak(tail) < 0.001 && tail.at(-1) === 0;
    });
    expect(violations).toEqual([]);
  });
});
