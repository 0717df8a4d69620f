import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { createWrapper } from '@/test/renderApp';
import { startStubServer } from '@/test/stubServer';
import { createTestServices } from '@/test/testServices';

import { useDeals } from './useDeals';
import { useNextPageRequest } from './useNextPageRequest';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

function usePagedDeals() {
  const deals = useDeals({ sort: 'newest', isGenuineOnly: false });
  return { deals, requestNextPage: useNextPageRequest(deals) };
}

test('loading the next page does not cancel a refresh', async () => {
  const server = await startStubServer({
    products: Array.from({ length: 60 }, () => buildProduct()),
  });
  const { result } = renderHook(usePagedDeals, {
    wrapper: createWrapper(createTestServices(server)),
  });
  await waitFor(() => expect(result.current.deals.data).toHaveLength(20));
  server.data.products[0]!.currentPrice = 99;
  const release = server.delay('listDeals');
  act(() => void result.current.deals.refetch());
  await waitFor(() => expect(result.current.deals.isRefetching).toBe(true));

  act(() => result.current.requestNextPage());
  release();

  await waitFor(() => expect(result.current.deals.data).toHaveLength(40));
  expect(result.current.deals.data?.[0]?.currentPrice).toBe(99);
});
