/**
 * A worklet that calls a captured function which is not a worklet crashes on the
 * phone's UI thread. Jest and the preview run both on one thread, so this reads
 * the worklets plugin's output instead.
 */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  type NodePath,
  parseSync,
  transformSync,
  traverse,
  type types,
} from '@babel/core';

/** The functions that these packages export for worklets are worklets or native. */
const WORKLET_PACKAGES = [
  '@shopify/react-native-skia',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];
const MODULE_SUFFIXES = ['.ts', '.tsx', '/index.ts'];
/** Array methods that call their first argument. */
const CALLBACK_METHOD_PATTERN =
  /^(every|filter|find\w*|flatMap|forEach|map|reduce|some|sort)$/;

type Program = NodePath<types.Program>;

const programs = new Map<string, Program>();

function compileModule(filePath: string): Program {
  const options = {
    filename: filePath,
    configFile: false,
    parserOpts: {
      plugins: filePath.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'],
    },
  } satisfies Parameters<typeof parseSync>[1];
  const { code } = transformSync(readFileSync(filePath, 'utf8'), {
    ...options,
    plugins: [require.resolve('react-native-worklets/plugin')],
  })!;
  traverse(parseSync(code!, options)!, {
    Program: program => void programs.set(filePath, program),
  });
  return programs.get(filePath)!;
}

function getProgram(filePath: string): Program {
  return programs.get(filePath) ?? compileModule(filePath);
}

/** The plugin replaces a worklet with a call of a function that sets its `__workletHash`. */
function isWorkletFactory(node: NodePath): boolean {
  return (
    node.isFunctionExpression() &&
    node.node.id?.name.endsWith('Factory') === true &&
    node.toString().includes('__workletHash')
  );
}

function isWorkletImport(source: string, name: string, importerPath: string) {
  if (!source.startsWith('.')) {
    return WORKLET_PACKAGES.includes(source);
  }
  const filePath = MODULE_SUFFIXES.map(suffix =>
    path.resolve(path.dirname(importerPath), source + suffix),
  ).find(existsSync)!;
  const program = getProgram(filePath);
  for (const { node } of program.get('body')) {
    const isReexport =
      node.type === 'ExportNamedDeclaration' &&
      node.source &&
      node.specifiers.some(
        ({ exported }) => 'name' in exported && exported.name === name,
      );
    if (isReexport) {
      return isWorkletImport(node.source!.value, name, filePath);
    }
  }
  return isWorkletVariable(name, program, filePath);
}

function isWorkletValue(value: NodePath, filePath: string): boolean {
  if (value.isIdentifier()) {
    return isWorkletVariable(value.node.name, value, filePath);
  }
  if (!value.isCallExpression()) {
    return false;
  }
  const callee = value.get('callee');
  return callee.isIdentifier({ name: 'useCallback' })
    ? isWorkletValue(value.get('arguments')[0]!, filePath)
    : isWorkletFactory(callee);
}

/** A function's parameter counts as a worklet, because its value is unknown here. */
function isWorkletVariable(
  name: string,
  reference: NodePath,
  filePath: string,
): boolean {
  const binding = reference.scope.getBinding(name);
  if (binding === undefined) {
    return false;
  }
  const declaration = binding.path;
  if (binding.kind === 'param') {
    // A nested worklet captures what the enclosing worklet has captured.
    const owner = binding.scope.path;
    return isWorkletFactory(owner)
      ? isWorkletVariable(name, owner.parentPath!, filePath)
      : true;
  }
  if (declaration.isImportSpecifier()) {
    const { source } = declaration.parent as types.ImportDeclaration;
    const importedName = declaration.get('imported').toString();
    return isWorkletImport(source.value, importedName, filePath);
  }
  return (
    declaration.isVariableDeclarator() &&
    isWorkletValue(declaration.get('init') as NodePath, filePath)
  );
}

function isCalled({ key, listKey, parent }: NodePath): boolean {
  if (key === 'callee') {
    return true;
  }
  if (listKey !== 'arguments' || key !== 0 || !('callee' in parent)) {
    return false;
  }
  const { callee } = parent;
  return (
    callee.type === 'MemberExpression' &&
    callee.property.type === 'Identifier' &&
    CALLBACK_METHOD_PATTERN.test(callee.property.name)
  );
}

/** The captured functions that the worklets of `filePath` call and that are not worklets. */
export function findNonWorkletCalls(filePath: string): string[] {
  const names = new Set<string>();
  getProgram(filePath).traverse({
    FunctionExpression(factory) {
      if (!isWorkletFactory(factory)) {
        return;
      }
      for (const [name, binding] of Object.entries(factory.scope.bindings)) {
        if (
          binding.kind === 'param' &&
          binding.referencePaths.some(isCalled) &&
          !isWorkletVariable(name, factory.parentPath, filePath)
        ) {
          names.add(name);
        }
      }
    },
  });
  return [...names];
}
