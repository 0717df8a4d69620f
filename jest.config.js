// Packages that ship ES modules, JSX or TypeScript, and so need Babel.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'd3-',
  'internmap',
  'make-plural',
  'standard-navigation',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);

  return {
    preset,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/(dev/)?dist/'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The React Native build of axios needs XMLHttpRequest, which the presets replace with a mock.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      // The compiled build lacks the worklet directives that Reanimated checks for.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject) };
