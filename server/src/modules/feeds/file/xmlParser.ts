import { Parser } from 'htmlparser2';

import { OperatorError } from '../../../lib/errors.js';
import { quoteValue } from '../../../lib/quoteValue.js';
import { MAX_ROW_LENGTH, MAX_XML_DEPTH } from '../limits.js';
import { memoizeParser } from '../values/memoize.js';
import type { Layout, RawRow, RowParser } from './rawRow.js';

const ROOT_NAME = /^(?:\w+:)?(?:rss|feed|rdf)$/i;
const ITEM_NAME = /^(?:\w+:)?(?:item|entry)$/i;

interface OpenItem {
  depth: number;
  names: string[];
  cells: string[];
}

/**
 * Parses RSS or Atom. Each child of an item is a cell, and rows are numbered by item.
 *
 * htmlparser2 tolerates the bare `&` and the stray tags of real feeds. It ignores DTDs, so it
 * expands no declared entity, external or recursive.
 */
export class XmlParser<Field extends string> implements RowParser<Field> {
  private readonly parser = new Parser(
    {
      onopentagname: (name) => this.openElement(name),
      onattribute: (name, value) => this.readAttribute(name, value),
      ontext: (text) => this.appendText(text),
      onclosetag: () => this.closeElement(),
    },
    { xmlMode: true },
  );
  private readonly getLayout: (joinedNames: string) => Layout<Field>;
  private rootName: string | undefined;
  private depth = 0;
  private item: OpenItem | undefined;
  private rowNumber = 0;
  private completedRows: RawRow<Field>[] = [];
  private charactersSinceLastRow = 0;

  constructor(createLayout: (names: string[]) => Layout<Field>) {
    this.getLayout = memoizeParser((joinedNames) => createLayout(joinedNames.split(' ')));
  }

  write(text: string): RawRow<Field>[] {
    this.parser.write(text);
    const rows = this.completedRows;
    this.completedRows = [];
    this.charactersSinceLastRow = rows.length > 0 ? 0 : this.charactersSinceLastRow + text.length;
    if (this.charactersSinceLastRow > MAX_ROW_LENGTH) {
      throw new OperatorError(
        `Item ${this.rowNumber + 1} is not closed within the limit of ${MAX_ROW_LENGTH} characters`,
      );
    }
    return rows;
  }

  // `parser.end()` is not called, because it closes open elements and so hides truncation.
  end(): RawRow<Field>[] {
    if (this.rootName === undefined || this.depth > 0) {
      throw new OperatorError(
        `The file is truncated: it ends after ${this.rowNumber} items without closing its root element`,
      );
    }
    return [];
  }

  private openElement(name: string): void {
    this.depth += 1;
    if (this.depth > MAX_XML_DEPTH) {
      throw new OperatorError(`The XML is nested deeper than the limit of ${MAX_XML_DEPTH}`);
    }
    if (this.rootName === undefined) {
      if (!ROOT_NAME.test(name)) {
        throw new OperatorError(`The root element is ${quoteValue(name)}; expected rss or feed`);
      }
      this.rootName = name;
    }

    const isItemChild = this.item?.depth === this.depth - 1;
    if (this.item && !isItemChild) return;
    if (ITEM_NAME.test(name)) {
      // The previous item is still open if its end tag is missing.
      this.completeItem();
      this.item = { depth: this.depth, names: [], cells: [] };
    } else if (this.item) {
      this.item.names.push(name);
      this.item.cells.push('');
    }
  }

  /** Reads Atom's `<link rel="alternate" href="…"/>`, and discards links of other relations. */
  private readAttribute(name: string, value: string): void {
    const { item } = this;
    if (item?.depth !== this.depth - 1) return;
    if (name === 'href') this.appendText(value);
    if (name === 'rel' && value !== 'alternate') item.names[item.names.length - 1] = '';
  }

  private appendText(text: string): void {
    const { item } = this;
    if (item && this.depth > item.depth) item.cells[item.cells.length - 1] += text;
  }

  private closeElement(): void {
    if (this.item?.depth === this.depth) this.completeItem();
    this.depth -= 1;
  }

  private completeItem(): void {
    if (!this.item) return;
    this.rowNumber += 1;
    const layout = this.getLayout(this.item.names.join(' '));
    this.completedRows.push({ rowNumber: this.rowNumber, layout, cells: this.item.cells });
    this.item = undefined;
  }
}
