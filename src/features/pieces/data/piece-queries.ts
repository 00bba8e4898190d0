import type { SqlConnection } from '@core/database';

import type { Piece } from '../domain';
import { NEWEST_FIRST, OLDEST_FIRST, selectFirstPiece, selectPieces } from './piece-records';

export interface PieceCounts {
  realCount: number;
  sampleCount: number;
  editedSampleCount: number;
}

export function findPiece(connection: SqlConnection, pieceId: string): Promise<Piece | null> {
  return selectFirstPiece(connection, 'WHERE id = ?', [pieceId]);
}

export function findLatestRealPiece(connection: SqlConnection): Promise<Piece | null> {
  return selectFirstPiece(
    connection,
    `INDEXED BY pieces_by_date WHERE is_sample = 0 ORDER BY ${NEWEST_FIRST}`,
  );
}

export function listAllPieces(connection: SqlConnection): Promise<Piece[]> {
  return selectPieces(connection, `ORDER BY ${OLDEST_FIRST}`);
}

export function listCandidates(connection: SqlConnection): Promise<Piece[]> {
  return selectPieces(
    connection,
    `WHERE pb_candidate = 1 AND is_sample = 0 ORDER BY ${NEWEST_FIRST}`,
  );
}

export async function countPieces(connection: SqlConnection): Promise<PieceCounts> {
  const [counts] = await connection.getAllAsync<PieceCounts>(
    `SELECT
       (SELECT COUNT(*) FROM pieces) - COUNT(*) AS realCount,
       COUNT(*) AS sampleCount,
       COUNT(*) FILTER (WHERE updated_at <> created_at) AS editedSampleCount
     FROM pieces WHERE is_sample = 1`,
    [],
  );
  return counts ?? { realCount: 0, sampleCount: 0, editedSampleCount: 0 };
}
