import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';
import { returnToForeground } from '@/test/userActions';

import { useDeals } from './useDeals';
import { useProduct } from './useProduct';

async function loadPages(pageCount: number) {
  const server = await startStubServer({
    products: Array.from({ length: 120 }, () => buildProduct()),
  });
  const services = createTestServices(server);
  const wrapper = createWrapper(services);
  const { result } = renderHook(() => useDeals({ sort: 'newest', isGenuineOnly: false }), {
    wrapper,
  });
  await waitFor(() => expect(result.current.data).toHaveLength(20));
  for (let page = 2; page <= pageCount; page++) await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.data).toHaveLength(20 * pageCount));
  server.requests.length = 0;
  return { server, services, wrapper, result };
}

test('a product that moves to the next page is listed once', async () => {
  const { server, result } = await loadPages(1);
  server.data.products.unshift(buildProduct());

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data).toHaveLength(39));
});

test('a refresh after a long scroll requests the first page only', async () => {
  const { server, result } = await loadPages(5);

  await act(() => result.current.refetch());

  expect(server.requests.map(({ query }) => query.page)).toEqual(['1']);
});

test('a long stale list is not refetched on a return to the foreground', async () => {
  const { services } = await loadPages(5);
  await act(() => services.queryClient.invalidateQueries({ refetchType: 'none' }));

  returnToForeground();
  await act(() => Promise.resolve());

  expect(services.queryClient.isFetching()).toBe(0);
});

test('a listed product takes the price that its detail fetched', async () => {
  const { server, wrapper, result } = await loadPages(5);
  const product = server.data.products[90]!;
  product.currentPrice = 99;

  renderHook(() => useProduct(product.id), { wrapper });

  await waitFor(() => expect(result.current.data?.[90]?.currentPrice).toBe(99));
  expect(server.getRequests('listDeals')).toEqual([]);
});

test("a listed product's detail has data on its first render", async () => {
  const { server, wrapper } = await loadPages(1);
  const product = server.data.products[3]!;
  server.delay('getProduct');

  const { result } = renderHook(() => useProduct(product.id), { wrapper });

  expect(result.current.data).toEqual(product);
});

test('a listed product that the store has removed is unavailable', async () => {
  const { server, wrapper } = await loadPages(1);
  const product = server.data.products.shift()!;

  const { result } = renderHook(() => useProduct(product.id), { wrapper });

  await waitFor(() => expect(result.current.isUnavailable).toBe(true));
});
