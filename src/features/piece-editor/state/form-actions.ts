import { showToast } from '@shared/components';

import { listFields } from '../domain/field-order';
import {
  type BuilderField,
  type FieldName,
  hasTypedTotal,
  type RowValues,
  type ValidatedField,
} from '../domain/form-values';
import { applyBuilderField, formatReps, hasIndividualValues } from '../domain/interval-builder';
import type { Editor } from './editor-state';

export function getFieldError({ form }: Editor, field: ValidatedField): string | null {
  return form.getFieldState(field).error?.message ?? null;
}

export function listInvalidFields(editor: Editor): FieldName[] {
  return listFields(editor.form.getValues()).filter(
    (field) => getFieldError(editor, field) !== null,
  );
}

/** A change to one field can resolve the error shown on another. */
function revalidateInvalidFields(editor: Editor): void {
  const invalidFields = listInvalidFields(editor);
  if (invalidFields.length > 0) {
    void editor.form.trigger(invalidFields);
  }
}

export function setFieldText(editor: Editor, field: FieldName, text: string): void {
  editor.form.setValue(field, text);
  editor.form.clearErrors(field);
  revalidateInvalidFields(editor);
}

export function setRows(editor: Editor, rows: RowValues[]): void {
  const values = editor.form.getValues();
  const isRowCountChanged = values.rows.length > 0 && rows.length !== values.rows.length;
  if (values.kind === 'interval' && isRowCountChanged && hasTypedTotal(values)) {
    showToast('The reps changed — check the total');
  }
  // Errors are stored by row index, which this change can shift.
  editor.form.clearErrors('rows');
  editor.form.setValue('rows', rows);
  setFieldText(editor, 'reps', formatReps(rows));
}

export function applyBuilder(editor: Editor, field: BuilderField): void {
  const values = editor.form.getValues();
  const rows = applyBuilderField(values, field);
  if (rows === values.rows) {
    return;
  }
  if (field === 'reps' && rows.length > Number(values.reps)) {
    showToast('Rows with results were kept');
  }
  if (field !== 'reps' && hasIndividualValues(values.rows, field)) {
    showToast(`Each row kept its own ${field}`);
  }
  setRows(editor, rows);
}
