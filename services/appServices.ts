import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/lib/api/client';
import { createDatabase, type SqliteDriver } from '@/lib/database/database';

import type { CrashReporter } from './crashReporter';
import { createDevice, type Device } from './device';
import { createInboxRepository, type InboxRepository } from './inboxRepository';
import type { PushService } from './pushService';
import { createQueryClient } from './queryClient';
import { createQueryPersister, type QueryPersister } from './queryPersister';
import { createUsageEvents, type UsageEvents } from './usageEvents';
import { showRevertToast } from './watchActions';
import { createWatchlist, type Watchlist } from './watchlist';
import { createWatchRepository } from './watchRepository';

/** What differs between production, development and tests. Each entry point hands it in. */
export interface Environment {
  apiUrl: string;
  sqlite: SqliteDriver;
  push: PushService;
  openSystemSettings: () => Promise<void>;
  shareText: (message: string) => Promise<void>;
  crashReporter: CrashReporter;
  /** An https or mailto address. Without it, Settings has no support row. */
  supportUrl?: string;
}

export interface AppServices extends Environment {
  api: ApiClient;
  queryClient: QueryClient;
  /** As the `persister` option of a public query, keeps a copy of it for offline use. */
  persister: QueryPersister;
  device: Device;
  watchlist: Watchlist;
  inbox: InboxRepository;
  usageEvents: UsageEvents;
}

export function createAppServices(environment: Environment): AppServices {
  const api = createApiClient(environment.apiUrl);
  const database = createDatabase(environment.sqlite);
  const inbox = createInboxRepository(database);
  const device = createDevice({ api, push: environment.push, clearDeviceData });
  const watchlist = createWatchlist({
    api,
    device,
    repository: createWatchRepository(database),
    onRevert: showRevertToast,
  });

  async function clearDeviceData(): Promise<void> {
    await watchlist.clear();
    await inbox.clear();
  }

  return {
    ...environment,
    api,
    queryClient: createQueryClient(),
    persister: createQueryPersister(database),
    device,
    watchlist,
    inbox,
    usageEvents: createUsageEvents(api),
  };
}
