import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The native provider renders nothing until the platform reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Keys that are assembled at run time are checked here: a lookup that misses fails its test.
const mockMissingKeys = [];
jest.mock('../../locales/i18n', () => {
  const actual = jest.requireActual('../../locales/i18n');
  function createI18n(language) {
    const i18n = actual.createI18n(language);
    i18n.options.saveMissing = true;
    i18n.options.missingKeyHandler = (languages, namespace, key) => mockMissingKeys.push(key);
    return i18n;
  }
  return { ...actual, createI18n };
});

afterEach(() => {
  expect({ missingKeys: mockMissingKeys.splice(0) }).toEqual({ missingKeys: [] });
});
