const expoPreset = require('jest-expo/jest-preset');

const LOGIC_DIRECTORIES =
  '{airway,assets,constants,dev,locales,navigation,plugins,rendering,simulation,storage,utils}';
const APP_DIRECTORIES = '{acceptance,components,screens,store}';

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  expoIgnorePattern.replace('(?!(', '(?!(three|expo-three|'),
  ...otherIgnorePatterns,
];

// Metro bundles gesture-handler's source. In its CommonJS build, Swipeable's callbacks are not worklets.
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';
const moduleNameMapper = {
  '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
  '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
  '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${APP_DIRECTORIES}/**/*.test.js`],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper,
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setupAirway.js',
    '<rootDir>/test/support/setupNative.js',
  ],
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      // Modules without React Native behave the same on both platforms, so they run once.
      displayName: 'logic',
      testMatch: [`<rootDir>/test/${LOGIC_DIRECTORIES}/**/*.test.js`],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupAirway.js'],
      sandboxInjectedGlobals: ['Math'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
