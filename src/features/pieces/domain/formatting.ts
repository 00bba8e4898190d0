import type { SplitStyle } from '@features/preferences';
import { groupThousands } from '@shared/utils';

import { TENTHS_PER_HOUR, TENTHS_PER_MINUTE, TENTHS_PER_SECOND } from './units';

export const MISSING_VALUE = '—';
export const ESTIMATE_PREFIX = '≈';

const MIN_GROUPED_DISTANCE_M = 10_000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Truncates to whole seconds. Exactly one hour is "60:00", as rowers write it. */
function formatWholeSeconds(tenths: number): string {
  const seconds = padTwoDigits(Math.floor(tenths / TENTHS_PER_SECOND) % 60);
  const totalMinutes = Math.floor(tenths / TENTHS_PER_MINUTE);
  if (tenths <= TENTHS_PER_HOUR) {
    return `${totalMinutes}:${seconds}`;
  }
  return `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}:${seconds}`;
}

/** Formats a result: "6:55.0", "1:17:53.0". */
export function formatTime(tenths: number): string {
  return `${formatWholeSeconds(tenths)}.${tenths % TENTHS_PER_SECOND}`;
}

/** Formats a target or a rest, omitting zero tenths: "30:00". */
export function formatDuration(tenths: number): string {
  return tenths % TENTHS_PER_SECOND === 0 ? formatWholeSeconds(tenths) : formatTime(tenths);
}

export function formatSplit(splitTenths: number, splitStyle: SplitStyle): string {
  return splitStyle === 'tenths' ? formatTime(splitTenths) : formatWholeSeconds(splitTenths);
}

/** "2000", "10,000" */
function formatMetres(distanceM: number): string {
  return distanceM < MIN_GROUPED_DISTANCE_M ? String(distanceM) : groupThousands(distanceM);
}

/** "2000 m", "10,000 m" */
export function formatDistance(distanceM: number): string {
  return `${formatMetres(distanceM)} m`;
}

/** Formats the magnitude of a time difference: "5.0 s", or "1:05.0" from one minute. */
export function formatTimeDifference(differenceTenths: number): string {
  const magnitude = Math.abs(differenceTenths);
  if (magnitude >= TENTHS_PER_MINUTE) {
    return formatTime(magnitude);
  }
  return `${(magnitude / TENTHS_PER_SECOND).toFixed(1)} s`;
}

/** "−4.0 s", "+0.3 s", "0.0 s" */
export function formatSignedTimeDifference(differenceTenths: number): string {
  if (differenceTenths === 0) {
    return formatTimeDifference(0);
  }
  return `${differenceTenths < 0 ? '−' : '+'}${formatTimeDifference(differenceTenths)}`;
}
