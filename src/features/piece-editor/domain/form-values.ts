import type { FeelTag, PieceKind } from '@features/pieces/domain';
import type { OffsetTimestamp } from '@shared/utils';

export type WorkUnit = 'distance' | 'time';

export const ROW_COLUMNS = ['work', 'split', 'rate', 'rest'] as const;
export const BUILDER_FIELDS = ['reps', 'work', 'rest'] as const;
export const TARGET_FIELDS = ['distance', 'duration'] as const;
export const TOTAL_FIELDS = ['totalDistance', 'totalTime'] as const;
export const PIECE_FIELDS = [...TARGET_FIELDS, ...TOTAL_FIELDS, 'split', 'rate', 'drag'] as const;

export type RowColumn = (typeof ROW_COLUMNS)[number];
export type BuilderField = (typeof BUILDER_FIELDS)[number];
export type PieceField = (typeof PIECE_FIELDS)[number];
export type RowField = `rows.${number}.${RowColumn}`;
/** The path of a field that the keypad edits. */
export type FieldName = PieceField | BuilderField | RowField;
export type ValidatedField = FieldName | 'notes' | 'performedAt';

export interface RowValues extends Record<RowColumn, string> {
  /** Identifies the row while rows are reordered. */
  key: number;
  unit: WorkUnit;
}

/** Numeric fields hold the text as typed, for example "6550" for 6:55.0. */
export interface FormValues extends Record<PieceField | BuilderField, string> {
  kind: PieceKind;
  /** False when a preset supplies the target. */
  isTargetEditable: boolean;
  /** The unit of the builder's `work`. */
  unit: WorkUnit;
  rows: RowValues[];
  performedAt: OffsetTimestamp;
  feelTag: FeelTag | null;
  notes: string;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function hasTypedResult(row: RowValues): boolean {
  return !isBlank(row.split) || !isBlank(row.rate);
}

export function isBuilderField(name: FieldName): name is BuilderField {
  return BUILDER_FIELDS.some((builderField) => builderField === name);
}

export function isRowField(name: FieldName): name is RowField {
  return name.startsWith('rows.');
}

export function listRowFields(rowIndex: number): RowField[] {
  return ROW_COLUMNS.map((column): RowField => `rows.${rowIndex}.${column}`);
}

export function parseRowField(name: RowField): { rowIndex: number; column: RowColumn } {
  const [, indexText, columnText] = name.split('.');
  const column = ROW_COLUMNS.find((candidate) => candidate === columnText);
  if (!column) {
    throw new Error(`Unknown column in row field "${name}"`);
  }
  return { rowIndex: Number(indexText), column };
}

export function getRowColumn(name: FieldName): RowColumn | null {
  return isRowField(name) ? parseRowField(name).column : null;
}

/** Returns an empty string for a row that was deleted but is still mounted. */
export function getFieldText(values: FormValues, name: FieldName): string {
  if (!isRowField(name)) {
    return values[name];
  }
  const { rowIndex, column } = parseRowField(name);
  return values.rows[rowIndex]?.[column] ?? '';
}

/** Returns the unit of a work field, or null for any other field. */
export function getWorkUnit(values: FormValues, name: FieldName): WorkUnit | null {
  if (!isRowField(name)) {
    return name === 'work' ? values.unit : null;
  }
  const { rowIndex, column } = parseRowField(name);
  return column === 'work' ? (values.rows[rowIndex]?.unit ?? null) : null;
}

/** Returns the unit in which the work was set; null for intervals with no rows or mixed units. */
export function getTargetUnit({ kind, rows }: FormValues): WorkUnit | null {
  if (kind !== 'interval') {
    return kind;
  }
  const firstUnit = rows[0]?.unit ?? null;
  return rows.every((row) => row.unit === firstUnit) ? firstUnit : null;
}

/** An inactive field keeps its text but is not shown, validated or stored. */
export function isFieldActive(values: FormValues, name: PieceField): boolean {
  switch (name) {
    case 'distance':
      return values.kind === 'distance';
    case 'duration':
      return values.kind === 'time';
    case 'totalTime':
      return getTargetUnit(values) !== 'time';
    case 'totalDistance':
      return getTargetUnit(values) !== 'distance';
    default:
      return true;
  }
}

export function hasTypedTotal(values: FormValues): boolean {
  return TOTAL_FIELDS.some((field) => isFieldActive(values, field) && !isBlank(values[field]));
}
