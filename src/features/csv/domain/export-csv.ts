import Papa from 'papaparse';

import {
  calculateWatts,
  formatTime,
  formatTitle,
  holdsPersonalBest,
  type PersonalBest,
  type Piece,
} from '@features/pieces/domain';

import { FORMULA_PATTERN } from './formula-escaping';
import { formatIntervals, formatStrokeRates } from './interval-notation';
import { formatSeconds } from './numbers';

type CellGetter = (piece: Piece, personalBests: PersonalBest[]) => string | number | boolean | null;

/** Users keep exports as backups, so a released column never changes its name or meaning. */
const COLUMNS: Record<string, CellGetter> = {
  performed_at: (piece) => piece.performedAt,
  title: formatTitle,
  kind: (piece) => piece.kind,
  distance_m: (piece) => piece.distanceM,
  time: ({ durationTenths }) => (durationTenths === null ? null : formatTime(durationTenths)),
  time_seconds: ({ durationTenths }) =>
    durationTenths === null ? null : formatSeconds(durationTenths),
  split: (piece) => formatTime(piece.splitTenths),
  split_seconds: (piece) => formatSeconds(piece.splitTenths),
  watts: calculateWatts,
  stroke_rate: (piece) => piece.strokeRate,
  drag_factor: (piece) => piece.dragFactor,
  feel: (piece) => piece.feelTag,
  notes: (piece) => piece.notes,
  intervals: (piece) => formatIntervals(piece.intervalRows),
  interval_stroke_rates: (piece) => formatStrokeRates(piece.intervalRows),
  is_pb: holdsPersonalBest,
  pb_candidate: (piece) => piece.pbCandidate,
  is_sample: (piece) => piece.isSample,
  id: (piece) => piece.id,
  created_at: (piece) => piece.createdAt,
  updated_at: (piece) => piece.updatedAt,
};

const TEXT_COLUMNS = ['title', 'kind', 'feel', 'notes', 'intervals', 'interval_stroke_rates', 'id'];
const LINE_BREAK = '\r\n';

/** Returns RFC 4180 text with one record for each of `pieces`, in the given order. */
export function formatExportCsv(pieces: Piece[], personalBests: PersonalBest[]): string {
  const columnNames = Object.keys(COLUMNS);
  const cellGetters = Object.values(COLUMNS);
  const records = Papa.unparse(
    pieces.map((piece) => cellGetters.map((getCell) => getCell(piece, personalBests))),
    {
      newline: LINE_BREAK,
      quotes: columnNames.map((name) => TEXT_COLUMNS.includes(name)),
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return `${Papa.BYTE_ORDER_MARK}${columnNames.join(',')}${LINE_BREAK}${records}${LINE_BREAK}`;
}
