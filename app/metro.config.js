const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const webAssetRegistry = 'react-native-web/dist/modules/AssetRegistry';
const webAliases = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', webAssetRegistry],
  ['@react-native/assets-registry/registry', webAssetRegistry],
]);

const resolveForWeb = (context, moduleName) =>
  context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
    },
    webAliases.get(moduleName) ?? moduleName,
    'web',
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../domain', '../node_modules'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  maxWorkers: Number(process.env.FIELDJOB_BUILD_WORKERS ?? 2),
  resolver: {
    platforms: ['android', 'ios', 'web'],
    resolveRequest: (context, moduleName, platform) =>
      platform === 'web'
        ? resolveForWeb(context, moduleName)
        : context.resolveRequest(context, moduleName, platform),
  },
  transformer: {
    // The default is an absolute path, which ties Metro's cache to one checkout.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
