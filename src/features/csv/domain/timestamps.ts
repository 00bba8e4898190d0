import {
  createOffsetTimestamp,
  formatRecordedTime,
  LOCAL_DATE_FORMAT,
  type LocalDate,
  type OffsetTimestamp,
} from '@shared/utils';

import { ImportError } from './import-error';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface TimestampParts {
  /** `2025-04-27T14:40:00` */
  localDateTime: string;
  /** `.123`, or an empty string. */
  fraction: string;
  /** `+02:00`, or an empty string for the device's time zone. */
  utcOffset: string;
}

const TIMESTAMP_PATTERN = /^([\d./-]+)(?:(?:T|,?\s+)(\d.*?)(Z|[+-](?:0\d|1[0-4]):[0-5]\d)?)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)[./-](\d\d?)[./-](\d{4}|\d\d)$/;
const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(\.\d+)?)?\s?([AP]M)?$/i;
const CENTURY_PATTERN = /^(19|20)/;

function createDate(year = '', month = '', day = ''): LocalDate | null {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // An impossible date, such as 30 February, formats as another day.
  const isValid =
    CENTURY_PATTERN.test(date) && formatRecordedTime(date, LOCAL_DATE_FORMAT) === date;
  return isValid ? date : null;
}

function parseDate(text: string, dateOrder: DateOrder): LocalDate | null {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day] = yearFirstMatch;
    return createDate(year, month, day);
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (!yearLastMatch) {
    return null;
  }
  const [, first, second, year] = yearLastMatch;
  return dateOrder === 'dayFirst'
    ? createDate(year, second, first)
    : createDate(year, first, second);
}

function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined) {
    return hour;
  }
  return (hour % 12) + (meridiem.toUpperCase() === 'PM' ? 12 : 0);
}

function parseParts(text: string, dateOrder: DateOrder): TimestampParts | null {
  const [, dateText = '', timeText = '00:00', zone = ''] = TIMESTAMP_PATTERN.exec(text) ?? [];
  const date = parseDate(dateText, dateOrder);
  const timeMatch = TIME_PATTERN.exec(timeText);
  if (date === null || !timeMatch) {
    return null;
  }
  const [, hourText, minute, second = '00', fraction = '', meridiem] = timeMatch;
  const hour = String(convertTo24Hour(Number(hourText), meridiem)).padStart(2, '0');
  return {
    localDateTime: `${date}T${hour}:${minute}:${second}`,
    fraction,
    utcOffset: zone === 'Z' ? '+00:00' : zone,
  };
}

/** Keeps the UTC offset of `text`. Without one, the time is in the device's time zone. */
export function parseOffsetTimestamp(text: string, dateOrder: DateOrder): OffsetTimestamp | null {
  const parts = parseParts(text, dateOrder);
  if (!parts) {
    return null;
  }
  const { localDateTime, utcOffset } = parts;
  return utcOffset === '' ? createOffsetTimestamp(localDateTime) : `${localDateTime}${utcOffset}`;
}

/** Returns the instant of `text` in the format of `Date.toISOString`. */
export function parseUtcTimestamp(text: string, dateOrder: DateOrder): string | null {
  const parts = parseParts(text, dateOrder);
  return (
    parts && new Date(`${parts.localDateTime}${parts.fraction}${parts.utcOffset}`).toISOString()
  );
}

/** Finds the one order that fits a file's dates. Throws instead of guessing what 01/02/25 means. */
export function detectDateOrder(timestampTexts: string[]): DateOrder {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for (const text of timestampTexts) {
    const [, dateText = ''] = TIMESTAMP_PATTERN.exec(text) ?? [];
    if (!YEAR_LAST_PATTERN.test(dateText)) {
      continue;
    }
    const dayFirstDate = parseDate(dateText, 'dayFirst');
    const monthFirstDate = parseDate(dateText, 'monthFirst');
    if (dayFirstDate && !monthFirstDate) {
      examples.dayFirst ??= dateText;
    } else if (monthFirstDate && !dayFirstDate) {
      examples.monthFirst ??= dateText;
    } else if (dayFirstDate !== monthFirstDate) {
      examples.ambiguous ??= dateText;
    }
  }

  const { dayFirst, monthFirst, ambiguous } = examples;
  const advice = 'Format the dates as YYYY-MM-DD and save the file again.';
  if (dayFirst && monthFirst) {
    throw new ImportError(`${dayFirst} has the day first, but ${monthFirst} the month. ${advice}`);
  }
  if (ambiguous && !dayFirst && !monthFirst) {
    throw new ImportError(`${ambiguous} could have the day or the month first. ${advice}`);
  }
  return monthFirst ? 'monthFirst' : 'dayFirst';
}
