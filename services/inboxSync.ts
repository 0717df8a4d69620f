import type { InboxItem, QueryOf, ResponseOf } from '@/lib/api/types';

import type { AppServices } from './appServices';

/** Stores the items since the last fetch, and returns those that the phone had not seen. */
export function syncInbox({ api, device, inbox }: AppServices): Promise<InboxItem[]> {
  return device.runWithId(async (deviceId) => {
    const params: QueryOf<'listInboxItems'> = { since: await inbox.getNextSince() };
    const { items, nextSince } = await api.requestAsDevice<ResponseOf<'listInboxItems'>>(
      deviceId,
      '/inbox',
      { params },
    );
    // The cursor moves last, so an interruption repeats items and skips none.
    const newItems = await inbox.add(items);
    await inbox.setNextSince(nextSince);
    // By the server's time: a phone whose clock is months ahead would delete every item.
    await inbox.prune(nextSince);
    return newItems;
  });
}

/** Syncs the inbox, and raises a local notification for each new item that no push announced. */
export async function notifyOfNewItems(services: AppServices): Promise<void> {
  const isDigestEnabled = await services.device.getDigestEnabled();
  const isFirstSync = (await services.inbox.getNextSince()) === undefined;
  const newItems = await syncInbox(services);
  // After the loss of the database, a first sync returns every past alert.
  if (isFirstSync) return;

  for (const item of newItems) {
    const isSubscribed = !item.isBroadcast || (item.type === 'deal' && isDigestEnabled);
    if (isSubscribed && !item.isPushed) await services.push.showLocalNotification(item);
  }
}
