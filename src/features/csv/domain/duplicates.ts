import { findRepeatedRow, formatTitle, type Piece } from '@features/pieces/domain';
import { getLocalDate } from '@shared/utils';

import type { ImportFile, UnusableRow } from './read-import-file';

/** The pieces of the log, and the new pieces of the files that were matched so far. */
interface PieceIndex {
  piecesById: Map<string, Piece>;
  realPieceCountsByKey: Map<string, number>;
}

interface MatchResult {
  newPieces: Piece[];
  duplicateCount: number;
  conflictingRows: UnusableRow[];
}

const SAMPLE_CONFLICT_REASON = 'an edited sample; remove the sample pieces, then import again';

function getContentKey(piece: Piece): string {
  // The Logbook does not list unequal intervals, so they are compared as a set without rows.
  const ignoresRows = piece.distanceM !== null && findRepeatedRow(piece.intervalRows) === null;
  const title = formatTitle(ignoresRows ? { ...piece, intervalRows: [] } : piece);
  return `${getLocalDate(piece.performedAt)}|${title}|${piece.splitTenths}`;
}

function incrementCount(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

function addPiece(index: PieceIndex, piece: Piece): void {
  index.piecesById.set(piece.id, piece);
  if (!piece.isSample) {
    incrementCount(index.realPieceCountsByKey, getContentKey(piece));
  }
}

export function createPieceIndex(storedPieces: Piece[]): PieceIndex {
  const index: PieceIndex = { piecesById: new Map(), realPieceCountsByKey: new Map() };
  for (const piece of storedPieces) {
    addPiece(index, piece);
  }
  return index;
}

/** Every install gives its samples the same ids, so an equal id does not mean the edit is stored. */
function conflictsWithSample(piece: Piece, index: PieceIndex): boolean {
  const storedPiece = index.piecesById.get(piece.id);
  const isEdited = piece.updatedAt !== piece.createdAt;
  return isEdited && storedPiece?.isSample === true && storedPiece.createdAt !== piece.createdAt;
}

/** Separates the new pieces of `file` from its duplicates, and adds the new ones to `index`. */
export function matchFile(file: ImportFile, index: PieceIndex): MatchResult {
  const result: MatchResult = { newPieces: [], duplicateCount: 0, conflictingRows: [] };
  const rowCountsByKey = new Map<string, number>();

  /** Each known piece matches one row at most, so two identical pieces on one day both arrive. */
  function matchContent(piece: Piece): boolean {
    const key = getContentKey(piece);
    return incrementCount(rowCountsByKey, key) <= (index.realPieceCountsByKey.get(key) ?? 0);
  }

  for (const { rowNumber, piece } of file.usableRows) {
    if (conflictsWithSample(piece, index)) {
      result.conflictingRows.push({ rowNumber, reason: SAMPLE_CONFLICT_REASON });
    } else if (file.format.hasPieceIds ? index.piecesById.has(piece.id) : matchContent(piece)) {
      result.duplicateCount += 1;
    } else {
      result.newPieces.push(piece);
      addPiece(index, piece);
    }
  }
  return result;
}
