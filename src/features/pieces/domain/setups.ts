import { sumWorkDurationTenths } from './interval-totals';
import type { IntervalRow, PieceMeasurements, PieceResult } from './piece';
import { DISTANCE_PRESETS, type PresetKey, TIME_PRESETS } from './presets';

/** Returns the preset whose target matches exactly. An interval piece never matches. */
export function findPresetKey({
  kind,
  distanceM,
  durationTenths,
}: Omit<PieceResult, 'splitTenths'>): PresetKey | null {
  if (kind === 'distance') {
    return DISTANCE_PRESETS.find((preset) => preset.distanceM === distanceM)?.key ?? null;
  }
  if (kind === 'time') {
    return TIME_PRESETS.find((preset) => preset.durationTenths === durationTenths)?.key ?? null;
  }
  return null;
}

/** True if the target, to which the limits apply, is the piece's duration and not its distance. */
export function hasDurationTarget({
  kind,
  distanceM,
  intervalRows,
}: Omit<PieceMeasurements, 'splitTenths'>): boolean {
  if (kind === 'interval') {
    return distanceM === null || sumWorkDurationTenths(intervalRows) !== null;
  }
  return kind === 'time';
}

/** Returns the first row if every row repeats its work and rest. The last rest is ignored. */
export function findRepeatedRow(rows: IntervalRow[]): IntervalRow | null {
  const [firstRow] = rows;
  if (!firstRow) {
    return null;
  }
  const isRepeated = rows.every(
    (row, index) =>
      row.workDistanceM === firstRow.workDistanceM &&
      row.workDurationTenths === firstRow.workDurationTenths &&
      (row.restTenths === firstRow.restTenths || index === rows.length - 1),
  );
  return isRepeated ? firstRow : null;
}

function encodeWork(distanceM: number | null, durationTenths: number | null): string {
  return distanceM === null ? `${durationTenths}t` : `${distanceM}m`;
}

function encodeRows(rows: IntervalRow[]): string {
  return rows
    .flatMap((row) => [encodeWork(row.workDistanceM, row.workDurationTenths), `${row.restTenths}r`])
    .slice(0, -1)
    .join(',');
}

/**
 * Returns a key that is equal for pieces with comparable results; for a preset, its `PresetKey`.
 * Stored in `pieces.setup_key`, so changing the encoding requires a migration.
 */
export function getSetupKey(piece: PieceMeasurements): string {
  const { kind, distanceM, durationTenths, intervalRows } = piece;
  if (kind === 'interval' && intervalRows.length > 0) {
    return `interval:${encodeRows(intervalRows)}`;
  }
  const targetDistanceM = kind === 'time' ? null : distanceM;
  return findPresetKey(piece) ?? `${kind}:${encodeWork(targetDistanceM, durationTenths)}`;
}
