import Joi from 'joi';

import { LIMITS, MAX_NOTES_LENGTH, type Piece } from '@features/pieces/domain';
import { groupThousands } from '@shared/utils';

import {
  FIELD_FORMATS,
  type FieldFormat,
  formatFieldError,
  getFieldFormat,
  parseField,
  WORK_FORMATS,
} from './field-formats';
import {
  BUILDER_FIELDS,
  type FormValues,
  isFieldActive,
  PIECE_FIELDS,
  type PieceField,
} from './form-values';
import { type ParsedForm, parseForm } from './parsed-form';
import { derivePieceDraft } from './piece-draft';
import { findResultError } from './result-rules';

const INACTIVE_FIELD_SCHEMA = Joi.any().empty(Joi.any()).default(null);

/** Converts typed text to an integer, and blank text to null. */
function createOptionalSchema(format: FieldFormat): Joi.Schema {
  return Joi.string()
    .trim()
    .empty('')
    .default(null)
    .custom(
      (text: string, helpers) =>
        parseField(format, text) ?? helpers.message({ custom: formatFieldError(format, text) }),
    );
}

function createRequiredSchema(format: FieldFormat): Joi.Schema {
  return createOptionalSchema(format)
    .required()
    .messages({ 'any.required': `${format.label} ${format.limit?.rangeText ?? 'is missing'}` });
}

const ROWS_SCHEMA = Joi.array()
  .max(LIMITS.rowCount.max)
  .items(
    Joi.object({
      work: Joi.when('unit', {
        is: 'time',
        then: createRequiredSchema(WORK_FORMATS.time),
        otherwise: createRequiredSchema(WORK_FORMATS.distance),
      }),
      split: createOptionalSchema(FIELD_FORMATS.split),
      rate: createOptionalSchema(FIELD_FORMATS.rate),
      rest: createOptionalSchema(FIELD_FORMATS.rest),
    }).unknown(),
  );

/** Counts code points, so most emoji count as one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Imported notes can exceed the limit; editing the piece does not force the user to cut them. */
export function getMaxNotesLength(editedPiece: Piece | null): number {
  return Math.max(MAX_NOTES_LENGTH, countCharacters(editedPiece?.notes ?? ''));
}

function createNotesSchema(maxLength: number): Joi.Schema {
  const message = `Notes up to ${groupThousands(maxLength)} characters`;
  return Joi.string()
    .allow('')
    .custom((notes: string, helpers) =>
      countCharacters(notes) <= maxLength ? notes : helpers.message({ custom: message }),
    );
}

/** A future time would put the piece after others that are logged later, and misorder the PBs. */
function createPerformedAtSchema(editedPiece: Piece | null): Joi.Schema {
  return Joi.string().custom((performedAt: string, helpers) =>
    Date.parse(performedAt) <= Date.now() || performedAt === editedPiece?.performedAt
      ? performedAt
      : helpers.message({ custom: 'That time is in the future' }),
  );
}

/** Creates the schema that validates `values` and converts them to integers. */
export function createPieceSchema(
  values: FormValues,
  editedPiece: Piece | null,
): Joi.ObjectSchema<ParsedForm> {
  const draft = derivePieceDraft(parseForm(values));
  // An imported piece can lack a rate or a drag factor, and editing it demands neither.
  const isRequiredByField: Record<PieceField, boolean> = {
    distance: true,
    duration: true,
    totalTime: false,
    totalDistance: false,
    split: false,
    rate: draft.strokeRate === null && editedPiece?.strokeRate !== null,
    drag: editedPiece?.dragFactor !== null,
  };

  const schemas: Joi.SchemaMap = {
    performedAt: createPerformedAtSchema(editedPiece),
    rows: ROWS_SCHEMA,
    notes: createNotesSchema(getMaxNotesLength(editedPiece)),
  };
  for (const field of PIECE_FIELDS) {
    const createSchema = isRequiredByField[field] ? createRequiredSchema : createOptionalSchema;
    schemas[field] = isFieldActive(values, field)
      ? createSchema(FIELD_FORMATS[field])
      : INACTIVE_FIELD_SCHEMA;
  }
  if (values.kind === 'interval') {
    for (const field of BUILDER_FIELDS) {
      schemas[field] = createOptionalSchema(getFieldFormat(values, field));
    }
  }

  const resultError = findResultError(values, draft);
  if (resultError) {
    schemas[resultError.field] = Joi.forbidden().messages({ 'any.unknown': resultError.message });
  }
  return Joi.object<ParsedForm>(schemas).unknown();
}
