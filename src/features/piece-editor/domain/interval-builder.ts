import { FIELD_FORMATS, parseField, WORK_FORMATS } from './field-formats';
import {
  type BuilderField,
  type FormValues,
  hasTypedResult,
  isBlank,
  type RowValues,
} from './form-values';

export function formatReps(rows: RowValues[]): string {
  return rows.length > 0 ? String(rows.length) : '';
}

function getFirstRowSetup(values: FormValues): Pick<RowValues, 'unit' | 'work' | 'rest'> {
  return values.kind === 'interval' ? values : { unit: values.kind, work: '', rest: '' };
}

/** Appends `count` rows that repeat the last row's work and rest. */
export function appendRows(values: FormValues, count: number): RowValues[] {
  const { rows } = values;
  const { unit, work, rest } = rows.at(-1) ?? getFirstRowSetup(values);
  const firstKey = Math.max(-1, ...rows.map((row) => row.key)) + 1;
  const newRows = Array.from({ length: count }, (_, index) => ({
    key: firstKey + index,
    unit,
    work,
    rest,
    split: '',
    rate: '',
  }));
  return [...rows, ...newRows];
}

/** Shrinks only down to the last row that has a typed result. */
function resizeRows(values: FormValues): RowValues[] {
  const { rows } = values;
  const reps = isBlank(values.reps) ? 0 : parseField(FIELD_FORMATS.reps, values.reps);
  if (reps === null) {
    return rows;
  }
  if (reps > rows.length) {
    return appendRows(values, reps - rows.length);
  }
  return rows.slice(0, Math.max(reps, rows.map(hasTypedResult).lastIndexOf(true) + 1));
}

function applyWork({ rows, unit, work }: FormValues): RowValues[] {
  if (parseField(WORK_FORMATS[unit], work) === null) {
    return rows.map((row) => (isBlank(row.work) ? { ...row, unit } : row));
  }
  return rows.map((row) => ({ ...row, unit, work }));
}

function applyRest({ rows, rest }: FormValues): RowValues[] {
  const isValid = isBlank(rest) || parseField(FIELD_FORMATS.rest, rest) !== null;
  return isValid ? rows.map((row) => ({ ...row, rest })) : rows;
}

/** Returns the rows after a change to one builder field. The other columns keep their edits. */
export function applyBuilderField(values: FormValues, field: BuilderField): RowValues[] {
  switch (field) {
    case 'reps':
      return resizeRows(values);
    case 'work':
      return applyWork(values);
    case 'rest':
      return applyRest(values);
  }
}

export function moveRow(rows: RowValues[], fromIndex: number, toIndex: number): RowValues[] {
  const movedRows = [...rows];
  movedRows.splice(Math.max(toIndex, 0), 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
}
