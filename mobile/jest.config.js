// These packages, matched by prefix, are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'make-plural',
  'react-redux',
  'standard-navigation',
];

export default {
  preset: 'jest-expo',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};
