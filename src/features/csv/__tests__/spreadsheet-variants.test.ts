import Papa from 'papaparse';

import { buildIntervalPiece, buildPiece } from '@test/builders';

import { formatExportCsv } from '../domain/export-csv';
import {
  buildConcept2Csv,
  omitGeneratedFields,
  planTexts,
  readErrors,
  readPieces,
} from './fixtures';

const NOTES = 'Fast; then "slow", twice\nCafé 🚣';

const SOURCES = {
  Ergslate: formatExportCsv(
    [buildPiece({ notes: NOTES }), buildIntervalPiece(30, { notes: 'Unquoted' })],
    [],
  ),
  'Concept2 Logbook': buildConcept2Csv({ Comments: NOTES }, { 'Work Distance': '5100' }),
};

function writeCsv(rows, { delimiter = ',', newline = '\n', quotes = false } = {}) {
  return Papa.unparse(rows, { delimiter, newline, quotes }) + newline;
}

const VARIANTS = {
  semicolons: (rows) => writeCsv(rows, { delimiter: ';' }),
  tabs: (rows) => writeCsv(rows, { delimiter: '\t' }),
  'a space after each comma': (rows) => writeCsv(rows, { delimiter: ', ' }),
  'a space before each unquoted field': (rows) =>
    writeCsv(rows, { delimiter: ', ' }).replaceAll(', "', ',"'),
  'every field quoted': (rows) => writeCsv(rows, { quotes: true, newline: '\r\n' }),
  'CRLF line breaks': (rows) => writeCsv(rows, { newline: '\r\n' }),
  'CR line breaks': (rows) => writeCsv(rows, { newline: '\r' }),
  'mixed line breaks': (rows) => writeCsv(rows).replace('\n', '\r\n'),
  'no final line break': (rows) => writeCsv(rows).trimEnd(),
  'a padded upper-case header': ([header, ...rows]) =>
    writeCsv([header.map((name) => ` ${name.toUpperCase()} `), ...rows]),
  'reversed columns': (rows) => writeCsv(rows.map((cells) => [...cells].reverse())),
  'an extra column': (rows) => writeCsv(rows.map((cells) => ['extra', ...cells])),
  'empty rows': (rows) => writeCsv(rows.flatMap((cells) => [cells, [], ['', ' ', '']])),
  'a title above the header': (rows) =>
    writeCsv([['My log, 2025, indoor'], [], ...rows], { delimiter: ';' }),
  'a repeated header': ([header, ...rows]) => writeCsv(rows.flatMap((cells) => [header, cells])),
};

describe.each(Object.entries(SOURCES))('a re-saved %s export', (_formatName, text) => {
  it.each(Object.entries(VARIANTS))(
    'gives the same pieces with %s',
    async (_name, writeVariant) => {
      const expectedPieces = (await readPieces(text)).map(omitGeneratedFields);
      const rows = Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;

      const { files } = await planTexts([writeVariant(rows)]);

      expect(files[0].unusableRows).toEqual([]);
      expect(files[0].newPieces.map(omitGeneratedFields)).toEqual(expectedPieces);
    },
  );
});

describe('seconds', () => {
  it.each(['1289,5', '1,289.5', '1.289,5', '1\u00A0289,5', '1289.50', '1.2895E+03'])(
    'reads %s',
    async (seconds) => {
      const [piece] = await readPieces(buildConcept2Csv({ 'Work Time (Seconds)': seconds }));

      expect(piece.durationTenths).toBe(12_895);
    },
  );

  it.each(['1289.55', '21:29.5', '-1289.5', '1e999'])('rejects %s', async (seconds) => {
    expect(await readErrors(buildConcept2Csv({ 'Work Time (Seconds)': seconds }))).toEqual([
      `Work Time (Seconds) “${seconds}” isn't a number of seconds like 415.0`,
    ]);
  });
});

describe('dates', () => {
  it.each([
    ['27.04.2025 14:40', '2025-04-27T14:40:00'],
    ['4/27/25 2:40 PM', '2025-04-27T14:40:00'],
    ['4/27/2025, 12:05:09\u202Fam', '2025-04-27T00:05:09'],
    ['2025/04/27', '2025-04-27T00:00:00'],
    ['4/4/25 9:00', '2025-04-04T09:00:00'],
    ['2025-04-27T14:40:00.000Z', '2025-04-27T14:40:00+00:00'],
  ])('reads %s', async (date, expectedTimestamp) => {
    const [piece] = await readPieces(buildConcept2Csv({ Date: date }));

    expect(piece.performedAt).toContain(expectedTimestamp);
  });

  it.each([
    ['27/04/2025', '2025-02-01'],
    ['04/27/2025', '2025-01-02'],
  ])('takes the order of 01/02/2025 from a later %s', async (laterDate, expectedDate) => {
    const [piece] = await readPieces(buildConcept2Csv({ Date: '01/02/2025' }, { Date: laterDate }));

    expect(piece.performedAt).toContain(expectedDate);
  });

  it('refuses a file in which no date settles the order', async () => {
    expect(await readErrors(buildConcept2Csv({ Date: '01/02/2025' }))).toEqual([
      '01/02/2025 could have the day or the month first. Format the dates as YYYY-MM-DD and save the file again.',
    ]);
  });

  it('refuses a file that has both orders', async () => {
    const errors = await readErrors(buildConcept2Csv({ Date: '27/4/25' }, { Date: '4/28/25' }));

    expect(errors).toEqual([
      expect.stringContaining('27/4/25 has the day first, but 4/28/25 the month'),
    ]);
  });

  it.each(['2025-02-30', '2025-04-27 24:10', '0025-04-27', '45774.6'])(
    'rejects %s',
    async (date) => {
      expect(await readErrors(buildConcept2Csv({ Date: date }))).toEqual([
        `Date “${date}” isn't a date like 2025-04-27 14:40`,
      ]);
    },
  );
});
