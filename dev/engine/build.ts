/** `npm run build:engine`: builds the phone's audio engine for Node, unless it is up to date. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { listFiles } from '../../scripts/listFiles';
import {
  LIBRARY_PATH,
  MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
} from './paths';

const ADDON_DIRECTORY = path.join(__dirname, 'addon');
const BUNDLE_DIRECTORY = path.join(__dirname, 'bundle');
const CMAKE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/engine');
const LIBRARY_DIRECTORY = path.join(
  MODULES_DIRECTORY,
  'react-native-audio-api',
);
const HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');

function hashInputs(): string {
  const hash = createHash('sha256');
  const inputPaths = [
    __filename,
    path.join(MODULES_DIRECTORY, 'react-native/package.json'),
    ...[
      ADDON_DIRECTORY,
      BUNDLE_DIRECTORY,
      path.join(LIBRARY_DIRECTORY, 'common/cpp'),
      path.join(LIBRARY_DIRECTORY, 'src'),
    ].flatMap(directory => listFiles(directory).sort()),
  ];
  inputPaths.forEach(inputPath => hash.update(readFileSync(inputPath)));
  return hash.digest('hex');
}

function runCmake(parameters: string[]): void {
  execFileSync('cmake', parameters, {
    stdio: 'inherit',
    env: { CC: 'clang-19', CXX: 'clang++-19', ...process.env },
  });
}

function compileAddon(): void {
  const nodePath = realpathSync(process.execPath);
  runCmake([
    `-S${ADDON_DIRECTORY}`,
    `-B${CMAKE_DIRECTORY}`,
    `-DNODE_MODULES=${MODULES_DIRECTORY}`,
    `-DNODE_INCLUDE_DIRECTORY=${path.join(nodePath, '../../include/node')}`,
    `-DCMAKE_LIBRARY_OUTPUT_DIRECTORY=${OUTPUT_DIRECTORY}`,
  ]);
  runCmake([
    '--build',
    CMAKE_DIRECTORY,
    '--parallel',
    String(availableParallelism()),
  ]);
}

function bundleLibrary(): void {
  const workletsPath = path.join(BUNDLE_DIRECTORY, 'worklets.js');
  buildSync({
    entryPoints: [path.join(BUNDLE_DIRECTORY, 'entry.js')],
    outfile: LIBRARY_PATH,
    bundle: true,
    platform: 'node',
    tsconfigRaw: {},
    define: { __DEV__: 'false' },
    alias: {
      'react-native': path.join(BUNDLE_DIRECTORY, 'reactNative.js'),
      'react-native-worklets': workletsPath,
      'react-native-worklets/package.json': workletsPath,
    },
  });
}

const inputHash = hashInputs();
if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === inputHash) {
  console.log('The native engine is up to date.');
} else {
  compileAddon();
  bundleLibrary();
  writeFileSync(HASH_PATH, inputHash);
}
