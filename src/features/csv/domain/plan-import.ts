import type { PickedFile } from '@core/services';
import type { Piece } from '@features/pieces/domain';

import { createPieceIndex, matchFile } from './duplicates';
import { getImportErrorMessage } from './import-error';
import {
  type ImportFile,
  type ImportOptions,
  readImportFile,
  type UnusableRow,
} from './read-import-file';

/** New pieces, duplicates, other machines and unusable rows add up to the rows of the file. */
export interface FilePlan {
  name: string;
  formatName: string;
  newPieces: Piece[];
  duplicateCount: number;
  /** The machine of each row that was not rowed on an indoor rower. */
  otherMachines: string[];
  unusableRows: UnusableRow[];
}

export interface UnreadableFile {
  name: string;
  reason: string;
}

export interface ImportPlan {
  files: FilePlan[];
  unreadableFiles: UnreadableFile[];
}

function planFiles(files: ImportFile[], storedPieces: Piece[]): FilePlan[] {
  const index = createPieceIndex(storedPieces);
  // Backups go first: a Logbook row can match a restored piece, but not the reverse.
  const orderedFiles = [
    ...files.filter((file) => file.format.hasPieceIds),
    ...files.filter((file) => !file.format.hasPieceIds),
  ];

  return orderedFiles.map((file) => {
    const { newPieces, duplicateCount, conflictingRows } = matchFile(file, index);
    return {
      name: file.name,
      formatName: file.format.name,
      newPieces,
      duplicateCount,
      otherMachines: file.otherMachines,
      unusableRows: [...file.unusableRows, ...conflictingRows].sort(
        (a, b) => a.rowNumber - b.rowNumber,
      ),
    };
  });
}

/** Determines what importing `pickedFiles` would add to `storedPieces`. Writes nothing. */
export async function planImport(
  pickedFiles: PickedFile[],
  storedPieces: Piece[],
  options: ImportOptions,
): Promise<ImportPlan> {
  const files: ImportFile[] = [];
  const unreadableFiles: UnreadableFile[] = [];

  for (const [index, pickedFile] of pickedFiles.entries()) {
    try {
      const file = await readImportFile(pickedFile, {
        ...options,
        reportProgress: (ratio) => options.reportProgress((index + ratio) / pickedFiles.length),
      });
      files.push(file);
    } catch (error) {
      unreadableFiles.push({ name: pickedFile.name, reason: getImportErrorMessage(error) });
    }
  }
  return { files: planFiles(files, storedPieces), unreadableFiles };
}

export function listNewPieces(plan: ImportPlan): Piece[] {
  return plan.files.flatMap((file) => file.newPieces);
}
