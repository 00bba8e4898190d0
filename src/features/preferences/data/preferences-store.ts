import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { readPreferences, writePreferences } from './preferences-storage';

const usePreferencesStore = create<Preferences>(() => DEFAULT_PREFERENCES);

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return usePreferencesStore((preferences) => preferences[name]);
}

export function getPreferences(): Preferences {
  return usePreferencesStore.getState();
}

export async function loadPreferences(): Promise<void> {
  usePreferencesStore.setState(await readPreferences());
}

/** Applies `changes` at once. If the write fails, restores the previous values and rejects. */
export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  const previousEntries = Object.entries(getPreferences()).filter(([name]) => name in changes);
  usePreferencesStore.setState(changes);
  try {
    await writePreferences(changes);
  } catch (error) {
    // A value that a later call has replaced is that call's to keep or restore.
    if (shallow(getPreferences(), { ...getPreferences(), ...changes })) {
      usePreferencesStore.setState(Object.fromEntries(previousEntries));
    }
    throw error;
  }
}
