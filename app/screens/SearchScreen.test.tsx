import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useRecentSearchesStore } from '@/hooks/useRecentSearchesStore';
import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { startStubServer, type StubServer } from '@/test/stubServer';
import { disconnectNetwork, openTab, reconnectNetwork } from '@/test/userActions';

const HEADPHONES_CARD = { name: /^سماعات لاسلكية،/ };
const KETTLE_CARD = { name: /^غلاية ماء،/ };
const OFFLINE_MESSAGE = 'البحث يحتاج إلى اتصال بالإنترنت';

async function openSearch(recentQueries: string[] = []) {
  useRecentSearchesStore.setState({ queries: recentQueries });
  const server = await startStubServer({
    products: [
      buildProduct({ title: 'سماعات لاسلكية', categoryId: 'electronics' }),
      buildProduct({ title: 'غلاية ماء', categoryId: 'kitchen' }),
    ],
  });
  const services = await renderApp(server);
  await screen.findByRole('radio', { name: 'المطبخ' });
  await openTab('البحث');
  return { server, services };
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function getSentQueries(server: StubServer) {
  return server.getRequests('searchProducts').map(({ query }) => query.q);
}

test('fast typing sends only the last text, trimmed', async () => {
  const { server } = await openSearch();

  ['سم', 'سماع', ' سماعات '].forEach(typeText);

  expect(await screen.findByRole('button', HEADPHONES_CARD)).toBeOnTheScreen();
  expect(getSentQueries(server)).toEqual(['سماعات']);
});

test('one letter is not searched for, even when submitted', async () => {
  const { server } = await openSearch();

  typeText('س ');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  typeText('غلاية');

  await screen.findByRole('button', KETTLE_CARD);
  expect(getSentQueries(server)).toEqual(['غلاية']);
});

test('the field accepts no more than the 200 characters of the API', async () => {
  await openSearch();

  expect(screen.getByRole('searchbox')).toHaveProp('maxLength', 200);
});

test('a slow earlier response does not replace a later one', async () => {
  const { server, services } = await openSearch();
  const releaseEarlierSearch = server.delay('searchProducts');
  typeText('سماعات');
  await waitFor(() => expect(getSentQueries(server)).toHaveLength(1));
  server.delay('searchProducts')();
  typeText('غلاية');
  await screen.findByRole('button', KETTLE_CARD);

  releaseEarlierSearch();
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

  expect(screen.getByRole('button', KETTLE_CARD)).toBeOnTheScreen();
  expect(screen.queryByRole('button', HEADPHONES_CARD)).toBeNull();
});

test('no results under a filter offers to clear the filters', async () => {
  await openSearch();
  fireEvent.press(screen.getByRole('radio', { name: 'المطبخ' }));
  typeText('سماعات');

  fireEvent.press(await screen.findByRole('button', { name: 'مسح الفلاتر' }));

  expect(await screen.findByRole('button', HEADPHONES_CARD)).toBeOnTheScreen();
});

test('the chosen sort replaces relevance', async () => {
  const { server } = await openSearch();
  typeText('سماعات');
  await screen.findByRole('button', HEADPHONES_CARD);

  fireEvent.press(screen.getByRole('button', { name: 'الترتيب: الأنسب' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'الأقل سعرًا' }));

  await waitFor(() =>
    expect(server.getRequests('searchProducts').map(({ query }) => query.sort)).toEqual([
      'relevance',
      'price_asc',
    ]),
  );
});

describe('offline', () => {
  test('the field is disabled, with a message', async () => {
    const { server } = await openSearch();

    disconnectNetwork(server);

    expect(screen.getByRole('searchbox')).toBeDisabled();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('a search that failed runs again on reconnection', async () => {
    const { server } = await openSearch();
    server.fail('all', 'no_network');
    typeText('سماعات');
    await screen.findByText(OFFLINE_MESSAGE);

    reconnectNetwork(server);

    expect(await screen.findByRole('button', HEADPHONES_CARD)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  test('a submitted query is listed', async () => {
    await openSearch();
    typeText('غلاية');

    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    fireEvent.press(screen.getByRole('button', { name: 'مسح النص' }));

    expect(screen.getByRole('button', { name: 'غلاية' })).toBeOnTheScreen();
  });

  test('a query whose result was opened is saved', async () => {
    await openSearch();
    typeText('غلاية');

    fireEvent.press(await screen.findByRole('button', KETTLE_CARD));

    expect(useRecentSearchesStore.getState().queries).toEqual(['غلاية']);
  });

  test('a half-typed query is not saved', async () => {
    await openSearch();
    typeText('غلا');
    await screen.findByRole('button', KETTLE_CARD);

    await openTab('العروض');

    expect(useRecentSearchesStore.getState().queries).toEqual([]);
  });

  test('pressing one searches for it', async () => {
    await openSearch(['غلاية']);

    fireEvent.press(screen.getByRole('button', { name: 'غلاية' }));

    expect(await screen.findByRole('button', KETTLE_CARD)).toBeOnTheScreen();
  });

  test('removing one keeps the others', async () => {
    await openSearch(['غلاية', 'عطر']);

    fireEvent.press(screen.getByRole('button', { name: 'حذف «غلاية» من عمليات البحث' }));

    expect(screen.queryByRole('button', { name: 'غلاية' })).toBeNull();
    expect(screen.getByRole('button', { name: 'عطر' })).toBeOnTheScreen();
  });
});
