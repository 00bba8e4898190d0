import { Keyboard } from 'react-native';

import {
  findNextField,
  findPreviousField,
  findUnfilledField,
  listFieldsAfter,
} from '../domain/field-order';
import {
  type FieldName,
  getFieldText,
  getRowColumn,
  isBlank,
  isBuilderField,
} from '../domain/form-values';
import type { Editor } from './editor-state';
import { applyBuilder } from './form-actions';

/** The builder is applied here, not on each key, so typing "12" reps never passes through 1 row. */
export function commitFocusedField(editor: Editor): void {
  const { field, isEdited } = editor.focusStore.getState();
  if (field !== null && isEdited && isBuilderField(field)) {
    applyBuilder(editor, field);
  }
  editor.focusStore.setState({ isEdited: false, hasAutoAdvanced: false });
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
  const nextField = findUnfilledField(values, listFieldsAfter(values, field));
  if (nextField) {
    focusField(editor, nextField);
    editor.focusStore.setState({ hasAutoAdvanced: true });
  }
}

/** Closes the keypad after the last field. */
export function focusNextField(editor: Editor): void {
  const { field, hasAutoAdvanced } = editor.focusStore.getState();
  commitFocusedField(editor);
  // Next tapped out of habit after an automatic advance would shift every later value by one
  // field. A row's rate is optional, so there Next is a deliberate skip.
  if (field === null || (hasAutoAdvanced && getRowColumn(field) !== 'rate')) {
    return;
  }
  const nextField = findNextField(editor.form.getValues(), field);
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
