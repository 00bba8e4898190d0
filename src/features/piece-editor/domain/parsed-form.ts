import { FIELD_FORMATS, parseField, WORK_FORMATS } from './field-formats';
import {
  type FormValues,
  isFieldActive,
  type PieceField,
  type RowColumn,
  type RowValues,
} from './form-values';

export type ParsedRow = Pick<RowValues, 'unit'> & Record<RowColumn, number | null>;

/** The form in integers: metres, tenths, strokes per minute. */
export interface ParsedForm
  extends
    Pick<FormValues, 'kind' | 'performedAt' | 'feelTag' | 'notes'>,
    Record<PieceField, number | null> {
  rows: ParsedRow[];
}

export function parseRow({ unit, work, split, rate, rest }: RowValues): ParsedRow {
  return {
    unit,
    work: parseField(WORK_FORMATS[unit], work),
    split: parseField(FIELD_FORMATS.split, split),
    rate: parseField(FIELD_FORMATS.rate, rate),
    rest: parseField(FIELD_FORMATS.rest, rest),
  };
}

/** Parses a form that is still being typed. A blank, invalid or inactive field becomes null. */
export function parseForm(values: FormValues): ParsedForm {
  function parseActiveField(name: PieceField): number | null {
    return isFieldActive(values, name) ? parseField(FIELD_FORMATS[name], values[name]) : null;
  }

  return {
    ...values,
    distance: parseActiveField('distance'),
    duration: parseActiveField('duration'),
    totalTime: parseActiveField('totalTime'),
    totalDistance: parseActiveField('totalDistance'),
    split: parseActiveField('split'),
    rate: parseActiveField('rate'),
    drag: parseActiveField('drag'),
    rows: values.rows.map(parseRow),
  };
}
