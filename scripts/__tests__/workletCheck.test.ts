import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles } from '../listFiles';
import { findNonWorkletCalls } from '../workletCheck';

const directory = mkdtempSync(path.join(tmpdir(), 'worklet-check-'));
let moduleCount = 0;

function writeModule(name: string, source: string): string {
  const filePath = path.join(directory, `${name}.ts`);
  writeFileSync(filePath, source);
  return filePath;
}

/** Checks a hook whose body is `source`. */
function checkHook(source: string): string[] {
  const moduleSource = `
    import { useCallback, useState } from 'react';
    import { useDerivedValue, withTiming } from 'react-native-reanimated';
    import { scheduleOnRN } from 'react-native-worklets';
    import { v4 } from 'uuid';
    import { plain, marked } from './helpers';
    import { marked as reexported } from './index';
    export function useExample({ onTouch }) { ${source} }`;
  moduleCount += 1;
  return findNonWorkletCalls(writeModule(`hook${moduleCount}`, moduleSource));
}

beforeAll(() => {
  writeModule('index', "export { marked } from './helpers';");
  writeModule(
    'helpers',
    "export function plain() {} export function marked() { 'worklet'; }",
  );
});
afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  ['plain', "const run = () => { 'worklet'; plain(); };"],
  ['plain', 'useDerivedValue(() => plain());'],
  ['plain', 'useDerivedValue(() => [1].map(plain));'],
  ['plain', 'useDerivedValue(() => withTiming(1, {}, () => plain()));'],
  ['v4', 'useDerivedValue(() => v4());'],
  ['local', 'function local() {} useDerivedValue(() => local());'],
  ['set', 'const [, set] = useState(); useDerivedValue(() => set(1));'],
  ['run', 'const run = useCallback(() => {}); useDerivedValue(() => run());'],
])('reports %s in: %s', (expectedName, source) => {
  expect(checkHook(source)).toEqual([expectedName]);
});

it.each([
  'useDerivedValue(() => marked() + reexported());',
  'useDerivedValue(() => withTiming(Math.abs(1)));',
  'useDerivedValue(() => scheduleOnRN(plain));',
  'useDerivedValue(() => onTouch());',
  "const run = useCallback(() => { 'worklet'; }); useDerivedValue(() => run());",
])('accepts: %s', source => {
  expect(checkHook(source)).toEqual([]);
});

it("finds no such call in the app's worklets", () => {
  const filePaths = listFiles(path.resolve('src')).filter(
    filePath =>
      /(?<!\.test)\.tsx?$/.test(filePath) &&
      /worklet|reanimated|gesture-handler/.test(readFileSync(filePath, 'utf8')),
  );
  const calls = filePaths.flatMap(filePath =>
    findNonWorkletCalls(filePath).map(name => `${filePath}: ${name}`),
  );
  expect(filePaths).not.toEqual([]);
  expect(calls).toEqual([]);
});
