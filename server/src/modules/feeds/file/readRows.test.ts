import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import {
  buildCsvFeed,
  buildRssFeed,
  collectRows,
  READ_OPTIONS,
  readFeedItems,
} from '../../../../test/feedFiles.js';
import { MAX_ROW_LENGTH, MAX_XML_DEPTH } from '../limits.js';
import { readHistory } from '../readHistory.js';

const CLEAN_CSV = `id,title,link,price
1,"مقلاة, سوداء",https://store.example/1,120.50
2,خلاط,https://store.example/2,99
`;
const XML_FIELDS = '<g:id>1</g:id><link>https://store.example/1</link><g:price>99</g:price>';

function replaceDelimiter(delimiter: string) {
  return CLEAN_CSV.replace(/,(?! )/g, delimiter);
}

describe('tables as people save them', () => {
  it.each([
    ['semicolons and decimal commas', replaceDelimiter(';').replace('120.50', '120,50')],
    ['tabs', replaceDelimiter('\t')],
    ['a space after each delimiter', replaceDelimiter(', ')],
    ['a BOM', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['no final line end', CLEAN_CSV.trimEnd()],
    ['header case and spaces', CLEAN_CSV.replace('id,title', ' ID , Title')],
    ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n ,,,\n')],
    ['a title above the header', `sep=,\n"قائمة الأسعار; مارس\n\n${CLEAN_CSV}`],
    ['a trailing delimiter', CLEAN_CSV.replaceAll('\n', ',\n')],
    ['a line break in a quoted value', CLEAN_CSV.replace(', ', ',\n')],
    ['gzip', gzipSync(CLEAN_CSV)],
  ])('reads a file with %s as the clean file', async (_, content) => {
    expect(await readFeedItems(content)).toEqual(await readFeedItems(CLEAN_CSV));
  });

  it('reads quotes inside an unquoted title as text', async () => {
    const items = await readFeedItems(CLEAN_CSV.replace('"مقلاة, سوداء"', '"Pro" 55" TV'));
    expect(items).toMatchObject([{ title: '"Pro" 55" TV' }, { title: 'خلاط' }]);
  });

  it('rejects a row whose unquoted price holds the delimiter', async () => {
    const items = await readFeedItems(
      'id,title,link,price,gtin\n1,خلاط,https://store.example/1,1,299,\n',
    );
    expect(items).toMatchObject([{ id: '1', code: 'column_count' }]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const items = await readFeedItems(`قائمة\n${CLEAN_CSV.replace(', ', '\n')}\n3,,,\n`);
    expect(items.at(-1)).toMatchObject({ id: '3', rowNumber: 6 });
  });

  it('keeps characters, quoted values and row numbers whole across chunks', async () => {
    const lines = Array.from({ length: 30_000 }, () => '"ع\r\nب",2027-01-31,5\r\n');
    const bytes = Buffer.from(`id,date,price\r\n${lines.join('')}`);
    const chunks = [];
    for (let offset = 0; offset < bytes.length; offset += 997) {
      chunks.push(bytes.subarray(offset, offset + 997));
    }

    const rows = await collectRows(readHistory(chunks, READ_OPTIONS));

    const item = { externalId: 'عب', date: '2027-01-31', price: 5000, inStock: true };
    expect(rows).toEqual(lines.map((_, index) => ({ rowNumber: index + 2, item })));
  });

  it('names the missing column', async () => {
    await expect(readFeedItems(CLEAN_CSV.replace('link', 'page'))).rejects.toThrow(
      'has no column for link',
    );
  });

  it('refuses an empty file', async () => {
    await expect(readFeedItems('')).rejects.toThrow('The file is empty');
  });
});

describe('encodings', () => {
  // The title is عطر in windows-1256.
  const legacyFile = Buffer.from(
    'id,title,link,price\n1,\xDA\xD8\xD1,https://store.example/1,9\n',
    'latin1',
  );

  it('decodes the given encoding', async () => {
    expect(await readFeedItems(legacyFile, { encoding: 'windows-1256' })).toMatchObject([
      { title: 'عطر' },
    ]);
  });

  it('rejects an undecodable title and names --encoding', async () => {
    expect(await readFeedItems(legacyFile)).toMatchObject([
      { reason: expect.stringContaining('--encoding') },
    ]);
  });

  it('refuses an undecodable header and names --encoding', async () => {
    await expect(readFeedItems(Buffer.from(CLEAN_CSV, 'utf16le'))).rejects.toThrow('--encoding');
  });
});

describe('XML', () => {
  it('tolerates a bare ampersand and unclosed HTML', async () => {
    const feed = buildRssFeed([
      `<title>Black & White</title><description>a<br>b</description>${XML_FIELDS}`,
    ]);
    expect(await readFeedItems(feed)).toMatchObject([{ title: 'Black & White', price: 99_000 }]);
  });

  it('expands no declared entity', async () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY inner "text"><!ENTITY outer "&inner;&inner;">]>';
    const feed = buildRssFeed([`<title>&outer;</title>${XML_FIELDS}`]).replace(
      '<rss',
      `${doctype}<rss`,
    );
    expect(await readFeedItems(feed)).toMatchObject([{ title: '&outer;' }]);
  });

  it('rejects a title with a reference to a lone surrogate', async () => {
    const feed = buildRssFeed([`<title>&#xD800;</title>${XML_FIELDS}`]);
    expect(await readFeedItems(feed)).toMatchObject([{ code: 'undecodable_text' }]);
  });

  it('refuses an HTML page', async () => {
    await expect(readFeedItems('<!doctype html><html></html>')).rejects.toThrow(
      'The root element is "html"',
    );
  });
});

describe('truncation', () => {
  it.each([
    ['an unclosed XML root', buildRssFeed([XML_FIELDS]).replace('</rss>', '</rs')],
    ['a cut gzip', gzipSync(buildCsvFeed(900)).subarray(0, -4)],
    ['an unclosed quote', `${CLEAN_CSV}3,"غلاية\n`],
    ['a last row cut short', `${CLEAN_CSV}3,غلاية,https://store.exa`],
    ['a last character cut in half', Buffer.from(buildCsvFeed(1)).subarray(0, -2)],
  ])('fails on %s', async (_, content) => {
    await expect(readFeedItems(content)).rejects.toThrow('truncated');
  });
});

describe('limits', () => {
  function* repeatForever(start: string, repeatedText: string) {
    yield Buffer.from(start);
    const chunk = Buffer.from(repeatedText.repeat(10_000));
    for (;;) yield chunk;
  }

  it.each([
    ['table row', 'id,date,price\n', 'a', MAX_ROW_LENGTH],
    ['quoted value', 'id,date,price\n"', 'a\n', MAX_ROW_LENGTH],
    ['XML comment', '<rss><!--', 'a', MAX_ROW_LENGTH],
    ['XML nesting', '<rss>', '<a>', MAX_XML_DEPTH],
  ])('stops reading an endless %s', async (_, start, repeatedText, limit) => {
    const rows = readHistory(repeatForever(start, repeatedText), READ_OPTIONS);
    await expect(collectRows(rows)).rejects.toThrow(`limit of ${limit}`);
  });
});
