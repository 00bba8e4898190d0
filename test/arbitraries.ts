import fc from 'fast-check';

import {
  calculateDistanceM,
  calculateDurationTenths,
  DISTANCE_PRESETS,
  FEEL_TAGS,
  findPresetKey,
  type IntervalRow,
  isWithinLimit,
  type Limit,
  LIMITS,
  MAX_NOTES_LENGTH,
  type Piece,
  PIECE_KINDS,
  type PieceKind,
  sumWorkDistanceM,
  sumWorkDurationTenths,
  TIME_PRESETS,
} from '@features/pieces/domain';

type Totals = Pick<Piece, 'distanceM' | 'durationTenths'>;

const UTC_OFFSETS = ['-11:00', '-03:30', '+00:00', '+01:00', '+05:45', '+11:00', '+14:00'];
const SPECIAL_CHARACTERS = [...'"\',;=+-@ \t\r\n🚣'];

function generateInteger({ min, max }: Pick<Limit, 'min' | 'max'>) {
  return fc.integer({ min, max });
}

/** Mostly short work, so that the sum of many rows can still be within the limits of a piece. */
function generateRowWork(limit: Limit) {
  return fc.oneof(
    { arbitrary: fc.integer({ min: limit.min, max: limit.max / LIMITS.rowCount.max }), weight: 50 },
    { arbitrary: generateInteger(limit), weight: 1 },
  );
}

function generateRow(
  workDistanceM: fc.Arbitrary<number | null>,
  workDurationTenths: fc.Arbitrary<number | null>,
): fc.Arbitrary<IntervalRow> {
  return fc.record({
    workDistanceM,
    workDurationTenths,
    splitTenths: fc.option(generateInteger(LIMITS.splitTenths)),
    strokeRate: fc.option(generateInteger(LIMITS.strokeRate)),
    restTenths: generateInteger(LIMITS.restTenths),
  });
}

const distanceRow = generateRow(generateRowWork(LIMITS.rowDistanceM), fc.constant(null));
const timeRow = generateRow(fc.constant(null), generateRowWork(LIMITS.rowDurationTenths));

const intervalRows = fc.oneof(
  fc.constant([]),
  ...[distanceRow, timeRow, fc.oneof(distanceRow, timeRow)].map((row) =>
    fc.array(row, { maxLength: LIMITS.rowCount.max, size: 'max' }),
  ),
);

function generateTotalsForDistance(distanceM: number): fc.Arbitrary<Totals> {
  const durationTenths = generateInteger({
    min: Math.ceil(calculateDurationTenths(distanceM, LIMITS.splitTenths.min)),
    max: Math.floor(calculateDurationTenths(distanceM, LIMITS.splitTenths.max)),
  });
  return fc.record({
    distanceM: fc.constant(distanceM),
    durationTenths: fc.option(durationTenths),
  });
}

function generateTotalsForDuration(durationTenths: number): fc.Arbitrary<Totals> {
  const distanceM = generateInteger({
    min: Math.ceil(calculateDistanceM(durationTenths, LIMITS.splitTenths.max)),
    max: Math.floor(calculateDistanceM(durationTenths, LIMITS.splitTenths.min)),
  });
  return fc.record({
    distanceM: fc.option(distanceM),
    durationTenths: fc.constant(durationTenths),
  });
}

const distanceTotals = fc
  .oneof(
    fc.constantFrom(...DISTANCE_PRESETS.map((preset) => preset.distanceM)),
    generateInteger(LIMITS.distanceM),
  )
  .chain(generateTotalsForDistance);

const timeTotals = fc
  .oneof(
    fc.constantFrom(...TIME_PRESETS.map((preset) => preset.durationTenths)),
    generateInteger(LIMITS.durationTenths),
  )
  .chain(generateTotalsForDuration);

function generateTotals(kind: PieceKind, rows: IntervalRow[]): fc.Arbitrary<Totals> {
  if (kind !== 'interval') {
    return kind === 'distance' ? distanceTotals : timeTotals;
  }
  const workDistanceM = sumWorkDistanceM(rows);
  if (workDistanceM !== null) {
    return generateTotalsForDistance(workDistanceM);
  }
  const workDurationTenths = sumWorkDurationTenths(rows);
  if (workDurationTenths !== null) {
    return generateTotalsForDuration(workDurationTenths);
  }
  const totals = fc.oneof(
    distanceTotals,
    timeTotals.map(({ durationTenths }) => ({ distanceM: null, durationTenths })),
  );
  return rows.length === 0
    ? totals
    : fc.option(totals, { nil: { distanceM: null, durationTenths: null } });
}

function hasValidWorkTotal(rows: IntervalRow[]) {
  const workDistanceM = sumWorkDistanceM(rows);
  const workDurationTenths = sumWorkDurationTenths(rows);
  return (
    (workDistanceM === null || isWithinLimit(workDistanceM, LIMITS.distanceM)) &&
    (workDurationTenths === null || isWithinLimit(workDurationTenths, LIMITS.durationTenths))
  );
}

const setup = fc
  .tuple(fc.constantFrom(...PIECE_KINDS), intervalRows)
  .filter(([kind, rows]) => kind !== 'interval' || hasValidWorkTotal(rows))
  .chain(([kind, rows]) =>
    generateTotals(kind, rows).map((totals) => ({ ...totals, kind, intervalRows: rows })),
  );

const utcTimestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2027-01-08'), noInvalidDate: true })
  .map((date) => date.toISOString());

/** Any Unicode text, biased towards the characters that CSV and spreadsheets treat specially. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_CHARACTERS),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: MAX_NOTES_LENGTH,
});

const details = fc.record({
  id: fc.uuid({ version: 4 }),
  createdAt: utcTimestamp,
  updatedAt: utcTimestamp,
  performedAt: fc
    .tuple(utcTimestamp, fc.constantFrom(...UTC_OFFSETS))
    .map(([timestamp, utcOffset]) => timestamp.replace(/\.\d+Z$/, utcOffset)),
  splitTenths: generateInteger(LIMITS.splitTenths),
  strokeRate: fc.option(generateInteger(LIMITS.strokeRate)),
  dragFactor: fc.option(generateInteger(LIMITS.dragFactor)),
  feelTag: fc.option(fc.constantFrom(...FEEL_TAGS)),
  notes: textArbitrary,
  isSample: fc.boolean(),
  pbCandidate: fc.boolean(),
});

/** Any piece that the editor or an import can store. Its split can disagree with its totals. */
export const pieceArbitrary: fc.Arbitrary<Piece> = fc
  .tuple(setup, details)
  .map(([setupFields, detailFields]) => ({
    ...setupFields,
    ...detailFields,
    presetKey: findPresetKey(setupFields),
  }));
