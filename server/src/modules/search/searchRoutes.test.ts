import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  addStore,
  createFeedItem,
  importDays,
  importItems,
  repeatDays,
  type ItemFields,
} from '../../../test/catalogFactories.js';
import { createTestApi } from '../../../test/testApi.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { searchDocuments } from '../../db/schema/search.js';
import { reindexAllTitles } from './searchIndex.js';
import { LEADING_DOCUMENT_COUNT } from './searchProducts.js';

const context = setUpTestContext();
const api = createTestApi(context);

const KETTLE = 'إبريق كهربائي للقهوة سعة 2 لتر';

function importProducts(...products: (string | ItemFields)[]) {
  const items = products.map((product, index) => ({
    externalId: `sku-${index}`,
    ...(typeof product === 'string' ? { title: product } : product),
  }));
  return importItems(context, items);
}

async function searchTitles(q: string, parameters = {}) {
  const response = await api
    .get('/search')
    .query({ q, ...parameters })
    .expect(200);
  return response.body.items.map((item: { title: string }) => item.title);
}

describe('matching', () => {
  it.each(['ابريق', 'إِبْرِيق', 'ابـريق', 'القهوه', 'سعه ٢ لتر'])(
    'finds the kettle by %s',
    async (query) => {
      await importProducts(KETTLE, 'كوب زجاج');

      expect(await searchTitles(query)).toEqual([KETTLE]);
    },
  );

  it.each([
    ['ى for ي', 'كرسى', 'كرسي مكتب'],
    ['bidi marks', '\u200fكرسي\u200e', 'كرسي مكتب'],
    ['another letter case', 'NIMBUS', 'حذاء Nimbus'],
    ['another word order', 'مكتب كرسي', 'كرسي مكتب'],
    ['word prefixes', 'كر مك', 'كرسي مكتب'],
    ['ال in the query', 'المكتب', 'كرسي مكتب'],
    ['وال in the title', 'بشرة', 'زيت الشعر والبشرة'],
    ['بال in the title', 'بخار', 'منظف بالبخار'],
    ['لل in the query', 'للمطبخ', 'رف المطبخ'],
    ['لل before a word that starts with ل', 'لابتوب', 'حقيبة للابتوب'],
    ['ل before a known name', 'iphone', 'جراب لآيفون 16'],
    ['an article before ألعاب in the title', 'العاب', 'صندوق الألعاب'],
    ['an article before ألعاب in the query', 'الألعاب', 'صندوق ألعاب'],
    ['the start of a word that begins with ال', 'الو', 'علبة ألوان'],
    ['an article and one letter', 'الم', 'كرسي المكتب'],
    ['a trailing bare article', 'كرسي ال', 'كرسي المكتب'],
    ['a preposition that the title lacks', 'خلاط من براون', 'خلاط براون'],
    ['digits attached in the query', 'ايفون16', 'آيفون 16'],
    ['digits attached in the title', '128 جيجا', 'ذاكرة 128جيجا'],
    ['a unit in the other script', '128جيجا', 'Memory 128GB'],
    ['an Arabic spelling of a Latin name', 'ايفون', 'Apple iPhone 16'],
    ['a Latin spelling of an Arabic name', 'samsung', 'ثلاجة سامسونغ'],
    ['the start of a name in the other script', 'سامسو', 'Samsung TV'],
    ['one word for two', 'لابتوب', 'لاب توب خفيف'],
    ['two words for one', 'لاب توب', 'لابتوب خفيف'],
    ['a Latin word attached to an Arabic letter', 'usb', 'منفذ HDMI وUSB'],
    ['a plus sign in a model name', 's25 بلس', 'Galaxy S25+'],
    ['a regional synonym', 'جوال', 'موبايل نوكيا'],
    ['a word for phone that the title implies', 'جوال', 'جالاكسي A16 ثنائي الشريحة'],
  ])('matches %s', async (_, query, title) => {
    await importProducts(title, 'كوب زجاج');

    expect(await searchTitles(query)).toEqual([title]);
  });

  it('requires every word', async () => {
    await importProducts('كرسي مكتب', 'كرسي حديقة');

    expect(await searchTitles('كرسي مكتب')).toEqual(['كرسي مكتب']);
  });

  it('does not read the start of ألوان as an article', async () => {
    await importProducts('علبة ألوان', 'شاي وانغ');

    expect(await searchTitles('الوان')).toEqual(['علبة ألوان']);
  });

  it('matches a finished number as a whole', async () => {
    await importProducts('قدر 2 لتر', 'قدر 20 لتر');

    expect(await searchTitles('2 لتر')).toEqual(['قدر 2 لتر']);
  });

  it('finds the last word of a 1,000-character title', async () => {
    const title = `${'ص'.repeat(994)} مصباح`;
    await importProducts(title);

    expect(await searchTitles('مصباح')).toEqual([title]);
  });
});

describe('spelling correction', () => {
  it.each([
    ['wrong', 'مصياح'],
    ['missing', 'مصاح'],
    ['extra', 'مصبباح'],
    ['swapped', 'مبصاح'],
  ])('corrects one %s letter', async (_, query) => {
    await importProducts('مصباح مكتب');

    expect(await searchTitles(query)).toEqual(['مصباح مكتب']);
  });

  it('corrects a name that the titles spell in the other script', async () => {
    await importProducts('Samsung TV');

    expect(await searchTitles('سامسونح')).toEqual(['Samsung TV']);
  });

  it('corrects a mistake that forms another known word', async () => {
    await importProducts('زيت شعر', 'بطاقة سعر');

    expect(await searchTitles('زيت سعر')).toEqual(['زيت شعر']);
  });

  it('corrects a two-letter word among three others', async () => {
    await importProducts('لوح تقطيع خشب كبير');

    expect(await searchTitles('وح تقطيع خشب كبير')).toEqual(['لوح تقطيع خشب كبير']);
  });

  it('does not correct a two-letter word alone', async () => {
    await importProducts('لوح تقطيع');

    expect(await searchTitles('وح')).toEqual([]);
  });

  it('prefers the correction with the most results', async () => {
    await importProducts('مفتاح باب', 'مصباح مكتب', 'مصباح سقف');

    expect(await searchTitles('مفباح')).toEqual(['مصباح مكتب', 'مصباح سقف']);
  });

  it.each([
    ['two wrong letters', 'مسياح'],
    ['a wrong digit', 'مصباح 451'],
  ])('does not correct %s', async (_, query) => {
    await importProducts('مصباح 450');

    expect(await searchTitles(query)).toEqual([]);
  });

  it('does not correct a known product name that the catalog lacks', async () => {
    await importProducts('ساحة لعب');

    expect(await searchTitles('ساعة')).toEqual([]);
  });

  it('does not correct a query that matches', async () => {
    await importProducts('زيت شعر', 'بطاقة سعر');

    expect(await searchTitles('شعر')).toEqual(['زيت شعر']);
  });

  it('does not correct a query whose results a filter removes', async () => {
    await importProducts({ title: 'زيت شعر', categoryId: 'beauty' }, 'قارئ سعر');

    expect(await searchTitles('شعر', { category: 'electronics' })).toEqual([]);
  });

  it('does not correct a query past its last page', async () => {
    await importProducts('زيت شعر', 'قارئ سعر', 'بطاقة سعر');

    expect(await searchTitles('شعر', { page: 2, pageSize: 1 })).toEqual([]);
  });
});

describe('relevance', () => {
  const PHONE = 'أبل آيفون 16 برو ماكس سعة 256 جيجابايت تيتانيوم مع جراب هدية';

  it.each([
    ['a phone before its case', 'ايفون', PHONE, 'جراب ايفون'],
    ['a phone before a case that names it first', 'ايفون', PHONE, 'iPhone 16 Case'],
    ['a phone before its case while the name is typed', 'ايفو', PHONE, 'جراب ايفون'],
    ['a case before a phone that includes one', 'جراب ايفون', 'كفر شفاف ايفون', 'ايفون مع جراب'],
    ['a laptop before its memory', 'لابتوب', 'لابتوب خفيف 14 بوصة', 'رام لابتوب'],
    ['a monitor before a laptop that has one', 'شاشة', 'شاشة منحنية 27 بوصة', 'لابتوب شاشة لمس'],
    ['an exact title before a synonym', 'جوال نوكيا', 'جوال نوكيا', 'هاتف نوكيا'],
    ['a whole word before a prefix', 'فرن', 'فرن غاز كبير', 'خبز فرنسي'],
    ['adjacent words before separate ones', 'ايفون 16', 'ايفون 16 برو ماكس', 'ايفون 8 ذاكرة 16'],
    ['a shorter title first', 'ايفون', 'ايفون 16', 'ايفون 16 برو ماكس'],
  ])('ranks %s', async (_, query, firstTitle, secondTitle) => {
    await importProducts(secondTitle, firstTitle);

    expect(await searchTitles(query)).toEqual([firstTitle, secondTitle]);
  });

  it('ranks a product before a far cheaper item that names it', async () => {
    await importProducts(
      { title: 'نظارة ايفون', price: 40 },
      { title: 'ابل ايفون 16', price: 3500 },
    );

    expect(await searchTitles('ايفون')).toEqual(['ابل ايفون 16', 'نظارة ايفون']);
  });

  it('ranks a product in stock before one that is not', async () => {
    await importProducts({ title: 'كوب ورق', inStock: false }, 'كوب زجاج');

    expect(await searchTitles('كوب')).toEqual(['كوب زجاج', 'كوب ورق']);
  });
});

describe('filters, sorts and pages', () => {
  it('filters by category', async () => {
    await importProducts({ title: 'ميزان طعام', categoryId: 'kitchen' }, 'ميزان حقائب');

    expect(await searchTitles('ميزان', { category: 'kitchen' })).toEqual(['ميزان طعام']);
  });

  it.each([
    [400, [KETTLE]],
    [500, []],
  ])('applies the genuine filter after a week at 500, then %i', async (price, expectedTitles) => {
    await importDays(context, [
      ...repeatDays(7, { title: KETTLE, price: 500 }),
      { title: KETTLE, price },
    ]);

    expect(await searchTitles('ابريق', { discountStatus: 'genuine' })).toEqual(expectedTitles);
  });

  it.each([
    ['discount', ['كوب زجاج', 'كوب ورق', 'كوب خزف']],
    ['price_asc', ['كوب ورق', 'كوب زجاج', 'كوب خزف']],
    ['price_desc', ['كوب خزف', 'كوب زجاج', 'كوب ورق']],
  ])('sorts by %s', async (sort, expectedTitles) => {
    await importProducts(
      { title: 'كوب ورق', price: 9, advertisedPrice: 10 },
      { title: 'كوب خزف', price: 30 },
      { title: 'كوب زجاج', price: 20, advertisedPrice: 40 },
    );

    expect(await searchTitles('كوب', { sort })).toEqual(expectedTitles);
  });

  it('sorts by newest', async () => {
    await importProducts('كوب ورق');
    context.advanceDays(1);
    await importProducts('كوب ورق', 'كوب زجاج');

    expect(await searchTitles('كوب', { sort: 'newest' })).toEqual(['كوب زجاج', 'كوب ورق']);
  });

  it('pages the results', async () => {
    await importProducts('كوب ورق', 'كوب زجاج', 'كوب خزف');
    const getPage = async (page: number) =>
      (await api.get('/search').query({ q: 'كوب', pageSize: 2, page })).body;

    expect([await getPage(1), await getPage(2)]).toMatchObject([
      { items: [{ title: 'كوب ورق' }, { title: 'كوب زجاج' }], hasNextPage: true },
      { items: [{ title: 'كوب خزف' }], hasNextPage: false },
    ]);
  });

  it('omits a disabled store', async () => {
    await addStore(context, { isEnabled: false });
    await importProducts(KETTLE);

    expect(await searchTitles('ابريق')).toEqual([]);
  });

  it('keeps a store that has left Deals for its age', async () => {
    await importProducts(KETTLE);
    context.advanceDays(10);

    expect(await searchTitles('ابريق')).toEqual([KETTLE]);
  });
});

describe('in a catalog larger than the leading documents', () => {
  const cups = Array.from({ length: LEADING_DOCUMENT_COUNT + 10 }, (_, index) => ({
    title: `كوب ${index + 1}`,
    price: index + 1,
  }));

  it('continues the order on the page that crosses their end', async () => {
    await importProducts(...cups);
    const pageSize = 7;
    const page = Math.ceil(LEADING_DOCUMENT_COUNT / pageSize);

    const titles = await searchTitles('كوب', { sort: 'price_asc', page, pageSize });

    const expectedCups = cups.slice((page - 1) * pageSize, page * pageSize);
    expect(titles).toEqual(expectedCups.map(({ title }) => title));
  });

  it('ranks a product that lies beyond them before the accessories among them', async () => {
    const cases = cups.map(({ title }) => ({ title: `جراب ايفون ${title}` }));
    await importProducts(...cases, { title: 'ابل ايفون 16', inStock: false });

    expect(await searchTitles('ايفون', { pageSize: 1 })).toEqual(['ابل ايفون 16']);
  });
});

describe('indexing', () => {
  it('lets a store import words that an unfinished import of another store also adds', async () => {
    await importItems(context, [{ title: 'مصباح' }], { storeId: 'other' });
    async function* readRows() {
      // More rows than one batch, so that the first batch is indexed before the feed ends.
      for (let rowNumber = 1; rowNumber <= 5000; rowNumber += 1) {
        yield {
          rowNumber,
          item: createFeedItem({ externalId: `sku-${rowNumber}`, title: KETTLE }),
        };
      }
      await importItems(context, [{ title: KETTLE }], { storeId: 'other' });
    }

    const result = await importItems(context, [], { openRows: readRows });

    expect(result.importedCount).toBe(5000);
  });

  it('rebuilds the index from the stored titles', async () => {
    await importProducts(KETTLE);
    await context.database.update(searchDocuments).set({ lexemes: '' });

    await reindexAllTitles(context.database);

    expect(await searchTitles('ابريق')).toEqual([KETTLE]);
  });

  it('finds a product by its new title', async () => {
    await importProducts('كوب ورق');
    await importProducts('كوب زجاج');

    expect(await searchTitles('زجاج')).toEqual(['كوب زجاج']);
  });

  it('no longer finds a product by its old title', async () => {
    await importProducts('كوب ورق');
    await importProducts('كوب زجاج');

    expect(await searchTitles('ورق')).toEqual([]);
  });

  it('omits a product that left the feed', async () => {
    await importProducts('كوب ورق', 'كوب زجاج');
    await importProducts('كوب ورق');

    expect(await searchTitles('كوب')).toEqual(['كوب ورق']);
  });

  it('sorts by the new price', async () => {
    await importProducts({ title: 'كوب ورق', price: 10 }, { title: 'كوب زجاج', price: 20 });
    await importProducts({ title: 'كوب ورق', price: 30 }, { title: 'كوب زجاج', price: 20 });

    expect(await searchTitles('كوب', { sort: 'price_asc' })).toEqual(['كوب زجاج', 'كوب ورق']);
  });
});

describe('unusual input', () => {
  it.each([
    ['punctuation', '؟!،.'],
    ['emoji', '😀🎁'],
    ['NUL', '\0\0'],
    ['tsquery operators', "a:* & !(b | 'c\\ <-> d"],
    ['a hundred one-letter words', 'a ب '.repeat(50)],
    ['one 200-letter word', 'ص'.repeat(200)],
    ['ligatures that expand to many words', 'ﷺ'.repeat(200)],
  ])('finds nothing for %s', async (_, query) => {
    await importProducts(KETTLE);

    expect(await searchTitles(query)).toEqual([]);
  });

  it('finds nothing for an encoded lone surrogate', async () => {
    const response = await api.get('/search?q=%ED%A0%80%ED%A0%80').expect(200);

    expect(response.body.items).toEqual([]);
  });

  it.each([
    ['one character', 'ك'],
    ['201 characters', 'ك'.repeat(201)],
    ['a repeated parameter', ['كوب', 'ورق']],
  ])('refuses %s', async (_, q) => {
    const response = await api.get('/search').query({ q });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('answers 200 or 400 to any text', async () => {
    await importProducts(KETTLE);

    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 60 }), async (q) => {
        expect([200, 400]).toContain((await api.get('/search').query({ q })).status);
      }),
    );
  });
});
