import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEditor, useFormSelector } from '../hooks/use-editor';
import { DateTimeField } from './date-time/date-time-field';
import { FeelField } from './feel-field';
import { FormHint } from './form-hint';
import { FormScrollView } from './form-scroll-view';
import { BreakdownSection, IntervalsSection } from './intervals/intervals-section';
import { NotesField } from './notes-field';
import { ResultFields } from './result/result-fields';
import { SetupButton } from './setup/setup-button';

export function FormFields({ onChangeSetup }: { onChangeSetup: () => void }): ReactElement {
  const { editedPiece } = useEditor();
  const isInterval = useFormSelector((values) => values.kind === 'interval');

  return (
    <FormScrollView>
      <View className="flex-row justify-between gap-2">
        <SetupButton onPress={onChangeSetup} />
        <DateTimeField />
      </View>
      {editedPiece?.isSample && <FormHint text="This stays a sample, so it won't count as a PB." />}
      {isInterval && <IntervalsSection />}
      <ResultFields />
      <FeelField />
      <NotesField />
      {!isInterval && <BreakdownSection />}
    </FormScrollView>
  );
}
