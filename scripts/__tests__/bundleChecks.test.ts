import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findDevelopmentModules, findMissingSamples } from '../bundleChecks';

describe('findDevelopmentModules', () => {
  it('reports modules from dev/ and scripts/', () => {
    const modulePaths = [
      '/project/src/core/beat.ts',
      '/project/dev/billing.fake.ts',
      '/project/scripts/bundle.ts',
    ];
    expect(findDevelopmentModules(modulePaths, '/project')).toEqual([
      'dev/billing.fake.ts',
      'scripts/bundle.ts',
    ]);
  });

  it('ignores directories named dev above the project or inside a package', () => {
    const modulePaths = [
      '/dev/project/index.js',
      '/dev/project/node_modules/library/dev/index.js',
    ];
    expect(findDevelopmentModules(modulePaths, '/dev/project')).toEqual([]);
  });
});

describe('findMissingSamples', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tactus-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  it('reports a sample whose resource name another sample took', () => {
    const soundsDirectory = path.join(directory, 'sounds');
    const assetsDirectory = path.join(directory, 'assets');
    mkdirSync(soundsDirectory);
    mkdirSync(assetsDirectory);
    writeFileSync(path.join(soundsDirectory, 'kick-1.wav'), 'first');
    writeFileSync(path.join(soundsDirectory, 'kick1.wav'), 'second');
    writeFileSync(path.join(assetsDirectory, 'sounds_kick1.wav'), 'second');

    expect(findMissingSamples(soundsDirectory, assetsDirectory)).toEqual([
      path.join(soundsDirectory, 'kick-1.wav'),
    ]);
  });
});
