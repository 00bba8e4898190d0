import { formatCount } from '@shared/utils';

import { type CsvRecord, parseRecords } from './csv-records';
import { detectFileLayout, findMissingColumns } from './file-layout';
import type { ImportFormat } from './import-format';
import type { ProgressReporter } from './progress-reporter';
import { normalizeColumnName, type TableRow } from './table-row';

interface Table {
  format: ImportFormat;
  rows: TableRow[];
}

interface Header {
  columnIndexes: Map<string, number>;
  columnCount: number;
  /** The number of cells up to the last required column. Excel can omit empty cells after it. */
  minCellCount: number;
  /** True if a space follows each delimiter. That space is then not part of a value either. */
  isPadded: boolean;
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function createHeader(cells: string[], format: ImportFormat): Header {
  const names = cells.map(normalizeColumnName);
  const requiredIndexes = format.requiredColumns.map((column) =>
    names.indexOf(normalizeColumnName(column)),
  );
  return {
    columnIndexes: new Map(names.map((name) => [name, names.indexOf(name)])),
    columnCount: cells.length,
    minCellCount: Math.max(...requiredIndexes) + 1,
    isPadded: cells.slice(1).every((cell) => cell.startsWith(' ')),
  };
}

function findStructureError(
  { cells, hasQuoteError }: CsvRecord,
  header: Header,
  isUnterminated: boolean,
): string | null {
  if (hasQuoteError) {
    const laterLineCount =
      cells
        .join('')
        .trim()
        .split(/[\r\n]+/).length - 1;
    return laterLineCount === 0
      ? "a quotation mark isn't closed"
      : `a quotation mark isn't closed, which also hides ${formatCount(laterLineCount, 'line')} after it`;
  }
  if (cells.length < (isUnterminated ? header.columnCount : header.minCellCount)) {
    return `cut off after ${cells.length} of ${header.columnCount} columns`;
  }
  if (!isBlank(cells.slice(header.columnCount))) {
    return `${cells.length} values for ${header.columnCount} columns`;
  }
  return null;
}

/** Returns the rows below the header, without empty rows and repeated headers. */
export async function readTable(text: string, reportProgress: ProgressReporter): Promise<Table> {
  const { format, delimiter } = detectFileLayout(text);
  const records = await parseRecords(text, delimiter, reportProgress);
  const hasFinalLineBreak = text.endsWith('\n') || text.endsWith('\r');
  const finalCell = records.at(-1)?.cells.at(-1)?.trim() ?? '';
  const isFinalCellComplete =
    text.endsWith('"') || finalCell === '' || format.completeValuePattern.test(finalCell);

  const rows: TableRow[] = [];
  let header: Header | null = null;
  for (const [index, record] of records.entries()) {
    const { cells } = record;
    if (findMissingColumns(cells, format).length === 0) {
      header = createHeader(cells, format);
    } else if (header && !isBlank(cells)) {
      const isUnterminated = index === records.length - 1 && !hasFinalLineBreak;
      rows.push({
        rowNumber: index + 1,
        cells: header.isPadded ? cells.map((cell) => cell.replace(/^ /, '')) : cells,
        columnIndexes: header.columnIndexes,
        structureError: findStructureError(record, header, isUnterminated),
        isLastCellUnterminated: isUnterminated && !isFinalCellComplete,
      });
    }
  }
  return { format, rows };
}
