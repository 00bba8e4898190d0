import { ImportError } from './import-error';

export interface TableRow {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: number;
  cells: string[];
  /** The index in `cells` of each normalized column name. */
  columnIndexes: Map<string, number>;
  /** Why the cells cannot be matched to the columns; null if they can. */
  structureError: string | null;
  /** True if the file ends inside the last cell, so that "50" may be the start of "5000". */
  isLastCellUnterminated: boolean;
}

export interface CellType<Value> {
  /** Returns null for malformed text. */
  parse(text: string): Value | null;
  /** Completes the message "… isn't", as in "a whole number". */
  description: string;
}

const MAX_QUOTED_LENGTH = 30;

export function normalizeColumnName(name: string): string {
  return name.trim().toLowerCase().replace(/\s+/g, '_');
}

function getColumnIndex(row: TableRow, column: string): number {
  return row.columnIndexes.get(normalizeColumnName(column)) ?? -1;
}

/** Returns the cell unchecked, or an empty string if the file has no such column. */
export function getRawText(row: TableRow, column: string): string {
  return row.cells[getColumnIndex(row, column)] ?? '';
}

/** Keeps whitespace. Removes NUL characters, at which SQLite would truncate the text. */
export function readText(row: TableRow, column: string): string {
  if (row.isLastCellUnterminated && getColumnIndex(row, column) === row.cells.length - 1) {
    throw new ImportError(`${column} may be cut off, as the file ends without a line break`);
  }
  return getRawText(row, column).replaceAll('\0', '');
}

/** Returns null for an empty cell, and throws for a malformed one. */
export function readOptional<Value>(
  row: TableRow,
  column: string,
  type: CellType<Value>,
): Value | null {
  const text = readText(row, column).trim();
  if (text === '') {
    return null;
  }
  const value = type.parse(text);
  if (value === null) {
    const excerpt = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
    throw new ImportError(`${column} “${excerpt}” isn't ${type.description}`);
  }
  return value;
}

export function readRequired<Value>(row: TableRow, column: string, type: CellType<Value>): Value {
  const value = readOptional(row, column, type);
  if (value === null) {
    throw new ImportError(`${column} is empty`);
  }
  return value;
}
