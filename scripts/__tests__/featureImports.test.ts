import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FEATURES_DIRECTORY = path.join(__dirname, '../../src/features');

/** Maps each feature to the other features that it imports. */
type ImportGraph = Record<string, string[]>;

function listImportedFeatures(file: string): string[] {
  const source = readFileSync(path.join(FEATURES_DIRECTORY, file), 'utf8');
  return [...source.matchAll(/from '(\.[^']*)'/g)]
    .map(match => path.join(path.dirname(file), match[1]!).split(path.sep)[0]!)
    .filter(directory => directory !== '..');
}

function readImportGraph(): ImportGraph {
  const graph: ImportGraph = {};
  const files = readdirSync(FEATURES_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'));
  for (const file of files) {
    const feature = file.split(path.sep)[0]!;
    const imported = [...(graph[feature] ?? []), ...listImportedFeatures(file)];
    graph[feature] = [...new Set(imported)].filter(name => name !== feature);
  }
  return graph;
}

function listCycles(graph: ImportGraph, chain: string[] = []): string[] {
  const last = chain.at(-1);
  const features = last === undefined ? Object.keys(graph) : graph[last];
  return (features ?? []).flatMap(feature => {
    if (feature === chain[0]) {
      return [[...chain, feature].join(' → ')];
    }
    return chain.includes(feature)
      ? []
      : listCycles(graph, [...chain, feature]);
  });
}

it('reads the imports between features', () => {
  expect(readImportGraph().settings).toContain('paywall');
});

it('detects an indirect cycle', () => {
  expect(listCycles({ a: ['b'], b: ['c'], c: ['a'] })).toContain(
    'a → b → c → a',
  );
});

it('has no import cycle between the directories of src/features', () => {
  expect(listCycles(readImportGraph())).toEqual([]);
});
