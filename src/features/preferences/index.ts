export {
  getPreferences,
  loadPreferences,
  updatePreferences,
  usePreference,
} from './data/preferences-store';
export {
  DEFAULT_PREFERENCES,
  type ListDensity,
  type Preferences,
  type SplitStyle,
} from './domain/preferences';
