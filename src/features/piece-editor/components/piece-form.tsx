import { type ReactElement, useState } from 'react';

import type { Piece } from '@features/pieces';

import type { FormValues } from '../domain/form-values';
import type { SetupSelection } from '../domain/setup-selection';
import { EditorContext, useCreateEditor } from '../hooks/use-editor';
import { useSavePiece } from '../hooks/use-save-piece';
import { closeKeypad } from '../state/focus-actions';
import { changeSetup } from '../state/structure-actions';
import { EditorHeader } from './editor-header';
import { ExitGuard } from './exit-guard';
import { FormFields } from './form-fields';
import { InputArea } from './input-area';
import { SetupPicker } from './setup/setup-picker';

interface PieceFormProps {
  initialValues: FormValues;
  editedPiece: Piece | null;
}

export function PieceForm({ initialValues, editedPiece }: PieceFormProps): ReactElement {
  const editor = useCreateEditor(initialValues, editedPiece);
  const { savePiece, isSaved } = useSavePiece(editor);
  const [isPickingSetup, setIsPickingSetup] = useState(false);

  function openSetupPicker(): void {
    closeKeypad(editor);
    setIsPickingSetup(true);
  }

  function selectSetup(selection: SetupSelection): void {
    changeSetup(editor, selection);
    setIsPickingSetup(false);
  }

  return (
    <EditorContext value={editor}>
      {isPickingSetup ? (
        <>
          <EditorHeader onCancel={() => setIsPickingSetup(false)} />
          <SetupPicker onSelect={selectSetup} />
        </>
      ) : (
        <>
          <EditorHeader onSave={savePiece} />
          <FormFields onChangeSetup={openSetupPicker} />
          <InputArea onSave={savePiece} />
        </>
      )}
      <ExitGuard isSaved={isSaved} />
    </EditorContext>
  );
}
