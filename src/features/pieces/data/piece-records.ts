import { insertRecords, type SqlConnection, type SqlValue } from '@core/database';
import { getLocalDate } from '@shared/utils';

import { getSetupKey, getTotalDistance, type Piece } from '../domain';

type PieceRecord = Omit<Piece, 'isSample' | 'pbCandidate' | 'intervalRows'> & {
  isSample: number;
  pbCandidate: number;
  intervalRowsJson: string;
};

/** `id` makes the order total, so paging, personal bests and exports are deterministic. */
export const OLDEST_FIRST = 'performed_at_ms, created_at, id';
export const NEWEST_FIRST = 'performed_at_ms DESC, created_at DESC, id DESC';

const SELECT_PIECES = `
  SELECT
    id, kind, notes,
    created_at AS createdAt,
    updated_at AS updatedAt,
    performed_at AS performedAt,
    preset_key AS presetKey,
    distance_m AS distanceM,
    duration_tenths AS durationTenths,
    split_tenths AS splitTenths,
    stroke_rate AS strokeRate,
    drag_factor AS dragFactor,
    feel_tag AS feelTag,
    is_sample AS isSample,
    pb_candidate AS pbCandidate,
    (
      SELECT json_group_array(
        json_object(
          'workDistanceM', work_distance_m,
          'workDurationTenths', work_duration_tenths,
          'splitTenths', interval_rows.split_tenths,
          'strokeRate', interval_rows.stroke_rate,
          'restTenths', rest_tenths
        ) ORDER BY row_order
      )
      FROM interval_rows WHERE piece_id = pieces.id
    ) AS intervalRowsJson
  FROM pieces`;

function deserializePiece({ intervalRowsJson, ...record }: PieceRecord): Piece {
  return {
    ...record,
    isSample: record.isSample === 1,
    pbCandidate: record.pbCandidate === 1,
    intervalRows: JSON.parse(intervalRowsJson),
  };
}

function serializePiece(piece: Piece): Record<string, SqlValue> {
  return {
    id: piece.id,
    created_at: piece.createdAt,
    updated_at: piece.updatedAt,
    performed_at: piece.performedAt,
    kind: piece.kind,
    preset_key: piece.presetKey,
    distance_m: piece.distanceM,
    duration_tenths: piece.durationTenths,
    split_tenths: piece.splitTenths,
    stroke_rate: piece.strokeRate,
    drag_factor: piece.dragFactor,
    feel_tag: piece.feelTag,
    notes: piece.notes,
    is_sample: Number(piece.isSample),
    pb_candidate: Number(piece.pbCandidate),
    performed_at_ms: Date.parse(piece.performedAt),
    local_date: getLocalDate(piece.performedAt),
    total_distance_m: getTotalDistance(piece).value,
    setup_key: getSetupKey(piece),
  };
}

function serializeIntervalRows(piece: Piece): Record<string, SqlValue>[] {
  return piece.intervalRows.map((row, index) => ({
    id: `${piece.id}/${index}`,
    piece_id: piece.id,
    row_order: index,
    work_distance_m: row.workDistanceM,
    work_duration_tenths: row.workDurationTenths,
    split_tenths: row.splitTenths,
    stroke_rate: row.strokeRate,
    rest_tenths: row.restTenths,
  }));
}

/** Reads pieces with their interval rows. `clauses` is the SQL that follows `FROM pieces`. */
export async function selectPieces(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Piece[]> {
  const records = await connection.getAllAsync<PieceRecord>(
    `${SELECT_PIECES} ${clauses}`,
    parameters,
  );
  return records.map(deserializePiece);
}

export async function selectFirstPiece(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Piece | null> {
  const [piece] = await selectPieces(connection, `${clauses} LIMIT 1`, parameters);
  return piece ?? null;
}

export async function insertPieces(connection: SqlConnection, pieces: Piece[]): Promise<void> {
  await insertRecords(connection, 'pieces', pieces.map(serializePiece));
  await insertRecords(connection, 'interval_rows', pieces.flatMap(serializeIntervalRows));
}
