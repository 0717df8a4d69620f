import { beforeEach, describe, expect, test } from 'vitest';

import { addStore, STORE_ID } from '../../../test/catalogFactories.js';
import { createTestDevice } from '../../../test/deviceFactories.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { stores } from '../../db/schema/stores.js';
import { announceNewCoupons } from '../alerts/broadcasts.js';
import type { CouponItem } from '../feeds/rowTypes.js';
import { saveCoupons } from './saveCoupons.js';

const context = setUpTestContext();

const YESTERDAY = new Date('2027-02-28T09:00:00Z');
const TOMORROW = new Date('2027-03-02T09:00:00Z');

beforeEach(() => addStore(context));

function createRow(fields: Partial<CouponItem>, index: number) {
  const defaults = { storeId: STORE_ID, code: 'SOUND15', descriptionAr: 'خصم ١٥٪ على السماعات' };
  return {
    rowNumber: index + 1,
    item: { ...defaults, startsAt: null, expiresAt: null, ...fields },
  };
}

function importCoupons(...items: Partial<CouponItem>[]) {
  return saveCoupons(context, items.map(createRow));
}

async function listCoupons() {
  return (await createTestApi(context).get('/coupons').expect(200)).body.items;
}

describe('GET /coupons', () => {
  test('a coupon without dates starts at its import and comes with its store', async () => {
    await importCoupons({});

    expect(await listCoupons()).toEqual([
      {
        id: expect.any(String),
        storeId: STORE_ID,
        store: { id: STORE_ID, name: 'متجر المدار', logoUrl: null },
        code: 'SOUND15',
        descriptionAr: 'خصم ١٥٪ على السماعات',
        startsAt: '2027-03-01T09:00:00.000Z',
        expiresAt: null,
      },
    ]);
  });

  test('an expired coupon is hidden', async () => {
    await importCoupons({ expiresAt: YESTERDAY });

    expect(await listCoupons()).toEqual([]);
  });

  test('a coupon that has not started is hidden', async () => {
    await importCoupons({ startsAt: TOMORROW });

    expect(await listCoupons()).toEqual([]);
  });

  test("a disabled store's coupon is hidden", async () => {
    await importCoupons({});
    await context.database.update(stores).set({ isEnabled: false });

    expect(await listCoupons()).toEqual([]);
  });
});

describe('saveCoupons', () => {
  test('a known store and code is updated and keeps its id', async () => {
    await importCoupons({});
    const [{ id }] = await listCoupons();

    await importCoupons({ descriptionAr: 'شحن مجاني' });

    expect(await listCoupons()).toMatchObject([{ id, descriptionAr: 'شحن مجاني' }]);
  });

  test('two stores can use one code', async () => {
    await addStore(context, { id: 'other' });

    await importCoupons({}, { storeId: 'other' });

    expect(await listCoupons()).toHaveLength(2);
  });

  test('a row of an unknown store is rejected, and the others are saved', async () => {
    expect(await importCoupons({ storeId: 'unknown' }, {})).toMatchObject({
      importedCount: 1,
      rejections: [{ rowNumber: 1, code: 'unknown_store' }],
    });
  });

  test('the first row of a repeated code wins', async () => {
    const result = await importCoupons({ descriptionAr: 'الأول' }, { descriptionAr: 'الثاني' });

    expect(result.rejections).toMatchObject([{ rowNumber: 2, code: 'repeated_code' }]);
    expect(await listCoupons()).toMatchObject([{ descriptionAr: 'الأول' }]);
  });

  test('a file that fails after its first batch saves nothing', async () => {
    function* readTruncatedFile() {
      for (let index = 0; index < 1500; index += 1) yield createRow({ code: `C${index}` }, index);
      throw new Error('Truncated');
    }

    await expect(saveCoupons(context, readTruncatedFile())).rejects.toThrow('Truncated');

    expect(await listCoupons()).toEqual([]);
  });
});

describe('announceNewCoupons', () => {
  const device = createTestDevice(context);
  beforeEach(async () => {
    await device.register();
  });

  async function announceAndListInbox() {
    await announceNewCoupons(context);
    return device.listInbox();
  }

  test('a new coupon gives an inbox item that points to it', async () => {
    await importCoupons({});
    const [{ id }] = await listCoupons();

    expect(await announceAndListInbox()).toMatchObject([
      {
        type: 'coupon',
        couponId: id,
        productId: null,
        title: 'كوبون جديد من متجر المدار',
        body: 'خصم ١٥٪ على السماعات',
      },
    ]);
  });

  test('two workers and a repeated import announce a coupon once', async () => {
    await importCoupons({});
    await Promise.all([announceNewCoupons(context), announceNewCoupons(context)]);

    await importCoupons({});

    expect(await announceAndListInbox()).toHaveLength(1);
  });

  test('a future coupon is announced when it starts', async () => {
    await importCoupons({ startsAt: TOMORROW });
    expect(await announceAndListInbox()).toEqual([]);

    context.advanceDays(1);
    expect(await announceAndListInbox()).toHaveLength(1);
  });

  test('an expired code that is issued again is announced again', async () => {
    await importCoupons({ expiresAt: TOMORROW });
    await announceNewCoupons(context);
    context.advanceDays(10);

    await importCoupons({ expiresAt: null });

    expect(await announceAndListInbox()).toHaveLength(2);
  });
});
