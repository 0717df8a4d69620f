import { OperatorError } from '../lib/errors.js';
import type { RejectionLog } from '../modules/imports/rejectionLog.js';

const EXAMPLE_COUNT_PER_CODE = 3;

/** Aligns `rows` in columns. The first row is the header. */
export function formatTable(rows: (string | number)[][]): string[] {
  const textRows = rows.map((row) => row.map(String));
  const widths: number[] = [];
  for (const row of textRows) {
    row.forEach((text, index) => (widths[index] = Math.max(widths[index] ?? 0, text.length)));
  }
  return textRows.map((row) =>
    row
      .map((text, index) => text.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

/** Groups rejections by code, the most frequent first, with a few examples of each. */
export function formatRejections({ rejectedCountsByCode, rejections }: RejectionLog): string[] {
  return Object.entries(rejectedCountsByCode)
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .flatMap(([code, count]) => {
      const examples = rejections
        .filter((rejection) => rejection.code === code)
        .slice(0, EXAMPLE_COUNT_PER_CODE)
        .map(({ rowNumber, id, reason }) => `  row ${rowNumber}${id ? ` (${id})` : ''}: ${reason}`);
      const omittedCount = count - examples.length;
      const omission = omittedCount > 0 ? [`  and ${omittedCount} more`] : [];
      return ['', `${code}: ${count} rejected`, ...examples, ...omission];
    });
}

/** Fails the command when the file had rows and none of them was usable. */
export function assertSomeRowAccepted(result: { rowCount: number; rejectedCount: number }): void {
  if (result.rowCount > 0 && result.rejectedCount === result.rowCount) {
    throw new OperatorError(`All ${result.rowCount} rows were rejected, so nothing was imported`);
  }
}
