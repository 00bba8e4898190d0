import { buildIntervalPiece, buildIntervalRow, buildPiece } from '@test/builders';

import { formatResult, formatSplit, formatTitle, getSetupKey } from '../domain';

const ROWS_WITHOUT_LAST_REST = [buildIntervalRow(), buildIntervalRow({ restTenths: 0 })];
const PYRAMID_ROWS = [250, 500, 750, 1000, 750, 500, 250].map((workDistanceM) =>
  buildIntervalRow({ workDistanceM }),
);

describe('formatTitle', () => {
  it.each([
    ['2000 m', buildPiece()],
    ['10,000 m', buildPiece({ distanceM: 10000 })],
    ['1:00', buildPiece({ kind: 'time', durationTenths: 600 })],
    ['60:00', buildPiece({ kind: 'time', durationTenths: 36000 })],
    ['1:30:00', buildPiece({ kind: 'time', durationTenths: 54000 })],
    ['8×500 m/1:00r', buildIntervalPiece(8)],
    ['2×500 m/1:00r', buildIntervalPiece(2, { intervalRows: ROWS_WITHOUT_LAST_REST })],
    ['7 intervals · 4000 m', buildIntervalPiece(8, { intervalRows: PYRAMID_ROWS })],
    ['Intervals · 4000 m', buildIntervalPiece(8, { intervalRows: [] })],
  ])('gives "%s"', (expectedTitle, piece) => {
    expect(formatTitle(piece)).toBe(expectedTitle);
  });
});

describe('formatResult', () => {
  it.each([
    ['7:00.0', {}],
    ['≈7:00.0', { durationTenths: null }],
    ['≈7826 m', { kind: 'time', durationTenths: 18000, distanceM: null, splitTenths: 1150 }],
  ])('gives "%s"', (expectedResult, overrides) => {
    expect(formatResult(buildPiece(overrides))).toBe(expectedResult);
  });
});

describe('formatSplit', () => {
  it('truncates in the m:ss style', () => {
    expect(formatSplit(1199, 'seconds')).toBe('1:59');
  });
});

describe('getSetupKey', () => {
  it.each([
    ['2k', buildPiece({ intervalRows: PYRAMID_ROWS })],
    ['distance:2001m', buildPiece({ distanceM: 2001 })],
    ['time:12000t', buildPiece({ kind: 'time', durationTenths: 12000, distanceM: 5000 })],
    ['interval:500m,600r,500m', buildIntervalPiece(2)],
    ['interval:500m,600r,500m', buildIntervalPiece(2, { intervalRows: ROWS_WITHOUT_LAST_REST })],
    ['interval:2000m', buildIntervalPiece(4, { intervalRows: [] })],
  ])('gives the stored key "%s"', (expectedKey, piece) => {
    expect(getSetupKey(piece)).toBe(expectedKey);
  });
});
