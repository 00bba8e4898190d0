import { findPresetKey, type Piece } from '@features/pieces/domain';

import type { ParsedForm } from './parsed-form';
import { derivePieceDraft, getMeasurements } from './piece-draft';

/** The fields that the form does not edit. */
export type PieceMetadata = Pick<
  Piece,
  'id' | 'createdAt' | 'updatedAt' | 'isSample' | 'pbCandidate'
>;

export function buildPiece(validatedForm: ParsedForm, metadata: PieceMetadata): Piece {
  const draft = derivePieceDraft(validatedForm);
  const measurements = getMeasurements(draft);
  if (!measurements) {
    throw new Error(`validatedForm of kind "${validatedForm.kind}" has no valid result`);
  }

  return {
    ...metadata,
    ...measurements,
    presetKey: findPresetKey(measurements),
    performedAt: validatedForm.performedAt,
    strokeRate: draft.strokeRate,
    dragFactor: validatedForm.drag,
    feelTag: validatedForm.feelTag,
    notes: validatedForm.notes,
  };
}
