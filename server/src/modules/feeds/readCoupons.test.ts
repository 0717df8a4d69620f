import { describe, expect, it } from 'vitest';

import { collectItems, READ_OPTIONS } from '../../../test/feedFiles.js';
import { readCoupons } from './readCoupons.js';

async function readCoupon(row: string) {
  const content = `store_id,code,description_ar,starts_at,expires_at\n${row}\n`;
  return (await collectItems(readCoupons([Buffer.from(content)], READ_OPTIONS)))[0];
}

describe('readCoupons', () => {
  it("makes dates without times cover their whole days in the market's zone", async () => {
    expect(await readCoupon('madar,EID,خصم,2027-03-01,2027-03-10')).toMatchObject({
      startsAt: new Date('2027-02-28T21:00:00Z'),
      expiresAt: new Date('2027-03-10T20:59:59.999Z'),
    });
  });

  it('reads empty dates as null', async () => {
    expect(await readCoupon('madar,EID,خصم,,')).toMatchObject({ startsAt: null, expiresAt: null });
  });

  it("keeps a code's case and digits", async () => {
    expect(await readCoupon('madar, \u200FEid٢0 ,خصم,,')).toMatchObject({ code: 'Eid٢0' });
  });

  it('rejects an expiry before the start', async () => {
    expect(await readCoupon('madar,EID,خصم,2027-03-10,2027-03-01')).toMatchObject({
      id: 'EID',
      code: 'invalid_date',
    });
  });
});
