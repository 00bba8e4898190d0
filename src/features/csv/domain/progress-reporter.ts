/** Receives a ratio from 0 to 1. Work continues when it resolves, and stops if it rejects. */
export type ProgressReporter = (ratio: number) => Promise<void>;

const TIME_SLICE_MS = 50;

/**
 * Calls `onProgress` and yields to the event loop once per time slice, so that the screen renders
 * and handles touches during a long read. Rejects once `signal` is aborted.
 */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (ratio: number) => void,
): ProgressReporter {
  let sliceStartMs = Date.now();

  return async (ratio) => {
    if (signal.aborted) {
      throw new Error('The import was aborted');
    }
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(ratio);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  };
}
