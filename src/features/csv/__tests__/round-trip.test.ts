import fc from 'fast-check';

import { pieceArbitrary } from '@test/arbitraries';
import { buildPiece } from '@test/builders';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { formatExportCsv } from '../domain/export-csv';
import { readPieces } from './fixtures';

const logArbitrary = fc.uniqueArray(pieceArbitrary, { minLength: 1, selector: ({ id }) => id });

async function storeAndExport(pieces) {
  const { repository } = await createInMemoryRepository(pieces);
  const storedPieces = await repository.listAllPieces();
  return {
    storedPieces,
    text: formatExportCsv(storedPieces, await repository.listPersonalBests()),
  };
}

describe('importing an export into an empty app', () => {
  it('restores every field of any log', async () => {
    await fc.assert(
      fc.asyncProperty(logArbitrary, async (pieces) => {
        const original = await storeAndExport(pieces);

        const restored = await storeAndExport(await readPieces(original.text));

        expect(new Set(restored.storedPieces)).toEqual(new Set(pieces));
      }),
    );
  });

  it('exports the same bytes again', async () => {
    await fc.assert(
      fc.asyncProperty(logArbitrary, async (pieces) => {
        const original = await storeAndExport(pieces);

        const restored = await storeAndExport(await readPieces(original.text));

        expect(restored.text).toBe(original.text);
      }),
    );
  });

  it('restores a log that spans many parser chunks', async () => {
    const pieces = fc
      .sample(pieceArbitrary, 1000)
      .map((piece, index) => ({ ...piece, id: `piece-${index}` }));

    expect(await readPieces(formatExportCsv(pieces, []))).toEqual(pieces);
  });

  it.each(['-2 on last week', "'-2", "'tis done", ' padded '])(
    'restores the notes %j',
    async (notes) => {
      const [piece] = await readPieces(formatExportCsv([buildPiece({ notes })], []));

      expect(piece.notes).toBe(notes);
    },
  );
});
