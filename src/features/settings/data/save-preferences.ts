import { logError } from '@core/logging';
import { type Preferences, updatePreferences } from '@features/preferences';
import { SAVE_FAILED_MESSAGE, showErrorToast } from '@shared/components';

/** Applies a change made on the Settings screen, and shows a toast if it cannot be stored. */
export function savePreferences(changes: Partial<Preferences>): void {
  updatePreferences(changes).catch((error: unknown) => {
    logError(`Writing preferences ${Object.keys(changes).join(', ')} failed`, error);
    showErrorToast(SAVE_FAILED_MESSAGE);
  });
}
