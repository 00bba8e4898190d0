import { buildPiece } from '@test/builders';

import { calculateTrend } from '../domain/trend';

describe('calculateTrend', () => {
  it.each([
    [[1110, 990, 1130], 1110],
    [[1110, 1150, 1135, 1130], 1132],
  ])('gives %j the median %i', (splitsTenths, expectedTenths) => {
    const pieces = splitsTenths.map((splitTenths) => buildPiece({ splitTenths }));

    expect(calculateTrend(pieces)?.medianSplitTenths).toBe(expectedTenths);
  });

  it('gives a positive delta when the newest piece is slower', () => {
    const newestFirstPieces = [
      buildPiece({ splitTenths: 1130 }),
      buildPiece({ splitTenths: 1100 }),
    ];

    expect(calculateTrend(newestFirstPieces)?.deltaTenths).toBe(30);
  });
});
