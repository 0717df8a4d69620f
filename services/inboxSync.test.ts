import dayjs from 'dayjs';

import type { InboxItem } from '@/lib/api/types';
import { buildInboxItem } from '@/test/factories';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

import { notifyOfNewItems, syncInbox } from './inboxSync';

async function setUp(inboxItems: InboxItem[]) {
  const server = await startStubServer({ inboxItems });
  return { server, services: createTestServices(server) };
}

function buildItemOfAge(count: number, unit: 'day' | 'minute') {
  return buildInboxItem({ receivedAt: dayjs().subtract(count, unit).toISOString() });
}

describe('sync', () => {
  test('continues from the last nextSince, also after a restart', async () => {
    const { server, services } = await setUp([]);

    await syncInbox(services);
    await syncInbox(createTestServices(server, { sqlite: services.sqlite }));

    expect(server.requests.map(({ query }) => query.since)).toEqual([
      undefined,
      server.data.nextSince,
    ]);
  });

  test('keeps a repeated item single, and read', async () => {
    const item = buildInboxItem();
    const { services } = await setUp([item]);
    await syncInbox(services);
    await services.inbox.markRead(item.id);

    await syncInbox(services);

    expect(await services.inbox.list()).toEqual([{ ...item, isRead: true }]);
  });

  test('does not bring back a deleted item', async () => {
    const item = buildInboxItem();
    const { services } = await setUp([item]);
    await syncInbox(services);
    await services.inbox.remove(item.id);

    await syncInbox(services);

    expect(await services.inbox.list()).toEqual([]);
  });

  test('drops items older than 90 days', async () => {
    const recentItem = buildItemOfAge(89, 'day');
    const { services } = await setUp([recentItem, buildItemOfAge(91, 'day')]);

    await syncInbox(services);

    expect(await services.inbox.list()).toMatchObject([{ id: recentItem.id }]);
  });

  test("keeps recent items when the phone's clock is a year ahead", async () => {
    const item = buildItemOfAge(365, 'day');
    const { server, services } = await setUp([item]);
    server.data.nextSince = item.receivedAt;

    await syncInbox(services);

    expect(await services.inbox.list()).toHaveLength(1);
  });

  test('keeps the newest 500 items, newest first', async () => {
    const items = Array.from({ length: 502 }, (_, index) => buildItemOfAge(index, 'minute'));
    const { services } = await setUp([...items].reverse());

    await syncInbox(services);

    const storedIds = (await services.inbox.list()).map(({ id }) => id);
    expect(storedIds).toEqual(items.slice(0, 500).map(({ id }) => id));
  });
});

describe('the background task', () => {
  async function setUpNewItem(item: InboxItem) {
    const { server, services } = await setUp([]);
    await syncInbox(services);
    server.data.inboxItems.push(item);
    return services;
  }

  test('does not repeat past alerts after the loss of the database', async () => {
    const { services } = await setUp([buildInboxItem()]);

    await notifyOfNewItems(services);

    expect(services.push.localNotifications).toEqual([]);
  });

  test('notifies of an alert once', async () => {
    const item = buildInboxItem();
    const services = await setUpNewItem(item);

    await notifyOfNewItems(services);
    await notifyOfNewItems(services);

    expect(services.push.localNotifications).toEqual([item]);
  });

  test('skips an alert that the open app has already fetched', async () => {
    const services = await setUpNewItem(buildInboxItem());
    await syncInbox(services);

    await notifyOfNewItems(services);

    expect(services.push.localNotifications).toEqual([]);
  });

  test.each([
    { type: 'drop', isBroadcast: false, isPushed: true, isDigestEnabled: true, count: 0 },
    { type: 'deal', isBroadcast: false, isPushed: false, isDigestEnabled: false, count: 1 },
    { type: 'deal', isBroadcast: true, isPushed: false, isDigestEnabled: false, count: 0 },
    { type: 'deal', isBroadcast: true, isPushed: false, isDigestEnabled: true, count: 1 },
    { type: 'deal', isBroadcast: true, isPushed: true, isDigestEnabled: true, count: 0 },
    { type: 'lowest', isBroadcast: true, isPushed: false, isDigestEnabled: true, count: 0 },
    { type: 'coupon', isBroadcast: true, isPushed: false, isDigestEnabled: true, count: 0 },
  ] as const)(
    'raises $count for $type: broadcast $isBroadcast, pushed $isPushed, digest $isDigestEnabled',
    async ({ isDigestEnabled, count, ...itemFields }) => {
      const services = await setUpNewItem(buildInboxItem(itemFields));
      await services.device.setDigestEnabled(isDigestEnabled);

      await notifyOfNewItems(services);

      expect(services.push.localNotifications).toHaveLength(count);
    },
  );
});
