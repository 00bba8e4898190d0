export {
  DATABASE_FILE_NAME,
  initializeDatabase,
  UnsupportedSchemaError,
} from './initialize-database';
export { formatPlaceholders, insertRecords } from './insert-records';
export type { SqlConnection, SqlDatabase, SqlValue } from './types';
