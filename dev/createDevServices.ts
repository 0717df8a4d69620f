import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';

import { type AppServices, createAppServices } from '@/services/appServices';
import { disabledCrashReporter } from '@/services/crashReporter';
import { openShareSheet } from '@/services/shareSheet';

import { FakePushService } from './FakePushService';
import { connectPushRelay } from './pushRelay';
import { showSharedText } from './showSharedText';

const DEV_API_PORT = 3000;

export function createDevServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getMetroHostname()}:${DEV_API_PORT}`;
  const push = new FakePushService();
  connectPushRelay(apiUrl, push);
  // For end-to-end tests and the debugger's console.
  Object.assign(globalThis, { fakePush: push });

  return createAppServices({
    apiUrl,
    sqlite: SQLite,
    push,
    // A browser has no system settings, so the preview acts as if the shopper allowed alerts there.
    openSystemSettings: Platform.OS === 'web' ? () => push.setPermission('granted') : openSettings,
    shareText: Platform.OS === 'web' ? showSharedText : openShareSheet,
    crashReporter: disabledCrashReporter,
    supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL ?? 'mailto:support@laqta.example',
  });
}

function getMetroHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}
