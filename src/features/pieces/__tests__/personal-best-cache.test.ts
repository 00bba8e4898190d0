import fc from 'fast-check';

import { buildPiece } from '@test/builders';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { findPersonalBestHistory, type Piece, PRESETS } from '../domain';

// Few distinct ids, instants and results, so edits, ties and moves between presets are frequent.
const idArbitrary = fc.constantFrom(...'abcdefgh');

const setupArbitrary = fc.oneof(
  fc.record({
    distanceM: fc.constantFrom(1000, 2000, 2001),
    durationTenths: fc.option(fc.integer({ min: 4196, max: 4204 })),
  }),
  fc.record({
    kind: fc.constant('time'),
    durationTenths: fc.constant(18000),
    distanceM: fc.option(fc.integer({ min: 8569, max: 8573 })),
  }),
);

const pieceArbitrary = fc
  .tuple(
    setupArbitrary,
    fc.record({
      id: idArbitrary,
      splitTenths: fc.integer({ min: 1049, max: 1051 }),
      performedAt: fc
        .tuple(fc.integer({ min: 1, max: 5 }), fc.constantFrom('+00:00', '+13:00', '-11:00'))
        .map(([day, offset]) => `2027-01-0${day}T09:00:00${offset}`),
      createdAt: fc.constantFrom('2027-01-06T09:00:00.000Z', '2027-01-07T09:00:00.000Z'),
      isSample: fc.constantFrom(false, false, false, true),
    }),
  )
  .map(([setup, fields]) => buildPiece({ ...setup, ...fields }));

/** A piece to save, or the id of a piece to delete. */
const operationArbitrary = fc.oneof({ arbitrary: pieceArbitrary, weight: 4 }, idArbitrary);

function recomputeFromAllPieces(pieces: Piece[]) {
  const realPieces = pieces
    .filter((piece) => !piece.isSample)
    .sort(
      (first, second) =>
        Date.parse(first.performedAt) - Date.parse(second.performedAt) ||
        first.createdAt.localeCompare(second.createdAt) ||
        first.id.localeCompare(second.id),
    );
  return PRESETS.flatMap(({ key }) => {
    const history = findPersonalBestHistory(
      realPieces.filter(({ presetKey }) => presetKey === key),
    );
    return history.length > 0
      ? { presetKey: key, piece: history.at(-1), previousPiece: history.at(-2) ?? null }
      : [];
  });
}

it('equals a full recomputation after each random save, edit and delete', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 10, maxLength: 40 }),
      async (operations) => {
        const { repository } = await createInMemoryRepository();

        for (const operation of operations) {
          await (typeof operation === 'string'
            ? repository.deletePiece(operation)
            : repository.savePiece(operation));

          expect(await repository.listPersonalBests()).toEqual(
            recomputeFromAllPieces(await repository.listAllPieces()),
          );
        }
      },
    ),
  );
});
