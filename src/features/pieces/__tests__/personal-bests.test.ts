import { buildDailyPieces, buildIntervalPiece, buildPiece } from '@test/builders';
import { createInMemoryRepository } from '@test/in-memory-repository';

const THIRTY_MINUTES = { kind: 'time', durationTenths: 18000 };

describe('the personal best of two pieces', () => {
  it.each([
    [
      '6:59.8 beats 6:59.9 at the same split',
      [{ durationTenths: 4199 }, { durationTenths: 4198 }],
      1,
    ],
    ['the earlier piece keeps a tie', [{}, {}], 0],
    [
      'a split-only 1:45.0 ties 7:00.2',
      [{ durationTenths: 4202 }, { durationTenths: null, splitTenths: 1050 }],
      0,
    ],
    ['a split-only 1:44.9 beats 7:00.0', [{}, { durationTenths: null, splitTenths: 1049 }], 1],
    [
      'one more metre wins a timed piece',
      [
        { ...THIRTY_MINUTES, distanceM: 7700 },
        { ...THIRTY_MINUTES, distanceM: 7701 },
      ],
      1,
    ],
    ['a faster sample does not count', [{}, { durationTenths: 4000, isSample: true }], 0],
    ['a slower candidate does not count', [{}, { durationTenths: 4300, pbCandidate: true }], 0],
  ])('%s', async (_description, overridesList, expectedIndex) => {
    const pieces = buildDailyPieces(overridesList);
    const { repository } = await createInMemoryRepository(pieces);

    expect(await repository.listPersonalBests()).toMatchObject([{ piece: pieces[expectedIndex] }]);
  });

  it('goes to the piece created first when the results and instants are equal', async () => {
    const firstPiece = buildPiece({ createdAt: '2027-01-02T08:00:00.000Z' });
    const { repository } = await createInMemoryRepository([buildPiece(), firstPiece]);

    expect(await repository.listPersonalBests()).toMatchObject([{ piece: firstPiece }]);
  });

  it('does not exist for custom and interval pieces', async () => {
    const { repository } = await createInMemoryRepository([
      buildPiece({ distanceM: 2001 }),
      buildIntervalPiece(4),
    ]);

    expect(await repository.listPersonalBests()).toEqual([]);
  });
});

describe('after 7:00, 6:55 and 6:58', () => {
  const pieces = buildDailyPieces([
    { durationTenths: 4200 },
    { durationTenths: 4150 },
    { durationTenths: 4180 },
  ]);

  it('the previous best is the piece that was displaced', async () => {
    const { repository } = await createInMemoryRepository(pieces);

    expect(await repository.listPersonalBests()).toEqual([
      { presetKey: '2k', piece: pieces[1], previousPiece: pieces[0] },
    ]);
  });

  it('deleting 6:55 promotes 6:58', async () => {
    const { repository } = await createInMemoryRepository(pieces);

    await repository.deletePiece(pieces[1].id);

    expect(await repository.listPersonalBests()).toEqual([
      { presetKey: '2k', piece: pieces[2], previousPiece: pieces[0] },
    ]);
  });

  it.each([
    ['a faster piece', true, buildPiece({ durationTenths: 4149 })],
    [
      'a faster backdated piece',
      true,
      buildPiece({ durationTenths: 4149, performedAt: '2020-01-01T09:00:00+00:00' }),
    ],
    ['the first piece of another preset', true, buildPiece({ distanceM: 1000 })],
    ['the best, corrected to a faster time', true, { ...pieces[1], durationTenths: 4149 }],
    ['the best, corrected to a slower time', false, { ...pieces[1], durationTenths: 4151 }],
    ['the best, with other notes', false, { ...pieces[1], notes: 'Club test' }],
    [
      'a backdated tie',
      false,
      buildPiece({ durationTenths: 4150, performedAt: '2020-01-01T09:00:00+00:00' }),
    ],
  ])('saving %s reports isNewPersonalBest %s', async (_description, isNewPersonalBest, piece) => {
    const { repository } = await createInMemoryRepository(pieces);

    expect(await repository.savePiece(piece)).toMatchObject({ isNewPersonalBest });
  });
});
