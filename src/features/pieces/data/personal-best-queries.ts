import type { SqlConnection } from '@core/database';

import { type PersonalBest, type Piece, type PresetKey, PRESETS } from '../domain';
import { NEWEST_FIRST, selectFirstPiece, selectPieces } from './piece-records';

export function findPersonalBestPiece(
  connection: SqlConnection,
  presetKey: PresetKey | null,
): Promise<Piece | null> {
  return selectFirstPiece(
    connection,
    'WHERE id = (SELECT piece_id FROM personal_bests WHERE is_current = 1 AND preset_key = ?)',
    [presetKey],
  );
}

export async function listPersonalBests(connection: SqlConnection): Promise<PersonalBest[]> {
  const pieces = await selectPieces(
    connection,
    `WHERE id IN (
       SELECT piece_id FROM personal_bests WHERE is_current = 1
       UNION ALL
       SELECT previous_piece_id FROM personal_bests WHERE is_current = 1
     ) ORDER BY ${NEWEST_FIRST}`,
  );
  return PRESETS.flatMap(({ key }) => {
    const [piece, previousPiece = null] = pieces.filter(({ presetKey }) => presetKey === key);
    return piece ? [{ presetKey: key, piece, previousPiece }] : [];
  });
}

export async function listPersonalBestHistory(
  connection: SqlConnection,
  presetKey: PresetKey,
): Promise<PersonalBest[]> {
  const pieces = await selectPieces(
    connection,
    `WHERE id IN (SELECT piece_id FROM personal_bests WHERE preset_key = ?)
     ORDER BY ${NEWEST_FIRST}`,
    [presetKey],
  );
  return pieces.map((piece, index) => ({
    presetKey,
    piece,
    previousPiece: pieces[index + 1] ?? null,
  }));
}
