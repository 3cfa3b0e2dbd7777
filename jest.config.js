const esmPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'fastify-type-provider-zod',
  'immer',
  'lucide-react-native',
  'nanoid',
  'react-redux',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${esmPackages.join('|')})/)`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.ts$'],
      transformIgnorePatterns,
    },
  ],
};
