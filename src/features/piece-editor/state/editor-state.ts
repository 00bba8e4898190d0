import { joiResolver } from '@hookform/resolvers/joi';
import type { FieldValues, Resolver, UseFormReturn } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';

import type { Piece } from '@features/pieces';

import type { FieldName, FormValues } from '../domain/form-values';
import type { ParsedForm } from '../domain/parsed-form';
import { createPieceSchema } from '../domain/piece-schema';

interface FocusState {
  /** The field that the keypad edits; null while the keypad is closed. */
  field: FieldName | null;
  /** True once `field` has changed since it gained focus. */
  isEdited: boolean;
  /** True from an automatic advance to `field` until the next key. */
  hasAutoAdvanced: boolean;
  visitedFields: Set<FieldName>;
}

/** The state of one open form. Its identity is stable, so passing it causes no render. */
export interface Editor {
  form: UseFormReturn<FormValues, unknown, ParsedForm>;
  focusStore: StoreApi<FocusState>;
  /** Null when the form creates a piece. */
  editedPiece: Piece | null;
}

export function createFocusStore(field: FieldName | null): StoreApi<FocusState> {
  return createStore<FocusState>(() => ({
    field,
    isEdited: false,
    hasAutoAdvanced: false,
    visitedFields: new Set(field ? [field] : []),
  }));
}

export function createResolver(
  editedPiece: Piece | null,
): Resolver<FormValues, unknown, ParsedForm> {
  return (values, context, options) => {
    const resolver: Resolver<FormValues, unknown, FieldValues> = joiResolver(
      createPieceSchema(values, editedPiece),
    );
    // joiResolver returns the schema's converted output, but is typed as returning its input.
    return (resolver as Resolver<FormValues, unknown, ParsedForm>)(values, context, options);
  };
}
