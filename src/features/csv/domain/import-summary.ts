import { getTotalDistance, type Piece } from '@features/pieces/domain';
import { formatCount, formatDate, getLocalDate } from '@shared/utils';

import { type ImportPlan, listNewPieces } from './plan-import';

export interface FileProblems {
  fileName: string;
  messages: string[];
}

/** What the import preview shows. */
export interface ImportSummary {
  title: string;
  subtitle: string;
  hasReadableFile: boolean;
  newPieces: Piece[];
  distanceM: number;
  duplicateCount: number;
  otherMachinesLabel: string;
  otherMachineCount: number;
  unusableRowCount: number;
  unusableRows: FileProblems[];
  unreadableFiles: FileProblems[];
}

const MAX_NAMED_MACHINE_COUNT = 2;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function formatPlanTitle({ files, unreadableFiles }: ImportPlan, newPieceCount: number): string {
  if (files.length === 0) {
    return unreadableFiles.length === 1 ? "Can't read this file" : "Can't read these files";
  }
  if (newPieceCount === 0) {
    return 'Nothing new to import';
  }
  const formatNames = new Set(files.map((file) => file.formatName));
  return `Import from ${[...formatNames].join(' and ')}`;
}

/** "2 files · 3 May 2024 to 28 Apr 2026" */
function formatSubtitle(fileCount: number, pieces: Piece[]): string {
  const fileCountText = formatCount(fileCount, 'file');
  const dates = pieces.map((piece) => getLocalDate(piece.performedAt)).sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (firstDate === undefined || lastDate === undefined) {
    return fileCountText;
  }
  const rangeEnd = lastDate === firstDate ? '' : ` to ${formatDate(lastDate)}`;
  return `${fileCountText} · ${formatDate(firstDate)}${rangeEnd}`;
}

/** "BikeErg and SkiErg, left out" */
function formatOtherMachines(machines: string[]): string {
  const names = [...new Set(machines)].sort();
  const subject = names.length > MAX_NAMED_MACHINE_COUNT ? 'Other machines' : names.join(' and ');
  return `${subject}, left out`;
}

export function summarizePlan(plan: ImportPlan): ImportSummary {
  const { files, unreadableFiles } = plan;
  const newPieces = listNewPieces(plan);
  const otherMachines = files.flatMap((file) => file.otherMachines);

  return {
    title: formatPlanTitle(plan, newPieces.length),
    subtitle: formatSubtitle(files.length + unreadableFiles.length, newPieces),
    hasReadableFile: files.length > 0,
    newPieces,
    distanceM: sumValues(newPieces.map((piece) => getTotalDistance(piece).value)),
    duplicateCount: sumValues(files.map((file) => file.duplicateCount)),
    otherMachinesLabel: formatOtherMachines(otherMachines),
    otherMachineCount: otherMachines.length,
    unusableRowCount: sumValues(files.map((file) => file.unusableRows.length)),
    unusableRows: files
      .filter((file) => file.unusableRows.length > 0)
      .map((file) => ({
        fileName: file.name,
        messages: file.unusableRows.map((row) => `Row ${row.rowNumber}: ${row.reason}`),
      })),
    unreadableFiles: unreadableFiles.map((file) => ({
      fileName: file.name,
      messages: [file.reason],
    })),
  };
}
