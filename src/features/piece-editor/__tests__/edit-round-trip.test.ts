import fc from 'fast-check';
import Joi from 'joi';

import { pieceArbitrary } from '@test/arbitraries';

import { buildPiece } from '../domain/build-piece';
import { createEditValues } from '../domain/initial-values';
import { createPieceSchema } from '../domain/piece-schema';

it('saves any valid piece unchanged when the form is opened and not edited', () => {
  fc.assert(
    fc.property(pieceArbitrary, (piece) => {
      // Neither the editor nor a Logbook import stores row rates without an average rate.
      fc.pre(
        piece.strokeRate !== null || piece.intervalRows.every((row) => row.strokeRate === null),
      );
      const values = createEditValues(piece, 120);

      const validatedForm = Joi.attempt(values, createPieceSchema(values, piece));

      expect(buildPiece(validatedForm, piece)).toEqual(piece);
    }),
    { numRuns: 200 },
  );
});
