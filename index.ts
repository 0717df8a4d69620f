import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import * as SQLite from 'expo-sqlite';

import { createRoot } from '@/app/Root';
import { createAppServices } from '@/services/appServices';
import { expoPushService } from '@/services/expoPushService';
import { registerInboxTask } from '@/services/inboxTask';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createAppServices({
  apiUrl,
  sqlite: SQLite,
  push: expoPushService,
  openSystemSettings: openSettings,
});

void registerInboxTask(services);
registerRootComponent(createRoot(services));
