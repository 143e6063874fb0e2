const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Directories of src/, top layer first. A layer imports only those after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['features'],
  ['context', 'navigation', 'components'],
  ['theme', 'platform'],
  ['beatFiles'],
  ['library', 'export', 'recording', 'sampler'],
  ['audio', 'editor'],
  ['billing', 'settings'],
  ['storage', 'samples', 'sounds'],
  ['core'],
];

const DEV_IMPORTS = {
  regex: '(^|/)dev/',
  message: 'src/ must not import dev/. The entry point passes services in.',
};

const NATIVE_MODULE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    '@sayem314/react-native-keep-awake',
    'react-native-audio-api',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-share',
  ],
  message: 'Only src/platform/ imports native modules.',
};

const PLATFORM_IMPORTS = {
  regex: '^(\\.\\./)+platform/',
  message: 'Only index.js imports src/platform/. Use the Services object.',
};

const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*'],
  message: 'src/core/ must not import React or React Native.',
};

function createImportConfig(directory, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [DEV_IMPORTS];
  if (higherDirectories.length > 0) {
    // A feature may share its name with a domain directory, so features are
    // matched two levels up, where src/ is.
    const depth = directory === 'features' ? '{2,}' : '+';
    patterns.push({
      regex: `^(\\.\\./)${depth}(${higherDirectories.join('|')})/`,
      message: `src/${directory}/ must not import a higher layer.`,
    });
  }
  if (directory !== 'platform') {
    patterns.push(NATIVE_MODULE_IMPORTS, PLATFORM_IMPORTS);
  }
  if (directory === 'core') {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: [`src/${directory}/**`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const message = 'Hermes does not implement it.';
const hermesConfig = {
  files: ['src/**', 'index.js'],
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(name => ({
        name,
        message,
      })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { property: 'toBase64', message },
      { property: 'fromBase64', message },
      { property: 'groupBy', message },
      {
        object: 'z',
        property: 'tuple',
        message:
          'Hermes ignores Symbol.hasInstance, so z.tuple drops its rest schema.',
      },
      ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
        property => ({ object: 'Intl', property, message }),
      ),
    ],
  },
};

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Hashes, bitmasks and binary encoders use bitwise operators.
      'no-bitwise': 'off',
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['src/**/*.tsx'],
    // A phone rejects text outside `Text`, while the preview and Jest accept it.
    rules: {
      'react-native/no-raw-text': ['error', { skip: ['SheetCaption'] }],
    },
  },
  hermesConfig,
  ...LAYERS.flatMap((directories, layerIndex) =>
    directories.map(directory => createImportConfig(directory, layerIndex)),
  ),
];
