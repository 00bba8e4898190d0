import type { SqlConnection, SqlValue } from './types';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const RECORDS_PER_STATEMENT = 200;

export function formatPlaceholders(count: number): string {
  return new Array<string>(count).fill('?').join(', ');
}

/** Inserts `records`, whose keys are the column names of `tableName`, in multi-row statements. */
export async function insertRecords(
  connection: SqlConnection,
  tableName: string,
  records: Record<string, SqlValue>[],
): Promise<void> {
  const columnNames = Object.keys(records[0] ?? {});
  const recordPlaceholders = `(${formatPlaceholders(columnNames.length)})`;

  for (let offset = 0; offset < records.length; offset += RECORDS_PER_STATEMENT) {
    const batch = records.slice(offset, offset + RECORDS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(', ')})
       VALUES ${batch.map(() => recordPlaceholders).join(', ')}`,
      batch.flatMap((record) => columnNames.map((columnName) => record[columnName] ?? null)),
    );
  }
}
