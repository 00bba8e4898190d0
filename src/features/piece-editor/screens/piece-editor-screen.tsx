import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { AppScreenProps, AppStackParamList } from '@core/navigation';
import { usePieceQuery } from '@features/pieces';
import { usePreference } from '@features/preferences';
import { ReadErrorState } from '@shared/components';

import { EditorHeader } from '../components/editor-header';
import { PieceForm } from '../components/piece-form';
import { RecentSetups } from '../components/setup/recent-setups';
import { SetupPicker } from '../components/setup/setup-picker';
import type { FormValues } from '../domain/form-values';
import {
  createBlankValues,
  createDuplicateValues,
  createEditValues,
} from '../domain/initial-values';
import { applySetup } from '../domain/setup-selection';

function NewPieceEditor(): ReactElement {
  const defaultDrag = usePreference('defaultDrag');
  const [initialValues, setInitialValues] = useState<FormValues | null>(null);

  if (initialValues) {
    return <PieceForm initialValues={initialValues} editedPiece={null} />;
  }
  return (
    <>
      <EditorHeader />
      <SetupPicker
        onSelect={(selection) =>
          setInitialValues(applySetup(createBlankValues(defaultDrag), selection))
        }
      >
        <RecentSetups
          onSelect={(piece) => setInitialValues(createDuplicateValues(piece, defaultDrag))}
        />
      </SetupPicker>
    </>
  );
}

function StoredPieceEditor({
  mode,
  pieceId,
}: NonNullable<AppStackParamList['PieceEditor']>): ReactElement {
  const defaultDrag = usePreference('defaultDrag');
  const {
    data: piece,
    isError,
    refetch,
  } = usePieceQuery(['piece', pieceId], (repository) => repository.findPiece(pieceId));

  if (!piece) {
    return (
      <>
        <EditorHeader />
        {isError && <ReadErrorState onRetry={refetch} />}
      </>
    );
  }
  return mode === 'edit' ? (
    <PieceForm initialValues={createEditValues(piece, defaultDrag)} editedPiece={piece} />
  ) : (
    <PieceForm initialValues={createDuplicateValues(piece, defaultDrag)} editedPiece={null} />
  );
}

export function PieceEditorScreen({ route }: AppScreenProps<'PieceEditor'>): ReactElement {
  return (
    <View className="flex-1 bg-background">
      {route.params ? <StoredPieceEditor {...route.params} /> : <NewPieceEditor />}
    </View>
  );
}
