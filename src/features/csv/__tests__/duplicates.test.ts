import { createSamplePieces } from '@features/pieces';
import { buildIntervalRow, buildPiece } from '@test/builders';

import { formatExportCsv } from '../domain/export-csv';
import { listNewPieces } from '../domain/plan-import';
import { buildConcept2Csv, planTexts } from './fixtures';

/** The 5k of `buildConcept2Csv`, as typed into the editor later on the same day. */
const TYPED_PIECE = buildPiece({
  performedAt: '2025-04-27T19:00:00+02:00',
  distanceM: 5000,
  durationTenths: null,
  splitTenths: 1289,
});

async function countNewPieces(texts, storedPieces = []) {
  return listNewPieces(await planTexts(texts, storedPieces)).length;
}

describe('a Logbook row', () => {
  it('is a duplicate of a piece with the same day, title and split', async () => {
    const plan = await planTexts([buildConcept2Csv({})], [TYPED_PIECE]);

    expect(plan.files).toMatchObject([{ newPieces: [], duplicateCount: 1 }]);
  });

  it.each([
    { performedAt: '2025-04-28T00:30:00+02:00' },
    { distanceM: 6000 },
    { splitTenths: 1290 },
    { isSample: true },
  ])('is new when the stored piece has %j', async (overrides) => {
    expect(await countNewPieces([buildConcept2Csv({})], [{ ...TYPED_PIECE, ...overrides }])).toBe(
      1,
    );
  });

  it('is a duplicate of a pyramid that was typed row by row', async () => {
    const intervalRows = [1000, 3000, 1000].map((workDistanceM) =>
      buildIntervalRow({ workDistanceM }),
    );
    const text = buildConcept2Csv({ Description: 'v1000m/1:00r...3 row' });

    expect(await countNewPieces([text], [{ ...TYPED_PIECE, kind: 'interval', intervalRows }])).toBe(
      0,
    );
  });

  it('is not a duplicate of an identical row in its own file', async () => {
    expect(await countNewPieces([buildConcept2Csv({}, {})])).toBe(2);
  });

  it('cannot match a piece that another row has matched', async () => {
    expect(await countNewPieces([buildConcept2Csv({}, {}, {})], [TYPED_PIECE])).toBe(2);
  });

  it('matches a row of an earlier file', async () => {
    expect(await countNewPieces([buildConcept2Csv({}), buildConcept2Csv({}, {})])).toBe(2);
  });

  it('matches a piece of a backup that was picked after it', async () => {
    const plan = await planTexts([buildConcept2Csv({}), formatExportCsv([TYPED_PIECE], [])]);

    expect(listNewPieces(plan)).toEqual([TYPED_PIECE]);
  });
});

describe('an Ergslate row', () => {
  it('is a duplicate of a piece with its id, even if they differ', async () => {
    const backup = formatExportCsv([{ ...TYPED_PIECE, splitTenths: 1200 }], []);

    expect(await countNewPieces([backup], [TYPED_PIECE])).toBe(0);
  });

  it('is new when only its id differs', async () => {
    expect(await countNewPieces([formatExportCsv([buildPiece()], [])], [buildPiece()])).toBe(1);
  });

  it('is imported once when its id repeats in the file', async () => {
    expect(await countNewPieces([formatExportCsv([TYPED_PIECE, TYPED_PIECE], [])])).toBe(1);
  });
});

describe('an exported sample on a fresh install', () => {
  const [exportedSample] = createSamplePieces(new Date('2026-05-01T09:00:00Z'));
  const storedSamples = createSamplePieces(new Date('2027-01-09T09:00:00Z'));

  it('is a duplicate if it was never edited', async () => {
    const plan = await planTexts([formatExportCsv([exportedSample], [])], storedSamples);

    expect(plan.files).toMatchObject([{ duplicateCount: 1, unusableRows: [] }]);
  });

  it('asks to remove the samples first if it was edited', async () => {
    const editedSample = { ...exportedSample, updatedAt: '2026-05-02T09:00:00.000Z' };

    const plan = await planTexts([formatExportCsv([editedSample], [])], storedSamples);

    expect(plan.files[0].unusableRows).toEqual([
      { rowNumber: 2, reason: 'an edited sample; remove the sample pieces, then import again' },
    ]);
  });
});
