import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@core/database';

export interface InMemoryConnection extends SqlConnection {
  sqlite: Database;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openInMemoryConnection(fileBytes?: Uint8Array): Promise<InMemoryConnection> {
  const sqlite = new (await initSqlJs()).Database(fileBytes);

  return {
    sqlite,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return rows as Row[];
    },
  };
}
