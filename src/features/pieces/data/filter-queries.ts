import { formatPlaceholders, type SqlConnection, type SqlValue } from '@core/database';

import { DISTANCE_BANDS, type ListFilter, type Piece } from '../domain';
import { NEWEST_FIRST, OLDEST_FIRST, selectPieces } from './piece-records';

export interface PageRange {
  offset: number;
  limit: number;
}

export interface FilterTotals {
  /** The number of pieces in the log, ignoring the filter. */
  totalCount: number;
  matchCount: number;
  matchDistanceM: number;
}

/** Each order matches an index, so a page is read without sorting the whole log. */
const SORT_ORDERS: Record<ListFilter['sort'], Record<ListFilter['sortDir'], string>> = {
  date: { asc: OLDEST_FIRST, desc: NEWEST_FIRST },
  split: { asc: `split_tenths, ${OLDEST_FIRST}`, desc: `split_tenths DESC, ${NEWEST_FIRST}` },
  drag: {
    asc: `drag_factor NULLS LAST, ${NEWEST_FIRST}`,
    desc: `drag_factor DESC NULLS LAST, ${NEWEST_FIRST}`,
  },
};

function buildCondition(filter: ListFilter): { sql: string; parameters: SqlValue[] } {
  const band = filter.band && DISTANCE_BANDS[filter.band];
  const bounds: [comparison: string, bound: SqlValue][] = [
    ['total_distance_m >= ?', band?.minM ?? null],
    ['total_distance_m <= ?', band?.maxM ?? null],
    ['local_date >= ?', filter.from],
    ['local_date <= ?', filter.to],
    // The unary plus makes SQLite choose the index by sort order instead of by drag range.
    ['+drag_factor >= ?', filter.dragMin],
    ['+drag_factor <= ?', filter.dragMax],
  ];

  const terms = ['TRUE'];
  const parameters: SqlValue[] = [];
  for (const [comparison, bound] of bounds) {
    if (bound !== null) {
      terms.push(comparison);
      parameters.push(bound);
    }
  }
  if (filter.feelTags.length > 0) {
    terms.push(`feel_tag IN (${formatPlaceholders(filter.feelTags.length)})`);
    parameters.push(...filter.feelTags);
  }
  return { sql: terms.join(' AND '), parameters };
}

export function listFilteredPieces(
  connection: SqlConnection,
  filter: ListFilter,
  { offset, limit }: PageRange,
): Promise<Piece[]> {
  const condition = buildCondition(filter);
  const order = SORT_ORDERS[filter.sort][filter.sortDir];
  // The subquery selects the page first, so interval rows are read for that page only.
  return selectPieces(
    connection,
    `WHERE rowid IN (
       SELECT rowid FROM pieces WHERE ${condition.sql} ORDER BY ${order} LIMIT ? OFFSET ?
     ) ORDER BY ${order}`,
    [...condition.parameters, limit, offset],
  );
}

export async function getFilterTotals(
  connection: SqlConnection,
  filter: ListFilter,
): Promise<FilterTotals> {
  const condition = buildCondition(filter);
  const [totals] = await connection.getAllAsync<FilterTotals>(
    `SELECT
       (SELECT COUNT(*) FROM pieces) AS totalCount,
       COUNT(*) AS matchCount,
       TOTAL(total_distance_m) AS matchDistanceM
     FROM pieces WHERE ${condition.sql}`,
    condition.parameters,
  );
  return totals ?? { totalCount: 0, matchCount: 0, matchDistanceM: 0 };
}

export async function matchesFilter(
  connection: SqlConnection,
  pieceId: string,
  filter: ListFilter,
): Promise<boolean> {
  const condition = buildCondition(filter);
  const matches = await connection.getAllAsync(
    `SELECT id FROM pieces WHERE id = ? AND ${condition.sql}`,
    [pieceId, ...condition.parameters],
  );
  return matches.length > 0;
}
