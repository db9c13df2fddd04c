const TEST_TIMEOUT_MS = 120_000;

// Jest runs CommonJS, so ES modules are compiled, including the packages that ship only as ESM.
const serverProject = {
  displayName: 'server',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/functions/**/*.test.js',
    '<rootDir>/dev/**/*.test.js',
    '<rootDir>/test/{rules,server,support}/**/*.test.js',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dev/functions/.+/'],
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
  transformIgnorePatterns: ['/node_modules/(?!(thumbhash|p-map|p-timeout|@dicebear)/)'],
};

export default { testTimeout: TEST_TIMEOUT_MS, projects: [serverProject] };
