import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import type { PickedFile } from '@core/services';
import type { Piece } from '@features/pieces';

import { listNewPieces, planImport } from '../domain/plan-import';

const CONCEPT2_ROW = {
  'Log ID': '1',
  Date: '2025-04-27 14:40:00',
  Description: '5000m row',
  'Work Time (Seconds)': '1289.5',
  'Rest Time (Seconds)': '',
  'Work Distance': '5000',
  'Stroke Rate/Cadence': '22',
  'Drag Factor': '118',
  Type: 'RowErg',
  Comments: '',
};

/** Builds a Logbook export with a 5k in 21:29.5 for each entry of `overridesList`. */
export function buildConcept2Csv(...overridesList: Partial<typeof CONCEPT2_ROW>[]) {
  const rows = overridesList.map((overrides) => ({ ...CONCEPT2_ROW, ...overrides }));
  return `${Papa.unparse(rows, { newline: '\n' })}\n`;
}

export function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export function buildPickedFile(content: string | Uint8Array, name = 'log.csv'): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function planPickedFiles(files: PickedFile[], storedPieces: Piece[] = [], options = {}) {
  return planImport(files, storedPieces, {
    importedAt: new Date('2027-01-09T09:41:00Z'),
    createId: randomUUID,
    reportProgress: async () => undefined,
    ...options,
  });
}

export function planTexts(texts: string[], storedPieces: Piece[] = []) {
  return planPickedFiles(
    texts.map((text) => buildPickedFile(text)),
    storedPieces,
  );
}

export async function readPieces(text: string) {
  return listNewPieces(await planTexts([text]));
}

/** Returns the reason why the file is unreadable, or the reason for each unusable row. */
export async function readErrors(content: string | Uint8Array) {
  const plan = await planPickedFiles([buildPickedFile(content)]);
  const unusableRows = plan.files.flatMap((file) => file.unusableRows);
  return [...plan.unreadableFiles, ...unusableRows].map(({ reason }) => reason);
}

/** Removes the fields that each import of a Logbook row generates anew. */
export function omitGeneratedFields({ id, createdAt, updatedAt, ...fields }: Piece) {
  return fields;
}
