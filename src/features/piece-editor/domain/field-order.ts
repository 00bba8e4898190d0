import {
  BUILDER_FIELDS,
  type FieldName,
  type FormValues,
  getFieldText,
  getRowColumn,
  isBlank,
  isBuilderField,
  isFieldActive,
  listRowFields,
  type PieceField,
  TARGET_FIELDS,
  TOTAL_FIELDS,
} from './form-values';
import { parseForm } from './parsed-form';
import { derivePieceDraft } from './piece-draft';
import { formatProposals } from './proposals';

/** Returns the visible numeric fields from top to bottom. */
export function listFields(values: FormValues): FieldName[] {
  function filterActive(fields: readonly PieceField[]): PieceField[] {
    return fields.filter((field) => isFieldActive(values, field));
  }

  const totalFields = filterActive(TOTAL_FIELDS);
  const rowFields = values.rows.flatMap((_, rowIndex) => listRowFields(rowIndex));
  if (values.kind === 'interval') {
    return [...BUILDER_FIELDS, ...rowFields, 'split', ...totalFields, 'rate', 'drag'];
  }
  const targetFields = values.isTargetEditable ? filterActive(TARGET_FIELDS) : [];
  return [...targetFields, ...totalFields, 'split', 'rate', 'drag', ...rowFields];
}

/** Returns the first of `fields` that has neither a value nor a proposal. */
export function findUnfilledField(values: FormValues, fields: FieldName[]): FieldName | null {
  const proposals = formatProposals(derivePieceDraft(parseForm(values)));

  function isUnfilled(field: FieldName): boolean {
    // A row's blank rest means 0:00.
    const hasDefault = getRowColumn(field) === 'rest';
    return isBlank(getFieldText(values, field)) && !hasDefault && !(field in proposals);
  }

  return fields.find(isUnfilled) ?? null;
}

/** Skips the builder when the rows already exist. */
export function findFirstUnfilledField(values: FormValues): FieldName | null {
  const fields = listFields(values).filter(
    (field) => values.rows.length === 0 || !isBuilderField(field),
  );
  return findUnfilledField(values, fields);
}

export function listFieldsAfter(values: FormValues, field: FieldName): FieldName[] {
  const fields = listFields(values);
  return fields.slice(fields.indexOf(field) + 1);
}

/** Returns the next unfilled field, or else the next typed value that is not a row's setup. */
export function findNextField(values: FormValues, field: FieldName): FieldName | null {
  function isTypedValue(candidate: FieldName): boolean {
    const column = getRowColumn(candidate);
    return column !== 'work' && column !== 'rest' && !isBlank(getFieldText(values, candidate));
  }

  const laterFields = listFieldsAfter(values, field);
  return findUnfilledField(values, laterFields) ?? laterFields.find(isTypedValue) ?? null;
}

/** Prefers the nearest visited field, so going back passes over the fields that advancing skipped. */
export function findPreviousField(
  values: FormValues,
  field: FieldName,
  visitedFields: Set<FieldName>,
): FieldName | null {
  const fields = listFields(values);
  const earlierFields = fields.slice(0, fields.indexOf(field)).reverse();
  return (
    earlierFields.find((candidate) => visitedFields.has(candidate)) ?? earlierFields[0] ?? null
  );
}
