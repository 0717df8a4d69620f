import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProduct } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import { createSqlJsDriver } from '@/test/sqlJsDriver';
import { startStubServer } from '@/test/stubServer';
import { returnToForeground } from '@/test/userActions';

const OFFLINE_BANNER = /نعرض البيانات المحفوظة/;

/** Views one deal, then closes the app. */
async function viewDealsEarlier() {
  const server = await startStubServer({ products: [buildProduct({ title: 'مقلاة هوائية' })] });
  const sqlite = createSqlJsDriver();
  await renderApp(server, { sqlite });
  await waitFor(() => {
    const [result] = sqlite.files.get('laqta.db')!.exec('SELECT key FROM saved_queries');
    expect(String(result?.values)).toContain('deals');
  });
  screen.unmount();
  return { server, sqlite };
}

test('saved deals show before any response, then refresh', async () => {
  const { server, sqlite } = await viewDealsEarlier();
  server.data.products = [buildProduct({ title: 'غلاية' })];
  const release = server.delay('all');

  await renderApp(server, { sqlite });
  expect(await screen.findByText(/مقلاة هوائية/)).toBeOnTheScreen();

  release();
  expect(await screen.findByText(/غلاية/)).toBeOnTheScreen();
});

test.each([
  ['no_network', /^لا يوجد اتصال/],
  ['captive_portal', /^لا يوجد اتصال/],
  ['rate_limited', /^خلل مؤقت من جهتنا/],
  ['internal_error', /^خلل مؤقت من جهتنا/],
  ['database_unavailable', /^خلل مؤقت من جهتنا/],
] as const)(
  '%s gives the saved deals with a banner that names the cause',
  async (failure, cause) => {
    const { server, sqlite } = await viewDealsEarlier();
    server.fail('all', failure);

    await renderApp(server, { sqlite });

    expect(await screen.findByText(OFFLINE_BANNER)).toHaveTextContent(cause);
    expect(screen.getByText(/مقلاة هوائية/)).toBeOnTheScreen();
  },
);

test('the app refreshes and drops the banner when the server answers again', async () => {
  const { server, sqlite } = await viewDealsEarlier();
  server.fail('all', 'database_unavailable');
  await renderApp(server, { sqlite });
  await screen.findByText(OFFLINE_BANNER);
  server.data.products = [buildProduct({ title: 'غلاية' })];

  server.recover();

  // Nothing prompts the recovery, so this waits for the periodic health check.
  expect(await screen.findByText(/غلاية/)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('a successful retry ends the offline state without a health check', async () => {
  const server = await startStubServer({ products: [buildProduct({ title: 'غلاية' })] });
  server.fail('all', 'database_unavailable');
  server.delay('getHealth');
  const { queryClient } = await renderApp(server);
  const retryButton = await screen.findByRole('button', { name: 'إعادة المحاولة' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.recover();

  fireEvent.press(retryButton);

  expect(await screen.findByText(/غلاية/)).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('deals load with a corrupt database', async () => {
  const { server, sqlite } = await viewDealsEarlier();
  await sqlite.writeFile('laqta.db', new Uint8Array(4096).fill(7));

  await renderApp(server, { sqlite });

  expect(await screen.findByText(/مقلاة هوائية/)).toBeOnTheScreen();
});

test('deals load when no database can be opened', async () => {
  const server = await startStubServer({ products: [buildProduct({ title: 'مقلاة هوائية' })] });
  const sqlite = createSqlJsDriver();
  jest.spyOn(sqlite, 'openDatabaseAsync').mockRejectedValueOnce(new Error('disk is full'));

  await renderApp(server, { sqlite });

  expect(await screen.findByText(/مقلاة هوائية/)).toBeOnTheScreen();
});

test('deals do not wait for the registration', async () => {
  const server = await startStubServer({ products: [buildProduct({ title: 'مقلاة هوائية' })] });
  server.delay('registerDevice');

  await renderApp(server);

  expect(await screen.findByText(/مقلاة هوائية/)).toBeOnTheScreen();
});

test('a failed registration is retried on a return to the foreground', async () => {
  const server = await startStubServer();
  server.fail('registerDevice', 'internal_error');
  await renderApp(server);
  await waitFor(() => expect(server.getRequests('registerDevice')).not.toEqual([]));
  server.recover();

  returnToForeground();

  await waitFor(() => expect(Object.keys(server.data.devices)).toHaveLength(1));
});
