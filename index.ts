import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import * as SQLite from 'expo-sqlite';

import { createRoot } from '@/app/Root';
import { createAppServices } from '@/services/appServices';
import { createCrashlyticsReporter } from '@/services/crashReporter';
import { expoPushService } from '@/services/expoPushService';
import { registerInboxTask } from '@/services/inboxTask';
import { openShareSheet } from '@/services/shareSheet';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createAppServices({
  apiUrl,
  sqlite: SQLite,
  push: expoPushService,
  openSystemSettings: openSettings,
  shareText: openShareSheet,
  crashReporter: createCrashlyticsReporter(),
  supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
});

void registerInboxTask(services);
registerRootComponent(createRoot(services));
