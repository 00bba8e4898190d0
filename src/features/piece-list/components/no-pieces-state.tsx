import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState } from '@shared/components';

export function NoPiecesState({ onImport }: { onImport: () => void }): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow pb-24">
      <EmptyState
        title="No pieces yet — tap + to log your first"
        message="Already keep a log? Bring in a Concept2 Logbook or Ergslate export."
        action={
          <Button
            label="Import CSV"
            icon={Download}
            variant="secondary"
            className="px-6"
            onPress={onImport}
          />
        }
      />
    </ScrollView>
  );
}
