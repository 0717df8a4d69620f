import { hash } from 'node:crypto';

import { DomUtils, parseDocument } from 'htmlparser2';
import { describe, expect, it } from 'vitest';

import {
  addStore,
  getProductId,
  importDays,
  importItems,
  repeatDays,
} from '../../../test/catalogFactories.js';
import { createTestApi, PUBLIC_BASE_URL } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = setUpTestContext();
const api = createTestApi(context);

async function getPage() {
  const response = await api.get(`/p/${await getProductId(context)}`);
  const document = parseDocument(response.text);
  const findElements = (tagName: string) => DomUtils.getElementsByTagName(tagName, document);
  const listAttributes = (tagName: string) => findElements(tagName).map(({ attribs }) => attribs);
  const getText = (tagName: string) => DomUtils.textContent(findElements(tagName));
  return { response, listAttributes, getText };
}

describe('GET /p/{id}', () => {
  it('describes the deal in Open Graph tags', async () => {
    const imageUrl = 'https://store.example/kettle.jpg';
    await importItems(context, [
      { title: 'إبريق شاي', price: 75, advertisedPrice: 100, imageUrls: [imageUrl] },
    ]);

    expect((await getPage()).listAttributes('meta')).toEqual(
      expect.arrayContaining([
        { property: 'og:title', content: 'إبريق شاي' },
        { property: 'og:description', content: '٧٥ ر.س في متجر المدار، خصم ٢٥٪ (قيد التحقق)' },
        { property: 'og:image', content: imageUrl },
        { property: 'og:url', content: `${PUBLIC_BASE_URL}/p/${await getProductId(context)}` },
      ]),
    );
  });

  it('strikes the old price', async () => {
    await importItems(context, [{ price: 75, advertisedPrice: 100 }]);

    expect((await getPage()).getText('s')).toBe('١٠٠');
  });

  it.each([
    [{ price: 400, advertisedPrice: 500 }, /خصم حقيقي.*كان ٥٠٠ ر\.س، فالخصم الفعلي ٢٠٪/s],
    [{ price: 450, advertisedPrice: 900 }, /خصم مبالغ فيه.*فالخصم الفعلي ١٠٪/s],
    [{ price: 500, advertisedPrice: 900 }, /لا خصم فعلي.*لم نسجّل/s],
  ])('gives the status and evidence of %o after 30 days at 500', async (lastDay, expectedText) => {
    await importDays(context, [...repeatDays(30, { price: 500 }), lastDay]);

    expect((await getPage()).getText('main')).toMatch(expectedText);
  });

  it('says when the lowest price has never changed', async () => {
    await importDays(context, repeatDays(7, { price: 500 }));

    expect((await getPage()).getText('main')).toContain('أقل سعر، لم يتغيّر');
  });

  it('says when the product is out of stock', async () => {
    await importItems(context, [{ inStock: false }]);

    expect((await getPage()).getText('main')).toContain('نفدت الكمية');
  });

  it('breaks the price line across days without a point', async () => {
    await importDays(context, repeatDays(2, { price: 700 }));
    context.advanceDays(2);
    await importDays(context, repeatDays(2, { price: 500 }));

    const line = (await getPage()).listAttributes('path').find((path) => path.class === 'line');

    expect(line?.d?.match(/M/g)).toHaveLength(2);
  });

  it('has no chart for a single point', async () => {
    await importItems(context, [{}]);

    expect((await getPage()).getText('main')).not.toContain('السعر في آخر ثلاثين يومًا');
  });

  it('links to the store and to the app', async () => {
    await importItems(context, [{ buyUrl: 'https://store.example/item?a=1&b=2' }]);

    expect((await getPage()).listAttributes('a')).toMatchObject([
      { href: 'https://store.example/item?a=1&b=2', rel: 'nofollow sponsored noopener' },
      { href: `laqta://product/${await getProductId(context)}` },
    ]);
  });

  it.each([true, false])(
    'with isAffiliate %s, discloses a commission or not',
    async (isAffiliate) => {
      await addStore(context, { isAffiliate });
      await importItems(context, [{}]);

      expect((await getPage()).getText('main').includes('رابطًا بعمولة')).toBe(isAffiliate);
    },
  );

  it('shows markup from a feed as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const url = `https://store.example/${markup}`;
    await addStore(context, { name: markup });
    await importItems(context, [{ title: markup, buyUrl: url, imageUrls: [url] }]);

    const page = await getPage();

    expect(page.getText('h1')).toBe(markup);
    expect(page.listAttributes('script')).toEqual([]);
  });

  it('allows only its own style sheet and pictures', async () => {
    await importItems(context, [{}]);

    const page = await getPage();

    const styleHash = hash('sha256', page.getText('style'), 'base64');
    expect(page.response.get('Content-Security-Policy')).toContain(
      `default-src 'none'; style-src 'sha256-${styleHash}'; img-src https: http:`,
    );
  });

  it('answers a 404 page for a product that left the feed', async () => {
    await importItems(context, [{}]);
    await importItems(context, [{ externalId: 'other' }]);

    const page = await getPage();

    expect(page.response).toMatchObject({ status: 404, type: 'text/html' });
    expect(page.getText('h1')).toBe('هذا العرض لم يعد متاحًا');
  });

  it('answers the 404 page for a malformed id', async () => {
    expect(await api.get('/p/abc%00')).toMatchObject({ status: 404, type: 'text/html' });
  });
});

describe('app association files', () => {
  it('associates shared links with the iOS app', async () => {
    const configuredApi = createTestApi(context, { IOS_APP_ID: 'ABCDE12345.app.laqta' });

    const response = await configuredApi.get('/.well-known/apple-app-site-association');

    expect(response.body.applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.laqta'], components: [{ '/': '/p/*' }] },
    ]);
  });

  it('associates the site with each Android certificate', async () => {
    const configuredApi = createTestApi(context, {
      ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02',
    });

    const response = await configuredApi.get('/.well-known/assetlinks.json');

    expect(response.body).toMatchObject([
      { target: { package_name: 'app.laqta', sha256_cert_fingerprints: ['AA:01', 'BB:02'] } },
    ]);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'answers 404 for %s without its setting',
    async (fileName) => {
      expect((await api.get(`/.well-known/${fileName}`)).status).toBe(404);
    },
  );
});
