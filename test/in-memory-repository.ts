import { initializeDatabase } from '@core/database';
import { createPieceRepository } from '@features/pieces/data/piece-repository';
import type { Piece } from '@features/pieces/domain';

import { type Faults, injectSqlFaults } from '../dev/fault-injection';
import { openInMemoryConnection } from './in-memory-database';

/** Creates the shipped repository on an in-memory database that contains `pieces`. */
export async function createInMemoryRepository(pieces: Piece[] = []) {
  const faults: Faults = {};
  const connection = await openInMemoryConnection();
  const database = await initializeDatabase(injectSqlFaults(connection, () => faults));
  const repository = createPieceRepository(database);
  await repository.importPieces(pieces);
  return { repository, connection, faults };
}
