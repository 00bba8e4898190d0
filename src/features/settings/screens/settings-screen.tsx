import type { ReactElement } from 'react';

import { ScrollScreen, SectionHeading, Text } from '@shared/components';

import appConfig from '../../../../app.json';
import { LogSection } from '../components/log-section';
import { PreferencesCard } from '../components/preferences-card';

export function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen title="Settings">
      <SectionHeading title="Preferences" />
      <PreferencesCard />
      <LogSection />
      <Text variant="caption" className="pt-5 text-center">
        {`Ergslate ${appConfig.expo.version} · No account, no network`}
      </Text>
    </ScrollScreen>
  );
}
