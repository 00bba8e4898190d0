import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { logError } from '@core/logging';
import { useServices } from '@core/services';
import { type Piece, recordSave, usePieceMutation } from '@features/pieces';
import { hideToast } from '@shared/components';

import { buildPiece, type PieceMetadata } from '../domain/build-piece';
import type { ParsedForm } from '../domain/parsed-form';
import type { Editor } from '../state/editor-state';
import { commitFocusedField, focusField } from '../state/focus-actions';
import { getFieldError, listInvalidFields } from '../state/form-actions';

function createMetadata(editedPiece: Piece | null): PieceMetadata {
  const now = new Date().toISOString();
  if (editedPiece) {
    return { ...editedPiece, updatedAt: now };
  }
  return { id: randomUUID(), createdAt: now, updatedAt: now, isSample: false, pbCandidate: false };
}

export function useSavePiece(editor: Editor): { savePiece: () => Promise<void>; isSaved: boolean } {
  const { playLightHaptic } = useServices();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const hasStartedWriteRef = useRef(false);

  const { mutate, isSuccess } = usePieceMutation(async (repository, validatedForm: ParsedForm) => {
    const piece = buildPiece(validatedForm, createMetadata(editor.editedPiece));
    const outcome = await repository.savePiece(piece);
    recordSave(piece, outcome);
    if (outcome.isNewPersonalBest) {
      playLightHaptic().catch((error: unknown) => logError('playLightHaptic failed', error));
    }
  });

  function writePiece(validatedForm: ParsedForm): void {
    if (!hasStartedWriteRef.current) {
      hasStartedWriteRef.current = true;
      // An Undo or an earlier failure no longer applies.
      hideToast();
      mutate(validatedForm, {
        onError: () => {
          hasStartedWriteRef.current = false;
        },
      });
    }
  }

  function focusFirstInvalidField(): void {
    const [field] = listInvalidFields(editor);
    if (field) {
      focusField(editor, field);
    } else {
      editor.form.setFocus(getFieldError(editor, 'notes') === null ? 'performedAt' : 'notes');
    }
  }

  function savePiece(): Promise<void> {
    commitFocusedField(editor);
    return editor.form.handleSubmit(writePiece, focusFirstInvalidField)();
  }

  return { savePiece, isSaved: isSuccess };
}
