import { resolve } from 'node:path';

import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';

import type { MarketDate } from '../lib/marketDate.js';
import { isUrl } from '../modules/feeds/openSource.js';
import { DATE_ORDERS, type DateOrder } from '../modules/feeds/values/date.js';

export interface FileOptions {
  encoding?: string;
  dateOrder?: DateOrder;
}

export function parseDateArgument(text: string): MarketDate {
  if (z.iso.date().safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected an existing date as YYYY-MM-DD.');
}

export function parseCountArgument(text: string): number {
  if (/^[1-9]\d{0,5}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected an integer from 1 to 999999.');
}

function parseEncodingArgument(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new InvalidArgumentError('Expected an encoding such as utf-8, windows-1256 or utf-16le.');
  }
}

export function createEncodingOption(description: string): Option {
  return new Option('--encoding <label>', description).argParser(parseEncodingArgument);
}

export function createDateOrderOption(): Option {
  return new Option('--date-order <order>', 'how to read a date such as 01/02/2027').choices(
    DATE_ORDERS,
  );
}

export function resolveLocation(location: string, workingDirectory: string): string {
  return isUrl(location) ? location : resolve(workingDirectory, location);
}
