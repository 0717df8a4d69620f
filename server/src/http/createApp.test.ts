import { describe, expect, it } from 'vitest';

import { EXTERNAL_ID, importItems, STORE_ID } from '../../test/catalogFactories.js';
import { createTestApi } from '../../test/testApi.js';
import { setUpTestContext } from '../../test/testContext.js';
import { connectDatabase } from '../db/client.js';
import { toMoney } from '../lib/money.js';
import { importHistory } from '../modules/imports/importHistory.js';
import { updateStore } from '../modules/stores/storeRegistry.js';

const context = setUpTestContext();
const api = createTestApi(context);

describe('errors', () => {
  it('are application/problem+json', async () => {
    const response = await api.get('/unknown').expect(404);

    expect(response.type).toBe('application/problem+json');
  });

  it.each(['/health', '/products'])(
    'are 503 on %s while the database is unreachable',
    async (path) => {
      const database = connectDatabase(
        'postgres:///laqta?host=/nonexistent-socket-directory',
        context.logger,
      );

      const response = await createTestApi({ ...context, database }).get(path);

      expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
    },
  );
});

describe('a public response', () => {
  it('is cacheable for a minute', async () => {
    expect((await api.get('/products')).get('Cache-Control')).toBe('public, max-age=60');
  });

  it('is 304 for a matching ETag', async () => {
    const etag = (await api.get('/products')).get('ETag')!;

    expect((await api.get('/products').set('If-None-Match', etag)).status).toBe(304);
  });

  it('shows a new import at once', async () => {
    await importItems(context, [{ price: 100, advertisedPrice: 200 }]);
    await api.get('/products');
    await importItems(context, [{ price: 90, advertisedPrice: 200 }]);

    const response = await api.get('/products').set('Cache-Control', 'max-age=0');

    expect(response.body.items[0].currentPrice).toBe(90);
  });

  it('shows a backfill at once', async () => {
    await importItems(context, [{ price: 100, advertisedPrice: 200 }]);
    await api.get('/products');
    const item = { externalId: EXTERNAL_ID, date: '2027-02-01', price: toMoney(80), inStock: true };
    await importHistory(context, STORE_ID, [{ rowNumber: 1, item }]);

    expect((await api.get('/products')).body.items[0].lowestPrice).toBe(80);
  });

  it('shows a renamed store at once', async () => {
    await importItems(context, [{ advertisedPrice: 200 }]);
    await api.get('/products');
    await updateStore(context, STORE_ID, { name: 'ركن التقنية' });

    expect((await api.get('/products')).body.items[0].store.name).toBe('ركن التقنية');
  });

  it('drops a store at the moment that it becomes stale', async () => {
    await importItems(context, [{ advertisedPrice: 200 }]);
    context.setNow('2027-03-04T09:00:00Z');
    await api.get('/products');
    context.setNow('2027-03-04T09:00:01Z');

    expect((await api.get('/products')).body.items).toEqual([]);
  });

  it('is compressed when large', async () => {
    await importItems(
      context,
      ['a', 'b', 'c'].map((externalId) => ({ externalId, advertisedPrice: 200 })),
    );

    expect(
      (await api.get('/products').set('Accept-Encoding', 'gzip')).get('Content-Encoding'),
    ).toBe('gzip');
  });
});

describe('the request log', () => {
  it('holds the route template and no URL, header or address', async () => {
    await api.get('/products/12345?range=all');

    expect(JSON.parse(context.logLines.at(-1)!)).toEqual({
      level: 30,
      time: expect.any(Number),
      msg: 'Request completed',
      method: 'GET',
      route: '/products/:id',
      status: 404,
      durationMs: expect.any(Number),
    });
  });
});
