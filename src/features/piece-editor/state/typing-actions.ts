import { isFieldComplete, isFieldFull } from '../domain/field-completion';
import {
  type FieldName,
  getFieldText,
  getWorkUnit,
  isRowField,
  parseRowField,
  type WorkUnit,
} from '../domain/form-values';
import { applyTextChange, type TextChange } from '../domain/text-changes';
import type { Editor } from './editor-state';
import { advanceFromField, focusField, focusPreviousField } from './focus-actions';
import { applyBuilder, setFieldText } from './form-actions';

function setWorkUnit({ form }: Editor, workField: FieldName, unit: WorkUnit): void {
  form.setValue(
    isRowField(workField) ? `rows.${parseRowField(workField).rowIndex}.unit` : 'unit',
    unit,
  );
}

export function selectWorkUnit(editor: Editor, workField: FieldName, unit: WorkUnit): void {
  focusField(editor, workField);
  if (getWorkUnit(editor.form.getValues(), workField) === unit) {
    return;
  }
  setWorkUnit(editor, workField, unit);
  editor.form.clearErrors(workField);
  if (workField === 'work') {
    applyBuilder(editor, workField);
  }
}

/** Applies `change` without advancing, as input from a hardware keyboard or a paste requires. */
export function editField(editor: Editor, field: FieldName, change: TextChange): void {
  const { form, focusStore } = editor;
  focusField(editor, field);
  const text = applyTextChange(
    getFieldText(form.getValues(), field),
    change,
    !focusStore.getState().isEdited,
  );
  focusStore.setState({ isEdited: true, hasAutoAdvanced: false });

  if (text.includes(':') && getWorkUnit(form.getValues(), field) === 'distance') {
    setWorkUnit(editor, field, 'time');
  }
  setFieldText(editor, field, text);
  if (isFieldFull(form.getValues(), field)) {
    void form.trigger(field);
  }
}

export function pressCharacterKey(editor: Editor, character: string): void {
  const { field } = editor.focusStore.getState();
  if (field === null) {
    return;
  }
  editField(editor, field, { type: 'append', character });
  if (isFieldComplete(editor.form.getValues(), field)) {
    advanceFromField(editor, field);
  }
}

export function pressBackspaceKey(editor: Editor): void {
  if (editor.focusStore.getState().hasAutoAdvanced) {
    // The last typed digit is in the previous field.
    focusPreviousField(editor);
  }
  const { field } = editor.focusStore.getState();
  if (field === null || getFieldText(editor.form.getValues(), field) === '') {
    focusPreviousField(editor);
  } else {
    editField(editor, field, { type: 'deleteLast' });
  }
}
