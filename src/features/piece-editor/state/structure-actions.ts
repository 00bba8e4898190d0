import { LIMITS } from '@features/pieces';
import { showToast } from '@shared/components';

import { findFirstUnfilledField, findUnfilledField } from '../domain/field-order';
import {
  hasTypedResult,
  isBlank,
  listRowFields,
  type RowValues,
  TOTAL_FIELDS,
} from '../domain/form-values';
import { appendRows, insertRow, moveRow } from '../domain/interval-builder';
import { applySetup, type SetupSelection } from '../domain/setup-selection';
import type { Editor } from './editor-state';
import { closeKeypad, commitFocusedField, focusField } from './focus-actions';
import { setRows } from './form-actions';

export function addRow(editor: Editor): void {
  commitFocusedField(editor);
  const rows = appendRows(editor.form.getValues(), 1).slice(0, LIMITS.rowCount.max);
  setRows(editor, rows);
  focusField(editor, findUnfilledField(editor.form.getValues(), listRowFields(rows.length - 1)));
}

// Focus is stored by row index, so deleting or moving a row closes the keypad first.

function restoreRow(editor: Editor, row: RowValues, rowIndex: number): void {
  closeKeypad(editor);
  setRows(editor, insertRow(editor.form.getValues('rows'), row, rowIndex));
}

export function deleteRow(editor: Editor, rowIndex: number): void {
  closeKeypad(editor);
  const rows = editor.form.getValues('rows');
  const deletedRow = rows[rowIndex];
  setRows(
    editor,
    rows.filter((row) => row !== deletedRow),
  );
  if (deletedRow && hasTypedResult(deletedRow)) {
    showToast(`Row ${rowIndex + 1} deleted`, {
      label: 'Undo',
      onPress: () => restoreRow(editor, deletedRow, rowIndex),
    });
  }
}

export function reorderRow(editor: Editor, fromIndex: number, toIndex: number): void {
  closeKeypad(editor);
  setRows(editor, moveRow(editor.form.getValues('rows'), fromIndex, toIndex));
}

export function changeSetup(editor: Editor, selection: SetupSelection): void {
  const { form } = editor;
  const values = applySetup(form.getValues(), selection);
  form.reset(values, { keepDefaultValues: true });
  // A total that was kept may be impossible for the new target.
  void form.trigger(TOTAL_FIELDS.filter((field) => !isBlank(values[field])));

  if (selection === 'distance' || selection === 'time') {
    focusField(editor, selection === 'distance' ? 'distance' : 'duration');
  } else {
    focusField(editor, findFirstUnfilledField(values));
  }
}
