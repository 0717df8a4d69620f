import Papa from 'papaparse';

interface SplitResult {
  records: string[][];
  /** The text from the start of a record whose quoted field is still open. */
  remainder: string;
}

/** Splits the records before the first quoting error, and returns that error's code. */
function splitWellQuoted(text: string, delimiter: string): SplitResult & { errorCode?: string } {
  const records: string[][] = [];
  let offset = 0;
  let errorCode: string | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }, parser) => {
      errorCode = errors[0]?.code;
      if (errorCode !== undefined) {
        parser.abort();
      } else if (offset < text.length) {
        records.push(data);
        offset = meta.cursor;
      }
    },
  });
  return { records, remainder: text.slice(offset), errorCode };
}

/** Splits whole lines, each ending in LF, into records of cells. */
export function splitRecords(lines: string, delimiter: string): SplitResult {
  const records: string[][] = [];
  // Papa Parse opens a quoted field only directly after the delimiter.
  let text = lines.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');
  for (;;) {
    const result = splitWellQuoted(text, delimiter);
    for (const record of result.records) records.push(record);
    if (result.errorCode !== 'InvalidQuotes') return { records, remainder: result.remainder };

    // In a title such as `"Pro" blender` the quotes are text. Read as quoting, they would swallow
    // the following rows.
    const lineEnd = result.remainder.indexOf('\n');
    records.push(result.remainder.slice(0, lineEnd).split(delimiter));
    text = result.remainder.slice(lineEnd + 1);
  }
}
