import { Mutex } from 'async-mutex';

import { logError } from '../logging';
import type { SqlConnection, SqlDatabase, SqlOperation } from './types';

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: SqlOperation<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after errors such as SQLITE_FULL, and ROLLBACK then fails.
    await connection
      .execAsync('ROLLBACK')
      .catch((rollbackError: unknown) => logError('ROLLBACK failed', rollbackError));
    throw error;
  }
}

/** Guards `connection` with a mutex; a concurrent statement would join an open transaction. */
export function createDatabase(connection: SqlConnection): SqlDatabase {
  const mutex = new Mutex();

  return {
    runQuery: (operation) => mutex.runExclusive(() => operation(connection)),
    runTransaction: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, operation)),
  };
}
