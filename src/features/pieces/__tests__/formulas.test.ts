import { buildIntervalRow, buildPiece } from '@test/builders';

import {
  calculateAverageSplitTenths,
  calculateAverageStrokeRate,
  calculateSplitTenths,
  calculateWatts,
} from '../domain';

describe('calculateSplitTenths', () => {
  it.each([
    [4150, 2000, 1037],
    [4799, 2000, 1199],
    [12890, 5000, 1289],
    [36000, 14496, 1241],
  ])('truncates %i tenths over %i m to %i', (durationTenths, distanceM, expectedTenths) => {
    expect(calculateSplitTenths(durationTenths, distanceM)).toBe(expectedTenths);
  });
});

describe('calculateWatts', () => {
  it.each([
    ['2k in 6:55.0', 313, { durationTenths: 4150 }],
    ['6k in 25:50.1', 162, { distanceM: 6000, durationTenths: 15501 }],
    ['split 1:45.0 alone', 302, { durationTenths: null, splitTenths: 1050 }],
    ['split 1:45.0 with a time that disagrees', 302, { durationTenths: 4150, splitTenths: 1050 }],
  ])('gives %s as %i', (_description, expectedWatts, overrides) => {
    expect(calculateWatts(buildPiece(overrides))).toBe(expectedWatts);
  });
});

describe('interval averages', () => {
  const unequalRows = [
    buildIntervalRow({ workDistanceM: 500, splitTenths: 1000, strokeRate: 36 }),
    buildIntervalRow({ workDistanceM: 2000, splitTenths: 1200, strokeRate: 20 }),
  ];

  it('weights the split by distance', () => {
    expect(calculateAverageSplitTenths(unequalRows)).toBe(1160);
  });

  it('weights the rate by time', () => {
    expect(calculateAverageStrokeRate(unequalRows, null)).toBe(23);
  });

  it('has no split while a row lacks one', () => {
    expect(
      calculateAverageSplitTenths([buildIntervalRow(), buildIntervalRow({ splitTenths: null })]),
    ).toBeNull();
  });

  it('equals the split of timed rows that all have that split', () => {
    const splitsTenths = Array.from({ length: 2401 }, (_, index) => 600 + index);

    const averages = splitsTenths.map((splitTenths) =>
      calculateAverageSplitTenths(
        Array(7).fill(buildIntervalRow({ workDurationTenths: 12000, splitTenths })),
      ),
    );

    expect(averages).toEqual(splitsTenths);
  });
});
