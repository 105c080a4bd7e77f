const layer = name => `./app/src/${name}`;

// Each layer of the app, with the layers that it must never import.
const forbiddenLayers = {
  features: ['sync', 'api', 'device/storage.js', 'device/secrets.js'],
  navigation: ['sync', 'api'],
  hooks: ['features', 'sync', 'api'],
  controls: ['features', 'store', 'sync', 'api'],
  theme: ['features', 'controls', 'store', 'sync', 'api'],
  store: ['features', 'navigation', 'controls', 'hooks'],
  sync: ['features', 'navigation', 'controls', 'hooks', 'store'],
  api: ['features', 'navigation', 'controls', 'hooks', 'store', 'sync'],
  device: ['features', 'navigation', 'hooks', 'store', 'sync', 'api'],
};

const importZones = [
  { target: './domain/src', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
  ...Object.entries(forbiddenLayers).map(([name, forbidden]) => ({
    target: layer(name),
    from: forbidden.map(layer),
    message: 'Imports run features > store > sync > api and device > domain.',
  })),
];

const deviceLibraries = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-webview',
];

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

// Node and the browser have these, so no test would miss them.
const lacking = { message: 'Hermes, the engine on phones, lacks this.' };
const notInHermes = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'FinalizationRegistry'].map(name => ({
      name,
      ...lacking,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'fromAsync', 'formatToParts'].map(property => ({
      property,
      ...lacking,
    })),
    ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
      property => ({ object: 'Intl', property, ...lacking }),
    ),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'app/web/dist/', 'app/android/', 'app/ios/'],
  rules: {
    curly: 'off',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
  },
  overrides: [
    {
      files: ['app/**/*.js'],
      parserOptions: {
        babelOptions: { configFile: `${__dirname}/app/babel.config.js` },
      },
    },
    {
      files: ['**/*.{js,cjs,mjs}'],
      excludedFiles: ['app/**'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      env: { node: true },
    },
    {
      files: ['**/*.web.js', 'app/web/**', 'e2e/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['app/test/**', 'app/*.js'], env: { node: true, jest: true } },
    {
      files: ['app/src/**', 'domain/src/**'],
      excludedFiles: ['**/*.web.js'],
      rules: notInHermes,
    },
    {
      files: ['domain/src/**'],
      rules: forbid(
        ['node:*', 'react', 'react-*', '@react-*', 'axios'],
        'The domain is pure: no I/O and no React.',
      ),
    },
    {
      files: ['app/src/**'],
      excludedFiles: ['app/src/device/**', 'app/src/api/**'],
      rules: forbid(
        ['axios', ...deviceLibraries],
        'Go through an adapter in src/device or src/api.',
      ),
    },
  ],
};
