import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';

import { FAKE_PUSH_TOKEN, FakePushService } from '@/dev/FakePushService';
import { buildProduct, buildWatch } from '@/test/factories';
import { createWrapper, renderApp } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';
import { disconnectNetwork, reconnectNetwork } from '@/test/userActions';

import { WatchButton } from './WatchButton';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const product = buildProduct();

function findToggle(checked: boolean) {
  return screen.findByRole('switch', { name: 'متابعة السعر', checked });
}

test('a tap shows the watch before the server answers, with a haptic', async () => {
  const server = await startStubServer({ products: [product] });
  server.delay('saveWatch');
  await renderApp(server);

  fireEvent.press(await findToggle(false));

  expect(await findToggle(true)).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalled();
});

test.each([
  ['watchlist_full', /رادارك ممتلئ/],
  ['product_not_found', /لم يعد هذا المنتج متاحًا/],
  ['internal_error', /تعذّر حفظ التغيير/],
] as const)('%s reverts the toggle with a toast', async (failure, message) => {
  const server = await startStubServer({ products: [product] });
  server.fail('saveWatch', failure);
  await renderApp(server);

  fireEvent.press(await findToggle(false));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await findToggle(false)).toBeOnTheScreen();
});

test('the 201st watch is refused without a request', async () => {
  const watches = Array.from({ length: 200 }, () => buildWatch());
  const server = await startStubServer({ products: [product], watches });
  const { watchlist } = await renderApp(server);
  await waitFor(() => expect(watchlist.store.getState().mirror).toHaveLength(200));

  fireEvent.press(await findToggle(false));

  expect(await screen.findByText(/رادارك ممتلئ/)).toBeOnTheScreen();
  expect(server.getRequests('saveWatch')).toEqual([]);
});

test('a watch made offline is sent on reconnection', async () => {
  const server = await startStubServer({ products: [product] });
  const { queryClient } = await renderApp(server);
  const toggle = await findToggle(false);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  disconnectNetwork(server);
  fireEvent.press(toggle);
  await findToggle(true);

  reconnectNetwork(server);

  await waitFor(() => expect(server.data.watches).toMatchObject([{ productId: product.id }]));
});

test('permission is asked after the first watch, and its token is registered', async () => {
  const server = await startStubServer({ products: [product] });
  const { push } = await renderApp(server);
  const toggle = await findToggle(false);
  expect(push.promptCount).toBe(0);

  fireEvent.press(toggle);

  await waitFor(() =>
    expect(Object.values(server.data.devices)).toMatchObject([{ pushToken: FAKE_PUSH_TOKEN }]),
  );
});

test('a watch is saved when permission is denied', async () => {
  const server = await startStubServer({ products: [product] });
  const push = new FakePushService();
  push.promptAnswer = 'denied';
  await renderApp(server, { push });

  fireEvent.press(await findToggle(false));

  await waitFor(() => expect(server.data.watches).toHaveLength(1));
});

test("a watch does not render another product's button", async () => {
  const otherProduct = buildProduct();
  const server = await startStubServer({
    products: [product],
    watches: [buildWatch({ product: otherProduct })],
  });
  const services = createTestServices(server);
  await services.watchlist.sync();
  const onOtherRender = jest.fn();
  render(
    <>
      <WatchButton product={product} variant="card" />
      <Profiler id="other" onRender={onOtherRender}>
        <WatchButton product={otherProduct} variant="card" />
      </Profiler>
    </>,
    { wrapper: createWrapper(services) },
  );

  fireEvent.press(await findToggle(false));
  await waitFor(() => expect(services.watchlist.store.getState().mirror).toHaveLength(2));

  expect(onOtherRender).toHaveBeenCalledTimes(1);
});
