import { OperatorError } from '../../../lib/errors.js';
import { MAX_ROW_LENGTH } from '../limits.js';
import { InvalidValueError } from '../values/invalidValue.js';
import type { RawRow, RowParser } from './rawRow.js';
import { splitRecords } from './splitRecords.js';
import type { Header } from './tableHeader.js';

// A CR at the end of a chunk may be the first half of a CRLF.
const CARRIAGE_RETURNS = /\r\n|\r(?!$)/g;

/** Parses CSV or TSV. Rows are numbered as a spreadsheet shows them. */
export class TableParser<Field extends string> implements RowParser<Field> {
  private pendingText = '';
  private rowNumber = 0;
  /** Rows may omit the unnamed columns that a trailing delimiter adds to the header. */
  private readonly minCellCount: number;

  constructor(private readonly header: Header<Field>) {
    this.minCellCount = header.layout.names.findLastIndex((name) => name !== '') + 1;
  }

  write(chunk: string): RawRow<Field>[] {
    const text = this.skipHeader((this.pendingText + chunk).replace(CARRIAGE_RETURNS, '\n'));
    const linesEnd = text.lastIndexOf('\n') + 1;
    const { records, remainder } = splitRecords(text.slice(0, linesEnd), this.header.delimiter);
    const rows: RawRow<Field>[] = [];
    for (const cells of records) {
      this.rowNumber += 1;
      if (cells.some((cell) => cell.trim() !== '')) rows.push(this.createRow(cells));
    }

    this.pendingText = remainder + text.slice(linesEnd);
    if (this.pendingText.length > MAX_ROW_LENGTH) {
      throw new OperatorError(
        `Row ${this.rowNumber + 1} has an unclosed quote or is longer than the limit of ${MAX_ROW_LENGTH} characters`,
      );
    }
    return rows;
  }

  end(): RawRow<Field>[] {
    const hasFinalLineEnd = this.pendingText.endsWith('\r');
    const rows = this.write('\n');
    if (this.pendingText !== '') {
      throw new OperatorError(
        `The file is truncated: a quote that opens in row ${this.rowNumber + 1} is never closed`,
      );
    }
    const lastRow = rows.at(-1);
    if (lastRow && !hasFinalLineEnd && lastRow.cells.length < this.minCellCount) {
      throw new OperatorError(
        `The file is truncated: it ends inside row ${lastRow.rowNumber}, ` +
          `after ${lastRow.cells.length} of ${this.minCellCount} columns`,
      );
    }
    return rows;
  }

  /** Drops the header and the lines above it. */
  private skipHeader(text: string): string {
    let offset = 0;
    while (this.rowNumber < this.header.lineNumber && text.includes('\n', offset)) {
      offset = text.indexOf('\n', offset) + 1;
      this.rowNumber += 1;
    }
    return text.slice(offset);
  }

  private createRow(cells: string[]): RawRow<Field> {
    const { layout, delimiter } = this.header;
    const row: RawRow<Field> = { rowNumber: this.rowNumber, layout, cells };
    const hasUnnamedValue =
      cells.length > this.minCellCount && cells.length !== layout.names.length;
    // An unquoted 1,299 would otherwise be read as a price of 1.
    if (cells.length < this.minCellCount || hasUnnamedValue) {
      row.error = new InvalidValueError(
        'column_count',
        `the row has ${cells.length} columns and the header has ${layout.names.length}; ` +
          `quote values that hold ${JSON.stringify(delimiter)} or a line break`,
      );
    }
    return row;
  }
}
