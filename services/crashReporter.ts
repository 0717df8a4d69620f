import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

export interface CrashReporter {
  /** Sends the message and stack of a caught error, and none of its other properties. */
  recordError(error: Error): void;
}

export const disabledCrashReporter: CrashReporter = { recordError: () => undefined };

/** Also starts the reporting of uncaught errors. Disabled in development and without Firebase. */
export function createCrashlyticsReporter(): CrashReporter {
  if (__DEV__ || !Constants.expoConfig?.extra?.isFirebaseConfigured) return disabledCrashReporter;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading the package throws in a build that does not link Firebase.
  const firebase = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
  const crashlytics = firebase.getCrashlytics();
  return { recordError: (error) => firebase.recordError(crashlytics, error) };
}
