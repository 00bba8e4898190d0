import type { SqlConnection } from '@core/database';
import type { AppServices } from '@core/services';

export interface Faults {
  /** Runs before each SQL statement. It can throw to fail the statement, or wait to delay it. */
  beforeStatement?: (sql: string) => void | Promise<void>;
  isSharingUnavailable?: boolean;
}

export function injectSqlFaults(connection: SqlConnection, getFaults: () => Faults): SqlConnection {
  return {
    async execAsync(sql) {
      await getFaults().beforeStatement?.(sql);
      return connection.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await getFaults().beforeStatement?.(sql);
      return connection.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await getFaults().beforeStatement?.(sql);
      return connection.getAllAsync(sql, parameters);
    },
  };
}

/** Wraps `services` so that they fail as `getFaults` specifies at the time of each call. */
export function injectFaults(services: AppServices, getFaults: () => Faults): AppServices {
  return {
    ...services,
    openDatabase: async () => injectSqlFaults(await services.openDatabase(), getFaults),
    fileSharing: {
      ...services.fileSharing,
      isAvailable: async () =>
        !getFaults().isSharingUnavailable && services.fileSharing.isAvailable(),
    },
  };
}
