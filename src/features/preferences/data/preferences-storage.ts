import AsyncStorage from '@react-native-async-storage/async-storage';
import Joi from 'joi';

import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

// Each preference is stored as text under its own key; null is stored as an empty string.
const KEY_PREFIX = 'settings.';

function applyDefault(schema: Joi.Schema, name: keyof Preferences): Joi.Schema {
  return schema
    .empty(Joi.valid(null, ''))
    .default(DEFAULT_PREFERENCES[name])
    .failover(DEFAULT_PREFERENCES[name]);
}

const storedPreferencesSchema = Joi.object<Preferences>({
  defaultDrag: applyDefault(Joi.number().integer(), 'defaultDrag'),
  splitStyle: applyDefault(Joi.valid('tenths', 'seconds'), 'splitStyle'),
  density: applyDefault(Joi.valid('compact', 'comfortable'), 'density'),
  glanceEnabled: applyDefault(Joi.boolean(), 'glanceEnabled'),
  // An unreadable value still shows that the app has been launched before.
  samplesSeeded: applyDefault(Joi.boolean(), 'samplesSeeded').failover(true),
  lastPbKey: applyDefault(Joi.string(), 'lastPbKey'),
  lastPbPieceId: applyDefault(Joi.string(), 'lastPbPieceId'),
});

/** Uses the default for a missing or invalid value. Rejects if AsyncStorage cannot be read. */
export async function readPreferences(): Promise<Preferences> {
  const entries = await AsyncStorage.multiGet(
    Object.keys(DEFAULT_PREFERENCES).map((name) => KEY_PREFIX + name),
  );
  const storedValues = Object.fromEntries(
    entries.map(([key, text]) => [key.slice(KEY_PREFIX.length), text]),
  );
  return Joi.attempt(storedValues, storedPreferencesSchema);
}

export function writePreferences(changes: Partial<Preferences>): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(changes).map(([name, value]) => [KEY_PREFIX + name, String(value ?? '')]),
  );
}
