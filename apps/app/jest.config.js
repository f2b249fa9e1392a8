const SOURCE = '\\.[jt]sx?$';

/** Packages that ship only as ES modules or untranspiled source. */
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@maplibre',
  'gifted-charts-core',
  'image-dimensions',
  'nanoid',
  'supercluster',
  'kdbush',
  'uuid',
  '@exodus',
  'saxen',
  'fit-file-parser',
  '@scure',
];

function project(platform) {
  const { watchPlugins: _globalOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SOURCE];
  // Babel is configured here and not in a file, which Metro would read too.
  const babel = {
    ...options,
    presets: [require.resolve('expo/internal/babel-preset')],
    plugins: ['dynamic-import-node'],
  };
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.native.test.tsx'],
    testEnvironment: '<rootDir>/src/testing/environment.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/set-up.ts'],
    transform: { ...preset.transform, [SOURCE]: [transformer, babel] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// The first test of a run also compiles the whole app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 240_000 };
