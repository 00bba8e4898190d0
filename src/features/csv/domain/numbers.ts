import { parseDistance, TENTHS_PER_SECOND } from '@features/pieces/domain';

const DECIMAL_PATTERN = /^(.*?\d)(?:[.,](\d+))?(e[+-]?\d+)?$/i;
const MAX_NUMBER_LENGTH = 32;

/** Parses "1506.3", "1506,3", "1.506,3" or "1.5063E+03". "1,800" and "1.800" are both 1800. */
function parseDecimal(text: string): number | null {
  if (text.length > MAX_NUMBER_LENGTH) {
    return null;
  }
  const [, integerText = '', fraction = '0', exponent = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  const integer = parseDistance(integerText);
  if (integer === null) {
    return null;
  }
  return parseDistance(text) ?? Number(`${integer}.${fraction}${exponent}`);
}

/** Returns null unless `text` is a whole number, however a spreadsheet has formatted it. */
export function parseWholeNumber(text: string): number | null {
  const value = parseDecimal(text);
  return Number.isSafeInteger(value) ? value : null;
}

/** Parses seconds to tenths. Returns null for a finer value, as the editor does. */
export function parseSeconds(text: string): number | null {
  const seconds = parseDecimal(text);
  if (seconds === null) {
    return null;
  }
  const tenths = Math.round(seconds * TENTHS_PER_SECOND);
  return Number.isSafeInteger(tenths) && tenths / TENTHS_PER_SECOND === seconds ? tenths : null;
}

/** 4150 → "415.0" */
export function formatSeconds(tenths: number): string {
  return (tenths / TENTHS_PER_SECOND).toFixed(1);
}
