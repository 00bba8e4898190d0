import { createDatabase } from './create-database';
import { MIGRATIONS } from './migrations';
import type { SqlConnection, SqlDatabase } from './types';

export const DATABASE_FILE_NAME = 'ergslate.db';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted rows, so deleted notes do not remain in the file.
  PRAGMA secure_delete = ON;
  -- Up to 16 MB, which holds 10,000 pieces; a large import thrashes the default 2 MB.
  PRAGMA cache_size = -16000;
`;

export class UnsupportedSchemaError extends Error {
  constructor(userVersion: number, supportedVersion: number) {
    super(`Database user_version ${userVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'UnsupportedSchemaError';
  }
}

async function readUserVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) {
    throw new Error('PRAGMA user_version returned no row');
  }
  return row.user_version;
}

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function initializeDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<SqlDatabase> {
  const userVersion = await readUserVersion(connection);
  if (userVersion > migrations.length) {
    throw new UnsupportedSchemaError(userVersion, migrations.length);
  }

  await connection.execAsync(CONNECTION_PRAGMAS);

  const database = createDatabase(connection);
  for (const [index, script] of migrations.entries()) {
    if (index >= userVersion) {
      await database.runTransaction(async (transaction) => {
        await transaction.execAsync(script);
        await transaction.execAsync(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
  return database;
}
