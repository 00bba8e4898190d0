import { CONCEPT2_FORMAT } from './concept2-format';
import { parseLeadingRecords } from './csv-records';
import { ERGSLATE_FORMAT } from './ergslate-format';
import { ImportError } from './import-error';
import type { ImportFormat } from './import-format';
import { normalizeColumnName } from './table-row';

interface FileLayout {
  format: ImportFormat;
  delimiter: string;
}

interface HeaderCandidate extends FileLayout {
  missingColumns: string[];
  /** The share of the format's required columns that the record has, from 0 to 1. */
  matchRatio: number;
  /** The number of records whose cell count differs from that of this one. */
  misalignedRecordCount: number;
}

const FORMATS = [CONCEPT2_FORMAT, ERGSLATE_FORMAT];
/** ", " is a delimiter of its own because a quote opens a field only directly after one. */
const DELIMITERS = [', ', ',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 30;
const MIN_RECOGNIZED_MATCH_RATIO = 0.5;

export function findMissingColumns(cells: string[], format: ImportFormat): string[] {
  const names = new Set(cells.map(normalizeColumnName));
  return format.requiredColumns.filter((column) => !names.has(normalizeColumnName(column)));
}

function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const records = parseLeadingRecords(text, delimiter).slice(0, MAX_HEADER_ROW_NUMBER);

  return records.flatMap((cells) =>
    FORMATS.map((format) => {
      const missingColumns = findMissingColumns(cells, format);
      return {
        format,
        delimiter,
        missingColumns,
        matchRatio: 1 - missingColumns.length / format.requiredColumns.length,
        misalignedRecordCount: records.filter((record) => record.length !== cells.length).length,
      };
    }),
  );
}

/**
 * Identifies a file by its header. Papa's own delimiter detection compares cell counts only,
 * which a title row or decimal commas mislead.
 */
export function detectFileLayout(text: string): FileLayout {
  const [header] = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter))
    .filter((candidate) => candidate.matchRatio >= MIN_RECOGNIZED_MATCH_RATIO)
    .sort(
      (a, b) => b.matchRatio - a.matchRatio || a.misalignedRecordCount - b.misalignedRecordCount,
    );

  if (!header) {
    throw new ImportError(
      `This isn't an Ergslate or Concept2 Logbook export. A Logbook export has the columns ${CONCEPT2_FORMAT.requiredColumns.join(', ')}.`,
    );
  }
  if (header.missingColumns.length > 0) {
    throw new ImportError(
      `${header.format.name} exports have columns that this file lacks: ${header.missingColumns.join(', ')}.`,
    );
  }
  return header;
}
