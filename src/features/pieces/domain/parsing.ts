import { TENTHS_PER_SECOND } from './units';

// Each parser returns null for malformed text. None applies a limit or clamps a value.

const DIGITS_PATTERN = /^\d+$/;
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([,.\s'’]\d{3})+$/;
const CLOCK_TIME_PATTERN = /^(\d*(?::[0-5]\d){0,2})(?:[.,](\d?))?$/;

/** Inserts colons into the leading digits, from the right: "11753.0" → "1:17:53.0". */
export function insertColons(text: string): string {
  if (text.includes(':')) {
    return text;
  }
  return text.replace(/^\d+/, (digits) =>
    [digits.slice(0, -4), digits.slice(-4, -2), digits.slice(-2)].filter(Boolean).join(':'),
  );
}

/** In digit-only text the last digit is tenths: "6550" → "6:55.0". */
export function punctuateTotalTime(text: string): string {
  if (!DIGITS_PATTERN.test(text)) {
    return insertColons(text);
  }
  return insertColons(`${text.slice(0, -1) || '0'}.${text.slice(-1)}`);
}

/** Digit-only text fills m:ss.t from the left: "145" → "1:45", "1453" → "1:45.3". */
export function punctuateSplit(text: string): string {
  if (!DIGITS_PATTERN.test(text)) {
    return insertColons(text);
  }
  return text.replace(/^(\d{3})(?=\d)/, '$1.').replace(/^(\d)(?=\d)/, '$1:');
}

/** Parses `[[h:]m:]s[.t]` to tenths. Only the leading component may exceed 59. */
export function parseClockTime(text: string): number | null {
  const [, clockText, tenthsDigit] = CLOCK_TIME_PATTERN.exec(text.trim()) ?? [];
  if (!clockText) {
    return null;
  }
  let seconds = 0;
  for (const component of clockText.split(':')) {
    seconds = seconds * 60 + Number(component);
  }
  return seconds * TENTHS_PER_SECOND + Number(tenthsDigit ?? 0);
}

export function parseTotalTime(text: string): number | null {
  return parseClockTime(punctuateTotalTime(text.trim()));
}

export function parseSplit(text: string): number | null {
  return parseClockTime(punctuateSplit(text.trim()));
}

/** In digit-only text the last two digits are seconds: "2000" is 20:00. */
export function parseDuration(text: string): number | null {
  return parseClockTime(insertColons(text.trim()));
}

export function parseInteger(text: string): number | null {
  return DIGITS_PATTERN.test(text.trim()) ? Number(text) : null;
}

/** Parses whole metres, with optional thousands separators and an optional "m" suffix. */
export function parseDistance(text: string): number | null {
  const numberText = text.trim().replace(/m$/i, '').trim();
  return parseInteger(
    GROUPED_DIGITS_PATTERN.test(numberText) ? numberText.replace(/\D/g, '') : numberText,
  );
}
