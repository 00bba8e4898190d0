import fc from 'fast-check';

import { textArbitrary } from '@test/arbitraries';
import { buildIntervalPiece, buildPiece } from '@test/builders';
import { silenceErrorLog } from '@test/faults';
import { createInMemoryRepository } from '@test/in-memory-repository';

import { formatExportCsv } from '../domain/export-csv';
import { summarizePlan } from '../domain/import-summary';
import {
  buildConcept2Csv,
  omitGeneratedFields,
  planPickedFiles,
  planTexts,
  readErrors,
  readPieces,
} from './fixtures';

const ERGSLATE_CSV = formatExportCsv(
  [buildPiece({ notes: 'A "B",\nC' }), buildIntervalPiece(2)],
  [],
);
const CONCEPT2_CSV = buildConcept2Csv({ Comments: 'Unquoted' }, { Comments: 'A "B",\nC' });
const DISTANCE_LAST_CSV =
  'Type,Date,Description,Work Time (Seconds),Work Distance\nRowErg,2025-04-27,30:00 row,1800,7766\n';

function readEachPrefix(text) {
  return Promise.all(Array.from(text, (_character, length) => readPieces(text.slice(0, length))));
}

describe('an unreadable file', () => {
  it.each([
    ['empty', '', 'This file is empty.'],
    ['blank', '\uFEFF \r\n', 'This file is empty.'],
    ['only a header', formatExportCsv([], []), 'This file has a header but no rows.'],
    ['binary', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), "This file isn't UTF-8 text."],
    ['Windows-1252', Buffer.from(buildConcept2Csv({ Comments: 'Café' }), 'latin1'), 'CSV UTF-8'],
    ['UTF-16', Buffer.from(ERGSLATE_CSV, 'utf16le'), 'CSV UTF-8'],
    [
      'unrelated',
      'Date,Payee\n2025-04-27,Shop\n',
      "This isn't an Ergslate or Concept2 Logbook export.",
    ],
    [
      'missing a Logbook column',
      CONCEPT2_CSV.replace('Work Distance', 'm'),
      'lacks: Work Distance.',
    ],
    ['cut off in its header', ERGSLATE_CSV.split(',id,')[0], 'lacks: id, created_at, updated_at.'],
  ])('that is %s gets a message', async (_name, content, expectedMessage) => {
    expect(await readErrors(content)).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('over 25 MB is refused before it is read', async () => {
    const file = { name: 'video.csv', sizeBytes: 25 * 1024 * 1024 + 1, readBytes: jest.fn() };

    const plan = await planPickedFiles([file]);

    expect(plan.unreadableFiles).toEqual([
      { name: 'video.csv', reason: 'This file is over the 25 MB limit.' },
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('that cannot be opened gets a message', async () => {
    silenceErrorLog();
    const readBytes = () => Promise.reject(new Error('ENOENT'));

    const plan = await planPickedFiles([{ name: 'log.csv', sizeBytes: 1, readBytes }]);

    expect(plan.unreadableFiles[0].reason).toContain("This file couldn't be opened.");
  });
});

describe('a truncated file', () => {
  it.each([
    ['an Ergslate export', ERGSLATE_CSV],
    ['a Logbook export', buildConcept2Csv({ Comments: 'A "B",\nC', 'Date Entered': '2025-04-28' })],
    ['a Logbook export that ends with a number', DISTANCE_LAST_CSV],
  ])('never gives a wrong piece from %s', async (_name, text) => {
    const expectedPieces = (await readPieces(text)).map(omitGeneratedFields);

    for (const pieces of await readEachPrefix(text)) {
      expect(pieces.map(omitGeneratedFields)).toEqual(expectedPieces.slice(0, pieces.length));
    }
  });

  // A cut just before the last cell, or at a quotation mark in it, leaves a well-formed file.
  it('can lose only the notes of a piece when comments are the last column', async () => {
    const [completePiece] = await readPieces(CONCEPT2_CSV);
    const { notes, ...expectedFields } = omitGeneratedFields(completePiece);

    const pieces = (await readEachPrefix(CONCEPT2_CSV)).flat();

    expect(pieces).not.toHaveLength(0);
    expect(pieces).toMatchObject(pieces.map(() => expectedFields));
  });

  it.each([
    [',22,118', 'cut off after 6 of 10 columns'],
    ['quoted', 'Comments may be cut off, as the file ends without a line break'],
    ['\nC', "a quotation mark isn't closed"],
  ])('names the cause when it ends before %j', async (marker, expectedReason) => {
    expect(await readErrors(CONCEPT2_CSV.split(marker)[0])).toEqual([expectedReason]);
  });
});

describe('a malformed row', () => {
  it('counts the lines that a stray quotation mark hides', async () => {
    const text = buildConcept2Csv({ Comments: 'Hard one' }, {}, {}).replace('Hard', '"Hard"');

    expect(await readErrors(text)).toEqual([
      "a quotation mark isn't closed, which also hides 2 lines after it",
    ]);
  });

  it('is unusable when an unquoted comma shifts its cells', async () => {
    const text = CONCEPT2_CSV.replace('1289.5', '1289,5');

    expect(await readErrors(text)).toEqual(['11 values for 10 columns']);
  });

  it('has the row number that a spreadsheet shows', async () => {
    const text = `Title\n\n${buildConcept2Csv({ Comments: 'One\nTwo' }, { Date: '' })}`;

    const { files } = await planTexts([text]);

    expect(files[0].unusableRows).toEqual([{ rowNumber: 5, reason: 'Date is empty' }]);
  });
});

describe('arbitrary input', () => {
  const corruptedExport = fc
    .tuple(
      fc.constantFrom(ERGSLATE_CSV, CONCEPT2_CSV),
      fc.nat(),
      fc.nat(5),
      fc.oneof(textArbitrary, fc.nat().map(String)),
    )
    .map(([text, position, deletedLength, insertedText]) => {
      const index = position % text.length;
      return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
    });

  it('gives a preview whose pieces can be stored, and never an exception', async () => {
    const { repository } = await createInMemoryRepository();
    const content = fc.oneof(textArbitrary, fc.uint8Array(), {
      arbitrary: corruptedExport,
      weight: 8,
    });

    await fc.assert(
      fc.asyncProperty(content, async (fileContent) => {
        await repository.deleteAllPieces();

        const { newPieces } = summarizePlan(await planTexts([fileContent]));
        await repository.importPieces(newPieces);

        expect(new Set(await repository.listAllPieces())).toEqual(new Set(newPieces));
      }),
      { numRuns: 1000 },
    );
  });
});
