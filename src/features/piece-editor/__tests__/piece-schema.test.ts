import { buildPiece } from '@test/builders';

import { createBlankValues } from '../domain/initial-values';
import { createPieceSchema } from '../domain/piece-schema';

const SPLIT_ONLY = { totalTime: '', split: '1:45' };

function buildRows(rowCount: number, overrides = {}) {
  const row = {
    unit: 'distance',
    work: '500',
    split: '1450',
    rate: '30',
    rest: '100',
    ...overrides,
  };
  return {
    kind: 'interval',
    totalTime: '',
    rows: Array.from({ length: rowCount }, (_, key) => ({ ...row, key })),
  };
}

/** Validates a 2k in 7:00.0 with `overrides`. */
function listErrors(overrides, editedPiece = null) {
  const values = {
    ...createBlankValues(120),
    distance: '2000',
    totalTime: '7000',
    rate: '30',
    ...overrides,
  };
  const { error } = createPieceSchema(values, editedPiece).validate(values, { abortEarly: false });
  return error?.details.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? [];
}

describe('createPieceSchema', () => {
  it.each([
    [
      'the lower limits',
      { distance: '100', totalTime: '', split: '1:00.0', rate: '10', drag: '50' },
    ],
    [
      'the upper limits',
      { distance: '100000', totalTime: '', split: '5:00.0', rate: '60', drag: '250' },
    ],
    ['the shortest duration', { ...SPLIT_ONLY, kind: 'time', duration: '30' }],
    ['the longest duration', { ...SPLIT_ONLY, kind: 'time', duration: '10:00:00' }],
    ['100 m in 18.0 s', { distance: '100', totalTime: '180' }],
    [
      '10 hours with more than 100,000 m',
      { kind: 'time', duration: '10:00:00', totalDistance: '130000' },
    ],
    ['padded text', { rate: ' 30 ', split: '  ' }],
    ['malformed text in an inactive field', { totalDistance: '::' }],
    ['1,000 emoji in the notes', { notes: '🚣'.repeat(1000) }],
    ['50 rows', buildRows(50)],
    ['8×0:20', buildRows(8, { unit: 'time', work: '20' })],
    ['rests of 0:00', buildRows(2, { rest: '0' })],
    ['rests of 60:00', buildRows(2, { rest: '6000' })],
  ])('accepts %s', (_description, overrides) => {
    expect(listErrors(overrides)).toEqual([]);
  });

  it.each([
    ['split: Split 1:00.0–5:00.0', { split: '0:59.9' }],
    ['split: Split is m:ss.t, with seconds 00–59', { split: '1:75' }],
    ['rate: Rate 10–60', { rate: '61' }],
    ['rate: Rate is a whole number', { rate: '28.5' }],
    ['drag: Drag 50–250', { drag: '49' }],
    ['drag: Drag 50–250', { drag: '' }],
    ['distance: Distance 100–100,000 m', { distance: '100001' }],
    ['distance: Distance is whole metres, like 2000', { distance: '2.5' }],
    ['duration: Duration 0:30–10:00:00', { ...SPLIT_ONLY, kind: 'time', duration: '29' }],
    ['totalTime: Too fast. Split 1:00.0–5:00.0', { totalTime: '0:42.0', split: '1:45' }],
    ['totalTime: Too fast. Split 1:00.0–5:00.0', { totalTime: '0' }],
    [
      'totalDistance: Too slow. Split 1:00.0–5:00.0',
      { kind: 'time', duration: '3000', totalDistance: '0' },
    ],
    ['split: Enter two of distance, time and split', { kind: 'interval' }],
    ['rows.0.work: Work 50–100,000 m', { ...buildRows(1, { work: '49' }), split: '145' }],
    [
      'rows.0.work: Work 0:10–10:00:00',
      { ...buildRows(1, { unit: 'time', work: '9' }), split: '145' },
    ],
    ['rows.0.rest: Rest 0:00–60:00', buildRows(1, { rest: '6001' })],
    ['reps: Total distance 100–100,000 m', buildRows(50, { work: '5000' })],
  ])('reports "%s"', (expectedError, overrides) => {
    expect(listErrors(overrides)).toEqual([expectedError]);
  });

  it('accepts imported notes that already exceeded the limit', () => {
    const notes = 'a'.repeat(1500);

    expect(listErrors({ notes }, buildPiece({ notes }))).toEqual([]);
  });
});
