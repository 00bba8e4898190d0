import { formatTitle } from '@features/pieces';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { buildConcept2Csv, planTexts, readErrors, readPieces } from './fixtures';

function buildWorkoutCsv(description, seconds, metres, restSeconds = '') {
  return buildConcept2Csv({
    Description: description,
    'Work Time (Seconds)': seconds,
    'Work Distance': metres,
    'Rest Time (Seconds)': restSeconds,
  });
}

describe('a Concept2 Logbook row', () => {
  it('becomes a piece with a derived split and no feel', async () => {
    const [piece] = await readPieces(buildConcept2Csv({ Comments: 'Hot, humid\nFan on' }));

    expect(piece).toMatchObject({
      performedAt: expect.stringMatching(/^2025-04-27T14:40:00[+-]\d\d:\d\d$/),
      distanceM: 5000,
      durationTenths: 12_895,
      splitTenths: 1289,
      strokeRate: 22,
      dragFactor: 118,
      feelTag: null,
      notes: 'Hot, humid\nFan on',
      isSample: false,
    });
  });

  it.each([
    ['5,000m row', '1289', '5000', '0', '5000 m', '5k'],
    ['7,766m row', '1800', '7766', '', '30:00', '30min'],
    ['1000m row', '240', '1000', '', '1000 m', '1k'],
    ['4:00 row', '240', '1000', '', '4:00', '4min'],
    ['1:00:06 row', '3606', '14000', '', '1:00:06', null],
    ['1:44 row', '104.9', '400', '', '400 m', null],
    ['100m row', '18', '100', '', '100 m', null],
    ['9c row', '35', '150', '', '150 m', null],
    ['5x1000m/2:00r row', '1200', '5000', '600', '5×1000 m/2:00r', null],
    ['3x10:00/2:00r row', '1800', '7500', '360', '3×10:00/2:00r', null],
    ['4x500m/r row', '400', '2000', '', '4×500 m', null],
    ['5x1000m/2:00r row', '1100', '4600', '480', 'Intervals · 4600 m', null],
    ['10x40m/0:30r row', '80', '400', '300', 'Intervals · 400 m', null],
    ['60x100m/0:30r row', '1300', '6000', '1800', 'Intervals · 6000 m', null],
    ['4x20c/1:00r row', '280', '1200', '240', 'Intervals · 1200 m', null],
    ['v300m/0:32r...10 row', '420', '2000', '', 'Intervals · 2000 m', null],
    ['2000m row', '420', '2000', '60', 'Intervals · 2000 m', null],
  ])(
    '"%s" in %s s over %s m with rest "%s" is %s',
    async (description, seconds, metres, restSeconds, expectedTitle, expectedPresetKey) => {
      const [piece] = await readPieces(buildWorkoutCsv(description, seconds, metres, restSeconds));

      expect([formatTitle(piece), piece.presetKey]).toEqual([expectedTitle, expectedPresetKey]);
    },
  );

  it.each([
    ['500m row', '372.4', '500', 'split 6:12.4 is outside 1:00.0–5:00.0'],
    ['60m row', '15', '60', 'distance 60 m is outside 100–100,000 m'],
    ['0:25 row', '25', '130', 'time 0:25 is outside 0:30–10:00:00'],
    ['20:00 row', '1200', '0', 'no distance'],
    ['5000m row', '', '5000', 'Work Time (Seconds) is empty'],
    ['5000m row', '1200', 'n/a', "Work Distance “n/a” isn't a distance in whole metres"],
  ])(
    '"%s" in "%s" s over "%s" m is unusable',
    async (description, seconds, metres, expectedReason) => {
      expect(await readErrors(buildWorkoutCsv(description, seconds, metres))).toEqual([
        expectedReason,
      ]);
    },
  );

  it.each(['', '0', '255'])('has no rate or drag for the value "%s"', async (value) => {
    const [piece] = await readPieces(
      buildConcept2Csv({ 'Stroke Rate/Cadence': value, 'Drag Factor': value }),
    );

    expect(piece).toMatchObject({ strokeRate: null, dragFactor: null });
  });

  it('is read from an older layout with fewer columns', async () => {
    const [piece] = await readPieces(
      'Date,Description,Work Time (Seconds),Work Distance,Stroke Rate,Type\n2012-02-01 00:00:00,2000m row,420,2000,31,Indoor Rower',
    );

    expect(piece).toMatchObject({ presetKey: '2k', strokeRate: 31, dragFactor: null, notes: '' });
  });

  it.each(['RowErg', 'Indoor Rower', 'RowErg on Slides', 'Dynamic Indoor Rower'])(
    'is imported for the type %s',
    async (type) => {
      expect(await readPieces(buildConcept2Csv({ Type: type }))).toHaveLength(1);
    },
  );

  it('is counted as another machine even if its result is outside the limits', async () => {
    const plan = await planTexts([buildConcept2Csv({ Type: 'BikeErg', 'Work Distance': '20000' })]);

    expect(plan.files).toMatchObject([
      { otherMachines: ['BikeErg'], newPieces: [], unusableRows: [] },
    ]);
  });

  it('is older than the row above it when their dates are equal', async () => {
    const pieces = await readPieces(
      buildConcept2Csv({ Comments: 'Third' }, { Comments: 'Second' }, { Comments: 'First' }),
    );

    const { repository } = await createInMemoryRepository(pieces);

    const storedPieces = await repository.listAllPieces();
    expect(storedPieces.map((piece) => piece.notes)).toEqual(['First', 'Second', 'Third']);
  });
});
