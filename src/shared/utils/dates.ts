import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day: `2027-01-09`. */
export type LocalDate = string;

/** ISO 8601 local time with the UTC offset at which it was recorded: `2027-01-09T06:30:00+11:00`. */
export type OffsetTimestamp = string;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const LOCAL_DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

/** Formats `time` in the device's time zone. A string without an offset is read as local time. */
export function createOffsetTimestamp(time: Date | Dayjs | string): OffsetTimestamp {
  return dayjs(time).format(`${LOCAL_DATE_TIME_FORMAT}Z`);
}

export function getToday(): LocalDate {
  return dayjs().format(LOCAL_DATE_FORMAT);
}

export function getLocalDate(timestamp: OffsetTimestamp): LocalDate {
  return timestamp.slice(0, LOCAL_DATE_FORMAT.length);
}

export function getUtcOffset(timestamp: OffsetTimestamp): string {
  return timestamp.slice(LOCAL_DATE_TIME_FORMAT.length);
}

/** Parses the recorded local time as UTC, so the device's time zone cannot shift it. */
function parseRecordedTime(value: OffsetTimestamp | LocalDate): Dayjs {
  return dayjs.utc(value.slice(0, LOCAL_DATE_TIME_FORMAT.length));
}

/** Formats the recorded local time of `value` with a dayjs `pattern`. */
export function formatRecordedTime(value: OffsetTimestamp | LocalDate, pattern: string): string {
  return parseRecordedTime(value).format(pattern);
}

/** "9 Jan 2027" */
export function formatDate(value: OffsetTimestamp | LocalDate): string {
  return formatRecordedTime(value, 'D MMM YYYY');
}

export function isInCurrentYear(value: OffsetTimestamp | LocalDate): boolean {
  return value.startsWith(String(new Date().getFullYear()));
}

/** "9 Jan" in the current year, otherwise "9 Jan 2026". */
export function formatShortDate(value: OffsetTimestamp | LocalDate): string {
  return isInCurrentYear(value) ? formatRecordedTime(value, 'D MMM') : formatDate(value);
}

/** "Today", "Yesterday", a weekday within the last week, otherwise the short date. */
export function formatRelativeDate(timestamp: OffsetTimestamp): string {
  const ageDays = dayjs.utc(getToday()).diff(dayjs.utc(getLocalDate(timestamp)), 'day');
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  if (ageDays > 1 && ageDays < 7) {
    return formatRecordedTime(timestamp, 'ddd');
  }
  return formatShortDate(timestamp);
}
