export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type SqlOperation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Serializes operations on one connection. Calling it from inside an operation deadlocks. */
export interface SqlDatabase {
  runQuery<Result>(operation: SqlOperation<Result>): Promise<Result>;
  /** Commits if `operation` resolves and rolls back if it rejects. */
  runTransaction<Result>(operation: SqlOperation<Result>): Promise<Result>;
}
