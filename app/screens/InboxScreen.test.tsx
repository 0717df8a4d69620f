import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakePushService } from '@/dev/FakePushService';
import type { InboxItem } from '@/lib/api/types';
import { buildCoupon, buildInboxItem, buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { openTab, returnToForeground } from '@/test/userActions';

const product = buildProduct({ title: 'مقلاة هوائية' });

async function openInbox(inboxItems: InboxItem[]) {
  const server = await startStubServer({
    inboxItems,
    products: [product],
    coupons: [buildCoupon({ id: 'coupon-1', code: 'SOUND15' })],
  });
  const services = await renderApp(server);
  await openTab('الإشعارات');
  return { server, services };
}

function findRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^(غير مقروء، )?${title}`) });
}

function findBadge(count: string) {
  return screen.findByLabelText(`الإشعارات، غير المقروءة: ${count}`);
}

test('opening an item takes one off the badge', async () => {
  await openInbox([buildInboxItem({ title: 'الأول' }), buildInboxItem(), buildInboxItem()]);
  await findBadge('٣');

  fireEvent.press(await findRow('الأول'));

  expect(await findBadge('٢')).toBeOnTheScreen();
});

test('"mark all read" clears the badge', async () => {
  await openInbox([buildInboxItem(), buildInboxItem()]);

  fireEvent.press(await screen.findByRole('button', { name: 'قراءة الكل' }));

  expect(await screen.findByText('قرأت كل الإشعارات')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/غير المقروءة/)).toBeNull();
});

test('an alert opens its product', async () => {
  await openInbox([buildInboxItem({ title: 'انخفض', productId: product.id })]);

  fireEvent.press(await findRow('انخفض'));

  expect(await screen.findByRole('heading', { name: 'تفاصيل العرض' })).toBeOnTheScreen();
});

test('a coupon item opens the Coupons tab', async () => {
  await openInbox([buildInboxItem({ type: 'coupon', title: 'كوبون جديد', couponId: 'coupon-1' })]);

  fireEvent.press(await findRow('كوبون جديد'));

  expect(await screen.findByRole('heading', { name: 'الكوبونات' })).toBeOnTheScreen();
});

test('undo restores a deleted item, still unread', async () => {
  await openInbox([buildInboxItem({ title: 'انخفض' })]);
  fireEvent(await findRow('انخفض'), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await screen.findByText('لا إشعارات بعد');

  fireEvent.press(screen.getByRole('button', { name: 'تراجع' }));

  expect(await findRow('انخفض')).toHaveAccessibleName(/^غير مقروء/);
});

test.each(['drop', 'rise', 'lowest', 'deal', 'coupon'] as const)(
  'a pushed %s item is listed',
  async (type) => {
    const { services } = await openInbox([]);

    act(() => services.push.emitMessage(buildInboxItem({ type, title: 'وصل الآن' })));

    expect(await findRow('وصل الآن')).toBeOnTheScreen();
  },
);

test('a return to the foreground fetches new items', async () => {
  const { server } = await openInbox([]);
  await screen.findByText('لا إشعارات بعد');
  server.data.inboxItems.push(buildInboxItem({ title: 'انخفض' }));

  returnToForeground();

  expect(await findRow('انخفض')).toBeOnTheScreen();
});

test('a notification tapped from a cold start opens its product, and is stored as read', async () => {
  const item = buildInboxItem({ productId: product.id });
  const push = new FakePushService();
  push.tapNotification(item);

  const { inbox } = await renderApp(await startStubServer({ products: [product] }), { push });

  expect(await screen.findByRole('heading', { name: 'تفاصيل العرض' })).toBeOnTheScreen();
  await waitFor(async () => expect(await inbox.list()).toEqual([{ ...item, isRead: true }]));
});

test('500 items mount only the rows near the viewport', async () => {
  await openInbox(Array.from({ length: 500 }, () => buildInboxItem({ title: 'انخفض' })));

  expect((await screen.findAllByText(/انخفض$/)).length).toBeLessThan(25);
});
