const PUBLISHED_UNTRANSFORMED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60000,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/test/support/BlankIcon.ts'},
  transformIgnorePatterns: [
    `node_modules/(?!(${PUBLISHED_UNTRANSFORMED.join('|')})/)`,
  ],
};
