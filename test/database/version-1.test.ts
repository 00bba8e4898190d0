import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeDatabase } from '@core/database';
import { createPieceRepository, getSetupKey } from '@features/pieces';
import { buildPiece } from '@test/builders';
import { openInMemoryConnection } from '@test/in-memory-database';

import expectedPieces from './fixtures/version-1-pieces.json';

// The fixture stands for databases on users' phones. Never regenerate it; add one per version.
async function openFixture() {
  const connection = await openInMemoryConnection(
    readFileSync(path.join(__dirname, 'fixtures/version-1.db')),
  );
  return createPieceRepository(await initializeDatabase(connection));
}

describe('a version 1 database', () => {
  it('opens with every field of every piece', async () => {
    const repository = await openFixture();

    expect(await repository.listAllPieces()).toEqual(expectedPieces);
  });

  it('opens with its personal bests', async () => {
    const repository = await openFixture();

    expect(await repository.listPersonalBests()).toMatchObject([
      { presetKey: '2k', piece: { durationTenths: 4150 }, previousPiece: { durationTenths: 4200 } },
      { presetKey: '5k', piece: { durationTenths: null, splitTenths: 1150 } },
      { presetKey: '30min', piece: { distanceM: 7702 } },
    ]);
  });

  it('finds each real piece by its current setup key', async () => {
    const repository = await openFixture();

    for (const piece of expectedPieces.filter(({ isSample }) => !isSample)) {
      expect(await repository.listRecentPiecesOfSetup(getSetupKey(piece), 12)).toContainEqual(
        piece,
      );
    }
  });

  it('accepts a new personal best', async () => {
    const repository = await openFixture();

    expect(await repository.savePiece(buildPiece({ durationTenths: 4100 }))).toMatchObject({
      isNewPersonalBest: true,
    });
  });
});
