const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

/** Selects react-native-web as the renderer. It replaces no other module. */
module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    // Playwright creates and deletes these directories while Metro watches.
    blockList: /[/\\]test-results[/\\]\d+[/\\]/,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
  },
});
