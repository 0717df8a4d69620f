import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FakePushService } from '@/dev/FakePushService';
import type { Watch } from '@/lib/api/types';
import { buildInboxItem, buildProduct, buildWatch } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { disconnectNetwork, openTab, returnToForeground } from '@/test/userActions';

const headphones = buildProduct({ title: 'سماعات لاسلكية', currentPrice: 450 });

async function openRadar(watches: Watch[], push = new FakePushService()) {
  const server = await startStubServer({ watches });
  const services = await renderApp(server, { push });
  await openTab('الرادار');
  return { server, services };
}

function findRow() {
  return screen.findByRole('button', { name: /سماعات لاسلكية/ });
}

test('a row shows the price when watched, the current price and the change', async () => {
  await openRadar([buildWatch({ product: headphones, priceAtWatch: 500 })]);

  const row = await findRow();

  expect(row).toHaveTextContent(/٤٥٠/);
  expect(row).toHaveTextContent(/−١٠٪/);
  expect(row).toHaveTextContent(/عند المتابعة: ٥٠٠/);
});

test('a row shows its target price', async () => {
  await openRadar([buildWatch({ product: headphones, targetPrice: 400 })]);

  expect(await findRow()).toHaveTextContent(/الهدف ٤٠٠/);
});

test('a push updates the row', async () => {
  const { server, services } = await openRadar([buildWatch({ product: headphones })]);
  await findRow();
  server.data.watches[0]!.product = { ...headphones, currentPrice: 360 };

  act(() => services.push.emitMessage(buildInboxItem({ productId: headphones.id })));

  expect(await screen.findByText(/−٢٠٪/)).toBeOnTheScreen();
});

test("a row's switch turns rise alerts on", async () => {
  const { server } = await openRadar([buildWatch({ product: headphones })]);

  fireEvent.press(await screen.findByRole('switch', { name: 'تنبيه عند الارتفاع' }));

  await waitFor(() => expect(server.data.watches).toMatchObject([{ notifyRise: true }]));
});

test('an unavailable product stays listed, with a button that removes it', async () => {
  await openRadar([buildWatch({ product: headphones, isAvailable: false })]);
  expect(await findRow()).toHaveTextContent(/لم يعد متاحًا/);

  fireEvent.press(screen.getByRole('button', { name: 'إزالة' }));

  expect(await screen.findByText('رادارك فارغ')).toBeOnTheScreen();
});

test("an unavailable product's detail says so without a connection", async () => {
  const { server } = await openRadar([buildWatch({ product: headphones, isAvailable: false })]);
  const row = await findRow();
  disconnectNetwork(server);

  fireEvent.press(row);

  expect(await screen.findByText('هذا العرض لم يعد متاحًا')).toBeOnTheScreen();
});

test('a swipe removes the watch from the server at the next sync', async () => {
  const { server } = await openRadar([buildWatch({ product: headphones })]);
  await findRow();

  fireEvent(screen.UNSAFE_getByType(ReanimatedSwipeable), 'swipeableOpen');
  await screen.findByText('رادارك فارغ');
  returnToForeground();

  await waitFor(() => expect(server.data.watches).toEqual([]));
});

test('undo restores a removed watch, which the server never deleted', async () => {
  const { server, services } = await openRadar([buildWatch({ product: headphones })]);
  const row = await findRow();
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });

  fireEvent.press(await screen.findByRole('button', { name: 'تراجع' }));

  expect(await findRow()).toBeOnTheScreen();
  expect(server.getRequests('deleteWatch')).toEqual([]);
});

test('a change made offline is marked as waiting', async () => {
  const { server } = await openRadar([buildWatch({ product: headphones })]);
  await findRow();
  disconnectNetwork(server);

  fireEvent.press(screen.getByRole('switch', { name: 'تنبيه عند الارتفاع' }));

  expect(await screen.findByText('بانتظار الاتصال')).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  const server = await startStubServer({ watches: [buildWatch({ product: headphones })] });
  server.fail('listWatches', 'internal_error');
  await renderApp(server);
  await openTab('الرادار');
  const retryButton = await screen.findByRole('button', { name: 'إعادة المحاولة' });
  server.recover();

  fireEvent.press(retryButton);

  expect(await findRow()).toBeOnTheScreen();
});

test('200 watches mount only the rows near the viewport', async () => {
  await openRadar(Array.from({ length: 200 }, () => buildWatch()));

  expect((await screen.findAllByText(/عند المتابعة/)).length).toBeLessThan(25);
});

describe('with notifications denied', () => {
  async function openRadarWithoutPermission() {
    const push = new FakePushService();
    await push.setPermission('denied');
    const { services } = await openRadar([buildWatch()], push);
    await screen.findByText('التنبيهات متوقفة');
    return services;
  }

  test('the banner opens the system settings', async () => {
    const { openSystemSettings } = await openRadarWithoutPermission();

    fireEvent.press(screen.getByRole('button', { name: 'فتح الإعدادات' }));

    await waitFor(() => expect(openSystemSettings).toHaveBeenCalled());
  });

  test('the banner goes when the shopper returns with them allowed', async () => {
    const { push } = await openRadarWithoutPermission();
    await push.setPermission('granted');

    returnToForeground();

    await waitFor(() => expect(screen.queryByText('التنبيهات متوقفة')).toBeNull());
  });
});
