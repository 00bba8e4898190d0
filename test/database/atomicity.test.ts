import { initializeDatabase } from '@core/database';
import { MIGRATIONS } from '@core/database/migrations';
import { createSamplePieces } from '@features/pieces';
import { buildDailyPieces, buildIntervalPiece, buildIntervalRow, buildPiece } from '@test/builders';
import { silenceErrorLog } from '@test/faults';
import { type InMemoryConnection, openInMemoryConnection } from '@test/in-memory-database';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { type Faults, injectSqlFaults } from '../../dev/fault-injection';

const STORED_PIECES = buildDailyPieces([
  {},
  { durationTenths: 4150, intervalRows: [buildIntervalRow()] },
  { isSample: true },
]);
const INJECTED_ERROR = new Error('Injected statement failure');

function dumpDatabase({ sqlite }: InMemoryConnection) {
  const tableNames =
    sqlite.exec("SELECT name FROM sqlite_schema WHERE type = 'table'")[0]?.values ?? [];
  const tables = ['sqlite_schema', ...tableNames].map((name) =>
    sqlite.exec(`SELECT * FROM ${name}`),
  );
  return JSON.stringify([sqlite.exec('PRAGMA user_version'), tables]);
}

/** Fails the first statement of `runOperation`, then the second, and so on until it completes. */
async function dumpAfterEachFailure(
  connection: InMemoryConnection,
  faults: Faults,
  runOperation: () => Promise<unknown>,
) {
  const dumps = [];
  for (;;) {
    let statementCount = 0;
    faults.beforeStatement = () => {
      statementCount += 1;
      if (statementCount === dumps.length + 1) {
        throw INJECTED_ERROR;
      }
    };
    try {
      await runOperation();
      return dumps;
    } catch (error) {
      if (error !== INJECTED_ERROR) {
        throw error;
      }
      dumps.push(dumpDatabase(connection));
    }
  }
}

beforeEach(() => {
  silenceErrorLog();
});

describe('a failure at any statement leaves the database unchanged', () => {
  const importedPieces = [
    buildPiece({ durationTenths: 4100 }),
    ...Array.from({ length: 210 }, () => buildIntervalPiece(2)),
  ];

  it.each([
    [
      'a save',
      (repository) =>
        repository.savePiece(
          buildPiece({ durationTenths: 4100, intervalRows: [buildIntervalRow()] }),
        ),
    ],
    [
      'an edit',
      (repository) =>
        repository.savePiece({ ...STORED_PIECES[1], presetKey: '1k', distanceM: 1000 }),
    ],
    ['a delete', (repository) => repository.deletePiece(STORED_PIECES[1].id)],
    ['an import of several batches', (repository) => repository.importPieces(importedPieces)],
    ['removing the samples', (repository) => repository.deleteSamplePieces()],
    ['deleting all pieces', (repository) => repository.deleteAllPieces()],
  ])('in %s', async (_description, writeData) => {
    const { repository, connection, faults } = await createInMemoryRepository(STORED_PIECES);
    const initialDump = dumpDatabase(connection);

    const dumps = await dumpAfterEachFailure(connection, faults, () => writeData(repository));

    expect(new Set(dumps)).toEqual(new Set([initialDump]));
    expect(dumpDatabase(connection)).not.toBe(initialDump);
  });

  it('in the initial migration', async () => {
    const faults = {};
    const connection = await openInMemoryConnection();
    const initialDump = dumpDatabase(connection);

    const dumps = await dumpAfterEachFailure(connection, faults, () =>
      initializeDatabase(injectSqlFaults(connection, () => faults)),
    );

    expect(new Set(dumps)).toEqual(new Set([initialDump]));
  });

  const scriptStatements = MIGRATIONS[0].split(';');

  it.each([...scriptStatements.keys()])(
    'after %i statements of the initial migration script',
    async (statementCount) => {
      const connection = await openInMemoryConnection();
      const initialDump = dumpDatabase(connection);
      const failingScript = [
        ...scriptStatements.slice(0, statementCount),
        'DROP TABLE missing_table',
      ].join(';');

      await expect(initializeDatabase(connection, [failingScript])).rejects.toThrow(
        'missing_table',
      );

      expect(dumpDatabase(connection)).toBe(initialDump);
    },
  );

  it('in a later migration', async () => {
    const { connection } = await createInMemoryRepository(createSamplePieces(new Date()));
    const initialDump = dumpDatabase(connection);

    await expect(
      initializeDatabase(connection, [
        ...MIGRATIONS,
        'DELETE FROM pieces; DROP TABLE missing_table',
      ]),
    ).rejects.toThrow('missing_table');

    expect(dumpDatabase(connection)).toBe(initialDump);
  });
});

describe('a read that overlaps a failing write', () => {
  it('does not see the uncommitted piece', async () => {
    const { repository, faults } = await createInMemoryRepository();
    let overlappingRead;
    faults.beforeStatement = (sql) => {
      if (sql === 'COMMIT') {
        overlappingRead = repository.listAllPieces();
        throw INJECTED_ERROR;
      }
    };

    await expect(repository.savePiece(buildPiece())).rejects.toBe(INJECTED_ERROR);

    expect(await overlappingRead).toEqual([]);
  });
});
