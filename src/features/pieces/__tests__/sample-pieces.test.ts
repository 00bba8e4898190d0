import { createSamplePieces, FEEL_TAGS, PIECE_KINDS } from '../domain';

describe('createSamplePieces', () => {
  const samples = createSamplePieces(new Date(2027, 0, 9));

  it('covers every kind', () => {
    expect(new Set(samples.map(({ kind }) => kind))).toEqual(new Set(PIECE_KINDS));
  });

  it('covers every feel', () => {
    expect(new Set(samples.map(({ feelTag }) => feelTag))).toEqual(new Set(FEEL_TAGS));
  });

  it('dates each sample in the previous two weeks', () => {
    const outliers = samples.filter(
      ({ performedAt }) => performedAt < '2026-12-26' || performedAt >= '2027-01-09',
    );

    expect(outliers).toEqual([]);
  });
});
