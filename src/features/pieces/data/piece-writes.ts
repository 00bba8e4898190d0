import type { SqlConnection } from '@core/database';

import { isBetterResult, type Piece } from '../domain';
import { recomputePersonalBests } from './personal-best-cache';
import { findPersonalBestPiece } from './personal-best-queries';
import { countPieces, findPiece } from './piece-queries';
import { insertPieces } from './piece-records';

export interface SaveOutcome {
  isPersonalBest: boolean;
  /** True if the piece is now the personal best and beat the stored best, or there was none. */
  isNewPersonalBest: boolean;
}

export type ProgressListener = (insertedCount: number) => void;

const IMPORT_BATCH_SIZE = 200;

/** Also deletes the piece's interval rows and cached personal best, by cascade. */
async function deletePieceRecord(connection: SqlConnection, pieceId: string): Promise<Piece[]> {
  const storedPiece = await findPiece(connection, pieceId);
  if (!storedPiece) {
    return [];
  }
  await connection.runAsync('DELETE FROM pieces WHERE id = ?', [pieceId]);
  return [storedPiece];
}

export async function savePiece(connection: SqlConnection, piece: Piece): Promise<SaveOutcome> {
  const bestBeforeSave = await findPersonalBestPiece(connection, piece.presetKey);

  const deletedPieces = await deletePieceRecord(connection, piece.id);
  await insertPieces(connection, [piece]);
  await recomputePersonalBests(connection, [...deletedPieces, piece]);

  const bestAfterSave = await findPersonalBestPiece(connection, piece.presetKey);
  const isImprovement = bestBeforeSave === null || isBetterResult(piece, bestBeforeSave);
  const isPersonalBest = bestAfterSave?.id === piece.id;
  return { isPersonalBest, isNewPersonalBest: isPersonalBest && isImprovement };
}

export async function deletePiece(connection: SqlConnection, pieceId: string): Promise<void> {
  const deletedPieces = await deletePieceRecord(connection, pieceId);
  await recomputePersonalBests(connection, deletedPieces);
}

export async function importPieces(
  connection: SqlConnection,
  pieces: Piece[],
  onProgress?: ProgressListener,
): Promise<void> {
  for (let offset = 0; offset < pieces.length; offset += IMPORT_BATCH_SIZE) {
    const batch = pieces.slice(offset, offset + IMPORT_BATCH_SIZE);
    await insertPieces(connection, batch);
    onProgress?.(offset + batch.length);
  }
  await recomputePersonalBests(connection, pieces);
}

/** A bookmark is not an edit, so `updated_at` does not change. */
export async function setPbCandidate(
  connection: SqlConnection,
  pieceId: string,
  pbCandidate: boolean,
): Promise<void> {
  await connection.runAsync('UPDATE pieces SET pb_candidate = ? WHERE id = ?', [
    Number(pbCandidate),
    pieceId,
  ]);
}

export async function seedSamplePieces(connection: SqlConnection, samples: Piece[]): Promise<void> {
  const { realCount, sampleCount } = await countPieces(connection);
  if (realCount + sampleCount === 0) {
    await insertPieces(connection, samples);
  }
}

export async function deleteSamplePieces(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM pieces WHERE is_sample = 1', []);
}

export async function deleteAllPieces(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM pieces', []);
}
