import {
  formatRowWork,
  formatTime,
  type IntervalRow,
  parseClockTime,
  parseDistance,
  TENTHS_PER_SECOND,
} from '@features/pieces/domain';

import { parseSeconds, parseWholeNumber } from './numbers';

type RowWork = Pick<IntervalRow, 'workDistanceM' | 'workDurationTenths'>;

const ROW_SEPARATOR = ';';
const ROW_PATTERN = /^([^@/]+)(?:@([^/]+))?\/(.+)r$/i;

function formatRow(row: IntervalRow): string {
  const work = row.workDistanceM === null ? formatRowWork(row) : `${row.workDistanceM}m`;
  const split = row.splitTenths === null ? '' : `@${formatTime(row.splitTenths)}`;
  return `${work}${split}/${row.restTenths / TENTHS_PER_SECOND}r`;
}

/** "500m@1:42.1/30r;20:00/120r": work, an optional split, and rest in seconds. */
export function formatIntervals(rows: IntervalRow[]): string {
  return rows.map(formatRow).join(ROW_SEPARATOR);
}

/** "30;;32", or an empty string if no row has a rate. */
export function formatStrokeRates(rows: IntervalRow[]): string {
  const hasStrokeRate = rows.some((row) => row.strokeRate !== null);
  return hasStrokeRate ? rows.map((row) => row.strokeRate ?? '').join(ROW_SEPARATOR) : '';
}

/** Parses "500m" or "20:00". Returns null for any other measure, such as calories. */
export function parseWork(text: string): RowWork | null {
  const workDistanceM = /m$/i.test(text) ? parseDistance(text) : null;
  const workDurationTenths = text.includes(':') ? parseClockTime(text) : null;
  if (workDistanceM === null && workDurationTenths === null) {
    return null;
  }
  return { workDistanceM, workDurationTenths };
}

function parseRow(text: string): IntervalRow | null {
  const [, workText = '', splitText = '', restText = ''] = ROW_PATTERN.exec(text) ?? [];
  const work = parseWork(workText);
  const splitTenths = parseClockTime(splitText);
  const restTenths = parseSeconds(restText);
  if (!work || restTenths === null || (splitText !== '' && splitTenths === null)) {
    return null;
  }
  return { ...work, splitTenths, strokeRate: null, restTenths };
}

function splitEntries(text: string): string[] {
  return text.split(ROW_SEPARATOR).map((entry) => entry.trim());
}

/** Reverses `formatIntervals`. Returns null if any entry is malformed. */
export function parseIntervals(text: string): IntervalRow[] | null {
  const rows = splitEntries(text).map(parseRow);
  return rows.every((row) => row !== null) ? rows : null;
}

/** Reverses `formatStrokeRates`. Returns null if any entry is malformed. */
export function parseStrokeRates(text: string): (number | null)[] | null {
  const entries = splitEntries(text);
  const isWellFormed = entries.every((entry) => entry === '' || parseWholeNumber(entry) !== null);
  return isWellFormed ? entries.map(parseWholeNumber) : null;
}
