import { describe, expect, it } from 'vitest';

import { buildRssFeed, readFeedItems } from '../../../test/feedFiles.js';
import { createMarket } from '../../lib/market.js';

const LINK = 'https://store.example/1';
const IMAGE = 'https://store.example/1.jpg';

const DISCOUNTED_ITEM = {
  externalId: '1',
  title: 'عطر ورد',
  buyUrl: LINK,
  imageUrls: [IMAGE],
  price: 80_000,
  advertisedPrice: 100_000,
  inStock: true,
};

/** Reads a one-row TSV feed that has `fields` in place of, or beside, valid ones. */
async function readRow(fields: Record<string, string>, options = {}) {
  const row = { id: '1', title: 'عطر ورد', link: LINK, price: '100', ...fields };
  const lines = [Object.keys(row), Object.values(row)].map((cells) => `${cells.join('\t')}\n`);
  return (await readFeedItems(lines.join(''), options))[0];
}

describe('feed formats', () => {
  it.each([
    [
      'Google Merchant RSS',
      buildRssFeed([
        `<g:id>1</g:id><title><![CDATA[عطر ورد]]></title><link>${LINK}</link>
         <g:shipping><g:price>15 SAR</g:price></g:shipping><g:image_link>${IMAGE}</g:image_link>
         <g:price>100 SAR</g:price><g:sale_price>80 SAR</g:sale_price>`,
      ]),
    ],
    [
      'Google Merchant Atom',
      `<feed xmlns="http://www.w3.org/2005/Atom"><entry>
         <id>tag:store.example,2027:a</id><g:id>1</g:id><title>عطر ورد</title>
         <link href="${IMAGE}" rel="enclosure"/><link rel="alternate" href="${LINK}"/>
         <g:image_link>${IMAGE}</g:image_link><g:price>100</g:price><g:sale_price>80</g:sale_price>
       </entry></feed>`,
    ],
    [
      'Admitad',
      `available;categoryId;currencyId;id;name;oldprice;picture;price;url
       true;12;SAR;1;عطر ورد;100;${IMAGE};80;${LINK}`,
    ],
    [
      'Awin',
      `aw_deep_link,product_name,merchant_product_id,merchant_image_url,search_price,rrp_price,product_price_old,currency,in_stock
       ${LINK},عطر ورد,1,${IMAGE},80.00,100.00,0.00,SAR,1`,
    ],
    [
      "a merchant's Arabic sheet",
      `رمز المنتج,إسم المنتج,السعر (ر.س),السعر المخفّض,الرابط,الصوره
       ١,عطر ورد,١٠٠,٨٠ ريال,${LINK},${IMAGE}`,
    ],
  ])('reads %s', async (_, content) => {
    expect(await readFeedItems(content)).toMatchObject([DISCOUNTED_ITEM]);
  });
});

describe('prices', () => {
  it('advertises no old price below the current one', async () => {
    expect(await readRow({ price: '130', oldprice: '80' })).toMatchObject({
      price: 130_000,
      advertisedPrice: null,
    });
  });

  it.each([
    ['2027-02-01T00:00+0300/2027-03-05T00:00+0300', 80_000],
    ['2027-02-01/2027-03-01', 80_000],
    ['2027/02/01/2027/02/28', 100_000],
    ['2027-03-02/2027-03-09', 100_000],
  ])('judges a sale of %s on 1 March', async (period, price) => {
    expect(await readRow({ sale_price: '80', sale_price_effective_date: period })).toMatchObject({
      price,
    });
  });

  it("reads prices with the market's decimals", async () => {
    const market = createMarket('OMR', 'Asia/Muscat');
    expect(await readRow({ price: '1.005 OMR' }, { market })).toMatchObject({ price: 1005 });
  });
});

describe('other fields', () => {
  it.each([
    ['out_of_stock', false],
    ['https://schema.org/InStock', true],
    ['غير متوفر', false],
    ['مُتوفّر', true],
    ['0', false],
    ['12', true],
    ['', true],
  ])('reads the availability %j as inStock %s', async (availability, inStock) => {
    expect(await readRow({ availability })).toMatchObject({ inStock });
  });

  it.each([
    ['Caf&eacute; &amp; <b>Tea</b>', 'Café & Tea'],
    ['\x1B[31mعطر\x1B[0m\0', 'عطر'],
    ['\u202Eعطر\u00A0 ورد', 'عطر ورد'],
    ['Cafe\u0301', 'Café'],
  ])('cleans the title %j', async (text, title) => {
    expect(await readRow({ title: text })).toMatchObject({ title });
  });

  it('percent-encodes an Arabic link', async () => {
    expect(await readRow({ link: 'https://store.example/ع' })).toMatchObject({
      buyUrl: 'https://store.example/%D8%B9',
    });
  });

  it('keeps only distinct http(s) images, with the commas inside their paths', async () => {
    const resizedImage = 'https://store.example/w_1,h_1/2.jpg';
    const row = await readRow({
      image_link: 'data:image/png',
      additional_image_link: `${IMAGE}, ${resizedImage},${IMAGE}`,
    });
    expect(row).toMatchObject({ imageUrls: [IMAGE, resizedImage] });
  });

  it.each([
    ['6281000000014', '06281000000014'],
    ['6,281,000,000,014', '06281000000014'],
    ['0000000000000', null],
    ['6.281E+12', null],
  ])('reads the GTIN %s as %s', async (text, gtin) => {
    expect(await readRow({ gtin: text })).toMatchObject({ gtin });
  });

  it.each([
    [{ google_product_category: '267', product_type: 'عطور' }, 'mobile_phones'],
    [{ google_product_category: '1', product_type: 'عطور' }, 'beauty'],
    [{ product_type: 'كتب' }, 'home'],
  ])(
    'takes the category from the taxonomy, then words, then the default: %j',
    async (fields, categoryId) => {
      expect(await readRow(fields)).toMatchObject({ categoryId });
    },
  );
});

describe('rejections', () => {
  it('names the row, the id, the field and its value', async () => {
    expect(await readRow({ price: '765.00 - 1,170.00' })).toEqual({
      rowNumber: 2,
      id: '1',
      code: 'price_range',
      reason: 'price "765.00 - 1,170.00" is a range',
    });
  });

  it.each([
    [{ id: '' }, 'missing_value'],
    [{ id: '6.28E+12' }, 'invalid_id'],
    [{ title: '<b></b>' }, 'missing_value'],
    [{ link: 'javascript:alert(1)' }, 'invalid_link'],
    [{ link: '/products/1' }, 'invalid_link'],
    [{ currency: 'AED' }, 'other_currency'],
    [{ sale_price: 'soon' }, 'invalid_price'],
    [{ availability: 'maybe' }, 'invalid_availability'],
    [{ sale_price: '80', sale_price_effective_date: 'March' }, 'invalid_date'],
  ])('rejects %j as %s', async (fields, code) => {
    expect(await readRow(fields)).toMatchObject({ code });
  });

  it.each(['id', 'title', 'link'])('rejects an overlong %s', async (field) => {
    expect(await readRow({ [field]: LINK.repeat(1000) })).toMatchObject({ code: 'field_too_long' });
  });

  it('rejects a row without a category when the store has no default', async () => {
    expect(await readRow({}, { defaultCategoryId: null })).toMatchObject({ code: 'no_category' });
  });

  it('puts no NUL in the id or the reason, which PostgreSQL cannot store', async () => {
    expect(await readRow({ id: '1\0', price: 'a\0' })).toMatchObject({
      id: '1',
      reason: 'price "a\\u0000" is not a number',
    });
  });
});
