import { TENTHS_PER_MINUTE } from './units';

export const DISTANCE_PRESETS = [
  { key: '500m', kind: 'distance', distanceM: 500, label: '500 m' },
  { key: '1k', kind: 'distance', distanceM: 1000, label: '1k' },
  { key: '2k', kind: 'distance', distanceM: 2000, label: '2k' },
  { key: '5k', kind: 'distance', distanceM: 5000, label: '5k' },
  { key: '6k', kind: 'distance', distanceM: 6000, label: '6k' },
  { key: '10k', kind: 'distance', distanceM: 10_000, label: '10k' },
  { key: 'half-marathon', kind: 'distance', distanceM: 21_097, label: 'Half marathon' },
  { key: 'marathon', kind: 'distance', distanceM: 42_195, label: 'Marathon' },
] as const;

export const TIME_PRESETS = [
  { key: '1min', kind: 'time', durationTenths: TENTHS_PER_MINUTE, label: '1 min' },
  { key: '4min', kind: 'time', durationTenths: 4 * TENTHS_PER_MINUTE, label: '4 min' },
  { key: '30min', kind: 'time', durationTenths: 30 * TENTHS_PER_MINUTE, label: '30 min' },
  { key: '60min', kind: 'time', durationTenths: 60 * TENTHS_PER_MINUTE, label: '60 min' },
] as const;

export const PRESETS = [...DISTANCE_PRESETS, ...TIME_PRESETS];

export type Preset = (typeof PRESETS)[number];
/** Stored in the database; renaming a key requires a migration. */
export type PresetKey = Preset['key'];

export function getPreset(presetKey: PresetKey): Preset {
  const preset = PRESETS.find(({ key }) => key === presetKey);
  if (!preset) {
    throw new Error(`Unknown presetKey "${presetKey}"`);
  }
  return preset;
}
