import { isStoredNumber } from '@site-audit/core';
import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null | undefined;

/** Without it, Excel reads UTF-8 as a legacy code page. */
export const BYTE_ORDER_MARK = '\ufeff';

const MOST_CELLS_KEPT = 20_000;

/** A spreadsheet runs a cell that begins like a formula. An apostrophe keeps it text; `-18` needs none. */
function asText(cell: string): string {
  return /^(?:\s*[=+\-@＝＋－＠]|[\t\r])/.test(cell) && !isStoredNumber(cell) ? `'${cell}` : cell;
}

// Text is quoted when it holds anything that some spreadsheet takes for the end of a cell.
const OPTIONS = { eof: false, quoted_match: /[\r\n\t;]/, cast: { string: asText } };

const encoded = new Map<Cell, string>();

/** Nearly every cell repeats: an audit's down its rows, and a question's in each audit. */
function encode(cell: Cell): string {
  let text = encoded.get(cell);
  if (text === undefined) {
    if (encoded.size >= MOST_CELLS_KEPT) encoded.clear();
    encoded.set(cell, (text = stringify([[cell]], OPTIONS)));
  }
  return text;
}

export const csvRow = (cells: Cell[]) => `${cells.map(encode).join(',')}\r\n`;
