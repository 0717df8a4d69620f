import type { FetchQueryOptions } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createDatabase } from '@/lib/database/database';
import { createSqlJsDriver } from '@/test/sqlJsDriver';

import { createQueryClient } from './queryClient';
import { createQueryPersister, MAX_SAVED_QUERY_COUNT } from './queryPersister';

async function saveQueries(responses: unknown[]) {
  const database = createDatabase(createSqlJsDriver());
  const persister = createQueryPersister(database);
  const queryClient = createQueryClient();
  for (const [index, data] of responses.entries()) {
    const options: FetchQueryOptions = { queryKey: [index], queryFn: () => data, persister };
    await queryClient.fetchQuery(options);
  }
  queryClient.clear();

  return async () => {
    const rows = await database.execute<{ value: string }>(
      'SELECT value FROM saved_queries ORDER BY rowid',
    );
    return rows.map(({ value }) => JSON.parse(value).state.data);
  };
}

test('only the most recently saved queries are kept', async () => {
  const responses = Array.from({ length: MAX_SAVED_QUERY_COUNT + 2 }, (_, index) => index);

  const readSavedData = await saveQueries(responses);

  await waitFor(async () => expect(await readSavedData()).toEqual(responses.slice(2)));
});

test('a paged list is saved with its first three pages', async () => {
  const pages = [1, 2, 3, 4, 5];

  const readSavedData = await saveQueries([{ pages, pageParams: pages }]);

  await waitFor(async () =>
    expect(await readSavedData()).toEqual([{ pages: [1, 2, 3], pageParams: [1, 2, 3] }]),
  );
});
