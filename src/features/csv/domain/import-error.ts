/** A fault in a picked file or in one of its rows. `message` is shown to the user. */
export class ImportError extends Error {}

/** Returns the message of an `ImportError`, and rethrows any other `error`. */
export function getImportErrorMessage(error: unknown): string {
  if (error instanceof ImportError) {
    return error.message;
  }
  throw error;
}
