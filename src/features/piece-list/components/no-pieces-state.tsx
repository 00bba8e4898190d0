import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@shared/components';

export function NoPiecesState(): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow pb-24">
      <EmptyState
        title="No pieces yet — tap + to log your first"
        message="Already keep a log? Bring in a Concept2 Logbook or Ergslate export."
      />
    </ScrollView>
  );
}
