import { LIMITS } from '@features/pieces/domain';

import { FIELD_FORMATS, parseField, WORK_FORMATS } from './field-formats';
import {
  type BuilderField,
  type FormValues,
  hasTypedResult,
  isBlank,
  type RowValues,
} from './form-values';
import { parseRow } from './parsed-form';

export function formatReps(rows: RowValues[]): string {
  return rows.length > 0 ? String(rows.length) : '';
}

function getFirstRowSetup(values: FormValues): Pick<RowValues, 'unit' | 'work' | 'rest'> {
  return values.kind === 'interval' ? values : { unit: values.kind, work: '', rest: '' };
}

function getUnusedKey(rows: RowValues[]): number {
  return Math.max(-1, ...rows.map((row) => row.key)) + 1;
}

/** Returns `rows` unchanged if they are at the limit. */
export function insertRow(rows: RowValues[], row: RowValues, index: number): RowValues[] {
  if (rows.length >= LIMITS.rowCount.max) {
    return rows;
  }
  return [...rows.slice(0, index), { ...row, key: getUnusedKey(rows) }, ...rows.slice(index)];
}

/** Appends `count` rows that repeat the last row's work and rest. */
export function appendRows(values: FormValues, count: number): RowValues[] {
  const { rows } = values;
  const { unit, work, rest } = rows.at(-1) ?? getFirstRowSetup(values);
  const firstKey = getUnusedKey(rows);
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

/** True if rows have different values in `column`, as in a pyramid. The last rest is ignored. */
export function hasIndividualValues(rows: RowValues[], column: 'work' | 'rest'): boolean {
  const parsedRows = rows.map(parseRow);
  const cellValues =
    column === 'work'
      ? parsedRows.map(({ unit, work }) => (work === null ? null : `${work} ${unit}`))
      : parsedRows.slice(0, -1).map(({ rest }) => rest);
  return new Set(cellValues.filter((value) => value !== null)).size > 1;
}

function applyWork({ rows, unit, work }: FormValues): RowValues[] {
  if (parseField(WORK_FORMATS[unit], work) === null || hasIndividualValues(rows, 'work')) {
    return rows.map((row) => (isBlank(row.work) ? { ...row, unit } : row));
  }
  return rows.map((row) => ({ ...row, unit, work }));
}

function applyRest({ rows, rest }: FormValues): RowValues[] {
  if (!isBlank(rest) && parseField(FIELD_FORMATS.rest, rest) === null) {
    return rows;
  }
  const keepsTypedRests = hasIndividualValues(rows, 'rest');
  return rows.map((row) => (keepsTypedRests && !isBlank(row.rest) ? row : { ...row, rest }));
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
