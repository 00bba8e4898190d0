import { createContext, useCallback, useContext, useState, useSyncExternalStore } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import type { Piece } from '@features/pieces';

import { findFirstUnfilledField } from '../domain/field-order';
import type { FieldName, FormValues, ValidatedField } from '../domain/form-values';
import { createFocusStore, createResolver, type Editor } from '../state/editor-state';
import { getFieldError } from '../state/form-actions';

export const EditorContext = createContext<Editor | null>(null);

/** Creates the editor once; later changes to the arguments are ignored. */
export function useCreateEditor(initialValues: FormValues, editedPiece: Piece | null): Editor {
  const form = useForm({
    defaultValues: initialValues,
    resolver: createResolver(editedPiece),
    shouldFocusError: false,
  });
  const [editor] = useState(() => ({
    form,
    editedPiece,
    focusStore: createFocusStore(editedPiece ? null : findFirstUnfilledField(initialValues)),
  }));
  return editor;
}

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) {
    throw new Error('useEditor requires an EditorContext provider');
  }
  return editor;
}

/**
 * Renders only when the result of `selector` changes identity, so a keypress renders one cell.
 * Cells use this instead of `useController`, because the sortable grid keeps a deleted row mounted
 * for one more render, and a registered field would recreate that row.
 */
export function useFormSelector<Selection>(selector: (values: FormValues) => Selection): Selection {
  const { form } = useEditor();
  const subscribeToForm = useCallback(
    (callback: () => void) =>
      form.subscribe({ formState: { values: true, errors: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribeToForm, () => selector(form.getValues()));
}

/** Returns the message of the first of `fields` that has an error. */
export function useFieldError(fields: readonly ValidatedField[]): string | null {
  const editor = useEditor();
  return useFormSelector(
    () =>
      fields.map((field) => getFieldError(editor, field)).find((message) => message !== null) ??
      null,
  );
}

export function useIsFieldFocused(field: FieldName): boolean {
  return useStore(useEditor().focusStore, (state) => state.field === field);
}

export function useFocusedField(): FieldName | null {
  return useStore(useEditor().focusStore, (state) => state.field);
}
