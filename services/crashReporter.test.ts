import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashlyticsReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function createReporter({ isDevelopment = false, isFirebaseConfigured = true }) {
  jest.clearAllMocks();
  Object.assign(globalThis, { __DEV__: isDevelopment });
  Constants.expoConfig!.extra = { isFirebaseConfigured };
  return createCrashlyticsReporter();
}

test('a release build with Firebase settings records errors', () => {
  const error = new Error('render failed');

  createReporter({}).recordError(error);

  expect(recordError).toHaveBeenCalledWith('crashlytics', error);
});

test.each([
  ['in development', { isDevelopment: true }],
  ['without Firebase settings', { isFirebaseConfigured: false }],
])('Crashlytics is not started %s', (_title, build) => {
  createReporter(build).recordError(new Error('render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
