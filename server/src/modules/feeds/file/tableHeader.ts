import { OperatorError } from '../../../lib/errors.js';
import type { Market } from '../../../lib/market.js';
import { quoteValue } from '../../../lib/quoteValue.js';
import { REPLACEMENT_CHARACTER } from '../values/text.js';
import { createLayout, type FileFormat, type Layout } from './rawRow.js';
import { splitRecords } from './splitRecords.js';

const DELIMITERS = [',', ';', '\t', '|', '؛', '،'];
const MAX_HEADER_LINE_NUMBER = 30;

export interface Header<Field extends string> {
  lineNumber: number;
  delimiter: string;
  layout: Layout<Field>;
}

function describeUnknownText(text: string): string {
  if (text.startsWith('PK\x03\x04')) return 'The file is a ZIP or Excel archive; save it as CSV';
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes('\0')) {
    return "The text cannot be decoded; set the file's encoding with --encoding, such as windows-1256 or utf-16le";
  }
  return 'docs/feeds.md lists the accepted column names';
}

/** Finds the first line of `text` that, split by some delimiter, names every required column. */
export function findHeader<Field extends string>(
  text: string,
  format: FileFormat<Field>,
  market: Market,
): Header<Field> {
  const lines = text.split(/\r\n?|\n/, MAX_HEADER_LINE_NUMBER);
  let closest = { line: '', missingFields: format.requiredFields };
  for (const [lineIndex, line] of lines.entries()) {
    // UTF-16 read as UTF-8 has a NUL beside each letter, which name matching would ignore.
    if (line.includes('\0')) continue;
    for (const delimiter of DELIMITERS.filter((candidate) => line.includes(candidate))) {
      const [cells = []] = splitRecords(`${line}\n`, delimiter).records;
      const names = cells.map((cell) => cell.trim());
      const layout = createLayout(names, format, market);
      const missingFields = format.requiredFields.filter(
        (field) => layout.indexesByField[field].length === 0,
      );
      if (missingFields.length === 0) return { lineNumber: lineIndex + 1, delimiter, layout };
      if (missingFields.length < closest.missingFields.length) closest = { line, missingFields };
    }
  }
  // Text without any known column is not quoted: a server's error page can repeat the API key.
  const subject = closest.line === '' ? 'The file' : `The header ${quoteValue(closest.line)}`;
  throw new OperatorError(
    `${subject} has no column for ${closest.missingFields.join(', ')}. ${describeUnknownText(text)}`,
  );
}
