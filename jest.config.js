const {availableParallelism} = require('node:os');

// Babel writes this address into index.js. Tests answer it in memory.
process.env.API_URL = 'https://api.dosewren.test';

const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'fastify-type-provider-zod',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-freeze',
  'react-redux',
  // PDFKit's dependencies
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'unicode-(properties|trie)',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${esmPackages.join('|')})/)`,
];

const sourceDirectories = '<rootDir>/{domain,server,src,dev,test}';

const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  // The preset's environment, plus `node` for the in-memory server's libraries.
  testEnvironment: 'node',
  testEnvironmentOptions: {customExportConditions: ['react-native', 'node']},
  resolver: '<rootDir>/test/phone/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setUpViews.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  testMatch: [`${sourceDirectories}/**/*.{test.tsx,phone.test.ts}`],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  // More workers could exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker's heap grows with each test file, so Jest restarts it at this size.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`${sourceDirectories}/**/*.test.ts`],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.ts$'],
      transformIgnorePatterns,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
