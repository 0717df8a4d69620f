import { OperatorError } from '../../../lib/errors.js';
import type { Market } from '../../../lib/market.js';
import { MAX_ROW_COUNT } from '../limits.js';
import type { ParsedRow } from '../rowTypes.js';
import type { DateOrder } from '../values/date.js';
import { InvalidValueError } from '../values/invalidValue.js';
import { parseId } from '../values/text.js';
import { decodeText, type ByteSource } from './decodeText.js';
import {
  createLayout,
  parseField,
  type FileFormat,
  type RawRow,
  type RowParser,
} from './rawRow.js';
import { findHeader } from './tableHeader.js';
import { TableParser } from './tableParser.js';
import { XmlParser } from './xmlParser.js';

export interface ReadOptions {
  market: Market;
  /** A label that TextDecoder accepts. */
  encoding: string;
  dateOrder?: DateOrder;
}

function createRowParser<Field extends string>(
  firstChunk: string,
  format: FileFormat<Field>,
  market: Market,
): RowParser<Field> {
  return firstChunk.trimStart().startsWith('<')
    ? new XmlParser((names) => createLayout(names, format, market))
    : new TableParser(findHeader(firstChunk, format, market));
}

async function* readRawRowBatches<Field extends string>(
  bytes: ByteSource,
  format: FileFormat<Field>,
  { market, encoding }: ReadOptions,
): AsyncGenerator<RawRow<Field>[]> {
  let parser: RowParser<Field> | undefined;
  for await (const text of decodeText(bytes, encoding)) {
    parser ??= createRowParser(text, format, market);
    yield parser.write(text);
  }
  if (!parser) throw new OperatorError('The file is empty');
  yield parser.end();
}

function findRowId<Field extends string>(row: RawRow<Field>, idField: Field): string | null {
  try {
    return parseField(row, idField, parseId);
  } catch (error) {
    if (error instanceof InvalidValueError) return null;
    throw error;
  }
}

function parseRow<Field extends string, Item>(
  row: RawRow<Field>,
  idField: Field,
  parseItem: (row: RawRow<Field>) => Item,
): ParsedRow<Item> {
  const { rowNumber } = row;
  try {
    if (row.error) throw row.error;
    return { rowNumber, item: parseItem(row) };
  } catch (error) {
    if (!(error instanceof InvalidValueError)) throw error;
    return { rowNumber, id: findRowId(row, idField), code: error.code, reason: error.message };
  }
}

/** Streams a file's rows through `parseItem`, whose `InvalidValueError` rejects only that row. */
export async function* readRows<Field extends string, Item>(
  bytes: ByteSource,
  format: FileFormat<Field>,
  options: ReadOptions,
  parseItem: (row: RawRow<Field>) => Item,
): AsyncGenerator<ParsedRow<Item>> {
  let rowCount = 0;
  for await (const rows of readRawRowBatches(bytes, format, options)) {
    rowCount += rows.length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new OperatorError(`The file has more rows than the limit of ${MAX_ROW_COUNT}`);
    }
    for (const row of rows) yield parseRow(row, format.idField, parseItem);
  }
}
