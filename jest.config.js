import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const TEST_TIMEOUT_MS = 180_000;
const ESM_ONLY_PACKAGES = 'thumbhash|p-map|p-timeout|@dicebear';
const NATIVE_SOURCE_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|firebase|@firebase|@shopify/flash-list|@ptomasroos|react-error-boundary';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dev/functions/.+/', '<rootDir>/dist/'],
};

// Jest runs CommonJS, so ES modules are compiled, including the packages that ship only as ESM.
const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/setEmulatorEnvironment.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
        plugins: ['babel-plugin-transform-import-meta'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
};

function createNativeProject(platform, { watchPlugins: _watchPlugins, ...preset }) {
  const { '\\.[jt]sx?$': babelTransform, ...assetTransforms } = preset.transform;
  const [transformer, babelOptions] = babelTransform;
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.js', '<rootDir>/test/acceptance/**/*.test.js'],
    testEnvironment: '<rootDir>/test/support/app/NativeTestEnvironment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/app/mockNativeLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpNativeTests.js'],
    transform: {
      ...assetTransforms,
      '\\.(mjs|[jt]sx?)$': [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_SOURCE_PACKAGES}|${ESM_ONLY_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

export default {
  testTimeout: TEST_TIMEOUT_MS,
  // The emulators need cores too, and tests spend much of their time waiting for them.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // A worker keeps some memory from each native test file, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{functions,dev}/**/*.test.js',
        '<rootDir>/test/{config,rules,server,support}/**/*.test.js',
      ],
    },
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
    { ...nodeOptions, displayName: 'browser', testMatch: ['<rootDir>/test/browser/*.test.js'] },
  ],
};
