import Papa from 'papaparse';

import type { ProgressReporter } from './progress-reporter';

export interface CsvRecord {
  cells: string[];
  hasQuoteError: boolean;
}

/** On Hermes, the time that Papa.parse takes is quadratic in the length of one chunk. */
const CHUNK_LENGTH = 16_384;

/** Splitting at LF also reads CRLF, and a file that mixes the two. */
function detectLineBreak(text: string): '\r' | '\n' {
  return /\r\n|\r|\n/.exec(text)?.[0] === '\r' ? '\r' : '\n';
}

function removeFinalCarriageReturn(cells: string[]): string[] {
  return cells.map((cell, index) => (index === cells.length - 1 ? cell.replace(/\r$/, '') : cell));
}

/** Parses only the start of `text`, which is enough to find its header. */
export function parseLeadingRecords(text: string, delimiter: string): string[][] {
  const chunk = text.slice(0, CHUNK_LENGTH);
  return Papa.parse<string[]>(chunk, { delimiter, newline: detectLineBreak(chunk) }).data;
}

/** Keeps empty records, so that the index of a record gives its row number. */
export function parseRecords(
  text: string,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: detectLineBreak(text),
      chunkSize: CHUNK_LENGTH,
      chunk: ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        const errorIndexes = new Set(errors.map((error) => error.row));
        data.forEach((cells, index) => {
          records.push({
            cells: removeFinalCarriageReturn(cells),
            hasQuoteError: errorIndexes.has(index),
          });
        });
        parser.pause();
        reportProgress(meta.cursor / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(records),
    });
  });
}
