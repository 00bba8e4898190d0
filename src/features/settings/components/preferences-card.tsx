import type { ReactElement } from 'react';

import { type ListDensity, type SplitStyle, usePreference } from '@features/preferences';
import { ListCard, SegmentedControl, type SegmentOption, Switch } from '@shared/components';

import { savePreferences } from '../data/save-preferences';
import { DefaultDragSetting } from './default-drag-setting';
import { SettingRow } from './setting-row';

const SPLIT_STYLE_OPTIONS: SegmentOption<SplitStyle>[] = [
  { value: 'tenths', label: '1:45.3' },
  { value: 'seconds', label: '1:45' },
];

const DENSITY_OPTIONS: SegmentOption<ListDensity>[] = [
  { value: 'compact', label: 'Compact' },
  { value: 'comfortable', label: 'Comfortable' },
];

export function PreferencesCard(): ReactElement {
  const splitStyle = usePreference('splitStyle');
  const density = usePreference('density');
  const glanceEnabled = usePreference('glanceEnabled');

  return (
    <ListCard>
      <DefaultDragSetting />
      <SettingRow label="Split display">
        <SegmentedControl
          label="Split display"
          options={SPLIT_STYLE_OPTIONS}
          value={splitStyle}
          onChange={(value) => savePreferences({ splitStyle: value })}
        />
      </SettingRow>
      <SettingRow label="List density">
        <SegmentedControl
          label="List density"
          options={DENSITY_OPTIONS}
          value={density}
          onChange={(value) => savePreferences({ density: value })}
        />
      </SettingRow>
      <SettingRow label="Home glance" description="Latest split and 2k PB in a widget">
        <Switch
          label="Home glance"
          value={glanceEnabled}
          onValueChange={(value) => savePreferences({ glanceEnabled: value })}
        />
      </SettingRow>
    </ListCard>
  );
}
