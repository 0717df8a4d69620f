import type { Market } from '../../../lib/market.js';
import { quoteValue } from '../../../lib/quoteValue.js';
import { MAX_FIELD_LENGTH } from '../limits.js';
import { isMarketCurrency } from '../values/currency.js';
import { InvalidValueError } from '../values/invalidValue.js';
import { memoizeParser } from '../values/memoize.js';
import { toLookupKey } from '../values/text.js';

export interface FileFormat<Field extends string> {
  /** The names that a field's column can have, the preferred one first. */
  columnNames: Record<Field, readonly string[]>;
  /** The fields whose columns identify a table's header row. */
  requiredFields: Field[];
  /** The field that names a row in a rejection. */
  idField: Field;
}

/** Where a file keeps each field. */
export interface Layout<Field extends string> {
  names: string[];
  /** Indexes into `names` and into a row's cells, the preferred column first. */
  indexesByField: Record<Field, number[]>;
}

/** One row of a table or one item of an XML feed, as text. */
export interface RawRow<Field extends string> {
  rowNumber: number;
  layout: Layout<Field>;
  cells: string[];
  /** Set when the cells do not line up with the layout. */
  error?: InvalidValueError;
}

/** Turns the successive chunks of a file's text into rows. Throws when the file is unreadable. */
export interface RowParser<Field extends string> {
  write(text: string): RawRow<Field>[];
  end(): RawRow<Field>[];
}

// An XML feed has a layout for each combination of optional elements.
const toNameKey = memoizeParser(toLookupKey);

/** Returns the keys of `g:price (SAR)`: `gprice` and `price`. */
function toColumnKeys(name: string, market: Market): string[] {
  const [, bareName = name, unit = ''] = /^([^(]+)\(([^(]+)\)$/.exec(name) ?? [];
  const fullName = unit !== '' && isMarketCurrency(unit, market) ? bareName : name;
  return [toNameKey(fullName), toNameKey(fullName.replace(/^\w+:/, ''))];
}

export function createLayout<Field extends string>(
  names: string[],
  { columnNames }: FileFormat<Field>,
  market: Market,
): Layout<Field> {
  const keysByIndex = names.map((name) => toColumnKeys(name, market));
  const findIndexes = (knownName: string): number[] => {
    const knownKey = toNameKey(knownName);
    return keysByIndex.flatMap((keys, index) => (keys.includes(knownKey) ? [index] : []));
  };
  const entries = Object.entries<readonly string[]>(columnNames).map(([field, knownNames]) => [
    field,
    [...new Set(knownNames.flatMap(findIndexes))],
  ]);
  return { names, indexesByField: Object.fromEntries(entries) as Record<Field, number[]> };
}

/** Returns the non-empty texts of all the columns of `field`. */
export function getTexts<Field extends string>(row: RawRow<Field>, field: Field): string[] {
  return row.layout.indexesByField[field]
    .map((index) => row.cells[index]?.trim() ?? '')
    .filter((text) => text !== '' && text.length <= MAX_FIELD_LENGTH);
}

/** Returns the first value of `field` for which `parse` is not null, or null without one. */
export function parseField<Field extends string, Value>(
  row: RawRow<Field>,
  field: Field,
  parse: (text: string) => Value | null,
): Value | null {
  for (const index of row.layout.indexesByField[field]) {
    const text = row.cells[index]?.trim();
    if (!text) continue;
    try {
      if (text.length > MAX_FIELD_LENGTH) {
        throw new InvalidValueError(
          'field_too_long',
          `is longer than ${MAX_FIELD_LENGTH} characters`,
        );
      }
      const value = parse(text);
      if (value !== null) return value;
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      throw new InvalidValueError(error.code, `${field} ${quoteValue(text)} ${error.message}`);
    }
  }
  return null;
}

export function parseRequiredField<Field extends string, Value>(
  row: RawRow<Field>,
  field: Field,
  parse: (text: string) => Value,
): Value {
  const value = parseField(row, field, parse);
  if (value === null) throw new InvalidValueError('missing_value', `${field} is missing`);
  return value;
}
