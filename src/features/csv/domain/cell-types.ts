import { parseDistance } from '@features/pieces/domain';
import type { OffsetTimestamp } from '@shared/utils';

import { parseSeconds, parseWholeNumber } from './numbers';
import type { CellType } from './table-row';
import { type DateOrder, parseOffsetTimestamp, parseUtcTimestamp } from './timestamps';

const TIMESTAMP_DESCRIPTION = 'a date like 2025-04-27 14:40';

// A spreadsheet saves true and false in its own language.
const TRUE_PATTERN = /^(true|1|wahr|vrai|verdadero|verdadeiro|vero|waar|sant|sann|sand)$/i;
const FALSE_PATTERN = /^(false|0|falsch|faux|falso|onwaar|falskt|usann|falsk)$/i;

export const TEXT: CellType<string> = { parse: (text) => text, description: 'text' };

export const WHOLE_NUMBER: CellType<number> = {
  parse: parseWholeNumber,
  description: 'a whole number',
};

export const METRES: CellType<number> = {
  parse: (text) => parseDistance(text) ?? parseWholeNumber(text),
  description: 'a distance in whole metres',
};

export const SECONDS: CellType<number> = {
  parse: parseSeconds,
  description: 'a number of seconds like 415.0',
};

export const BOOLEAN: CellType<boolean> = {
  parse(text) {
    if (TRUE_PATTERN.test(text)) {
      return true;
    }
    return FALSE_PATTERN.test(text) ? false : null;
  },
  description: 'true or false',
};

export function createEnumType<Value extends string>(values: readonly Value[]): CellType<Value> {
  return {
    parse: (text) => values.find((value) => value === text.toLowerCase()) ?? null,
    description: `one of ${values.join(', ')}`,
  };
}

export function createOffsetTimestampType(dateOrder: DateOrder): CellType<OffsetTimestamp> {
  return {
    parse: (text) => parseOffsetTimestamp(text, dateOrder),
    description: TIMESTAMP_DESCRIPTION,
  };
}

export function createUtcTimestampType(dateOrder: DateOrder): CellType<string> {
  return {
    parse: (text) => parseUtcTimestamp(text, dateOrder),
    description: TIMESTAMP_DESCRIPTION,
  };
}
