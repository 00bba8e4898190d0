import {
  FEEL_TAGS,
  findPresetKey,
  type IntervalRow,
  PIECE_KINDS,
  type PieceResult,
} from '@features/pieces/domain';

import {
  BOOLEAN,
  createEnumType,
  createOffsetTimestampType,
  createUtcTimestampType,
  METRES,
  SECONDS,
  TEXT,
  WHOLE_NUMBER,
} from './cell-types';
import { unescapeFormula } from './formula-escaping';
import { ImportError } from './import-error';
import type { ImportFormat, RowContent, RowContext } from './import-format';
import { parseIntervals, parseStrokeRates } from './interval-notation';
import { readOptional, readRequired, readText, type TableRow } from './table-row';

const KIND = createEnumType(PIECE_KINDS);
const FEEL = createEnumType(FEEL_TAGS);
const INTERVALS = { parse: parseIntervals, description: 'a list like 500m@1:42.1/30r;2:00/60r' };
const STROKE_RATES = { parse: parseStrokeRates, description: 'a list like 30;;32' };

function readIntervalRows(row: TableRow): IntervalRow[] {
  const intervalRows = readOptional(row, 'intervals', INTERVALS) ?? [];
  const strokeRates = readOptional(row, 'interval_stroke_rates', STROKE_RATES);
  if (strokeRates && strokeRates.length !== intervalRows.length) {
    throw new ImportError('interval_stroke_rates needs one entry for each interval');
  }
  return intervalRows.map((intervalRow, index) => ({
    ...intervalRow,
    strokeRate: strokeRates?.[index] ?? null,
  }));
}

function readRow(row: TableRow, { dateOrder }: RowContext): RowContent {
  const performedAt = readRequired(row, 'performed_at', createOffsetTimestampType(dateOrder));
  const result: PieceResult = {
    kind: readRequired(row, 'kind', KIND),
    distanceM: readOptional(row, 'distance_m', METRES),
    durationTenths: readOptional(row, 'time_seconds', SECONDS),
    splitTenths: readRequired(row, 'split_seconds', SECONDS),
  };

  return {
    piece: {
      ...result,
      id: unescapeFormula(readRequired(row, 'id', TEXT)),
      createdAt: readRequired(row, 'created_at', createUtcTimestampType(dateOrder)),
      updatedAt: readRequired(row, 'updated_at', createUtcTimestampType(dateOrder)),
      performedAt,
      presetKey: findPresetKey(result),
      strokeRate: readOptional(row, 'stroke_rate', WHOLE_NUMBER),
      dragFactor: readOptional(row, 'drag_factor', WHOLE_NUMBER),
      feelTag: readOptional(row, 'feel', FEEL),
      notes: unescapeFormula(readText(row, 'notes')),
      isSample: readRequired(row, 'is_sample', BOOLEAN),
      pbCandidate: readRequired(row, 'pb_candidate', BOOLEAN),
      intervalRows: readIntervalRows(row),
    },
  };
}

export const ERGSLATE_FORMAT: ImportFormat = {
  name: 'Ergslate',
  // Never extend this list: an earlier export lacks any column that is added later.
  requiredColumns: [
    'performed_at',
    'kind',
    'distance_m',
    'time_seconds',
    'split_seconds',
    'stroke_rate',
    'drag_factor',
    'feel',
    'notes',
    'intervals',
    'interval_stroke_rates',
    'pb_candidate',
    'is_sample',
    'id',
    'created_at',
    'updated_at',
  ],
  dateColumn: 'performed_at',
  hasPieceIds: true,
  completeValuePattern: /^[\d-]+T[\d:.]+Z$/,
  readRow,
};
