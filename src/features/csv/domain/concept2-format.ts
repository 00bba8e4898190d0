import { findPresetKey, isWithinLimit, type Limit, LIMITS } from '@features/pieces/domain';

import { createOffsetTimestampType, METRES, SECONDS, TEXT } from './cell-types';
import { convertWorkout } from './concept2-workout';
import type { ImportFormat, RowContent, RowContext } from './import-format';
import { parseWholeNumber } from './numbers';
import { readOptional, readRequired, readText, type TableRow } from './table-row';

const ROWER_TYPE_PATTERN = /rowerg|indoor\srower|slides|dynamic/i;

/** The Logbook writes 0, or nothing, for a rate or drag factor that was not recorded. */
function readWithinLimit(row: TableRow, column: string, limit: Limit): number | null {
  const value = parseWholeNumber(readText(row, column).trim());
  return isWithinLimit(value, limit) ? value : null;
}

function readRow(row: TableRow, { dateOrder, importedAt, createId }: RowContext): RowContent {
  const machine = readRequired(row, 'Type', TEXT);
  if (!ROWER_TYPE_PATTERN.test(machine)) {
    return { otherMachine: machine };
  }

  const performedAt = readRequired(row, 'Date', createOffsetTimestampType(dateOrder));
  const measurements = convertWorkout({
    description: readText(row, 'Description').trim(),
    distanceM: readRequired(row, 'Work Distance', METRES),
    durationTenths: readRequired(row, 'Work Time (Seconds)', SECONDS),
    restTenths: readOptional(row, 'Rest Time (Seconds)', SECONDS) ?? 0,
  });
  // The Logbook lists newest first, often without a time of day; `createdAt` keeps that order.
  const createdAt = new Date(importedAt.getTime() - row.rowNumber).toISOString();

  return {
    piece: {
      ...measurements,
      id: createId(),
      createdAt,
      updatedAt: createdAt,
      performedAt,
      presetKey: findPresetKey(measurements),
      strokeRate:
        readWithinLimit(row, 'Stroke Rate/Cadence', LIMITS.strokeRate) ??
        readWithinLimit(row, 'Stroke Rate', LIMITS.strokeRate),
      dragFactor: readWithinLimit(row, 'Drag Factor', LIMITS.dragFactor),
      feelTag: null,
      notes: readText(row, 'Comments').replace(/\r\n?/g, '\n').trim(),
      isSample: false,
      pbCandidate: false,
    },
  };
}

export const CONCEPT2_FORMAT: ImportFormat = {
  name: 'Concept2 Logbook',
  requiredColumns: ['Date', 'Description', 'Work Time (Seconds)', 'Work Distance', 'Type'],
  dateColumn: 'Date',
  hasPieceIds: false,
  completeValuePattern: /^(\w+Erg|Indoor Rower)$/,
  readRow,
};
