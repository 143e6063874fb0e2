/** Neither Jest nor Metro supports `import.meta`. The AAC decoder of dev/ never uses its value. */
const removeImportMeta = () => ({
  visitor: {
    MetaProperty: path => {
      path.replaceWithSourceString('({})');
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: path => path?.includes('decode-aac') ?? false,
      plugins: [removeImportMeta],
    },
  ],
};
