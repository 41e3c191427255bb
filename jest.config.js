// Packages that publish ES modules or untranspiled source.
const transformedPackages = [
  '@formatjs',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/apps', '<rootDir>/libs', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
