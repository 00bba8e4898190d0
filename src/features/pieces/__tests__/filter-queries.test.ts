import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { DEFAULT_LIST_FILTER, type ListFilter, type Piece } from '../domain';

async function listPieces(pieces: Piece[], filter: Partial<ListFilter>) {
  const { repository } = await createInMemoryRepository(pieces);
  return repository.listFilteredPieces(
    { ...DEFAULT_LIST_FILTER, sortDir: 'asc', ...filter },
    { offset: 0, limit: 100 },
  );
}

/** Stores one piece for each of `values` in `field`, and returns the values that are listed. */
async function listValues(field: keyof Piece, values: unknown[], filter: Partial<ListFilter>) {
  const pieces = await listPieces(
    buildDailyPieces(values.map((value) => ({ [field]: value }))),
    filter,
  );
  return pieces.map((piece) => piece[field]);
}

describe('distance bands', () => {
  it.each([
    ['sprint', [999]],
    ['middle', [1000, 5000]],
    ['long', [5001]],
  ])('%s contains %j', async (band, expectedDistancesM) => {
    expect(await listValues('distanceM', [999, 1000, 5000, 5001], { band })).toEqual(
      expectedDistancesM,
    );
  });

  it('use the total work of intervals', async () => {
    expect(await listPieces([buildIntervalPiece(8)], { band: 'middle' })).toHaveLength(1);
  });

  it('use the estimate when the distance is missing', async () => {
    const piece = buildPiece({ kind: 'time', durationTenths: 18000, distanceM: null });

    expect(await listPieces([piece], { band: 'long' })).toHaveLength(1);
  });
});

describe('filters', () => {
  it('include both ends of a drag range and exclude a missing drag', async () => {
    expect(
      await listValues('dragFactor', [119, 120, 130, 131, null], { dragMin: 120, dragMax: 130 }),
    ).toEqual([120, 130]);
  });

  it('combine feel tags with OR', async () => {
    expect(
      await listValues('feelTag', ['grind', 'solid', 'rough', null], {
        feelTags: ['grind', 'rough'],
      }),
    ).toEqual(['grind', 'rough']);
  });

  it.each([
    [
      'across UTC offsets',
      '2026-03-10',
      ['2026-03-10T06:30:00+11:00', '2026-03-10T22:00:00-08:00'],
      ['2026-03-09T22:00:00-08:00', '2026-03-11T06:30:00+11:00'],
    ],
    [
      'around midnight',
      '2026-03-10',
      ['2026-03-10T00:00:00+00:00', '2026-03-10T23:59:59+00:00'],
      ['2026-03-09T23:59:59+00:00', '2026-03-11T00:00:00+00:00'],
    ],
    [
      'on a 25-hour day',
      '2026-10-25',
      ['2026-10-25T00:10:00+01:00', '2026-10-25T23:50:00+00:00'],
      ['2026-10-24T23:50:00+01:00', '2026-10-26T00:10:00+00:00'],
    ],
  ])(
    'match the recorded local date %s',
    async (_description, date, includedTimestamps, excludedTimestamps) => {
      expect(
        await listValues('performedAt', [...includedTimestamps, ...excludedTimestamps], {
          from: date,
          to: date,
        }),
      ).toEqual(includedTimestamps);
    },
  );
});

describe('sorting', () => {
  it.each([
    ['drag', 'asc', 'dragFactor', [120, null, 110], [110, 120, null]],
    ['drag', 'desc', 'dragFactor', [110, null, 120], [120, 110, null]],
    ['split', 'asc', 'splitTenths', [1100, 1000, 1200], [1000, 1100, 1200]],
    ['split', 'desc', 'splitTenths', [1100, 1000, 1200], [1200, 1100, 1000]],
  ])('orders by %s %s', async (sort, sortDir, field, values, expectedValues) => {
    expect(await listValues(field, values, { sort, sortDir })).toEqual(expectedValues);
  });

  it('orders by instant within the hour that daylight saving repeats', async () => {
    const [earlier, later] = ['2026-10-25T01:45:00+01:00', '2026-10-25T01:15:00+00:00'];

    expect(await listValues('performedAt', [later, earlier], {})).toEqual([earlier, later]);
  });

  it('pages through equal values without repeating a piece', async () => {
    const { repository } = await createInMemoryRepository(
      Array.from({ length: 6 }, () => buildPiece()),
    );
    const filter = { ...DEFAULT_LIST_FILTER, sort: 'drag' };

    const firstPage = await repository.listFilteredPieces(filter, { offset: 0, limit: 3 });
    const secondPage = await repository.listFilteredPieces(filter, { offset: 3, limit: 3 });

    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(6);
  });
});
