import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { FakePushService } from '@/dev/FakePushService';
import { type AppServices, createAppServices, type Environment } from '@/services/appServices';

import { createSqlJsDriver } from './sqlJsDriver';
import type { StubServer } from './stubServer';

export type TestServices = AppServices & { push: FakePushService };
export type TestEnvironment = Partial<Environment & { push: FakePushService }>;

beforeEach(async () => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
});

/** One launch of the app. To restart it, call again with the first launch's `sqlite`. */
export function createTestServices(
  server: StubServer,
  overrides: TestEnvironment = {},
): TestServices {
  const push = overrides.push ?? new FakePushService();
  const services = createAppServices({
    apiUrl: server.url,
    sqlite: createSqlJsDriver(),
    push,
    openSystemSettings: jest.fn(() => Promise.resolve()),
    shareText: jest.fn(() => Promise.resolve()),
    crashReporter: { recordError: jest.fn() },
    ...overrides,
  });

  // A garbage collection timer would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { ...services, push };
}
