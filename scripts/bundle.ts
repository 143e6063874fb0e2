/** Runs the steps of both release builds that need no Android or iOS SDK. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentModules, findMissingSamples } from './bundleChecks';
import { listFiles } from './listFiles';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundle';
const BYTES_PER_MB = 1e6;

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function runCommand(command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertEmpty(problem: string, items: string[]): void {
  if (items.length > 0) {
    throw new Error(`${problem}:\n${items.join('\n')}`);
  }
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce(
    (sum, file) => sum + statSync(file).size,
    0,
  );
  return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
}

function buildBundle(platform: string, directory: string): void {
  const sourceMapPath = path.join(directory, 'index.js.map');
  const assetsDirectory = path.join(directory, 'assets');
  runCommand(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${path.join(directory, 'index.js')}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assertEmpty(
    `The ${platform} bundle contains development modules`,
    findDevelopmentModules(sources, process.cwd()),
  );
  assertEmpty(
    `The ${platform} bundle lacks these samples`,
    findMissingSamples('assets/sounds', assetsDirectory),
  );
  const assetsSize = formatTotalSize(listFiles(assetsDirectory));
  console.log(
    `${platform}: ${sources.length} modules, ${assetsSize} of assets`,
  );
}

function compileBytecode(platform: string, directory: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    console.warn(`${platform}: bytecode skipped; hermesc has no ${host} build`);
    return;
  }
  const bytecodePath = path.join(directory, 'index.hbc');
  runCommand(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    path.join(directory, 'index.js'),
  );
  console.log(`${platform}: ${formatTotalSize([bytecodePath])} of bytecode`);
}

function runCodegen(platform: string, directory: string): void {
  runCommand(
    process.execPath,
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(directory, 'codegen')}`,
  );
  console.log(`${platform}: codegen done`);
}

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    const directory = path.join(OUTPUT_DIRECTORY, platform);
    mkdirSync(directory, { recursive: true });
    buildBundle(platform, directory);
    compileBytecode(platform, directory);
    runCodegen(platform, directory);
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
