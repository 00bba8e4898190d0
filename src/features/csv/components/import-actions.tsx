import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ErrorMessage } from '@shared/components';
import { formatCount } from '@shared/utils';

import type { CsvImport } from '../hooks/use-csv-import';

export function ImportActions({
  state,
  startImport,
  cancelImport,
  confirmImport,
}: CsvImport): ReactElement {
  if (state.step !== 'preview') {
    const isSaving = state.step === 'saving';
    return <Button label="Cancel" variant="secondary" disabled={isSaving} onPress={cancelImport} />;
  }

  const { summary, hasSaveFailed } = state;
  if (summary.newPieces.length === 0) {
    return (
      <View className="flex-row gap-2">
        <Button label="Close" variant="secondary" onPress={cancelImport} />
        <Button label="Choose another file" className="flex-1" onPress={startImport} />
      </View>
    );
  }
  return (
    <>
      {hasSaveFailed && <ErrorMessage message="Nothing was imported" className="pb-3 pt-0" />}
      <View className="flex-row gap-2">
        <Button label="Cancel" variant="secondary" onPress={cancelImport} />
        <Button
          label={`Import ${formatCount(summary.newPieces.length, 'piece')}`}
          className="flex-1"
          onPress={() => confirmImport(summary)}
        />
      </View>
    </>
  );
}
