import { logError } from '@core/logging';
import type { PickedFile } from '@core/services';
import type { Piece } from '@features/pieces/domain';

import { getImportErrorMessage, ImportError } from './import-error';
import type { ImportFormat, RowContent, RowContext } from './import-format';
import { findPieceError } from './piece-validation';
import type { ProgressReporter } from './progress-reporter';
import { readTable } from './read-table';
import { getRawText, type TableRow } from './table-row';
import { detectDateOrder } from './timestamps';

export interface ImportOptions extends Omit<RowContext, 'dateOrder'> {
  reportProgress: ProgressReporter;
}

interface UsableRow {
  rowNumber: number;
  piece: Piece;
}

export interface UnusableRow {
  rowNumber: number;
  reason: string;
}

/** Each row of the file is in exactly one of the three lists. */
export interface ImportFile {
  name: string;
  format: ImportFormat;
  usableRows: UsableRow[];
  otherMachines: string[];
  unusableRows: UnusableRow[];
}

const MAX_FILE_SIZE_MB = 25;
const BYTES_PER_MB = 1024 * 1024;
const ROWS_PER_PROGRESS_REPORT = 100;

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new ImportError(`This file is over the ${MAX_FILE_SIZE_MB} MB limit.`);
  }
  const bytes = await file.readBytes().catch((error: unknown) => {
    logError('PickedFile.readBytes failed', error);
    throw new ImportError("This file couldn't be opened. Save it to this phone and try again.");
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError("This file isn't UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.");
  }
}

function readValidRow(row: TableRow, format: ImportFormat, context: RowContext): RowContent {
  if (row.structureError !== null) {
    throw new ImportError(row.structureError);
  }
  const content = format.readRow(row, context);
  const pieceError = 'piece' in content ? findPieceError(content.piece) : null;
  if (pieceError !== null) {
    throw new ImportError(pieceError);
  }
  return content;
}

/** Throws an `ImportError` if the file as a whole is unreadable. */
export async function readImportFile(
  pickedFile: PickedFile,
  { reportProgress, ...options }: ImportOptions,
): Promise<ImportFile> {
  const text = await readFileText(pickedFile);
  if (text.trim() === '') {
    throw new ImportError('This file is empty.');
  }
  // Parsing is the first half of the progress, and reading the rows the second.
  const { format, rows } = await readTable(text, (ratio) => reportProgress(ratio / 2));
  if (rows.length === 0) {
    throw new ImportError('This file has a header but no rows.');
  }
  const dateOrder = detectDateOrder(rows.map((row) => getRawText(row, format.dateColumn).trim()));
  const context = { ...options, dateOrder };

  const file: ImportFile = {
    name: pickedFile.name,
    format,
    usableRows: [],
    otherMachines: [],
    unusableRows: [],
  };
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) {
      await reportProgress((1 + index / rows.length) / 2);
    }
    try {
      const content = readValidRow(row, format, context);
      if ('piece' in content) {
        file.usableRows.push({ rowNumber: row.rowNumber, piece: content.piece });
      } else {
        file.otherMachines.push(content.otherMachine);
      }
    } catch (error) {
      file.unusableRows.push({ rowNumber: row.rowNumber, reason: getImportErrorMessage(error) });
    }
  }
  return file;
}
