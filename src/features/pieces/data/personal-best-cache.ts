import { insertRecords, type SqlConnection, type SqlValue } from '@core/database';

import {
  findPersonalBestHistory,
  getTotalDistance,
  getTotalDuration,
  type Piece,
  type PieceResult,
  type PresetKey,
} from '../domain';
import { OLDEST_FIRST } from './piece-records';

type DatedResult = PieceResult & Pick<Piece, 'id' | 'performedAt'>;

/** Oldest first. Thousands of results transfer several times faster as one JSON value than as rows. */
async function selectResults(
  connection: SqlConnection,
  condition: string,
  parameters: SqlValue[],
): Promise<DatedResult[]> {
  const [row] = await connection.getAllAsync<{ resultsJson: string }>(
    `SELECT json_group_array(
       json_object(
         'id', id,
         'kind', kind,
         'performedAt', performed_at,
         'distanceM', distance_m,
         'durationTenths', duration_tenths,
         'splitTenths', split_tenths
       ) ORDER BY ${OLDEST_FIRST}
     ) AS resultsJson
     FROM pieces WHERE ${condition}`,
    parameters,
  );
  return row ? JSON.parse(row.resultsJson) : [];
}

/**
 * A change cannot affect personal bests set before `changedFromMs`, so the cached history stands
 * for all earlier pieces. Saving today's piece therefore does not read the rest of the log.
 */
async function recomputePreset(
  connection: SqlConnection,
  presetKey: PresetKey,
  changedFromMs: number,
): Promise<void> {
  const earlierBests = await selectResults(
    connection,
    'id IN (SELECT piece_id FROM personal_bests WHERE preset_key = ?) AND performed_at_ms < ?',
    [presetKey, changedFromMs],
  );
  const laterResults = await selectResults(
    connection,
    'is_sample = 0 AND setup_key = ? AND performed_at_ms >= ?',
    [presetKey, changedFromMs],
  );
  const history = findPersonalBestHistory([...earlierBests, ...laterResults]);

  await connection.runAsync('DELETE FROM personal_bests WHERE preset_key = ?', [presetKey]);
  await insertRecords(
    connection,
    'personal_bests',
    history.map((result, index) => {
      const measurements = { ...result, intervalRows: [] };
      return {
        piece_id: result.id,
        preset_key: presetKey,
        value_tenths: result.kind === 'distance' ? getTotalDuration(measurements).value : null,
        value_m: result.kind === 'time' ? getTotalDistance(measurements).value : null,
        previous_piece_id: history[index - 1]?.id ?? null,
        achieved_at: result.performedAt,
        is_current: Number(index === history.length - 1),
      };
    }),
  );
}

/** `changedPieces` must contain every inserted and deleted piece, and both versions of an edit. */
export async function recomputePersonalBests(
  connection: SqlConnection,
  changedPieces: Piece[],
): Promise<void> {
  const earliestChangeMsByPreset = new Map<PresetKey, number>();
  for (const { presetKey, performedAt } of changedPieces) {
    if (presetKey !== null) {
      const earliestChangeMs = earliestChangeMsByPreset.get(presetKey) ?? Infinity;
      earliestChangeMsByPreset.set(presetKey, Math.min(earliestChangeMs, Date.parse(performedAt)));
    }
  }
  for (const [presetKey, changedFromMs] of earliestChangeMsByPreset) {
    await recomputePreset(connection, presetKey, changedFromMs);
  }
}
