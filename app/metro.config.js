const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../domain', '../node_modules'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  maxWorkers: Number(process.env.FIELDJOB_BUILD_WORKERS ?? 2),
  transformer: {
    // The default is an absolute path, which ties Metro's cache to one checkout.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
