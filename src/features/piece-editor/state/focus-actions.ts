import { Keyboard } from 'react-native';

import { findPreviousField, findUnfilledField, listFieldsAfter } from '../domain/field-order';
import { type FieldName, getFieldText, isBlank, isBuilderField } from '../domain/form-values';
import type { Editor } from './editor-state';
import { applyBuilder } from './form-actions';

/** The builder is applied here, not on each key, so typing "12" reps never passes through 1 row. */
export function commitFocusedField(editor: Editor): void {
  const { field, isEdited } = editor.focusStore.getState();
  if (field !== null && isEdited && isBuilderField(field)) {
    applyBuilder(editor, field);
  }
  editor.focusStore.setState({ isEdited: false });
}

/** Moves the keypad to `nextField`, or hides it for null, and validates the field that it leaves. */
export function focusField(editor: Editor, nextField: FieldName | null): void {
  const { form, focusStore } = editor;
  const { field, visitedFields } = focusStore.getState();
  if (field === nextField) {
    return;
  }

  commitFocusedField(editor);
  if (field !== null && !isBlank(getFieldText(form.getValues(), field))) {
    void form.trigger(field);
  }
  focusStore.setState({
    field: nextField,
    visitedFields: nextField ? new Set(visitedFields).add(nextField) : visitedFields,
  });
}

export function closeKeypad(editor: Editor): void {
  focusField(editor, null);
  Keyboard.dismiss();
}

/** Stays on `field` if no later field is unfilled, which keeps the keypad's Save in reach. */
export function advanceFromField(editor: Editor, field: FieldName): void {
  const values = editor.form.getValues();
  focusField(editor, findUnfilledField(values, listFieldsAfter(values, field)) ?? field);
}

/** Moves to the next unfilled field, or else the adjacent one. After the last, closes the keypad. */
export function focusNextField(editor: Editor): void {
  commitFocusedField(editor);
  const { field } = editor.focusStore.getState();
  const values = editor.form.getValues();
  const laterFields = field ? listFieldsAfter(values, field) : [];
  const nextField = findUnfilledField(values, laterFields) ?? laterFields[0];
  if (nextField) {
    focusField(editor, nextField);
  } else {
    closeKeypad(editor);
  }
}

export function focusPreviousField(editor: Editor): void {
  const { field, visitedFields } = editor.focusStore.getState();
  if (field !== null) {
    focusField(editor, findPreviousField(editor.form.getValues(), field, visitedFields) ?? field);
  }
}
