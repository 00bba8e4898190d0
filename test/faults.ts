import type { Faults } from '../dev/fault-injection';

/** Silences `logError` for the rest of the test file and returns the spy. */
export function silenceErrorLog() {
  return jest.spyOn(console, 'warn').mockImplementation(() => undefined);
}

/** Makes each SQL statement that matches `pattern` fail until `faults.beforeStatement` is unset. */
export function failStatements(faults: Faults, pattern: RegExp) {
  silenceErrorLog();
  faults.beforeStatement = (sql) => {
    if (pattern.test(sql)) {
      throw new Error(`Injected failure for statement matching ${pattern}`);
    }
  };
}
