/**
 * Parses every Kotlin and Swift file in the repository. It finds syntax errors
 * only: type checking needs the Android and iOS SDKs.
 */
import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

function listSourceFiles(pattern: string): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', pattern],
    { encoding: 'utf8' },
  );
  return output.split('\n').filter(path => path !== '');
}

/** The parser marks unexpected text as ERROR, and inserts an empty node for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

function checkSwiftFiles(paths: string[]): boolean {
  registerDynamicLanguage({ swift });
  const messages = paths.flatMap(path => {
    const root = parse('swift', readFileSync(path, 'utf8')).root();
    return findSyntaxErrors(root).map(node => {
      const { line, column } = node.range().start;
      return `${path}:${line + 1}:${column + 1}: Swift syntax error`;
    });
  });
  messages.forEach(message => console.error(message));
  return messages.length === 0;
}

function checkKotlinFiles(paths: string[]): boolean {
  const { error, status } = spawnSync('ktlint', paths, { stdio: 'inherit' });
  if (error !== undefined) {
    console.error(`Cannot run ktlint, which must be on PATH: ${error.message}`);
  }
  return status === 0;
}

const swiftPaths = listSourceFiles('*.swift');
const kotlinPaths = listSourceFiles('*.kt');
const results = [checkSwiftFiles(swiftPaths), checkKotlinFiles(kotlinPaths)];
if (results.every(Boolean)) {
  console.log(
    `Parsed ${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files.`,
  );
} else {
  process.exitCode = 1;
}
