import { TENTHS_PER_HOUR, TENTHS_PER_MINUTE, TENTHS_PER_SECOND } from './units';

/** An inclusive range. `rangeText` is the range as error messages show it. */
export interface Limit {
  min: number;
  max: number;
  rangeText: string;
}

export const LIMITS = {
  splitTenths: { min: TENTHS_PER_MINUTE, max: 5 * TENTHS_PER_MINUTE, rangeText: '1:00.0–5:00.0' },
  strokeRate: { min: 10, max: 60, rangeText: '10–60' },
  dragFactor: { min: 50, max: 250, rangeText: '50–250' },
  /** Distance and duration limit the target. A result is limited by the split that it yields. */
  distanceM: { min: 100, max: 100_000, rangeText: '100–100,000 m' },
  durationTenths: {
    min: 30 * TENTHS_PER_SECOND,
    max: 10 * TENTHS_PER_HOUR,
    rangeText: '0:30–10:00:00',
  },
  rowDistanceM: { min: 50, max: 100_000, rangeText: '50–100,000 m' },
  rowDurationTenths: {
    min: 10 * TENTHS_PER_SECOND,
    max: 10 * TENTHS_PER_HOUR,
    rangeText: '0:10–10:00:00',
  },
  restTenths: { min: 0, max: TENTHS_PER_HOUR, rangeText: '0:00–60:00' },
  rowCount: { min: 1, max: 50, rangeText: '1–50' },
} satisfies Record<string, Limit>;

export const MAX_NOTES_LENGTH = 1000;

export function isWithinLimit(value: number | null, limit: Limit): boolean {
  return value !== null && value >= limit.min && value <= limit.max;
}
