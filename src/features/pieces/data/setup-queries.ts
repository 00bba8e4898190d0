import type { SqlConnection } from '@core/database';

import { getSetupKey, type Piece } from '../domain';
import { NEWEST_FIRST, OLDEST_FIRST, selectFirstPiece, selectPieces } from './piece-records';

export interface SetupCriteria {
  minPieceCount: number;
  limit: number;
}

export function listLatestPiecePerCustomSetup(
  connection: SqlConnection,
  { minPieceCount, limit }: SetupCriteria,
): Promise<Piece[]> {
  return selectPieces(
    connection,
    `WHERE rowid IN (
       WITH recent_setups AS (
         SELECT setup_key FROM pieces
         WHERE is_sample = 0 AND preset_key IS NULL
         GROUP BY preset_key, setup_key
         HAVING COUNT(*) >= ?
         ORDER BY MAX(performed_at_ms) DESC
         LIMIT ?
       )
       SELECT (
         SELECT rowid FROM pieces
         WHERE is_sample = 0 AND setup_key = recent_setups.setup_key
         ORDER BY ${NEWEST_FIRST} LIMIT 1
       ) FROM recent_setups
     ) ORDER BY ${NEWEST_FIRST}`,
    [minPieceCount, limit],
  );
}

export function findLatestRepeatedPresetPiece(connection: SqlConnection): Promise<Piece | null> {
  return selectFirstPiece(
    connection,
    `INDEXED BY pieces_by_date
     WHERE is_sample = 0 AND preset_key IS NOT NULL AND EXISTS (
       SELECT 1 FROM pieces AS other
       WHERE other.is_sample = 0 AND other.setup_key = pieces.setup_key AND other.id <> pieces.id
     ) ORDER BY ${NEWEST_FIRST}`,
  );
}

export function listRecentPiecesOfSetup(
  connection: SqlConnection,
  setupKey: string,
  limit: number,
): Promise<Piece[]> {
  return selectPieces(
    connection,
    `WHERE is_sample = 0 AND setup_key = ? ORDER BY ${NEWEST_FIRST} LIMIT ?`,
    [setupKey, limit],
  );
}

export function findPreviousPieceOfSetup(
  connection: SqlConnection,
  piece: Piece,
): Promise<Piece | null> {
  return selectFirstPiece(
    connection,
    `WHERE is_sample = ? AND setup_key = ? AND (${OLDEST_FIRST}) < (?, ?, ?)
     ORDER BY ${NEWEST_FIRST}`,
    [
      Number(piece.isSample),
      getSetupKey(piece),
      Date.parse(piece.performedAt),
      piece.createdAt,
      piece.id,
    ],
  );
}
