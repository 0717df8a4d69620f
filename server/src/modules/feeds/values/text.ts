import { stripVTControlCharacters } from 'node:util';

import { decodeHTMLStrict } from 'entities/decode';

import { splitNormalizedWords, toAsciiDigits } from '../../../lib/arabicText.js';
import { MAX_ID_LENGTH, MAX_TEXT_LENGTH } from '../limits.js';
import { InvalidValueError } from './invalidValue.js';

/** What a TextDecoder writes for bytes that are invalid in its encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const NON_ASCII = /[^ -~]/;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}]/gu;
const BIDI_CONTROLS = /\p{Bidi_Control}/gu;
const IRREGULAR_SPACING = /[\s\p{Cc}]{2,}|[^\S ]|\p{Cc}/gu;
const HTML_TAGS = /<\/?(?:a|b|br|div|em|font|h\d|i|p|span|strong|sub|sup|u)(?:[\s/][^<>]*)?>/gi;
// Most titles hold only these characters, and testing for them is faster than cleaning.
const NEEDS_CLEANING = /[^ -%'-;=-~،ء-ي]| {2}/;

/** For text that outlives its row: V8 keeps a whole chunk of the file alive for one substring. */
export function copyText(text: string): string {
  return Buffer.from(text).toString();
}

/** Maps digits of any script and width to ASCII, and removes invisible characters. */
export function normalizeSymbols(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return toAsciiDigits(text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '')).trim();
}

/** Returns one key for all spellings of a name: `Sale Price`, `sale_price`, `salePrice`. */
export function toLookupKey(text: string): string {
  return splitNormalizedWords(text).join('');
}

function assertStorable(text: string, maxLength: number): void {
  if (text === '') throw new InvalidValueError('missing_value', 'has no visible text');
  if (text.length > maxLength) {
    throw new InvalidValueError('field_too_long', `is longer than ${maxLength} characters`);
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new InvalidValueError(
      'undecodable_text',
      "cannot be decoded; set the file's encoding with --encoding, such as windows-1256",
    );
  }
}

function cleanText(text: string): string {
  return decodeHTMLStrict(stripVTControlCharacters(text))
    .replace(HTML_TAGS, ' ')
    .replace(BIDI_CONTROLS, '')
    .replace(IRREGULAR_SPACING, ' ')
    .normalize('NFC')
    .trim();
}

/** Parses a title or a description into one line of plain text. */
export function parseDisplayText(text: string): string {
  const displayText = NEEDS_CLEANING.test(text) ? cleanText(text) : text;
  assertStorable(displayText, MAX_TEXT_LENGTH);
  return displayText;
}

/** Parses a coupon code, which must stay exactly as the store wrote it. */
export function parseCode(text: string): string {
  const code = text.replace(INVISIBLE_CHARACTERS, '').trim();
  assertStorable(code, MAX_ID_LENGTH);
  return code;
}

/** Parses a product's or a store's id. */
export function parseId(text: string): string {
  // Data tools write the integer 12 as 12.0.
  const id = normalizeSymbols(text).replace(/^(\d+)\.0$/, '$1');
  assertStorable(id, MAX_ID_LENGTH);
  if (/^\d\.\d+E\+\d+$/i.test(id)) {
    throw new InvalidValueError(
      'invalid_id',
      'was rounded by a spreadsheet; format the column as text',
    );
  }
  return copyText(id);
}

const GTIN_LENGTH = 14;

/** Returns the GTIN padded to 14 digits, or null for other text and for fillers such as 00000000. */
export function parseGtin(text: string): string | null {
  const digits = normalizeSymbols(text).replace(/[ ,-]|\.0$/g, '');
  const isGtin = /^\d{8,14}$/.test(digits) && !/^(\d)\1+$/.test(digits);
  return isGtin ? digits.padStart(GTIN_LENGTH, '0') : null;
}
